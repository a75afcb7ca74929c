import fc from 'fast-check';
import { parseBackup, serializeBackup } from '../../src/domain/backup';
import { FileError, MAX_FILE_BYTE_COUNT } from '../../src/domain/files';
import { EMPTY_DOCUMENTS } from '../../src/domain/documentSchemas';
import { getRunParameters } from '../support/arbitraries';
import { encodeText, readTextFixture } from '../support/fixtures';

const BACKUP_TEXT = readTextFixture('version1/backup.json');
const BACKUP = JSON.parse(BACKUP_TEXT);

function editBackup(overrides) {
    return JSON.stringify({ ...BACKUP, ...overrides });
}

test.each([
    ['as saved', BACKUP_TEXT],
    ['with a byte order mark and CRLF', `\uFEFF${BACKUP_TEXT.replaceAll('\n', '\r\n')}`],
])('a version 1 backup opens whole %s', (_, text) => {
    const { applications, reminders, cvLinks, preferences, recovery, createdAt } = BACKUP;

    expect(parseBackup(encodeText(text))).toEqual({
        documents: { applications, reminders, cvLinks, preferences },
        recovery,
        createdAt,
    });
});

test.each([
    ['an empty file', 'not_backup', ''],
    ['a spreadsheet', 'not_backup', 'Company,Role'],
    ["another app's JSON", 'not_backup', '{"schemaVersion":1,"applications":[]}'],
    ['a truncated backup', 'truncated_backup', BACKUP_TEXT.slice(0, 400)],
    ['a newer backup', 'newer_backup', editBackup({ schemaVersion: 2 })],
    ['a missing collection', 'invalid_backup', editBackup({ reminders: undefined })],
    [
        'a recovery key that names a document',
        'invalid_backup',
        editBackup({ recovery: { applications: '' } }),
    ],
    ['an invalid record', 'invalid_backup_records', editBackup({ cvLinks: [{ id: 7 }] })],
    [
        'a repeated id',
        'invalid_backup_records',
        editBackup({ cvLinks: [...BACKUP.cvLinks, ...BACKUP.cvLinks] }),
    ],
])('%s is refused as %p', (_, code, text) => {
    expect(() => parseBackup(encodeText(text))).toThrow(expect.objectContaining({ code }));
});

test('a backup whose bytes exceed the file limit is not created', () => {
    const recovery = { 'recovery:applications': '星'.repeat(MAX_FILE_BYTE_COUNT / 3) };

    expect(() =>
        serializeBackup({ documents: EMPTY_DOCUMENTS, recovery, createdAt: BACKUP.createdAt }),
    ).toThrow(expect.objectContaining({ code: 'backup_too_large' }));
});

test('any file gives a backup or a FileError', () => {
    const damagedTextArbitrary = fc.oneof(
        fc.nat(BACKUP_TEXT.length).map(length => BACKUP_TEXT.slice(0, length)),
        fc
            .dictionary(fc.constantFrom(...Object.keys(BACKUP)), fc.jsonValue(), { maxKeys: 2 })
            .map(editBackup),
        fc
            .dictionary(fc.constantFrom(...Object.keys(BACKUP.applications[0])), fc.jsonValue(), {
                maxKeys: 2,
            })
            .map(fields => editBackup({ applications: [{ ...BACKUP.applications[0], ...fields }] })),
    );
    fc.assert(
        fc.property(fc.oneof(fc.uint8Array(), damagedTextArbitrary.map(encodeText)), bytes => {
            try {
                return Array.isArray(parseBackup(bytes).documents.applications);
            } catch (error) {
                return error instanceof FileError;
            }
        }),
        getRunParameters(1000),
    );
});

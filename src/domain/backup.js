import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import * as v from 'valibot';
import { isTimestamp } from '../utils/dates';
import { RECOVERY_KEY_PREFIX, SCHEMA_VERSION } from './constants';
import { FileError, MAX_FILE_BYTE_COUNT, decodeText } from './files';
import { COLLECTION_NAMES, isNewerVersion, parsePreferences, partitionRecords } from './documentSchemas';

const BACKUP_FORMAT = 'offerbound-backup';

const backupSchema = v.object({
    schemaVersion: v.literal(SCHEMA_VERSION),
    createdAt: v.custom(isTimestamp),
    applications: v.custom(Array.isArray),
    reminders: v.custom(Array.isArray),
    cvLinks: v.custom(Array.isArray),
    recovery: v.record(
        v.pipe(v.string(), v.regex(new RegExp(`^${RECOVERY_KEY_PREFIX}[\\w:.-]+$`))),
        v.string(),
    ),
});

/** `recovery` maps recovery keys to the text that was set aside from damaged documents. */
export function serializeBackup({ documents, recovery, createdAt }) {
    const text = JSON.stringify({
        format: BACKUP_FORMAT,
        schemaVersion: SCHEMA_VERSION,
        createdAt,
        ...documents,
        preferences: { ...documents.preferences, lastBackupAt: createdAt },
        recovery,
    });
    const byteCount = utf8fromStringLoose(text).length;
    if (byteCount > MAX_FILE_BYTE_COUNT) {
        throw new FileError(
            'backup_too_large',
            `Backup has ${byteCount} bytes; the limit is ${MAX_FILE_BYTE_COUNT}`,
        );
    }
    return text;
}

function parseJson(bytes) {
    try {
        return JSON.parse(decodeText(bytes));
    } catch (error) {
        // The format name is a backup's first value, so it survives truncation.
        const isBackup = String.fromCharCode(...bytes.subarray(0, 64)).includes(BACKUP_FORMAT);
        throw new FileError(
            isBackup ? 'truncated_backup' : 'not_backup',
            `Invalid backup JSON: ${error.message}`,
        );
    }
}

/** Validates the whole file. Returns the argument of `serializeBackup`, or throws a FileError. */
export function parseBackup(bytes) {
    const backup = parseJson(bytes);
    if (backup?.format !== BACKUP_FORMAT) {
        throw new FileError('not_backup', `format is not "${BACKUP_FORMAT}"`);
    }
    if (isNewerVersion(backup.schemaVersion)) {
        throw new FileError('newer_backup', `Unsupported schemaVersion ${backup.schemaVersion}`);
    }
    const { success, issues, output } = v.safeParse(backupSchema, backup);
    if (!success) {
        throw new FileError('invalid_backup', `Invalid backup field "${v.getDotPath(issues[0])}"`);
    }

    const documents = { preferences: parsePreferences(backup.preferences) };
    COLLECTION_NAMES.forEach(collectionName => {
        const { validRecords, invalidRecords } = partitionRecords(collectionName, backup[collectionName]);
        const invalidCount = invalidRecords.length;
        if (invalidCount > 0) {
            const message = `${collectionName} has ${invalidCount} invalid records`;
            throw new FileError('invalid_backup_records', message, { collectionName, invalidCount });
        }
        documents[collectionName] = validRecords;
    });
    return { documents, recovery: output.recovery, createdAt: output.createdAt };
}

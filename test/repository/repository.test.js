import { DOCUMENT_NAMES, EMPTY_DOCUMENTS } from '../../src/domain/documentSchemas';
import { createRepository } from '../../src/repository/repository';
import { buildApplication } from '../support/builders';
import { createDevice } from '../support/device';
import { readTextFixture } from '../support/fixtures';

const NOW = '2027-01-09T10:00:00.000Z';
const RECOVERY_KEY = `recovery:applications:${NOW}`;

async function setUpRepository(documents) {
    const device = await createDevice(documents);
    return { ...device, repository: createRepository(device.storage) };
}

test.each(DOCUMENT_NAMES)('the version 1 %s document opens whole', async documentName => {
    const { backend, repository } = await setUpRepository();
    await backend.setMany(JSON.parse(readTextFixture('version1/storageRows.json')));

    expect(await repository.loadDocument(documentName, NOW)).toEqual({
        loadStatus: 'loaded',
        data: JSON.parse(readTextFixture('version1/backup.json'))[documentName],
        wasRecovered: false,
    });
});

test.each(['{"schemaVersion":1,"da', 'null', '[]', '{"schemaVersion":1,"data":{}}'])(
    'the corrupt document %p moves to a recovery key',
    async text => {
        const { storage, repository } = await setUpRepository();
        await storage.setItem('applications', text);

        await repository.loadDocument('applications', NOW);

        expect(await repository.readRecovery()).toEqual({ [RECOVERY_KEY]: text });
        expect(await storage.getItem('applications')).toBe('{"schemaVersion":1,"data":[]}');
    },
);

test('the surviving chunks of a document move to a recovery key', async () => {
    const { rows, repository } = await setUpRepository({
        applications: [buildApplication({ notes: 'x'.repeat(600_000) })],
    });
    rows.delete('applications#1');

    expect(await repository.loadDocument('applications', NOW)).toMatchObject({
        data: [],
        wasRecovered: true,
    });
    expect((await repository.readRecovery())[RECOVERY_KEY]).toContain('Northwind');
});

test('a corrupt document stays in place when its move fails', async () => {
    const { backend, storage, repository } = await setUpRepository();
    await storage.setItem('applications', '{broken');
    backend.failNextWrite();

    await expect(repository.loadDocument('applications', NOW)).rejects.toThrow();
    expect(await storage.getItem('applications')).toBe('{broken');
});

test.each([
    { status: 'ghosted' },
    { dateApplied: '2027-02-30' },
    { archived: true },
    { statusHistory: [] },
    { createdAt: 'today' },
    { id: 'valid' },
])('a record with %p is set aside and the others load', async overrides => {
    const applications = [buildApplication({ id: 'valid' }), buildApplication(overrides)];
    const { repository } = await setUpRepository({ applications });

    expect((await repository.loadDocument('applications', NOW)).data).toEqual([applications[0]]);
    expect(await repository.readRecovery()).toEqual({ [RECOVERY_KEY]: JSON.stringify([applications[1]]) });
});

test('a record dated in the future loads, because the clock may be wrong', async () => {
    const applications = [buildApplication({ dateApplied: '2099-01-01' })];
    const { repository } = await setUpRepository({ applications });

    expect((await repository.loadDocument('applications', NOW)).data).toEqual(applications);
});

test('corrupt preferences fall back to the defaults silently', async () => {
    const { storage, repository } = await setUpRepository();
    await storage.setItem('preferences', '{broken');

    expect(await repository.loadDocument('preferences', NOW)).toEqual({
        loadStatus: 'loaded',
        data: EMPTY_DOCUMENTS.preferences,
        wasRecovered: false,
    });
});

test('one invalid preference leaves the others', async () => {
    const { repository } = await setUpRepository({ preferences: { listMode: 'compact', lastSegment: 7 } });

    expect((await repository.loadDocument('preferences', NOW)).data).toMatchObject({
        listMode: 'compact',
        lastSegment: 'active',
    });
});

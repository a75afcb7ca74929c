import fc from 'fast-check';
import { parseBackup } from '../../src/domain/backup';
import { restoreBackup, saveBackup } from '../../src/store/thunks/backupThunks';
import { deleteAllData } from '../../src/store/thunks/storageThunks';
import { applicationFieldsArbitrary, getRunParameters, nameArbitrary } from '../support/arbitraries';
import { buildApplication, buildCvLink, buildReminder } from '../support/builders';
import { installClock } from '../support/clock';
import { encodeText, readFixture } from '../support/fixtures';
import { launchStore, launchStoreWith } from '../support/launchStore';

const backup = parseBackup(readFixture('version1/backup.json'));
const application = buildApplication();

async function saveAndParseBackup({ device, run }) {
    await run(saveBackup());
    return parseBackup(encodeText(device.files.savedFiles.at(-1).text));
}

beforeEach(() => installClock());

test('backup, Delete all data and restore give back the same records', async () => {
    const documentsArbitrary = fc
        .tuple(fc.array(applicationFieldsArbitrary.map(buildApplication)), fc.array(nameArbitrary))
        .map(([applications, labels]) => ({
            applications,
            reminders: applications.map(record => buildReminder(record, { message: record.title })),
            cvLinks: labels.map((label, position) => buildCvLink({ label, position })),
        }));
    await fc.assert(
        fc.asyncProperty(documentsArbitrary, async documents => {
            const store = await launchStoreWith(documents);
            const savedBackup = await saveAndParseBackup(store);
            await store.run(deleteAllData());

            await store.run(restoreBackup(savedBackup));

            expect((await launchStore(store.device)).getState()).toMatchObject(documents);
        }),
        getRunParameters(100),
    );
});

test('recovery text is carried through a restore into the next backup', async () => {
    const store = await launchStoreWith({ applications: [{ title: 'Damaged' }] });
    await store.run(restoreBackup(backup));

    const { recovery } = await saveAndParseBackup(store);

    expect(Object.values(recovery)).toEqual(['[{"title":"Damaged"}]', '[{"id":7}]']);
});

test('a cancelled backup does not count as saved', async () => {
    const { device, run, getState } = await launchStoreWith();
    device.files.isSaveCancelled = true;

    await run(saveBackup());

    expect(getState().preferences.lastBackupAt).toBeNull();
});

test("a restore replaces the notifications with the backup's", async () => {
    const { device, run } = await launchStoreWith({
        applications: [application],
        reminders: [buildReminder(application)],
    });

    await run(restoreBackup(backup));

    expect(device.getPendingIds()).toEqual([backup.documents.reminders[0].id]);
});

test('a restore on a new phone asks for permission and schedules the reminders', async () => {
    const { device, run } = await launchStoreWith({ permission: 'undetermined' });

    await run(restoreBackup(backup));

    expect(device.getPendingIds()).toHaveLength(1);
});

test('a failed restore changes nothing', async () => {
    const { device, run, getState } = await launchStoreWith({ applications: [application] });
    const initialRows = new Map(device.rows);
    device.backend.failNextWrite();

    await expect(run(restoreBackup(backup))).rejects.toThrow();

    expect(device.rows).toEqual(initialRows);
    expect(getState().applications).toEqual([application]);
});

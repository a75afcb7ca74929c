import { parseBackup } from '../../src/domain/backup';
import { DocumentNotLoadedError } from '../../src/repository/errors';
import {
    addApplication,
    deleteApplications,
    setApplicationsArchived,
    setApplicationsStatus,
} from '../../src/store/thunks/applicationThunks';
import { restoreBackup, saveBackup } from '../../src/store/thunks/backupThunks';
import { updatePreferences } from '../../src/store/thunks/preferenceThunks';
import { exportSpreadsheet, pickSpreadsheet } from '../../src/store/thunks/spreadsheetThunks';
import { deleteAllData } from '../../src/store/thunks/storageThunks';
import { buildApplication, buildApplicationFields, buildReminder } from '../support/builders';
import { installClock } from '../support/clock';
import { readFixture } from '../support/fixtures';
import { launchStore, launchStoreWith } from '../support/launchStore';

const application = buildApplication();
const reminder = buildReminder(application);
const backup = parseBackup(readFixture('version1/backup.json'));

const failRead = documentName => device => device.backend.failNextRead(documentName);
const storeNewerVersion = device =>
    device.storage.setItem('applications', '{"schemaVersion":2,"records":[]}');

async function relaunchAfter(injectFault) {
    const { device } = await launchStoreWith({
        applications: [application],
        reminders: [reminder],
        preferences: { listMode: 'compact' },
    });
    await injectFault(device);
    return { device, initialRows: new Map(device.rows), ...(await launchStore(device)) };
}

beforeEach(() => installClock());

describe.each([
    ['could not be read', failRead('applications')],
    ['have a newer schemaVersion', storeNewerVersion],
])('when applications %s', (_, injectFault) => {
    test.each([
        ['a new application', addApplication(buildApplicationFields())],
        ['a backup', saveBackup()],
        ['an export', exportSpreadsheet()],
        ['an import', pickSpreadsheet()],
    ])('%s is refused and storage is untouched', async (_name, thunk) => {
        const { device, initialRows, run } = await relaunchAfter(injectFault);

        await expect(run(thunk)).rejects.toThrow(DocumentNotLoadedError);
        expect(device.rows).toEqual(initialRows);
    });

    test('their notifications stay scheduled', async () => {
        const { device } = await relaunchAfter(injectFault);

        expect(device.getPendingIds()).toEqual([reminder.id]);
    });

    test('Delete all data works', async () => {
        const { device, run } = await relaunchAfter(injectFault);

        await run(deleteAllData());

        expect(device.rows.size).toBe(0);
    });
});

test('a restore ends the state of a failed read', async () => {
    const { device, run } = await relaunchAfter(failRead('applications'));

    await run(restoreBackup(backup));
    await run(addApplication(buildApplicationFields()));

    expect(await device.readStored('applications')).toHaveLength(4);
});

test('a restore does not overwrite a newer schemaVersion', async () => {
    const { device, initialRows, run } = await relaunchAfter(storeNewerVersion);

    await expect(run(restoreBackup(backup))).rejects.toThrow(DocumentNotLoadedError);
    expect(device.rows).toEqual(initialRows);
});

test.each([
    ['archiving', setApplicationsArchived([application.id], true)],
    ['deleting', deleteApplications([application.id])],
])('%s fails while reminders could not be read', async (_, thunk) => {
    const { device, initialRows, run } = await relaunchAfter(failRead('reminders'));

    expect(await run(thunk)).toBe(false);
    expect(device.rows).toEqual(initialRows);
});

test('a status change that cancels no reminder works while reminders could not be read', async () => {
    const { device, run } = await relaunchAfter(failRead('reminders'));

    await run(setApplicationsStatus([application.id], 'interview'));

    expect(await device.readStored('applications')).toMatchObject([{ status: 'interview' }]);
});

test('preferences that could not be read are not overwritten', async () => {
    const { device, initialRows, run } = await relaunchAfter(failRead('preferences'));

    await run(updatePreferences({ lastSegment: 'archived' }));

    expect(device.rows).toEqual(initialRows);
});

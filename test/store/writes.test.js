import { selectToast } from '../../src/store/slices/toastSlice';
import {
    addApplication,
    deleteApplications,
    saveApplicationEdit,
    setApplicationsArchived,
    setApplicationsStatus,
} from '../../src/store/thunks/applicationThunks';
import { updatePreferences } from '../../src/store/thunks/preferenceThunks';
import { addReminder } from '../../src/store/thunks/reminderThunks';
import { buildApplication, buildApplicationFields, buildReminder } from '../support/builders';
import { DAY_MS, createTimestampIn, installClock } from '../support/clock';
import { createDevice } from '../support/device';
import { launchStore, launchStoreWith } from '../support/launchStore';

const application = buildApplication();

beforeEach(() => installClock());

test('overlapping writes are all stored', async () => {
    const { device, run } = await launchStoreWith();

    await Promise.all(['A', 'B', 'C'].map(title => run(addApplication(buildApplicationFields({ title })))));

    expect(await device.readStored('applications')).toMatchObject([
        { title: 'C' },
        { title: 'B' },
        { title: 'A' },
    ]);
});

test('a failed write does not stop the next one', async () => {
    const { device, run } = await launchStoreWith();
    device.backend.failNextWrite();

    await Promise.allSettled(['A', 'B'].map(title => run(addApplication(buildApplicationFields({ title })))));

    expect(await device.readStored('applications')).toMatchObject([{ title: 'B' }]);
});

test('an edit applies to the latest record', async () => {
    const { device, run } = await launchStoreWith({ applications: [application] });

    await Promise.all([
        run(setApplicationsArchived([application.id], true)),
        run(saveApplicationEdit(application.id, buildApplicationFields({ notes: 'Remote' }))),
    ]);

    expect(await device.readStored('applications')).toMatchObject([{ archived: true, notes: 'Remote' }]);
});

test('editing the notes of an unarchived declined application leaves it active', async () => {
    const declined = buildApplication({ status: 'declined' });
    const { device, run } = await launchStoreWith({ applications: [declined] });

    await run(
        saveApplicationEdit(declined.id, buildApplicationFields({ status: 'declined', notes: 'Try again' })),
    );

    expect(await device.readStored('applications')).toMatchObject([{ archived: false, notes: 'Try again' }]);
});

test('an edit does not recreate a deleted application', async () => {
    const { device, run } = await launchStoreWith({ applications: [application] });

    await Promise.all([
        run(deleteApplications([application.id])),
        run(saveApplicationEdit(application.id, buildApplicationFields())),
    ]);

    expect(await device.readStored('applications')).toEqual([]);
});

test('a reminder is not added to a deleted application', async () => {
    const { device, run } = await launchStoreWith({ applications: [application] });

    await Promise.all([
        run(deleteApplications([application.id])),
        run(addReminder(application.id, { fireAt: createTimestampIn(DAY_MS), message: 'Call' })),
    ]);

    expect(await device.readStored('reminders')).toEqual([]);
});

test('deleting an application removes its reminders and their notifications', async () => {
    const { device, run } = await launchStoreWith({
        applications: [application],
        reminders: [buildReminder(application)],
    });

    await run(deleteApplications([application.id]));

    expect(await device.readStored('reminders')).toEqual([]);
    expect(device.getPendingIds()).toEqual([]);
});

test('archiving cancels only future reminders', async () => {
    const pastTime = createTimestampIn(-DAY_MS);
    const reminders = [
        { state: 'scheduled' },
        { state: 'unscheduled' },
        { state: 'fired', fireAt: pastTime },
        { state: 'unscheduled', fireAt: pastTime },
    ].map(overrides => buildReminder(application, overrides));
    const { device, run } = await launchStoreWith({
        applications: [application],
        reminders,
        maxScheduledCount: 1,
    });

    await run(setApplicationsArchived([application.id], true));

    expect((await device.readStored('reminders')).map(({ state }) => state)).toEqual([
        'cancelled',
        'cancelled',
        'fired',
        'unscheduled',
    ]);
});

test.each([
    ['archiving', ids => setApplicationsArchived(ids, true)],
    ['declining', ids => setApplicationsStatus(ids, 'declined')],
    ['deleting', deleteApplications],
])('%s 100 applications with reminders is one write', async (_, createThunk) => {
    const applications = Array.from({ length: 100 }, () => buildApplication());
    const { device, run } = await launchStoreWith({
        applications,
        reminders: applications.map(record => buildReminder(record)),
    });
    const setMany = jest.spyOn(device.backend, 'setMany');

    await run(createThunk(applications.map(({ id }) => id)));

    expect(setMany).toHaveBeenCalledTimes(1);
});

test('a bulk change reports each outcome with its count', async () => {
    const applications = [application, buildApplication(), buildApplication({ status: 'declined' })];
    const { run, getState } = await launchStoreWith({
        applications,
        reminders: [buildReminder(application)],
    });

    await run(
        setApplicationsStatus(
            applications.map(({ id }) => id),
            'declined',
        ),
    );

    expect(selectToast(getState()).message).toBe('2 marked Declined. 2 archived. 1 reminder cancelled');
});

test('choosing the current status writes nothing', async () => {
    const { device, run } = await launchStoreWith({ applications: [application] });
    const setMany = jest.spyOn(device.backend, 'setMany');

    await run(setApplicationsStatus([application.id], application.status));

    expect(setMany).not.toHaveBeenCalled();
});

test('a preference applies before it is stored', async () => {
    const { dispatch, getState } = await launchStoreWith();

    dispatch(updatePreferences({ listMode: 'compact' }));

    expect(getState().preferences.listMode).toBe('compact');
});

test('3,000 applications with 5,000-character notes in Chinese and emoji survive a restart', async () => {
    const notes = '面试准🎉'.repeat(1000);
    const device = await createDevice({
        applications: Array.from({ length: 2999 }, () => buildApplication({ notes })),
    });
    await (await launchStore(device)).run(addApplication(buildApplicationFields({ notes })));

    const { getState } = await launchStore(device);

    expect(getState().applications.filter(record => record.notes === notes).length).toBe(3000);
});

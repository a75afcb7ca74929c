import { selectAlertProblem } from '../../src/store/selectors/reminderSelectors';
import { addApplication, setApplicationsArchived } from '../../src/store/thunks/applicationThunks';
import { reconcileReminders } from '../../src/store/thunks/reconcileReminders';
import { addReminder, deleteReminder, saveReminderEdit } from '../../src/store/thunks/reminderThunks';
import { buildApplication, buildApplicationFields, buildReminder } from '../support/builders';
import { DAY_MS, MINUTE_MS, createTimestampIn, installClock } from '../support/clock';
import { launchStore, launchStoreWith } from '../support/launchStore';

const application = buildApplication();
const REMINDER_ID = 'reminder';
const NEW_FIELDS = { fireAt: '2027-02-01T09:00:00.000Z', message: 'Call' };

const reconcileOnForeground = () => reconcileReminders('reschedule');
const createPendingPromise = () => new Promise(() => {});

function launchWithReminder(overrides, deviceOptions) {
    return launchStoreWith({
        applications: [application],
        reminders: [buildReminder(application, { id: REMINDER_ID, ...overrides })],
        ...deviceOptions,
    });
}

async function launchWith200Reminders() {
    const reminders = Array.from({ length: 200 }, (_, index) =>
        buildReminder(application, {
            state: 'unscheduled',
            fireAt: createTimestampIn((index + 1) * MINUTE_MS),
        }),
    );
    const store = await launchStoreWith({
        applications: [application],
        reminders: [...reminders].reverse(),
        maxScheduledCount: 64,
    });
    return { ...store, idsByTime: reminders.map(({ id }) => id) };
}

beforeEach(() => installClock());

test('a new reminder is scheduled with the specified payload', async () => {
    const { device, run } = await launchStoreWith({ applications: [application] });

    await run(addReminder(application.id, NEW_FIELDS));

    const [{ id }] = await device.readStored('reminders');
    expect(device.system.getPendingNotifications()).toEqual([
        {
            id,
            fireAt: NEW_FIELDS.fireAt,
            title: 'Follow-up reminder',
            body: 'Call',
            data: { applicationId: application.id, reminderId: id },
        },
    ]);
});

test.each(['scheduled', 'fired', 'cancelled'])(
    'editing a %s reminder schedules one notification at the new time',
    async state => {
        const { device, run } = await launchWithReminder({ state });

        await run(saveReminderEdit(REMINDER_ID, NEW_FIELDS));

        expect(device.system.getPendingNotifications()).toMatchObject([
            { fireAt: NEW_FIELDS.fireAt, body: 'Call' },
        ]);
    },
);

test('deleting a reminder cancels its notification', async () => {
    const { device, run } = await launchWithReminder();

    await run(deleteReminder(REMINDER_ID));

    expect(device.getPendingIds()).toEqual([]);
});

test('a due reminder is marked fired, and its late notification is kept', async () => {
    const { device, run } = await launchWithReminder();
    jest.advanceTimersByTime(7 * DAY_MS);

    await run(reconcileOnForeground());
    await run(reconcileOnForeground());

    expect(await device.readStored('reminders')).toMatchObject([{ state: 'fired' }]);
    expect(device.getPendingIds()).toEqual([REMINDER_ID]);
});

test.each([
    ['missed', { state: 'unscheduled', fireAt: '2027-01-01T09:00:00.000Z' }],
    ['orphaned', { applicationId: 'missing' }],
])('a %s reminder is never scheduled', async (_, overrides) => {
    const { device } = await launchWithReminder(overrides);

    expect(device.getPendingIds()).toEqual([]);
});

test('revoked permission turns future reminders unscheduled', async () => {
    const { device, run } = await launchWithReminder();
    device.system.setPermission('denied');

    await run(reconcileOnForeground());

    expect(await device.readStored('reminders')).toMatchObject([
        { state: 'unscheduled', notificationId: null },
    ]);
});

test('an alarm that a force-stop dropped is scheduled again although its id is listed', async () => {
    const { device } = await launchWithReminder();
    await device.scheduler.cancelAllNotifications();
    jest.spyOn(device.scheduler, 'getScheduledIds').mockResolvedValueOnce([REMINDER_ID]);

    await launchStore(device);

    expect(device.getPendingIds()).toEqual([REMINDER_ID]);
});

test.each([
    ['an edit', saveReminderEdit(REMINDER_ID, NEW_FIELDS), [{ fireAt: NEW_FIELDS.fireAt }]],
    ['archiving', setApplicationsArchived([application.id], true), []],
])(
    'the next launch completes %s that was killed before its scheduler call',
    async (_, thunk, expectedNotifications) => {
        const { device, run } = await launchWithReminder();
        jest.spyOn(device.scheduler, 'getPermission').mockImplementationOnce(createPendingPromise);
        await run(thunk);

        await launchStore(device);

        expect(device.system.getPendingNotifications()).toMatchObject(expectedNotifications);
    },
);

test('a scheduler that rejects does not fail the save, and is reported', async () => {
    const { device, run, getState } = await launchStoreWith({ applications: [application] });
    jest.spyOn(device.scheduler, 'getScheduledIds').mockRejectedValue(new Error('Unavailable'));

    await run(addReminder(application.id, NEW_FIELDS));

    expect(selectAlertProblem(getState())).toBe('scheduling_failed');
});

test('the earliest of 200 reminders are scheduled', async () => {
    const { device, idsByTime } = await launchWith200Reminders();

    expect(device.getPendingIds()).toEqual(idsByTime.slice(0, 64));
});

test('reminders over the limit are not reported as a problem', async () => {
    const { getState } = await launchWith200Reminders();

    expect(selectAlertProblem(getState())).toBeNull();
});

test('later reminders are scheduled as earlier ones fire', async () => {
    const { device, run, idsByTime } = await launchWith200Reminders();
    jest.advanceTimersByTime(10 * MINUTE_MS);
    device.system.fireDueNotifications();

    await run(reconcileOnForeground());

    expect(device.getPendingIds()).toEqual(idsByTime.slice(10, 74));
});

describe('while the permission prompt is open', () => {
    async function launchWithOpenPrompt() {
        const store = await launchStoreWith({
            applications: [application],
            permission: 'undetermined',
            showPermissionPrompt: createPendingPromise,
        });
        await store.run(addReminder(application.id, NEW_FIELDS));
        return store;
    }

    test('the reminder is already stored', async () => {
        const { device } = await launchWithOpenPrompt();

        expect(await device.readStored('reminders')).toMatchObject([{ ...NEW_FIELDS, state: 'unscheduled' }]);
    });

    test('other writes go through', async () => {
        const { device, run } = await launchWithOpenPrompt();

        await run(addApplication(buildApplicationFields()));

        expect(await device.readStored('applications')).toHaveLength(2);
    });
});

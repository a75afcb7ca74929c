import { selectToast, toastDismissed } from '../../src/store/slices/toastSlice';
import {
    saveApplicationEdit,
    setApplicationsArchived,
    setApplicationsStatus,
    undoChange,
} from '../../src/store/thunks/applicationThunks';
import { updatePreferences } from '../../src/store/thunks/preferenceThunks';
import { buildApplication, buildApplicationFields, buildReminder } from '../support/builders';
import { DAY_MS, installClock } from '../support/clock';
import { launchStoreWith } from '../support/launchStore';

const application = buildApplication();
const reminder = buildReminder(application);

/** Runs `change`, and returns the store with a function that taps that change's Undo. */
async function launchAfterChange(change = setApplicationsStatus([application.id], 'declined')) {
    const store = await launchStoreWith({ applications: [application], reminders: [reminder] });
    await store.run(change);
    const { undoSnapshot } = selectToast(store.getState());
    return { ...store, runUndo: () => store.run(undoChange(undoSnapshot)) };
}

beforeEach(() => installClock());

test('Undo restores the status, history and archive state', async () => {
    const { device, runUndo } = await launchAfterChange();

    await runUndo();

    expect(await device.readStored('applications')).toEqual([application]);
});

test('Undo schedules the cancelled reminders again', async () => {
    const { device, runUndo } = await launchAfterChange();

    await runUndo();

    expect(await device.readStored('reminders')).toEqual([reminder]);
    expect(device.getPendingIds()).toEqual([reminder.id]);
});

test('Undo does not schedule a reminder whose time has passed', async () => {
    const { device, runUndo } = await launchAfterChange();
    jest.advanceTimersByTime(7 * DAY_MS);

    await runUndo();

    expect(await device.readStored('reminders')).toMatchObject([{ state: 'unscheduled' }]);
});

test('Unarchive leaves the reminders cancelled', async () => {
    const { device, run } = await launchAfterChange();

    await run(setApplicationsArchived([application.id], false));

    expect(await device.readStored('reminders')).toMatchObject([{ state: 'cancelled' }]);
});

test("Undo after a form edit reverts the status and keeps the form's other changes", async () => {
    const edit = saveApplicationEdit(
        application.id,
        buildApplicationFields({ status: 'declined', notes: 'Role filled' }),
    );
    const { device, runUndo } = await launchAfterChange(edit);

    await runUndo();

    expect(await device.readStored('applications')).toMatchObject([
        { status: 'applied', archived: false, notes: 'Role filled' },
    ]);
});

test('the next write dismisses Undo, also when Undo is already queued behind it', async () => {
    const { device, run, runUndo } = await launchAfterChange();

    await Promise.all([
        run(
            saveApplicationEdit(
                application.id,
                buildApplicationFields({ status: 'declined', notes: 'Kept' }),
            ),
        ),
        runUndo(),
    ]);

    expect(await device.readStored('applications')).toMatchObject([{ status: 'declined', notes: 'Kept' }]);
});

test('a queued Undo runs although its toast has expired meanwhile', async () => {
    const { device, dispatch, getState, runUndo } = await launchAfterChange();

    await Promise.all([runUndo(), dispatch(toastDismissed(selectToast(getState()).id))]);

    expect(await device.readStored('applications')).toEqual([application]);
});

test('switching segment keeps Undo', async () => {
    const { device, run, runUndo } = await launchAfterChange();
    await run(updatePreferences({ lastSegment: 'archived' }));

    await runUndo();

    expect(await device.readStored('applications')).toEqual([application]);
});

test('a failed Undo can be tried again', async () => {
    const { device, runUndo } = await launchAfterChange();
    device.backend.failNextWrite();
    await runUndo();

    await runUndo();

    expect(await device.readStored('applications')).toEqual([application]);
});

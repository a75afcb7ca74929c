import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { COLLECTION_NAMES } from '../../../src/domain/documentSchemas';
import { selectSegmentCounts, selectStatusCounts } from '../../../src/store/selectors/listSelectors';
import { selectIsLoaded } from '../../../src/store/slices/storageSlice';
import { reconcileReminders } from '../../../src/store/thunks/reconcileReminders';
import { loadDocuments } from '../../../src/store/thunks/storageThunks';
import { getRunParameters } from '../../support/arbitraries';
import { cloneModel, createModel } from './model';
import { MAX_SCHEDULED_COUNT, readCollections, runSimulation, stepsArbitrary } from './simulation';

jest.setTimeout(60 * 60_000);

function checkProperty(checkSteps) {
    return fc.assert(
        fc.asyncProperty(stepsArbitrary, async steps => {
            await checkSteps(steps);
        }),
        getRunParameters(200),
    );
}

/** A history is the current `model` with the `previousModel` that an Undo may return to. */
function getNextHistories(history, { outcome, isUndo, updateModel, updateModelWithoutUndo }) {
    if (outcome === 'failed') {
        return [history];
    }
    if (isUndo) {
        // A toast may have dismissed the Undo.
        return history.previousModel ? [history, { model: history.previousModel }] : [history];
    }
    const previousModel = cloneModel(history.model);
    updateModelWithoutUndo?.(previousModel);
    const model = cloneModel(previousModel);
    updateModel?.(model);
    if (isDeepStrictEqual(model, history.model)) {
        return [history];
    }
    const appliedHistory = { model, previousModel };
    return outcome === 'acknowledged' ? [appliedHistory] : [history, appliedHistory];
}

test('no acknowledged write is lost, and no failed or interrupted write is half applied', () =>
    checkProperty(steps => {
        let histories;
        return runSimulation(steps, async ({ device, previousCollections, operations }) => {
            histories ??= [{ model: createModel(previousCollections) }];
            operations.forEach(operation => {
                histories = histories.flatMap(history => getNextHistories(history, operation));
            });
            const storedModel = createModel(await readCollections(device));

            expect(histories.map(history => history.model)).toContainEqual(storedModel);
            histories = histories.filter(history => isDeepStrictEqual(history.model, storedModel));
        });
    }));

test('the state equals what is stored', () =>
    checkProperty(steps =>
        runSimulation(steps, async ({ device, state }) => {
            const collections = await readCollections(device);
            COLLECTION_NAMES.forEach(name =>
                expect(state[name]).toEqual(selectIsLoaded(state, name) ? collections[name] : []),
            );
        }),
    ));

test('the counts equal the records', () =>
    checkProperty(steps =>
        runSimulation(steps, async ({ state }) => {
            const segmentCounts = { active: 0, archived: 0 };
            const statusCounts = { all: 0, applied: 0, interview: 0, offer: 0, declined: 0 };
            state.applications.forEach(({ archivedReason, status }) => {
                const segment = archivedReason === null ? 'active' : 'archived';
                segmentCounts[segment] += 1;
                if (segment === state.preferences.lastSegment) {
                    statusCounts.all += 1;
                    statusCounts[status] += 1;
                }
            });

            expect([selectSegmentCounts(state), selectStatusCounts(state)]).toEqual([
                segmentCounts,
                statusCounts,
            ]);
        }),
    ));

test('no reminder outlives its application', () =>
    checkProperty(steps =>
        runSimulation(steps, async ({ device }) => {
            const { applications, reminders } = await readCollections(device);

            expect(applications.map(({ id }) => id)).toEqual(
                expect.arrayContaining(reminders.map(({ applicationId }) => applicationId)),
            );
        }),
    ));

test('stored reminders and scheduled notifications agree after reconciliation', () =>
    checkProperty(async steps => {
        const { device, appProcess } = await runSimulation(steps);

        await appProcess.run(loadDocuments());

        const sortByTime = records =>
            records.sort((first, second) => (first.fireAt + first.id < second.fireAt + second.id ? -1 : 1));
        const reminders = sortByTime(await device.readStored('reminders'));
        const expectedReminders = reminders
            .filter(({ state, fireAt }) => state !== 'cancelled' && new Date(fireAt) > new Date())
            .slice(0, device.system.getPermission() === 'granted' ? MAX_SCHEDULED_COUNT : 0);
        expect(reminders.filter(({ state }) => state === 'scheduled')).toEqual(expectedReminders);
        expect(sortByTime(device.system.getPendingNotifications())).toMatchObject(
            expectedReminders.map(({ id, fireAt, message }) => ({ id, fireAt, body: message })),
        );
    }));

test('a second reconciliation writes nothing', () =>
    checkProperty(async steps => {
        const { device, appProcess } = await runSimulation(steps);
        await appProcess.run(reconcileReminders('reschedule'));
        const setMany = jest.spyOn(device.backend, 'setMany');

        await appProcess.run(reconcileReminders('reschedule'));

        expect(setMany).not.toHaveBeenCalled();
    }));

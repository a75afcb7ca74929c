import fc from 'fast-check';
import { STATUSES } from '../../../src/domain/constants';
import { COLLECTION_NAMES, DOCUMENT_NAMES } from '../../../src/domain/documentSchemas';
import { buildApplication, buildReminder } from '../../support/builders';
import { MINUTE_MS, createTimestampIn, flushPromises, installClock } from '../../support/clock';
import { createDevice } from '../../support/device';
import { launchStore } from '../../support/launchStore';
import { OPERATIONS } from './operations';

export const MAX_SCHEDULED_COUNT = 3;

const operationArbitrary = fc.record({
    name: fc.oneof(
        { weight: 3, arbitrary: fc.constantFrom(...Object.keys(OPERATIONS)) },
        fc.constantFrom('addApplication', 'addReminder', 'undo'),
    ),
    recordIndexes: fc.array(fc.nat(9), { minLength: 1, maxLength: 3 }),
    status: fc.constantFrom(...STATUSES),
    minuteCount: fc.integer({ min: 1, max: 60 }),
    flag: fc.boolean(),
});

const faultArbitrary = fc.oneof(
    { weight: 6, arbitrary: fc.constant({}) },
    fc.record({ failingCallNumber: fc.integer({ min: 1, max: 8 }) }),
    fc.record({ fatalCallNumber: fc.integer({ min: 1, max: 8 }), isFatalCallApplied: fc.boolean() }),
    fc.record({ unreadableName: fc.constantFrom(...DOCUMENT_NAMES) }),
    fc.record({ permission: fc.constantFrom('granted', 'denied', 'undetermined') }),
    fc.record({ elapsedMinuteCount: fc.integer({ min: 1, max: 40 }) }),
);

/** A step is up to three overlapping operations under one fault. The app previews one import at a time. */
export const stepsArbitrary = fc.array(
    fc.record({
        fault: faultArbitrary,
        operations: fc.uniqueArray(operationArbitrary, {
            minLength: 1,
            maxLength: 3,
            selector: operation => operation.name === 'importSpreadsheet' || operation,
        }),
    }),
    { minLength: 1, maxLength: 20, size: 'max' },
);

/** Launches the store with services whose nth call in a step rejects, or kills the process. */
async function launchProcess(device) {
    const appProcess = { fault: {}, callCount: 0, isKilled: false };

    async function callService(method, callArguments) {
        const { failingCallNumber, fatalCallNumber, isFatalCallApplied } = appProcess.fault;
        appProcess.callCount += 1;
        if (appProcess.callCount === failingCallNumber) {
            throw new Error(`Simulated failure of service call ${failingCallNumber}`);
        }
        if (appProcess.callCount === fatalCallNumber) {
            appProcess.isKilled = true;
            if (isFatalCallApplied) {
                await method(...callArguments);
            }
        }
        return appProcess.isKilled ? new Promise(() => {}) : method(...callArguments);
    }

    function wrapService(service) {
        const wrapMember = member =>
            typeof member === 'function' ? (...callArguments) => callService(member, callArguments) : member;
        return Object.fromEntries(
            Object.entries(service).map(([name, member]) => [name, wrapMember(member)]),
        );
    }

    const services = {
        storage: wrapService(device.storage),
        notificationScheduler: wrapService(device.scheduler),
        files: device.files,
    };
    return Object.assign(appProcess, await launchStore({ services }));
}

function startOperation(appProcess, device, { name, recordIndexes, minuteCount, ...values }) {
    const { applications, reminders, cvLinks, toast } = appProcess.getState();
    const pickRecords = records =>
        recordIndexes.map(index => records[index % records.length]).filter(Boolean);
    const operation = OPERATIONS[name]({
        ...values,
        fireAt: createTimestampIn(minuteCount * MINUTE_MS),
        applications: pickRecords(applications),
        reminder: pickRecords(reminders)[0],
        link: pickRecords(cvLinks)[0],
        undoSnapshot: toast?.undoSnapshot,
        backupFile: device.files.savedFiles.findLast(file => file.mimeType === 'application/json'),
    });
    if (operation) {
        operation.outcome = 'interrupted';
        appProcess.dispatch(operation.thunk).then(
            result => Object.assign(operation, { outcome: result === false ? 'failed' : 'acknowledged' }),
            () => Object.assign(operation, { outcome: 'failed' }),
        );
    }
    return operation;
}

export async function readCollections(device) {
    return Object.fromEntries(
        await Promise.all(COLLECTION_NAMES.map(async name => [name, await device.readStored(name)])),
    );
}

/** Runs `steps` through the real store, repository and storage service, and calls `checkStep` after each. */
export async function runSimulation(steps, checkStep = async () => {}) {
    installClock();
    const application = buildApplication();
    const device = await createDevice({
        applications: [application],
        reminders: [buildReminder(application)],
        maxScheduledCount: MAX_SCHEDULED_COUNT,
    });
    let appProcess = await launchProcess(device);

    for (const [stepIndex, { fault, operations }] of steps.entries()) {
        if (fault.unreadableName) {
            device.backend.failNextRead(fault.unreadableName);
            appProcess = await launchProcess(device);
        }
        device.system.setPermission(fault.permission ?? device.system.getPermission());
        jest.advanceTimersByTime((fault.elapsedMinuteCount ?? 0) * MINUTE_MS);
        device.system.fireDueNotifications();

        const previousCollections = await readCollections(device);
        Object.assign(appProcess, { fault, callCount: 0 });
        const startedOperations = operations
            .map((operation, index) =>
                startOperation(appProcess, device, {
                    ...operation,
                    uniqueName: `name-${stepIndex}-${index}`,
                }),
            )
            .filter(Boolean);
        await flushPromises();
        appProcess = appProcess.isKilled
            ? await launchProcess(device)
            : Object.assign(appProcess, { fault: {} });

        await checkStep({
            device,
            state: appProcess.getState(),
            previousCollections,
            operations: startedOperations,
        });
    }
    return { device, appProcess };
}

import { createFakeNotificationScheduler } from '../../dev/standIns/fakeNotificationScheduler';
import { createNotificationScheduler } from '../../src/services/notificationScheduler.service';
import { buildNotification } from './support/buildNotification';
import { mockNativeNotificationSystem } from './support/nativeNotificationSystem';

const TAP = { applicationId: 'application-1', reminderId: 'reminder-1' };

function setUpRealScheduler(options) {
    const { system } = mockNativeNotificationSystem(options);
    return { scheduler: createNotificationScheduler(), system };
}

function setUpFakeScheduler({ permission = 'granted', promptAnswer = 'granted' } = {}) {
    return createFakeNotificationScheduler({ permission, showPermissionPrompt: async () => promptAnswer });
}

async function deliverAndTap({ scheduler, system }, notification = buildNotification()) {
    const id = await scheduler.schedule(notification);
    system.fireNotification(id);
    system.tapNotification(id);
}

test('the real scheduler and the fake have the same members', () => {
    const realMembers = Object.keys(setUpRealScheduler().scheduler);
    const fakeMembers = Object.keys(setUpFakeScheduler().scheduler);

    expect(realMembers.sort()).toEqual(fakeMembers.sort());
});

describe.each([
    ['real', setUpRealScheduler],
    ['fake', setUpFakeScheduler],
])('the %s scheduler', (name, setUpScheduler) => {
    test.each(['undetermined', 'denied', 'granted'])('reports the permission %s', async permission => {
        const { scheduler } = setUpScheduler({ permission });

        expect(await scheduler.getPermission()).toBe(permission);
    });

    test.each(['denied', 'granted'])('returns the prompt answer %s', async promptAnswer => {
        const { scheduler } = setUpScheduler({ permission: 'undetermined', promptAnswer });

        expect(await scheduler.requestPermission()).toBe(promptAnswer);
    });

    test('returns the reminder id as the notification id', async () => {
        const { scheduler } = setUpScheduler();

        expect(await scheduler.schedule(buildNotification())).toBe('reminder-1');
    });

    test('passes the time, text and data to the system', async () => {
        const { scheduler, system } = setUpScheduler();

        await scheduler.schedule(buildNotification());

        expect(system.getPendingNotifications()).toMatchObject([buildNotification()]);
    });

    test('accepts an empty body', async () => {
        const { scheduler } = setUpScheduler();

        await scheduler.schedule(buildNotification({ body: '' }));

        expect(await scheduler.getScheduledIds()).toEqual(['reminder-1']);
    });

    test('replaces the notification of a reminder that is scheduled again', async () => {
        const { scheduler, system } = setUpScheduler();
        const fireAt = '2099-04-01T09:00:00.000Z';
        await scheduler.schedule(buildNotification());

        await scheduler.schedule(buildNotification({ fireAt }));

        expect(system.getPendingNotifications()).toMatchObject([{ fireAt }]);
    });

    test.each(['undetermined', 'denied'])('rejects while the permission is %s', async permission => {
        const { scheduler } = setUpScheduler({ permission });

        await expect(scheduler.schedule(buildNotification())).rejects.toThrow(permission);
        expect(await scheduler.getScheduledIds()).toEqual([]);
    });

    test('rejects after the permission is revoked', async () => {
        const { scheduler, system } = setUpScheduler();
        await scheduler.schedule(buildNotification());

        system.setPermission('denied');

        await expect(scheduler.schedule(buildNotification())).rejects.toThrow('denied');
    });

    test('schedules once a denied permission is granted', async () => {
        const { scheduler, system } = setUpScheduler({ permission: 'denied' });
        await Promise.allSettled([scheduler.schedule(buildNotification())]);

        system.setPermission('granted');

        expect(await scheduler.schedule(buildNotification())).toBe('reminder-1');
    });

    test('rejects a past fireAt without throwing synchronously', async () => {
        const { scheduler } = setUpScheduler();

        const result = scheduler.schedule(buildNotification({ fireAt: '2020-01-01T09:00:00.000Z' }));

        await expect(result).rejects.toThrow('future');
    });

    test('cancels only the given id', async () => {
        const { scheduler } = setUpScheduler();
        await scheduler.schedule(buildNotification());
        await scheduler.schedule(buildNotification({ reminderId: 'reminder-2' }));

        await scheduler.cancel('reminder-1');

        expect(await scheduler.getScheduledIds()).toEqual(['reminder-2']);
    });

    test('ignores the cancellation of an unknown id', async () => {
        const { scheduler } = setUpScheduler();

        await expect(scheduler.cancel('unknown')).resolves.toBeUndefined();
    });

    test('cancels all pending and displayed notifications', async () => {
        const { scheduler, system } = setUpScheduler();
        system.fireNotification(await scheduler.schedule(buildNotification()));
        await scheduler.schedule(buildNotification({ reminderId: 'reminder-2' }));

        await scheduler.cancelAllNotifications();

        expect(system.getPendingNotifications()).toEqual([]);
        expect(system.getDisplayedNotifications()).toEqual([]);
    });

    test('delivers a tap to the handler', async () => {
        const fixture = setUpScheduler();
        const handler = jest.fn();
        fixture.scheduler.onOpen(handler);

        await deliverAndTap(fixture);

        expect(handler.mock.calls).toEqual([[TAP]]);
    });

    test('buffers a tap for the first handler only', async () => {
        const fixture = setUpScheduler();
        const firstHandler = jest.fn();
        const secondHandler = jest.fn();
        await deliverAndTap(fixture);

        fixture.scheduler.onOpen(firstHandler);
        fixture.scheduler.onOpen(secondHandler);

        expect(firstHandler.mock.calls).toEqual([[TAP]]);
        expect(secondHandler).not.toHaveBeenCalled();
    });

    test('does not call an unsubscribed handler', async () => {
        const fixture = setUpScheduler();
        const handler = jest.fn();
        const unsubscribe = fixture.scheduler.onOpen(handler);

        unsubscribe();
        await deliverAndTap(fixture);

        expect(handler).not.toHaveBeenCalled();
    });

    test('delivers another tap after the reminder is edited and fires again', async () => {
        const fixture = setUpScheduler();
        const handler = jest.fn();
        fixture.scheduler.onOpen(handler);
        await deliverAndTap(fixture);

        await deliverAndTap(fixture, buildNotification({ fireAt: '2099-04-01T09:00:00.000Z' }));

        expect(handler.mock.calls).toEqual([[TAP], [TAP]]);
    });
});

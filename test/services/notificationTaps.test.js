import { setImmediate as flushPromises } from 'node:timers/promises';
import { EventType } from 'react-native-notify-kit';
import { createTapListener } from '../../src/services/notificationTaps';
import { mockNativeNotificationSystem } from './support/nativeNotificationSystem';

const TAP = { applicationId: 'application-1', reminderId: 'reminder-1' };
const NOTIFICATION = { id: 'reminder-1', data: { ...TAP, fireAt: '2027-03-02T09:00:00.000Z' } };
const EDITED_NOTIFICATION = { id: 'reminder-1', data: { ...TAP, fireAt: '2027-03-09T09:00:00.000Z' } };

function setUpListener({ isColdStartTap = false } = {}) {
    const { nativeModule, emitEvent } = mockNativeNotificationSystem();
    if (isColdStartTap) {
        nativeModule.getInitialNotification.mockResolvedValue({ notification: NOTIFICATION });
    }
    const listener = createTapListener();
    const taps = [];
    const unsubscribe = listener.onOpen(tap => taps.push(tap));
    return { listener, taps, unsubscribe, nativeModule, emitEvent };
}

test.each(['foreground', 'background'])('delivers a %s tap', async appState => {
    const { taps, emitEvent } = setUpListener();

    await emitEvent(NOTIFICATION, { appState });

    expect(taps).toEqual([TAP]);
});

test.each(['DELIVERED', 'DISMISSED', 'TRIGGER_NOTIFICATION_CREATED'])('ignores a %s event', async name => {
    const { taps, emitEvent } = setUpListener();

    await emitEvent(NOTIFICATION, { type: EventType[name] });

    expect(taps).toEqual([]);
});

test('keeps the current handler when a replaced handler unsubscribes', async () => {
    const { listener, unsubscribe, emitEvent } = setUpListener();
    const currentHandler = jest.fn();
    listener.onOpen(currentHandler);

    unsubscribe();
    await emitEvent(NOTIFICATION);

    expect(currentHandler).toHaveBeenCalledWith(TAP);
});

describe('a cold-start tap', () => {
    test('is delivered when only the initial notification reports it', async () => {
        const { taps } = setUpListener({ isColdStartTap: true });

        await flushPromises();

        expect(taps).toEqual([TAP]);
    });

    test('is delivered once when its event precedes the initial notification', async () => {
        const { taps, emitEvent } = setUpListener({ isColdStartTap: true });

        await emitEvent(NOTIFICATION, { appState: 'background' });
        await flushPromises();

        expect(taps).toEqual([TAP]);
    });

    test('is delivered once when its event follows the initial notification', async () => {
        const { taps, emitEvent } = setUpListener({ isColdStartTap: true });
        await flushPromises();

        await emitEvent(NOTIFICATION, { appState: 'background' });

        expect(taps).toEqual([TAP]);
    });

    test('does not suppress a tap after the reminder is edited and fires again', async () => {
        const { taps, emitEvent } = setUpListener({ isColdStartTap: true });
        await flushPromises();

        await emitEvent(EDITED_NOTIFICATION);

        expect(taps).toEqual([TAP, TAP]);
    });

    test('suppresses only one event with the same fireAt', async () => {
        const { taps, emitEvent } = setUpListener({ isColdStartTap: true });
        await flushPromises();
        await emitEvent(NOTIFICATION);

        await emitEvent(NOTIFICATION);

        expect(taps).toEqual([TAP, TAP]);
    });

    test('is not requested again for a second handler', () => {
        const { listener, nativeModule } = setUpListener({ isColdStartTap: true });

        listener.onOpen(jest.fn());

        expect(nativeModule.getInitialNotification).toHaveBeenCalledTimes(1);
    });
});

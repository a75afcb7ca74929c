import notifee, { EventType } from 'react-native-notify-kit';

// An edited reminder keeps its notification id, so `fireAt` distinguishes its deliveries.
function getDeliveryKey({ id, data }) {
    return `${id}@${data.fireAt}`;
}

/**
 * Calls `onTap` once per tapped notification. A cold-start tap is reported as an event, as the
 * initial notification, or as both in either order.
 */
function subscribeToTaps(onTap) {
    const eventKeys = new Set();
    let unmatchedInitialKey = null;

    async function handleEvent({ type, detail }) {
        if (type !== EventType.PRESS) {
            return;
        }
        const key = getDeliveryKey(detail.notification);
        eventKeys.add(key);
        if (key === unmatchedInitialKey) {
            unmatchedInitialKey = null;
        } else {
            onTap(detail.notification);
        }
    }

    function handleInitialNotification(initial) {
        if (initial && !eventKeys.has(getDeliveryKey(initial.notification))) {
            unmatchedInitialKey = getDeliveryKey(initial.notification);
            onTap(initial.notification);
        }
    }

    notifee.onBackgroundEvent(handleEvent);
    notifee.onForegroundEvent(handleEvent);
    // Android returns the launch notification on every call, so it is requested once per process.
    notifee.getInitialNotification().then(handleInitialNotification);
}

/** Starts listening for notification taps, and buffers them while `onOpen` has no handler. */
export function createTapListener() {
    const bufferedTaps = [];
    let openHandler = null;

    subscribeToTaps(({ data }) => {
        const tap = { applicationId: data.applicationId, reminderId: data.reminderId };
        if (openHandler) {
            openHandler(tap);
        } else {
            bufferedTaps.push(tap);
        }
    });

    function onOpen(handler) {
        openHandler = handler;
        bufferedTaps.splice(0).forEach(tap => handler(tap));
        return () => {
            if (openHandler === handler) {
                openHandler = null;
            }
        };
    }

    return { onOpen };
}

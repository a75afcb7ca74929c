import { createFakeNotificationScheduler } from './fakeNotificationScheduler';

const PERMISSION_KEY = 'notificationPermission';
const DELIVERY_INTERVAL_MS = 1000;

/** The fake scheduler with a permission that survives a reload. `events` emits 'change' for the preview's UI. */
export function createBrowserNotifications() {
    const events = new EventTarget();
    let promptResolvers = [];

    const { scheduler, system } = createFakeNotificationScheduler({
        permission: localStorage.getItem(PERMISSION_KEY) ?? 'undetermined',
        showPermissionPrompt: () =>
            new Promise(resolve => {
                promptResolvers.push(resolve);
                events.dispatchEvent(new Event('change'));
            }),
        onChange: () => {
            localStorage.setItem(PERMISSION_KEY, system.getPermission());
            events.dispatchEvent(new Event('change'));
        },
    });
    setInterval(system.fireDueNotifications, DELIVERY_INTERVAL_MS);

    function answerPrompt(permission) {
        promptResolvers.forEach(resolve => resolve(permission));
        promptResolvers = [];
    }

    return { scheduler, system, events, answerPrompt, isPromptOpen: () => promptResolvers.length > 0 };
}

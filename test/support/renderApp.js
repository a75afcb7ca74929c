import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, Dimensions, Linking, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import { flushPromises, installClock } from './clock';
import { createDevice } from './device';

const PHONE_METRICS = {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
};
const ANIMATION_TIMEOUT_MS = 300;

const appStateListeners = new Set();

function FakeDateTimePicker(pickerProps) {
    return <View testID="date-time-picker" {...pickerProps} />;
}

export function advanceTime(durationMs) {
    return act(async () => {
        jest.advanceTimersByTime(durationMs);
        await flushPromises();
    });
}

/** Lets queued writes end, and then the animations that they start. */
export async function waitUntilIdle() {
    await advanceTime(50);
    await advanceTime(ANIMATION_TIMEOUT_MS);
}

/** Creates a device for `launchApp`. See `createDevice` for `deviceOptions`. */
export async function prepareDevice({ now, metrics = PHONE_METRICS, ...deviceOptions } = {}) {
    installClock(now);
    // The Jest preset's default is twice the normal text size.
    Dimensions.set({ window: { ...metrics.frame, scale: 2, fontScale: 1 } });
    AccessibilityInfo.announceForAccessibility.mockClear();
    Linking.openURL.mockReset().mockResolvedValue();
    AppState.addEventListener.mockImplementation((_, listener) => {
        appStateListeners.add(listener);
        return { remove: () => appStateListeners.delete(listener) };
    });
    return { ...(await createDevice(deviceOptions)), metrics, clipboard: { setString: jest.fn() } };
}

export async function launchApp({ services, clipboard, metrics }) {
    render(
        <SafeAreaProvider initialMetrics={metrics}>
            <App services={{ ...services, clipboard, DateTimePicker: FakeDateTimePicker }} />
        </SafeAreaProvider>,
    );
    await waitUntilIdle();
}

/** Renders the whole app on a new device, and returns that device. */
export async function renderApp(deviceOptions) {
    const device = await prepareDevice(deviceOptions);
    await launchApp(device);
    return device;
}

export async function restartApp(device) {
    screen.unmount();
    await launchApp(device);
}

export async function setAppState(appState) {
    act(() => appStateListeners.forEach(listener => listener(appState)));
    await waitUntilIdle();
}

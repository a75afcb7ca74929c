export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Installs fake timers. The default time is Saturday 9 January 2027, 10:00 local time. */
export function installClock(now = new Date(2027, 0, 9, 10, 0)) {
    jest.useFakeTimers({ now, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
}

export function createTimestampIn(durationMs) {
    return new Date(Date.now() + durationMs).toISOString();
}

/** The fakes use no timers, so all queued work has ended by the next turn of the event loop. */
export function flushPromises() {
    return new Promise(resolve => setImmediate(resolve));
}

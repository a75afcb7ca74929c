import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { clockTicked } from '../store/slices/clockSlice';
import { reconcileReminders } from '../store/thunks/reconcileReminders';
import { tickClock } from '../store/thunks/reminderThunks';

const MINUTE_MS = 60_000;

/** Keeps relative dates and reminder states current, while the app is open and when it returns. */
export function useClockAndForeground() {
    const dispatch = useDispatch();

    useEffect(() => {
        let timer;

        // Reminders and midnight both fall on whole minutes.
        function scheduleNextTick() {
            clearTimeout(timer);
            const delayMs = MINUTE_MS - (Date.now() % MINUTE_MS);
            timer = setTimeout(() => {
                dispatch(tickClock());
                scheduleNextTick();
            }, delayMs);
        }

        scheduleNextTick();
        const subscription = AppState.addEventListener('change', appState => {
            if (appState === 'active') {
                dispatch(clockTicked());
                dispatch(reconcileReminders('reschedule'));
                scheduleNextTick();
            }
        });
        return () => {
            clearTimeout(timer);
            subscription.remove();
        };
    }, [dispatch]);
}

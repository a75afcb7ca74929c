import { createSlice } from '@reduxjs/toolkit';
import { toCalendarDate } from '../../utils/dates';

function readClock() {
    const date = new Date();
    return { now: date.toISOString(), today: toCalendarDate(date) };
}

/** Holds the time that selectors and components use, which keeps them pure. */
export const clockSlice = createSlice({
    name: 'clock',
    initialState: readClock,
    reducers: {
        clockTicked: {
            prepare: () => ({ payload: readClock() }),
            reducer: (_, { payload }) => payload,
        },
    },
    selectors: {
        selectNow: clock => clock.now,
        selectToday: clock => clock.today,
    },
});

export const { clockTicked } = clockSlice.actions;
export const { selectNow, selectToday } = clockSlice.selectors;

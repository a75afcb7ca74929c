import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { documentsReplaced, documentsWritten } from '../actions';

/** The visible toast, `{ message, isError, undoSnapshot }`, or null. It holds the one pending Undo. */
export const toastSlice = createSlice({
    name: 'toast',
    initialState: null,
    reducers: {
        toastShown: (_, { payload: toast }) => toast,
        toastDismissed: () => null,
    },
    extraReducers: builder => {
        builder.addMatcher(isAnyOf(documentsWritten, documentsReplaced), () => null);
    },
    selectors: {
        selectToast: toast => toast,
        selectIsToastVisible: toast => toast !== null,
    },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
export const { selectToast, selectIsToastVisible } = toastSlice.selectors;

import { createSlice, isAnyOf, nanoid } from '@reduxjs/toolkit';
import { documentsReplaced, documentsWritten } from '../actions';

/** The latest toast, `{ id, message, isError, undoSnapshot }`, or null. It holds the one pending Undo. */
export const toastSlice = createSlice({
    name: 'toast',
    initialState: null,
    reducers: {
        toastShown: {
            prepare: toast => ({ payload: { ...toast, id: nanoid() } }),
            reducer: (_, { payload: toast }) => toast,
        },
        toastDismissed: (toast, { payload: toastId }) =>
            toast?.id === toastId ? { ...toast, isDismissed: true } : toast,
    },
    extraReducers: builder => {
        builder.addMatcher(isAnyOf(documentsWritten, documentsReplaced), () => null);
    },
    selectors: {
        selectToast: toast => (toast?.isDismissed ? null : toast),
        selectIsToastVisible: toast => toast !== null && !toast.isDismissed,
        // It outlasts the toast, because a tapped Undo may still be waiting in the write queue.
        selectUndoSnapshot: toast => toast?.undoSnapshot,
    },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
export const { selectToast, selectIsToastVisible, selectUndoSnapshot } = toastSlice.selectors;

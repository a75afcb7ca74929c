import { createSlice, isAnyOf, nanoid } from '@reduxjs/toolkit';
import { documentsReplaced, documentsWritten } from '../actions';

/** The visible toast, `{ id, message, isError, undoSnapshot }`, or null. It holds the one pending Undo. */
export const toastSlice = createSlice({
    name: 'toast',
    initialState: null,
    reducers: {
        toastShown: {
            prepare: toast => ({ payload: { ...toast, id: nanoid() } }),
            reducer: (_, { payload: toast }) => toast,
        },
        toastDismissed: (toast, { payload: toastId }) => (toast?.id === toastId ? null : toast),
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

import { createSlice } from '@reduxjs/toolkit';
import { DOCUMENT_NAMES } from '../../domain/documentSchemas';
import { documentsLoaded, documentsReplaced } from '../actions';

/** `loadStatus` is 'pending', 'loaded', 'read_failed' or 'newer_version'. */
function createStorageState(loadStatus) {
    return {
        loadStatuses: Object.fromEntries(DOCUMENT_NAMES.map(name => [name, loadStatus])),
        recoveredNames: [],
    };
}

export const storageSlice = createSlice({
    name: 'storage',
    initialState: createStorageState('pending'),
    reducers: {
        recoveryNoticeDismissed: storage => {
            storage.recoveredNames = [];
        },
    },
    extraReducers: builder => {
        builder.addCase(documentsLoaded, (storage, { payload }) => {
            Object.assign(storage.loadStatuses, payload.loadStatuses);
            storage.recoveredNames.push(...payload.recoveredNames);
        });
        builder.addCase(documentsReplaced, () => createStorageState('loaded'));
    },
    selectors: {
        selectLoadStatuses: storage => storage.loadStatuses,
        selectIsLoaded: (storage, documentName) => storage.loadStatuses[documentName] === 'loaded',
        selectRecoveredNames: storage => storage.recoveredNames,
        selectIsHydrated: storage => !Object.values(storage.loadStatuses).includes('pending'),
    },
});

export const { recoveryNoticeDismissed } = storageSlice.actions;
export const { selectLoadStatuses, selectIsLoaded, selectRecoveredNames, selectIsHydrated } =
    storageSlice.selectors;

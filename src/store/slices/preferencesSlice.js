import { createSlice } from '@reduxjs/toolkit';
import { EMPTY_DOCUMENTS } from '../../domain/documentSchemas';
import { isDocumentsAction } from '../actions';

export const preferencesSlice = createSlice({
    name: 'preferences',
    initialState: EMPTY_DOCUMENTS.preferences,
    reducers: {
        preferencesChanged: (preferences, { payload: changes }) => ({ ...preferences, ...changes }),
    },
    extraReducers: builder => {
        builder.addMatcher(
            isDocumentsAction,
            (preferences, { payload }) => payload.documents.preferences ?? preferences,
        );
    },
    selectors: {
        selectListMode: preferences => preferences.listMode,
        selectSegment: preferences => preferences.lastSegment,
        selectStatusFilter: preferences => preferences.lastStatusFilter,
        selectLastBackupAt: preferences => preferences.lastBackupAt,
    },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectListMode, selectSegment, selectStatusFilter, selectLastBackupAt } =
    preferencesSlice.selectors;

import { createSlice } from '@reduxjs/toolkit';
import { documentsReplaced } from '../actions';

const initialState = { query: '', isSelecting: false, selectedIds: [], createdApplicationId: null };

export const applicationListSlice = createSlice({
    name: 'applicationList',
    initialState,
    reducers: {
        queryChanged: (list, { payload: query }) => {
            list.query = query;
        },
        selectionReplaced: (list, { payload: selectedIds }) => {
            list.isSelecting = true;
            list.selectedIds = selectedIds;
        },
        selectionToggled: (list, { payload: applicationId }) => {
            list.isSelecting = true;
            list.selectedIds = list.selectedIds.includes(applicationId)
                ? list.selectedIds.filter(id => id !== applicationId)
                : [...list.selectedIds, applicationId];
        },
        selectionEnded: list => {
            if (list.isSelecting) {
                list.isSelecting = false;
                list.selectedIds = [];
            }
        },
        applicationCreated: (list, { payload: applicationId }) => {
            list.createdApplicationId = applicationId;
        },
    },
    extraReducers: builder => {
        builder.addCase(documentsReplaced, () => initialState);
    },
    selectors: {
        selectQuery: list => list.query,
        selectIsSelecting: list => list.isSelecting,
        selectCreatedApplicationId: list => list.createdApplicationId,
    },
});

export const { queryChanged, selectionReplaced, selectionToggled, selectionEnded, applicationCreated } =
    applicationListSlice.actions;
export const { selectQuery, selectIsSelecting, selectCreatedApplicationId } = applicationListSlice.selectors;

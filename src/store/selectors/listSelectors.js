import {
    countByStatus,
    createListItems,
    filterByStatus,
    getEmptyStateName,
    getSearchTerms,
    groupBySegment,
    searchApplications,
} from '../../domain/applicationList';
import { selectQuery } from '../slices/applicationListSlice';
import { selectSegment, selectStatusFilter } from '../slices/preferencesSlice';
import { selectLoadStatuses } from '../slices/storageSlice';
import { createSelector } from './createSelector';
import { selectSortedApplications } from './documentSelectors';

const selectSegments = createSelector([selectSortedApplications], groupBySegment);
const selectSegmentApplications = state => selectSegments(state)[selectSegment(state)];
const selectFilteredApplications = createSelector(
    [selectSegmentApplications, selectStatusFilter],
    filterByStatus,
);

export const selectSegmentCounts = createSelector([selectSegments], ({ active, archived }) => ({
    active: active.length,
    archived: archived.length,
}));

export const selectStatusCounts = createSelector([selectSegmentApplications], countByStatus);
export const selectVisibleApplications = createSelector(
    [selectFilteredApplications, selectQuery],
    searchApplications,
);
export const selectListItems = createSelector([selectVisibleApplications], createListItems);

/** Changes when the user asks for other rows, and not when the records change. */
export const selectViewKey = state =>
    `${selectSegment(state)}/${selectStatusFilter(state)}/${selectQuery(state)}`;

export const selectOtherSegment = state => (selectSegment(state) === 'active' ? 'archived' : 'active');

/** Counts the rows that the current search and filter would show in the other segment. */
export const selectOtherSegmentMatchCount = createSelector(
    [selectSegments, selectOtherSegment, selectStatusFilter, selectQuery],
    (segments, otherSegment, statusFilter, query) =>
        getSearchTerms(query).length === 0
            ? 0
            : searchApplications(filterByStatus(segments[otherSegment], statusFilter), query).length,
);

/** Returns null while the list has rows. */
export function selectEmptyStateName(state) {
    if (selectVisibleApplications(state).length > 0) {
        return null;
    }
    return getEmptyStateName({
        loadStatus: selectLoadStatuses(state).applications,
        segment: selectSegment(state),
        segmentCounts: selectSegmentCounts(state),
        query: selectQuery(state),
    });
}

export const selectSelectedIdSet = createSelector(
    [state => state.applicationList.selectedIds],
    ids => new Set(ids),
);

/** The selection that actions apply to. It leaves out rows that the segment, filter or search hides. */
export const selectSelectedApplications = createSelector(
    [selectVisibleApplications, selectSelectedIdSet],
    (applications, selectedIds) => applications.filter(application => selectedIds.has(application.id)),
);

import { describeCollections } from '../../config/changeMessages';
import { sortApplications } from '../../domain/applications';
import { planImport } from '../../domain/csv/importPlan';
import { sortLinks } from '../../domain/cvLinks';
import { computeInsights } from '../../domain/insights';
import { COLLECTION_NAMES } from '../../domain/documentSchemas';
import { DocumentNotLoadedError } from '../../repository/errors';
import { findById, indexById } from '../../utils/collections';
import { selectToday } from '../slices/clockSlice';
import { selectSpreadsheetImport } from '../slices/spreadsheetImportSlice';
import { selectIsLoaded, selectLoadStatuses } from '../slices/storageSlice';
import { createSelector } from './createSelector';

const selectApplications = state => state.applications;
export const selectReminders = state => state.reminders;
const selectCvLinks = state => state.cvLinks;

/** Throws unless the document was read, because a result computed from its empty fallback would lose data. */
export function selectLoadedDocument(state, documentName) {
    const loadStatus = selectLoadStatuses(state)[documentName];
    if (loadStatus !== 'loaded') {
        throw new DocumentNotLoadedError(documentName, loadStatus);
    }
    return state[documentName];
}

export const selectSortedApplications = createSelector([selectApplications], sortApplications);
export const selectApplicationsById = createSelector([selectApplications], indexById);
export const selectSortedCvLinks = createSelector([selectCvLinks], sortLinks);
export const selectInsights = createSelector([selectApplications, selectToday], computeInsights);

export const selectApplication = (state, applicationId) => selectApplicationsById(state).get(applicationId);
export const selectReminder = (state, reminderId) => findById(selectReminders(state), reminderId);

export const selectImportPlan = createSelector(
    [selectSpreadsheetImport, selectApplications, selectToday],
    (spreadsheetImport, applications, today) =>
        spreadsheetImport && planImport({ ...spreadsheetImport, applications, today }),
);

/** Describes what a restore or "Delete all data" would remove. */
export function selectDataSummary(state) {
    const isComplete = COLLECTION_NAMES.every(name => selectIsLoaded(state, name));
    return describeCollections(state) + (isComplete ? '' : " (and the data that couldn't be loaded)");
}

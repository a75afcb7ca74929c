import uuid from 'react-native-uuid';
import { createApplication, sortApplications } from '../../domain/applications';
import { serializeCsv } from '../../domain/csv/export';
import { parseTable } from '../../domain/csv/table';
import { createFileName } from '../../domain/files';
import { formatCount, formatNumber } from '../../utils/text';
import { selectImportPlan, selectLoadedDocument } from '../selectors/documentSelectors';
import { queryChanged } from '../slices/applicationListSlice';
import { importClosed, importOpened } from '../slices/spreadsheetImportSlice';
import { toastShown } from '../slices/toastSlice';
import { commitWriteOrShowError } from './commitWrite';
import { updatePreferences } from './preferenceThunks';

export function exportSpreadsheet() {
    return async (dispatch, getState, { files, writeQueue }) => {
        const applications = await writeQueue.enqueue(() => selectLoadedDocument(getState(), 'applications'));
        const text = serializeCsv(sortApplications(applications));
        const fileName = createFileName('applications', new Date(), 'csv');
        if (await files.saveFile({ fileName, mimeType: 'text/csv', text })) {
            dispatch(toastShown({ message: `${formatCount(applications.length, 'application')} exported` }));
        }
    };
}

/** Opens the spreadsheet that the user picks for preview. Resolves to false when they cancel. */
export function pickSpreadsheet() {
    return async (dispatch, getState, { files }) => {
        // Fails before the dialog opens, because the preview compares rows with the stored records.
        selectLoadedDocument(getState(), 'applications');
        const file = await files.pickFile();
        if (file) {
            dispatch(importOpened({ fileName: file.name, table: parseTable(file.bytes) }));
        }
        return file !== null;
    };
}

function describeImport(applications) {
    const archivedCount = applications.filter(application => application.archived).length;
    const summary = `${formatCount(applications.length, 'application')} imported`;
    return archivedCount > 0 ? `${summary}, ${formatNumber(archivedCount)} to Archived` : summary;
}

export function importApplications() {
    return commitWriteOrShowError(({ readDocument, state, now }) => {
        const plan = selectImportPlan(state);
        if (plan === null) {
            return {};
        }
        const newApplications = plan.readyFields.map(fields => createApplication(fields, uuid.v4(), now));
        const lastSegment = newApplications.every(application => application.archived)
            ? 'archived'
            : 'active';
        return {
            // Storing the records in list order makes every later sort close to linear.
            documents: {
                applications: sortApplications([...newApplications, ...readDocument('applications')]),
            },
            actions: [
                importClosed(),
                queryChanged(''),
                updatePreferences({ lastSegment, lastStatusFilter: 'all' }),
                toastShown({ message: describeImport(newApplications) }),
            ],
        };
    });
}

import { parseBackup } from '../../../src/domain/backup';
import { parseTable } from '../../../src/domain/csv/table';
import { importOpened } from '../../../src/store/slices/spreadsheetImportSlice';
import {
    addApplication,
    deleteApplications,
    saveApplicationEdit,
    setApplicationsArchived,
    setApplicationsStatus,
    undoChange,
} from '../../../src/store/thunks/applicationThunks';
import { restoreBackup, saveBackup } from '../../../src/store/thunks/backupThunks';
import { addCvLink, deleteCvLink, moveCvLink, saveCvLinkEdit } from '../../../src/store/thunks/cvLinkThunks';
import { updatePreferences } from '../../../src/store/thunks/preferenceThunks';
import { reconcileReminders } from '../../../src/store/thunks/reconcileReminders';
import { addReminder, deleteReminder, saveReminderEdit } from '../../../src/store/thunks/reminderThunks';
import { exportSpreadsheet, importApplications } from '../../../src/store/thunks/spreadsheetThunks';
import { deleteAllData, retryLoadingDocuments } from '../../../src/store/thunks/storageThunks';
import { buildApplicationFields } from '../../support/builders';
import { encodeText } from '../../support/fixtures';
import {
    addModelApplication,
    createModel,
    deleteModelApplication,
    setModelArchived,
    setModelStatus,
} from './model';

function createBulkOperation(applications, createThunk, updateApplication) {
    return (
        applications.length > 0 && {
            thunk: createThunk(applications.map(({ id }) => id)),
            updateModel: model => applications.forEach(({ title }) => updateApplication(model, title)),
        }
    );
}

/**
 * Every user operation. Each takes random values and the records that the user sees, and returns its `thunk`
 * with the `updateModel` that it must equal when it succeeds, or nothing when it is not available.
 */
export const OPERATIONS = {
    addApplication: ({ uniqueName, status }) => ({
        thunk: addApplication(buildApplicationFields({ title: uniqueName, status })),
        updateModel: model => addModelApplication(model, uniqueName, status),
    }),
    editApplication: ({ applications: [application], uniqueName, status }) =>
        application && {
            thunk: saveApplicationEdit(
                application.id,
                buildApplicationFields({ title: application.title, status, notes: uniqueName }),
            ),
            updateModelWithoutUndo: model =>
                Object.assign(model.applications[application.title] ?? {}, { notes: uniqueName }),
            updateModel: model => setModelStatus(model, application.title, status),
        },
    setStatus: ({ applications, status }) =>
        createBulkOperation(
            applications,
            ids => setApplicationsStatus(ids, status),
            (model, title) => setModelStatus(model, title, status),
        ),
    setArchived: ({ applications, flag }) =>
        createBulkOperation(
            applications,
            ids => setApplicationsArchived(ids, flag),
            (model, title) => setModelArchived(model, title, flag),
        ),
    deleteApplications: ({ applications }) =>
        createBulkOperation(applications, deleteApplications, deleteModelApplication),
    undo: ({ undoSnapshot }) => undoSnapshot && { thunk: undoChange(undoSnapshot), isUndo: true },

    addReminder: ({ applications: [application], uniqueName, fireAt }) =>
        application && {
            thunk: addReminder(application.id, { fireAt, message: uniqueName }),
            updateModel: model => {
                if (model.applications[application.title]) {
                    model.reminders[uniqueName] = { title: application.title, fireAt, isCancelled: false };
                }
            },
        },
    editReminder: ({ reminder, fireAt }) =>
        reminder && {
            thunk: saveReminderEdit(reminder.id, { fireAt, message: reminder.message }),
            updateModel: model =>
                Object.assign(model.reminders[reminder.message] ?? {}, { fireAt, isCancelled: false }),
        },
    deleteReminder: ({ reminder }) =>
        reminder && {
            thunk: deleteReminder(reminder.id),
            updateModel: model => delete model.reminders[reminder.message],
        },

    addLink: ({ uniqueName: label }) => ({
        thunk: addCvLink({ type: 'other', label, url: 'https://a.example' }),
        updateModel: model => model.links.push({ label, url: 'https://a.example' }),
    }),
    editLink: ({ link }) =>
        link && {
            thunk: saveCvLinkEdit(link.id, { url: 'https://b.example' }),
            updateModel: model =>
                Object.assign(model.links.find(({ label }) => label === link.label) ?? {}, {
                    url: 'https://b.example',
                }),
        },
    moveLinkToTop: ({ link }) =>
        link && {
            thunk: moveCvLink(link.id, 0),
            updateModel: model =>
                model.links.sort(
                    (first, second) => (second.label === link.label) - (first.label === link.label),
                ),
        },
    deleteLink: ({ link }) =>
        link && {
            thunk: deleteCvLink(link.id),
            updateModel: model =>
                Object.assign(model, { links: model.links.filter(({ label }) => label !== link.label) }),
        },

    importSpreadsheet: ({ uniqueName, status }) => ({
        thunk: dispatch => {
            const table = parseTable(
                encodeText(`Role,Company,Date,Status\n${uniqueName},Northwind,2027-01-05,${status}`),
            );
            dispatch(importOpened({ fileName: 'jobs.csv', table }));
            return dispatch(importApplications());
        },
        updateModel: model => addModelApplication(model, uniqueName, status),
    }),
    restoreBackup: ({ backupFile }) => {
        const backup = backupFile && parseBackup(encodeText(backupFile.text));
        return (
            backup && {
                thunk: restoreBackup(backup),
                updateModel: model => Object.assign(model, createModel(backup.documents)),
            }
        );
    },
    deleteAllData: () => ({
        thunk: deleteAllData(),
        updateModel: model => Object.assign(model, { applications: {}, reminders: {}, links: [] }),
    }),

    saveBackup: () => ({ thunk: saveBackup() }),
    exportSpreadsheet: () => ({ thunk: exportSpreadsheet() }),
    switchSegment: ({ flag }) => ({
        thunk: updatePreferences({ lastSegment: flag ? 'archived' : 'active' }),
    }),
    retryLoading: () => ({ thunk: retryLoadingDocuments() }),
    enterForeground: () => ({ thunk: reconcileReminders('reschedule') }),
};

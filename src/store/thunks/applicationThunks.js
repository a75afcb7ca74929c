import uuid from 'react-native-uuid';
import { describeChange } from '../../config/changeMessages';
import { APPLICATION_MISSING_MESSAGE } from '../../config/labels';
import { applyChange, revertChange } from '../../domain/applicationChanges';
import { filterByStatus, searchApplications } from '../../domain/applicationList';
import {
    archiveApplication,
    changeStatus,
    createApplication,
    editApplication,
    getSegment,
    unarchiveApplication,
} from '../../domain/applications';
import { findById, removeRecords, replaceRecords } from '../../utils/collections';
import { formatCount } from '../../utils/text';
import {
    applicationCreated,
    queryChanged,
    selectQuery,
    selectionEnded,
} from '../slices/applicationListSlice';
import { selectStatusFilter } from '../slices/preferencesSlice';
import { selectUndoSnapshot, toastShown } from '../slices/toastSlice';
import { commitWrite, commitWriteOrShowError } from './commitWrite';
import { updatePreferences } from './preferenceThunks';

/** Selects the segment of a new `application`, and clears a filter or search that would hide it. */
function revealApplication(application) {
    return (dispatch, getState) => {
        const statusFilter = selectStatusFilter(getState());
        const passesFilter = filterByStatus([application], statusFilter).length > 0;
        dispatch(
            updatePreferences({
                lastSegment: getSegment(application),
                lastStatusFilter: passesFilter ? statusFilter : 'all',
            }),
        );
        if (searchApplications([application], selectQuery(getState())).length === 0) {
            dispatch(queryChanged(''));
        }
        dispatch(applicationCreated(application.id));
        if (application.archived) {
            dispatch(toastShown({ message: 'Added to Archived' }));
        }
    };
}

export function addApplication(fields) {
    return commitWrite(({ readDocument, now }) => {
        const application = createApplication(fields, uuid.v4(), now);
        return {
            documents: { applications: [application, ...readDocument('applications')] },
            actions: [revealApplication(application)],
        };
    });
}

function planUndoableChange({ readDocument, now }, { applications, applicationIds, updateApplication }) {
    const readReminders = () => readDocument('reminders');
    const result = applyChange({ applications, readReminders, applicationIds, updateApplication, now });
    const actions = [selectionEnded()];
    if (result.changes.length > 0) {
        actions.push(toastShown({ message: describeChange(result), undoSnapshot: result.snapshot }));
    }
    return { documents: result.documents, actions };
}

function changeApplications(applicationIds, updateApplication) {
    return commitWriteOrShowError(context => {
        const applications = context.readDocument('applications');
        return planUndoableChange(context, { applications, applicationIds, updateApplication });
    });
}

function createStatusUpdater(status) {
    return (application, now) => changeStatus(application, status, now);
}

export function setApplicationsArchived(applicationIds, isArchived) {
    return changeApplications(applicationIds, isArchived ? archiveApplication : unarchiveApplication);
}

export function setApplicationsStatus(applicationIds, status) {
    return changeApplications(applicationIds, createStatusUpdater(status));
}

/** The other fields are applied before the status, so that Undo reverts the status and keeps them. */
export function saveApplicationEdit(applicationId, { status, ...fields }) {
    return commitWrite(context => {
        const applications = context.readDocument('applications');
        const application = findById(applications, applicationId);
        if (!application) {
            return { actions: [toastShown({ message: APPLICATION_MISSING_MESSAGE })] };
        }
        return planUndoableChange(context, {
            applications: replaceRecords(applications, [editApplication(application, fields, context.now)]),
            applicationIds: [applicationId],
            updateApplication: createStatusUpdater(status),
        });
    });
}

export function deleteApplications(applicationIds) {
    const deletedIds = new Set(applicationIds);
    return commitWriteOrShowError(({ readDocument }) => ({
        documents: {
            applications: removeRecords(readDocument('applications'), ({ id }) => deletedIds.has(id)),
            reminders: removeRecords(readDocument('reminders'), ({ applicationId }) =>
                deletedIds.has(applicationId),
            ),
        },
        actions: [
            selectionEnded(),
            toastShown({ message: `${formatCount(deletedIds.size, 'application')} deleted` }),
        ],
    }));
}

/** Reverts the change that `snapshot` came from. After a failed write, Undo is offered again. */
export function undoChange(snapshot) {
    return commitWriteOrShowError(({ readDocument, state }) => {
        // A write that was ahead in the queue has dismissed this Undo.
        if (selectUndoSnapshot(state) !== snapshot) {
            return {};
        }
        const readReminders = () => readDocument('reminders');
        return {
            documents: revertChange({ applications: readDocument('applications'), readReminders, snapshot }),
        };
    }, snapshot);
}

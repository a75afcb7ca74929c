import { SAVE_FAILED_MESSAGE } from '../../config/labels';
import { documentsWritten } from '../actions';
import { selectLoadedDocument } from '../selectors/documentSelectors';
import { toastShown } from '../slices/toastSlice';
import { reconcileReminders } from './reconcileReminders';

/**
 * The write path of every edit. `planWrite({ readDocument, state, now })` runs inside the queue, so it
 * sees the result of all earlier writes. It returns the next `documents`, and optionally `actions` to
 * dispatch once they are stored. Rejects, with the state unchanged, when the write fails.
 */
export function commitWrite(planWrite) {
    return (dispatch, getState, { repository, writeQueue }) =>
        writeQueue.enqueue(async () => {
            const state = getState();
            const { documents = {}, actions = [] } = planWrite({
                readDocument: documentName => selectLoadedDocument(state, documentName),
                state,
                now: new Date().toISOString(),
            });
            const changedEntries = Object.entries(documents).filter(
                ([name, records]) => records !== state[name],
            );
            const changedDocuments = Object.fromEntries(changedEntries);

            if (changedEntries.length > 0) {
                await repository.writeDocuments(changedDocuments);
                dispatch(documentsWritten({ documents: changedDocuments }));
            }
            actions.forEach(action => dispatch(action));
            if (changedDocuments.reminders) {
                dispatch(reconcileReminders('incremental'));
            }
        });
}

/** `commitWrite` for actions outside a form: a failure becomes a toast. Resolves to whether it succeeded. */
export function commitWriteOrShowError(planWrite, undoSnapshot) {
    return async dispatch => {
        try {
            await dispatch(commitWrite(planWrite));
            return true;
        } catch {
            dispatch(toastShown({ message: SAVE_FAILED_MESSAGE, isError: true, undoSnapshot }));
            return false;
        }
    };
}

import { DOCUMENT_NAMES, EMPTY_DOCUMENTS } from '../../domain/documentSchemas';
import { documentsLoaded, documentsReplaced } from '../actions';
import { selectIsLoaded, selectLoadStatuses } from '../slices/storageSlice';
import { toastShown } from '../slices/toastSlice';
import { reconcileReminders } from './reconcileReminders';

/** Reads the documents that are not loaded: all of them on launch, the failed ones on "Try again". */
export function loadDocuments() {
    return async (dispatch, getState, { repository, writeQueue }) => {
        await writeQueue.enqueue(async () => {
            const now = new Date().toISOString();
            const names = DOCUMENT_NAMES.filter(name => !selectIsLoaded(getState(), name));
            const results = await Promise.allSettled(names.map(name => repository.loadDocument(name, now)));

            const payload = { documents: {}, loadStatuses: {}, recoveredNames: [] };
            names.forEach((name, index) => {
                const { loadStatus, data, wasRecovered } = results[index].value ?? {
                    loadStatus: 'read_failed',
                };
                payload.documents[name] = data;
                payload.loadStatuses[name] = loadStatus;
                if (wasRecovered) {
                    payload.recoveredNames.push(name);
                }
            });
            dispatch(documentsLoaded(payload));
        });
        await dispatch(reconcileReminders('reschedule'));
    };
}

export function retryLoadingDocuments() {
    return async (dispatch, getState) => {
        await dispatch(loadDocuments());
        if (Object.values(selectLoadStatuses(getState())).includes('read_failed')) {
            dispatch(
                toastShown({ message: "Still couldn't load. Restarting your phone may help", isError: true }),
            );
        }
    };
}

/** Depends on no document, so it works after a failed read too. Rejects when the documents remain. */
export function deleteAllData() {
    return (dispatch, _, { files, repository, scheduler, writeQueue }) =>
        writeQueue.enqueue(async () => {
            await repository.deleteAllDocuments();
            dispatch(documentsReplaced({ documents: EMPTY_DOCUMENTS }));
            try {
                await Promise.all([scheduler.cancelAllNotifications(), files.deleteTemporaryFiles()]);
                dispatch(toastShown({ message: 'All data deleted' }));
            } catch {
                const message = 'Data deleted, but some notifications or temporary files remain. Try again';
                dispatch(toastShown({ message, isError: true }));
            }
        });
}

import { parseBackup, serializeBackup } from '../../domain/backup';
import { createFileName } from '../../domain/files';
import { DOCUMENT_NAMES } from '../../domain/documentSchemas';
import { DocumentNotLoadedError } from '../../repository/errors';
import { documentsReplaced } from '../actions';
import { selectLoadedDocument } from '../selectors/documentSelectors';
import { selectPendingReminders } from '../selectors/reminderSelectors';
import { selectLoadStatuses } from '../slices/storageSlice';
import { toastShown } from '../slices/toastSlice';
import { updatePreferences } from './preferenceThunks';
import { reconcileReminders } from './reconcileReminders';
import { requestPermissionIfUndetermined } from './reminderThunks';

export function saveBackup() {
    return async (dispatch, getState, { files, repository, writeQueue }) => {
        const createdAt = new Date().toISOString();
        // The queue makes the backup include the writes that are still in progress.
        const text = await writeQueue.enqueue(async () => {
            const entries = DOCUMENT_NAMES.map(name => [name, selectLoadedDocument(getState(), name)]);
            const recovery = await repository.readRecovery();
            return serializeBackup({ documents: Object.fromEntries(entries), recovery, createdAt });
        });
        const fileName = createFileName('backup', createdAt, 'json');
        if (await files.saveFile({ fileName, mimeType: 'application/json', text })) {
            dispatch(toastShown({ message: 'Backup saved' }));
            await dispatch(updatePreferences({ lastBackupAt: createdAt }));
        }
    };
}

/** Resolves to the validated backup that the user picks, or to null when they cancel. */
export function pickBackup() {
    return async (_dispatch, _getState, { files }) => {
        const file = await files.pickFile();
        return file && parseBackup(file.bytes);
    };
}

/** Replaces every document, unreadable ones included, but never one from a newer release. */
export function restoreBackup({ documents, recovery }) {
    return (dispatch, getState, { repository, writeQueue }) =>
        writeQueue.enqueue(async () => {
            const newerName = DOCUMENT_NAMES.find(
                name => selectLoadStatuses(getState())[name] === 'newer_version',
            );
            if (newerName) {
                throw new DocumentNotLoadedError(newerName, 'newer_version');
            }
            await repository.writeDocuments(documents, recovery);
            dispatch(documentsReplaced({ documents }));
            dispatch(toastShown({ message: 'Backup restored' }));
            dispatch(reconcileReminders('replace'));
            // On a new phone nothing else would ask, and the restored reminders would stay silent.
            if (selectPendingReminders(getState()).length > 0) {
                dispatch(requestPermissionIfUndetermined());
            }
        });
}

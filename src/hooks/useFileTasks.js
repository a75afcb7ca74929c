import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { describeFileError } from '../config/fileErrorMessages';
import { ROUTES } from '../config/routeNames';
import { selectDataSummary } from '../store/selectors/documentSelectors';
import { pickBackup, restoreBackup, saveBackup } from '../store/thunks/backupThunks';
import { exportSpreadsheet, pickSpreadsheet } from '../store/thunks/spreadsheetThunks';
import { waitForPaint } from '../utils/waitForPaint';

/** Backup, restore, export and import. The caller renders `<FileTaskDialogs {...dialogProps} />`. */
export function useFileTasks() {
    const dispatch = useDispatch();
    const store = useStore();
    const navigation = useNavigation();
    const [progressTitle, setProgressTitle] = useState(null);
    const [failure, setFailure] = useState(null);
    const [pendingRestore, setPendingRestore] = useState(null);
    const isRunningRef = useRef(false);

    /** Resolves to the result of `thunk`, or to null when it fails. */
    async function runTask(thunk, taskTitle, failureTitle) {
        if (isRunningRef.current) {
            return null;
        }
        isRunningRef.current = true;
        setProgressTitle(taskTitle);
        try {
            await waitForPaint();
            return await dispatch(thunk);
        } catch (error) {
            setFailure({ title: failureTitle, message: describeFileError(error) });
            return null;
        } finally {
            isRunningRef.current = false;
            setProgressTitle(null);
        }
    }

    async function startRestore() {
        const backup = await runTask(pickBackup(), 'Opening the backup…', "Couldn't open this backup");
        setPendingRestore(backup && { backup, currentSummary: selectDataSummary(store.getState()) });
    }

    function confirmRestore() {
        setPendingRestore(null);
        runTask(restoreBackup(pendingRestore.backup), 'Restoring…', "Couldn't restore this backup");
    }

    async function startImport() {
        if (await runTask(pickSpreadsheet(), 'Opening the spreadsheet…', "Couldn't import this file")) {
            navigation.navigate(ROUTES.importPreview);
        }
    }

    return {
        startBackup: () => runTask(saveBackup(), 'Saving a backup…', "Couldn't save a backup"),
        startExport: () => runTask(exportSpreadsheet(), 'Exporting…', "Couldn't export"),
        startRestore,
        startImport,
        dialogProps: {
            progressTitle,
            failure,
            pendingRestore,
            onConfirmRestore: confirmRestore,
            onCancelRestore: () => setPendingRestore(null),
            onDismissFailure: () => setFailure(null),
        },
    };
}

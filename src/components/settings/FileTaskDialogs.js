import { describeCollections } from '../../config/changeMessages';
import { formatFullDate } from '../../utils/dateLabels';
import { Button, ConfirmDialog, Dialog, ListRow, ProgressDialog, Section } from '../common';

function RestoreDialog({ backup, currentSummary, onConfirm, onCancel }) {
    return (
        <ConfirmDialog
            icon="rotate-ccw"
            title="Restore this backup?"
            message="It replaces everything on this phone, and can't be undone."
            confirmLabel="Restore"
            onConfirm={onConfirm}
            onCancel={onCancel}
        >
            <Section isFlush>
                <ListRow
                    title={`Backup of ${formatFullDate(new Date(backup.createdAt))}`}
                    subtitle={describeCollections(backup.documents)}
                />
                <ListRow title="On this phone now" subtitle={currentSummary} />
            </Section>
        </ConfirmDialog>
    );
}

/** The dialog for the current step of a task from `useFileTasks`, if there is one. */
export function FileTaskDialogs({
    progressTitle,
    failure,
    pendingRestore,
    onConfirmRestore,
    onCancelRestore,
    onDismissFailure,
}) {
    if (progressTitle) {
        return <ProgressDialog title={progressTitle} />;
    }
    if (failure) {
        return (
            <Dialog
                icon="alert-circle"
                {...failure}
                buttons={<Button label="OK" onPress={onDismissFailure} />}
                onDismiss={onDismissFailure}
            />
        );
    }
    return (
        pendingRestore && (
            <RestoreDialog {...pendingRestore} onConfirm={onConfirmRestore} onCancel={onCancelRestore} />
        )
    );
}

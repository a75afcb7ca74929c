import { Button } from './Button';
import { Columns } from './Columns';
import { Dialog } from './Dialog';

export function ConfirmDialog({
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive = true,
    isConfirmDisabled,
    onConfirm,
    onCancel,
    ...dialogProps
}) {
    const buttons = (
        <Columns>
            <Button label={cancelLabel} variant="outlined" onPress={onCancel} />
            <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'primary'}
                disabled={isConfirmDisabled}
                onPress={onConfirm}
            />
        </Columns>
    );
    return (
        <Dialog
            tone={isDestructive ? 'error' : 'info'}
            buttons={buttons}
            onDismiss={onCancel}
            {...dialogProps}
        />
    );
}

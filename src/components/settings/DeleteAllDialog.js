import { useState } from 'react';
import { SAVE_FAILED_MESSAGE } from '../../config/labels';
import { ConfirmDialog, FieldMessage, TextField } from '../common';

const CONFIRMATION_WORD = 'DELETE';

/** Stays open, with an error, when `onConfirm` rejects. */
export function DeleteAllDialog({ dataSummary, onConfirm, onCancel }) {
    const [typedText, setTypedText] = useState('');
    const [hasFailed, setHasFailed] = useState(false);
    return (
        <ConfirmDialog
            icon="alert-triangle"
            title="Delete all data?"
            message={`This removes ${dataSummary} from this phone. It can't be undone.`}
            confirmLabel="Delete all"
            isConfirmDisabled={typedText.trim().toUpperCase() !== CONFIRMATION_WORD}
            onConfirm={() => onConfirm().catch(() => setHasFailed(true))}
            onCancel={onCancel}
        >
            <TextField
                label={`Type ${CONFIRMATION_WORD} to confirm`}
                onChangeText={setTypedText}
                autoCapitalize="characters"
                autoCorrect={false}
                returnKeyType="done"
            >
                {hasFailed && <FieldMessage message={SAVE_FAILED_MESSAGE} />}
            </TextField>
        </ConfirmDialog>
    );
}

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { formatCount } from '../../utils/text';
import { ConfirmDialog } from '../common';

export function DeleteApplicationsDialog({ applications, onConfirm, onCancel }) {
    // A notification tap can open another application under the dialog.
    const navigation = useNavigation();
    useEffect(() => navigation.addListener('blur', onCancel), [navigation, onCancel]);

    const isSingle = applications.length === 1;
    const subject = isSingle
        ? `${applications[0].title} at ${applications[0].company}, with its`
        : 'them, with their';
    return (
        <ConfirmDialog
            icon="trash-2"
            title={`Delete ${isSingle ? 'this application' : formatCount(applications.length, 'application')}?`}
            message={`This removes ${subject} notes and reminders. It can't be undone.`}
            confirmLabel="Delete"
            onConfirm={onConfirm}
            onCancel={onCancel}
        />
    );
}

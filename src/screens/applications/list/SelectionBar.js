import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { DeleteApplicationsDialog } from '../../../components/applications/DeleteApplicationsDialog';
import { ActionBar } from '../../../components/common';
import { ROUTES } from '../../../config/routeNames';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { selectSelectedApplications } from '../../../store/selectors/listSelectors';
import { selectionEnded } from '../../../store/slices/applicationListSlice';
import { selectSegment } from '../../../store/slices/preferencesSlice';
import { deleteApplications, setApplicationsArchived } from '../../../store/thunks/applicationThunks';

/** Replaces the tab bar during selection. */
export function SelectionBar() {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const applications = useSelector(selectSelectedApplications);
    const isArchivedSegment = useSelector(selectSegment) === 'archived';
    const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
    const applicationIds = applications.map(application => application.id);
    useAndroidBack(useIsFocused(), () => dispatch(selectionEnded()));

    function confirmDelete() {
        setIsConfirmingDelete(false);
        dispatch(deleteApplications(applicationIds));
    }

    const items = [
        {
            label: isArchivedSegment ? 'Unarchive' : 'Archive',
            icon: 'archive',
            color: 'primary',
            onPress: () => dispatch(setApplicationsArchived(applicationIds, !isArchivedSegment)),
        },
        {
            label: 'Status',
            icon: 'tag',
            color: 'primary',
            onPress: () => navigation.navigate(ROUTES.applicationStatus, { applicationIds }),
        },
        { label: 'Delete', icon: 'trash-2', color: 'error', onPress: () => setIsConfirmingDelete(true) },
    ];
    return (
        <>
            <ActionBar
                role="toolbar"
                items={items.map(item => ({ ...item, disabled: applications.length === 0 }))}
            />
            {isConfirmingDelete && (
                <DeleteApplicationsDialog
                    applications={applications}
                    onConfirm={confirmDelete}
                    onCancel={() => setIsConfirmingDelete(false)}
                />
            )}
        </>
    );
}

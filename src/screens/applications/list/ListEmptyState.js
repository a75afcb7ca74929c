import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, EmptyState } from '../../../components/common';
import { FileTaskDialogs } from '../../../components/settings/FileTaskDialogs';
import { SEGMENT_LABELS, STATUS_LABELS } from '../../../config/labels';
import { ROUTES } from '../../../config/routeNames';
import { useFileTasks } from '../../../hooks/useFileTasks';
import { selectEmptyStateName } from '../../../store/selectors/listSelectors';
import { selectSegment, selectStatusFilter } from '../../../store/slices/preferencesSlice';
import { updatePreferences } from '../../../store/thunks/preferenceThunks';
import { NotLoadedState } from '../../common/NotLoadedState';

function FirstLaunchState() {
    const navigation = useNavigation();
    const { startImport, dialogProps } = useFileTasks();
    return (
        <EmptyState
            icon="briefcase"
            title="No applications yet"
            message="Keep every application and follow-up in one place. It all stays on this phone."
        >
            <Button
                label="Add application"
                icon="plus"
                onPress={() => navigation.navigate(ROUTES.applicationForm)}
            />
            <Button label="Import from a spreadsheet" variant="text" onPress={startImport} />
            <FileTaskDialogs {...dialogProps} />
        </EmptyState>
    );
}

export function ListEmptyState() {
    const dispatch = useDispatch();
    const emptyStateName = useSelector(selectEmptyStateName);
    const segment = useSelector(selectSegment);
    const statusFilter = useSelector(selectStatusFilter);
    const clearFilterButton = statusFilter !== 'all' && (
        <Button
            label="Clear filter"
            variant="text"
            onPress={() => dispatch(updatePreferences({ lastStatusFilter: 'all' }))}
        />
    );

    switch (emptyStateName) {
        case 'not_loaded':
            return <NotLoadedState documentName="applications" />;
        case 'no_archived':
            return (
                <EmptyState
                    icon="archive"
                    title="Nothing archived"
                    message="Swipe an application left to archive it. Its notes and history are kept."
                />
            );
        case 'no_applications':
            return <FirstLaunchState />;
        case 'no_active':
            return (
                <EmptyState
                    icon="inbox"
                    title="No active applications"
                    message="Everything you've tracked is archived."
                >
                    <Button
                        label="View Archived"
                        variant="text"
                        onPress={() => dispatch(updatePreferences({ lastSegment: 'archived' }))}
                    />
                </EmptyState>
            );
        case 'no_search_match':
            return (
                <EmptyState
                    icon="search"
                    title={`No matches in ${SEGMENT_LABELS[segment]}`}
                    message="Search looks for every word in the title, company and notes."
                >
                    {clearFilterButton}
                </EmptyState>
            );
        case 'no_filter_match':
            return (
                <EmptyState
                    icon="filter"
                    title={`No applications with status ${STATUS_LABELS[statusFilter]}`}
                    message={
                        segment === 'active' && statusFilter === 'declined'
                            ? 'Declined applications move to Archived.'
                            : 'Choose another status, or see them all.'
                    }
                >
                    {clearFilterButton}
                </EmptyState>
            );
        default:
            return null;
    }
}

import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmDialog, EmptyState, Page, StackHeader, VirtualizedSections } from '../../components/common';
import { StaleApplicationRow } from '../../components/reminders/StaleApplicationRow';
import { ROUTES } from '../../config/routeNames';
import { RECENT_DAY_COUNT, STALE_DAY_COUNT } from '../../domain/followUps';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { selectRemindersByPeriod, selectStaleApplications } from '../../store/selectors/reminderSelectors';
import { selectToday } from '../../store/slices/clockSlice';
import { selectIsLoaded } from '../../store/slices/storageSlice';
import { setApplicationsArchived } from '../../store/thunks/applicationThunks';
import { formatTime, formatTimestamp } from '../../utils/dateLabels';
import { formatCount, formatNumber } from '../../utils/text';
import { NotLoadedState } from '../common/NotLoadedState';
import { AlertProblemBanner } from './AlertProblemBanner';
import { FollowUpRow } from './FollowUpRow';

function FollowUpsEmptyState() {
    const unloadedName = useSelector(state =>
        ['applications', 'reminders'].find(name => !selectIsLoaded(state, name)),
    );
    if (unloadedName) {
        return <NotLoadedState documentName={unloadedName} />;
    }
    return (
        <EmptyState
            icon="bell"
            title="Nothing to follow up"
            message={`Your reminders appear here, with applications that have had no news for ${STALE_DAY_COUNT} days.`}
        />
    );
}

export function FollowUpsScreen({ navigation }) {
    const dispatch = useDispatch();
    const { isNarrow } = useWindowLayout();
    const today = useSelector(selectToday);
    const reminders = useSelector(selectRemindersByPeriod);
    const staleApplications = useSelector(selectStaleApplications);
    const [isConfirmingArchive, setIsConfirmingArchive] = useState(false);

    const openApplication = applicationId => navigation.navigate(ROUTES.applicationDetail, { applicationId });

    function renderReminder(reminder, time = formatTimestamp(reminder.fireAt, today)) {
        return (
            <FollowUpRow
                reminder={reminder}
                time={time}
                hasAvatar={!isNarrow}
                onPress={() => openApplication(reminder.applicationId)}
            />
        );
    }

    function renderStaleApplication(application) {
        return (
            <StaleApplicationRow
                application={application}
                today={today}
                hasAvatar={!isNarrow}
                onOpen={() => openApplication(application.id)}
                onAddReminder={() =>
                    navigation.navigate(ROUTES.reminderForm, { applicationId: application.id })
                }
                onArchive={() => dispatch(setApplicationsArchived([application.id], true))}
            />
        );
    }

    function archiveStaleApplications() {
        const applicationIds = staleApplications.map(application => application.id);
        setIsConfirmingArchive(false);
        dispatch(setApplicationsArchived(applicationIds, true));
    }

    const sections = [
        {
            title: 'Today',
            rows: reminders.today,
            renderRow: reminder => renderReminder(reminder, formatTime(new Date(reminder.fireAt))),
        },
        { title: 'Upcoming', rows: reminders.upcoming, renderRow: renderReminder },
        { title: `Past ${RECENT_DAY_COUNT} days`, rows: reminders.recent, renderRow: renderReminder },
        {
            title: `No news for ${STALE_DAY_COUNT} days`,
            action: {
                label: `Archive all ${formatNumber(staleApplications.length)}`,
                onPress: () => setIsConfirmingArchive(true),
            },
            rows: staleApplications,
            renderRow: renderStaleApplication,
        },
    ];
    return (
        <Page header={<StackHeader title="Follow-ups" onBack={navigation.goBack} />}>
            <VirtualizedSections
                sections={sections}
                header={<AlertProblemBanner />}
                emptyState={<FollowUpsEmptyState />}
            />
            {isConfirmingArchive && (
                <ConfirmDialog
                    icon="archive"
                    isDestructive={false}
                    title={`Archive ${formatCount(staleApplications.length, 'application')}?`}
                    message="Notes and history are kept, and you can unarchive at any time."
                    confirmLabel="Archive"
                    onConfirm={archiveStaleApplications}
                    onCancel={() => setIsConfirmingArchive(false)}
                />
            )}
        </Page>
    );
}

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ApplicationSummary } from '../../components/applications/ApplicationSummary';
import { DeleteApplicationsDialog } from '../../components/applications/DeleteApplicationsDialog';
import { DetailsSection } from '../../components/applications/DetailsSection';
import { HistorySection } from '../../components/applications/HistorySection';
import { NotesSection } from '../../components/applications/NotesSection';
import {
    Banner,
    Button,
    Columns,
    EmptyState,
    ListRow,
    Page,
    PageScrollView,
    Section,
    StackHeader,
    TextButton,
} from '../../components/common';
import { RemindersSection } from '../../components/reminders/RemindersSection';
import { APPLICATION_MISSING_MESSAGE, ARCHIVE_REASON_LABELS } from '../../config/labels';
import { ROUTES } from '../../config/routeNames';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { selectApplication } from '../../store/selectors/documentSelectors';
import { selectReminderEntries } from '../../store/selectors/reminderSelectors';
import { selectToday } from '../../store/slices/clockSlice';
import { selectIsLoaded } from '../../store/slices/storageSlice';
import {
    deleteApplications,
    setApplicationsArchived,
    setApplicationsStatus,
} from '../../store/thunks/applicationThunks';
import { SPACING } from '../../theme';
import { getDisplayHost } from '../../utils/urls';
import { StorageBanners } from '../common/StorageBanners';
import { AlertProblemBanner } from '../reminders/AlertProblemBanner';

function ApplicationDetail({ application, navigation, onScroll }) {
    const { id: applicationId, postingUrl, notes, archivedReason } = application;
    const dispatch = useDispatch();
    const openUrl = useOpenUrl();
    const today = useSelector(selectToday);
    const areRemindersLoaded = useSelector(state => selectIsLoaded(state, 'reminders'));
    const reminderEntries = useSelector(state => selectReminderEntries(state, applicationId));
    return (
        <PageScrollView onScroll={onScroll} scrollEventThrottle={16}>
            <ApplicationSummary
                application={application}
                today={today}
                onSelectStatus={status => dispatch(setApplicationsStatus([applicationId], status))}
            />
            <StorageBanners />
            <AlertProblemBanner applicationId={applicationId} />
            {archivedReason && (
                <Banner
                    tone="neutral"
                    icon="archive"
                    title={ARCHIVE_REASON_LABELS[archivedReason]}
                    message="Its notes and history are kept."
                    style={styles.banner}
                />
            )}
            {postingUrl !== '' && (
                <Section>
                    <ListRow
                        role="link"
                        icon="link"
                        title="Job link"
                        value={getDisplayHost(postingUrl)}
                        trailingIcon="external-link"
                        onPress={() => openUrl(postingUrl)}
                    />
                </Section>
            )}
            {notes !== '' && <NotesSection notes={notes} onOpenUrl={openUrl} />}
            {areRemindersLoaded && (
                <RemindersSection
                    entries={reminderEntries}
                    today={today}
                    onAdd={() => navigation.navigate(ROUTES.reminderForm, { applicationId })}
                    onEdit={reminderId =>
                        navigation.navigate(ROUTES.reminderForm, { applicationId, reminderId })
                    }
                />
            )}
            <HistorySection application={application} today={today} />
            <DetailsSection application={application} today={today} />
        </PageScrollView>
    );
}

export function ApplicationDetailScreen({ navigation, route }) {
    const { applicationId } = route.params;
    const dispatch = useDispatch();
    const application = useSelector(state => selectApplication(state, applicationId));
    const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
    const [isScrolled, setIsScrolled] = useState(false);

    function confirmDelete() {
        setIsConfirmingDelete(false);
        navigation.goBack();
        dispatch(deleteApplications([applicationId]));
    }

    const header = (
        <StackHeader title="Application" onBack={navigation.goBack}>
            {application && (
                <TextButton
                    label="Edit"
                    onPress={() => navigation.navigate(ROUTES.applicationForm, { applicationId })}
                />
            )}
        </StackHeader>
    );
    if (!application) {
        return (
            <Page header={header}>
                <PageScrollView>
                    <EmptyState
                        icon="briefcase"
                        title={APPLICATION_MISSING_MESSAGE}
                        message="Go back to see your applications."
                    />
                </PageScrollView>
            </Page>
        );
    }

    const footer = (
        <Columns>
            <Button
                label={application.archived ? 'Unarchive' : 'Archive'}
                icon="archive"
                variant="outlined"
                onPress={() => dispatch(setApplicationsArchived([applicationId], !application.archived))}
            />
            <Button
                label="Delete"
                icon="trash-2"
                variant="outlinedDestructive"
                onPress={() => setIsConfirmingDelete(true)}
            />
        </Columns>
    );
    return (
        <Page header={header} hasHeaderBorder={isScrolled} footer={footer}>
            <ApplicationDetail
                application={application}
                navigation={navigation}
                onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
            />
            {isConfirmingDelete && (
                <DeleteApplicationsDialog
                    applications={[application]}
                    onConfirm={confirmDelete}
                    onCancel={() => setIsConfirmingDelete(false)}
                />
            )}
        </Page>
    );
}

const styles = StyleSheet.create({
    banner: { marginTop: SPACING.lg },
});

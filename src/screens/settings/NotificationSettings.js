import { Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ListRow, Section, ToneChip } from '../../components/common';
import { selectNotificationStatus } from '../../store/slices/notificationsSlice';
import { openSystemSettings, requestPermissionIfUndetermined } from '../../store/thunks/reminderThunks';

const PERMISSION_CHIPS = {
    granted: { label: 'Allowed', tone: 'success' },
    denied: { label: 'Off', tone: 'warning' },
    undetermined: { label: 'Not set', tone: 'neutral' },
};

export function NotificationSettings() {
    const dispatch = useDispatch();
    const { permission, canScheduleExactAlarms } = useSelector(selectNotificationStatus);
    const canPrompt = permission === 'undetermined';
    return (
        <Section title="Reminders">
            <ListRow
                icon="bell"
                title="Notifications"
                trailing={permission && <ToneChip {...PERMISSION_CHIPS[permission]} />}
                trailingIcon={canPrompt ? 'chevron-right' : 'external-link'}
                onPress={() =>
                    dispatch(
                        canPrompt ? requestPermissionIfUndetermined() : openSystemSettings('notifications'),
                    )
                }
            />
            {Platform.OS === 'android' && (
                <ListRow
                    icon="clock"
                    title="Exact alarms"
                    subtitle={canScheduleExactAlarms ? undefined : 'Reminders may arrive late'}
                    trailing={
                        <ToneChip {...PERMISSION_CHIPS[canScheduleExactAlarms ? 'granted' : 'denied']} />
                    }
                    trailingIcon="external-link"
                    onPress={() => dispatch(openSystemSettings('alarms'))}
                />
            )}
        </Section>
    );
}

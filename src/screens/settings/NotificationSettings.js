import { Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Section } from '../../components/common';
import { PermissionRow } from '../../components/settings/PermissionRow';
import { selectNotificationStatus } from '../../store/slices/notificationsSlice';
import { openSystemSettings, requestPermissionIfUndetermined } from '../../store/thunks/reminderThunks';

export function NotificationSettings() {
    const dispatch = useDispatch();
    const { permission, canScheduleExactAlarms } = useSelector(selectNotificationStatus);

    function changePermission() {
        dispatch(
            permission === 'undetermined'
                ? requestPermissionIfUndetermined()
                : openSystemSettings('notifications'),
        );
    }

    return (
        <Section title="Reminders">
            <PermissionRow
                icon="bell"
                title="Notifications"
                permission={permission}
                onPress={changePermission}
            />
            {Platform.OS === 'android' && (
                <PermissionRow
                    icon="clock"
                    title="Exact alarms"
                    subtitle={canScheduleExactAlarms ? undefined : 'Reminders may arrive late'}
                    permission={canScheduleExactAlarms ? 'granted' : 'denied'}
                    onPress={() => dispatch(openSystemSettings('alarms'))}
                />
            )}
        </Section>
    );
}

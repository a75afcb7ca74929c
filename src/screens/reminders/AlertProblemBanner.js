import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/common';
import { selectAlertProblem } from '../../store/selectors/reminderSelectors';
import { reconcileReminders } from '../../store/thunks/reconcileReminders';
import { openSystemSettings, requestPermissionIfUndetermined } from '../../store/thunks/reminderThunks';
import { SPACING } from '../../theme';

const PERMISSION_BANNER = {
    tone: 'warning',
    icon: 'bell-off',
    title: 'Notifications are off',
    message: "Your reminder is saved, but it can't alert you until you allow notifications.",
};

const BANNERS = {
    denied: {
        ...PERMISSION_BANNER,
        actionLabel: 'Open Settings',
        createAction: () => openSystemSettings('notifications'),
    },
    undetermined: {
        ...PERMISSION_BANNER,
        actionLabel: 'Allow notifications',
        createAction: requestPermissionIfUndetermined,
    },
    scheduling_failed: {
        tone: 'warning',
        icon: 'bell-off',
        title: "Couldn't schedule a reminder",
        message: "It is saved, but it can't alert you yet.",
        actionLabel: 'Try again',
        createAction: () => reconcileReminders('incremental'),
    },
    inexact_alarms: {
        tone: 'neutral',
        icon: 'clock',
        title: 'Reminders may arrive late',
        message: 'Android can hold them for up to an hour unless you allow exact alarms.',
        actionLabel: 'Allow exact alarms',
        createAction: () => openSystemSettings('alarms'),
    },
};

/** Says why the pending reminders of `applicationId`, or of all applications, may not alert. */
export function AlertProblemBanner({ applicationId }) {
    const dispatch = useDispatch();
    const problem = useSelector(state => selectAlertProblem(state, applicationId));
    if (problem === null) {
        return null;
    }
    const { actionLabel, createAction, ...bannerProps } = BANNERS[problem];
    return (
        <Banner
            {...bannerProps}
            actions={[{ label: actionLabel, onPress: () => dispatch(createAction()) }]}
            style={styles.banner}
        />
    );
}

const styles = StyleSheet.create({
    banner: { marginTop: SPACING.lg },
});

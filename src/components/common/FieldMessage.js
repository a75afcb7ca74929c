import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';

const ICONS = { warning: 'alert-triangle', info: 'info' };

/** An error, warning or notice under a field. It is announced when it appears. */
export function FieldMessage({ tone = 'error', message, lineCount }) {
    useAnnouncement(message);
    return (
        <View role="alert" style={styles.row}>
            {ICONS[tone] && <Icon name={ICONS[tone]} size={14} tone={tone} style={styles.icon} />}
            <AppText variant="secondary" tone={tone} numberOfLines={lineCount} style={styles.message}>
                {message}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 6 },
    icon: { marginTop: 2 },
    message: { flex: 1 },
});

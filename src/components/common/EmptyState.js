import { View } from 'react-native';
import { SPACING, createStyleHook } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Fills the rest of a scrolling page. `children` are its buttons. */
export function EmptyState({ icon, title, message, children }) {
    const styles = useStyles();
    return (
        <View style={styles.container}>
            <View style={styles.topSpacer} />
            <View style={styles.iconFrame}>
                <View style={styles.iconTile}>
                    <Icon name={icon} size={30} color="primary" />
                </View>
            </View>
            <AppText role="heading" variant="heading" isCentered style={styles.text}>
                {title}
            </AppText>
            <AppText color="onSurfaceVariant" isCentered style={[styles.text, styles.message]}>
                {message}
            </AppText>
            {children && <View style={styles.actions}>{children}</View>}
            <View style={styles.bottomSpacer} />
        </View>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    container: { flexGrow: 1, alignItems: 'center', paddingVertical: SPACING.lg },
    topSpacer: { flexGrow: 2 },
    bottomSpacer: { flexGrow: 3 },
    iconFrame: { marginBottom: 20, padding: 13, borderRadius: 32, backgroundColor: colors.primaryTint },
    iconTile: { padding: 20, borderRadius: 20, backgroundColor: colors.surface },
    text: { maxWidth: 304 },
    message: { marginTop: 6, fontSize: 14, lineHeight: 20 },
    actions: { alignItems: 'center', gap: SPACING.xs, marginTop: SPACING.lg },
}));

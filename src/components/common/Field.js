import { View } from 'react-native';
import { RADII, SIZES, SPACING, createStyleHook } from '../../theme';
import { AppText } from './AppText';

/** A visible label above an input and its messages. */
export function Field({ ref, label, children }) {
    const styles = useStyles();
    return (
        <View ref={ref} collapsable={false} style={styles.field}>
            <AppText variant="secondary" weight="semiBold" color="onSurfaceVariant">
                {label}
            </AppText>
            {children}
        </View>
    );
}

/** Returns the outline that text inputs and pickers share. */
export function useInputOutlineStyle({ isActive, isInvalid }) {
    const styles = useStyles();
    return [styles.outline, isActive && styles.activeOutline, isInvalid && styles.invalidOutline];
}

const useStyles = createStyleHook(({ colors, tones }) => ({
    field: { gap: 6 },
    outline: {
        minHeight: SIZES.control,
        paddingHorizontal: SPACING.md,
        borderRadius: RADII.control,
        borderWidth: 1,
        borderColor: colors.outline,
        backgroundColor: colors.surface,
    },
    activeOutline: { borderColor: colors.primary, boxShadow: `0 0 0 3px ${colors.primaryContainer}` },
    invalidOutline: { borderColor: colors.error, boxShadow: `0 0 0 3px ${tones.error.background}` },
}));

import { RADII, SIZES, SPACING, createStyleHook } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableArea } from './PressableArea';

const CONTENT_COLORS = {
    primary: 'onPrimary',
    destructive: 'onError',
    outlined: 'onSurface',
    outlinedDestructive: 'error',
    text: 'primary',
};

export function Button({ label, icon, variant = 'primary', disabled, onPress, style }) {
    const styles = useStyles();
    const color = CONTENT_COLORS[variant];
    return (
        <PressableArea
            aria-label={label}
            disabled={disabled}
            onPress={onPress}
            style={[styles.button, styles[variant], icon && styles.iconButton, style]}
        >
            {icon && <Icon name={icon} size={17} color={color} />}
            <AppText weight="semiBold" color={color} isCentered style={styles.label}>
                {label}
            </AppText>
        </PressableArea>
    );
}

const useStyles = createStyleHook(({ colors }) => {
    const outlined = { backgroundColor: colors.surface, borderColor: colors.outline, borderWidth: 1 };
    return {
        button: {
            minHeight: SIZES.control,
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'center',
            gap: SPACING.sm,
            paddingHorizontal: SPACING.sm,
            paddingVertical: SPACING.xs,
            borderRadius: RADII.control,
        },
        iconButton: { paddingHorizontal: SPACING.lg },
        primary: { backgroundColor: colors.primary },
        destructive: { backgroundColor: colors.error },
        outlined,
        outlinedDestructive: outlined,
        label: { flexShrink: 1 },
    };
});

import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { EASE_OUT_TIMING, RADII, SIZES, SPACING, createStyleHook } from '../../theme';
import { Icon } from './Icon';
import { PressableArea } from './PressableArea';

const TOAST_CLEARANCE = 76;

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = SIZES.addButton + 2 * SPACING.lg;

/** The floating "+" button. `isRaised` moves it above a toast. */
export function AddButton({ label, isRaised, onPress }) {
    const styles = useStyles();
    const { pagePadding } = useWindowLayout();
    const animatedStyle = useAnimatedStyle(() => ({
        bottom: withTiming(SPACING.lg + (isRaised ? TOAST_CLEARANCE : 0), EASE_OUT_TIMING),
    }));
    return (
        <Animated.View style={[styles.container, { right: pagePadding.paddingHorizontal }, animatedStyle]}>
            <PressableArea aria-label={label} onPress={onPress} style={styles.button}>
                <Icon name="plus" size={26} color="onPrimary" />
            </PressableArea>
        </Animated.View>
    );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
    container: {
        position: 'absolute',
        borderRadius: RADII.dialog,
        backgroundColor: colors.surface,
        boxShadow: shadows.accent,
    },
    button: {
        width: SIZES.addButton,
        height: SIZES.addButton,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.dialog,
        backgroundColor: colors.primary,
    },
}));

import { View } from 'react-native';
import { RADII, SIZES, createStyleHook } from '../../theme';
import { Icon } from './Icon';
import { PressableArea } from './PressableArea';

/** `dotDescription` shows a dot on the icon, and tells a screen reader what it means. */
export function IconButton({ icon, label, size = 22, color = 'onSurface', dotDescription, onPress, style }) {
    const styles = useStyles();
    return (
        <PressableArea
            aria-label={label}
            aria-valuetext={dotDescription}
            onPress={onPress}
            style={[styles.button, style]}
        >
            <Icon name={icon} size={size} color={color} />
            {dotDescription && <View style={styles.dot} />}
        </PressableArea>
    );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
    button: {
        width: SIZES.touchTarget,
        height: SIZES.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
    },
    dot: {
        position: 'absolute',
        top: 8,
        right: 10,
        width: 11,
        height: 11,
        borderRadius: RADII.pill,
        borderWidth: 2,
        borderColor: colors.surface,
        backgroundColor: tones.error.dot,
    },
}));

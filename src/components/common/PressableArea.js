import { Pressable } from 'react-native';
import { createStyleHook } from '../../theme';

/** The base of every control. While pressed, `feedback` 'fade' dims it and 'highlight' tints its background. */
export function PressableArea({ feedback = 'fade', role = 'button', disabled, style, ...pressableProps }) {
    const styles = useStyles();
    return (
        <Pressable
            role={role}
            disabled={disabled}
            style={({ pressed }) => [style, pressed && styles[feedback], disabled && styles.disabled]}
            {...pressableProps}
        />
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    fade: { opacity: 0.65 },
    highlight: { backgroundColor: colors.surfacePressed },
    disabled: { opacity: 0.4 },
}));

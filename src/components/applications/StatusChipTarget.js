import { Pressable } from 'react-native-gesture-handler';
import { SIZES, createStyleHook } from '../../theme';

/**
 * A full-size touch target over the status chip in a row's top right corner. It is the row's sibling,
 * because buttons must not nest. Screen readers use the row's "Change status" action instead.
 */
export function StatusChipTarget({ title, onPress }) {
    const styles = useStyles();
    return (
        <Pressable
            accessible={false}
            importantForAccessibility="no"
            accessibilityLabel={`Change status of ${title}`}
            onPress={onPress}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
        />
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    target: { position: 'absolute', top: 0, right: 0, width: 108, height: SIZES.control },
    pressed: { backgroundColor: colors.surfaceTranslucent },
}));

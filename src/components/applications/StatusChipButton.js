import { StyleSheet } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { STATUS_LABELS } from '../../config/labels';
import { STATUS_TONES } from '../../theme';
import { ToneChip } from '../common';

// Extends the chip's 23 points to a full touch target.
const TOUCH_PADDING = 11;

/** A row's status chip. Screen readers reach `onPress` through the row's "Change status" action. */
export function StatusChipButton({ status, hasChevron, onPress }) {
    return (
        <Pressable
            testID="status-chip"
            role="none"
            accessible={false}
            onPress={onPress}
            style={({ pressed }) => [styles.button, pressed && styles.pressed]}
        >
            <ToneChip
                label={STATUS_LABELS[status]}
                tone={STATUS_TONES[status]}
                hasDot
                hasChevron={hasChevron}
            />
        </Pressable>
    );
}

const styles = StyleSheet.create({
    button: { marginVertical: -TOUCH_PADDING, paddingVertical: TOUCH_PADDING },
    pressed: { opacity: 0.65 },
});

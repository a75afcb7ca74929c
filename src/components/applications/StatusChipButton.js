import { StyleSheet } from 'react-native';
import { STATUS_LABELS } from '../../config/labels';
import { STATUS_TONES } from '../../theme';
import { PressableArea, ToneChip } from '../common';

// Extends the chip's 23 points to a full touch target.
const TOUCH_PADDING = 11;

/** A row's status chip. Screen readers use the row's "Change status" action. */
export function StatusChipButton({ status, pressProps, ...chipProps }) {
    return (
        <PressableArea
            testID="status-chip"
            role="none"
            accessible={false}
            focusable={false}
            {...pressProps}
            style={styles.button}
        >
            <ToneChip label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} {...chipProps} />
        </PressableArea>
    );
}

const styles = StyleSheet.create({
    button: { marginVertical: -TOUCH_PADDING, paddingVertical: TOUCH_PADDING },
});

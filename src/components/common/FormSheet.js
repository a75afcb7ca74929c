import { StyleSheet, View } from 'react-native';
import { SAVE_FAILED_MESSAGE } from '../../config/labels';
import { SPACING } from '../../theme';
import { Banner } from './Banner';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

/** A sheet with Cancel and Save. They stay side by side at any text size, to leave room above the keyboard. */
export function FormSheet({ hasSaveFailed, onSave, onCancel, ...sheetProps }) {
    const footer = (
        <>
            {hasSaveFailed && <Banner tone="error" icon="alert-circle" title={SAVE_FAILED_MESSAGE} />}
            <View style={styles.buttons}>
                <Button label="Cancel" variant="outlined" onPress={onCancel} style={styles.button} />
                <Button label="Save" onPress={onSave} style={styles.button} />
            </View>
        </>
    );
    return <BottomSheet footer={footer} {...sheetProps} />;
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', gap: SPACING.sm },
    button: { flex: 1 },
});

import { StyleSheet } from 'react-native';
import { SIZES } from '../../theme';
import { AppText } from './AppText';
import { PressableArea } from './PressableArea';

/** A text action at the end of a header. */
export function TextButton({ label, onPress }) {
    return (
        <PressableArea onPress={onPress} style={styles.button}>
            <AppText weight="semiBold" color="primary" isDense>
                {label}
            </AppText>
        </PressableArea>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: SIZES.touchTarget,
        minWidth: SIZES.touchTarget,
        alignItems: 'flex-end',
        justifyContent: 'center',
    },
});

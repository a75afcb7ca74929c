import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Dialog } from './Dialog';

/** Blocks the screen during long work. The native spinner keeps turning while JavaScript is busy. */
export function ProgressDialog({ title }) {
    const { colors } = useTheme();
    return (
        <Dialog title={title}>
            <View style={styles.row}>
                <ActivityIndicator color={colors.primary} />
                <AppText variant="secondary" color="onSurfaceVariant" style={styles.message}>
                    Large files can take a few seconds.
                </AppText>
            </View>
        </Dialog>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    message: { flex: 1 },
});

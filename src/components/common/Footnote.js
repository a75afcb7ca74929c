import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { AppText } from './AppText';

/** A line of explanation under a group. */
export function Footnote({ text }) {
    return (
        <AppText variant="caption" color="onSurfaceMuted" style={styles.footnote}>
            {text}
        </AppText>
    );
}

const styles = StyleSheet.create({
    footnote: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});

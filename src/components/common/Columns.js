import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { SPACING } from '../../theme';

/** Lays controls out in equal columns, or stacks them when the text is too large for that. */
export function Columns({ children }) {
    const { isSingleColumn } = useWindowLayout();
    return (
        <View style={isSingleColumn ? styles.stack : styles.row}>
            {Children.map(children, child => (
                <View style={!isSingleColumn && styles.column}>{child}</View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    stack: { gap: SPACING.sm },
    row: { flexDirection: 'row', gap: SPACING.sm },
    column: { flex: 1 },
});

import { View } from 'react-native';
import { RADII, SPACING, createStyleHook } from '../../theme';

/** One row's share of a group's outline, so that virtualised lists can draw groups too. */
export function GroupCell({ isFirst, isLast, style, children }) {
    const styles = useStyles();
    return (
        <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell, style]}>
            {children}
            {!isFirst && <View style={styles.separator} />}
        </View>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    cell: {
        overflow: 'hidden',
        // Android stops drawing the children of a clipping view when a border width is unset.
        borderTopWidth: 0,
        borderBottomWidth: 0,
        borderLeftWidth: 1,
        borderRightWidth: 1,
        borderColor: colors.outlineVariant,
        backgroundColor: colors.surface,
    },
    firstCell: { borderTopWidth: 1, borderTopLeftRadius: RADII.group, borderTopRightRadius: RADII.group },
    lastCell: {
        borderBottomWidth: 1,
        borderBottomLeftRadius: RADII.group,
        borderBottomRightRadius: RADII.group,
    },
    separator: {
        position: 'absolute',
        top: 0,
        left: SPACING.row,
        right: 0,
        height: 1,
        backgroundColor: colors.outlineVariant,
    },
}));

import { View } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { createStyleHook } from '../../theme';

/** Continues a page's header inside its scrolling content, from edge to edge. */
export function HeaderExtension({ children }) {
    const styles = useStyles();
    const { pagePadding } = useWindowLayout();
    return (
        <View style={[styles.panel, pagePadding, { marginHorizontal: -pagePadding.paddingHorizontal }]}>
            <View style={styles.overscrollFill} />
            {children}
        </View>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    panel: { borderBottomWidth: 1, borderColor: colors.outlineVariant, backgroundColor: colors.surface },
    // Covers the gap that opens above the content when iOS bounces it.
    overscrollFill: {
        position: 'absolute',
        top: -600,
        height: 600,
        left: 0,
        right: 0,
        backgroundColor: colors.surface,
    },
}));

import { View } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { createStyleHook } from '../../theme';

const FOOTER_PADDING = 10;

/** A screen's frame. It keeps `header` and `footer` clear of the system bars. */
export function Page({ header, hasHeaderBorder = true, footer, children }) {
    const styles = useStyles();
    const { insets, pagePadding } = useWindowLayout();
    return (
        <View style={styles.page}>
            <View
                style={[
                    styles.header,
                    hasHeaderBorder && styles.headerBorder,
                    pagePadding,
                    { paddingTop: insets.top },
                ]}
            >
                {header}
            </View>
            <View style={styles.content}>{children}</View>
            {footer && (
                <View style={[styles.footer, pagePadding, { paddingBottom: insets.bottom + FOOTER_PADDING }]}>
                    {footer}
                </View>
            )}
        </View>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    page: { flex: 1, backgroundColor: colors.background },
    header: { borderBottomWidth: 1, borderColor: colors.surface, backgroundColor: colors.surface },
    headerBorder: { borderColor: colors.outlineVariant },
    content: { flex: 1 },
    footer: {
        paddingTop: FOOTER_PADDING,
        borderTopWidth: 1,
        borderColor: colors.outlineVariant,
        backgroundColor: colors.surface,
    },
}));

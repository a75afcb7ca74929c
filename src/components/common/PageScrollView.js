import { ScrollView, StyleSheet } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { SPACING } from '../../theme';

export function PageScrollView({ contentContainerStyle, ...scrollViewProps }) {
    const { insets, pagePadding } = useWindowLayout();
    const bottomPadding = { paddingBottom: insets.bottom + SPACING.xl };
    return (
        <ScrollView
            contentContainerStyle={[styles.content, pagePadding, bottomPadding, contentContainerStyle]}
            {...scrollViewProps}
        />
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1 },
});

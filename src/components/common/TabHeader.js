import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { SIZES } from '../../theme';
import { AppText } from './AppText';

/** The large title of a tab. `children` are its actions. */
export function TabHeader({ title, children }) {
    const { isSingleColumn } = useWindowLayout();
    return (
        <View style={styles.header}>
            <AppText
                role="heading"
                variant="screenTitle"
                isDense
                numberOfLines={1}
                adjustsFontSizeToFit
                style={[styles.title, isSingleColumn && styles.reducedTitle]}
            >
                {title}
            </AppText>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { minHeight: SIZES.header, flexDirection: 'row', alignItems: 'center' },
    title: { flex: 1 },
    reducedTitle: { fontSize: 20 },
});

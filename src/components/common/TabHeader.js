import { StyleSheet, View } from 'react-native';
import { SIZES } from '../../theme';
import { AppText } from './AppText';

/** The large title of a tab. `children` are its actions. */
export function TabHeader({ title, children }) {
    return (
        <View style={styles.header}>
            <AppText
                role="heading"
                variant="screenTitle"
                isDense
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.title}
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
});

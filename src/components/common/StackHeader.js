import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The header of a pushed screen. `children` is an optional action. */
export function StackHeader({ title, onBack, children }) {
    return (
        <View style={styles.header}>
            <View style={styles.start}>
                <IconButton
                    icon="chevron-left"
                    label="Back"
                    size={24}
                    onPress={onBack}
                    style={styles.backButton}
                />
            </View>
            <AppText role="heading" variant="heading" isDense numberOfLines={1}>
                {title}
            </AppText>
            <View style={styles.end}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { minHeight: SIZES.header, flexDirection: 'row', alignItems: 'center' },
    start: { flex: 1, alignItems: 'flex-start' },
    end: { flex: 1, alignItems: 'flex-end' },
    backButton: { marginLeft: -SPACING.md },
});

import { View } from 'react-native';
import { RADII, createStyleHook } from '../../theme';
import { Icon } from './Icon';

export function SelectionMark({ isSelected }) {
    const styles = useStyles();
    return (
        <View style={[styles.mark, isSelected && styles.selectedMark]}>
            {isSelected && <Icon name="check" size={14} color="onPrimary" />}
        </View>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    mark: {
        width: 22,
        height: 22,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.pill,
        borderWidth: 1.5,
        borderColor: colors.onSurfaceMuted,
    },
    selectedMark: { borderColor: colors.primary, backgroundColor: colors.primary },
}));

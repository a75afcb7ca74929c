import { TextInput, View } from 'react-native';
import {
    MAX_DENSE_FONT_SCALE,
    RADII,
    SIZES,
    SPACING,
    TEXT_VARIANTS,
    createStyleHook,
    useTheme,
} from '../../theme';
import { Icon, IconButton } from '../common';

export function SearchField({ query, onChange, onFocusChange }) {
    const styles = useStyles();
    const { colors, colorScheme } = useTheme();
    return (
        <View style={styles.field}>
            <Icon name="search" size={17} color="onSurfaceMuted" />
            <TextInput
                aria-label="Search"
                role="searchbox"
                placeholder="Search"
                value={query}
                onChangeText={onChange}
                onFocus={() => onFocusChange(true)}
                onBlur={() => onFocusChange(false)}
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                returnKeyType="search"
                keyboardAppearance={colorScheme}
                maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
                placeholderTextColor={colors.onSurfaceMuted}
                cursorColor={colors.primary}
                style={styles.input}
            />
            {query !== '' && (
                <IconButton
                    icon="x"
                    label="Clear search"
                    size={17}
                    color="onSurfaceMuted"
                    onPress={() => onChange('')}
                />
            )}
        </View>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    field: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: SPACING.md,
        borderRadius: RADII.control,
        backgroundColor: colors.surfaceVariant,
    },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: SIZES.touchTarget,
        paddingHorizontal: SPACING.sm,
        paddingVertical: 0,
        fontFamily: TEXT_VARIANTS.body.fontFamily,
        fontSize: TEXT_VARIANTS.body.fontSize,
        color: colors.onSurface,
    },
}));

import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableArea } from './PressableArea';

/** A row of a Section. A screen reader reads it as one element. It is a button when it has `onPress`. */
export function ListRow({
    title,
    titleLineCount,
    subtitle,
    value,
    icon,
    leading,
    trailing,
    trailingIcon,
    isDestructive,
    onPress,
    style,
    ...accessibilityProps
}) {
    const Container = onPress ? PressableArea : View;
    const containerProps = onPress ? { feedback: 'highlight', onPress } : { accessible: true };
    return (
        <Container style={[styles.row, style]} {...containerProps} {...accessibilityProps}>
            {icon && <Icon name={icon} size={19} color={isDestructive ? 'error' : 'onSurfaceVariant'} />}
            {leading}
            <View style={styles.content}>
                <View style={styles.titles}>
                    <AppText
                        weight={icon || leading ? 'medium' : 'regular'}
                        color={isDestructive ? 'error' : 'onSurface'}
                        numberOfLines={titleLineCount}
                    >
                        {title}
                    </AppText>
                    {subtitle && (
                        <AppText variant="secondary" color="onSurfaceVariant">
                            {subtitle}
                        </AppText>
                    )}
                </View>
                {value && (
                    <AppText color="onSurfaceVariant" numberOfLines={2} style={styles.value}>
                        {value}
                    </AppText>
                )}
            </View>
            {trailing}
            {trailingIcon && <Icon name={trailingIcon} size={17} color="onSurfaceMuted" />}
        </Container>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: SIZES.row,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingHorizontal: SPACING.row,
        paddingVertical: SPACING.md,
    },
    // A value that does not fit beside the title wraps below it.
    content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
    titles: { flexGrow: 1, maxWidth: '100%' },
    value: { maxWidth: '100%', fontSize: 14 },
});

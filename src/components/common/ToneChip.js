import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ToneDot } from './ToneDot';

export const ToneChip = memo(function ToneChip({ label, tone, hasDot, hasChevron }) {
    const { tones } = useTheme();
    return (
        <View style={[styles.chip, { backgroundColor: tones[tone].background }]}>
            {hasDot && <ToneDot tone={tone} />}
            <AppText variant="caption" weight="medium" tone={tone} isDense numberOfLines={1}>
                {label}
            </AppText>
            {hasChevron && <Icon name="chevron-down" size={12} tone={tone} style={styles.chevron} />}
        </View>
    );
});

const styles = StyleSheet.create({
    chip: {
        minHeight: 23,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 5,
        paddingHorizontal: SPACING.sm,
        borderRadius: RADII.pill,
    },
    chevron: { marginLeft: -1, marginRight: -2 },
});

import { View } from 'react-native';
import { STATUS_LABELS } from '../../config/labels';
import { STATUSES } from '../../domain/constants';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { RADII, SIZES, STATUS_TONES, createStyleHook, useTheme } from '../../theme';
import { AppText, PressableArea, ToneDot } from '../common';

export function StatusSelector({ selectedStatus, onSelect }) {
    const styles = useStyles();
    const { tones } = useTheme();
    const { isNarrow, isSingleColumn } = useWindowLayout();
    return (
        <View role="radiogroup" style={styles.options}>
            {STATUSES.map(status => {
                const tone = STATUS_TONES[status];
                const isSelected = status === selectedStatus;
                return (
                    <PressableArea
                        key={status}
                        role="radio"
                        aria-checked={isSelected}
                        onPress={() => onSelect(status)}
                        style={[
                            styles.option,
                            isNarrow && styles.narrowOption,
                            isSingleColumn && styles.halfWidthOption,
                            isSelected && {
                                borderColor: tones[tone].text,
                                backgroundColor: tones[tone].background,
                            },
                        ]}
                    >
                        <ToneDot tone={tone} />
                        <AppText
                            variant="secondary"
                            weight={isSelected ? 'semiBold' : 'medium'}
                            color="onSurfaceVariant"
                            tone={isSelected ? tone : undefined}
                            isDense
                        >
                            {STATUS_LABELS[status]}
                        </AppText>
                    </PressableArea>
                );
            })}
        </View>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    options: { flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
    option: {
        flexGrow: 1,
        flexBasis: 0,
        minHeight: SIZES.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 5,
        borderRadius: RADII.control,
        borderWidth: 1,
        borderColor: colors.background,
        backgroundColor: colors.background,
    },
    narrowOption: { flexBasis: 'auto' },
    halfWidthOption: { flexBasis: '40%' },
}));

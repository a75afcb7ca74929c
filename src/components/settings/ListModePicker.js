import { View } from 'react-native';
import { LIST_MODE_LABELS } from '../../config/labels';
import { LIST_MODES } from '../../domain/constants';
import { RADII, SIZES, SPACING, createStyleHook, useTheme } from '../../theme';
import { AppText, PressableArea } from '../common';

function TextLine({ width, color }) {
    const styles = useStyles();
    return <View style={[styles.textLine, { width, backgroundColor: color }]} />;
}

function FullThumbnail({ strongColor, faintColor }) {
    const styles = useStyles();
    return [0, 1].map(rowIndex => (
        <View key={rowIndex} style={styles.fullRow}>
            <View style={[styles.avatar, { backgroundColor: faintColor }]} />
            <View style={styles.fullLines}>
                <TextLine width="60%" color={strongColor} />
                <TextLine width="100%" color={faintColor} />
                <TextLine width="80%" color={faintColor} />
            </View>
        </View>
    ));
}

function CompactThumbnail({ strongColor, faintColor }) {
    const styles = useStyles();
    return [0, 1, 2, 3, 4].map(rowIndex => (
        <View key={rowIndex} style={styles.compactRow}>
            <TextLine width="68%" color={faintColor} />
            <TextLine width="20%" color={strongColor} />
        </View>
    ));
}

const THUMBNAILS = { full: FullThumbnail, compact: CompactThumbnail };

export function ListModePicker({ selectedMode, onSelect }) {
    const styles = useStyles();
    const { colors, tones } = useTheme();
    return (
        <View role="radiogroup" style={styles.options}>
            {LIST_MODES.map(mode => {
                const Thumbnail = THUMBNAILS[mode];
                const isSelected = mode === selectedMode;
                return (
                    <PressableArea
                        key={mode}
                        role="radio"
                        aria-checked={isSelected}
                        onPress={() => onSelect(mode)}
                        style={styles.option}
                    >
                        <View style={[styles.thumbnail, isSelected && styles.selectedThumbnail]}>
                            <Thumbnail
                                strongColor={isSelected ? colors.primary : tones.neutral.dot}
                                faintColor={isSelected ? colors.primaryMuted : colors.outline}
                            />
                        </View>
                        <AppText
                            weight={isSelected ? 'semiBold' : 'medium'}
                            color={isSelected ? 'primary' : 'onSurface'}
                            isCentered
                        >
                            {LIST_MODE_LABELS[mode]}
                        </AppText>
                    </PressableArea>
                );
            })}
        </View>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    options: {
        flexDirection: 'row',
        gap: SPACING.md,
        paddingHorizontal: SPACING.row,
        paddingVertical: SPACING.md,
    },
    option: { flex: 1, minHeight: SIZES.touchTarget, gap: 6 },
    thumbnail: {
        height: 88,
        justifyContent: 'space-between',
        padding: SPACING.md,
        borderRadius: RADII.control,
        borderWidth: 1,
        borderColor: colors.background,
        backgroundColor: colors.background,
    },
    selectedThumbnail: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
    textLine: { height: 5, borderRadius: RADII.pill },
    fullRow: { flexDirection: 'row', gap: SPACING.sm },
    fullLines: { flex: 1, gap: 5 },
    avatar: { width: 20, height: 20, borderRadius: 6 },
    compactRow: { flexDirection: 'row', justifyContent: 'space-between' },
}));

import { View } from 'react-native';
import { RADII, SPACING, STATUS_TONES, createStyleHook, useTheme } from '../../theme';
import { formatNumber } from '../../utils/text';
import { AppText } from '../common';

const STAGE_LABELS = {
    applied: 'Applied',
    interview: 'Reached interview',
    offer: 'Got an offer',
    declined: 'Declined',
};
const BAR_HEIGHT = 8;

/** `stages` are `{ status, count, percent }`. */
export function StageChart({ stages }) {
    const styles = useStyles();
    const { tones } = useTheme();
    const summary = stages
        .map(({ status, count, percent }) => `${STAGE_LABELS[status]}: ${count}, ${percent}%`)
        .join('. ');
    return (
        <View accessible role="img" aria-label={`How far they got. ${summary}`} style={styles.chart}>
            {stages.map(({ status, count, percent }) => (
                <View key={status} style={styles.stage}>
                    <View style={styles.labels}>
                        <AppText weight="medium" style={styles.label}>
                            {STAGE_LABELS[status]}
                        </AppText>
                        <AppText weight="semiBold" isTabular>
                            {formatNumber(count)}
                        </AppText>
                        <AppText
                            variant="secondary"
                            color="onSurfaceVariant"
                            isTabular
                            style={styles.percent}
                        >
                            {`${percent}%`}
                        </AppText>
                    </View>
                    <View style={styles.track}>
                        {count > 0 && (
                            <View
                                style={[
                                    styles.bar,
                                    {
                                        width: `${percent}%`,
                                        backgroundColor: tones[STATUS_TONES[status]].dot,
                                    },
                                ]}
                            />
                        )}
                    </View>
                </View>
            ))}
        </View>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    chart: { gap: SPACING.lg, padding: SPACING.row, paddingBottom: 18 },
    stage: { gap: 6 },
    labels: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
    label: { flex: 1 },
    percent: { minWidth: 38, textAlign: 'right' },
    track: { height: BAR_HEIGHT, borderRadius: RADII.pill, backgroundColor: colors.surfaceVariant },
    bar: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: RADII.pill },
}));

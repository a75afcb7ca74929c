import { View } from 'react-native';
import { SPACING, createStyleHook } from '../../theme';
import { formatDayAndMonth } from '../../utils/dateLabels';
import { parseCalendarDate } from '../../utils/dates';
import { AppText } from '../common';

const MAX_BAR_HEIGHT = 120;
const MIN_BAR_HEIGHT = 3;

function formatWeekStart(week) {
    return formatDayAndMonth(parseCalendarDate(week.startDate));
}

/** `weeks` are `{ startDate, count }`, ending with the current week. */
export function WeeklyChart({ weeks }) {
    const styles = useStyles();
    const maxCount = Math.max(1, ...weeks.map(week => week.count));
    const currentWeek = weeks[weeks.length - 1];
    const summary = weeks
        .map(
            week =>
                `${week === currentWeek ? 'This week' : `Week of ${formatWeekStart(week)}`}: ${week.count}`,
        )
        .join('. ');
    return (
        <View accessible role="img" aria-label={`Applications per week. ${summary}`} style={styles.chart}>
            <View style={styles.columns}>
                {weeks.map(week => (
                    <View key={week.startDate} style={styles.column}>
                        <AppText
                            variant="caption"
                            color="onSurfaceVariant"
                            isDense
                            isCentered
                            isTabular
                            numberOfLines={1}
                            adjustsFontSizeToFit
                        >
                            {week.count}
                        </AppText>
                        <View
                            style={[
                                styles.bar,
                                week === currentWeek && styles.currentBar,
                                {
                                    height: Math.max(
                                        MIN_BAR_HEIGHT,
                                        (MAX_BAR_HEIGHT * week.count) / maxCount,
                                    ),
                                },
                            ]}
                        />
                    </View>
                ))}
            </View>
            <View style={styles.axis}>
                <AppText variant="caption" color="onSurfaceMuted" isDense>
                    {formatWeekStart(weeks[0])}
                </AppText>
                <AppText variant="caption" color="onSurfaceMuted" isDense>
                    This week
                </AppText>
            </View>
        </View>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    chart: { gap: 6, paddingHorizontal: 10, paddingTop: SPACING.lg, paddingBottom: SPACING.md },
    columns: { minHeight: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'flex-end' },
    column: { flex: 1 },
    bar: { marginHorizontal: SPACING.xs, borderRadius: 6, backgroundColor: colors.primaryMuted },
    currentBar: { backgroundColor: colors.primary },
    axis: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: SPACING.xs },
}));

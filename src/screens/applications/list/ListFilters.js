import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { StatusBadges } from '../../../components/applications/StatusBadges';
import { SegmentedControl } from '../../../components/common';
import { SEGMENT_LABELS } from '../../../config/labels';
import { SEGMENTS } from '../../../domain/constants';
import { selectSegmentCounts, selectStatusCounts } from '../../../store/selectors/listSelectors';
import { selectSegment, selectStatusFilter } from '../../../store/slices/preferencesSlice';
import { updatePreferences } from '../../../store/thunks/preferenceThunks';
import { SPACING } from '../../../theme';

export function ListFilters() {
    const dispatch = useDispatch();
    const segment = useSelector(selectSegment);
    const segmentCounts = useSelector(selectSegmentCounts);
    const statusFilter = useSelector(selectStatusFilter);
    const statusCounts = useSelector(selectStatusCounts);
    return (
        <View style={styles.filters}>
            <SegmentedControl
                segments={SEGMENTS.map(value => ({
                    value,
                    label: `${SEGMENT_LABELS[value]} (${segmentCounts[value]})`,
                }))}
                selectedValue={segment}
                onSelect={lastSegment => dispatch(updatePreferences({ lastSegment }))}
            />
            <StatusBadges
                counts={statusCounts}
                selectedFilter={statusFilter}
                onSelect={lastStatusFilter => dispatch(updatePreferences({ lastStatusFilter }))}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    filters: { gap: 6, marginTop: -SPACING.xs, paddingBottom: 10 },
});

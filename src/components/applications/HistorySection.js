import { StyleSheet } from 'react-native';
import { STATUS_LABELS } from '../../config/labels';
import { STATUS_TONES } from '../../theme';
import { formatRelativeDate } from '../../utils/dateLabels';
import { parseCalendarDate } from '../../utils/dates';
import { ListRow, Section, ToneDot } from '../common';

/** The status changes, latest first. */
export function HistorySection({ application, today }) {
    const rows = application.statusHistory.map(({ status, changedAt }, entryIndex) => {
        // An application is often recorded days after it was sent.
        const isSubmission = entryIndex === 0 && status === 'applied';
        const date = isSubmission ? parseCalendarDate(application.dateApplied) : new Date(changedAt);
        return (
            <ListRow
                key={entryIndex}
                leading={<ToneDot tone={STATUS_TONES[status]} style={styles.dot} />}
                title={STATUS_LABELS[status]}
                value={formatRelativeDate(date, today)}
            />
        );
    });
    return <Section title="History">{rows.reverse()}</Section>;
}

const styles = StyleSheet.create({
    dot: { marginHorizontal: 6 },
});

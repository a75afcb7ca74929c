import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { formatTimestamp } from '../../utils/dateLabels';
import { AppText, ListRow, Section } from '../common';
import { ReminderStateChip } from './ReminderStateChip';

const ICONS = {
    pending: 'bell',
    unscheduled: 'bell-off',
    past: 'check',
    missed: 'bell-off',
    cancelled: 'bell-off',
};

export function RemindersSection({ entries, today, onAdd, onEdit }) {
    return (
        <Section title="Reminders" action={{ label: 'Add reminder', onPress: onAdd }}>
            {entries.length === 0 && (
                <AppText color="onSurfaceMuted" style={styles.emptyText}>
                    No reminders yet
                </AppText>
            )}
            {entries.map(({ reminder, displayState }) => (
                <ListRow
                    key={reminder.id}
                    testID="reminder-row"
                    icon={ICONS[displayState]}
                    title={reminder.message}
                    titleLineCount={2}
                    subtitle={formatTimestamp(reminder.fireAt, today)}
                    trailing={<ReminderStateChip displayState={displayState} />}
                    onPress={() => onEdit(reminder.id)}
                />
            ))}
        </Section>
    );
}

const styles = StyleSheet.create({
    emptyText: { paddingHorizontal: SPACING.row, paddingVertical: SPACING.lg },
});

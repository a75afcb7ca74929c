import { formatFullDate, formatTimestamp } from '../../utils/dateLabels';
import { parseCalendarDate } from '../../utils/dates';
import { ListRow, Section } from '../common';

const ARCHIVED_VALUES = { auto_declined: 'Yes, when declined', manual: 'Yes, by you' };

export function DetailsSection({ application, today }) {
    return (
        <Section title="Details">
            <ListRow
                title="Date applied"
                value={formatFullDate(parseCalendarDate(application.dateApplied))}
            />
            <ListRow title="Archived" value={ARCHIVED_VALUES[application.archivedReason] ?? 'No'} />
            <ListRow title="Created" value={formatTimestamp(application.createdAt, today)} />
            <ListRow title="Updated" value={formatTimestamp(application.updatedAt, today)} />
        </Section>
    );
}

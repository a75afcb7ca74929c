import { IMPORT_FIELD_LABELS } from '../../config/importLabels';
import { IMPORT_FIELDS } from '../../domain/csv/columns';
import { formatList } from '../../utils/text';
import { ListRow, Section } from '../common';

const ALWAYS_LISTED_FIELDS = ['title', 'company', 'dateApplied', 'status'];

/** The column of each field. An optional field is listed once there is a column that it could take. */
export function ColumnMatches({ fileName, headers, columnIndexes, extraHeaders, onEdit }) {
    const hasExtraColumns = extraHeaders.length > 0;
    const fields = IMPORT_FIELDS.filter(
        field => hasExtraColumns || columnIndexes[field] !== null || ALWAYS_LISTED_FIELDS.includes(field),
    );
    const footnote = `${formatList(extraHeaders)} ${extraHeaders.length === 1 ? 'is' : 'are'} added to the notes.`;
    return (
        <Section title="Columns" detail={fileName} footnote={hasExtraColumns ? footnote : undefined}>
            {fields.map(field => (
                <ListRow
                    key={field}
                    title={IMPORT_FIELD_LABELS[field]}
                    value={headers[columnIndexes[field]] ?? 'None'}
                    trailingIcon="chevron-down"
                    onPress={() => onEdit(field)}
                />
            ))}
        </Section>
    );
}

import {
    IMPORT_FIELD_LABELS,
    SKIP_REASON_LABELS,
    STATUS_MAPPING_LABELS,
    getStatusWordLabel,
} from '../../config/importLabels';
import { MAX_LENGTHS } from '../../domain/constants';
import { STATUS_TONES } from '../../theme';
import { collapseWhitespace, formatNumber, joinWithDots, truncateText } from '../../utils/text';
import { ListRow, ToneChip } from '../common';

const MAX_CELL_PREVIEW_LENGTH = 40;

function summarizeCells(cells) {
    const previews = cells
        .filter(Boolean)
        .map(cell => truncateText(collapseWhitespace(cell), MAX_CELL_PREVIEW_LENGTH));
    return previews.length > 0 ? joinWithDots(previews) : undefined;
}

export function StatusWordRow({ word, onPress }) {
    const tone = STATUS_TONES[word.mapping];
    return (
        <ListRow
            title={joinWithDots([getStatusWordLabel(word), formatNumber(word.rowCount)])}
            titleLineCount={2}
            subtitle={word.isRecognized ? undefined : 'Not recognised'}
            trailing={
                <ToneChip
                    label={STATUS_MAPPING_LABELS[word.mapping]}
                    tone={tone ?? 'neutral'}
                    hasDot={tone !== undefined}
                />
            }
            trailingIcon="chevron-down"
            onPress={onPress}
        />
    );
}

export function SkippedRow({ row: { rowNumber, title, company, reason, dateCell } }) {
    const hasInvalidDate = reason === 'unreadable_date' || reason === 'future_date';
    return (
        <ListRow
            title={`Row ${rowNumber}`}
            subtitle={summarizeCells([company || title, hasInvalidDate && dateCell])}
            value={SKIP_REASON_LABELS[reason]}
        />
    );
}

export function DuplicateRow({ row: { rowNumber, title, company } }) {
    return <ListRow title={`Row ${rowNumber}`} subtitle={summarizeCells([title, company])} />;
}

export function TruncatedValueRow({ row: { rowNumber, field } }) {
    return (
        <ListRow
            title={`Row ${rowNumber}`}
            value={`${IMPORT_FIELD_LABELS[field]} cut to ${formatNumber(MAX_LENGTHS[field])} characters`}
        />
    );
}

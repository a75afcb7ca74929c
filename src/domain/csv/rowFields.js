import { truncateText } from '../../utils/text';
import { normalizeUrl } from '../../utils/urls';
import { MAX_LENGTHS } from '../constants';
import { isPlaceholder, normalizeWords } from './cells';
import { isMappingLossless } from './statusWords';

const FALSE_WORDS = ['no', 'n', 'false', '0', 'active', 'not archived'];
const TRUE_WORDS = ['yes', 'y', 'true', '1', 'x', 'archived'];
const AUTOMATIC_REASON_WORDS = ['declined', 'auto declined'];
const MANUAL_REASON_WORDS = ['manual'];

export function getCell(row, columnIndex) {
    return row.cells[columnIndex] ?? '';
}

/** Returns the non-empty cells beyond the last header, such as the rest of a note with an unquoted comma. */
export function getOverflowCells(row, headers) {
    return row.cells.slice(headers.length).filter(Boolean);
}

function isOneOf(cell, words) {
    return words.includes(normalizeWords(cell));
}

function isUnset(cell) {
    return isPlaceholder(cell) || isOneOf(cell, FALSE_WORDS);
}

function getArchivedReason(row, columnIndexes, mapping) {
    if (columnIndexes.archiveReason !== null) {
        const reasonCell = getCell(row, columnIndexes.archiveReason);
        if (isUnset(reasonCell)) {
            return null;
        }
        return mapping === 'declined' && isOneOf(reasonCell, AUTOMATIC_REASON_WORDS)
            ? 'auto_declined'
            : 'manual';
    }
    if (mapping === 'declined') {
        return 'auto_declined';
    }
    return mapping === 'archived' || isOneOf(getCell(row, columnIndexes.archived), TRUE_WORDS)
        ? 'manual'
        : null;
}

function parsePostingUrl(cell) {
    const url = normalizeUrl(cell);
    return url !== null && url.length <= MAX_LENGTHS.postingUrl ? url : '';
}

function hasUnrecognizedArchiveValue(cell) {
    return (
        !isUnset(cell) && !isOneOf(cell, [...TRUE_WORDS, ...AUTOMATIC_REASON_WORDS, ...MANUAL_REASON_WORDS])
    );
}

/** Returns the matched columns whose cell says more than its field can hold. */
function findLossyColumns(row, columnIndexes, statusWord, postingUrl) {
    const archiveColumns = [columnIndexes.archived, columnIndexes.archiveReason];
    return [
        ...(isMappingLossless(statusWord) ? [] : [columnIndexes.status]),
        ...(postingUrl === '' ? [columnIndexes.postingUrl] : []),
        ...archiveColumns.filter(columnIndex => hasUnrecognizedArchiveValue(getCell(row, columnIndex))),
    ];
}

/** Converts an importable row to an application's fields, and names the fields that were cut to fit. */
export function convertRow(row, { headers, columnIndexes, extraColumns, statusWord, dateApplied }) {
    const postingUrl = parsePostingUrl(getCell(row, columnIndexes.postingUrl));
    const noteLines = [...findLossyColumns(row, columnIndexes, statusWord, postingUrl), ...extraColumns]
        .filter(columnIndex => getCell(row, columnIndex) !== '')
        .map(columnIndex => `${headers[columnIndex]}: ${getCell(row, columnIndex)}`);
    const noteCells = [getCell(row, columnIndexes.notes), ...getOverflowCells(row, headers)];
    const fields = {
        title: getCell(row, columnIndexes.title).replace(/\n+/g, ' '),
        company: getCell(row, columnIndexes.company).replace(/\n+/g, ' '),
        dateApplied,
        status: statusWord.mapping === 'archived' ? 'applied' : statusWord.mapping,
        postingUrl,
        notes: [noteCells.filter(Boolean).join(', '), ...noteLines].join('\n').trim(),
        archivedReason: getArchivedReason(row, columnIndexes, statusWord.mapping),
    };

    const truncatedFields = ['title', 'company', 'notes'].filter(
        field => fields[field].length > MAX_LENGTHS[field],
    );
    truncatedFields.forEach(field => {
        fields[field] = truncateText(fields[field], MAX_LENGTHS[field]).trim();
    });
    return { fields, truncatedFields };
}

import Papa from 'papaparse';
import { collapseWhitespace, isBlank, normalizeLineEndings, truncateText } from '../../utils/text';
import { FileError, decodeText } from '../files';
import { cleanCell } from './cells';
import { REQUIRED_IMPORT_FIELDS, matchColumns } from './columns';
import { isDateCell } from './dateCells';

export const MAX_ROW_COUNT = 10_000;

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_ROW_COUNT = 50;
const SAMPLE_TEXT_LENGTH = 100_000;
const CONCLUSIVE_MATCH_COUNT = 3;
// A header is repeated in the notes of every row.
const MAX_HEADER_LENGTH = 500;

/**
 * Makes the quoting of `text` valid. papaparse reads a quote as text when a space precedes it (`a, "b, c"`),
 * and reads the following rows as one cell after a stray quote (`"Acme" Ltd`), which becomes text here.
 */
function normalizeQuotes(text, delimiter) {
    const boundaries = `\n${delimiter}`;
    const padding = `[^\\S${boundaries}]*`;
    const quotedCell = `((?:"[^"]*")+)${padding}(?=[${boundaries}]|$)`;
    const strayQuoteCell = `("[^${boundaries}]*)`;
    return text.replace(
        new RegExp(`(^|[${boundaries}])${padding}(?:${quotedCell}|${strayQuoteCell})`, 'g'),
        (_, boundary, quotedText, literalText) =>
            boundary + (quotedText ?? `"${literalText.replace(/"/g, '""')}"`),
    );
}

function parseCsv(text, delimiter, options) {
    return Papa.parse(normalizeQuotes(text, delimiter), { delimiter, newline: '\n', ...options });
}

function countFilledCells(cells) {
    return cells.filter(cell => !isBlank(cell)).length;
}

/** Data rows can hold a header name by chance ("Applied"), so only rows that name a required field count. */
function countKnownHeaders(cells) {
    const columnIndexes = matchColumns(cells);
    const matchCount = Object.values(columnIndexes).filter(columnIndex => columnIndex !== null).length;
    const namesRequiredField = REQUIRED_IMPORT_FIELDS.some(field => columnIndexes[field] !== null);
    return namesRequiredField && matchCount > 1 ? matchCount : 0;
}

/** With unknown header names, the header is the first row that is not much narrower than the table. */
function findFirstWideRow(rows) {
    const filledCounts = rows.map(countFilledCells);
    const maxFilledCount = Math.max(2, ...filledCounts);
    return filledCounts.findIndex(filledCount => filledCount > maxFilledCount / 2);
}

function evaluateDelimiter(sampleText, delimiter) {
    const rows = parseCsv(sampleText, delimiter, { preview: SAMPLE_ROW_COUNT }).data;
    const knownHeaderCounts = rows.map(countKnownHeaders);
    const knownHeaderCount = Math.max(0, ...knownHeaderCounts);
    // Rows above the header are dropped, so a second table's header must not win by naming more fields.
    const requiredCount = Math.min(knownHeaderCount, CONCLUSIVE_MATCH_COUNT);
    const headerIndex =
        knownHeaderCount > 0
            ? knownHeaderCounts.findIndex(count => count >= requiredCount)
            : findFirstWideRow(rows);
    const columnCount = rows[headerIndex]?.length ?? 0;
    const alignedCellCount = rows.filter(cells => cells.length === columnCount).length * columnCount;
    return { delimiter, headerIndex, knownHeaderCount, alignedCellCount };
}

// A title above the header misleads papaparse's own delimiter detection.
function detectLayout(text) {
    const [layout] = DELIMITERS.map(delimiter =>
        evaluateDelimiter(text.slice(0, SAMPLE_TEXT_LENGTH), delimiter),
    ).sort(
        (first, second) =>
            second.knownHeaderCount - first.knownHeaderCount ||
            second.alignedCellCount - first.alignedCellCount,
    );
    if (layout.headerIndex === -1) {
        throw new FileError('no_header', `No header in the first ${SAMPLE_ROW_COUNT} rows`);
    }
    return layout;
}

function assertRowCount(rowCount) {
    if (rowCount > MAX_ROW_COUNT) {
        throw new FileError('too_many_rows', `More than ${MAX_ROW_COUNT} rows`);
    }
}

/** Returns the header row and the non-empty rows below it, numbered as a spreadsheet numbers them. */
function parseRows(text, { delimiter, headerIndex }) {
    const rows = [];
    let rowNumber = 0;
    parseCsv(text, delimiter, {
        step: ({ data: cells }) => {
            rowNumber += 1;
            if (rowNumber > headerIndex && !cells.every(isBlank)) {
                rows.push({ rowNumber, cells: cells.map(cleanCell) });
            }
            assertRowCount(rows.length - 1);
        },
    });
    return rows;
}

function formatHeader(cell, columnIndex) {
    return truncateText(collapseWhitespace(cell), MAX_HEADER_LENGTH) || `Column ${columnIndex + 1}`;
}

function createHeaderlessTable(rows) {
    assertRowCount(rows.length);
    return { headers: rows[0].cells.map((_, columnIndex) => formatHeader('', columnIndex)), rows };
}

/** Parses a CSV file into `{ headers, rows: [{ rowNumber, cells }] }`, or throws a FileError. */
export function parseTable(bytes) {
    const text = normalizeLineEndings(decodeText(bytes)).trimEnd();
    const layout = detectLayout(text);
    const [firstRow, ...bodyRows] = parseRows(text, layout);
    if (layout.knownHeaderCount === 0 && firstRow?.cells.some(isDateCell)) {
        return createHeaderlessTable([firstRow, ...bodyRows]);
    }
    // Joined exports repeat their header.
    const rows = bodyRows.filter(row =>
        row.cells.some((cell, columnIndex) => cell !== firstRow.cells[columnIndex]),
    );
    if (rows.length === 0) {
        throw new FileError('no_rows', 'No rows below the header');
    }
    return { headers: firstRow.cells.map(formatHeader), rows };
}

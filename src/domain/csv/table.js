import Papa from 'papaparse';
import { collapseWhitespace, isBlank, normalizeLineEndings } from '../../utils/text';
import { FileError, decodeText } from '../files';
import { cleanCell } from './cells';
import { REQUIRED_IMPORT_FIELDS, matchColumns } from './columns';

export const MAX_ROW_COUNT = 10_000;

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_ROW_COUNT = 50;
const SAMPLE_TEXT_LENGTH = 100_000;

/** papaparse reads a quote as text when a space precedes it, as in `a, "b, c"`, so that space is removed. */
function parseCsv(text, delimiter, options) {
    const paddedQuotedCellPattern = new RegExp(`(^|[\n${delimiter}]) *((?:"[^"]*")+)`, 'g');
    return Papa.parse(text.replace(paddedQuotedCellPattern, '$1$2'), {
        delimiter,
        newline: '\n',
        ...options,
    });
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
    const headerIndex =
        knownHeaderCount > 0 ? knownHeaderCounts.indexOf(knownHeaderCount) : findFirstWideRow(rows);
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

/** Returns the header row and the non-empty rows below it, numbered as a spreadsheet numbers them. */
function parseRows(text, { delimiter, headerIndex }) {
    const rows = [];
    let rowNumber = 0;
    parseCsv(text, delimiter, {
        step: ({ data: cells, errors }) => {
            rowNumber += 1;
            // An unbalanced quote makes the parser read the following rows as one cell.
            if (errors.length > 0) {
                throw new FileError('unbalanced_quote', `Row ${rowNumber}: ${errors[0].message}`, {
                    rowNumber,
                });
            }
            if (rowNumber > headerIndex && !cells.every(isBlank)) {
                rows.push({ rowNumber, cells: cells.map(cleanCell) });
            }
            if (rows.length - 1 > MAX_ROW_COUNT) {
                throw new FileError('too_many_rows', `More than ${MAX_ROW_COUNT} rows`);
            }
        },
    });
    return rows;
}

/** Parses a CSV file into `{ headers, rows: [{ rowNumber, cells }] }`, or throws a FileError. */
export function parseTable(bytes) {
    const text = normalizeLineEndings(decodeText(bytes)).trimEnd();
    const [headerRow, ...bodyRows] = parseRows(text, detectLayout(text));
    // Joined exports repeat their header.
    const rows = bodyRows.filter(row =>
        row.cells.some((cell, columnIndex) => cell !== headerRow.cells[columnIndex]),
    );
    if (rows.length === 0) {
        throw new FileError('no_rows', 'No rows below the header');
    }
    const headers = headerRow.cells.map(
        (cell, columnIndex) => collapseWhitespace(cell) || `Column ${columnIndex + 1}`,
    );
    return { headers, rows };
}

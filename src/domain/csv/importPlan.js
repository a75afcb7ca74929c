import { getComparisonKey, isBlank } from '../../utils/text';
import { getLatestDateApplied } from '../applications';
import { isPlaceholder } from './cells';
import { REQUIRED_IMPORT_FIELDS, findExtraColumns, matchColumns } from './columns';
import {
    addCentury,
    chooseCandidate,
    isYearFirst,
    detectDateOrder,
    findYearFirstAmbiguity,
    isAmbiguous,
    parseDateCandidates,
} from './dateCells';
import { convertRow, getCell, getOverflowCells } from './rowFields';
import { getStatusKey, indexStatusWords } from './statusWords';

/** Returns the initial values of the choices that the import preview offers. */
export function createImportOptions(table) {
    return {
        columnIndexes: matchColumns(table.headers),
        statusOverrides: [],
        dateOrder: null,
        usesTodayForInvalidDates: false,
    };
}

function getDateError(cell, calendarDate, latestDate) {
    if (calendarDate === null) {
        return isPlaceholder(cell) ? 'no_date' : 'unreadable_date';
    }
    return calendarDate > latestDate ? 'future_date' : null;
}

/** Resolves the date column. `ambiguousDate` is an example to ask about when the file proves no order. */
function resolveDates(cells, chosenOrder, today) {
    const hasLeadingYears = isYearFirst(cells);
    const yearAmbiguity = hasLeadingYears ? null : findYearFirstAmbiguity(cells, today);
    const readsYearFirst = hasLeadingYears || chosenOrder === 'yearFirst';
    const candidatesList = (readsYearFirst ? cells.map(addCentury) : cells).map(parseDateCandidates);
    const detectedOrder = detectDateOrder(candidatesList);
    const ambiguousIndex = detectedOrder === null ? candidatesList.findIndex(isAmbiguous) : -1;
    const latestDate = getLatestDateApplied(today);
    return {
        ambiguousDate:
            ambiguousIndex === -1
                ? yearAmbiguity
                : { cell: cells[ambiguousIndex], ...candidatesList[ambiguousIndex] },
        dates: cells.map((cell, rowIndex) => {
            const calendarDate = chooseCandidate(candidatesList[rowIndex], detectedOrder ?? chosenOrder);
            return { cell, calendarDate, error: getDateError(cell, calendarDate, latestDate) };
        }),
    };
}

/** True when the date and status are valid and one follows the title and company, so none has shifted. */
function areFieldsAligned({ columnIndexes, statusWord }, date) {
    const { title, company, dateApplied, status } = columnIndexes;
    const hasValidStatus = status === null || (statusWord.key !== '' && statusWord.isRecognized);
    return (
        date.calendarDate !== null &&
        hasValidStatus &&
        Math.max(dateApplied, status ?? 0) > Math.max(title, company)
    );
}

function getRowError(row, context, date) {
    const { headers, columnIndexes, statusWord } = context;
    // An unquoted separator shifts the cells that follow it.
    if (getOverflowCells(row, headers).length > 0 && !areFieldsAligned(context, date)) {
        return 'extra_cells';
    }
    if (statusWord.mapping === 'skipped') {
        return 'not_applied';
    }
    if (isBlank(getCell(row, columnIndexes.company))) {
        return 'no_company';
    }
    return isBlank(getCell(row, columnIndexes.title)) ? 'no_title' : null;
}

function getIdentityKey({ title, company, dateApplied }) {
    return `${dateApplied} ${getComparisonKey(title)} ${getComparisonKey(company)}`;
}

/** Works out what importing `table` with `options` would add, skip and cut. It changes nothing. */
export function planImport({ table, options, applications, today }) {
    const { headers, rows } = table;
    const { columnIndexes } = options;
    const getColumn = field => rows.map(row => getCell(row, columnIndexes[field]));
    const extraColumns = findExtraColumns(table, columnIndexes);
    const statusWordsByKey = indexStatusWords(getColumn('status'), options.statusOverrides);
    const { dates, ambiguousDate } = resolveDates(getColumn('dateApplied'), options.dateOrder, today);
    const storedKeys = new Set(applications.map(getIdentityKey));
    const missingFields = REQUIRED_IMPORT_FIELDS.filter(field => columnIndexes[field] === null);

    const plan = {
        missingFields,
        ambiguousDate,
        needsDateOrder: ambiguousDate !== null && options.dateOrder === null,
        extraHeaders: extraColumns.map(columnIndex => headers[columnIndex]),
        statusWords: [...statusWordsByKey.values()].sort((first, second) => second.rowCount - first.rowCount),
        readyFields: [],
        duplicateRows: [],
        skippedRows: [],
        truncatedValues: [],
        invalidDateCount: 0,
    };
    if (missingFields.length > 0 || plan.needsDateOrder) {
        return plan;
    }

    rows.forEach((row, rowIndex) => {
        const { rowNumber } = row;
        const date = dates[rowIndex];
        const statusWord = statusWordsByKey.get(getStatusKey(getCell(row, columnIndexes.status)));
        const dateApplied = date.error ? today : date.calendarDate;
        const context = { headers, columnIndexes, extraColumns, statusWord, dateApplied };

        const rowError = getRowError(row, context, date);
        if (!rowError && date.error) {
            plan.invalidDateCount += 1;
        }
        const skipReason = rowError ?? (options.usesTodayForInvalidDates ? null : date.error);
        const company = getCell(row, columnIndexes.company);
        const title = getCell(row, columnIndexes.title);
        if (skipReason) {
            plan.skippedRows.push({ rowNumber, title, company, reason: skipReason, dateCell: date.cell });
            return;
        }

        // A date that today replaces is kept in the notes.
        if (date.error && date.error !== 'no_date') {
            context.extraColumns = [columnIndexes.dateApplied, ...extraColumns];
        }
        const { fields, truncatedFields } = convertRow(row, context);
        if (storedKeys.has(getIdentityKey(fields))) {
            plan.duplicateRows.push({ rowNumber, title, company });
        } else {
            plan.readyFields.push(fields);
            plan.truncatedValues.push(...truncatedFields.map(field => ({ rowNumber, field })));
        }
    });
    return plan;
}

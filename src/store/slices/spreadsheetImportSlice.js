import { createSlice } from '@reduxjs/toolkit';
import { assignColumn } from '../../domain/csv/columns';
import { createImportOptions } from '../../domain/csv/importPlan';

/** The spreadsheet under preview, `{ fileName, table, options }`, or null. */
export const spreadsheetImportSlice = createSlice({
    name: 'spreadsheetImport',
    initialState: null,
    reducers: {
        importOpened: (_, { payload: { fileName, table } }) => ({
            fileName,
            table,
            options: createImportOptions(table),
        }),
        importClosed: () => null,
        columnAssigned: ({ options }, { payload: { field, columnIndex } }) => {
            options.columnIndexes = assignColumn(options.columnIndexes, field, columnIndex);
            if (field === 'dateApplied') {
                options.dateOrder = null;
            }
        },
        statusWordMapped: ({ options }, { payload: { statusKey, mapping } }) => {
            options.statusOverrides.push([statusKey, mapping]);
        },
        dateOptionsChanged: ({ options }, { payload: changes }) => {
            Object.assign(options, changes);
        },
    },
    selectors: {
        selectSpreadsheetImport: spreadsheetImport => spreadsheetImport,
    },
});

export const { importOpened, importClosed, columnAssigned, statusWordMapped, dateOptionsChanged } =
    spreadsheetImportSlice.actions;
export const { selectSpreadsheetImport } = spreadsheetImportSlice.selectors;

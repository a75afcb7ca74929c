import { createImportOptions, planImport } from '../../src/domain/csv/importPlan';
import { parseTable } from '../../src/domain/csv/table';
import { encodeText } from './fixtures';

/** Plans the import of CSV `text` on 9 January 2027. `choices` override the preview's initial options. */
export function planCsvImport(text, { applications = [], ...choices } = {}) {
    const table = parseTable(encodeText(text));
    return planImport({
        table,
        options: { ...createImportOptions(table), ...choices },
        applications,
        today: '2027-01-09',
    });
}

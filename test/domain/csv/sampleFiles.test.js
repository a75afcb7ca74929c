import Papa from 'papaparse';
import { parseTable } from '../../../src/domain/csv/table';
import { readFixture, readTextFixture } from '../../support/fixtures';
import { planCsvImport } from '../../support/planCsvImport';

function readSample(name) {
    return readTextFixture(`spreadsheets/${name}.csv`);
}

test.each(['America/Los_Angeles', 'Pacific/Auckland'])('linkedin.csv keeps its dates in %s', timeZone => {
    setTimeZone(timeZone);

    expect(planCsvImport(readSample('linkedin')).readyFields).toMatchObject([
        {
            company: 'Northwind',
            status: 'applied',
            dateApplied: '2026-11-23',
            postingUrl: 'http://jobs.example/view/101',
        },
        {
            company: 'Paloma, Inc.',
            status: 'applied',
            dateApplied: '2026-12-02',
            postingUrl: 'http://jobs.example/view/102',
        },
    ]);
});

test('saved-rows.csv imports the rows that were applied for', () => {
    expect(planCsvImport(readSample('saved-rows'))).toMatchObject({
        readyFields: [
            {
                company: 'Kestrel Labs',
                status: 'applied',
                dateApplied: '2026-11-04',
                postingUrl: 'https://kestrel.example/jobs/7',
                notes: 'Location: Remote\nStatus Date: 2026-12-01',
                archivedReason: null,
            },
            { company: 'Juniper', status: 'declined', archivedReason: 'auto_declined' },
            { company: 'Quillon', status: 'interview', archivedReason: 'manual' },
        ],
        skippedRows: [
            { rowNumber: 3, reason: 'not_applied' },
            { rowNumber: 6, reason: 'not_applied' },
        ],
    });
});

test('day-first-title-row.csv imports every row', () => {
    expect(planCsvImport(readSample('day-first-title-row'))).toMatchObject({
        readyFields: [
            {
                company: 'Müller & Söhne',
                status: 'declined',
                dateApplied: '2026-11-25',
                notes: 'First line\nSecond line; with "quotes"',
            },
            { company: '星河科技', status: 'applied', dateApplied: '2026-12-03' },
            {
                company: 'Orchard',
                status: 'applied',
                archivedReason: 'manual',
                dateApplied: '2026-10-01',
                notes: '=1+1\nOutcome: ghosted',
            },
        ],
        skippedRows: [],
    });
});

test('ambiguous-dates.csv imports nothing until its date order is chosen', () => {
    expect(planCsvImport(readSample('ambiguous-dates'))).toMatchObject({
        ambiguousDate: { cell: '03/04/2026', dayFirst: '2026-04-03', monthFirst: '2026-03-04' },
        readyFields: [],
    });
});

test('ambiguous-dates.csv follows the chosen date order', () => {
    expect(
        planCsvImport(readSample('ambiguous-dates'), { dateOrder: 'monthFirst' }).readyFields,
    ).toMatchObject([
        { status: 'applied', dateApplied: '2026-03-04' },
        { status: 'interview', dateApplied: '2026-05-06' },
    ]);
});

test('incomplete-rows.csv lists each skipped row with its reason', () => {
    expect(planCsvImport(readSample('incomplete-rows'))).toMatchObject({
        readyFields: [
            { status: 'offer', dateApplied: '2026-09-14' },
            { status: 'applied', notes: 'Result: on hold' },
        ],
        skippedRows: [
            { rowNumber: 4, reason: 'no_company' },
            { rowNumber: 5, reason: 'no_date' },
            { rowNumber: 6, reason: 'unreadable_date' },
            { rowNumber: 7, reason: 'future_date' },
        ],
    });
});

test('incomplete-rows.csv has one unrecognised status word', () => {
    const { statusWords } = planCsvImport(readSample('incomplete-rows'));

    expect(statusWords.filter(word => !word.isRecognized)).toMatchObject([
        { text: 'on hold', mapping: 'applied', rowCount: 1 },
    ]);
});

test('windows-1252.csv is refused', () => {
    expect(() => parseTable(readFixture('spreadsheets/windows-1252.csv'))).toThrow(
        expect.objectContaining({ code: 'not_utf8' }),
    );
});

describe.each(['linkedin', 'saved-rows', 'day-first-title-row', 'ambiguous-dates', 'incomplete-rows'])(
    '%s.csv',
    name => {
        const rows = Papa.parse(readSample(name), {
            delimiter: name === 'day-first-title-row' ? ';' : ',',
            skipEmptyLines: true,
        }).data;
        const getReadyFields = text => planCsvImport(text, { dateOrder: 'dayFirst' }).readyFields;

        test.each([
            ['semicolons and a byte order mark', `\uFEFF${Papa.unparse(rows, { delimiter: ';' })}`],
            ['tabs', Papa.unparse(rows, { delimiter: '\t' })],
            ['pipes and CR line endings', Papa.unparse(rows, { delimiter: '|', newline: '\r' })],
            ['every cell quoted', Papa.unparse(rows, { quotes: true })],
            ['a space after each separator', Papa.unparse(rows, { delimiter: ', ', quotes: true })],
            ['a separator hint', `sep=;\n${Papa.unparse(rows, { delimiter: ';' })}`],
            ['a title with commas', `Jobs, 2026, autumn\n\n${Papa.unparse(rows, { delimiter: ';' })}`],
            [
                'empty rows and columns',
                Papa.unparse(
                    rows.flatMap(cells => [
                        ['', ...cells, ''],
                        ['', ''],
                    ]),
                ),
            ],
        ])('gives the same applications with %s', (_, text) => {
            expect(getReadyFields(text)).toEqual(getReadyFields(readSample(name)));
        });
    },
);

import fc from 'fast-check';
import { FileError } from '../../../src/domain/files';
import { createApplicationFormSchema, validateForm } from '../../../src/domain/formSchemas';
import { createTextArbitrary, getRunParameters } from '../../support/arbitraries';
import { buildApplication } from '../../support/builders';
import { planCsvImport } from '../../support/planCsvImport';

/** Plans the import of one valid row, with `cells` added or replaced by header. */
function planRow(cells, choices) {
    const row = { Company: 'Northwind', Role: 'Backend Developer', Date: '2027-01-05', ...cells };
    return planCsvImport(`${Object.keys(row).join(',')}\n${Object.values(row).join(',')}`, choices);
}

test('a row equal to a stored application is already here', () => {
    expect(planRow({ Company: 'NORTHWIND' }, { applications: [buildApplication()] })).toMatchObject({
        readyFields: [],
        duplicateRows: [{ rowNumber: 2 }],
    });
});

test('the same job on another date is new', () => {
    expect(planRow({ Date: '2027-01-06' }, { applications: [buildApplication()] }).readyFields).toHaveLength(
        1,
    );
});

test.each([
    ['no_title', { Role: ' ' }],
    ['no_date', { Date: 'N/A' }],
    ['future_date', { Date: '2027-01-11' }],
    ['not_applied', { Date: 'soon', Status: 'To apply' }],
    ['extra_cells', { Company: 'Paloma, Inc.' }],
])('a row is skipped as %p for %p', (reason, cells) => {
    expect(planRow(cells)).toMatchObject({ readyFields: [], skippedRows: [{ rowNumber: 2, reason }] });
});

test("the switch imports an unreadable date under today's, with the original in the notes", () => {
    expect(planRow({ Date: 'last week' }, { usesTodayForInvalidDates: true }).readyFields).toMatchObject([
        { dateApplied: '2027-01-09', notes: 'Date: last week' },
    ]);
});

test('a status word follows the mapping that the user chose', () => {
    expect(
        planRow({ Status: 'Absage' }, { statusOverrides: [['absage', 'declined']] }).readyFields,
    ).toMatchObject([{ status: 'declined', notes: 'Status: Absage' }]);
});

test('a short date that could start with a recent year is asked about', () => {
    expect(planRow({ Date: '26-12-05' })).toMatchObject({
        ambiguousDate: { dayFirst: '2005-12-26', yearFirst: '2026-12-05' },
        readyFields: [],
    });
});

test('a short date is read year first when the user says so', () => {
    expect(planRow({ Date: '26-12-05' }, { dateOrder: 'yearFirst' }).readyFields).toMatchObject([
        { dateApplied: '2026-12-05' },
    ]);
});

test('a word that its status conveys stays out of the notes', () => {
    expect(planRow({ Status: 'Rejected' }).readyFields[0].notes).toBe('');
});

test.each([
    [null, { Status: 'Declined', 'Archive reason': '' }],
    [null, { Archived: 'Yes', 'Archive reason': '' }],
    ['manual', { Status: 'Declined', 'Archive reason': 'Manual' }],
    ['manual', { Status: 'Applied', 'Archive reason': 'Declined' }],
    ['auto_declined', { Status: 'Declined', Archived: 'Yes' }],
    ['manual', { Archived: 'TRUE' }],
])('archivedReason is %p for %p', (expectedReason, cells) => {
    expect(planRow(cells).readyFields[0].archivedReason).toBe(expectedReason);
});

test("another app's archive reason is kept in the notes", () => {
    expect(planRow({ 'Archive reason': 'Role filled' }).readyFields[0].notes).toBe(
        'Archive reason: Role filled',
    );
});

test('an invalid link moves to the notes', () => {
    expect(planRow({ Link: 'javascript:alert(1)' }).readyFields).toMatchObject([
        { postingUrl: '', notes: 'Link: javascript:alert(1)' },
    ]);
});

test('a note with an unquoted comma is imported whole', () => {
    expect(planRow({ Status: 'Applied', Notes: 'Called Ana, left a message' }).readyFields).toMatchObject([
        { notes: 'Called Ana, left a message' },
    ]);
});

test.each([
    ['title', 'Date,Company,Role\n2027-01-05,Paloma, Inc.,Tester'],
    ['status', 'Company,Role,Date,City,Pay,Status\nPaloma,Tester,2027-01-05,Reno, NV,,Rejected'],
])('a row is skipped when an unquoted comma may have shifted its %s', (_, text) => {
    expect(planCsvImport(text).skippedRows).toMatchObject([{ reason: 'extra_cells' }]);
});

test.each([
    ['2026-11-03', ['26-11-03', '26-11-14', '26-11-25', '26-12-01']],
    ['2025-11-26', ['26-11-25', '26-01-26', '26-02-26', '26-03-26']],
    ['2023-11-25', ['11/25/23', '11/25/24', '11/25/25', '11/25/26']],
])('the first date is %p in a column of %p', (expectedDate, cells) => {
    const text = ['Company,Role,Date', ...cells.map(cell => `Northwind,Tester,${cell}`)].join('\n');

    expect(planCsvImport(text, { dateOrder: 'dayFirst' }).readyFields[0].dateApplied).toBe(expectedDate);
});

test('a value over its limit is cut and reported', () => {
    expect(planRow({ Role: 'x'.repeat(121) })).toMatchObject({
        readyFields: [{ title: 'x'.repeat(120) }],
        truncatedValues: [{ rowNumber: 2, field: 'title' }],
    });
});

test('nothing is ready while a required column is unmatched', () => {
    expect(planCsvImport('Company,Stelle\nNordlicht,Entwicklerin')).toMatchObject({
        missingFields: ['title'],
        readyFields: [],
    });
});

test('any text gives a FileError or applications that the form would accept', () => {
    const schema = createApplicationFormSchema(new Date(2027, 0, 9));
    const fragments = [
        ',',
        ',',
        ';',
        '\n',
        '\r',
        '"',
        "'",
        ' ',
        '=',
        '\u200B',
        'Acme,QA,',
        '2026-11-30',
        '1/2/27',
        'rejected',
        'a.b',
        'x'.repeat(130),
    ];
    const headerArbitrary = fc.constantFrom('', 'Company,Role,Date,Status,Link,Notes,Other\n');
    fc.assert(
        fc.property(headerArbitrary, createTextArbitrary(fragments, 30), (header, body) => {
            try {
                const { readyFields } = planCsvImport(header + body, {
                    dateOrder: 'dayFirst',
                    usesTodayForInvalidDates: true,
                });
                return readyFields.every(
                    fields => Object.keys(validateForm(schema, fields).errors).length === 0,
                );
            } catch (error) {
                return error instanceof FileError;
            }
        }),
        getRunParameters(1000),
    );
});

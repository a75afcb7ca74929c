import { matchColumns } from '../../../src/domain/csv/columns';
import { parseTable } from '../../../src/domain/csv/table';
import { encodeText } from '../../support/fixtures';

function parseText(text) {
    return parseTable(encodeText(text));
}

test('an unknown header is found below a title', () => {
    expect(
        parseText('Bewerbungen, 2026\n\nFirma;Stelle;Datum\nNordlicht;Entwicklerin, Senior;25.11.2026'),
    ).toEqual({
        headers: ['Firma', 'Stelle', 'Datum'],
        rows: [{ rowNumber: 4, cells: ['Nordlicht', 'Entwicklerin, Senior', '25.11.2026'] }],
    });
});

test('a multi-line cell counts as one row number', () => {
    expect(parseText('Company,Role\nA,"x\ny"\n\nB,z').rows.map(row => row.rowNumber)).toEqual([2, 4]);
});

test('a repeated header is not a row', () => {
    expect(parseText('Company,Role\nA,x\nCompany,Role\nB,y').rows).toHaveLength(2);
});

test('an unnamed column is named by its number', () => {
    expect(parseText('Company,Role,\nA,x,y').headers).toEqual(['Company', 'Role', 'Column 3']);
});

test('10,000 rows are accepted, however many empty rows follow', () => {
    expect(parseText(`Company,Role\n${'A,x\n'.repeat(10_000)}${',\n'.repeat(20_000)}`).rows).toHaveLength(
        10_000,
    );
});

test.each([
    ['no_header', ''],
    ['no_header', 'Dear hiring manager\nThank you'],
    ['no_rows', 'Company,Role\n,\n'],
    ['too_many_rows', `Company,Role\n${'A,x\n'.repeat(10_001)}`],
    ['too_many_rows', 'A,x,2026-11-25\n'.repeat(10_001)],
])('a file is refused as %p', (code, text) => {
    expect(() => parseText(text)).toThrow(expect.objectContaining({ code }));
});

test.each(['"Senior Tester', '"Senior" Tester', '"The "QA" Lead"', 'Tester of 27" screens'])(
    'the stray quote in %p is text',
    cell => {
        expect(parseText(`Company,Role\nA,${cell}\nB,"y, z"`).rows).toEqual([
            { rowNumber: 2, cells: ['A', cell] },
            { rowNumber: 3, cells: ['B', 'y, z'] },
        ]);
    },
);

test('a file without a header keeps its first row', () => {
    expect(parseText('A,x,2026-11-25\nB,y,2026-11-26')).toMatchObject({
        headers: ['Column 1', 'Column 2', 'Column 3'],
        rows: [{ rowNumber: 1 }, { rowNumber: 2 }],
    });
});

test('a second header with more names does not drop the rows above it', () => {
    const { rows } = parseText('Company,Role,Date\nA,x,2026-11-25\nCompany,Role,Date,Notes\nB,y,2026-11-26');

    expect(rows[0]).toEqual({ rowNumber: 2, cells: ['A', 'x', '2026-11-25'] });
});

test('a very long header is cut', () => {
    expect(parseText(`Company,Role,${'h'.repeat(5000)}\nA,x,y`).headers[2]).toHaveLength(500);
});

test('headers match ignoring case, spaces, hyphens and underscores', () => {
    expect(matchColumns(['JOB_TITLE', 'company-name', 'DateApplied'])).toMatchObject({
        title: 0,
        company: 1,
        dateApplied: 2,
    });
});

test('only a whole header matches', () => {
    expect(matchColumns(['Status Date', 'Company Size'])).toMatchObject({
        status: null,
        dateApplied: null,
        company: null,
    });
});

test('a specific header wins over a general one', () => {
    expect(matchColumns(['Date', 'Date Applied']).dateApplied).toBe(1);
});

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
])('a file is refused as %p', (code, text) => {
    expect(() => parseText(text)).toThrow(expect.objectContaining({ code }));
});

test('an unclosed quote is refused with its row number', () => {
    expect(() => parseText('Company,Role\nA,x\nB,"y\nC,z')).toThrow(
        expect.objectContaining({ code: 'unbalanced_quote', details: { rowNumber: 3 } }),
    );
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

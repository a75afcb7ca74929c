import fc from 'fast-check';
import { serializeCsv } from '../../../src/domain/csv/export';
import { applicationFieldsArbitrary, getRunParameters } from '../../support/arbitraries';
import { buildApplication } from '../../support/builders';
import { planCsvImport } from '../../support/planCsvImport';

test('an export is a byte order mark, a header and one row per application', () => {
    const application = buildApplication({
        postingUrl: 'https://jobs.example/7',
        notes: 'Remote, mostly',
        archivedReason: 'manual',
    });

    expect(serializeCsv([application])).toBe(
        '\uFEFFJob title,Company,Date applied,Status,Job link,Notes,Archive reason\r\n' +
            'Backend Developer,Northwind,2027-01-05,Applied,https://jobs.example/7,"Remote, mostly",Manual',
    );
});

test.each(['=1+1', '+44 20', '- first\n- second', '@home', '\t=1+1'])('the cell %p stays text', notes => {
    expect(serializeCsv([buildApplication({ notes })])).toContain(`,"'${notes}",`);
});

test('importing an export gives the same field values', () => {
    const fieldsArbitrary = applicationFieldsArbitrary.chain(fields =>
        fc
            .constantFrom(null, 'manual', fields.status === 'declined' ? 'auto_declined' : null)
            .map(archivedReason => ({ ...fields, archivedReason })),
    );
    fc.assert(
        fc.property(fc.array(fieldsArbitrary, { minLength: 1 }), fieldsList => {
            expect(planCsvImport(serializeCsv(fieldsList)).readyFields).toEqual(fieldsList);
        }),
        getRunParameters(500),
    );
});

import fc from 'fast-check';
import { STATUSES } from '../../src/domain/constants';
import { addCalendarDays } from '../../src/utils/dates';
import { isBlank } from '../../src/utils/text';

const TRICKY_FRAGMENTS = [
    '=',
    '+',
    '-',
    '@',
    "'",
    '"',
    ',',
    ';',
    '\t',
    '|',
    ' ',
    '\\',
    'null',
    'é',
    '星',
    '🎉',
    'a',
];

/** `PROPERTY_RUNS` and `PROPERTY_SEED` override a property test's quick, repeatable default. */
export function getRunParameters(defaultRunCount) {
    return {
        numRuns: Number(process.env.PROPERTY_RUNS ?? defaultRunCount),
        seed: Number(process.env.PROPERTY_SEED ?? 2027),
    };
}

export function createTextArbitrary(fragments, maxLength = 12) {
    return fc.string({ unit: fc.constantFrom(...fragments), maxLength, size: 'max' });
}

export const nameArbitrary = createTextArbitrary(TRICKY_FRAGMENTS)
    .map(text => text.trim())
    .filter(text => !isBlank(text));

/** Values that the application form accepts. */
export const applicationFieldsArbitrary = fc.record(
    {
        title: nameArbitrary,
        company: nameArbitrary,
        dateApplied: fc.nat(400).map(dayCount => addCalendarDays('2027-01-09', -dayCount)),
        status: fc.constantFrom(...STATUSES),
        postingUrl: fc.constantFrom('', 'https://jobs.example/a?b=1,2;3'),
        notes: createTextArbitrary([...TRICKY_FRAGMENTS, '\n']).map(text => text.trim()),
    },
    { noNullPrototype: true },
);

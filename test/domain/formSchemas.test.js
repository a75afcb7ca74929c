import {
    createApplicationFormSchema,
    createCvLinkFormSchema,
    createReminderFormSchema,
    validateForm,
} from '../../src/domain/formSchemas';
import { buildApplicationFields } from '../support/builders';

function validateApplication(overrides, now = new Date(2027, 0, 9, 10)) {
    return validateForm(createApplicationFormSchema(now), buildApplicationFields(overrides));
}

function validateLinkUrl(url) {
    return validateForm(createCvLinkFormSchema(), { type: 'other', label: 'Talk', url });
}

function validateFireAt(fireAt) {
    return validateForm(createReminderFormSchema(new Date('2027-01-09T10:00:00.000Z')), {
        fireAt,
        message: 'Call',
    });
}

test('title and company are trimmed', () => {
    expect(validateApplication({ title: ' QA ', company: '\tOrchard\n' }).values).toMatchObject({
        title: 'QA',
        company: 'Orchard',
    });
});

test.each(['', '   ', '\u200B\u200D \uFEFF'])('the company %p is empty', company => {
    expect(validateApplication({ company }).errors.company.message).toBe('Enter a company');
});

test('a title of 120 code units is accepted', () => {
    expect(validateApplication({ title: '🎉'.repeat(60) }).errors).toEqual({});
});

test('a title over the limit reports its length in code units', () => {
    expect(validateApplication({ title: '🎉'.repeat(61) }).errors.title.message).toBe(
        'Too long: 122 of 120 characters',
    );
});

test('a job link gets https://', () => {
    expect(validateApplication({ postingUrl: 'jobs.example/7' }).values.postingUrl).toBe(
        'https://jobs.example/7',
    );
});

test('a job link with another scheme is rejected', () => {
    expect(validateApplication({ postingUrl: 'javascript:alert(1)' }).errors).toHaveProperty('postingUrl');
});

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])('late on 31 January in %s', timeZone => {
    beforeEach(() => setTimeZone(timeZone));

    test('tomorrow is a valid date applied', () => {
        expect(
            validateApplication({ dateApplied: '2027-02-01' }, new Date(2027, 0, 31, 23, 30)).errors,
        ).toEqual({});
    });

    test('the day after tomorrow is not', () => {
        expect(
            validateApplication({ dateApplied: '2027-02-02' }, new Date(2027, 0, 31, 23, 30)).errors,
        ).toHaveProperty('dateApplied');
    });
});

test('a reminder one minute ahead is accepted', () => {
    expect(validateFireAt('2027-01-09T10:01:00.000Z').errors).toEqual({});
});

test('a reminder 59 seconds ahead is rejected', () => {
    expect(validateFireAt('2027-01-09T10:00:59.000Z').errors).toHaveProperty('fireAt');
});

test('a link needs a URL', () => {
    expect(validateLinkUrl(' ').errors.url.message).toBe('Enter a URL');
});

test("a link's length limit applies after https:// is added", () => {
    expect(validateLinkUrl('a.example/'.padEnd(495, 'x')).errors.url.message).toBe(
        'Too long: 503 of 500 characters',
    );
});

import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import * as v from 'valibot';
import { isCalendarDate, isTimestamp, toCalendarDate } from '../utils/dates';
import { formatNumber, isBlank, normalizeLineEndings } from '../utils/text';
import { normalizeUrl } from '../utils/urls';
import { getLatestDateApplied } from './applications';
import { CV_LINK_TYPES, MAX_LENGTHS, STATUSES } from './constants';

function limitLength(maxLength) {
    return v.maxLength(
        maxLength,
        issue => `Too long: ${formatNumber(issue.input.length)} of ${formatNumber(maxLength)} characters`,
    );
}

function createRequiredTextSchema(maxLength, emptyMessage) {
    return v.pipe(
        v.string(),
        v.trim(),
        v.check(text => !isBlank(text), emptyMessage),
        limitLength(maxLength),
    );
}

function createOptionalUrlSchema(maxLength) {
    return v.pipe(
        v.string(),
        v.transform(text => (isBlank(text) ? '' : normalizeUrl(text))),
        v.string('Enter a web address, like example.com'),
        limitLength(maxLength),
    );
}

export function createApplicationFormSchema(now) {
    const latestDate = getLatestDateApplied(toCalendarDate(now));
    return v.object({
        title: createRequiredTextSchema(MAX_LENGTHS.title, 'Enter a job title'),
        company: createRequiredTextSchema(MAX_LENGTHS.company, 'Enter a company'),
        dateApplied: v.pipe(
            v.string(),
            v.check(isCalendarDate, 'Choose a date'),
            v.maxValue(latestDate, 'Choose a date no later than tomorrow'),
        ),
        status: v.picklist(STATUSES),
        postingUrl: createOptionalUrlSchema(MAX_LENGTHS.postingUrl),
        notes: v.pipe(
            v.string(),
            v.trim(),
            v.transform(normalizeLineEndings),
            limitLength(MAX_LENGTHS.notes),
        ),
    });
}

export function createReminderFormSchema(now) {
    return v.object({
        fireAt: v.pipe(
            v.custom(isTimestamp, 'Choose a date and time'),
            v.check(
                fireAt => differenceInMinutes(fireAt, now) >= 1,
                'Choose a time at least one minute from now',
            ),
        ),
        message: createRequiredTextSchema(MAX_LENGTHS.message, 'Enter a message'),
    });
}

export function createCvLinkFormSchema() {
    return v.object({
        type: v.picklist(CV_LINK_TYPES),
        label: createRequiredTextSchema(MAX_LENGTHS.label, 'Enter a label'),
        url: v.pipe(createOptionalUrlSchema(MAX_LENGTHS.url), v.nonEmpty('Enter a URL')),
    });
}

/** Returns the cleaned `values`, and `errors` with the first message of each invalid field. */
export function validateForm(schema, input) {
    const { output, issues = [] } = v.safeParse(schema, input, { abortPipeEarly: true });
    const errorEntries = issues.map(({ path, type, message }) => [path[0].key, { type, message }]);
    return { values: output, errors: Object.fromEntries(errorEntries) };
}

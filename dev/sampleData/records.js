import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import uuid from 'react-native-uuid';
import { archiveApplication, changeStatus, createApplication } from '../../src/domain/applications';
import { appendLink } from '../../src/domain/cvLinks';
import { createReminder, setReminderState } from '../../src/domain/reminders';
import { toCalendarDate } from '../../src/utils/dates';

const CV_LINKS = [
    { type: 'github', label: 'GitHub', url: 'https://github.com/example' },
    { type: 'linkedin', label: 'LinkedIn', url: 'https://linkedin.com/in/example' },
    { type: 'portfolio', label: 'Portfolio', url: 'https://portfolio.example' },
    { type: 'other', label: 'Conference talk', url: 'https://talks.example/queues-at-scale' },
];

function createTimestamp(dayOffset, hours, minutes = 0) {
    return set(addDays(new Date(), dayOffset), { hours, minutes, seconds: 0, milliseconds: 0 }).toISOString();
}

/** `replies` are `[status, daysAgo]`, oldest first. */
function buildApplication({
    title,
    company,
    daysAgo,
    notes = '',
    postingUrl = '',
    replies = [],
    isArchived,
}) {
    const createdAt = createTimestamp(-daysAgo, 18, 12);
    const fields = {
        title,
        company,
        dateApplied: toCalendarDate(createdAt),
        status: 'applied',
        postingUrl,
        notes,
    };
    const application = replies.reduce(
        (record, [status, replyDaysAgo]) =>
            changeStatus(record, status, createTimestamp(-replyDaysAgo, 19, 5)),
        createApplication(fields, uuid.v4(), createdAt),
    );
    return isArchived ? archiveApplication(application, application.updatedAt) : application;
}

function buildReminder(application, [message, ...time]) {
    const fireAt = createTimestamp(...time);
    const reminder = createReminder(
        { applicationId: application.id, fireAt, message },
        uuid.v4(),
        application.createdAt,
    );
    if (new Date(fireAt) <= new Date()) {
        return setReminderState(reminder, 'fired');
    }
    return application.archived ? setReminderState(reminder, 'cancelled') : reminder;
}

/** Builds stored documents, dated relative to today. An entry's `reminders` are `[message, dayOffset, hour, minute]`. */
export function buildDocuments(entries) {
    const applications = entries.map(buildApplication);
    return {
        applications,
        reminders: entries.flatMap(({ reminders = [] }, index) =>
            reminders.map(reminder => buildReminder(applications[index], reminder)),
        ),
        cvLinks: CV_LINKS.reduce(
            (links, fields) => appendLink(links, fields, uuid.v4(), createTimestamp(-60, 12)),
            [],
        ),
    };
}

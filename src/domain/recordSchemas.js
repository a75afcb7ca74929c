import * as v from 'valibot';
import { isCalendarDate } from '../utils/dates';
import {
    ARCHIVE_REASONS,
    CV_LINK_TYPES,
    LIST_MODES,
    REMINDER_STATES,
    SCHEMA_VERSION,
    SEGMENTS,
    STATUSES,
    STATUS_FILTERS,
} from './constants';

// These schemas check shape only, so that a stored record never becomes invalid as the clock or an
// input rule changes. Input rules are in formSchemas.js.

const TIMESTAMP_PATTERN =
    /^[1-9]\d{3}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d{3})?Z$/;

const requiredTextSchema = v.custom(value => typeof value === 'string' && value !== '');
const timestampSchema = v.custom(value => typeof value === 'string' && TIMESTAMP_PATTERN.test(value));
const calendarDateSchema = v.custom(value => typeof value === 'string' && isCalendarDate(value));

export const statusSchema = v.picklist(STATUSES);
export const cvLinkTypeSchema = v.picklist(CV_LINK_TYPES);

const applicationSchema = v.pipe(
    v.object({
        id: requiredTextSchema,
        title: requiredTextSchema,
        company: requiredTextSchema,
        dateApplied: calendarDateSchema,
        status: statusSchema,
        postingUrl: v.string(),
        notes: v.string(),
        archived: v.boolean(),
        archivedReason: v.nullable(v.picklist(ARCHIVE_REASONS)),
        statusHistory: v.pipe(
            v.array(v.object({ status: statusSchema, changedAt: timestampSchema })),
            v.nonEmpty(),
        ),
        createdAt: timestampSchema,
        updatedAt: timestampSchema,
    }),
    v.check(application => application.archived === (application.archivedReason !== null)),
);

const reminderSchema = v.object({
    id: requiredTextSchema,
    applicationId: requiredTextSchema,
    fireAt: timestampSchema,
    message: requiredTextSchema,
    notificationId: v.nullable(v.string()),
    state: v.picklist(REMINDER_STATES),
    createdAt: timestampSchema,
});

const cvLinkSchema = v.object({
    id: requiredTextSchema,
    type: cvLinkTypeSchema,
    label: requiredTextSchema,
    url: requiredTextSchema,
    position: v.pipe(v.number(), v.integer()),
    createdAt: timestampSchema,
});

const RECORD_SCHEMAS = { applications: applicationSchema, reminders: reminderSchema, cvLinks: cvLinkSchema };

export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS);
export const DOCUMENT_NAMES = [...COLLECTION_NAMES, 'preferences'];

const preferencesSchema = v.object({
    listMode: v.fallback(v.picklist(LIST_MODES), 'full'),
    lastSegment: v.fallback(v.picklist(SEGMENTS), 'active'),
    lastStatusFilter: v.fallback(v.picklist(STATUS_FILTERS), 'all'),
    lastBackupAt: v.fallback(v.nullable(timestampSchema), null),
});

export const EMPTY_DOCUMENTS = {
    applications: [],
    reminders: [],
    cvLinks: [],
    preferences: v.getFallbacks(preferencesSchema),
};

export function isNewerVersion(schemaVersion) {
    return typeof schemaVersion === 'number' && schemaVersion > SCHEMA_VERSION;
}

export function isTimestamp(value) {
    return v.is(timestampSchema, value);
}

/** Replaces each missing or invalid preference with its default. */
export function parsePreferences(value) {
    return v.parse(v.fallback(preferencesSchema, EMPTY_DOCUMENTS.preferences), value);
}

/** Splits `records` by validity. A record that repeats an earlier id is invalid. */
export function partitionRecords(collectionName, records) {
    const schema = RECORD_SCHEMAS[collectionName];
    const seenIds = new Set();
    const validRecords = [];
    const invalidRecords = [];
    records.forEach(record => {
        if (v.is(schema, record) && !seenIds.has(record.id)) {
            seenIds.add(record.id);
            validRecords.push(record);
        } else {
            invalidRecords.push(record);
        }
    });
    return { validRecords, invalidRecords };
}

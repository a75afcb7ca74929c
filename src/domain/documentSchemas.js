import * as v from 'valibot';
import { isTimestamp } from '../utils/dates';
import { LIST_MODES, SCHEMA_VERSION, SEGMENTS, STATUS_FILTERS } from './constants';
import { isApplication, isCvLink, isReminder } from './recordShapes';

const RECORD_PREDICATES = { applications: isApplication, reminders: isReminder, cvLinks: isCvLink };

export const COLLECTION_NAMES = Object.keys(RECORD_PREDICATES);
export const DOCUMENT_NAMES = [...COLLECTION_NAMES, 'preferences'];

const preferencesSchema = v.object({
    listMode: v.fallback(v.picklist(LIST_MODES), 'full'),
    lastSegment: v.fallback(v.picklist(SEGMENTS), 'active'),
    lastStatusFilter: v.fallback(v.picklist(STATUS_FILTERS), 'all'),
    lastBackupAt: v.fallback(v.nullable(v.custom(isTimestamp)), null),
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

/** Replaces each missing or invalid preference with its default. */
export function parsePreferences(value) {
    return v.parse(v.fallback(preferencesSchema, EMPTY_DOCUMENTS.preferences), value);
}

/** Splits `records` by validity. A record that repeats an earlier id is invalid. */
export function partitionRecords(collectionName, records) {
    const hasValidShape = RECORD_PREDICATES[collectionName];
    const seenIds = new Set();
    const validRecords = [];
    const invalidRecords = [];
    records.forEach(record => {
        if (hasValidShape(record) && !seenIds.has(record.id)) {
            seenIds.add(record.id);
            validRecords.push(record);
        } else {
            invalidRecords.push(record);
        }
    });
    return { validRecords, invalidRecords };
}

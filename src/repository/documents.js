import { SCHEMA_VERSION } from '../domain/constants';
import {
    EMPTY_DOCUMENTS,
    isNewerVersion,
    parsePreferences,
    partitionRecords,
} from '../domain/documentSchemas';
import { memoizeByRecord } from '../utils/collections';

// A write usually changes one record, so the text of the others is reused.
const serializeRecord = memoizeByRecord(record => JSON.stringify(record));

export function serializeDocument(data) {
    const dataText = Array.isArray(data) ? `[${data.map(serializeRecord).join(',')}]` : serializeRecord(data);
    return `{"schemaVersion":${SCHEMA_VERSION},"data":${dataText}}`;
}

function parseJsonOrNull(text) {
    try {
        return JSON.parse(text);
    } catch {
        return null;
    }
}

/**
 * Parses the stored text of a document. Returns `{ isNewer: true }`, or its usable `data` with the
 * `recoveryText` of whatever was not usable.
 */
export function parseDocument(documentName, text) {
    const document = parseJsonOrNull(text);
    if (isNewerVersion(document?.schemaVersion)) {
        return { isNewer: true };
    }
    if (documentName === 'preferences') {
        return { data: parsePreferences(document?.data) };
    }
    if (document?.schemaVersion !== SCHEMA_VERSION || !Array.isArray(document.data)) {
        return { data: EMPTY_DOCUMENTS[documentName], recoveryText: text };
    }
    const { validRecords, invalidRecords } = partitionRecords(documentName, document.data);
    if (invalidRecords.length > 0) {
        return { data: validRecords, recoveryText: JSON.stringify(invalidRecords) };
    }
    return { data: validRecords };
}

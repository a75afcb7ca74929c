import { normalizeWords } from './cells';

// The first name of a field that a file has wins, so specific names come before general ones.
const HEADER_NAMES = {
    title: `job title, position title, role title, position, role, title, job role, job position, job name,
        position name, role name, position applied for, position applied, role applied for, job, vacancy,
        designation, role/position, position/role, job title/role, role/title, position/title,
        job title/position, opportunity`,
    company: `company, company name, employer, employer name, organisation, organization, organisation name,
        organization name, name of company, hiring company, company/organization, company/organisation, firm,
        institution, org, company/employer`,
    dateApplied: `date applied, applied date, application date, date of application, applied on, applied at,
        apply date, date submitted, submission date, submitted date, submitted on, submitted at, date sent,
        sent on, when applied, date of submission, date, applied, submitted,
        date added, created at, created time, timestamp`,
    status: `status, application status, current status, job status, outcome, result, final result, stage,
        current stage, application stage, response, progress, decision, list name, list`,
    postingUrl: `job link, job url, posting url, posting link, job posting url, job posting link, link to job,
        link to posting, link to job posting, link to job advert, application link, application url,
        link to job req, link, url, apply link, apply url,
        job posting, job post, job listing, posting, job ad, listing, website`,
    notes: 'notes, note, comments, comment, notes/comments, remarks, additional notes, job notes, details',
    archived: 'archived, is archived',
    archiveReason: 'archive reason, archived reason',
};

export const IMPORT_FIELDS = Object.keys(HEADER_NAMES);
export const REQUIRED_IMPORT_FIELDS = ['title', 'company'];

const DATE_FORMAT_HINT_PATTERN = /\([dmy./ -]+\)/i;

function getHeaderKey(header) {
    return normalizeWords(header.replace(DATE_FORMAT_HINT_PATTERN, '')).replace(/ /g, '');
}

const HEADER_KEYS = Object.fromEntries(
    IMPORT_FIELDS.map(field => [field, HEADER_NAMES[field].split(',').map(getHeaderKey)]),
);

/** Maps each import field to the index of its column in `headers`, or to null. */
export function matchColumns(headers) {
    const headerKeys = headers.map(getHeaderKey);
    return Object.fromEntries(
        IMPORT_FIELDS.map(field => {
            const matchedKey = HEADER_KEYS[field].find(key => headerKeys.includes(key));
            return [field, matchedKey === undefined ? null : headerKeys.indexOf(matchedKey)];
        }),
    );
}

/** Assigns `columnIndex` to `field`, and unassigns any other field that had that column. */
export function assignColumn(columnIndexes, field, columnIndex) {
    const otherEntries = Object.entries(columnIndexes).map(([otherField, otherIndex]) => [
        otherField,
        otherIndex === columnIndex ? null : otherIndex,
    ]);
    return { ...Object.fromEntries(otherEntries), [field]: columnIndex };
}

/** Returns the indexes of the columns that hold data and belong to no field. */
export function findExtraColumns({ headers, rows }, columnIndexes) {
    const assignedIndexes = Object.values(columnIndexes);
    const filledIndexes = new Set();
    rows.forEach(row =>
        row.cells.forEach((cell, columnIndex) => {
            if (cell !== '') {
                filledIndexes.add(columnIndex);
            }
        }),
    );
    return headers
        .map((_, columnIndex) => columnIndex)
        .filter(columnIndex => filledIndexes.has(columnIndex) && !assignedIndexes.includes(columnIndex));
}

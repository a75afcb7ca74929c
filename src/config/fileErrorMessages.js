import { MAX_ROW_COUNT } from '../domain/csv/table';
import { FileError, MAX_FILE_MEGABYTES } from '../domain/files';
import { DocumentNotLoadedError } from '../repository/errors';
import { formatCount, formatNumber } from '../utils/text';
import { RECORD_NOUNS } from './labels';

const MESSAGE_FORMATTERS = {
    too_large: () => `This file is larger than ${MAX_FILE_MEGABYTES} MB, the most Offerbound can open.`,
    not_utf8: () =>
        'This file isn\'t UTF-8 text. In your spreadsheet app, save it as "CSV UTF-8" and try again.',
    no_header: () =>
        'This file has no row of column names. Save your spreadsheet as "CSV UTF-8", with headers such as Job title and Company.',
    no_rows: () => 'This file has no rows under its column names.',
    too_many_rows: () =>
        `This file has more than ${formatNumber(MAX_ROW_COUNT)} rows. Split it and import each part.`,
    not_backup: () => "This file isn't an Offerbound backup.",
    truncated_backup: () => 'This backup is cut short or damaged. Try another copy.',
    newer_backup: () => 'This backup is from a newer version of Offerbound. Update the app to restore it.',
    invalid_backup: () => 'Part of this backup is missing or damaged. Try another copy.',
    invalid_backup_records: ({ collectionName, invalidCount }) =>
        `This backup is damaged: ${formatCount(invalidCount, RECORD_NOUNS[collectionName])} can't be read. Try another copy.`,
    backup_too_large: () =>
        `Your data is larger than ${MAX_FILE_MEGABYTES} MB, the most a backup can hold. Export it to a spreadsheet, or delete some applications first.`,
};

/** Explains why a backup, restore, export or import failed. */
export function describeFileError(error) {
    if (error instanceof FileError) {
        return MESSAGE_FORMATTERS[error.code](error.details);
    }
    if (error instanceof DocumentNotLoadedError) {
        return error.loadStatus === 'newer_version'
            ? 'Your data was saved by a newer version of Offerbound. Update the app first.'
            : `Your ${RECORD_NOUNS[error.documentName]}s haven't loaded, so the result would be incomplete. Load them with "Try again" first.`;
    }
    return 'Nothing has been changed. Check that your phone has free space, and try again.';
}

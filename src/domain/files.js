import { utf8toString } from '@exodus/bytes/utf8.js';
import { lightFormat } from 'date-fns/lightFormat';

export const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 1024 * 1024;

/** A file that the app refuses. `code` selects the message in config/fileErrorMessages.js. */
export class FileError extends Error {
    constructor(code, message, details = {}) {
        super(message);
        this.name = 'FileError';
        this.code = code;
        this.details = details;
    }
}

/** The time keeps names unique, because Android can leave the tail of a longer file that is overwritten. */
export function createFileName(contentName, now, extension) {
    return `offerbound-${contentName}-${lightFormat(now, 'yyyy-MM-dd-HHmmss')}.${extension}`;
}

/** Decodes `bytes` as strict UTF-8, without a leading byte order mark. */
export function decodeText(bytes) {
    try {
        return utf8toString(bytes).replace(/^\uFEFF/, '');
    } catch (error) {
        throw new FileError('not_utf8', `bytes are not valid UTF-8: ${error.message}`);
    }
}

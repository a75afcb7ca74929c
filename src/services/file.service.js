import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { errorCodes, pick, releaseSecureAccess, saveDocuments } from '@react-native-documents/picker';
import { Dirs, FileSystem } from 'react-native-file-access';
import uuid from 'react-native-uuid';
import { FileError, MAX_FILE_BYTE_COUNT } from '../domain/files';

const TEMPORARY_DIRECTORY = `${Dirs.CacheDir}/exports`;

function convertToFileUri(path) {
    return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** Resolves with the document chosen in a system dialog, or with null when the user cancels. */
async function waitForDocument(dialogResult) {
    try {
        const [document] = await dialogResult;
        return document;
    } catch (error) {
        if (error.code === errorCodes.OPERATION_CANCELED) {
            return null;
        }
        throw error;
    }
}

function assertSizeAllowed(byteCount) {
    if (byteCount > MAX_FILE_BYTE_COUNT) {
        throw new FileError('too_large', `byteCount ${byteCount} exceeds ${MAX_FILE_BYTE_COUNT}`);
    }
}

async function deleteDirectory(directory) {
    if (await FileSystem.exists(directory)) {
        await FileSystem.unlink(directory);
    }
}

async function tryDeleteDirectory(directory) {
    try {
        await deleteDirectory(directory);
    } catch {
        // The next launch repeats the deletion.
    }
}

/** Saves `text` as UTF-8 where the user chooses. Resolves with false when the user cancels. */
async function saveFile({ fileName, mimeType, text }) {
    // iOS ignores the `fileName` option, so the source file has the final name.
    const directory = `${TEMPORARY_DIRECTORY}/${uuid.v4()}`;
    const path = `${directory}/${fileName}`;
    try {
        await FileSystem.mkdir(directory);
        // Base64 preserves a leading byte order mark, which conversion to an NSString can drop.
        await FileSystem.writeFile(path, toBase64(utf8fromStringLoose(text)), 'base64');
        const document = await waitForDocument(
            saveDocuments({ sourceUris: [convertToFileUri(path)], fileName, mimeType, copy: true }),
        );
        if (document?.error) {
            throw new Error(`Cannot save fileName "${fileName}": ${document.error}`);
        }
        return document !== null;
    } finally {
        await tryDeleteDirectory(directory);
    }
}

/** Resolves with the `{ name, bytes }` of a file that the user chooses, or with null on cancellation. */
async function pickFile() {
    // The "open" mode reads the original; the default mode leaves a copy in the app's iOS inbox.
    // There is no type filter, because providers disagree on the MIME types of CSV and JSON.
    const document = await waitForDocument(pick({ mode: 'open' }));
    if (document === null) {
        return null;
    }
    try {
        assertSizeAllowed(document.size ?? 0);
        const bytes = fromBase64(await FileSystem.readFile(document.uri, 'base64'));
        // An Android provider may omit the size and the name.
        assertSizeAllowed(bytes.length);
        return { name: document.name ?? '', bytes };
    } finally {
        await releaseSecureAccess([document.uri]);
    }
}

export function createFileService() {
    // A process that was killed during the save dialog leaves its source file behind.
    tryDeleteDirectory(TEMPORARY_DIRECTORY);
    return { saveFile, pickFile, deleteTemporaryFiles: () => deleteDirectory(TEMPORARY_DIRECTORY) };
}

import fs from 'node:fs';
import path from 'node:path';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { pick, releaseSecureAccess, saveDocuments } from '@react-native-documents/picker';
import { Dirs, FileSystem } from 'react-native-file-access';
import { MAX_FILE_BYTE_COUNT } from '../../src/domain/files';
import { createFileService } from '../../src/services/file.service';

jest.mock('@react-native-documents/picker', () => ({
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
    pick: jest.fn(),
    releaseSecureAccess: jest.fn(),
    saveDocuments: jest.fn(),
}));
jest.mock('react-native-file-access', () => ({
    Dirs: { CacheDir: require('node:fs').mkdtempSync(`${require('node:os').tmpdir()}/offerbound-cache-`) },
    FileSystem: {},
}));

const CANCELLATION = Object.assign(new Error('Cancelled'), { code: 'OPERATION_CANCELED' });
const CSV_FILE = { fileName: 'applications.csv', mimeType: 'text/csv', text: 'Company\nNorthwind' };
const PICKED_DOCUMENT = { uri: 'content://documents/1', name: 'jobs.csv', size: 3 };

let files;
let savedFile;

function listCachedFiles() {
    return fs
        .readdirSync(Dirs.CacheDir, { recursive: true, withFileTypes: true })
        .filter(entry => entry.isFile());
}

async function copySourceFile({ sourceUris: [sourceUri] }) {
    const sourcePath = fileURLToPath(sourceUri);
    savedFile = { name: path.basename(sourcePath), hex: fs.readFileSync(sourcePath, 'hex') };
    return [{ uri: 'content://documents/2', name: savedFile.name, error: null }];
}

async function leaveSaveDialogOpen() {
    saveDocuments.mockReturnValueOnce(new Promise(() => {}));
    files.saveFile(CSV_FILE);
    await flushPromises();
}

beforeEach(() => {
    jest.clearAllMocks();
    fs.mkdirSync(Dirs.CacheDir, { recursive: true });
    Object.assign(FileSystem, {
        exists: async filePath => fs.existsSync(filePath),
        mkdir: async directory => fs.mkdirSync(directory, { recursive: true }),
        writeFile: async (filePath, data, encoding) => fs.writeFileSync(filePath, data, encoding),
        unlink: jest.fn(async filePath => fs.rmSync(filePath, { recursive: true })),
        readFile: jest.fn(async (uri, encoding) => Buffer.from([0x61, 0xff, 0x62]).toString(encoding)),
    });
    pick.mockResolvedValue([PICKED_DOCUMENT]);
    saveDocuments.mockImplementation(copySourceFile);
    savedFile = null;
    files = createFileService();
});

afterEach(() => fs.rmSync(Dirs.CacheDir, { recursive: true }));

describe('saveFile', () => {
    test('returns true after saving', async () => {
        expect(await files.saveFile(CSV_FILE)).toBe(true);
    });

    test('returns false when the user cancels', async () => {
        saveDocuments.mockRejectedValue(CANCELLATION);

        expect(await files.saveFile(CSV_FILE)).toBe(false);
    });

    test('writes UTF-8 and keeps a byte order mark', async () => {
        await files.saveFile({ ...CSV_FILE, text: '\uFEFFé😀' });

        expect(savedFile.hex).toBe('efbbbfc3a9f09f9880');
    });

    test('writes a lone surrogate as the replacement character', async () => {
        await files.saveFile({ ...CSV_FILE, text: '\uD83D' });

        expect(savedFile.hex).toBe('efbfbd');
    });

    test('passes an encoded URI of a source file that has the final name', async () => {
        await files.saveFile({ ...CSV_FILE, fileName: 'Jobs #1 100%.csv' });

        expect(savedFile.name).toBe('Jobs #1 100%.csv');
    });

    test('asks the dialog for a copy with the given name and type', async () => {
        await files.saveFile(CSV_FILE);

        expect(saveDocuments).toHaveBeenCalledWith(
            expect.objectContaining({ fileName: 'applications.csv', mimeType: 'text/csv', copy: true }),
        );
    });

    test('rejects when the result has an error', async () => {
        saveDocuments.mockResolvedValue([{ error: 'No output stream' }]);

        await expect(files.saveFile(CSV_FILE)).rejects.toThrow('No output stream');
    });

    test.each([
        ['success', copySourceFile],
        ['cancellation', () => Promise.reject(CANCELLATION)],
        ['failure', () => Promise.reject(new Error('Disk is full'))],
    ])('leaves no cached file after a %s', async (outcome, runDialog) => {
        saveDocuments.mockImplementation(runDialog);

        await Promise.allSettled([files.saveFile(CSV_FILE)]);

        expect(listCachedFiles()).toEqual([]);
    });

    test('returns true when only the cleanup fails', async () => {
        FileSystem.unlink.mockRejectedValue(new Error('Failed to unlink'));

        expect(await files.saveFile(CSV_FILE)).toBe(true);
    });

    test('keeps the source file of an open dialog when another save ends', async () => {
        await leaveSaveDialogOpen();

        await files.saveFile(CSV_FILE);

        expect(listCachedFiles()).toHaveLength(1);
    });
});

describe('pickFile', () => {
    test('returns the name and the undecoded bytes', async () => {
        const { name, bytes } = await files.pickFile();

        expect(name).toBe('jobs.csv');
        expect([...bytes]).toEqual([0x61, 0xff, 0x62]);
    });

    test('returns null when the user cancels', async () => {
        pick.mockRejectedValue(CANCELLATION);

        expect(await files.pickFile()).toBeNull();
    });

    test('rejects when the dialog fails', async () => {
        pick.mockRejectedValue(new Error('No activity'));

        await expect(files.pickFile()).rejects.toThrow('No activity');
    });

    test('refuses an oversized file before reading it', async () => {
        pick.mockResolvedValue([{ ...PICKED_DOCUMENT, size: MAX_FILE_BYTE_COUNT + 1 }]);

        await expect(files.pickFile()).rejects.toMatchObject({ name: 'FileError', code: 'too_large' });
        expect(FileSystem.readFile).not.toHaveBeenCalled();
    });

    test('refuses an oversized file whose size is not reported', async () => {
        pick.mockResolvedValue([{ ...PICKED_DOCUMENT, size: null }]);
        FileSystem.readFile.mockResolvedValue(Buffer.alloc(MAX_FILE_BYTE_COUNT + 1).toString('base64'));

        await expect(files.pickFile()).rejects.toMatchObject({ code: 'too_large' });
    });

    test('neither copies nor deletes the original', async () => {
        await files.pickFile();

        expect(pick).toHaveBeenCalledWith({ mode: 'open' });
        expect(FileSystem.unlink).not.toHaveBeenCalled();
    });

    test('releases access to the file when the read fails', async () => {
        FileSystem.readFile.mockRejectedValue(new Error('Failed to read'));

        await Promise.allSettled([files.pickFile()]);

        expect(releaseSecureAccess).toHaveBeenCalledWith([PICKED_DOCUMENT.uri]);
    });
});

describe('temporary files', () => {
    test('are deleted on request', async () => {
        await leaveSaveDialogOpen();

        await files.deleteTemporaryFiles();

        expect(listCachedFiles()).toEqual([]);
    });

    test('are deleted on the next launch', async () => {
        await leaveSaveDialogOpen();

        createFileService();
        await flushPromises();

        expect(listCachedFiles()).toEqual([]);
    });

    test('need not exist for the deletion to succeed', async () => {
        await expect(files.deleteTemporaryFiles()).resolves.toBeUndefined();
    });
});

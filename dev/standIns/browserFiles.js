import { FileError, MAX_FILE_BYTE_COUNT } from '../../src/domain/files';

function showFileChooser() {
    return new Promise(resolve => {
        const input = Object.assign(document.createElement('input'), { type: 'file' });
        input.addEventListener('change', () => resolve(input.files[0] ?? null));
        input.addEventListener('cancel', () => resolve(null));
        input.click();
    });
}

const downloadUrls = [];

/** The file service on the browser's file chooser and downloads. */
export const browserFiles = {
    async saveFile({ fileName, mimeType, text }) {
        const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
        downloadUrls.push(href);
        Object.assign(document.createElement('a'), { href, download: fileName }).click();
        return true;
    },

    async pickFile() {
        const file = await showFileChooser();
        if (file?.size > MAX_FILE_BYTE_COUNT) {
            throw new FileError('too_large', `File "${file.name}" has ${file.size} bytes`);
        }
        return file && { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
    },

    async deleteTemporaryFiles() {
        downloadUrls.splice(0).forEach(url => URL.revokeObjectURL(url));
    },
};

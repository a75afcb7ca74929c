import fs from 'node:fs';
import path from 'node:path';

export function encodeText(text) {
    return new Uint8Array(Buffer.from(text));
}

export function readFixture(relativePath) {
    return new Uint8Array(fs.readFileSync(path.join(__dirname, '../fixtures', relativePath)));
}

export function readTextFixture(relativePath) {
    return Buffer.from(readFixture(relativePath)).toString();
}

import fs from 'node:fs';
import path from 'node:path';

export function resolveProjectPath(relativePath) {
    return path.resolve(__dirname, '../..', relativePath);
}

export function readProjectFile(relativePath) {
    return fs.readFileSync(resolveProjectPath(relativePath), 'utf8');
}

export function listFontFiles() {
    return fs.readdirSync(resolveProjectPath('src/assets/fonts')).filter(name => name.endsWith('.ttf'));
}

/** Returns the first capture group of every match of `pattern` in `text`. */
export function findCaptures(text, pattern) {
    return [...text.matchAll(pattern)].map(match => match[1]);
}

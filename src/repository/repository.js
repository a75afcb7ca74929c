import { RECOVERY_KEY_PREFIX } from '../domain/constants';
import { EMPTY_DOCUMENTS } from '../domain/documentSchemas';
import { parseDocument, serializeDocument } from './documents';
import { CorruptValueError } from './errors';

/** Keeps one JSON document per collection in `storage`, under the collection's name. */
export function createRepository(storage) {
    async function readAvailableText(key) {
        try {
            return await storage.getItem(key);
        } catch (error) {
            if (error instanceof CorruptValueError) {
                // Chunks around a gap can form valid JSON by chance. The note keeps them from parsing.
                return `[${error.message}]\n${error.partialText}`;
            }
            throw error;
        }
    }

    /** Writes `documents` and `recovery` entries in one transaction. */
    async function writeDocuments(documents, recovery = {}) {
        const entries = Object.entries(documents).map(([name, data]) => [name, serializeDocument(data)]);
        await storage.setMany({ ...recovery, ...Object.fromEntries(entries) });
    }

    /**
     * Returns `{ loadStatus, data, wasRecovered }`. Damaged contents move to a recovery key before any
     * write can replace them. Rejects when the read or that move fails.
     */
    async function loadDocument(name, now) {
        const text = await readAvailableText(name);
        const {
            isNewer,
            data = EMPTY_DOCUMENTS[name],
            recoveryText,
        } = text === null ? {} : parseDocument(name, text);
        const wasRecovered = recoveryText !== undefined;
        if (wasRecovered) {
            await writeDocuments(
                { [name]: data },
                { [`${RECOVERY_KEY_PREFIX}${name}:${now}`]: recoveryText },
            );
        }
        return { loadStatus: isNewer ? 'newer_version' : 'loaded', data, wasRecovered };
    }

    async function readRecovery() {
        const keys = (await storage.getKeys()).filter(key => key.startsWith(RECOVERY_KEY_PREFIX));
        const entries = await Promise.all(keys.map(async key => [key, (await readAvailableText(key)) ?? '']));
        return Object.fromEntries(entries);
    }

    return { loadDocument, writeDocuments, readRecovery, deleteAllDocuments: () => storage.clear() };
}

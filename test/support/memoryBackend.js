const MAX_ROW_BYTE_COUNT = 2 * 1024 * 1024;

/** AsyncStorage's interface on the Map `rows`. Like Android, it writes a row of any size and reads only 2 MB. */
export function createMemoryBackend(rows = new Map()) {
    function readRow(key) {
        const value = rows.get(key) ?? null;
        if (value !== null && Buffer.byteLength(value) > MAX_ROW_BYTE_COUNT) {
            throw new Error(`Row "${key}" is too big to fit into CursorWindow`);
        }
        return value;
    }

    return {
        getAllKeys: async () => [...rows.keys()],
        getMany: async keys => Object.fromEntries(keys.map(key => [key, readRow(key)])),
        // SQLite stores UTF-8, which has no encoding for half of a surrogate pair.
        setMany: async entries =>
            Object.entries(entries).forEach(([key, value]) => rows.set(key, value.toWellFormed())),
        clear: async () => rows.clear(),
    };
}

import { clear, getMany, keys, setMany } from 'idb-keyval';

/** AsyncStorage's interface on IndexedDB, where `setMany` is one transaction too. */
export const indexedDbBackend = {
    getAllKeys: () => keys(),
    setMany: entries => setMany(Object.entries(entries)),
    clear: () => clear(),

    async getMany(rowKeys) {
        const values = await getMany(rowKeys);
        return Object.fromEntries(rowKeys.map((rowKey, index) => [rowKey, values[index] ?? null]));
    },
};

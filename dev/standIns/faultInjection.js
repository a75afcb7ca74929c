/** Wraps a storage backend with switches that make its reads or writes reject. */
export function addFaultInjection(backend) {
    const failingReadKeys = new Set();
    let shouldFailNextWrite = false;

    function throwIfWriteFails() {
        if (shouldFailNextWrite) {
            shouldFailNextWrite = false;
            throw new Error('Simulated write failure');
        }
    }

    return {
        getAllKeys: () => backend.getAllKeys(),

        async getMany(keys) {
            const failingKey = keys.find(key => failingReadKeys.has(key));
            if (failingKey) {
                failingReadKeys.delete(failingKey);
                throw new Error(`Simulated read failure for key "${failingKey}"`);
            }
            return backend.getMany(keys);
        },

        async setMany(entries) {
            throwIfWriteFails();
            return backend.setMany(entries);
        },

        async clear() {
            throwIfWriteFails();
            return backend.clear();
        },

        failNextRead(key) {
            failingReadKeys.add(key);
        },

        failNextWrite() {
            shouldFailNextWrite = true;
        },
    };
}

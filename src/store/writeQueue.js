/** Runs asynchronous tasks one at a time, in the order of their arrival. */
export function createWriteQueue() {
    let lastTask = Promise.resolve();
    return {
        enqueue(task) {
            const result = lastTask.then(task);
            // The caller receives the rejection. The queue only waits for the task to settle.
            lastTask = result.catch(() => {});
            return result;
        },
    };
}

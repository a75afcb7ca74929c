import { createStore } from '../../src/store/createStore';
import { loadDocuments } from '../../src/store/thunks/storageThunks';
import { flushPromises } from './clock';
import { createDevice } from './device';

/** Launches the app's store on `device`, without its screens. `run` also waits for the reconciliation that follows. */
export async function launchStore(device) {
    const { dispatch, getState } = createStore(device.services);

    async function run(thunk) {
        const result = await dispatch(thunk);
        await flushPromises();
        return result;
    }

    await run(loadDocuments());
    return { dispatch, getState, run };
}

/** Launches the store on a new device. See `createDevice` for `deviceOptions`. */
export async function launchStoreWith(deviceOptions) {
    const device = await createDevice(deviceOptions);
    return { device, ...(await launchStore(device)) };
}

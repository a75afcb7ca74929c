import { SAVE_FAILED_MESSAGE } from '../../config/labels';
import { hasChangedFields } from '../../utils/collections';
import { preferencesChanged } from '../slices/preferencesSlice';
import { selectIsLoaded } from '../slices/storageSlice';
import { toastShown } from '../slices/toastSlice';

/** Applies `changes` at once and stores them afterwards, so that the list never waits for storage. */
export function updatePreferences(changes) {
    return async (dispatch, getState, { repository, writeQueue }) => {
        if (!hasChangedFields(getState().preferences, changes)) {
            return;
        }
        dispatch(preferencesChanged(changes));
        if (!selectIsLoaded(getState(), 'preferences')) {
            return;
        }
        try {
            await writeQueue.enqueue(() =>
                repository.writeDocuments({ preferences: getState().preferences }),
            );
        } catch {
            dispatch(toastShown({ message: SAVE_FAILED_MESSAGE, isError: true }));
        }
    };
}

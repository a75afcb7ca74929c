import { useDispatch, useSelector } from 'react-redux';
import { Button, EmptyState } from '../../components/common';
import { RECORD_NOUNS } from '../../config/labels';
import { selectLoadStatuses } from '../../store/slices/storageSlice';
import { retryLoadingDocuments } from '../../store/thunks/storageThunks';

/** Shown instead of an empty state when a collection is empty only because it was not loaded. */
export function NotLoadedState({ documentName }) {
    const dispatch = useDispatch();
    const loadStatus = useSelector(selectLoadStatuses)[documentName];
    const records = `${RECORD_NOUNS[documentName]}s`;
    if (loadStatus === 'newer_version') {
        return (
            <EmptyState
                icon="arrow-up-circle"
                title="Update Offerbound"
                message={`Your ${records} were saved by a newer version. They will be back after the update.`}
            />
        );
    }
    return (
        <EmptyState
            icon="alert-circle"
            title={`Couldn't load your ${records}`}
            message="Nothing has been changed or deleted."
        >
            <Button label="Try again" icon="refresh-cw" onPress={() => dispatch(retryLoadingDocuments())} />
        </EmptyState>
    );
}

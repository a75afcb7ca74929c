import { EMPTY_DOCUMENTS } from '../../domain/documentSchemas';
import { isDocumentsAction } from '../actions';

/** A plain reducer, because `createSlice` would deep-freeze thousands of records on launch. */
export function createCollectionReducer(collectionName) {
    return (records = EMPTY_DOCUMENTS[collectionName], action) =>
        isDocumentsAction(action) ? (action.payload.documents[collectionName] ?? records) : records;
}

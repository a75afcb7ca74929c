import uuid from 'react-native-uuid';
import { appendLink, moveLink, removeLink } from '../../domain/cvLinks';
import { updateRecords } from '../../utils/collections';
import { toastShown } from '../slices/toastSlice';
import { commitWrite, commitWriteOrShowError } from './commitWrite';

export function addCvLink(fields) {
    return commitWrite(({ readDocument, now }) => ({
        documents: { cvLinks: appendLink(readDocument('cvLinks'), fields, uuid.v4(), now) },
    }));
}

export function saveCvLinkEdit(linkId, fields) {
    return commitWrite(({ readDocument }) => ({
        documents: {
            cvLinks: updateRecords(readDocument('cvLinks'), link =>
                link.id === linkId ? { ...link, ...fields } : link,
            ),
        },
    }));
}

export function deleteCvLink(linkId) {
    return commitWriteOrShowError(({ readDocument }) => ({
        documents: { cvLinks: removeLink(readDocument('cvLinks'), linkId) },
        actions: [toastShown({ message: 'Link deleted' })],
    }));
}

export function moveCvLink(linkId, targetIndex) {
    return commitWriteOrShowError(({ readDocument }) => ({
        documents: { cvLinks: moveLink(readDocument('cvLinks'), linkId, targetIndex) },
    }));
}

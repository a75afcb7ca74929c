import { isArchiving, isUnarchiving } from '../domain/applicationChanges';
import { COLLECTION_NAMES } from '../domain/documentSchemas';
import { formatCount, formatList, formatNumber } from '../utils/text';
import { RECORD_NOUNS, STATUS_LABELS } from './labels';

/** Describes the result of `applyChange`, as in "Archived. 2 reminders cancelled". */
export function describeChange({ changes, snapshot }) {
    const statusChanges = changes.filter(({ previous, next }) => previous.status !== next.status);
    const statusLabel = STATUS_LABELS[changes[0].next.status];
    const outcomes = [
        { count: statusChanges.length, single: `Marked ${statusLabel}`, bulk: `marked ${statusLabel}` },
        { count: changes.filter(isArchiving).length, single: 'Archived', bulk: 'archived' },
        { count: changes.filter(isUnarchiving).length, single: 'Moved to Active', bulk: 'moved to Active' },
    ];
    const sentences = outcomes
        .filter(({ count }) => count > 0)
        .map(({ count, single, bulk }) => (changes.length === 1 ? single : `${formatNumber(count)} ${bulk}`));
    if (snapshot.reminders.length > 0) {
        sentences.push(`${formatCount(snapshot.reminders.length, 'reminder')} cancelled`);
    }
    return sentences.join('. ');
}

/** "33 applications, 5 reminders and 4 links". */
export function describeCollections(documents) {
    return formatList(COLLECTION_NAMES.map(name => formatCount(documents[name].length, RECORD_NOUNS[name])));
}

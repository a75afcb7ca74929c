import { foldText, getComparisonKey } from '../utils/text';
import { getSearchTerms } from './applicationList';

const MAX_SUGGESTION_COUNT = 3;

/**
 * Lists the distinct values of `fieldName`, most used first. Values that differ only in case, accents
 * or spacing share an entry, spelled as in its latest application.
 */
export function createValueIndex(sortedApplications, fieldName) {
    const entriesByKey = new Map();
    sortedApplications.forEach(application => {
        const value = application[fieldName];
        const key = getComparisonKey(value);
        if (!entriesByKey.has(key)) {
            entriesByKey.set(key, {
                key,
                value,
                foldedValue: foldText(value),
                latestApplication: application,
                useCount: 0,
            });
        }
        entriesByKey.get(key).useCount += 1;
    });
    return [...entriesByKey.values()].sort((first, second) => second.useCount - first.useCount);
}

/** Returns values that contain every word of `input`. Those that start with it come first. */
export function getSuggestions(valueIndex, input) {
    const terms = getSearchTerms(input);
    const inputKey = getComparisonKey(input);
    const matches = valueIndex.filter(entry => terms.every(term => entry.foldedValue.includes(term)));
    return [
        ...matches.filter(entry => entry.key.startsWith(inputKey)),
        ...matches.filter(entry => !entry.key.startsWith(inputKey)),
    ]
        .slice(0, MAX_SUGGESTION_COUNT)
        .map(entry => entry.value);
}

export function findLatestApplication(valueIndex, input) {
    const inputKey = getComparisonKey(input);
    return valueIndex.find(entry => entry.key === inputKey)?.latestApplication;
}

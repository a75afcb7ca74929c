import { STATUSES } from '../constants';
import { isPlaceholder, normalizeWords } from './cells';

/** What a status word can map to. 'archived' is Applied and archived manually. */
export const STATUS_MAPPINGS = [...STATUSES, 'archived', 'skipped'];

// The first matching rule wins, so negations and endings come before the stages that they mention.
const KEYWORD_RULES = [
    ['skipped', /\b(not|havent|didnt|never|un) ?(yet )?(appl(y|ied)|submitted|sent|started)\b/],
    ['applied', /\b(no|not|havent)\b.* yet$|\bnot (yet )?(rejected|declined|closed)\b/],
    [
        'declined',
        /\bnot ?(been |be )?(selected|successful|hired|accepted|chosen|shortlisted|offered|invited)/,
    ],
    ['declined', /\bnot (moving|proceeding|progressing|considered|qualified|a (good )?(fit|match))\b/],
    [
        'declined',
        /\b(no (offer|interview)|no longer (being |under )?consider|unsuccessful|(did not|didnt) (get|pass))/,
    ],
    ['declined', /\b(reject|declin|denied|refus|fail|regret|rescind|turned down)/],
    ['archived', /\b(no ?(response|reply|answer|news|feedback)|(not|never|havent) heard|not interested)/],
    ['archived', /\b(ghost|withdr|closed|expired|cancel|filled|archived|abandon)/],
    [null, /\b(no|not|never)\b/],
    ['skipped', /\b(saved|to ?apply|to ?do|wish ?list|bookmark|draft|interested|applying|researching)/],
    ['interview', /\b(awaiting|waiting (for|on)) (an )?offer/],
    ['offer', /\b(offer|hired)/],
    [
        'interview',
        /\b(interview|(phone|pre)?screen|assessment|on ?site|round|take ?home|technical|(phone|recruiter) call)/,
    ],
    ['offer', /\baccepted/],
    [
        'applied',
        /^$|\b(applied|submitted|sent|pending|a?waiting|review|in (progress|process)|received|viewed|open|active)/,
    ],
];

// Words that say no more than their status does.
const STATUS_SYNONYMS = {
    applied: ['applied', 'submitted', 'sent'],
    interview: ['interview', 'interviewing'],
    offer: ['offer', 'offered'],
    declined: ['declined', 'rejected', 'rejection', 'reject', 'not selected', 'unsuccessful'],
    archived: ['archived'],
};

/** Returns one key for all spellings of a status word. A blank cell has the key ''. */
export function getStatusKey(cell) {
    return isPlaceholder(cell) ? '' : normalizeWords(cell) || cell;
}

/** Returns the mapping for `statusKey`, or null when the word is not recognised. */
export function recognizeStatus(statusKey) {
    return KEYWORD_RULES.find(([, pattern]) => pattern.test(statusKey))?.[0] ?? null;
}

export function isConveyedByMapping({ key, mapping }) {
    return key === '' || STATUS_SYNONYMS[mapping].includes(key);
}

/** Indexes the distinct words of `cells` by key. `overrides` lists the user's `[key, mapping]` choices. */
export function indexStatusWords(cells, overrides) {
    const overridesByKey = new Map(overrides);
    const wordsByKey = new Map();
    cells.forEach(cell => {
        const key = getStatusKey(cell);
        if (!wordsByKey.has(key)) {
            const mapping = overridesByKey.get(key) ?? recognizeStatus(key);
            wordsByKey.set(key, {
                key,
                text: cell,
                mapping: mapping ?? 'applied',
                isRecognized: mapping !== null,
                rowCount: 0,
            });
        }
        wordsByKey.get(key).rowCount += 1;
    });
    return wordsByKey;
}

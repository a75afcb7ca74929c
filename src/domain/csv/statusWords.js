import { STATUSES } from '../constants';
import { isPlaceholder, normalizeWords } from './cells';

/** What a status word can map to. 'archived' is Applied and archived manually. */
export const STATUS_MAPPINGS = [...STATUSES, 'archived', 'skipped'];

// Some rules take quadratic time, and the user can match a column of long text to the status.
const MAX_MATCHED_LENGTH = 200;
const CONTRACTION_PATTERN = /\b(did|do|has|have|is|was|wo)nt\b/g;
// "Interviewed, no offer yet" has the status that precedes its open question.
const PENDING_CLAUSE_PATTERN = /\b(no|not)\b(?!.* not? ).* yet$|\bnot (yet )?(rejected|declined|closed)\b/;
const NOT_APPLIED_PATTERN = /\b(not|never|un|to be) ?(yet )?(appl(y|ied)|submit(ted)?|sent|started)\b/;
const SAVED_PATTERN =
    /\b(saved|to ?(apply|submit)|to ?do|wish ?list|bookmark|draft|applying|researching)|^(will apply|interested|planned|planning|preparing|considering)$/;

// The first matching rule wins, so negations and endings come before the stages that they mention.
const KEYWORD_RULES = [
    [
        'declined',
        /\bnot ?(been |be )?(selected|successful|hired|accepted|chosen|shortlisted|offered|invited|retained)/,
    ],
    [
        'declined',
        /\bnot (be )?(mov|proceed|progress|advanc|consider|qualif|get\b|pass|a (good )?(fit|match))/,
    ],
    ['declined', /\b(no (offer|interview)|no longer (being |under )?consider|unsuccessful)/],
    ['declined', /\b(reject|declin|denied|refus|fail|regret|rescind|turned down|screened out)/],
    ['declined', /\b(hired|offered|went with)\b.*(internally|internal candidate|someone|other)/],
    ['archived', /\b(no ?(response|reply|answer|news|feedback)|(not|never) hear|not interested)/],
    ['archived', /\b(ghost|withdr|closed|expired|cancel|filled|archived|abandon|no longer)/],
    ['archived', /\baccepted (another|other|(an )?(offer )?elsewhere)/],
    [null, /\b(no|not|never)\b/],
    ['interview', /\b(awaiting|waiting (for|on)) (an )?offer/],
    ['offer', /\b(offer|hired|negotiat)/],
    ['applied', /^applied on ?site$/],
    [
        'interview',
        /\b(interview|(phone|pre)?screen|assessment|on ?site|round|take ?home|technical|challenge|oa\b)/,
    ],
    ['interview', /\b((phone|recruiter|intro|hr) call|(online|coding) test)/],
    ['offer', /\baccepted/],
    [
        'applied',
        /^$|\b(applied|submitted|sent|pending|a?waiting|review|in (progress|process)|received|viewed|open|active|ongoing)/,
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
    const words = statusKey.slice(0, MAX_MATCHED_LENGTH).replace(CONTRACTION_PATTERN, 'not');
    const keywords = words.replace(NOT_APPLIED_PATTERN, 'pending').replace(PENDING_CLAUSE_PATTERN, 'pending');
    const mapping = KEYWORD_RULES.find(([, pattern]) => pattern.test(keywords))?.[0] ?? null;
    // "Assessment not submitted" describes a later stage, and not the application itself.
    const isLaterStage = mapping === 'interview' || mapping === 'offer';
    const isUnsent = NOT_APPLIED_PATTERN.test(words) || (mapping !== 'declined' && SAVED_PATTERN.test(words));
    return isUnsent && !isLaterStage ? 'skipped' : mapping;
}

export function isMappingLossless({ key, mapping }) {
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

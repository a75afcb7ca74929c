import { buildDocuments } from './records';

const LEVELS = ['', '', 'Senior ', 'Senior ', 'Staff ', 'Lead ', 'Junior '];
const ROLES =
    'Backend Developer,Frontend Engineer,Software Engineer,Data Analyst,Product Designer,Site Reliability Engineer,Machine Learning Engineer,Product Manager,QA Engineer,Mobile Developer'.split(
        ',',
    );
const TEAMS = ['', '', '', '', '', ', Payments', ', Developer Platform', ' (Remote, Europe)'];
const COMPANY_PREFIXES =
    'North,Bright,Clear,Iron,Silver,Ever,Oak,Blue,High,Stone,Swift,Red,Fair,Elm,Amber,Söder'.split(',');
const COMPANY_STEMS = 'field,gate,bridge,haven,crest,brook,forge,line,peak,vale,ward,mere'.split(',');
const COMPANY_SECTORS = ',, Labs, Health, Bank, Systems, Energy, Robotics, Logistics, Media'.split(',');
const NOTE_SENTENCES = [
    'Hybrid, two days a week in the office.',
    'Referred by a former colleague.',
    'Sent the shorter CV with a cover letter.',
    'The salary range was not listed.',
    'Expect a take-home task and two interviews.',
    'Small team, mostly Go and PostgreSQL.',
    'Ask about on-call and the training budget.',
];
const REMINDER_MESSAGES = ['Chase the recruiter', 'Send a thank-you note', 'Prepare questions for the team'];
const APPLICATIONS_PER_DAY = 4;

/** A linear congruential generator, so that a seed always gives the same data. */
function createRandom(seed) {
    let state = seed;
    return () => {
        state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
        return state / 2 ** 32;
    };
}

/** Generates `count` entries for `buildDocuments`, newest first, from `minDaysAgo` over `dayCount` days. */
export function generateEntries({ count, seed, minDaysAgo, dayCount }) {
    const getRandom = createRandom(seed);
    const getInteger = limit => Math.floor(getRandom() * limit);
    const pickValue = values => values[getInteger(values.length)];

    function generateReplies(daysAgo) {
        const firstReplyDaysAgo = Math.max(1, daysAgo - 2 - getInteger(14));
        const replies = getRandom() < 0.2 ? [['interview', firstReplyDaysAgo]] : [];
        const lastReplyDaysAgo = Math.max(1, firstReplyDaysAgo - 6 * replies.length);
        if (getRandom() < 0.35) {
            return [...replies, ['declined', lastReplyDaysAgo]];
        }
        return replies.length > 0 && getRandom() < 0.15 ? [...replies, ['offer', lastReplyDaysAgo]] : replies;
    }

    return Array.from({ length: count }, () => minDaysAgo + getInteger(dayCount))
        .sort((first, second) => first - second)
        .map(daysAgo => ({
            title: pickValue(LEVELS) + pickValue(ROLES) + pickValue(TEAMS),
            company: pickValue(COMPANY_PREFIXES) + pickValue(COMPANY_STEMS) + pickValue(COMPANY_SECTORS),
            daysAgo,
            notes: NOTE_SENTENCES.filter(() => getRandom() < 0.2).join(' '),
            postingUrl: getRandom() < 0.7 ? `https://jobs.example/view/${getInteger(1e8)}` : '',
            replies: generateReplies(daysAgo),
            isArchived: getRandom() < 0.1,
            reminders:
                getRandom() < 0.06
                    ? [[pickValue(REMINDER_MESSAGES), getInteger(30) - 8, 9 + getInteger(9)]]
                    : [],
        }));
}

export function generateDocuments(count, seed) {
    const dayCount = Math.max(56, count / APPLICATIONS_PER_DAY);
    return buildDocuments(generateEntries({ count, seed, minDaysAgo: 1, dayCount }));
}

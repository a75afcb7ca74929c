import { generateEntries } from './generatedData';
import { buildDocuments } from './records';

const FEATURED_ENTRIES = [
    {
        title: 'Backend Developer',
        company: 'Northwind',
        daysAgo: 2,
        notes: 'Technical round with the platform team. Read https://northwind.example/blog first, and revise queues and idempotency.',
        postingUrl: 'https://northwind.example/jobs/backend',
        replies: [['interview', 1]],
        reminders: [
            ['Prepare for the technical round', 1, 9],
            ['Confirm the time slot', -1, 19, 30],
        ],
    },
    {
        title: 'Product Engineer',
        company: 'Lumen Health',
        daysAgo: 3,
        notes: 'Remote within Europe. Sent the shorter CV.',
    },
    {
        title: 'Platform Engineer',
        company: 'Harbor Bank',
        daysAgo: 4,
        reminders: [['Chase the recruiter', 3, 10, 30]],
    },
    {
        title: 'Mobile Developer',
        company: 'Tandem',
        daysAgo: 6,
        notes: 'Offer received. Reply by Friday; ask about the start date and training budget.',
        replies: [
            ['interview', 4],
            ['offer', 1],
        ],
        reminders: [['Ask about the start date', 0, 16]],
    },
    { title: 'Data Engineer', company: 'Kestrel Labs', daysAgo: 7 },
    { title: 'Site Reliability Engineer', company: 'Orchard', daysAgo: 8, replies: [['interview', 2]] },
    { title: 'Backend Developer', company: 'Fieldnote', daysAgo: 12 },
    { title: 'Backend Engineer', company: 'Paloma', daysAgo: 13 },
    {
        title: 'Frontend Engineer',
        company: 'Brightline',
        daysAgo: 14,
        notes: 'Role filled internally. Try again in spring.',
        replies: [['declined', 5]],
    },
    {
        title: 'Cloud Engineer',
        company: 'Atlas Freight',
        daysAgo: 15,
        isArchived: true,
        reminders: [['Follow up: Cloud Engineer at Atlas Freight', 2, 9]],
    },
    {
        title: 'Tech Lead',
        company: 'Quillon',
        daysAgo: 16,
        notes: 'Withdrew: five days a week on site.',
        replies: [['interview', 9]],
        isArchived: true,
    },
    { title: 'API Developer', company: 'Northwind', daysAgo: 48, replies: [['declined', 37]] },
];

export function createSampleDocuments() {
    return buildDocuments([
        ...FEATURED_ENTRIES,
        ...generateEntries({ count: 21, seed: 7, minDaysAgo: 17, dayCount: 34 }),
    ]);
}

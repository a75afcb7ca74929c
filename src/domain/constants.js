export const SCHEMA_VERSION = 1;
export const RECOVERY_KEY_PREFIX = 'recovery:';

export const STATUSES = ['applied', 'interview', 'offer', 'declined'];
export const STATUS_FILTERS = ['all', ...STATUSES];
export const ARCHIVE_REASONS = ['auto_declined', 'manual'];
export const SEGMENTS = ['active', 'archived'];
export const LIST_MODES = ['full', 'compact'];
export const REMINDER_STATES = ['scheduled', 'unscheduled', 'fired', 'cancelled'];
export const CV_LINK_TYPES = ['github', 'linkedin', 'portfolio', 'other'];

/** Field limits, in UTF-16 code units. */
export const MAX_LENGTHS = {
    title: 120,
    company: 120,
    notes: 5000,
    postingUrl: 2000,
    message: 200,
    label: 60,
    url: 500,
};

export const STATUS_LABELS = {
    applied: 'Applied',
    interview: 'Interview',
    offer: 'Offer',
    declined: 'Declined',
};
export const STATUS_FILTER_LABELS = { all: 'All', ...STATUS_LABELS };
export const SEGMENT_LABELS = { active: 'Active', archived: 'Archived' };
export const LIST_MODE_LABELS = { full: 'Full', compact: 'Compact' };
export const ARCHIVE_REASON_LABELS = { auto_declined: 'Archived when declined', manual: 'Archived by you' };

export const CV_LINK_TYPE_LABELS = {
    github: 'GitHub',
    linkedin: 'LinkedIn',
    portfolio: 'Portfolio',
    other: 'Other',
};
export const CV_LINK_TYPE_ICONS = {
    github: 'github',
    linkedin: 'linkedin',
    portfolio: 'globe',
    other: 'link',
};

/** What the user calls one record of each stored document. */
export const RECORD_NOUNS = {
    applications: 'application',
    reminders: 'reminder',
    cvLinks: 'link',
    preferences: 'setting',
};

export const SAVE_FAILED_MESSAGE = "Couldn't save, try again";
export const APPLICATION_MISSING_MESSAGE = 'Application no longer exists';

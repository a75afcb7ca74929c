import { STATUS_LABELS } from './labels';

export const IMPORT_FIELD_LABELS = {
    title: 'Job title',
    company: 'Company',
    dateApplied: 'Date applied',
    status: 'Status',
    postingUrl: 'Job link',
    notes: 'Notes',
    archived: 'Archived',
    archiveReason: 'Archive reason',
};

export const STATUS_MAPPING_LABELS = { ...STATUS_LABELS, archived: 'Applied, archived', skipped: 'Skipped' };

export const SKIP_REASON_LABELS = {
    extra_cells: 'More cells than columns',
    not_applied: 'Not applied yet',
    no_company: 'No company',
    no_title: 'No job title',
    no_date: 'No date',
    unreadable_date: 'Unreadable date',
    future_date: 'Date is in the future',
};

export function getStatusWordLabel({ key, text }) {
    return key === '' ? 'No status' : text;
}

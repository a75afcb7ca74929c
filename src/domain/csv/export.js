import Papa from 'papaparse';
import { STATUS_LABELS } from '../../config/labels';
import { FORMULA_PATTERN } from './cells';

// Excel reads a CSV file as UTF-8 only when it starts with this mark.
const BYTE_ORDER_MARK = '\uFEFF';
const HEADERS = ['Job title', 'Company', 'Date applied', 'Status', 'Job link', 'Notes', 'Archive reason'];
const ARCHIVE_REASON_CELLS = { auto_declined: 'Declined', manual: 'Manual' };

export function serializeCsv(applications) {
    const rows = applications.map(application => [
        application.title,
        application.company,
        application.dateApplied,
        STATUS_LABELS[application.status],
        application.postingUrl,
        application.notes,
        ARCHIVE_REASON_CELLS[application.archivedReason] ?? '',
    ]);
    // `escapeFormulae: true` misses multi-line cells.
    return BYTE_ORDER_MARK + Papa.unparse([HEADERS, ...rows], { escapeFormulae: FORMULA_PATTERN });
}

import { memoizeByRecord } from '../utils/collections';
import { foldText } from '../utils/text';

const getSearchText = memoizeByRecord(({ title, company, notes }) =>
    foldText(`${title}\n${company}\n${notes}`),
);

/** Does the work of the first search ahead of it. */
export function prepareSearch(applications) {
    applications.forEach(getSearchText);
}

export function getSearchTerms(query) {
    return foldText(query).split(/\s+/).filter(Boolean);
}

/** Keeps the applications whose title, company and notes together contain every word of `query`. */
export function searchApplications(applications, query) {
    return getSearchTerms(query).reduce(
        (matches, term) => matches.filter(application => getSearchText(application).includes(term)),
        applications,
    );
}

export function filterByStatus(applications, statusFilter) {
    return statusFilter === 'all'
        ? applications
        : applications.filter(({ status }) => status === statusFilter);
}

export function groupBySegment(applications) {
    return {
        active: applications.filter(application => !application.archived),
        archived: applications.filter(application => application.archived),
    };
}

export function countByStatus(applications) {
    const counts = { all: applications.length, applied: 0, interview: 0, offer: 0, declined: 0 };
    applications.forEach(application => {
        counts[application.status] += 1;
    });
    return counts;
}

/** Flattens `sortedApplications` into list items: each month's header, then its rows. */
export function createListItems(sortedApplications) {
    const items = [];
    let header = null;
    sortedApplications.forEach(application => {
        const isFirst = header === null || !application.dateApplied.startsWith(header.month);
        if (isFirst) {
            const month = application.dateApplied.slice(0, 'yyyy-MM'.length);
            header = { type: 'header', key: month, month, rowCount: 0, isFirst: items.length === 0 };
            items.push(header);
        } else {
            items[items.length - 1].isLast = false;
        }
        header.rowCount += 1;
        items.push({ type: 'row', key: application.id, application, isFirst, isLast: true });
    });
    return items;
}

/** Names the empty state of a list that has no rows. The first match wins. */
export function getEmptyStateName({ loadStatus, segment, segmentCounts, query }) {
    if (loadStatus !== 'loaded') {
        return 'not_loaded';
    }
    if (segment === 'archived' && segmentCounts.archived === 0) {
        return 'no_archived';
    }
    if (segmentCounts.active + segmentCounts.archived === 0) {
        return 'no_applications';
    }
    if (segment === 'active' && segmentCounts.active === 0) {
        return 'no_active';
    }
    return getSearchTerms(query).length > 0 ? 'no_search_match' : 'no_filter_match';
}

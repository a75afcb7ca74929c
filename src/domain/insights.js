import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { addCalendarDays, countDaysBetween, parseCalendarDate, toCalendarDate } from '../utils/dates';

const WEEK_COUNT = 8;
const DAYS_PER_WEEK = 7;

function countWithPastStatus(applications, statuses) {
    return applications.filter(({ statusHistory }) =>
        statusHistory.some(({ status }) => statuses.includes(status)),
    ).length;
}

function getMedian(numbers) {
    if (numbers.length === 0) {
        return null;
    }
    const sortedNumbers = [...numbers].sort((first, second) => first - second);
    const middleIndex = (sortedNumbers.length - 1) / 2;
    return (sortedNumbers[Math.floor(middleIndex)] + sortedNumbers[Math.ceil(middleIndex)]) / 2;
}

/** The reply date of an application created in a later status is unknown, so it has no wait. */
function getWaitDayCounts(applications) {
    return applications
        .filter(({ statusHistory }) => statusHistory[0].status === 'applied' && statusHistory.length > 1)
        .map(({ dateApplied, statusHistory }) =>
            Math.max(0, countDaysBetween(dateApplied, toCalendarDate(statusHistory[1].changedAt))),
        );
}

/** Counts applications per Monday-to-Sunday week, oldest first, ending with the week of `today`. */
function countPerWeek(applications, today) {
    const currentWeekStart = toCalendarDate(startOfISOWeek(parseCalendarDate(today)));
    return Array.from({ length: WEEK_COUNT }, (_, weekIndex) => {
        const startDate = addCalendarDays(currentWeekStart, (weekIndex + 1 - WEEK_COUNT) * DAYS_PER_WEEK);
        const endDate = addCalendarDays(startDate, DAYS_PER_WEEK);
        const matches = applications.filter(
            ({ dateApplied }) => dateApplied >= startDate && dateApplied < endDate,
        );
        return { startDate, count: matches.length };
    });
}

/** A figure that has no data is null. */
export function computeInsights(applications, today) {
    const totalCount = applications.length;
    const getPercent = count => (totalCount === 0 ? null : Math.round((count * 100) / totalCount));
    const createStage = (status, count) => ({ status, count, percent: getPercent(count) });
    return {
        totalCount,
        heardBackPercent: getPercent(countWithPastStatus(applications, ['interview', 'offer', 'declined'])),
        medianWaitDays: getMedian(getWaitDayCounts(applications)),
        weeks: countPerWeek(applications, today),
        stages: [
            createStage('applied', totalCount),
            // An offer is past the interview stage, also when no interview was recorded.
            createStage('interview', countWithPastStatus(applications, ['interview', 'offer'])),
            createStage('offer', countWithPastStatus(applications, ['offer'])),
            createStage('declined', countWithPastStatus(applications, ['declined'])),
        ],
    };
}

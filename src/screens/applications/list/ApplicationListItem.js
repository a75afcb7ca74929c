import { memo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { ApplicationRow } from '../../../components/applications/ApplicationRow';
import { GroupCell } from '../../../components/common';
import { selectSelectedIdSet } from '../../../store/selectors/listSelectors';
import { selectDisplayState, selectNextReminder } from '../../../store/selectors/reminderSelectors';
import { selectIsSelecting } from '../../../store/slices/applicationListSlice';
import { selectToday } from '../../../store/slices/clockSlice';
import { formatTimestamp } from '../../../utils/dateLabels';

function selectRowState(state, applicationId) {
    const reminder = selectNextReminder(state, applicationId);
    return {
        fireAt: reminder?.fireAt,
        today: selectToday(state),
        canAlert: reminder !== undefined && selectDisplayState(state, reminder) === 'pending',
        isSelecting: selectIsSelecting(state),
        isSelected: selectSelectedIdSet(state).has(applicationId),
    };
}

/** Subscribes to its own record's state, so that a change to another record does not render it. */
export const ApplicationListItem = memo(function ApplicationListItem({
    application,
    isFirst,
    isLast,
    ...rowProps
}) {
    const { fireAt, today, ...rowState } = useSelector(
        state => selectRowState(state, application.id),
        shallowEqual,
    );
    return (
        <GroupCell isFirst={isFirst} isLast={isLast}>
            <ApplicationRow
                application={application}
                reminderTime={fireAt && formatTimestamp(fireAt, today)}
                {...rowState}
                {...rowProps}
            />
        </GroupCell>
    );
});

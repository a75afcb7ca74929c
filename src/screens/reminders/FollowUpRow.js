import { useSelector } from 'react-redux';
import { CompanyAvatar } from '../../components/applications/CompanyAvatar';
import { ListRow } from '../../components/common';
import { ReminderStateChip } from '../../components/reminders/ReminderStateChip';
import { selectApplication } from '../../store/selectors/documentSelectors';
import { selectDisplayState } from '../../store/selectors/reminderSelectors';
import { joinWithDots, preventLineBreaks } from '../../utils/text';

export function FollowUpRow({ reminder, time, hasAvatar, onPress }) {
    const company = useSelector(state => selectApplication(state, reminder.applicationId)?.company ?? '');
    const displayState = useSelector(state => selectDisplayState(state, reminder));
    return (
        <ListRow
            leading={hasAvatar && <CompanyAvatar company={company} />}
            title={reminder.message}
            titleLineCount={2}
            subtitle={joinWithDots([company, preventLineBreaks(time)])}
            // The section's title already says "Past".
            trailing={<ReminderStateChip displayState={displayState === 'past' ? 'pending' : displayState} />}
            onPress={onPress}
        />
    );
}

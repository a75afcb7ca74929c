import { useDispatch, useSelector } from 'react-redux';
import { BottomSheet, OptionList } from '../../components/common';
import { STATUS_LABELS } from '../../config/labels';
import { STATUSES } from '../../domain/constants';
import { selectApplicationsById } from '../../store/selectors/documentSelectors';
import { setApplicationsStatus } from '../../store/thunks/applicationThunks';
import { STATUS_TONES } from '../../theme';
import { formatCount } from '../../utils/text';

function describeMove(applications, status) {
    const changingApplications = applications.filter(application => application.status !== status);
    if (status === 'declined') {
        return changingApplications.some(application => !application.archived)
            ? 'Moves to Archived'
            : undefined;
    }
    return changingApplications.some(application => application.archivedReason === 'auto_declined')
        ? 'Moves to Active'
        : undefined;
}

export function ApplicationStatusScreen({ navigation, route }) {
    const { applicationIds } = route.params;
    const dispatch = useDispatch();
    const applicationsById = useSelector(selectApplicationsById);
    const applications = applicationIds.map(id => applicationsById.get(id)).filter(Boolean);
    const sharedStatus = STATUSES.find(status =>
        applications.every(application => application.status === status),
    );
    const subtitle =
        applications.length === 1
            ? `${applications[0].title} at ${applications[0].company}`
            : formatCount(applications.length, 'application');
    const options = STATUSES.map(status => ({
        value: status,
        label: STATUS_LABELS[status],
        tone: STATUS_TONES[status],
        hint: describeMove(applications, status),
    }));

    function handleStatusSelect(status) {
        navigation.goBack();
        dispatch(setApplicationsStatus(applicationIds, status));
    }

    return (
        <BottomSheet title="Change status" subtitle={subtitle}>
            <OptionList options={options} selectedValue={sharedStatus} onSelect={handleStatusSelect} />
        </BottomSheet>
    );
}

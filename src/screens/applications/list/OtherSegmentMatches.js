import { useDispatch, useSelector } from 'react-redux';
import { ListRow, Section } from '../../../components/common';
import { SEGMENT_LABELS } from '../../../config/labels';
import { selectOtherSegment, selectOtherSegmentMatchCount } from '../../../store/selectors/listSelectors';
import { updatePreferences } from '../../../store/thunks/preferenceThunks';
import { formatNumber } from '../../../utils/text';

export function OtherSegmentMatches() {
    const dispatch = useDispatch();
    const otherSegment = useSelector(selectOtherSegment);
    const matchCount = useSelector(selectOtherSegmentMatchCount);
    if (matchCount === 0) {
        return null;
    }
    return (
        <Section>
            <ListRow
                icon={otherSegment === 'archived' ? 'archive' : 'briefcase'}
                title={`${formatNumber(matchCount)} more in ${SEGMENT_LABELS[otherSegment]}`}
                trailingIcon="chevron-right"
                onPress={() => dispatch(updatePreferences({ lastSegment: otherSegment }))}
            />
        </Section>
    );
}

import { useDispatch } from 'react-redux';
import { BottomSheet, OptionList } from '../../components/common';
import { STATUS_MAPPING_LABELS, getStatusWordLabel } from '../../config/importLabels';
import { STATUS_MAPPINGS } from '../../domain/csv/statusWords';
import { statusWordMapped } from '../../store/slices/spreadsheetImportSlice';
import { STATUS_TONES } from '../../theme';
import { formatCount, joinWithDots } from '../../utils/text';

const OPTIONS = STATUS_MAPPINGS.map(mapping => ({
    value: mapping,
    label: STATUS_MAPPING_LABELS[mapping],
    tone: STATUS_TONES[mapping] ?? 'neutral',
}));

/** Chooses the mapping of the status word `route.params.word`. */
export function ImportStatusScreen({ navigation, route }) {
    const { word } = route.params;
    const dispatch = useDispatch();

    function handleMappingSelect(mapping) {
        dispatch(statusWordMapped({ statusKey: word.key, mapping }));
        navigation.goBack();
    }

    return (
        <BottomSheet
            title="Import as"
            subtitle={joinWithDots([getStatusWordLabel(word), formatCount(word.rowCount, 'row')])}
        >
            <OptionList options={OPTIONS} selectedValue={word.mapping} onSelect={handleMappingSelect} />
        </BottomSheet>
    );
}

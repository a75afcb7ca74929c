import { useDispatch, useSelector } from 'react-redux';
import { BottomSheet, OptionList } from '../../components/common';
import { IMPORT_FIELD_LABELS } from '../../config/importLabels';
import { columnAssigned, selectSpreadsheetImport } from '../../store/slices/spreadsheetImportSlice';
import { collapseWhitespace, truncateText } from '../../utils/text';

const MAX_EXAMPLE_LENGTH = 60;

function findExampleCell(rows, columnIndex) {
    const cell = rows.find(row => row.cells[columnIndex])?.cells[columnIndex];
    return cell ? truncateText(collapseWhitespace(cell), MAX_EXAMPLE_LENGTH) : 'Empty';
}

/** Chooses the column of `route.params.field`. */
export function ImportColumnScreen({ navigation, route }) {
    const { field } = route.params;
    const dispatch = useDispatch();
    const { table, options } = useSelector(selectSpreadsheetImport);
    const columnOptions = table.headers.map((header, columnIndex) => ({
        value: columnIndex,
        label: header,
        subtitle: findExampleCell(table.rows, columnIndex),
    }));

    function handleColumnSelect(columnIndex) {
        dispatch(columnAssigned({ field, columnIndex }));
        navigation.goBack();
    }

    return (
        <BottomSheet title={IMPORT_FIELD_LABELS[field]} subtitle="Choose the column that holds it">
            <OptionList
                options={[...columnOptions, { value: null, label: 'None' }]}
                selectedValue={options.columnIndexes[field]}
                onSelect={handleColumnSelect}
            />
        </BottomSheet>
    );
}

import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Banner, FigureStrip } from '../../components/common';
import { ColumnMatches } from '../../components/import/ColumnMatches';
import { DateOrderQuestion, InvalidDatesSwitch } from '../../components/import/DateQuestions';
import { IMPORT_FIELD_LABELS } from '../../config/importLabels';
import { ROUTES } from '../../config/routeNames';
import { dateOptionsChanged } from '../../store/slices/spreadsheetImportSlice';
import { SPACING } from '../../theme';
import { formatList, formatNumber } from '../../utils/text';

/** The counts of an import, and the choices that change them. */
export function ImportSummary({ spreadsheetImport: { fileName, table, options }, plan }) {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const hasMissingFields = plan.missingFields.length > 0;
    const formatRowCount = rows =>
        hasMissingFields || plan.needsDateOrder ? null : formatNumber(rows.length);
    const figures = [
        { label: 'Ready', value: formatRowCount(plan.readyFields) },
        { label: 'Already here', value: formatRowCount(plan.duplicateRows) },
        { label: 'Skipped', value: formatRowCount(plan.skippedRows) },
    ];
    return (
        <>
            <FigureStrip figures={figures} />
            {hasMissingFields && (
                <Banner
                    tone="warning"
                    icon="columns"
                    title="Match your columns"
                    message={`Choose the column for ${formatList(plan.missingFields.map(field => IMPORT_FIELD_LABELS[field]))} below.`}
                    style={styles.banner}
                />
            )}
            {plan.ambiguousDate && (
                <DateOrderQuestion
                    ambiguousDate={plan.ambiguousDate}
                    dateOrder={options.dateOrder}
                    onSelect={dateOrder => dispatch(dateOptionsChanged({ dateOrder }))}
                />
            )}
            <ColumnMatches
                fileName={fileName}
                headers={table.headers}
                columnIndexes={options.columnIndexes}
                extraHeaders={plan.extraHeaders}
                onEdit={field => navigation.navigate(ROUTES.importColumn, { field })}
            />
            {plan.invalidDateCount > 0 && (
                <InvalidDatesSwitch
                    rowCount={plan.invalidDateCount}
                    isOn={options.usesTodayForInvalidDates}
                    onChange={usesTodayForInvalidDates =>
                        dispatch(dateOptionsChanged({ usesTodayForInvalidDates }))
                    }
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    banner: { marginTop: SPACING.lg },
});

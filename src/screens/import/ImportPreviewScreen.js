import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button, Page, ProgressDialog, StackHeader, VirtualizedSections } from '../../components/common';
import {
    DuplicateRow,
    SkippedRow,
    StatusWordRow,
    TruncatedValueRow,
} from '../../components/import/ImportRows';
import { ROUTES } from '../../config/routeNames';
import { selectImportPlan } from '../../store/selectors/documentSelectors';
import { importClosed, selectSpreadsheetImport } from '../../store/slices/spreadsheetImportSlice';
import { importApplications } from '../../store/thunks/spreadsheetThunks';
import { formatCount } from '../../utils/text';
import { waitForPaint } from '../../utils/waitForPaint';
import { ImportSummary } from './ImportSummary';

function getButtonLabel(plan) {
    if (plan.missingFields.length > 0) {
        return 'Match your columns first';
    }
    if (plan.needsDateOrder) {
        return 'Choose a date order first';
    }
    return plan.readyFields.length === 0
        ? 'Nothing to import'
        : `Import ${formatCount(plan.readyFields.length, 'application')}`;
}

export function ImportPreviewScreen({ navigation }) {
    const dispatch = useDispatch();
    const spreadsheetImport = useSelector(selectSpreadsheetImport);
    const plan = useSelector(selectImportPlan);
    const [isImporting, setIsImporting] = useState(false);

    useEffect(() => () => dispatch(importClosed()), [dispatch]);

    async function confirmImport() {
        setIsImporting(true);
        await waitForPaint();
        const hasImported = await dispatch(importApplications());
        setIsImporting(false);
        if (hasImported) {
            navigation.popTo(ROUTES.tabs, { screen: ROUTES.applications });
        }
    }

    const header = <StackHeader title="Import" onBack={navigation.goBack} />;
    if (plan === null) {
        return <Page header={header} />;
    }

    const sections = [
        {
            title: 'Statuses',
            rows: plan.statusWords,
            renderRow: word => (
                <StatusWordRow
                    word={word}
                    onPress={() => navigation.navigate(ROUTES.importStatus, { word })}
                />
            ),
        },
        { title: 'Skipped rows', rows: plan.skippedRows, renderRow: row => <SkippedRow row={row} /> },
        {
            title: 'Shortened to fit',
            rows: plan.truncatedValues,
            renderRow: row => <TruncatedValueRow row={row} />,
        },
        { title: 'Already here', rows: plan.duplicateRows, renderRow: row => <DuplicateRow row={row} /> },
    ];
    return (
        <Page
            header={header}
            footer={
                <Button
                    label={getButtonLabel(plan)}
                    disabled={plan.readyFields.length === 0}
                    onPress={confirmImport}
                />
            }
        >
            <VirtualizedSections
                sections={sections}
                header={<ImportSummary spreadsheetImport={spreadsheetImport} plan={plan} />}
            />
            {isImporting && <ProgressDialog title="Importing…" />}
        </Page>
    );
}

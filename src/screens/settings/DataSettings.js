import { useSelector } from 'react-redux';
import { ListRow, Section } from '../../components/common';
import { FileTaskDialogs } from '../../components/settings/FileTaskDialogs';
import { useFileTasks } from '../../hooks/useFileTasks';
import { selectToday } from '../../store/slices/clockSlice';
import { selectLastBackupAt } from '../../store/slices/preferencesSlice';
import { formatShortDate } from '../../utils/dateLabels';

export function DataSettings() {
    const today = useSelector(selectToday);
    const lastBackupAt = useSelector(selectLastBackupAt);
    const { startBackup, startRestore, startImport, startExport, dialogProps } = useFileTasks();
    const backupStatus = lastBackupAt
        ? `Last saved ${formatShortDate(new Date(lastBackupAt), today)}`
        : 'No backup saved yet';
    const rows = [
        { icon: 'save', title: 'Save a backup', subtitle: backupStatus, onPress: startBackup },
        { icon: 'rotate-ccw', title: 'Restore a backup', onPress: startRestore },
        { icon: 'download', title: 'Import from a spreadsheet', onPress: startImport },
        { icon: 'upload', title: 'Export to a spreadsheet', onPress: startExport },
    ];
    return (
        <>
            <Section title="Your data" footnote="Everything stays on this phone. No account, no tracking.">
                {rows.map(row => (
                    <ListRow key={row.title} trailingIcon="chevron-right" {...row} />
                ))}
            </Section>
            <FileTaskDialogs {...dialogProps} />
        </>
    );
}

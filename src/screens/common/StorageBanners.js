import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/common';
import { FileTaskDialogs } from '../../components/settings/FileTaskDialogs';
import { RECORD_NOUNS } from '../../config/labels';
import { DOCUMENT_NAMES } from '../../domain/documentSchemas';
import { useFileTasks } from '../../hooks/useFileTasks';
import {
    recoveryNoticeDismissed,
    selectLoadStatuses,
    selectRecoveredNames,
} from '../../store/slices/storageSlice';
import { retryLoadingDocuments } from '../../store/thunks/storageThunks';
import { SPACING } from '../../theme';
import { formatList } from '../../utils/text';

function formatDocumentNames(documentNames) {
    return formatList(documentNames.map(name => `${RECORD_NOUNS[name]}s`));
}

/** Reports damaged and unread documents, except `ownDocumentName`, which the screen reports with NotLoadedState. */
export function StorageBanners({ ownDocumentName }) {
    const dispatch = useDispatch();
    const loadStatuses = useSelector(selectLoadStatuses);
    const recoveredNames = useSelector(selectRecoveredNames);
    const { startRestore, dialogProps } = useFileTasks();

    const findUnreportedNames = loadStatus =>
        loadStatuses[ownDocumentName] === loadStatus
            ? []
            : DOCUMENT_NAMES.filter(name => loadStatuses[name] === loadStatus);
    const failedNames = findUnreportedNames('read_failed');
    const newerNames = findUnreportedNames('newer_version');
    return (
        <>
            {failedNames.length > 0 && (
                <Banner
                    tone="error"
                    icon="alert-circle"
                    title={`Couldn't load your ${formatDocumentNames(failedNames)}`}
                    message="Nothing has been changed or deleted."
                    actions={[{ label: 'Try again', onPress: () => dispatch(retryLoadingDocuments()) }]}
                    style={styles.banner}
                />
            )}
            {newerNames.length > 0 && (
                <Banner
                    tone="warning"
                    icon="arrow-up-circle"
                    title="Update Offerbound"
                    message={`Your ${formatDocumentNames(newerNames)} were saved by a newer version.`}
                    style={styles.banner}
                />
            )}
            {recoveredNames.length > 0 && (
                <Banner
                    tone="warning"
                    icon="alert-triangle"
                    title={`Some of your ${formatDocumentNames(recoveredNames)} were damaged`}
                    message="What couldn't be read is set aside on this phone and included in your backups."
                    actions={[
                        { label: 'Restore a backup', onPress: startRestore },
                        { label: 'Dismiss', onPress: () => dispatch(recoveryNoticeDismissed()) },
                    ]}
                    style={styles.banner}
                />
            )}
            <FileTaskDialogs {...dialogProps} />
        </>
    );
}

const styles = StyleSheet.create({
    banner: { marginTop: SPACING.md },
});

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { displayName } from '../../../app.json';
import { version } from '../../../package.json';
import { AppText, ListRow, Page, PageScrollView, Section, StackHeader } from '../../components/common';
import { DeleteAllDialog } from '../../components/settings/DeleteAllDialog';
import { ListModePicker } from '../../components/settings/ListModePicker';
import { ROUTES } from '../../config/routeNames';
import { selectDataSummary } from '../../store/selectors/documentSelectors';
import { selectListMode } from '../../store/slices/preferencesSlice';
import { updatePreferences } from '../../store/thunks/preferenceThunks';
import { deleteAllData } from '../../store/thunks/storageThunks';
import { SPACING } from '../../theme';
import { DataSettings } from './DataSettings';
import { NotificationSettings } from './NotificationSettings';

export function SettingsScreen({ navigation }) {
    const dispatch = useDispatch();
    const listMode = useSelector(selectListMode);
    const dataSummary = useSelector(selectDataSummary);
    const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

    async function confirmDelete() {
        await dispatch(deleteAllData());
        setIsConfirmingDelete(false);
        navigation.popTo(ROUTES.tabs);
    }

    return (
        <Page header={<StackHeader title="Settings" onBack={navigation.goBack} />}>
            <PageScrollView>
                <Section title="List display">
                    <ListModePicker
                        selectedMode={listMode}
                        onSelect={mode => dispatch(updatePreferences({ listMode: mode }))}
                    />
                </Section>
                <NotificationSettings />
                <DataSettings />
                <Section>
                    <ListRow
                        icon="trash-2"
                        title="Delete all data"
                        isDestructive
                        onPress={() => setIsConfirmingDelete(true)}
                    />
                </Section>
                <AppText variant="caption" color="onSurfaceMuted" isCentered style={styles.version}>
                    {`${displayName} ${version}`}
                </AppText>
            </PageScrollView>
            {isConfirmingDelete && (
                <DeleteAllDialog
                    dataSummary={dataSummary}
                    onConfirm={confirmDelete}
                    onCancel={() => setIsConfirmingDelete(false)}
                />
            )}
        </Page>
    );
}

const styles = StyleSheet.create({
    version: { marginTop: SPACING.lg },
});

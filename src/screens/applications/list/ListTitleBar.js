import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText, IconButton, TabHeader, TextButton } from '../../../components/common';
import { ROUTES } from '../../../config/routeNames';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import {
    selectSelectedApplications,
    selectVisibleApplications,
} from '../../../store/selectors/listSelectors';
import { selectHasReminderToday } from '../../../store/selectors/reminderSelectors';
import {
    selectIsSelecting,
    selectionEnded,
    selectionReplaced,
} from '../../../store/slices/applicationListSlice';
import { SIZES, SPACING } from '../../../theme';
import { formatNumber } from '../../../utils/text';

function BrowseTitleBar() {
    const navigation = useNavigation();
    const hasReminderToday = useSelector(selectHasReminderToday);
    return (
        <TabHeader title="Applications">
            <IconButton
                icon="bell"
                label="Follow-ups"
                dotDescription={hasReminderToday ? 'A reminder is due today' : undefined}
                onPress={() => navigation.navigate(ROUTES.followUps)}
            />
            <IconButton
                icon="bar-chart-2"
                label="Insights"
                onPress={() => navigation.navigate(ROUTES.insights)}
            />
            <IconButton
                icon="settings"
                label="Settings"
                onPress={() => navigation.navigate(ROUTES.settings)}
                style={styles.lastButton}
            />
        </TabHeader>
    );
}

function SelectionTitleBar() {
    const dispatch = useDispatch();
    const visibleApplications = useSelector(selectVisibleApplications);
    const selectedCount = useSelector(selectSelectedApplications).length;
    const title = `${formatNumber(selectedCount)} selected`;
    useAnnouncement(title);
    return (
        <View style={styles.selectionBar}>
            <IconButton
                icon="x"
                label="Cancel selection"
                onPress={() => dispatch(selectionEnded())}
                style={styles.firstButton}
            />
            <AppText role="heading" variant="heading" isDense style={styles.selectionTitle}>
                {title}
            </AppText>
            {selectedCount > 0 && selectedCount === visibleApplications.length ? (
                <TextButton label="Deselect all" onPress={() => dispatch(selectionReplaced([]))} />
            ) : (
                <TextButton
                    label="Select all"
                    onPress={() => dispatch(selectionReplaced(visibleApplications.map(({ id }) => id)))}
                />
            )}
        </View>
    );
}

export function ListTitleBar() {
    return useSelector(selectIsSelecting) ? <SelectionTitleBar /> : <BrowseTitleBar />;
}

const styles = StyleSheet.create({
    selectionBar: { minHeight: SIZES.header, flexDirection: 'row', alignItems: 'center' },
    selectionTitle: { flex: 1 },
    firstButton: { marginLeft: -SPACING.md },
    lastButton: { marginRight: -SPACING.md },
});

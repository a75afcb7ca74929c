import { Pressable } from 'react-native-gesture-handler';
import { ARCHIVE_REASON_LABELS, STATUS_LABELS } from '../../config/labels';
import { SPACING, createStyleHook } from '../../theme';
import { getAccessibilityActionProps } from '../../utils/accessibilityActions';
import { formatFullDate } from '../../utils/dateLabels';
import { parseCalendarDate } from '../../utils/dates';
import { CompactRowContent } from './CompactRowContent';
import { FullRowContent } from './FullRowContent';
import { StatusChipTarget } from './StatusChipTarget';
import { SwipeableRow } from './SwipeableRow';

const LONG_PRESS_DELAY_MS = 400;

function describeRow({ title, company, status, dateApplied, archivedReason }, reminderTime, canAlert) {
    return [
        `${title} at ${company}`,
        STATUS_LABELS[status],
        `applied ${formatFullDate(parseCalendarDate(dateApplied))}`,
        reminderTime && `reminder ${reminderTime}${canAlert ? '' : " can't alert you"}`,
        ARCHIVE_REASON_LABELS[archivedReason],
    ]
        .filter(Boolean)
        .join(', ');
}

/** One application in either list mode. Each of `handlers` receives the application. */
export function ApplicationRow({
    application,
    listMode,
    reminderTime,
    canAlert,
    isSelecting,
    isSelected,
    swipeGroup,
    handlers,
}) {
    const styles = useStyles();
    const RowContent = listMode === 'compact' ? CompactRowContent : FullRowContent;

    const toggleSelection = () => handlers.onToggleSelection(application);
    const changeStatus = () => handlers.onChangeStatus(application);
    const handlePress = isSelecting ? toggleSelection : () => handlers.onOpen(application);
    const swipeActions = [
        {
            name: application.archived ? 'unarchive' : 'archive',
            label: application.archived ? 'Unarchive' : 'Archive',
            icon: 'archive',
            onPress: () => handlers.onToggleArchive(application),
        },
        {
            name: 'delete',
            label: 'Delete',
            icon: 'trash-2',
            isDestructive: true,
            onPress: () => handlers.onDelete(application),
        },
    ];
    const browseActions = [
        ...swipeActions,
        { name: 'changeStatus', label: 'Change status', onPress: changeStatus },
        { name: 'select', label: 'Select', onPress: toggleSelection },
    ];
    const actions = [{ name: 'activate', onPress: handlePress }, ...(isSelecting ? [] : browseActions)];

    // Gesture handler's Pressable is a native button, which takes `accessibility` props and not their `aria` aliases.
    return (
        <SwipeableRow
            recordId={application.id}
            swipeGroup={swipeGroup}
            actions={swipeActions}
            isEnabled={!isSelecting}
        >
            <Pressable
                testID="application-row"
                accessibilityRole="button"
                accessibilityLabel={describeRow(application, reminderTime, canAlert)}
                accessibilityState={{ selected: isSelected }}
                {...getAccessibilityActionProps(actions)}
                delayLongPress={LONG_PRESS_DELAY_MS}
                onPress={handlePress}
                onLongPress={toggleSelection}
                style={({ pressed }) => [
                    styles.row,
                    pressed && styles.pressedRow,
                    isSelected && styles.selectedRow,
                ]}
            >
                <RowContent
                    application={application}
                    reminderTime={reminderTime}
                    canAlert={canAlert}
                    isSelecting={isSelecting}
                    isSelected={isSelected}
                />
            </Pressable>
            {!isSelecting && <StatusChipTarget title={application.title} onPress={changeStatus} />}
        </SwipeableRow>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    row: {
        paddingHorizontal: SPACING.row,
        backgroundColor: colors.surface,
    },
    pressedRow: { backgroundColor: colors.surfacePressed },
    selectedRow: { backgroundColor: colors.primaryContainer },
}));

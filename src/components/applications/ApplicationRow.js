import { Pressable } from 'react-native';
import { ARCHIVE_REASON_LABELS, STATUS_LABELS } from '../../config/labels';
import { useRowSwipe } from '../../hooks/useRowSwipe';
import { SPACING, createStyleHook } from '../../theme';
import { getAccessibilityActionProps } from '../../utils/accessibilityActions';
import { formatFullDate } from '../../utils/dateLabels';
import { parseCalendarDate } from '../../utils/dates';
import { CompactRowContent } from './CompactRowContent';
import { FullRowContent } from './FullRowContent';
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
    isNarrow,
    swipeGroup,
    handlers,
}) {
    const styles = useStyles();
    const swipe = useRowSwipe(swipeGroup, application.id);
    const RowContent = listMode === 'compact' ? CompactRowContent : FullRowContent;

    const toggleSelection = () => handlers.onToggleSelection(application);
    const changeStatus = () => handlers.onChangeStatus(application);
    const longPressProps = { delayLongPress: LONG_PRESS_DELAY_MS, onLongPress: toggleSelection };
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
    const accessibilityActions = [
        ...swipeActions,
        { name: 'changeStatus', label: 'Change status', onPress: changeStatus },
        { name: 'select', label: 'Select', onPress: toggleSelection },
    ];

    return (
        <SwipeableRow swipe={swipe} actions={swipeActions}>
            <Pressable
                testID="application-row"
                role="button"
                aria-label={describeRow(application, reminderTime, canAlert)}
                aria-selected={isSelected}
                {...getAccessibilityActionProps(isSelecting ? [] : accessibilityActions)}
                disabled={swipe.isSwiped}
                onPress={isSelecting ? toggleSelection : () => handlers.onOpen(application)}
                {...longPressProps}
                style={({ pressed }) => [
                    styles.row,
                    pressed && !swipe.isSwiped && styles.pressedRow,
                    isSelected && styles.selectedRow,
                ]}
            >
                <RowContent
                    application={application}
                    reminderTime={reminderTime}
                    canAlert={canAlert}
                    isSelecting={isSelecting}
                    isSelected={isSelected}
                    isNarrow={isNarrow}
                    chipPressProps={{
                        ...longPressProps,
                        onPress: isSelecting ? toggleSelection : changeStatus,
                    }}
                />
            </Pressable>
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

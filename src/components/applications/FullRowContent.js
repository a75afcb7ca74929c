import { StyleSheet, View } from 'react-native';
import { ARCHIVE_REASON_LABELS } from '../../config/labels';
import { SPACING } from '../../theme';
import { formatDayAndMonth } from '../../utils/dateLabels';
import { parseCalendarDate } from '../../utils/dates';
import { collapseWhitespace, truncateText } from '../../utils/text';
import { AppText, Icon, SelectionMark } from '../common';
import { CompanyAvatar } from './CompanyAvatar';
import { StatusChipButton } from './StatusChipButton';

// More than two lines hold. Laying out the rest of a long note would be wasted work.
const MAX_NOTES_PREVIEW_LENGTH = 240;

function FootnoteLine({ icon, color, tone, text }) {
    return (
        <View style={styles.footnote}>
            <Icon name={icon} size={13} color={color} tone={tone} />
            <AppText variant="caption" weight="medium" color={color} tone={tone} style={styles.shrinkingText}>
                {text}
            </AppText>
        </View>
    );
}

/** The month header gives the year. On a narrow screen the chip moves down, to leave the title its line. */
export function FullRowContent({
    application,
    reminderTime,
    canAlert,
    isSelecting,
    isSelected,
    isNarrow,
    chipPressProps,
}) {
    const { title, company, dateApplied, status, notes, archivedReason } = application;
    const notesPreview = truncateText(collapseWhitespace(notes), MAX_NOTES_PREVIEW_LENGTH);
    const statusChip = (
        <StatusChipButton status={status} hasDot hasChevron={!isSelecting} pressProps={chipPressProps} />
    );
    return (
        <View style={styles.row}>
            <View style={styles.avatar}>
                {isSelecting ? (
                    <SelectionMark isSelected={isSelected} />
                ) : (
                    <CompanyAvatar company={company} />
                )}
            </View>
            <View style={styles.body}>
                <View style={styles.titleLine}>
                    <AppText weight="semiBold" numberOfLines={2} style={styles.title}>
                        {title}
                    </AppText>
                    {!isNarrow && statusChip}
                </View>
                <View style={styles.companyLine}>
                    <AppText
                        variant="secondary"
                        color="onSurfaceVariant"
                        numberOfLines={1}
                        style={styles.shrinkingText}
                    >
                        {company}
                    </AppText>
                    <AppText variant="secondary" color="onSurfaceVariant">
                        {`· ${formatDayAndMonth(parseCalendarDate(dateApplied))}`}
                    </AppText>
                </View>
                {notesPreview !== '' && (
                    <AppText
                        variant="secondary"
                        color="onSurfaceMuted"
                        numberOfLines={2}
                        style={styles.notes}
                    >
                        {notesPreview}
                    </AppText>
                )}
                {(isNarrow || reminderTime || archivedReason) && (
                    <View style={styles.footer}>
                        {isNarrow && statusChip}
                        {reminderTime && (
                            <FootnoteLine
                                icon={canAlert ? 'bell' : 'bell-off'}
                                color="primary"
                                tone={canAlert ? undefined : 'warning'}
                                text={reminderTime}
                            />
                        )}
                        {archivedReason && (
                            <FootnoteLine
                                icon="archive"
                                color="onSurfaceMuted"
                                text={ARCHIVE_REASON_LABELS[archivedReason]}
                            />
                        )}
                    </View>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.md },
    avatar: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', marginTop: SPACING.md },
    body: { flex: 1, paddingVertical: SPACING.md },
    titleLine: { zIndex: 1, flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
    title: { flex: 1, paddingTop: 1 },
    companyLine: { flexDirection: 'row', gap: SPACING.xs },
    shrinkingText: { flexShrink: 1 },
    notes: { marginTop: SPACING.xs },
    footer: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: SPACING.md,
        rowGap: 6,
        marginTop: 6,
    },
    footnote: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 5 },
});

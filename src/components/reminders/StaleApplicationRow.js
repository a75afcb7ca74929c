import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { countDaysBetween } from '../../utils/dates';
import { formatCount, joinWithDots } from '../../utils/text';
import { CompanyAvatar } from '../applications/CompanyAvatar';
import { IconButton, ListRow } from '../common';

export function StaleApplicationRow({
    application: { title, company, dateApplied },
    today,
    hasAvatar,
    onOpen,
    onAddReminder,
    onArchive,
}) {
    const name = `${title} at ${company}`;
    return (
        <View style={styles.row}>
            <ListRow
                leading={hasAvatar && <CompanyAvatar company={company} />}
                title={title}
                titleLineCount={2}
                subtitle={joinWithDots([company, formatCount(countDaysBetween(dateApplied, today), 'day')])}
                onPress={onOpen}
                style={styles.summary}
            />
            <IconButton
                icon="bell"
                label={`Add reminder for ${name}`}
                size={19}
                color="onSurfaceVariant"
                onPress={onAddReminder}
            />
            <IconButton
                icon="archive"
                label={`Archive ${name}`}
                size={19}
                color="onSurfaceVariant"
                onPress={onArchive}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
    summary: { flex: 1, paddingRight: 0 },
});

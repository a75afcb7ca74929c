import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { formatDaysAgo } from '../../utils/dateLabels';
import { joinWithDots, preventLineBreaks } from '../../utils/text';
import { AppText, HeaderExtension } from '../common';
import { CompanyAvatar } from './CompanyAvatar';
import { StatusSelector } from './StatusSelector';

const MAX_LARGE_TITLE_LENGTH = 50;

/** The top of the detail screen. */
export function ApplicationSummary({ application, today, onSelectStatus }) {
    const { title, company, dateApplied, status } = application;
    return (
        <HeaderExtension>
            <View style={styles.summary}>
                <View style={styles.identity}>
                    <CompanyAvatar company={company} size={56} />
                    <View style={styles.titles}>
                        <AppText
                            role="heading"
                            variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'detailTitle'}
                            selectable
                        >
                            {title}
                        </AppText>
                        <AppText color="onSurfaceVariant">
                            {joinWithDots([
                                company,
                                `applied ${preventLineBreaks(formatDaysAgo(dateApplied, today))}`,
                            ])}
                        </AppText>
                    </View>
                </View>
                <StatusSelector selectedStatus={status} onSelect={onSelectStatus} />
            </View>
        </HeaderExtension>
    );
}

const styles = StyleSheet.create({
    summary: { gap: SPACING.row, paddingTop: SPACING.xs, paddingBottom: SPACING.row },
    identity: { flexDirection: 'row', gap: SPACING.row },
    titles: { flex: 1, justifyContent: 'center' },
});

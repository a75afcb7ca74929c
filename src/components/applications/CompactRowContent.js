import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../theme';
import { AppText, SelectionMark } from '../common';
import { StatusChipButton } from './StatusChipButton';

export function CompactRowContent({
    application: { title, company, status },
    isSelecting,
    isSelected,
    isNarrow,
    chipPressProps,
}) {
    // The shorter text keeps its width up to a share of the line, and the longer one takes the rest.
    const isTitleLonger = title.length >= company.length;
    return (
        <View style={styles.row}>
            {isSelecting && <SelectionMark isSelected={isSelected} />}
            <View style={styles.line}>
                <AppText
                    weight="medium"
                    isDense
                    numberOfLines={1}
                    style={[styles.title, isTitleLonger ? styles.longerText : styles.shorterTitle]}
                >
                    {title}
                </AppText>
                <View style={[styles.company, isTitleLonger ? styles.shorterCompany : styles.longerText]}>
                    <AppText variant="secondary" color="onSurfaceVariant" isDense>
                        ·
                    </AppText>
                    <AppText
                        variant="secondary"
                        color="onSurfaceVariant"
                        isDense
                        numberOfLines={1}
                        style={styles.longerText}
                    >
                        {company}
                    </AppText>
                </View>
            </View>
            <StatusChipButton status={status} hasDot={!isNarrow} pressProps={chipPressProps} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: SIZES.control, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    line: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 5 },
    title: { fontSize: 14, lineHeight: 18 },
    company: { flexDirection: 'row', gap: 5 },
    longerText: { flexShrink: 1 },
    shorterTitle: { maxWidth: '58%' },
    shorterCompany: { maxWidth: '44%' },
});

import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { Footnote } from './Footnote';
import { GroupCell } from './GroupCell';
import { SectionHeader } from './SectionHeader';

/** A group of rows, with an optional header above it and a `footnote` below it. `isFlush` removes its top margin. */
export function Section({ title, detail, action, footnote, isFlush, children }) {
    const rows = Children.toArray(children);
    return (
        <View style={!title && !isFlush && styles.untitled}>
            {title && <SectionHeader title={title} detail={detail} action={action} />}
            {rows.map((row, rowIndex) => (
                <GroupCell key={row.key} isFirst={rowIndex === 0} isLast={rowIndex === rows.length - 1}>
                    {row}
                </GroupCell>
            ))}
            {footnote && <Footnote text={footnote} />}
        </View>
    );
}

const styles = StyleSheet.create({
    untitled: { marginTop: SPACING.lg },
});

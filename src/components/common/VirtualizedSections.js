import { FlashList } from '@shopify/flash-list';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { SPACING } from '../../theme';
import { GroupCell } from './GroupCell';
import { SectionHeader } from './SectionHeader';

/** How far beyond the screen a list mounts rows. They render on every change, so it is short. */
export const LIST_DRAW_DISTANCE = 150;

// Keeping the visible rows in position would hide a new first section.
const MAINTAIN_POSITION = { disabled: true };

function flattenSections(sections) {
    return sections
        .filter(section => section.rows.length > 0)
        .flatMap(section => [
            { type: 'header', key: section.title, section },
            ...section.rows.map((row, rowIndex) => ({
                type: section.title,
                key: `${section.title}/${rowIndex}`,
                section,
                row,
                rowIndex,
            })),
        ]);
}

function renderItem({ item: { type, section, row, rowIndex } }) {
    if (type === 'header') {
        return <SectionHeader title={section.title} action={section.action} />;
    }
    return (
        <GroupCell isFirst={rowIndex === 0} isLast={rowIndex === section.rows.length - 1}>
            {section.renderRow(row)}
        </GroupCell>
    );
}

/** A page of groups of any length. `sections` are `{ title, action, rows, renderRow }`; empty ones are left out. */
export function VirtualizedSections({ sections, header, emptyState }) {
    const { insets, pagePadding } = useWindowLayout();
    return (
        <FlashList
            data={flattenSections(sections)}
            renderItem={renderItem}
            keyExtractor={item => item.key}
            getItemType={item => item.type}
            drawDistance={LIST_DRAW_DISTANCE}
            maintainVisibleContentPosition={MAINTAIN_POSITION}
            ListHeaderComponent={header}
            ListEmptyComponent={emptyState}
            contentContainerStyle={{ ...pagePadding, flexGrow: 1, paddingBottom: insets.bottom + SPACING.xl }}
        />
    );
}

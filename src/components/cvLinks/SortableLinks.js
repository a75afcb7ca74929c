import { useState } from 'react';
import Sortable from 'react-native-sortables';
import { ANIMATION_DURATION_MS } from '../../theme';
import { GroupCell } from '../common';
import { CvLinkRow } from './CvLinkRow';

/** `onMove(link, targetIndex)` resolves to whether the order was saved. A drag scrolls `scrollViewRef`. */
export function SortableLinks({ links, scrollViewRef, onOpen, onCopy, onOpenMenu, onMove }) {
    // The grid holds the dragged order itself, so only a new key makes it return to `links`.
    const [gridKey, setGridKey] = useState(0);

    async function handleDragEnd({ fromIndex, toIndex }) {
        if (!(await onMove(links[fromIndex], toIndex))) {
            setGridKey(key => key + 1);
        }
    }

    function renderItem({ item: link, index }) {
        const isFirst = index === 0;
        const isLast = index === links.length - 1;
        return (
            <GroupCell isFirst={isFirst} isLast={isLast}>
                <CvLinkRow
                    link={link}
                    onOpen={() => onOpen(link)}
                    onCopy={() => onCopy(link)}
                    onOpenMenu={() => onOpenMenu(link)}
                    onMoveUp={isFirst ? null : () => onMove(link, index - 1)}
                    onMoveDown={isLast ? null : () => onMove(link, index + 1)}
                />
            </GroupCell>
        );
    }

    return (
        <Sortable.Grid
            key={gridKey}
            data={links}
            renderItem={renderItem}
            scrollableRef={scrollViewRef}
            customHandle
            overDrag="vertical"
            dragActivationDelay={0}
            enableActiveItemSnap={false}
            activeItemScale={1.03}
            inactiveItemOpacity={1}
            activationAnimationDuration={ANIMATION_DURATION_MS}
            dropAnimationDuration={ANIMATION_DURATION_MS}
            itemEntering={null}
            itemExiting={null}
            onDragEnd={handleDragEnd}
        />
    );
}

import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import ReorderableList from 'react-native-reorderable-list';
import { moveLink } from '../../domain/cvLinks';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { SIZES } from '../../theme';
import { ADD_BUTTON_CLEARANCE, Footnote } from '../common';
import { CvLinkRow } from './CvLinkRow';

const DRAGGED_ROW_STYLE = { opacity: 1 };

/** `onMove(link, targetIndex)` resolves once the new order is stored or has failed. */
export function ReorderableLinks({ links, header, onOpen, onCopy, onOpenMenu, onMove }) {
    const { pagePadding } = useWindowLayout();
    // The dropped order is shown during the write. After it, `links` is right whatever the outcome.
    const [droppedLinks, setDroppedLinks] = useState(null);
    // A drag that started after a quick tap had ended would never be released.
    const isPointerDown = useSharedValue(false);
    // Limiting the drag gesture to the handles' column leaves the rest of the list free to scroll.
    const handleColumnWidth = pagePadding.paddingHorizontal + SIZES.touchTarget;
    const panGesture = useMemo(
        () =>
            Gesture.Pan()
                .hitSlop({ left: 0, width: handleColumnWidth })
                .onTouchesDown(() => isPointerDown.set(true))
                .onTouchesUp(() => isPointerDown.set(false))
                .onTouchesCancelled(() => isPointerDown.set(false)),
        [handleColumnWidth, isPointerDown],
    );

    async function handleReorder({ from, to }) {
        setDroppedLinks(moveLink(links, links[from].id, to));
        await onMove(links[from], to);
        setDroppedLinks(null);
    }

    function renderItem({ item: link, index }) {
        return (
            <CvLinkRow
                link={link}
                isFirst={index === 0}
                isLast={index === links.length - 1}
                canStartDrag={() => isPointerDown.get()}
                onOpen={() => onOpen(link)}
                onCopy={() => onCopy(link)}
                onOpenMenu={() => onOpenMenu(link)}
                onMoveBy={offset => onMove(link, index + offset)}
            />
        );
    }

    return (
        <ReorderableList
            data={droppedLinks ?? links}
            renderItem={renderItem}
            keyExtractor={link => link.id}
            panGesture={panGesture}
            cellAnimations={DRAGGED_ROW_STYLE}
            autoscrollThreshold={0.15}
            shouldUpdateActiveItem
            onReorder={handleReorder}
            ListHeaderComponent={header}
            ListFooterComponent={<Footnote text="Tap to open. Hold to copy. Drag the handle to reorder." />}
            contentContainerStyle={{ ...pagePadding, paddingBottom: ADD_BUTTON_CLEARANCE }}
        />
    );
}

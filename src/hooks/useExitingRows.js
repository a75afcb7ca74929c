import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../theme';

// Collapsing more rows than this would mount many more behind them.
const MAX_EXITING_ITEM_COUNT = 10;

/** Returns `displayedItems` with the removed ones flagged, or `items` when the change is not a small removal. */
function flagExitingItems(displayedItems, items) {
    const removedCount = displayedItems.length - items.length;
    if (removedCount <= 0 || removedCount > MAX_EXITING_ITEM_COUNT) {
        return items;
    }
    const exitingItems = [];
    let itemIndex = 0;
    displayedItems.forEach(displayedItem => {
        if (displayedItem.key === items[itemIndex]?.key) {
            // Headers take their new count at once. Rows keep their corners until the gap has closed.
            exitingItems.push(displayedItem.type === 'header' ? items[itemIndex] : displayedItem);
            itemIndex += 1;
        } else {
            exitingItems.push({ ...displayedItem, isExiting: true });
        }
    });
    // Unmatched items mean that the order changed too.
    return itemIndex === items.length ? exitingItems : items;
}

/** Keeps removed `items` in the list, with `isExiting`, while they animate out. A new `viewKey` applies at once. */
export function useExitingRows(items, viewKey) {
    const isMotionReduced = useReducedMotion();
    const [list, setList] = useState({ items, viewKey, displayedItems: items });

    if (list.items !== items || list.viewKey !== viewKey) {
        const shouldAnimate = list.viewKey === viewKey && !isMotionReduced;
        setList({
            items,
            viewKey,
            displayedItems: shouldAnimate ? flagExitingItems(list.displayedItems, items) : items,
        });
    }

    useEffect(() => {
        if (list.displayedItems === list.items) {
            return undefined;
        }
        const timer = setTimeout(
            () => setList({ ...list, displayedItems: list.items }),
            ANIMATION_DURATION_MS,
        );
        return () => clearTimeout(timer);
    }, [list]);

    return list.displayedItems;
}

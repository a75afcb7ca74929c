import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';

/** Decides where the applications list scrolls. The list passes its scroll events to `trackScroll`. */
export function useListScrollPosition({ items, viewKey, listMode, createdApplicationId }) {
    const listRef = useRef(null);
    const firstVisibleIndexRef = useRef(0);
    // FlashList's own animated `scrollToTop` stops when it meets a row that it has not measured.
    function scrollToTop() {
        const list = listRef.current;
        list.scrollToIndex({ index: 0, animated: true, viewOffset: -list.getFirstItemOffset() });
    }
    useScrollToTop(useRef({ scrollToTop }));

    useLayoutEffect(() => {
        firstVisibleIndexRef.current = 0;
        listRef.current.scrollToTop({ animated: false });
    }, [viewKey]);

    // Row heights change with the mode, so the same offset would show other applications.
    useLayoutEffect(() => {
        if (firstVisibleIndexRef.current <= 0) {
            return undefined;
        }
        // The offset keeps a rounding error from making the row above the first visible one.
        const target = { index: firstVisibleIndexRef.current, animated: false, viewOffset: 1 };
        let isCurrent = true;
        // The first scroll uses estimated heights, and Android runs it before the new content is mounted.
        listRef.current.scrollToIndex(target).then(() => isCurrent && listRef.current.scrollToIndex(target));
        return () => {
            isCurrent = false;
        };
    }, [listMode, viewKey]);

    const scrollToApplication = useEffectEvent(applicationId => {
        const index = items.findIndex(item => item.key === applicationId);
        const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
        if (index <= startIndex || index >= endIndex) {
            listRef.current.scrollToIndex({ index, animated: true, viewPosition: 0.5 });
        }
    });

    useEffect(() => {
        if (createdApplicationId) {
            scrollToApplication(createdApplicationId);
        }
    }, [createdApplicationId]);

    function trackScroll() {
        firstVisibleIndexRef.current = listRef.current.getFirstVisibleIndex();
    }

    return { listRef, trackScroll };
}

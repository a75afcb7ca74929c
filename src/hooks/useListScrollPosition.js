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
        const index = firstVisibleIndexRef.current;
        if (index > 0) {
            // Android runs a scroll command before it mounts the taller content, so this waits a frame.
            requestAnimationFrame(() => listRef.current?.scrollToIndex({ index, animated: false }));
        }
    }, [listMode]);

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

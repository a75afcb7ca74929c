import { useLayoutEffect, useMemo, useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { EASE_OUT_TIMING } from '../theme';

/** One row's part in a `useListSwipe`. `recordId` identifies the record that the recycled row shows. */
export function useRowSwipe(swipeGroup, recordId) {
    const translateX = useSharedValue(0);
    // `{ recordId, isTracking }` from the start of a swipe until the row has closed again.
    const [swipe, setSwipe] = useState(null);
    const isSwiped = swipe?.recordId === recordId;
    if (swipe !== null && !isSwiped) {
        setSwipe(null);
    }

    useLayoutEffect(() => (isSwiped ? () => translateX.set(0) : undefined), [isSwiped, translateX]);

    const row = useMemo(() => {
        const endSwipe = () => setSwipe(current => (current?.isTracking ? current : null));
        return {
            startTracking: () => setSwipe({ recordId, isTracking: true }),
            closeRow() {
                setSwipe({ recordId, isTracking: false });
                translateX.set(withTiming(0, EASE_OUT_TIMING, () => scheduleOnRN(endSwipe)));
            },
        };
    }, [recordId, translateX]);

    function handleTouchCapture() {
        swipeGroup.setTouchedRow(row);
        return false;
    }

    return {
        swipeGroup,
        translateX,
        isSwiped,
        isTracking: isSwiped && swipe.isTracking,
        handleTouchCapture,
    };
}

import { useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const TOUCH_SLOP = [-10, 10];

/** Tracks the row under the finger and the one open row. A row is `{ startTracking, closeRow }`, from `useRowSwipe`. */
function createSwipeGroup(drag) {
    let touchedRow = null;
    let openRow = null;

    function closeOpenRow() {
        openRow?.closeRow();
        openRow = null;
    }

    function setTouchedRow(row) {
        touchedRow = row;
        if (row !== null && row !== openRow) {
            closeOpenRow();
        }
    }

    function startSwipe() {
        if (touchedRow !== openRow) {
            closeOpenRow();
            openRow = touchedRow;
            openRow?.startTracking();
        }
    }

    return { drag, closeOpenRow, setTouchedRow, startSwipe };
}

/** One pan gesture that serves every row of a list, because a handler per row makes rows slow to render. */
export function useListSwipe(isEnabled) {
    const drag = useSharedValue({ translationX: 0 });
    const [swipeGroup] = useState(() => createSwipeGroup(drag));
    const { startSwipe } = swipeGroup;

    const swipeGesture = usePanGesture({
        enabled: isEnabled,
        activeOffsetX: TOUCH_SLOP,
        failOffsetY: TOUCH_SLOP,
        onActivate: ({ translationX }) => {
            drag.set({ translationX });
            scheduleOnRN(startSwipe);
        },
        onUpdate: ({ translationX }) => drag.set({ translationX }),
        onDeactivate: ({ translationX, velocityX }) =>
            drag.set({ translationX, velocityX, isReleased: true }),
    });

    // Runs before a row's own handler, so a touch outside every row leaves none marked.
    function handleTouchCapture() {
        swipeGroup.setTouchedRow(null);
        return false;
    }

    return { swipeGroup, swipeGesture, handleTouchCapture };
}

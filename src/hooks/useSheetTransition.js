import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { EASE_OUT_TIMING } from '../theme';

const CLOSE_DRAG_DISTANCE = 80;
const CLOSE_DRAG_VELOCITY = 800;

/**
 * Slides a sheet's route in and out. Every way of leaving the route (a button, the backdrop, a drag,
 * Android Back, a notification tap) is intercepted here, so they share one check for unsaved changes.
 */
export function useSheetTransition(hasUnsavedChanges) {
    const navigation = useNavigation();
    const sheetHeight = useSharedValue(useSafeAreaFrame().height);
    const openFraction = useSharedValue(0);
    const [removal, setRemoval] = useState(null);

    usePreventRemove(true, ({ data }) => {
        Keyboard.dismiss();
        setRemoval({ action: data.action, isConfirmed: !hasUnsavedChanges || removal?.isConfirmed === true });
    });

    useEffect(() => {
        if (!removal?.isConfirmed) {
            openFraction.set(withTiming(1, EASE_OUT_TIMING));
            return;
        }
        const removeRoute = () => navigation.dispatch(removal.action);
        openFraction.set(
            withTiming(0, EASE_OUT_TIMING, isFinished => {
                if (isFinished) {
                    scheduleOnRN(removeRoute);
                }
            }),
        );
    }, [navigation, openFraction, removal]);

    const closeSheet = () => navigation.goBack();

    const dragGesture = usePanGesture({
        activeOffsetY: 8,
        onUpdate: ({ translationY }) => {
            openFraction.set(1 - Math.max(0, translationY) / sheetHeight.get());
        },
        onDeactivate: ({ translationY, velocityY }) => {
            if (translationY > CLOSE_DRAG_DISTANCE || velocityY > CLOSE_DRAG_VELOCITY) {
                scheduleOnRN(closeSheet);
            } else {
                openFraction.set(withTiming(1, EASE_OUT_TIMING));
            }
        },
    });

    return {
        dragGesture,
        closeSheet,
        backdropStyle: useAnimatedStyle(() => ({ opacity: openFraction.get() })),
        sheetStyle: useAnimatedStyle(() => ({
            transform: [{ translateY: (1 - openFraction.get()) * sheetHeight.get() }],
        })),
        handleSheetLayout: ({ nativeEvent }) => sheetHeight.set(nativeEvent.layout.height),
        isClosing: removal?.isConfirmed === true,
        isConfirmingDiscard: removal?.isConfirmed === false,
        confirmDiscard: () => setRemoval({ ...removal, isConfirmed: true }),
        cancelDiscard: () => setRemoval(null),
    };
}

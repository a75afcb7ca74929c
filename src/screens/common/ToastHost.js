import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useDispatch, useSelector } from 'react-redux';
import { ToastCard } from '../../components/common';
import { selectToast, toastDismissed } from '../../store/slices/toastSlice';
import { undoChange } from '../../store/thunks/applicationThunks';
import { ANIMATION_DURATION_MS, SPACING } from '../../theme';

const VISIBLE_MS = 3000;
const EXTENDED_VISIBLE_MS = 8000;
// Clears the tab bar and a page's footer.
const BOTTOM_BAR_CLEARANCE = 76;

const TOAST_CONFIG = { card: ({ isVisible, props }) => isVisible && <ToastCard {...props} /> };

/** Shows the store's toast. */
export function ToastHost() {
    const dispatch = useDispatch();
    const toast = useSelector(selectToast);
    // The library avoids the keyboard only on iOS.
    const keyboardHeight = useKeyboardState(keyboard => (keyboard.isVisible ? keyboard.height : 0));
    const bottomOffset = Math.max(
        useSafeAreaInsets().bottom + BOTTOM_BAR_CLEARANCE,
        keyboardHeight + SPACING.sm,
    );
    const duration = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;

    useEffect(() => {
        if (toast !== null) {
            AccessibilityInfo.announceForAccessibility(
                toast.undoSnapshot ? `${toast.message}. Undo is available` : toast.message,
            );
        }
    }, [toast]);

    useEffect(() => {
        if (toast === null) {
            Toast.hide();
            return;
        }
        const { message, isError, undoSnapshot } = toast;
        Toast.show({
            type: 'card',
            bottomOffset,
            visibilityTime: isError || undoSnapshot ? EXTENDED_VISIBLE_MS : VISIBLE_MS,
            props: { message, isError, onUndo: undoSnapshot && (() => dispatch(undoChange(undoSnapshot))) },
            onHide: () => dispatch(toastDismissed(toast.id)),
        });
    }, [bottomOffset, dispatch, toast]);

    return (
        <Toast
            config={TOAST_CONFIG}
            type="card"
            position="bottom"
            animationConfig={{ type: 'timing', duration }}
        />
    );
}

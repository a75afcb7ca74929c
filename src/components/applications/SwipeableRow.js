import { useMemo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { EASE_OUT_TIMING, createStyleHook } from '../../theme';
import { AppText, Icon, PressableArea } from '../common';

const ACTION_WIDTH = 80;
const TOGGLE_DISTANCE = 40;
// A flick counts as the distance that it would cover in this time.
const VELOCITY_PROJECTION_SECONDS = 0.05;

/** While mounted, moves `translateX` with the list's drag, on the UI thread. */
function DragTracker({ swipeGroup: { drag, closeOpenRow }, translateX, width }) {
    const isOpen = useSharedValue(false);
    useAnimatedReaction(
        () => drag.get(),
        ({ translationX, velocityX, isReleased }) => {
            if (!isReleased) {
                translateX.set(clamp(translationX - (isOpen.get() ? width : 0), -width, 0));
                return;
            }
            const projectedX = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
            isOpen.set(projectedX < (isOpen.get() ? TOGGLE_DISTANCE : -TOGGLE_DISTANCE));
            if (isOpen.get()) {
                translateX.set(withTiming(-width, EASE_OUT_TIMING));
            } else {
                scheduleOnRN(closeOpenRow);
            }
        },
    );
    return null;
}

function SwipeAction({ label, icon, isDestructive, onPress }) {
    const styles = useStyles();
    const color = isDestructive ? 'onError' : 'onPrimary';
    return (
        <PressableArea
            aria-label={label}
            onPress={onPress}
            style={[styles.action, isDestructive && styles.destructiveAction]}
        >
            <Icon name={icon} size={17} color={color} />
            <AppText variant="caption" weight="semiBold" color={color} isDense numberOfLines={1}>
                {label}
            </AppText>
        </PressableArea>
    );
}

/** Reveals `actions` on a swipe to the left. `swipe` comes from `useRowSwipe`. */
export function SwipeableRow({ swipe, actions, children }) {
    const styles = useStyles();
    const { swipeGroup, translateX, isSwiped, isTracking, handleTouchCapture } = swipe;
    // Reanimated restarts an inline style whenever it gets a new object.
    const slideStyle = useMemo(() => ({ transform: [{ translateX }] }), [translateX]);

    function runAction(action) {
        swipeGroup.closeOpenRow();
        action.onPress();
    }

    return (
        <View onStartShouldSetResponderCapture={handleTouchCapture}>
            {isSwiped && (
                <View style={styles.actions}>
                    {actions.map(action => (
                        <SwipeAction key={action.label} {...action} onPress={() => runAction(action)} />
                    ))}
                </View>
            )}
            <Animated.View style={slideStyle}>
                {children}
                {isSwiped && (
                    <Pressable
                        accessible={false}
                        onPress={swipeGroup.closeOpenRow}
                        style={StyleSheet.absoluteFill}
                    />
                )}
            </Animated.View>
            {isTracking && (
                <DragTracker
                    swipeGroup={swipeGroup}
                    translateX={translateX}
                    width={actions.length * ACTION_WIDTH}
                />
            )}
        </View>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    actions: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
    action: {
        width: ACTION_WIDTH,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        backgroundColor: colors.primary,
    },
    destructiveAction: { backgroundColor: colors.error },
}));

import { useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createStyleHook } from '../../theme';
import { AppText, Icon } from '../common';

const ACTION_WIDTH = 80;

/** Tracks the one row of a list that may be open. */
export function createSwipeGroup() {
    let openSwipeable = null;
    return {
        setOpenRow(swipeable) {
            if (swipeable !== openSwipeable) {
                openSwipeable?.close();
                openSwipeable = swipeable;
            }
        },
        closeOpenRow() {
            openSwipeable?.close();
            openSwipeable = null;
        },
    };
}

function SwipeAction({ label, icon, isDestructive, onPress }) {
    const styles = useStyles();
    const color = isDestructive ? 'onError' : 'onPrimary';
    return (
        <Pressable
            accessibilityRole="button"
            accessibilityLabel={label}
            onPress={onPress}
            style={({ pressed }) => [
                styles.action,
                isDestructive && styles.destructiveAction,
                pressed && styles.pressed,
            ]}
        >
            <Icon name={icon} size={17} color={color} />
            <AppText variant="caption" weight="semiBold" color={color} isDense numberOfLines={1}>
                {label}
            </AppText>
        </Pressable>
    );
}

/** Reveals `actions` on a swipe to the left. `recordId` identifies the record that the recycled row shows. */
export function SwipeableRow({ recordId, swipeGroup, actions, isEnabled, children }) {
    const styles = useStyles();
    const swipeableRef = useRef(null);
    // The buttons mount on the first swipe, which keeps rows cheap to mount while scrolling.
    const [swipedRecordId, setSwipedRecordId] = useState(null);
    const isSwiped = swipedRecordId === recordId;

    useLayoutEffect(() => {
        if (swipedRecordId !== null && !isSwiped) {
            // `reset` skips the animation, but only `close` turns off the tap-to-close gesture.
            swipeableRef.current.close();
            swipeableRef.current.reset();
        }
    }, [isSwiped, swipedRecordId]);

    function handleSwipeStart() {
        setSwipedRecordId(recordId);
        swipeGroup.setOpenRow(swipeableRef.current);
    }

    function runAction(action) {
        swipeGroup.closeOpenRow();
        action.onPress();
    }

    function renderActions() {
        return (
            <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
                {isSwiped &&
                    actions.map(action => (
                        <SwipeAction key={action.label} {...action} onPress={() => runAction(action)} />
                    ))}
            </View>
        );
    }

    return (
        <ReanimatedSwipeable
            ref={swipeableRef}
            enabled={isEnabled}
            overshootRight={false}
            rightThreshold={ACTION_WIDTH / 2}
            renderRightActions={renderActions}
            onSwipeableOpenStartDrag={handleSwipeStart}
            onSwipeableClose={() => setSwipedRecordId(null)}
        >
            {children}
        </ReanimatedSwipeable>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    actions: { flexDirection: 'row' },
    action: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        backgroundColor: colors.primary,
    },
    destructiveAction: { backgroundColor: colors.error },
    pressed: { opacity: 0.8 },
}));

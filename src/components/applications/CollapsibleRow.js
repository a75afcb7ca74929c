import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../../theme';

/** While `isLeaving`, fades its content out and shrinks, so that the rows below close the gap. */
export function CollapsibleRow({ isLeaving, children }) {
    const containerRef = useRef(null);
    const height = useSharedValue(0);
    const progress = useSharedValue(0);
    const animatedStyle = useAnimatedStyle(() => ({
        opacity: 1 - progress.get(),
        marginBottom: -progress.get() * height.get(),
    }));

    useLayoutEffect(() => {
        if (!isLeaving) {
            return undefined;
        }
        containerRef.current.measure((_x, _y, _width, measuredHeight) => height.set(measuredHeight));
        progress.set(withTiming(1, { duration: ANIMATION_DURATION_MS }));
        return () => progress.set(0);
    }, [height, isLeaving, progress]);

    return (
        <View
            ref={containerRef}
            aria-hidden={isLeaving}
            collapsable={false}
            style={isLeaving && styles.leaving}
        >
            <Animated.View style={animatedStyle}>{children}</Animated.View>
        </View>
    );
}

const styles = StyleSheet.create({
    leaving: { overflow: 'hidden', pointerEvents: 'none' },
});

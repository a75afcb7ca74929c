import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { EASE_OUT_TIMING } from '../../theme';

/** Fades its content out and shrinks, so that the rows below close the gap. */
export function ExitingItem({ children }) {
    const height = useSharedValue(0);
    const progress = useSharedValue(0);
    const animatedStyle = useAnimatedStyle(() => ({
        opacity: 1 - progress.get(),
        marginBottom: -progress.get() * height.get(),
    }));

    function startAnimation({ nativeEvent }) {
        height.set(nativeEvent.layout.height);
        progress.set(withTiming(1, EASE_OUT_TIMING));
    }

    return (
        <View aria-hidden pointerEvents="none" style={styles.clip}>
            <Animated.View onLayout={startAnimation} style={animatedStyle}>
                {children}
            </Animated.View>
        </View>
    );
}

const styles = StyleSheet.create({
    clip: { overflow: 'hidden' },
});

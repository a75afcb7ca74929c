import { createContext, useCallback, useContext, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';

const RevealContext = createContext(null);

/** Returns a function that scrolls a view into sight, and keeps it there when the keyboard opens. */
export function useRevealView() {
    return useContext(RevealContext);
}

/** The scrolling content of a sheet or a dialog. It is as tall as its content, or as the room left for it. */
export function FormScrollView({ contentStyle, children }) {
    const scrollViewRef = useRef(null);
    const contentRef = useRef(null);
    const revealedViewRef = useRef(null);
    const viewportRef = useRef({ offset: 0, height: Infinity });

    const revealView = useCallback(viewRef => {
        revealedViewRef.current = viewRef;
        viewRef?.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
            const viewport = viewportRef.current;
            const minOffset = top + height + SPACING.sm - viewport.height;
            scrollViewRef.current?.scrollTo({
                y: Math.min(top, Math.max(viewport.offset, minOffset)),
                animated: false,
            });
        });
    }, []);

    function handleLayout({ nativeEvent }) {
        viewportRef.current.height = nativeEvent.layout.height;
        revealView(revealedViewRef.current);
    }

    function handleScroll({ nativeEvent }) {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
    }

    return (
        <ScrollView
            ref={scrollViewRef}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={16}
            onLayout={handleLayout}
            onScroll={handleScroll}
            style={styles.scrollView}
        >
            <View ref={contentRef} collapsable={false} style={contentStyle}>
                <RevealContext value={revealView}>{children}</RevealContext>
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scrollView: { flexGrow: 0, flexShrink: 1 },
});

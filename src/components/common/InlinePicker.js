import { useRef } from 'react';
import { View } from 'react-native';
import { useRevealView } from './FormScrollView';

/** Holds a picker that opens under its field, and scrolls it into sight. */
export function InlinePicker({ children }) {
    const viewRef = useRef(null);
    const revealView = useRevealView();
    return (
        <View ref={viewRef} onLayout={() => revealView(viewRef)}>
            {children}
        </View>
    );
}

import { Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { SPACING, createStyleHook } from '../../theme';

/** Dims the screen, and lays `children` out between the status bar and the keyboard. They add the bottom inset. */
export function Overlay({ justifyContent, backdropStyle, onBackdropPress, children }) {
    const styles = useStyles();
    const { insets } = useWindowLayout();
    return (
        <>
            <Animated.View style={[styles.backdrop, backdropStyle]}>
                <Pressable
                    role="button"
                    aria-label="Close"
                    disabled={!onBackdropPress}
                    onPress={onBackdropPress}
                    style={StyleSheet.absoluteFill}
                />
            </Animated.View>
            <KeyboardAvoidingView
                behavior="padding"
                keyboardVerticalOffset={-insets.bottom}
                pointerEvents="box-none"
                style={[styles.frame, { justifyContent, paddingTop: insets.top + SPACING.sm }]}
            >
                {children}
            </KeyboardAvoidingView>
        </>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
    frame: { flex: 1, alignItems: 'center' },
}));

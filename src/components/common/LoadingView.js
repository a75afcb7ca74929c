import { useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { createStyleHook, useTheme } from '../../theme';

// Most launches end sooner than this, and a spinner would only flicker.
const SPINNER_DELAY_MS = 400;

export function LoadingView() {
    const styles = useStyles();
    const { colors } = useTheme();
    const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);

    useEffect(() => {
        const timer = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS);
        return () => clearTimeout(timer);
    }, []);

    return (
        <View style={styles.page}>
            {isSpinnerVisible && (
                <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} />
            )}
        </View>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    page: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));

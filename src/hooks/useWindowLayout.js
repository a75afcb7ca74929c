import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '../theme';

const SHORT_WINDOW_HEIGHT = 480;
const NARROW_WINDOW_WIDTH = 350;
const SINGLE_COLUMN_WIDTH = 280;

/**
 * - `pagePadding` keeps content inside the side insets and at a readable width.
 * - `isShort`: a phone in landscape.
 * - `isNarrow`: a small phone, or enlarged text.
 * - `isSingleColumn`: the text is too large for two controls side by side.
 */
export function useWindowLayout() {
    const { width, height } = useSafeAreaFrame();
    const insets = useSafeAreaInsets();
    const { fontScale } = useWindowDimensions();
    return useMemo(() => {
        const sideMargin = Math.max(insets.left, insets.right, (width - SIZES.maxContentWidth) / 2);
        return {
            insets,
            pagePadding: { paddingHorizontal: sideMargin + SPACING.lg },
            isShort: height < SHORT_WINDOW_HEIGHT,
            isNarrow: width / fontScale < NARROW_WINDOW_WIDTH,
            isSingleColumn: width / fontScale < SINGLE_COLUMN_WIDTH,
        };
    }, [width, height, insets, fontScale]);
}

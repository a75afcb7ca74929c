import { Text } from 'react-native';
import {
    FONT_FAMILIES,
    MAX_DENSE_FONT_SCALE,
    MAX_FONT_SCALE,
    TEXT_VARIANTS,
    createStyleHook,
} from '../../theme';

/** `color` names a palette colour, and `tone` overrides it with a tone's text colour. */
export function AppText({
    variant = 'body',
    weight,
    color = 'onSurface',
    tone,
    isDense,
    isCentered,
    isTabular,
    style,
    ...textProps
}) {
    const styles = useStyles();
    const colorStyles = useColorStyles();
    const toneStyles = useToneStyles();
    return (
        <Text
            maxFontSizeMultiplier={isDense ? MAX_DENSE_FONT_SCALE : MAX_FONT_SCALE}
            style={[
                styles.text,
                styles[variant],
                styles[weight],
                tone ? toneStyles[tone] : colorStyles[color],
                isCentered && styles.centered,
                isTabular && styles.tabular,
                textProps.adjustsFontSizeToFit && styles.fitted,
                style,
            ]}
            {...textProps}
        />
    );
}

function mapValues(object, mapValue) {
    return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value)]));
}

const useColorStyles = createStyleHook(({ colors }) => mapValues(colors, color => ({ color })));
const useToneStyles = createStyleHook(({ tones }) => mapValues(tones, tone => ({ color: tone.text })));

const useStyles = createStyleHook(() => ({
    ...TEXT_VARIANTS,
    ...mapValues(FONT_FAMILIES, fontFamily => ({ fontFamily })),
    // The default alignment would move right-to-left values to the far edge of their row.
    text: { flexShrink: 0, textAlign: 'left' },
    centered: { textAlign: 'center' },
    // iOS shrinks the font but not a fixed line height, so such text might never fit.
    fitted: { lineHeight: undefined },
    tabular: { fontVariant: ['tabular-nums'] },
}));

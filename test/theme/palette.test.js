import { PALETTES } from '../../src/theme/palette';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['background', 'surface', 'surfaceVariant', 'surfacePressed', 'primaryContainer'];
const TEXT_COLORS = ['onSurface', 'onSurfaceVariant', 'onSurfaceMuted', 'primary', 'error'];
const COLOR_PAIRS = [
    ...TEXT_COLORS.flatMap(text => SURFACES.map(background => [text, background])),
    ...['inverseOnSurface', 'inversePrimary', 'inverseError'].map(text => [text, 'inverseSurface']),
    ['onSurface', 'surfaceRaised'],
    ['onPrimary', 'primary'],
    ['onError', 'error'],
];

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hexColor) {
    const [red, green, blue] = hexColor
        .match(/\w\w/g)
        .map(digits => parseInt(digits, 16) / 255)
        .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasLowContrast({ text, background }) {
    const luminances = [getLuminance(text), getLuminance(background)];
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < MIN_TEXT_CONTRAST;
}

test.each(Object.entries(PALETTES))(
    'all %s text has a contrast of at least 4.5',
    (_, { colors, tones, avatarTints }) => {
        const pairs = [
            ...COLOR_PAIRS.map(([text, background]) => ({
                text: colors[text],
                background: colors[background],
            })),
            ...Object.values(tones).flatMap(tone => [tone, { text: tone.text, background: colors.surface }]),
            ...avatarTints,
        ];

        expect(pairs.filter(hasLowContrast)).toEqual([]);
    },
);

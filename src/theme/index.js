export { ANIMATION_DURATION_MS, EASE_OUT_TIMING } from './motion';
export { STATUS_TONES } from './palette';
export { RADII, SIZES, SPACING } from './spacing';
export { ThemeProvider, createStyleHook, useTheme } from './ThemeProvider';
export { FONT_FAMILIES, MAX_DENSE_FONT_SCALE, MAX_FONT_SCALE, TEXT_VARIANTS } from './typography';

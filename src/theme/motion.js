import { Easing } from 'react-native-reanimated';

// Reanimated skips its animations when the system's Reduce Motion setting is on.
export const ANIMATION_DURATION_MS = 220;
export const EASE_OUT_TIMING = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };

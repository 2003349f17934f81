import { FadeIn, LinearTransition, ZoomIn } from 'react-native-reanimated';

export const DOUBLE_TAP_INTERVAL_MS = 400;

// Reanimated skips the following under the system's reduced-motion setting.

export const TRANSITION_MS = 200;
export const TIMING_CONFIG = { duration: TRANSITION_MS };

export const PRESSED_SCALE = 0.97;
export const PRESS_SPRING_CONFIG = { damping: 20, stiffness: 400, mass: 0.6 };

export const FADE_IN = FadeIn.duration(TRANSITION_MS);
export const ZOOM_IN = ZoomIn.duration(TRANSITION_MS);
export const LAYOUT_TRANSITION = LinearTransition.duration(TRANSITION_MS);

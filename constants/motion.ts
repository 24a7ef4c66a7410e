export const PRESSED_SCALE = 0.97;
export const PRESSED_OPACITY = 0.6;
export const INACTIVE_OPACITY = 0.4;

export const FLIP_DURATION_MS = 200;
export const SPINNER_DELAY_MS = 300;

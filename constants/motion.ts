export const PRESSED_SCALE = 0.97;
export const PRESSED_OPACITY = 0.6;
export const INACTIVE_OPACITY = 0.4;

export const FLIP_DURATION_MS = 200;
export const SPINNER_DELAY_MS = 300;
/** When the focused control unmounts, VoiceOver reads another one, which cuts off earlier speech. */
export const SCREEN_READER_DELAY_MS = 250;

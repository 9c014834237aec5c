export const TRANSITION_MS = 220;
export const FLIP_MS = 300;

/** Two taps closer than this are one double tap. */
export const DOUBLE_TAP_MS = 300;

export const MISMATCH_MS = 1000;
export const PAIRS_SUMMARY_DELAY_MS = 1000;
export const READING_MS = 5000;
export const TOAST_MS = 4000;

export const UNWRAP_DURATION_MS = 1900;

/** Points on the unwrapping's progress, which runs from 0 to 1. */
export const LID_OFF_PROGRESS = 0.3;
export const CONTENT_SHOWN_PROGRESS = 0.6;

export const CONFETTI_BAND_HEIGHT = 104;

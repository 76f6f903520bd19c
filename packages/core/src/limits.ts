/** Text limits, in grapheme clusters. */
export const TEXT_LIMITS = {
  displayName: 30,
  goalTitle: 60,
  checkInNote: 280,
  hint: 140,
  messageText: 280,
  giftNote: 2000,
} as const;

export const MAX_WEEKLY_TARGET = 7;
export const MAX_GOAL_LENGTH_WEEKS = 12;
export const DEFAULT_GOAL_LENGTH_WEEKS = 4;
export const MAX_START_DELAY_WEEKS = 52;

export const MAX_BACKDATE_HOURS = 24;
export const MAX_CLOCK_SKEW_MINUTES = 5;
export const LIVE_SESSION_LIFETIME_HOURS = 4;

export const INVITE_CODE_LENGTH = 6;
export const INVITE_LIFETIME_DAYS = 7;
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_LIFETIME_MINUTES = 10;
export const SESSION_IDLE_LIFETIME_DAYS = 90;

export const MAX_JSON_BODY_KILOBYTES = 128;
export const MAX_UPLOAD_MEGABYTES = 20;
export const MAX_UPLOAD_MEGAPIXELS = 64;
export const MAX_IMAGE_EDGE_PIXELS = 1600;

export const PAGE_SIZE = 50;

import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

// docs/api.md states these values.

const MEBIBYTE = 1024 * 1024;

/** In UTF-16 code units. */
export const MAX_LENGTH = {
  email: 254,
  name: 500,
  phoneNumber: 50,
  title: 500,
  location: 500,
  note: 10_000,
  summary: 10_000,
  quote: 2_000,
  failReason: 1_000,
  pushToken: 4_096,
};

export const MAX_CALL_ITEM_COUNT = 200;
export const MAX_EXCLUDED_NUMBER_COUNT = 5_000;
export const MAX_JSON_BYTES = MEBIBYTE;

export const SYNC_PAGE_RECORD_COUNT = 2_000;
export const SYNC_PAGE_BYTES = 2 * MEBIBYTE;

export const CODE_LIFETIME_MS = 10 * millisecondsInMinute;
export const MAX_GUESSES_PER_CODE = 5;
export const SESSION_IDLE_TIMEOUT_MS = 90 * millisecondsInDay;

export const MAX_AUDIO_BYTES = 50 * MEBIBYTE;
export const MAX_CALL_DURATION_SEC = 60 * 60;
export const MAX_ANALYSES_PER_INSTANCE = 32;
export const MAX_ANALYSES_PER_USER = 4;
export const UPLOAD_TIMEOUT_MS = 15 * millisecondsInMinute;
export const ANALYSIS_TIMEOUT_MS = millisecondsInHour;
export const ANALYSIS_RETENTION_MS = 7 * millisecondsInDay;

/** Fixed windows. An office shares one client address, so the per-client counts are high. */
export const RATE_LIMITS = {
  codesPerEmail: { maxCount: 10, windowMs: millisecondsInHour },
  codesPerClient: { maxCount: 300, windowMs: 15 * millisecondsInMinute },
  hourlyGuessesPerEmail: { maxCount: 15, windowMs: millisecondsInHour },
  dailyGuessesPerEmail: { maxCount: 40, windowMs: millisecondsInDay },
  guessesPerClient: { maxCount: 600, windowMs: 15 * millisecondsInMinute },
  uploadsPerUser: { maxCount: 1_000, windowMs: millisecondsInDay },
};

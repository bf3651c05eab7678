const MONTH = '(?:0[1-9]|1[0-2])';
const DAY = '(?:0[1-9]|[12]\\d|3[01])';
const HOUR = '(?:[01]\\d|2[0-3])';
const SEXAGESIMAL = '[0-5]\\d';
const TIME = `${HOUR}[-.]?${SEXAGESIMAL}[-.]?${SEXAGESIMAL}`;
const FRACTION_AND_OFFSET = '(?:\\d{3}|\\.\\d+(?:[+-]\\d{4})?)?';

/** From the most specific to the least, since the last two also fit some phone numbers. */
const TIMESTAMP_PATTERNS = [
  // 20260312141503, 2026-03-12 14-15-03, 20260312_141503.088-0400
  new RegExp(`(?<!\\d)20\\d\\d-?${MONTH}-?${DAY}[ _-]?${TIME}${FRACTION_AND_OFFSET}(?!\\d)`),
  // 260312_141503, 260312_141503577
  new RegExp(`(?<!\\d)\\d\\d${MONTH}${DAY}[_-]${TIME}${FRACTION_AND_OFFSET}(?!\\d)`),
  // A final 2603121415
  new RegExp(`[_-]\\d\\d${MONTH}${DAY}${HOUR}${SEXAGESIMAL}$`),
  // A leading Unix time, in seconds or milliseconds
  /^1\d{9}(?:\d{3})?(?=[ _])/,
];

/** 2025550101, +1 202 555 0101, 202-555-0101 or (202) 555-0101. */
const PHONE_NUMBER_PATTERN = /\+?(?:(?:\d{1,3} )?\(\d{2,4}\) ?)?\d+(?:[ -]\d+)*/g;
/** Shorter runs of digits are more often part of a contact's name than a short code. */
const MIN_PHONE_NUMBER_LENGTH = 7;

const AUDIO_EXTENSION_PATTERN = /\.(3gp|3ga|aac|amr|awb|flac|m4a|mp3|mp4|oga|ogg|opus|wav)$/i;
const OTHER_SOURCES = 'mic|whatsapp|telegram|signal|viber|skype|messenger|wechat|line|zoom|teams';
/** Recorder apps tag the source in lower case, as `whatsapp_…` or `… (whatsapp) …`. */
const OTHER_SOURCE_PATTERN = new RegExp(`^(${OTHER_SOURCES})_|\\((${OTHER_SOURCES})\\)`);

function removeTimestamp(baseName: string): string {
  const pattern = TIMESTAMP_PATTERNS.find((candidate) => candidate.test(baseName));
  return pattern ? baseName.replace(pattern, '_') : baseName;
}

/** Reads the phone number in a recording's name, without separators and with any prefix kept. */
export function parseRecordingFileName(fileName: string): { phoneNumber: string | null } {
  const baseName = fileName.replace(AUDIO_EXTENSION_PATTERN, '');
  const phoneNumbers = (removeTimestamp(baseName).match(PHONE_NUMBER_PATTERN) ?? [])
    .map((candidate) => candidate.replace(/[^+\d]/g, ''))
    .filter((candidate) => candidate.length >= MIN_PHONE_NUMBER_LENGTH);
  // Where a name holds both, the number follows the contact's name.
  return { phoneNumber: phoneNumbers.at(-1) ?? null };
}

/** False for VoIP and microphone recordings, other file types, and pending or trashed files. */
export function isPhoneCallRecording(fileName: string): boolean {
  return (
    !fileName.startsWith('.') &&
    AUDIO_EXTENSION_PATTERN.test(fileName) &&
    !OTHER_SOURCE_PATTERN.test(fileName)
  );
}

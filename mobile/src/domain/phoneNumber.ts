import {
  type CountryCode,
  isSupportedCountry,
  parseDigits,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';
import { UserFacingError } from './userFacingError';

const SHORT_CODE_PATTERN = /^\d{3,6}$/;
const MAX_DIGIT_COUNT = 20;

/** Codes such as `*67` and `#31#` hide or show the caller ID and are not part of the number. */
const CALLER_ID_CODE_PATTERN = /^(\*(67|82)|[#*]31#)/;
/** Contacts apps wrap a copied number in invisible text-direction marks. */
const FORMAT_CHARACTER_PATTERN = /\p{Cf}/gu;
/** Android logs a withheld, unknown or payphone caller as -1, -2 or -3. */
const WITHHELD_CODE_PATTERN = /^-\d$/;

function getCountry(region: string): CountryCode | undefined {
  const code = region.toUpperCase();
  return isSupportedCountry(code) ? code : undefined;
}

function cleanNumberText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(FORMAT_CHARACTER_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(CALLER_ID_CODE_PATTERN, '');
}

/**
 * Returns E.164, the bare digits of a short code or incomplete number, or null for a withheld
 * caller. `region` is the ISO 3166 region in which a national number is read.
 */
export function normalizePhoneNumber(text: string, region: string): string | null {
  const numberText = cleanNumberText(text);
  const digits = parseDigits(numberText);
  if (digits === '' || WITHHELD_CODE_PATTERN.test(numberText)) return null;
  if (SHORT_CODE_PATTERN.test(digits)) return digits;

  // "00" is the international prefix of most countries, and people type it in the others too.
  const candidates = [numberText, numberText.replace(/^00/, '+'), `+${digits}`].map((candidate) =>
    parsePhoneNumberFromString(candidate, getCountry(region)),
  );
  const [asWritten, withPlusPrefix, asInternational] = candidates;
  if (asWritten?.isPossible()) return asWritten.number;
  if (withPlusPrefix?.isPossible()) return withPlusPrefix.number;
  if (digits.length > 10 && asInternational?.isValid()) return asInternational.number;
  return digits.slice(0, MAX_DIGIT_COUNT);
}

/** Like `normalizePhoneNumber`, but refuses input that no call could match. */
export function parseTypedPhoneNumber(text: string, region: string): string {
  const phoneNumber = normalizePhoneNumber(text, region);
  if (phoneNumber === null) throw new UserFacingError('Enter a phone number.');
  if (phoneNumber.startsWith('+')) return phoneNumber;
  if (SHORT_CODE_PATTERN.test(phoneNumber) && !/[+a-z]/i.test(text)) return phoneNumber;
  throw new UserFacingError(
    'Enter one full number in digits, with its area code. Start with + for another country.',
  );
}

/** Uses the national format for a number in `region`, and the international format otherwise. */
export function formatPhoneNumber(phoneE164: string, region: string): string {
  const parsed = parsePhoneNumberFromString(phoneE164);
  if (!parsed) return phoneE164;
  const country = getCountry(region);
  const isNational = country !== undefined && parsed.getPossibleCountries().includes(country);
  return isNational ? parsed.formatNational() : parsed.formatInternational();
}

/** Returns the contact's name, else its number. A withheld or imported call may have no `contact`. */
export function formatContactName(
  contact: { displayName: string | null; phoneE164: string } | null,
  region: string,
): string {
  if (!contact) return 'Unknown number';
  return contact.displayName ?? formatPhoneNumber(contact.phoneE164, region);
}

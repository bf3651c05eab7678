import { z } from '@hono/zod-openapi';
import { minutesInYear } from 'date-fns/constants';

// A message that starts with "must" is shown to the user after the field's name.

/** Any RFC 9562 layout, because the app derives some IDs from hashes. */
export const idField = z.guid('must be a UUID').toLowerCase();

/** Accepts any UTC offset and normalizes to the format of `Date.prototype.toISOString`. */
export const instantField = z.iso
  .datetime({ offset: true, abort: true, error: 'must look like 2026-03-06T14:00:00+01:00' })
  .overwrite((value) => new Date(value).toISOString())
  .refine((value) => /^\d{4}-/.test(value), 'must be in the years 0 to 9999');

export const timeZoneField = z
  .string()
  .refine(isTimeZone, 'must be a time zone name, such as Europe/London');

export const reminderField = z.int().min(0).max(minutesInYear);

export function createTextField(maxLength: number) {
  return z.string().max(maxLength, `must be at most ${maxLength} characters`);
}

export function createRequiredTextField(maxLength: number) {
  return createTextField(maxLength).min(1, 'must not be empty');
}

export function defaultToNull<Field extends z.ZodType>(field: Field) {
  return field.nullable().default(null);
}

/** Lower case, so that the time zone database bounds its size. The `Intl` check is slow. */
const validTimeZones = new Set<string>();

function isTimeZone(timeZone: string): boolean {
  if (validTimeZones.has(timeZone.toLowerCase())) return true;
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    validTimeZones.add(timeZone.toLowerCase());
    return true;
  } catch {
    return false;
  }
}

import { z } from 'zod';
import { UserFacingError } from './userFacingError';

export const MAX_LENGTHS = {
  email: 254,
  title: 200,
  location: 200,
  displayName: 100,
  note: 4000,
  summary: 4000,
} as const;

export const MAX_EXCLUDED_NUMBER_COUNT = 1000;

function createTextSchema(label: string, maxLength: number) {
  return z.string().trim().max(maxLength, `Keep the ${label} to ${maxLength} characters.`);
}

/** Blank text becomes null. */
function createOptionalTextSchema(label: string, maxLength: number) {
  return createTextSchema(label, maxLength)
    .nullable()
    .transform((text) => text || null);
}

const instantSchema = z.iso
  .datetime({ offset: true, error: 'Choose a date and time.' })
  .transform((instant) => new Date(instant).toISOString());

const titleSchema = createTextSchema('title', MAX_LENGTHS.title).min(1, 'Enter a title.');
const reminderSchema = z.number().int().nonnegative().nullable();
const noteSchema = createOptionalTextSchema('note', MAX_LENGTHS.note);

export const displayNameSchema = createOptionalTextSchema('name', MAX_LENGTHS.displayName);
export const summarySchema = createOptionalTextSchema('summary', MAX_LENGTHS.summary);

/** Removes what copying adds to an address: `mailto:`, `Name <…>` and invisible characters. */
function cleanEmailText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/^[^<>@]*<([^<>]+)>$/, '$1')
    .replace(/^mailto:/i, '')
    .replace(/’/g, "'")
    .toLowerCase();
}

const EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

export const emailSchema = z
  .string()
  .transform(cleanEmailText)
  .pipe(z.email(EMAIL_MESSAGE).max(MAX_LENGTHS.email, EMAIL_MESSAGE));

export const signInCodeSchema = z
  .string()
  .transform((code) => code.normalize('NFKC').replace(/\D/g, ''))
  .pipe(z.string().length(6, 'Enter the 6-digit code from the email.'));

export const eventDraftSchema = z
  .object({
    title: titleSchema,
    startAt: instantSchema,
    endAt: instantSchema.nullable(),
    allDay: z.boolean(),
    location: createOptionalTextSchema('location', MAX_LENGTHS.location),
    contactId: z.string().nullable(),
    note: noteSchema,
    reminderMin: reminderSchema,
  })
  .refine(
    ({ startAt, endAt, allDay }) =>
      endAt === null || endAt > startAt || (allDay && endAt === startAt),
    { path: ['endAt'], error: 'The end must be after the start.' },
  );

export const taskDraftSchema = z.object({
  title: titleSchema,
  dueAt: instantSchema.nullable(),
  allDay: z.boolean(),
  contactId: z.string().nullable(),
  note: noteSchema,
});

export const userSettingsSchema = z.object({
  textScale: z.number().min(1).max(1.5).optional(),
  defaultReminderMin: reminderSchema.optional(),
});

/** Returns the first message for each invalid field of `input`, for display beside the field. */
export function getFieldErrors<Input>(
  schema: z.ZodType<unknown, Input>,
  input: Input,
): Partial<Record<keyof Input, string>> {
  const errors: Partial<Record<keyof Input, string>> = {};
  for (const issue of schema.safeParse(input).error?.issues ?? []) {
    errors[issue.path[0] as keyof Input] ??= issue.message;
  }
  return errors;
}

/** Returns the cleaned `input`, or throws its first message as a `UserFacingError`. */
export function parseInput<Output, Input>(schema: z.ZodType<Output, Input>, input: Input): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new UserFacingError(result.error.issues[0]?.message);
  return result.data;
}

import { z } from '@hono/zod-openapi';

import { MAX_EXCLUDED_NUMBER_COUNT, MAX_LENGTH } from '../../limits.js';
import { createTextField, idField, instantField, reminderField } from './fields.js';

/** Folds full-width characters and removes the invisible ones that pasted text carries. */
function normalizeTypedText(text: string): string {
  return text.normalize('NFKC').replace(/\p{Cf}/gu, '');
}

const emailField = createTextField(MAX_LENGTH.email)
  .overwrite(normalizeTypedText)
  .trim()
  .toLowerCase()
  .check(z.email('must look like name@example.com'));

const codeField = z
  .string()
  .overwrite((code) => normalizeTypedText(code).replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'must be the 6 digits from the email');

export const codeRequestSchema = z.object({ email: emailField }).openapi('CodeRequest');

export const verifyRequestSchema = z
  .object({ email: emailField, code: codeField })
  .openapi('VerifyRequest');

const settingsSchema = z.object({
  displayName: createTextField(MAX_LENGTH.name),
  textScale: z.number().min(1).max(1.5),
  defaultReminderMin: reminderField.nullable(),
  excludedNumbers: z.array(createTextField(MAX_LENGTH.phoneNumber)).max(MAX_EXCLUDED_NUMBER_COUNT),
  pushToken: createTextField(MAX_LENGTH.pushToken).nullable(),
});

export const accountInputSchema = settingsSchema
  .extend({ updatedAt: instantField })
  .partial()
  .openapi('AccountInput', {
    description: 'The settings to change. `updatedAt` defaults to the time of the request.',
  });

export const userSchema = settingsSchema
  .extend({ id: idField, email: z.string(), createdAt: instantField, updatedAt: instantField })
  .openapi('User');

export const signInSchema = z
  .object({ token: z.string(), user: userSchema, isNewUser: z.boolean() })
  .openapi('SignIn');

export type Settings = z.infer<typeof settingsSchema>;
export type AccountInput = z.infer<typeof accountInputSchema>;
export type User = z.infer<typeof userSchema>;
export type SignIn = z.infer<typeof signInSchema>;

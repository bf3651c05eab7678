import proxyAddress from 'proxy-addr';
import { z } from 'zod';

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string('is required').regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
});

export const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./, error: 'must be an smtp(s):// URL' }),
  MAIL_FROM: z.string('is required').includes('@', 'must contain an email address'),
  SECRET_KEY: z.string('is required').regex(/^[0-9a-f]{64}$/i, 'must be 64 hex digits'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  HOST: z.string().optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .refine(isAddressList, 'must be comma-separated IP addresses or CIDR ranges')
    .default([]),
  TRANSCRIPTION_URL: z.url({ protocol: /^https?$/, error: 'must be an http(s):// URL' }).optional(),
  TRANSCRIPTION_MODEL: z.string().optional(),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});

export type ServerEnvironment = z.infer<typeof serverEnvironmentSchema>;

/** Treats an empty variable as unset. The error names each invalid variable, but not its value. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  variables: NodeJS.ProcessEnv,
): z.infer<Schema> {
  const setVariables = Object.entries(variables).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(setVariables));
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new Error(`Invalid environment. ${problems.join('; ')}`);
}

function isAddressList(entries: string[]): boolean {
  try {
    proxyAddress.compile(entries);
    return true;
  } catch {
    return false;
  }
}

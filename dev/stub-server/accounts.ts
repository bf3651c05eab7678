import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import { createMiddleware } from 'hono/factory';
import { ApiError } from '../../backend/src/errors';
import type { Account, Schemas, StubEnv } from './context';

interface AccountOptions {
  getNow(): Date;
  onCode?(email: string, code: string): void;
}

const normalizeEmail = (email: string) => email.trim().toLowerCase();

function createAccount(email: string, createdAt: string): Account {
  const user = {
    id: randomUUID(),
    email,
    displayName: '',
    createdAt,
    updatedAt: createdAt,
    textScale: 1,
    defaultReminderMin: 30,
    excludedNumbers: [],
    pushToken: null,
  };
  return { user, isDeleted: false, version: 0, records: new Map(), analyses: new Map() };
}

export function createAccounts({ getNow, onCode }: AccountOptions) {
  const codesByEmail = new Map<string, string>();
  const accountsByEmail = new Map<string, Account>();
  const accountsByToken = new Map<string, Account>();

  const authenticate = createMiddleware<StubEnv>(async (context, next) => {
    const token = context.req.header('Authorization')?.replace('Bearer ', '') ?? '';
    const account = accountsByToken.get(token);
    if (!account) throw new ApiError('session_expired');
    if (account.isDeleted) throw new ApiError('account_deleted');
    context.set('account', account);
    context.set('token', token);
    await next();
  });

  const routes = new Hono<StubEnv>();

  routes.post('/auth/code', async (context) => {
    const email = normalizeEmail((await context.req.json<Schemas['CodeRequest']>()).email);
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    codesByEmail.set(email, code);
    onCode?.(email, code);
    return context.body(null, 204);
  });

  routes.post('/auth/verify', async (context) => {
    const request = await context.req.json<Schemas['VerifyRequest']>();
    const email = normalizeEmail(request.email);
    if (!codesByEmail.has(email)) throw new ApiError('code_expired');
    if (codesByEmail.get(email) !== request.code) throw new ApiError('wrong_code');
    codesByEmail.delete(email);

    const isNewUser = !accountsByEmail.has(email);
    const account = accountsByEmail.get(email) ?? createAccount(email, getNow().toISOString());
    const token = randomBytes(32).toString('base64url');
    accountsByEmail.set(email, account);
    accountsByToken.set(token, account);
    return context.json({ token, user: account.user, isNewUser } satisfies Schemas['SignIn']);
  });

  routes.post('/auth/sign-out', authenticate, (context) => {
    accountsByToken.delete(context.var.token);
    return context.body(null, 204);
  });

  routes.put('/account', authenticate, async (context) => {
    const { account } = context.var;
    const changes = await context.req.json<Schemas['AccountInput']>();
    account.user = { ...account.user, ...changes, updatedAt: getNow().toISOString() };
    return context.json(account.user);
  });

  routes.delete('/account', authenticate, (context) => {
    const { account } = context.var;
    account.isDeleted = true;
    accountsByEmail.delete(account.user.email);
    return context.body(null, 204);
  });

  return {
    routes,
    authenticate,
    getCode: (email: string) => codesByEmail.get(normalizeEmail(email)),
    findAccount: (email: string) => accountsByEmail.get(normalizeEmail(email)),
    expireSessions: () => accountsByToken.clear(),
  };
}

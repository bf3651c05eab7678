import { randomBytes, randomUUID } from 'node:crypto';
import { test as baseTest, expect, type BrowserContext } from '@playwright/test';
import type { DemoVariant } from '../../dev/seed/demoTexts';
import { Phone } from './Phone';

export interface PhoneOptions {
  demoVariant: DemoVariant;
  textScale: number;
}

interface ConsoleErrors {
  watch(context: BrowserContext): void;
  /** Declares an error that the test provokes. */
  allow(pattern: RegExp): void;
}

interface PhoneFixtures {
  /** The phone in `page`. Its account belongs to this test alone. */
  phone: Phone;
  /** A phone with its own storage, for the same account. */
  secondPhone: Phone;
  consoleErrors: ConsoleErrors;
}

/** Chromium logs every 4xx response, which the API's contract uses for ordinary answers. */
const clientErrorResponse = /status of 4\d\d .*\/api\//;

export const createEmail = () => `alex.${randomUUID().slice(0, 8)}@example.com`;

export const test = baseTest.extend<PhoneOptions & PhoneFixtures>({
  demoVariant: ['regular', { option: true }],
  textScale: [1, { option: true }],

  // Each test is a separate client, so the suite does not share one client's rate limits.
  extraHTTPHeaders: ({ baseURL: _baseURL }, use) =>
    use({ 'X-Forwarded-For': `10.${randomBytes(3).join('.')}` }),

  consoleErrors: [
    async ({ context }, use) => {
      const messages: string[] = [];
      const allowedPatterns = [clientErrorResponse];

      function watch(watchedContext: BrowserContext) {
        watchedContext.on('weberror', (event) => messages.push(String(event.error().stack)));
        watchedContext.on('console', (message) => {
          if (message.type() !== 'error') return;
          messages.push(`${message.text()} at ${message.location().url}`);
        });
      }

      watch(context);
      await use({ watch, allow: (pattern) => allowedPatterns.push(pattern) });
      const unexpectedMessages = messages.filter(
        (message) => !allowedPatterns.some((pattern) => pattern.test(message)),
      );
      expect(unexpectedMessages, 'console errors').toEqual([]);
    },
    { auto: true },
  ],

  phone: ({ page, demoVariant, textScale }, use) =>
    use(new Phone(page, { email: createEmail(), variant: demoVariant, textScale })),

  async secondPhone({ browser, phone, consoleErrors }, use) {
    const context = await browser.newContext();
    consoleErrors.watch(context);
    await use(new Phone(await context.newPage(), phone.account));
    await context.close();
  },
});

export { expect };

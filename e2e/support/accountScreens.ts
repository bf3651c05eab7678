import type { Page } from '@playwright/test';
import { openTab } from './appSteps';
import type { Phone } from './Phone';

/** Opens the row of the Settings tab whose name starts with `title`. */
export async function openSetting(page: Page, title: string) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

/** Answers each sync with 401, as the server does once the session has expired. */
export async function expireSession(phone: Phone) {
  const error = { code: 'session_expired', message: 'Please sign in again.', requestId: 'expired' };
  await phone.page.route('**/api/sync*', (route) =>
    route.fulfill({ status: 401, json: { error } }),
  );
  await phone.bringToForeground();
  await phone.page.getByLabel('Your email').waitFor();
  await phone.page.unroute('**/api/sync*');
}

/** Makes Today throw while it renders, with the message "Corrupt call", until the process restarts. */
export async function crashToday(phone: Phone) {
  await phone.closeApp();
  await phone.page.evaluate(async () => {
    const { calls } = await window.device.loadServices();
    const { listCalls } = calls;
    calls.listCalls = async (filter) =>
      (await listCalls(filter)).map((call) => ({
        ...call,
        get startedAt(): string {
          throw new Error('Corrupt call');
        },
      }));
  });
  await phone.openApp();
}

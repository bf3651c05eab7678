import type { Page } from '@playwright/test';
import type { Phone } from './Phone';

export async function openTab(page: Page, name: 'Today' | 'Calendar' | 'Tasks' | 'Calls') {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Clicks the visible button with exactly this name, or with a name that matches the pattern. */
export async function clickButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Drags from the right end of the button named `name` to the left. */
export async function swipeLeft(page: Page, name: RegExp) {
  const button = page.getByRole('button', { name });
  await button.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const box = (await button.boundingBox())!;
  const x = box.x + box.width - 10;
  const y = box.y + box.height / 2;
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - 160, y, { steps: 8 });
  await page.mouse.up();
}

/** Opens the detail screen of the newest call with `phoneE164`. */
export async function openLatestCall(phone: Phone, phoneE164: string) {
  const callId = await phone.page.evaluate(async (phoneE164) => {
    const services = await window.device.loadServices();
    const calls = await services.calls.listCalls({ limit: 100 });
    return calls.find((call) => call.contact?.phoneE164 === phoneE164)?.id;
  }, phoneE164);
  await phone.openApp(`ringnote://calls/${callId}`);
}

/** Makes every later SQL query of the app stay pending, or reject. */
export async function breakDatabaseQueries(page: Page, outcome: 'pending' | 'error') {
  await page.evaluate((outcome) => {
    window.device.phone.platform.database.query = () =>
      outcome === 'pending' ? new Promise(() => {}) : Promise.reject(new Error('SQLITE_IOERR'));
  }, outcome);
}

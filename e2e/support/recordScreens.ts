import type { Page } from '@playwright/test';
import { getDemoId } from '../../dev/seed/demoRecords';
import type { Phone } from './Phone';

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

/** `key` names a record of the demo week in dev/seed. */
export async function openDemoRecord(
  phone: Phone,
  collection: 'calls' | 'events' | 'tasks',
  key: string,
) {
  await phone.openApp(`ringnote://${collection}/${getDemoId(key)}`);
  await phone.page.getByRole('tab', { name: 'Today' }).waitFor({ state: 'hidden' });
}

/** Makes every later SQL query of the app stay pending, or reject. */
export async function breakDatabaseQueries(page: Page, outcome: 'pending' | 'error') {
  await page.evaluate((outcome) => {
    window.device.phone.platform.database.query = () =>
      outcome === 'pending' ? new Promise(() => {}) : Promise.reject(new Error('SQLITE_IOERR'));
  }, outcome);
}

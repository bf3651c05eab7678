import { expect, type Page } from '@playwright/test';
import type { Phone } from './Phone';

type TabName = 'Today' | 'Calendar' | 'Tasks' | 'Calls' | 'Settings';

export const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

/** The navigator keeps covered screens in the document, so text is matched only where visible. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export async function openTab(page: Page, name: TabName) {
  await page.getByRole('tab', { name }).click();
}

/** `day` is part of its label, such as "Friday, May 15". */
export async function openCalendarDay(page: Page, day: string) {
  await openTab(page, 'Calendar');
  await getButton(page, day).click();
}

const getCodeField = (page: Page) => page.getByRole('textbox', { name: '6-digit code' });

export async function requestCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Your email' }).fill(email);
  await getButton(page, 'Email me a code').click();
  await getCodeField(page).waitFor();
}

/** Signs in through the Welcome and code screens, with the code from the inbox. */
export async function signInWithCode(phone: Phone, email = phone.account.email) {
  await requestCode(phone.page, email);
  await getCodeField(phone.page).fill(await phone.readCode(email));
}

export async function leaveSetup(page: Page) {
  await getButton(page, /^(Skip for now|Continue)$/).click();
}

export async function signOut(page: Page) {
  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Sign out/ })
    .click();
  await expectWelcome(page);
}

export async function deleteAccount(page: Page) {
  await openTab(page, 'Settings');
  await getButton(page, 'Delete account').click();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();
}

/** Adds an event today. `time` is such as `14:30`, and `reminder` such as `10 min`. */
export async function addEvent(
  phone: Phone,
  event: { title: string; time: string; reminder?: string },
) {
  const { page } = phone;
  await openTab(page, 'Calendar');
  await getButton(page, 'Add event').click();
  await page.getByRole('textbox', { name: 'Title' }).fill(event.title);
  await getButton(page, /^Starts time/).click();
  await phone.pickDateOrTime(event.time);
  if (event.reminder) await page.getByRole('radio', { name: event.reminder }).click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, event.title)).toBeVisible();
}

export async function addTaskDueToday(page: Page, title: string) {
  await openTab(page, 'Tasks');
  await getButton(page, 'Add task').click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('radio', { name: 'Today' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('checkbox', { name: title })).toBeVisible();
}

export async function expectWelcome(page: Page) {
  await expect(getButton(page, 'Email me a code')).toBeVisible();
}

export async function expectEmptyApp(page: Page) {
  await expect(getVisibleText(page, 'No calls analyzed yet.')).toBeVisible();
  await expect(getVisibleText(page, 'Make a call and it will appear here.')).toBeVisible();
  await openTab(page, 'Calendar');
  await expect(getVisibleText(page, 'No events')).toBeVisible();
  await expect(getButton(page, /\d+ events?$/)).toHaveCount(0);
  await openTab(page, 'Tasks');
  await expect(getVisibleText(page, 'No tasks.')).toBeVisible();
}

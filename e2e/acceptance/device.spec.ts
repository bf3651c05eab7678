import type { Page } from '@playwright/test';
import { demoContacts } from '../../dev/seed/demoTexts';
import { addEvent, addTaskDueToday, getButton, getVisibleText } from '../support/appSteps';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

// The overlay and the widget are the preview's rendition of the snapshots that Kotlin reads.

const dana = { number: demoContacts.dana.number };

const getOverlay = (page: Page) => page.getByRole('region', { name: 'Caller overlay' });
const getWidget = (page: Page) => page.getByRole('region', { name: 'Widget' });
const listShownNotifications = async (phone: Phone) => (await phone.getState()).shownNotifications;

test('acceptance 3: the overlay shows the caller’s context until the answer', async ({
  page,
  phone,
}) => {
  await phone.signIn();
  await phone.closeApp();
  await phone.completeAnalyzedCall('meeting-and-quote.m4a');

  await phone.startRinging({ number: '(415) 555-0171' });

  const overlay = getOverlay(page);
  await expect(overlay.getByRole('listitem')).toHaveText([
    /Fri 15.*2:00\sPM · .*caf[eé]/i,
    /Send the quote.*Due Thu/,
  ]);
  await expect(overlay).toContainText(await phone.getLatestSummary());
  await getButton(page, 'Answer').click();
  await expect(overlay).toBeHidden();
});

test('acceptance 4: the overlay says that an unknown caller has no history', async ({
  page,
  phone,
}) => {
  await phone.signInAsDemo();

  await phone.startRinging({ number: '+14155550193' });

  await expect(getOverlay(page)).toContainText('No history with this number.');
});

test('acceptance 9: a reminder fires 10 minutes before its event', async ({ phone }) => {
  await phone.signIn();
  await addEvent(phone, { title: 'Call the bank', time: '11:05', reminder: '10 min' });
  await phone.closeApp();

  await phone.advanceClockTo('2026-05-12T10:54:30-07:00');
  expect(await listShownNotifications(phone)).toEqual([]);
  await phone.advanceClockTo('2026-05-12T10:55:00-07:00');

  expect(await listShownNotifications(phone)).toMatchObject([{ title: 'Call the bank' }]);
});

test('acceptance 12: the widget shows today’s events and a new task', async ({ page, phone }) => {
  await phone.signIn();
  await addEvent(phone, { title: 'Lunch with Jo', time: '12:30' });
  await addEvent(phone, { title: 'Site visit', time: '15:00' });

  await addTaskDueToday(page, 'Renew the lease');
  await phone.closeApp();

  await expect(getWidget(page).getByRole('listitem')).toHaveText([
    /12:30\sPM Lunch with Jo/,
    /3:00\sPM Site visit/,
    'Today Renew the lease',
  ]);
});

test('tapping a reminder opens its item from a cold start', async ({ page, phone }) => {
  await phone.signInAsDemo();
  await phone.closeApp();
  await phone.advanceClock({ minutes: 15 });

  await getButton(page, 'Device panel').click();
  await page.getByRole('list', { name: 'Shown' }).getByText('Viewing with Dana').click();

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Viewing with Dana');
});

test('tapping the widget opens Today', async ({ page, phone }) => {
  await phone.signInAsDemo();
  await phone.closeApp();

  await getWidget(page).click();

  await expect(getVisibleText(page, 'Next appointment')).toBeVisible();
});

test('“Open in app” on the overlay opens the caller’s history', async ({ page, phone }) => {
  await phone.signInAsDemo();
  await phone.closeApp();
  await phone.startRinging(dana);

  await getButton(page, 'Open in app').click();

  await expect(getVisibleText(page, 'Dana wants three bedrooms and a garden.')).toBeVisible();
});

test('a locked phone shows only counts on the overlay', async ({ page, phone }) => {
  await phone.signInAsDemo();
  await phone.setLocked(true);

  await phone.startRinging(dana);

  await expect(getOverlay(page)).toContainText(/2.*appointments.*1.*open task/);
  await expect(getOverlay(page)).not.toContainText('Viewing');
});

test('a notification replaces the overlay when its permission is missing', async ({
  page,
  phone,
}) => {
  await phone.signInAsDemo();
  await phone.closeApp();
  await phone.setPermission('overlay', false);

  await phone.startRinging(dana);

  await expect(getButton(page, /Dana Whitfield Viewing with Dana/)).toBeVisible();
  await expect(getOverlay(page)).toBeHidden();
});

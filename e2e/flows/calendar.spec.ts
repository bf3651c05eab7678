import { getButton, getVisibleText, openCalendarDay, openTab } from '../support/appSteps';
import { expect, test } from '../support/fixtures';
import { clickButton, openDemoRecord, swipeLeft } from '../support/recordScreens';

test('an event is added with a time, a location and a new contact', async ({ page, phone }) => {
  await phone.signIn();
  await openCalendarDay(page, 'Friday, May 15');

  await clickButton(page, 'Add event');
  await page.getByLabel('Title').fill('Site visit');
  await clickButton(page, /^Starts time/);
  await phone.pickDateOrTime('14:30');
  await page.getByLabel('Location').fill('Pier 3');
  await clickButton(page, /^Contact, /);
  await clickButton(page, 'New contact');
  await page.getByLabel('Phone number').fill('415 555 0188');
  await clickButton(page, 'Add contact');
  await expect(getButton(page, 'Contact, (415) 555-0188')).toBeVisible();
  await clickButton(page, 'Save');

  await expect(getButton(page, 'Site visit, 2:30 PM, Pier 3')).toBeVisible();
});

test('a swipe on the grid shows the next month', async ({ page, phone }) => {
  await phone.signIn();
  await openTab(page, 'Calendar');

  await swipeLeft(page, /^Friday, May 15/);

  await expect(page.getByRole('heading', { name: 'June 2026' })).toBeVisible();
});

test('an event is cancelled, then deleted', async ({ page, phone }) => {
  await phone.signInAsDemo();
  await openTab(page, 'Calendar');

  await clickButton(page, /^Valuation/);
  await clickButton(page, 'Mark cancelled');
  await clickButton(page, 'Close');
  await clickButton(page, /^Valuation.*Cancelled/);
  await clickButton(page, 'Delete');
  await clickButton(page, 'Delete event');

  await expect(getButton(page, /^Viewing with Dana/)).toBeVisible();
  await expect(getButton(page, /^Valuation/)).toHaveCount(0);
});

test("an edit in progress merges with another phone's edit", async ({
  page,
  phone,
  secondPhone,
}) => {
  await phone.signInAsDemo();
  await secondPhone.signIn();
  await openDemoRecord(phone, 'events', 'viewing');
  await page.getByLabel('Title').fill('Typed here');

  await openDemoRecord(secondPhone, 'events', 'viewing');
  await secondPhone.page.getByLabel('Location').fill('Pier 3');
  const pushResponse = secondPhone.page.waitForResponse('**/api/events/*');
  await clickButton(secondPhone.page, 'Save');
  await pushResponse;
  await phone.sendPushMessage();

  await expect(page.getByLabel('Location')).toHaveValue('Pier 3');
  await expect(page.getByLabel('Title')).toHaveValue('Typed here');
});

test('closing an edited event asks first', async ({ page, phone }) => {
  await phone.signInAsDemo();
  await openTab(page, 'Calendar');
  await clickButton(page, /^Valuation/);
  await page.getByLabel('Title').fill('Discarded title');

  await clickButton(page, 'Close');
  await clickButton(page, 'Discard changes');

  await expect(getVisibleText(page, 'Valuation with Marcus').last()).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

import { openTab } from '../support/appSteps';
import { clickButton } from '../support/recordScreens';
import { centerInViewport, expect, scene } from '../support/scenes';

scene('calendar', async ({ page, phone, capture, scrollDown }) => {
  await phone.signInAsDemo();
  await openTab(page, 'Calendar');
  await expect(page.getByText('3 events')).toBeVisible();
  await capture('calendar');

  await clickButton(page, /^Thursday, May 14/);
  await scrollDown();
  await capture('calendar-cancelled-event');

  await clickButton(page, 'Next month');
  await expect(page.getByText('No events')).toBeVisible();
  await capture('calendar-empty');
});

scene('event editor', async ({ page, phone, capture, scrollDown }) => {
  await phone.signInAsDemo();
  await openTab(page, 'Calendar');
  await clickButton(page, /^Viewing with Dana/);
  await expect(page.getByRole('heading', { name: 'Edit event' })).toBeVisible();
  await capture('event-editor');

  await scrollDown();
  await capture('event-editor-scrolled');

  await clickButton(page, 'Delete');
  await capture('event-editor-delete');
  await clickButton(page, 'Keep event');

  await clickButton(page, /^Contact, /);
  await capture('contact-picker');
  await clickButton(page, 'New contact');
  await page.getByLabel('Phone number').fill('+1 415 555');
  await clickButton(page, 'Add contact');
  await expect(page.getByText(/^Enter one full number/)).toBeVisible();
  await capture('contact-picker-invalid-number');
  await page.keyboard.press('Escape');

  await clickButton(page, 'Mark cancelled');
  await scrollDown(-10_000);
  await capture('event-editor-cancelled');
});

scene('new event', async ({ page, phone, capture }) => {
  await phone.signInAsDemo();
  await openTab(page, 'Calendar');
  await clickButton(page, 'Add event');
  await expect(page.getByText(/^Overlaps/)).toBeVisible();
  await capture('event-editor-new');

  await clickButton(page, /^Ends time/);
  await phone.pickDateOrTime('08:00');
  await clickButton(page, 'Save');
  await capture('event-editor-invalid');

  await clickButton(page, 'Close');
  await capture('event-editor-discard');
  await clickButton(page, 'Keep editing');

  await page.getByLabel('Title').fill('Call the lender');
  await clickButton(page, /^Ends time/);
  await phone.pickDateOrTime('12:00');
  await clickButton(page, 'Save');
  await expect(page.getByText('4 events')).toBeVisible();
  await centerInViewport(page.getByRole('button', { name: /^Call the lender/ }));
  await capture('calendar-overlap');
});

scene('deleted event', async ({ page, phone, capture }) => {
  await phone.signIn();
  await phone.openApp('ringnote://events/00000000-0000-4000-8000-000000000000');
  await expect(page.getByText('This event no longer exists')).toBeVisible();
  await capture('event-editor-missing');
});

import type { Page } from '@playwright/test';
import { getButton, getVisibleText, openCalendarDay, openTab } from '../support/appSteps';
import { expect, test } from '../support/fixtures';
import { analysisTimeoutMs } from '../support/Phone';

// The samples in dev/recordings pass through the backend's real decoder, recognizer and extraction.

const getLatestCall = (page: Page) => getButton(page, 'Laura Bennett').first();

test.beforeEach(({ phone }) => phone.signIn());

test('acceptance 2: a call produces an event and a task', async ({ page, phone }) => {
  await phone.closeApp();

  await phone.completeAnalyzedCall('meeting-and-quote.m4a');
  await phone.openApp();

  expect((await phone.getState()).shownNotifications).toMatchObject([
    { title: '1 event, 1 task added' },
  ]);
  await openCalendarDay(page, 'Friday, May 15');
  await expect(getButton(page, /2:00\sPM, .*caf[eé]/i)).toBeVisible();
  await openTab(page, 'Tasks');
  await expect(getButton(page, /Send the quote, Thu, May 14/)).toBeVisible();
});

test('acceptance 5: a repeated event is skipped as a duplicate', async ({ page, phone }) => {
  await phone.completeAnalyzedCall('meeting-and-quote.m4a');

  await phone.completeAnalyzedCall('repeat-meeting.m4a');

  await openTab(page, 'Calendar');
  await expect(getButton(page, /\d+ events?$/)).toHaveAccessibleName('Friday, May 15, 1 event');
  await openTab(page, 'Today');
  await getLatestCall(page).click();
  await expect(getVisibleText(page, 'Duplicate')).toBeVisible();
});

test('acceptance 6: a time change updates the event', async ({ page, phone }) => {
  await phone.completeAnalyzedCall('meeting-and-quote.m4a');

  await phone.completeAnalyzedCall('move-meeting.m4a');

  await openCalendarDay(page, 'Friday, May 15, 1 event');
  await getButton(page, /4:00\sPM, .*caf[eé]/i).click();
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue(
    /Time changed from .*2:00\sPM/,
  );
});

test('acceptance 7: a call made offline is analyzed after reconnecting', async ({
  page,
  phone,
}) => {
  await phone.setAirplaneMode(true);
  await phone.completeCall({ sample: 'repeat-meeting.m4a' });
  await phone.advanceClock({ minutes: 8 * 60 });
  await expect(getLatestCall(page)).toContainText('Waiting for connection');
  expect(await phone.listCalls()).toMatchObject([{ status: 'uploading', attempts: 0 }]);
  await phone.closeApp();

  await phone.setAirplaneMode(false);

  await phone.waitForAnalysis();
  await phone.openApp();
  await expect(getLatestCall(page)).toContainText('1 event added');
});

test('acceptance 8: a call with an excluded number is not uploaded', async ({ page, phone }) => {
  await openTab(page, 'Settings');
  await getButton(page, 'Excluded numbers').click();
  await page.getByRole('textbox', { name: 'Phone number' }).fill('415.555.0171');
  await getButton(page, 'Exclude number').click();
  await expect(getButton(page, 'Remove (415) 555-0171')).toBeVisible();

  await phone.completeCall({ sample: 'repeat-meeting.m4a', number: '+14155550171' });

  await phone.openApp('ringnote://today');
  await expect(getLatestCall(page)).toContainText('Skipped, excluded');
  expect(await phone.listUploads()).toEqual([]);
});

test('a queued call survives a restart of the app', async ({ page, phone }) => {
  await phone.setAirplaneMode(true);
  await phone.completeCall({ sample: 'repeat-meeting.m4a' });

  await phone.restartApp();
  await phone.setAirplaneMode(false);

  await phone.waitForAnalysis();
  await expect(getLatestCall(page)).toContainText('1 event added');
});

test('an analysis whose response is lost is fetched without a second upload', async ({
  page,
  phone,
  consoleErrors,
}) => {
  consoleErrors.allow(/ERR_CONNECTION_RESET/);
  await page.route('**/api/calls/*/audio', async (route) => {
    await route.fetch({ timeout: analysisTimeoutMs });
    await route.abort('connectionreset');
  });
  await phone.completeCall({ sample: 'repeat-meeting.m4a' });

  await phone.advanceClock({ minutes: 2 });

  await expect(getLatestCall(page)).toContainText('1 event added');
  expect(await phone.listUploads()).toHaveLength(1);
});

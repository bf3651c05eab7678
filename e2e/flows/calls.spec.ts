import { getButton, getVisibleText, openCalendarDay, openTab } from '../support/appSteps';
import { expect, test } from '../support/fixtures';
import { clickButton, openDemoRecord } from '../support/recordScreens';

test('a suggestion is added at a corrected time', async ({ page, phone }) => {
  await phone.signInAsDemo();
  await openDemoRecord(phone, 'calls', 'danaToday');

  await clickButton(page, 'Change the time of Second viewing');
  await clickButton(page, /^Starts time/);
  await phone.pickDateOrTime('11:00');
  await clickButton(page, 'Add Second viewing');
  await expect(getButton(page, 'Undo Second viewing')).toBeVisible();
  await clickButton(page, 'Back');
  await openCalendarDay(page, 'Saturday, May 16');

  await expect(getButton(page, 'Second viewing, 11:00 AM')).toBeVisible();
});

test('a time change is undone', async ({ page, phone }) => {
  await phone.signInAsDemo();
  await openDemoRecord(phone, 'calls', 'danaToday');

  await clickButton(page, 'Undo Viewing with Dana');
  await clickButton(page, 'Back');
  await openTab(page, 'Calendar');

  await expect(getButton(page, 'Viewing with Dana, 10:00 AM')).toBeVisible();
});

test('a call is found by a word of its edited summary, then deleted', async ({ page, phone }) => {
  await phone.signInAsDemo();
  await openDemoRecord(phone, 'calls', 'tomYesterday');
  await clickButton(page, 'Edit summary');
  await page.getByRole('textbox', { name: 'Summary' }).fill('The doorbell is broken.');
  await clickButton(page, 'Save');
  await expect(getButton(page, 'Edit summary')).toBeVisible();
  await clickButton(page, 'Back');

  await openTab(page, 'Calls');
  await page.getByRole('searchbox').fill('doorbell');
  await clickButton(page, /The doorbell is broken/);
  await clickButton(page, 'Delete call record');
  await clickButton(page, 'Delete record');

  await expect(getVisibleText(page, 'No matching calls')).toBeVisible();
});

test('an unnamed number is named and excluded from its history', async ({ page, phone }) => {
  await phone.signInAsDemo();
  await openDemoRecord(phone, 'calls', 'unnamedSkipped');

  await clickButton(page, 'History');
  await clickButton(page, 'Add a name');
  await page.getByRole('textbox', { name: 'Name' }).fill('Robin Vale');
  await clickButton(page, 'Save name');
  await clickButton(page, 'Exclude from analysis');

  await expect(page.getByRole('heading', { name: 'Robin Vale' })).toBeVisible();
  await expect(getVisibleText(page, 'Excluded from analysis')).toBeVisible();
});

test('an imported recording is analyzed, and again without copies', async ({ page, phone }) => {
  await phone.signIn();
  await openTab(page, 'Calls');

  await clickButton(page, 'Import a recording');
  await clickButton(page, /^Choose a file/);
  await clickButton(page, 'Repeat Friday 2 pm at the café');
  await expect(getVisibleText(page, 'repeat-meeting.m4a')).toBeVisible();
  await clickButton(page, 'Analyze recording');
  await clickButton(page, 'Re-run analysis');
  await expect(getVisibleText(page, 'Analyzing this call again')).toBeVisible();

  await expect(getButton(page, 'Re-run analysis')).toBeVisible();
  await expect(getVisibleText(page, 'Fri, May 15, 2:00 PM')).toHaveCount(1);
});

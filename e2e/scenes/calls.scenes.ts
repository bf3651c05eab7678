import { openTab } from '../support/appSteps';
import { clickButton, openDemoRecord } from '../support/recordScreens';
import { centerInViewport, expect, scene } from '../support/scenes';

scene('calls', async ({ page, phone, capture, scrollDown }) => {
  await phone.signInAsDemo();
  await openTab(page, 'Calls');
  await expect(page.getByRole('button', { name: /^Marcus.*history$/ })).toBeVisible();
  await capture('calls');
  await scrollDown();
  await capture('calls-scrolled');

  await page.getByRole('searchbox').fill('garden');
  await capture('calls-search');
  await page.getByRole('searchbox').fill('zzzz');
  await expect(page.getByText('No matching calls')).toBeVisible();
  await capture('calls-search-empty');
});

scene('call detail', async ({ page, phone, capture, scrollDown }) => {
  await phone.signInAsDemo();
  await openDemoRecord(phone, 'calls', 'danaToday');
  await expect(page.getByText('Found in this call')).toBeVisible();
  await capture('call-detail');

  await clickButton(page, 'Edit summary');
  await capture('call-detail-edit-summary');
  await clickButton(page, 'Cancel');

  await centerInViewport(page.getByText('Please confirm').last());
  await capture('call-detail-suggestion');
  await clickButton(page, /^Change the time of/);
  await scrollDown(300);
  await capture('call-detail-correction');
  await scrollDown();
  await capture('call-detail-scrolled');

  await clickButton(page, 'Delete call record');
  await capture('call-detail-delete');
});

scene('calls without an analysis', async ({ page, phone, capture }) => {
  await phone.signInAsDemo();
  await openDemoRecord(phone, 'calls', 'priyaFailed');
  await expect(page.getByText('Analysis failed')).toBeVisible();
  await capture('call-detail-failed');

  await openDemoRecord(phone, 'calls', 'unnamedSkipped');
  await capture('call-detail-skipped');

  await phone.setPermission('recordings', false);
  await phone.completeCall({ sample: 'nothing-to-add.m4a' });
  await phone.openApp('ringnote://today');
  await openTab(page, 'Calls');
  await clickButton(page, /Paused$/);
  await expect(page.getByRole('heading', { name: 'Analysis is paused' })).toBeVisible();
  await capture('call-detail-paused');

  await phone.setAirplaneMode(true);
  await phone.setPermission('recordings', true);
  await phone.completeCall({ sample: 'tasks-only.m4a' });
  await phone.openApp('ringnote://today');
  await openTab(page, 'Calls');
  await capture('calls-offline');
  await page
    .getByRole('button', { name: /Waiting for connection$/ })
    .first()
    .click();
  await expect(page.getByText('Waiting for a connection')).toBeVisible();
  await capture('call-detail-offline');
});

scene('contact history', async ({ page, phone, capture, scrollDown }) => {
  await phone.signInAsDemo();
  await openTab(page, 'Calls');
  await clickButton(page, /^Dana.*history$/);
  await expect(page.getByRole('heading', { name: 'Upcoming' })).toBeVisible();
  await capture('contact-history');
  await scrollDown();
  await capture('contact-history-scrolled');

  await clickButton(page, 'Back');
  await clickButton(page, /555-0175, history$/);
  await clickButton(page, 'Exclude from analysis');
  await capture('contact-history-excluded');
  await clickButton(page, 'Add a name');
  await capture('contact-history-name');
});

scene('import a recording', async ({ page, phone, capture, scrollDown }) => {
  await phone.signIn();
  await openTab(page, 'Calls');
  await capture('calls-empty');

  await clickButton(page, 'Import a recording');
  await capture('import-recording');

  await clickButton(page, /^Choose a file/);
  await clickButton(page, /Two tasks, no appointment/);
  await scrollDown(200);
  await capture('import-recording-file');

  // The upload stays in flight, so the call's screen shows its progress.
  await page.route('**/api/calls/*/audio', () => {});
  await clickButton(page, 'Analyze recording');
  await expect(page.getByRole('heading', { name: /^(Uploading|Analyzing)$/ })).toBeVisible();
  await capture('call-detail-processing');
});

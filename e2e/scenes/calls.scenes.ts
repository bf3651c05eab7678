import { demoContacts } from '../../dev/seed/demoTexts';
import { clickButton, openLatestCall, openTab } from '../support/recordScreens';
import { expect, scene } from '../support/scenes';

const { dana, priya, unnamed } = demoContacts;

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
  await openLatestCall(phone, dana.number);
  await expect(page.getByText('Found in this call')).toBeVisible();
  await capture('call-detail');

  await clickButton(page, /^Change the time of/);
  await scrollDown(300);
  await capture('call-detail-correction');
  await scrollDown();
  await capture('call-detail-scrolled');

  await clickButton(page, 'Delete call record');
  await capture('call-detail-delete');
  await clickButton(page, 'Keep record');
  await clickButton(page, 'Edit summary');
  await capture('call-detail-edit-summary');
});

scene('calls without an analysis', async ({ page, phone, capture }) => {
  await phone.signInAsDemo();
  await openLatestCall(phone, priya.number);
  await expect(page.getByText('Analysis failed')).toBeVisible();
  await capture('call-detail-failed');

  await openLatestCall(phone, unnamed.number);
  await capture('call-detail-skipped');

  await phone.setAirplaneMode(true);
  await phone.completeCall({ sample: 'tasks-only.m4a', number: dana.number, name: null });
  await openLatestCall(phone, dana.number);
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
});

import { noPermissionsGranted } from '../../dev/simulator/phoneState';
import {
  addEvent,
  addTaskDueToday,
  deleteAccount,
  expectEmptyApp,
  expectWelcome,
  getButton,
  leaveSetup,
  openCalendarDay,
  signInWithCode,
  signOut,
} from '../support/appSteps';
import { createEmail, expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

const stateWithoutAccount = {
  token: null,
  pushToken: null,
  callerSnapshots: {},
  overlayPreferences: null,
  widgetSnapshot: null,
  scheduledNotifications: [],
  scheduledRuns: [],
  periodicRunDueAtMs: null,
};

async function expectNoAccountState(phone: Phone) {
  await expect.poll(() => phone.getState()).toEqual(expect.objectContaining(stateWithoutAccount));
}

test('acceptance 1: the first sign-in shows an empty app', async ({ page, phone }) => {
  await phone.launch({ permissions: noPermissionsGranted });

  await signInWithCode(phone);
  await getButton(page, 'Skip for now').click();

  await expectEmptyApp(page);
});

test('acceptance 10: a new device restores events, tasks and summaries', async ({
  page,
  phone,
  secondPhone,
}) => {
  await phone.signIn();
  await phone.completeAnalyzedCall('repeat-meeting.m4a');
  await addEvent(phone, { title: 'Lunch with Jo', time: '12:30' });
  await addTaskDueToday(page, 'Renew the lease');
  await phone.waitForSync();
  const summary = await phone.getLatestSummary();

  await secondPhone.launch();
  await signInWithCode(secondPhone);

  const restored = secondPhone.page;
  await expect(getButton(restored, 'Lunch with Jo')).toContainText('12:30');
  await expect(restored.getByRole('checkbox', { name: 'Renew the lease' })).toBeVisible();
  await expect(getButton(restored, summary)).toContainText('Laura Bennett');
  await openCalendarDay(restored, 'Friday, May 15');
  await expect(getButton(restored, /2:00\sPM/)).toBeVisible();
});

test('acceptance 11: a deleted account starts empty at the next sign-in', async ({
  page,
  phone,
}) => {
  await phone.signInAsDemo();

  await deleteAccount(page);

  await expectWelcome(page);
  await expectNoAccountState(phone);
  await signInWithCode(phone);
  await leaveSetup(page);
  await expectEmptyApp(page);
});

test('a second device erases its data when the account is deleted', async ({
  page,
  phone,
  secondPhone,
}) => {
  await phone.signInAsDemo();
  await secondPhone.signIn();
  await deleteAccount(page);
  await expectWelcome(page);

  await secondPhone.sendPushMessage();

  await expectWelcome(secondPhone.page);
  await expectNoAccountState(secondPhone);
});

test('a second device uploads no queued call after the account is deleted', async ({
  page,
  phone,
  secondPhone,
}) => {
  await phone.signIn();
  await secondPhone.signIn();
  await secondPhone.setAirplaneMode(true);
  await secondPhone.completeCall({ sample: 'repeat-meeting.m4a' });
  await deleteAccount(page);
  await expectWelcome(page);

  await secondPhone.setAirplaneMode(false);

  await expectWelcome(secondPhone.page);
  expect(await secondPhone.listUploads()).toEqual([]);
});

test('a different user on the same phone sees nothing of the last one', async ({ page, phone }) => {
  await phone.signInAsDemo();
  await phone.completeAnalyzedCall('nothing-to-add.m4a');
  await signOut(page);

  await signInWithCode(phone, createEmail());
  await leaveSetup(page);
  await phone.waitForSync();

  await expectEmptyApp(page);
  const { callerSnapshots, scheduledNotifications, shownNotifications } = await phone.getState();
  expect(callerSnapshots).toEqual({});
  expect([...scheduledNotifications, ...shownNotifications]).toEqual([]);
});

test('an edit made offline reaches the other device after reconnecting', async ({
  page,
  phone,
  secondPhone,
}) => {
  await phone.signIn();
  await secondPhone.signIn();
  await phone.setAirplaneMode(true);
  await addTaskDueToday(page, 'Renew the lease');

  await phone.setAirplaneMode(false);
  await phone.waitForSync();
  await secondPhone.sendPushMessage();

  await expect(secondPhone.page.getByRole('checkbox', { name: 'Renew the lease' })).toBeVisible();
});

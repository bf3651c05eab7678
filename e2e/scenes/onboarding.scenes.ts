import {
  allPermissionsGranted,
  noPermissionsGranted,
  type PhoneState,
} from '../../dev/simulator/phoneState';
import { expireSession, openSetting } from '../support/accountScreens';
import { requestCode, signInWithCode } from '../support/appSteps';
import type { Phone } from '../support/Phone';
import { expect, scene } from '../support/scenes';

/** Before sign-in only the system's font scale enlarges text, and a browser has none to set. */
async function launchWithTextScale(phone: Phone, state: Partial<PhoneState> = {}) {
  await phone.launch(state);
  await phone.closeApp();
  await phone.page.evaluate(async (textScale) => {
    const { settings } = await window.device.loadServices();
    const { getSettings } = settings;
    settings.getSettings = async () => ({ ...(await getSettings()), textScale });
  }, phone.account.textScale);
  await phone.openApp();
}

scene('sign-in', async ({ page, phone, capture, scrollDown }) => {
  await launchWithTextScale(phone);
  await expect(page.getByLabel('Your email')).toBeVisible();
  await capture('welcome');

  await page.getByLabel('Your email').fill('alex@example');
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await scrollDown();
  await capture('welcome-invalid');

  await requestCode(page, phone.account.email);
  await page.getByLabel('6-digit code').fill('4827');
  await capture('code-entry');

  await page
    .getByLabel('6-digit code')
    .fill((await phone.readCode()) === '482713' ? '482714' : '482713');
  await expect(page.getByRole('alert')).toBeVisible();
  await scrollDown();
  await capture('code-entry-rejected');
});

scene('first setup', async ({ page, phone, capture, scrollDown }) => {
  await launchWithTextScale(phone, { permissions: { ...allPermissionsGranted, overlay: false } });
  await signInWithCode(phone);
  await expect(page.getByText('3 of 4')).toBeVisible();
  await capture('setup');

  await scrollDown();
  await capture('setup-scrolled');
});

scene('setup on a phone that needs guidance', async ({ page, phone, capture, scrollDown }) => {
  await phone.launch({
    permissions: noPermissionsGranted,
    dialer: { hidesRecordings: true, manufacturer: 'xiaomi' },
  });
  await phone.signIn();
  await openSetting(page, 'Setup checklist');
  await capture('setup-nothing-allowed');

  await page.getByText('Privacy and consent').scrollIntoViewIfNeeded();
  await capture('setup-hidden-recordings');

  await scrollDown();
  await capture('setup-battery');
});

scene('expired session and restoring', async ({ page, phone, capture }) => {
  await launchWithTextScale(phone);
  await phone.signInAsDemo();
  await expireSession(phone);
  await capture('welcome-expired');

  await page.evaluate(async () => (await window.device.loadServices()).account.signOut());
  await page.route('**/api/sync*', () => {});
  await signInWithCode(phone);
  await expect(page.getByText('Welcome back')).toBeVisible();
  await capture('restoring');

  await phone.setAirplaneMode(true);
  await expect(page.getByText('Restoring is paused')).toBeVisible();
  await capture('restoring-offline');
});

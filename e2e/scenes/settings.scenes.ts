import { openSetting } from '../support/accountScreens';
import { expect, scene } from '../support/scenes';

scene('settings', async ({ page, phone, capture, scrollDown }) => {
  await phone.signInAsDemo();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await capture('settings');

  await page.getByRole('switch').click();
  await scrollDown();
  await capture('settings-scrolled');

  for (const [title, name] of [
    ['Default reminder', 'settings-reminder'],
    ['Recordings folder', 'settings-folder'],
    ['Sign out', 'sign-out'],
  ] as const) {
    await openSetting(page, title);
    await capture(name);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await openSetting(page, 'Delete account');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await capture('delete-account');
  await page.getByRole('button', { name: 'Keep my account' }).click();

  await phone.setAirplaneMode(true);
  await openSetting(page, 'Default reminder');
  await page.getByRole('radio', { name: '1 h before' }).click();
  await openSetting(page, 'Sign out');
  await capture('sign-out-unsynced');
});

scene('excluded numbers', async ({ page, phone, capture, scrollDown }) => {
  await phone.signInAsDemo();
  await openSetting(page, 'Excluded numbers');
  await page.getByLabel('Phone number').fill('555 0142 9');
  await page.getByRole('button', { name: 'Exclude number' }).click();
  await capture('excluded-numbers-invalid');

  await page.getByLabel('Phone number').fill('415 555 0142');
  await page.getByRole('button', { name: 'Exclude number' }).click();
  await scrollDown();
  await capture('excluded-numbers');

  const removeButtons = page.getByRole('button', { name: /^Remove/ });
  for (let count = await removeButtons.count(); count > 0; count--) {
    await removeButtons.first().click();
    await expect(removeButtons).toHaveCount(count - 1);
  }
  await capture('excluded-numbers-empty');
});

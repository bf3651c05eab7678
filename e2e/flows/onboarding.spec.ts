import { noPermissionsGranted } from '../../dev/simulator/phoneState';
import { crashToday, expireSession } from '../support/accountScreens';
import { requestCode, signInWithCode } from '../support/appSteps';
import { expect, test } from '../support/fixtures';

test('a wrong code is refused, and a new code signs in', async ({ page, phone }) => {
  await phone.launch();
  await requestCode(page, phone.account.email);
  const wrongCode = (await phone.readCode()) === '000000' ? '111111' : '000000';

  await page.keyboard.type(wrongCode);
  await expect(page.getByRole('alert')).toContainText('That code is not right');
  await page.getByRole('button', { name: 'Send a new code' }).click();
  await expect(page.getByText('We sent you a new code')).toBeVisible();
  await page.getByLabel('6-digit code').fill(await phone.readCode());

  await expect(page.getByRole('heading', { name: 'Set up Ringnote' })).toBeVisible();
});

test('allowing each permission completes Setup', async ({ page, phone }) => {
  await phone.launch({ permissions: noPermissionsGranted });
  await signInWithCode(phone);

  for (const allowedCount of [1, 2, 3, 4]) {
    await page.getByText('Open settings').first().click();
    await page.getByRole('button', { name: 'Allow', exact: true }).click();
    await expect(page.getByText(`${allowedCount} of 4`)).toBeVisible();
  }
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('No calls analyzed yet.')).toBeVisible();
  await expect(page.getByText('Finish setup')).toBeHidden();
});

test('signing in after the session expired returns to the same data', async ({ page, phone }) => {
  await phone.signInAsDemo();
  await expireSession(phone);

  await signInWithCode(phone);

  await expect(page.getByText('Viewing with Dana')).toBeVisible();
});

test('a crash shows the recovery screen', async ({ page, phone, consoleErrors }) => {
  consoleErrors.allow(/Corrupt call/);
  await phone.signInAsDemo();

  await crashToday(phone);

  await expect(page.getByRole('button', { name: 'Restart Ringnote' })).toBeVisible();
});

import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { rootDirectory } from '../dev/stack/paths';
import { getButton } from './support/appSteps';
import { expect, test } from './support/fixtures';
import { analysisTimeoutMs } from './support/Phone';

const getFrame = (page: Page) => page.frameLocator('iframe');

/** Signs in as a developer does: in the phone's frame, with the code that the panel shows. */
async function signInBesidePanel(page: Page, email: string) {
  // Tests share the inbox, so the panel gets only this test's mail.
  await page.route('**/control/status', (route) =>
    route.continue({ url: `${route.request().url()}?to=${email}` }),
  );
  const frame = getFrame(page);
  await frame.getByRole('textbox', { name: 'Your email' }).fill(email);
  await frame.getByRole('button', { name: 'Email me a code' }).click();
  const code = await page.getByLabel('Latest code').innerText();
  await frame.getByRole('textbox', { name: '6-digit code' }).fill(code);
  await frame.getByRole('button', { name: 'Continue' }).click();
}

test('at phone width, the panel signs in as the demo account', async ({ page, phone }) => {
  await phone.launch();

  await getButton(page, 'Device panel').click();
  await getButton(page, 'Sign in as the demo account').click();

  await expect(page.getByRole('complementary', { name: 'Device panel' })).toBeHidden();
  await expect(getButton(page, 'Valuation with Marcus')).toBeVisible();
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test.beforeEach(async ({ page, phone }) => {
    await phone.launch();
    await signInBesidePanel(page, phone.account.email);
  });

  test('the panel places a call with a file from this computer', async ({ page }) => {
    await page.getByRole('combobox', { name: 'Recording' }).selectOption('An audio file…');
    await page
      .getByLabel('Audio file', { exact: true })
      .setInputFiles(join(rootDirectory, 'dev/recordings/repeat-meeting.m4a'));

    await getButton(page, 'Place call').click();

    await expect(page.getByRole('list', { name: 'Shown' })).toContainText('1 event added', {
      timeout: analysisTimeoutMs,
    });
  });

  test('switching to iOS keeps the session and removes the call features', async ({ page }) => {
    await expect(getFrame(page).getByRole('tab', { name: 'Calls' })).toBeVisible();

    await getButton(page, 'iOS').click();

    await expect(getFrame(page).getByRole('tab')).toHaveText([
      /Today/,
      /Calendar/,
      /Tasks/,
      /Settings/,
    ]);
    await expect(getButton(page, 'Place call')).toBeHidden();
  });
});

import { openSetting } from '../support/accountScreens';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ page, phone }) => {
  await phone.signIn();
  await page.getByRole('tab', { name: 'Settings' }).click();
});

test('dragging the slider to its end makes the text 1.5× as large', async ({ page }) => {
  const { x, y, width, height } = (await page.getByRole('slider').boundingBox())!;

  await page.mouse.move(x + 14, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width, y + height / 2, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByText('Theme')).toHaveCSS('font-size', '27px');
});

test('a tap on the slider selects the nearest size', async ({ page }) => {
  const { width, height } = (await page.getByRole('slider').boundingBox())!;

  await page.getByRole('slider').click({ position: { x: width * 0.4, y: height / 2 } });

  await expect(page.getByText('120%')).toBeVisible();
});

test('the dark theme is kept after a restart', async ({ page, phone }) => {
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();

  await phone.restartApp();

  await expect(page.getByRole('heading', { name: 'Today' })).toHaveCSS(
    'color',
    'rgb(241, 237, 249)',
  );
});

test('a chosen recordings folder shows in its row', async ({ page }) => {
  await openSetting(page, 'Recordings folder');

  await page.getByRole('button', { name: 'Choose a folder' }).click();
  await page.getByRole('button', { name: 'Music' }).click();

  await expect(page.getByRole('button', { name: /^Recordings folder/ })).toContainText('Music');
});

test('dragging a sheet down closes it', async ({ page }) => {
  await openSetting(page, 'Default reminder');
  const heading = page.getByRole('heading', { name: 'Default reminder' });
  await heading.hover();
  const { x, y, width } = (await heading.boundingBox())!;

  await page.mouse.move(x + width / 2, y - 16);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + 200, { steps: 8 });
  await page.mouse.up();

  await expect(heading).toBeHidden();
});

test('an excluded number is counted in Settings', async ({ page }) => {
  await openSetting(page, 'Excluded numbers');

  await page.getByLabel('Phone number').fill('415-555-0142');
  await page.keyboard.press('Enter');
  await expect(page.getByText('(415) 555-0142')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('1 number, never uploaded')).toBeVisible();
});

test('signing out offline warns about an unsynced change first', async ({ page, phone }) => {
  await phone.setAirplaneMode(true);
  await openSetting(page, 'Default reminder');
  await page.getByRole('radio', { name: '1 h before' }).click();

  await openSetting(page, 'Sign out');
  await expect(page.getByText('1 change not synced yet')).toBeVisible();
  await page.getByRole('button', { name: 'Sign out anyway' }).click();

  await expect(page.getByLabel('Your email')).toBeVisible();
});

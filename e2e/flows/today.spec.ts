import { getDemoId } from '../../dev/seed/demoRecords';
import { expect, test } from '../support/fixtures';

test.beforeEach(({ phone }) => phone.signInAsDemo());

test('the next appointment opens its editor, which returns to Today', async ({ page }) => {
  await page.getByRole('button', { name: /^Next.*Viewing with Dana/ }).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Viewing with Dana');

  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByRole('heading', { name: 'Tasks due' })).toBeVisible();
});

test('a completed task returns with Undo', async ({ page }) => {
  const checkbox = page.getByRole('checkbox', { name: /Return the spare keys/ });
  await checkbox.click();
  await expect(checkbox).toBeHidden();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(checkbox).not.toBeChecked();
});

test('a toast stays above the tab bar after switching tabs', async ({ page }) => {
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await page.getByRole('tab', { name: 'Today' }).click();

  await page.getByRole('checkbox', { name: /Return the spare keys/ }).click();

  const undoButton = page.getByRole('button', { name: 'Undo' });
  await undoButton.hover();
  const undoBox = (await undoButton.boundingBox())!;
  const tabBarBox = (await page.getByRole('tablist').boundingBox())!;
  expect(undoBox.y + undoBox.height).toBeLessThan(tabBarBox.y);
});

test('a link opens its call when it starts the app', async ({ page, phone }) => {
  await phone.closeApp();

  await phone.openApp(`ringnote://calls/${getDemoId('danaToday')}`);

  await expect(page.getByRole('heading', { name: 'Found in this call' })).toBeVisible();
});

test('every control on Today and Settings is at least 48 dp in both directions', async ({
  page,
}) => {
  for (const tab of ['Today', 'Settings']) {
    await page.getByRole('tab', { name: tab }).click();
    const controls = page
      .locator('#root')
      .locator('button, [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider]');

    const smallControls = await controls
      .filter({ visible: true })
      .evaluateAll((elements: HTMLElement[]) =>
        elements
          .filter(
            (element) =>
              !element.matches('.panel-handle') &&
              Math.min(element.offsetWidth, element.offsetHeight) < 48,
          )
          .map((element) => element.ariaLabel ?? element.textContent),
      );

    expect(smallControls).toEqual([]);
  }
});

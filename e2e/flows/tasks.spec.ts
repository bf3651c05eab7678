import { addTaskDueToday, getButton, openTab } from '../support/appSteps';
import { expect, test } from '../support/fixtures';
import { clickButton, swipeLeft } from '../support/recordScreens';

test('a completed task comes back with Undo', async ({ page, phone }) => {
  await phone.signIn();
  await addTaskDueToday(page, 'Call the surveyor');

  await page.getByRole('checkbox', { name: 'Call the surveyor' }).click();
  await expect(page.getByRole('tab', { name: 'Done · 1' })).toBeVisible();
  await clickButton(page, 'Undo');

  await expect(page.getByRole('tab', { name: 'Open · 1' })).toBeVisible();
});

test('a task deleted by a swipe comes back with Undo', async ({ page, phone }) => {
  await phone.signInAsDemo();
  await openTab(page, 'Tasks');

  await swipeLeft(page, /^Book the photographer/);
  await clickButton(page, 'Delete Book the photographer');
  await expect(page.getByRole('tab', { name: 'Open · 4' })).toBeVisible();
  await clickButton(page, 'Undo');

  await expect(getButton(page, 'Book the photographer, Tomorrow, Marcus Bell')).toBeVisible();
});

test('a task edited offline is still there after a restart', async ({ page, phone }) => {
  await phone.signInAsDemo();
  await phone.setAirplaneMode(true);
  await openTab(page, 'Tasks');

  await clickButton(page, /^Order new sale boards/);
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await clickButton(page, 'Save');
  await expect(getButton(page, 'Order new sale boards, Tomorrow')).toBeVisible();
  await phone.restartApp();
  await openTab(page, 'Tasks');

  await expect(getButton(page, 'Order new sale boards, Tomorrow')).toBeVisible();
});

test('scrolling reaches the last task of several pages', async ({ page, phone }) => {
  await phone.signIn();
  await phone.setAirplaneMode(true);
  await page.evaluate(async () => {
    const { tasks } = await window.device.loadServices();
    for (let day = 1; day <= 70; day++) {
      const dueAt = new Date(2026, 5, day, 12).toISOString();
      await tasks.createTask({
        title: `Task ${day}`,
        dueAt,
        allDay: false,
        contactId: null,
        note: null,
      });
    }
  });
  await openTab(page, 'Tasks');
  await page.getByRole('checkbox', { name: 'Task 1', exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByRole('checkbox', { name: 'Task 70' })).toBeInViewport({ timeout: 500 });
  }).toPass();
});

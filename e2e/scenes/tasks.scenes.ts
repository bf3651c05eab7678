import { getDemoId } from '../../dev/seed/demoRecords';
import { openTab } from '../support/appSteps';
import { breakDatabaseQueries, clickButton, swipeLeft } from '../support/recordScreens';
import { expect, scene } from '../support/scenes';

scene('tasks', async ({ page, phone, capture }) => {
  await phone.signInAsDemo();
  await openTab(page, 'Tasks');
  await expect(page.getByRole('heading', { name: 'Overdue' })).toBeVisible();
  await capture('tasks');

  await page.getByRole('checkbox', { name: /^Book the photographer/ }).click();
  await expect(page.getByText('Task completed')).toBeVisible();
  await swipeLeft(page, /^Email the fee quote/);
  await capture('tasks-swipe-undo');

  await page.getByRole('tab', { name: /^Done/ }).click();
  await phone.setAirplaneMode(true);
  await capture('tasks-done-offline');
});

scene('task editor', async ({ page, phone, capture, scrollDown }) => {
  await phone.signInAsDemo();
  await openTab(page, 'Tasks');
  await clickButton(page, /^Send the floor plan/);
  await expect(page.getByRole('heading', { name: 'Edit task' })).toBeVisible();
  await capture('task-editor');
  await scrollDown();
  await capture('task-editor-scrolled');

  await page.evaluate(
    async (id) => (await window.device.loadServices()).tasks.deleteTask(id),
    getDemoId('floorPlan'),
  );
  await scrollDown(-10_000);
  await expect(page.getByText('This was just deleted')).toBeVisible();
  await capture('task-editor-deleted');

  await clickButton(page, 'Close');
  await clickButton(page, 'Add task');
  await capture('task-editor-new');
});

scene('no tasks', async ({ page, phone, capture }) => {
  await phone.signIn();
  await openTab(page, 'Tasks');
  await expect(page.getByText('No tasks.')).toBeVisible();
  await capture('tasks-empty');
});

scene('tasks loading', async ({ page, phone, capture }) => {
  await phone.signIn();
  await breakDatabaseQueries(page, 'pending');
  await openTab(page, 'Tasks');
  await capture('tasks-loading');
  await openTab(page, 'Calendar');
  await capture('calendar-loading');
  await openTab(page, 'Calls');
  await capture('calls-loading');
});

scene('tasks that fail to load', async ({ page, phone, capture, consoleErrors }) => {
  consoleErrors.allow(/SQLITE_IOERR/);
  await phone.signIn();
  await breakDatabaseQueries(page, 'error');
  await openTab(page, 'Tasks');
  await capture('tasks-error');

  await clickButton(page, 'Add task');
  await page.getByLabel('Title').fill('Call the surveyor');
  await clickButton(page, 'Save');
  await expect(page.getByText('Not saved')).toBeVisible();
  await capture('task-editor-save-failed');
});

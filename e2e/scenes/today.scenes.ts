import { allPermissionsGranted } from '../../dev/simulator/phoneState';
import { crashToday, openSetting } from '../support/accountScreens';
import { expect, scene } from '../support/scenes';

scene('today', async ({ page, phone, capture, scrollDown, consoleErrors }) => {
  await phone.signInAsDemo();
  await expect(page.getByText('Tasks due')).toBeVisible();
  await capture('today');

  await page
    .getByText('Tasks due')
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await capture('today-tasks');

  await page
    .getByText('To confirm', { exact: true })
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await capture('today-suggestion');

  await scrollDown();
  await capture('today-recent-calls');

  await page.getByRole('tab', { name: 'Today' }).click();
  consoleErrors.allow(/status of 503/);
  await page.route('**/api/sync*', (route) => route.fulfill({ status: 503 }));
  await phone.bringToForeground();
  await expect(page.getByText(/Couldn’t sync/)).toBeVisible();
  await capture('today-sync-error');

  await page.unroute('**/api/sync*');
  await phone.setAirplaneMode(true);
  await phone.completeCall({ sample: 'meeting-and-quote.m4a' });
  await phone.advanceClock({ minutes: 45 });
  await phone.bringToForeground();
  await capture('today-offline');

  await phone.advanceClock({ minutes: 8 * 60 });
  await phone.bringToForeground();
  await capture('today-evening');
});

scene('today without data', async ({ page, phone, capture }) => {
  await phone.launch({ permissions: { ...allPermissionsGranted, overlay: false } });
  await phone.signIn();
  await expect(page.getByText('No calls analyzed yet.')).toBeVisible();
  await capture('today-empty');

  await phone.setPermission('overlay', true);
  await phone.completeCall({ number: '+14155550175', durationSec: 60 });
  await phone.advanceClock({ minutes: 11 });
  await phone.bringToForeground();
  await expect(page.getByText('No recording found')).toBeVisible();
  await capture('today-recording-off');

  await page.getByText('No recording found').click();
  await page.getByRole('button', { name: 'Open Phone app' }).scrollIntoViewIfNeeded();
  await capture('setup-recording-off');
});

scene('today while loading and failing', async ({ page, phone, capture }) => {
  await phone.signIn();
  await phone.closeApp();
  const pendingRead = await page.evaluateHandle(async () => {
    const read = { reject: (_error: Error) => {} };
    const result = new Promise<number>((_resolve, reject) => (read.reject = reject));
    (await window.device.loadServices()).calls.countProcessingCalls = () => result;
    return read;
  });
  await phone.openApp();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await capture('today-loading');

  await pendingRead.evaluate((read) => read.reject(new Error('disk I/O error')));
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('today-error');
});

scene('recovery', async ({ page, phone, capture, consoleErrors }) => {
  consoleErrors.allow(/Corrupt call/);
  await phone.signInAsDemo();
  await crashToday(phone);
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await capture('recovery');
});

scene('iOS', async ({ page, phone, capture, scrollDown }) => {
  await phone.launch({ os: 'ios' });
  await phone.signIn();
  await expect(page.getByText('Call features need Android')).toBeVisible();
  await capture('ios-today');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await scrollDown(200);
  await capture('ios-settings');

  await openSetting(page, 'Setup checklist');
  await capture('ios-setup');
});

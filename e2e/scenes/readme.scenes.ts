import { join } from 'node:path';
import { demoContacts } from '../../dev/seed/demoTexts';
import { rootDirectory } from '../../dev/stack/paths';
import { openDemoRecord } from '../support/recordScreens';
import { saveScreenshot, scene } from '../support/scenes';

scene('README pictures', async ({ page, phone }) => {
  const captureImage = (name: string) =>
    saveScreenshot(page, join(rootDirectory, 'docs/images', `${name}.png`));
  await phone.signInAsDemo();
  await captureImage('today');

  await openDemoRecord(phone, 'calls', 'danaToday');
  await page.getByText('Found in this call').waitFor();
  await captureImage('call-detail');

  await phone.closeApp();
  await captureImage('widget');

  await phone.startRinging({ number: demoContacts.dana.number, name: demoContacts.dana.name });
  await captureImage('incoming-call');
});

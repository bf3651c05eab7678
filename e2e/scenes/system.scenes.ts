import { demoContacts } from '../../dev/seed/demoTexts';
import { expect, scene } from '../support/scenes';

const { dana } = demoContacts;
const callers = {
  known: { number: dana.number, name: dana.name },
  unknown: { number: '+14155550193' },
  withheld: { number: '' },
};

scene('incoming call', async ({ page, phone, capture }) => {
  await phone.signInAsDemo();

  for (const [name, caller] of Object.entries(callers)) {
    await phone.startRinging(caller);
    await expect(page.getByRole('region', { name: 'Caller overlay' })).toBeVisible();
    await capture(`incoming-call-${name}`);
  }

  await phone.startRinging(callers.known);
  await phone.setLocked(true);
  await capture('incoming-call-locked');

  await phone.setLocked(false);
  await phone.setPermission('overlay', false);
  await capture('incoming-call-heads-up');
});

scene('widget', async ({ phone, capture }) => {
  await phone.launch();
  await phone.closeApp();
  await capture('widget-signed-out');

  await phone.openApp();
  await phone.signIn();
  await phone.closeApp();
  await capture('widget-empty');

  await phone.openApp();
  await phone.signInAsDemo();
  await phone.closeApp();
  await capture('widget');
});

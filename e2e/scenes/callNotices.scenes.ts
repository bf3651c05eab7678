import { demoContacts } from '../../dev/seed/demoTexts';
import type { components } from '../../mobile/src/api/schema';
import { getVisibleText } from '../support/appSteps';
import type { CallOptions, Phone } from '../support/Phone';
import { centerInViewport, expect, scene } from '../support/scenes';

const uploadUrlPattern = '**/api/calls/*/audio';
const callWithDana = { sample: 'nothing-to-add.m4a', number: demoContacts.dana.number };

async function openNewCall(phone: Phone, options: CallOptions = {}) {
  await phone.completeCall({ ...callWithDana, ...options });
  const [call] = await phone.listCalls();
  await phone.openApp(`ringnote://calls/${call!.id}`);
}

scene('calls that are not uploaded', async ({ page, phone, capture }) => {
  await phone.signInAsDemo();

  await openNewCall(phone, { durationSec: 5 });
  await expect(page.getByRole('heading', { name: 'Skipped, too short' })).toBeVisible();
  await capture('call-detail-too-short');

  await openNewCall(phone, { durationSec: 65 * 60 });
  await expect(page.getByRole('heading', { name: 'Failed, too long' })).toBeVisible();
  await capture('call-detail-too-long');

  await page.evaluate(
    async (number) => (await window.device.loadServices()).settings.excludeNumber(number),
    callWithDana.number,
  );
  await openNewCall(phone);
  await expect(page.getByRole('heading', { name: 'Skipped, excluded' })).toBeVisible();
  await capture('call-detail-excluded');
});

scene('delayed upload', async ({ page, phone, capture, consoleErrors }) => {
  consoleErrors.allow(/status of 503/);
  await phone.signInAsDemo();
  await page.route(uploadUrlPattern, (route) => route.fulfill({ status: 503 }));

  await openNewCall(phone);

  await expect(page.getByRole('heading', { name: 'Upload delayed' })).toBeVisible();
  await capture('call-detail-delayed');
});

scene('suggested move', async ({ page, phone, capture }) => {
  await phone.signInAsDemo();
  await page.route(uploadUrlPattern, (route) => {
    const analysis: components['schemas']['Analysis'] = {
      callId: route.request().url().split('/').at(-2)!,
      summary: 'Dana may move Friday’s shortlist review to 4 PM.',
      items: [
        {
          kind: 'event_update',
          title: 'Shortlist review',
          startAt: '2026-05-15T16:00:00-07:00',
          refersToExisting: true,
          needsConfirmation: true,
          quote: 'Maybe we could make it four on Friday?',
        },
      ],
    };
    return route.fulfill({ json: analysis });
  });

  await openNewCall(phone);

  await expect(page.getByText('Found in this call')).toBeVisible();
  await centerInViewport(getVisibleText(page, /make it four/));
  await capture('call-detail-suggested-move');
});

import { createTestApp } from '../../../testing/testApp';

const MINUTE_MS = 60_000;

function getStatus(app) {
  return app.services.setup.getSetupStatus();
}

async function completeUnrecordedCall(app) {
  await app.completeCall({ audio: null });
  await app.phone.advanceClock(3 * MINUTE_MS);
}

test('each permission is reported as the phone has it', async () => {
  const app = await createTestApp();

  app.phone.setPermission('overlay', false);

  expect((await getStatus(app)).permissions).toEqual({
    phone: true,
    recordings: true,
    notifications: true,
    overlay: false,
  });
});

describe('automatic recording', () => {
  test('is unknown before the first call', async () => {
    expect((await getStatus(await createTestApp())).recording).toBe('unknown');
  });

  test('is on after a recorded call', async () => {
    const app = await createTestApp();

    await app.completeCall();

    expect((await getStatus(app)).recording).toBe('on');
  });

  test('is off only once 10 minutes pass without a file', async () => {
    const app = await createTestApp();
    await completeUnrecordedCall(app);
    expect((await getStatus(app)).recording).toBe('unknown');

    await app.phone.advanceClock(7 * MINUTE_MS);

    expect((await getStatus(app)).recording).toBe('off');
  });

  test('is on when the file comes too late to match but within 10 minutes', async () => {
    const app = await createTestApp();
    await completeUnrecordedCall(app);

    app.phone.addRecording({ name: 'Dana Reyes-2701121000.mp3' });
    await app.phone.advanceClock(10 * MINUTE_MS);

    expect((await getStatus(app)).recording).toBe('on');
  });
});

describe('repeated skips', () => {
  test.each([
    [2, false],
    [3, true],
  ])('after %i calls without a file: %s', async (callCount, expected) => {
    const app = await createTestApp();

    for (let index = 0; index < callCount; index++) await completeUnrecordedCall(app);

    expect((await getStatus(app)).hasRepeatedSkips).toBe(expected);
  });

  test('end with the next recorded call', async () => {
    const app = await createTestApp();
    for (let index = 0; index < 3; index++) await completeUnrecordedCall(app);

    await app.completeCall();

    expect((await getStatus(app)).hasRepeatedSkips).toBe(false);
  });

  test('do not count short calls', async () => {
    const app = await createTestApp();

    for (let index = 0; index < 3; index++) await app.completeCall({ durationSec: 5, audio: null });

    expect((await getStatus(app)).hasRepeatedSkips).toBe(false);
  });
});

test('a dialer that hides its recordings is reported', async () => {
  const app = await createTestApp({ dialer: { hidesRecordings: true, manufacturer: 'google' } });

  expect(await getStatus(app)).toMatchObject({
    dialerHidesRecordings: true,
    batteryGuidance: null,
  });
});

test('a Xiaomi phone gets guidance on Autostart', async () => {
  const app = await createTestApp({ dialer: { hidesRecordings: false, manufacturer: 'xiaomi' } });

  expect((await getStatus(app)).batteryGuidance).toContain('Autostart');
});

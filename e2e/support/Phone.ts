import { expect, type Page } from '@playwright/test';
import type { SeedOptions } from '../../dev/seed/seedAccount';
import type { SimulatedCall } from '../../dev/simulator/calls';
import { allPermissionsGranted, type PhoneState } from '../../dev/simulator/phoneState';
import type { StackStatus } from '../../dev/stack/controlServer';
import type { PermissionName } from '../../mobile/src/platform';

/** Every phone starts on Tuesday 12 May 2026 at 10:50 AM, local time, and its clock then runs. */
const startTime = new Date('2026-05-12T10:50:00-07:00');

export const analysisTimeoutMs = 180_000;
const launchTimeoutMs = 60_000;

export interface CallOptions extends Partial<Omit<SimulatedCall, 'audio'>> {
  /** A file in dev/recordings, which also supplies the caller. Without it, there is no recording. */
  sample?: string;
}

/** Operates the simulated phone in `page`: everything that happens outside the app's screens. */
export class Phone {
  private isLaunched = false;

  constructor(
    readonly page: Page,
    readonly account: Required<SeedOptions>,
  ) {}

  /** Opens the freshly installed app. Every permission is granted unless `state` says otherwise. */
  async launch(state: Partial<PhoneState> = {}) {
    await this.page.addInitScript(
      ({ state, startTimeMs }) => {
        window.initialPhoneState = { clockOffsetMs: startTimeMs - Date.now(), ...state };
      },
      { state: { permissions: allPermissionsGranted, ...state }, startTimeMs: +startTime },
    );
    await this.page.goto('/');
    await this.waitForDevice();
    this.isLaunched = true;
  }

  /** Signs in without the screens, to an account with no records, and skips Setup. */
  signIn(options: Partial<SeedOptions> = {}) {
    return this.signInAsDemo({ variant: undefined, ...options });
  }

  /** Like `signIn`, to an account that holds the demo week of dev/seed. */
  async signInAsDemo(options: Partial<SeedOptions> = {}) {
    if (!this.isLaunched) await this.launch();
    await this.page.evaluate((options) => window.device.signIn(options), {
      ...this.account,
      ...options,
    });
    await expect(this.page.getByRole('tab', { name: 'Today' })).toBeVisible();
  }

  /** Resolves to the latest code mailed to `email`. */
  async readCode(email = this.account.email) {
    const response = await this.page.request.get('/control/status', { params: { to: email } });
    const code = ((await response.json()) as StackStatus).messages[0]?.code;
    if (!code) throw new Error(`The inbox has no code for ${email}`);
    return code;
  }

  /** Resolves after the background work that the hang-up starts. */
  async completeCall(options: CallOptions) {
    await this.page.evaluate(
      (call) => window.device.phone.completeCall(call),
      await this.loadCall(options),
    );
  }

  /** Completes the call in `sample`, and waits until its analysis is merged. */
  async completeAnalyzedCall(sample: string) {
    await this.completeCall({ sample });
    await this.waitForAnalysis();
  }

  /** On a busy machine the server answers 202 first, and the app asks again later. */
  async waitForAnalysis() {
    const getLatestStatus = async () => (await this.listCalls())[0]?.status;
    await expect.poll(getLatestStatus, { timeout: analysisTimeoutMs }).toBe('done');
  }

  async startRinging(options: CallOptions) {
    await this.page.evaluate(
      (call) => window.device.startRinging(call),
      await this.loadCall(options),
    );
  }

  async advanceClock({ minutes }: { minutes: number }) {
    await this.page.evaluate((ms) => window.device.phone.advanceClock(ms), minutes * 60_000);
  }

  async advanceClockTo(time: string) {
    await this.page.evaluate((timeMs) => {
      const { advanceClock, platform } = window.device.phone;
      return advanceClock(timeMs - platform.clock.now().getTime());
    }, Date.parse(time));
  }

  async setAirplaneMode(isOn: boolean) {
    await this.page.evaluate((isOn) => window.device.phone.setAirplaneMode(isOn), isOn);
  }

  async setLocked(isLocked: boolean) {
    await this.page.evaluate((isLocked) => window.device.phone.setLocked(isLocked), isLocked);
  }

  async setPermission(name: PermissionName, isGranted: boolean) {
    await this.page.evaluate(
      ({ name, isGranted }) => window.device.phone.setPermission(name, isGranted),
      { name, isGranted },
    );
  }

  /** Makes the app read the clock and the permissions again, and sync. */
  async bringToForeground() {
    await this.page.evaluate(() => window.device.phone.bringToForeground());
  }

  async sendPushMessage() {
    await this.page.evaluate(() => window.device.phone.sendPushMessage());
  }

  /** Opens the app, at the `ringnote://` link if one is given. */
  async openApp(link?: string) {
    await this.page.evaluate((link) => window.device.openApp(link), link);
  }

  /** Shows the home screen with the widget. Only background work runs until `openApp`. */
  async closeApp() {
    await this.page.evaluate(() => window.device.closeApp());
    await expect(this.page.getByRole('region', { name: 'Home screen' })).toBeVisible();
  }

  /** Ends the app's process and starts it again. The phone keeps its storage. */
  async restartApp() {
    await this.page.evaluate(() => window.device.savePhone());
    await this.page.reload();
    await this.waitForDevice();
  }

  /** Confirms `value` in the open system picker: `2026-05-15` or `14:30`. */
  async pickDateOrTime(value: string) {
    const dialog = this.page.getByRole('dialog', { name: /^Select (date|time)$/ });
    await dialog.locator('input').fill(value);
    await dialog.getByRole('button', { name: 'OK' }).click();
    // The page is inert until the dialog closes, and `fill` on an inert field types nothing.
    await dialog.waitFor({ state: 'hidden' });
  }

  getState() {
    return this.page.evaluate(() => {
      const { recordings, ...state } = window.device.phone.getState();
      return state;
    });
  }

  /** The app's requests since its start, such as `POST /calls/:id/audio`. */
  listRequests() {
    return this.page.evaluate(() => window.device.phone.requestLog);
  }

  async listUploads() {
    return (await this.listRequests()).filter((request) => request.endsWith('/audio'));
  }

  /** The calls in the app's database, newest first. */
  listCalls() {
    return this.page.evaluate(async () =>
      (await window.device.loadServices()).calls.listCalls({ limit: 100 }),
    );
  }

  async getLatestSummary() {
    const [call] = await this.listCalls();
    if (!call?.summary) throw new Error(`The latest call has no summary; status: ${call?.status}`);
    return call.summary;
  }

  /** Waits until the app has pushed every local change, without prompting it to. */
  async waitForSync() {
    const countUnsyncedChanges = async () =>
      (await window.device.loadServices()).account.countUnsyncedChanges();
    await expect.poll(() => this.page.evaluate(countUnsyncedChanges)).toBe(0);
  }

  private loadCall(options: CallOptions) {
    return this.page.evaluateHandle(async ({ sample, ...call }): Promise<SimulatedCall> => {
      const defaults = sample
        ? await window.device.loadSampleCall(sample)
        : { number: '', audio: null };
      return { ...defaults, ...call };
    }, options);
  }

  /** In a wide window, the phone is in a frame. */
  private async waitForDevice() {
    const hasDevice = () => 'device' in (window.frames[0] ?? window);
    await this.page.waitForFunction(hasDevice, null, { timeout: launchTimeoutMs });
  }
}

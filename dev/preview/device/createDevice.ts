import { createServices } from '../../../mobile/src/services/createServices';
import type { Services } from '../../../mobile/src/services/types';
import { seedAccount, type SeedOptions } from '../../seed/seedAccount';
import type { SimulatedCall } from '../../simulator/calls';
import { createSimulatedPhone } from '../../simulator/createSimulatedPhone';
import { noPermissionsGranted, type PhoneState } from '../../simulator/phoneState';
import { loadSampleCall } from './audio';
import { fetchStackStatus, readCode } from './controlApi';
import { createDialogPrompts } from './prompts';
import { keepPhoneSaved, loadPhone } from './savedPhone';
import { createScreenStore } from './screens';

export type Device = Awaited<ReturnType<typeof createDevice>>;

const apiUrl = '/api';
const dueWorkIntervalMs = 1000;

/** Creates the simulated phone with the app installed, as mobile/index.js does on a real one. */
export async function createDevice(initialState?: Partial<PhoneState>) {
  // A session on one API is unknown to the other, so each has its own phone.
  const storageKey = (await fetchStackStatus()).stubMode ? 'stub-phone' : 'backend-phone';
  const { state = initialState, sqlite } = await loadPhone(storageKey);
  const phone = await createSimulatedPhone({
    apiUrl,
    sqlite,
    permissions: noPermissionsGranted,
    ...state,
  });
  const screens = createScreenStore();
  Object.assign(phone.prompts, createDialogPrompts(phone, screens));

  let services: Promise<Services> | undefined;
  function loadServices() {
    services ??= createServices(phone.platform).catch((error) => {
      services = undefined;
      throw error;
    });
    return services;
  }
  phone.setBackgroundTask(async () => (await loadServices()).runBackgroundSync());
  setInterval(phone.runDueWork, dueWorkIntervalMs);

  /** Seeds the account, then signs in with the mailed code and skips Setup. */
  async function signIn(options: SeedOptions) {
    const { account, runBackgroundSync } = await loadServices();
    await seedAccount(options, { apiUrl, clock: phone.platform.clock, readCode });
    if ((await account.getSession()).status === 'signedIn') await account.signOut();
    await account.requestCode(options.email);
    await account.verifyCode(options.email, await readCode(options.email));
    await account.finishSetup();
    await runBackgroundSync();
  }

  /** Starts the app from cold when it is closed. */
  function openApp(link: string | null = null) {
    if (screens.getState().isAppOpen) {
      if (link) phone.openLink(link);
    } else {
      phone.store.setState({ initialLink: link });
      screens.setState({ isAppOpen: true });
    }
  }

  function startRinging(call: SimulatedCall) {
    phone.startRinging({ number: call.number, name: call.name });
    screens.setState({ ringingCall: call });
  }

  async function stopRinging(type: 'incoming' | 'missed') {
    const { ringingCall } = screens.getState();
    screens.setState({ ringingCall: null });
    if (ringingCall) await phone.completeCall({ ...ringingCall, type });
  }

  return {
    phone,
    screens,
    loadServices,
    loadSampleCall,
    signIn,
    openApp,
    /** Unmounts the app, so that only background work runs, and shows the home screen. */
    closeApp: () => screens.setState({ isAppOpen: false }),
    startRinging,
    stopRinging,
    ...keepPhoneSaved(storageKey, phone),
  };
}

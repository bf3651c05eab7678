import type { PermissionName } from '../../../mobile/src/platform';
import { sampleCalls } from '../../recordings/sampleCalls';
import type { SimulatedPhone } from '../../simulator/createSimulatedPhone';
import { vendorDirectoryUri } from '../../simulator/recordings';
import type { SystemPrompts } from '../../simulator/systemPrompts';
import { loadSampleCall, readAudioFile } from './audio';
import type { Prompt, ScreenStore } from './screens';

const permissionActions: Record<PermissionName, string> = {
  phone: 'access your phone call logs',
  recordings: 'access music and audio on this device',
  notifications: 'send you notifications',
  overlay: 'display over other apps',
};

const directories = [
  { uri: vendorDirectoryUri, name: 'Recordings/Call' },
  { uri: 'file:///storage/emulated/0/Music', name: 'Music' },
];

const sampleChoices = sampleCalls.map((call) => ({ label: call.title, value: call.fileName }));

/** Answers the system's prompts through dialogs on the phone's display. */
export function createDialogPrompts(phone: SimulatedPhone, screens: ScreenStore): SystemPrompts {
  async function showPrompt(prompt: Omit<Prompt, 'respond'>) {
    const answer = await new Promise<string | File | null>((respond) =>
      screens.setState({ prompt: { ...prompt, respond } }),
    );
    screens.setState({ prompt: null });
    return answer;
  }

  return {
    async requestPermission(name) {
      const answer = await showPrompt({
        title: `Allow Ringnote to ${permissionActions[name]}?`,
        choices: [
          { label: 'Allow', value: 'allow' },
          { label: 'Don’t allow', value: 'deny' },
        ],
      });
      return answer === null ? phone.getState().permissions[name] : answer === 'allow';
    },

    async pickFile() {
      const title = 'Choose an audio file';
      const answer = await showPrompt({ title, choices: sampleChoices, acceptsFile: true });
      if (answer === null) return null;
      return typeof answer === 'string' ? loadSampleCall(answer) : readAudioFile(answer);
    },

    async pickDirectory() {
      const choices = directories.map(({ uri, name }) => ({ label: name, value: uri }));
      const answer = await showPrompt({ title: 'Choose a folder', choices });
      return directories.find(({ uri }) => uri === answer) ?? null;
    },

    async openDialer(number) {
      const answer = await showPrompt({
        title: number ? `Call ${number}` : 'Phone',
        message: 'Choose what is said in the call.',
        choices: sampleChoices,
      });
      if (typeof answer !== 'string') return;
      const sample = await loadSampleCall(answer);
      void phone.completeCall({
        ...sample,
        ...(number && { number, name: null }),
        type: 'outgoing',
      });
    },

    async openBatterySettings() {
      const choices = [{ label: 'Unrestricted', value: 'unrestricted' }];
      await showPrompt({ title: 'Battery use for Ringnote', choices });
    },
  };
}

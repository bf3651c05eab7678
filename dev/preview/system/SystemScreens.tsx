import { useStore } from 'zustand';
import type { Device } from '../device/createDevice';
import { DateTimeDialog } from './DateTimeDialog';
import { HomeScreen } from './HomeScreen';
import { IncomingCallScreen } from './IncomingCallScreen';
import { PromptDialog } from './PromptDialog';
import { SystemBars } from './SystemBars';
import './system.css';

/** Everything on the phone's display that the operating system draws. */
export function SystemScreens({ device }: { device: Device }) {
  const { isAppOpen, ringingCall, prompt } = useStore(device.screens);
  const picker = useStore(device.phone.openPicker);
  const appColorScheme = useStore(device.phone.store, (state) => state.appColorScheme);

  return (
    <div className="simulator">
      {!isAppOpen && <HomeScreen device={device} />}
      {ringingCall && <IncomingCallScreen device={device} caller={ringingCall} />}
      {prompt && <PromptDialog prompt={prompt} />}
      {picker && (
        <div style={{ colorScheme: appColorScheme === 'auto' ? undefined : appColorScheme }}>
          <DateTimeDialog key={picker.mode} {...picker} />
        </div>
      )}
      <SystemBars phone={device.phone} />
    </div>
  );
}

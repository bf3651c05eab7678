import { useStore } from 'zustand';
import type { LocaleSettings } from '../../../mobile/src/platform';
import type { PhoneState } from '../../simulator/phoneState';
import { ActionButton, Section, Segments, Switch } from './controls';
import type { SectionProps } from './DevicePanel';

const locales: Record<string, LocaleSettings> = {
  US: { languageTag: 'en-US', phoneRegion: 'US', uses24HourClock: false },
  GB: { languageTag: 'en-GB', phoneRegion: 'GB', uses24HourClock: true },
};

export function PhoneSection({ device, onShowPhone }: SectionProps) {
  const { phone } = device;
  const state = useStore(phone.store);
  const isAppOpen = useStore(device.screens, (screens) => screens.isAppOpen);

  function changeSettings(changes: Partial<PhoneState>) {
    phone.store.setState(changes);
    phone.bringToForeground();
  }

  async function restartApp(changes: Partial<PhoneState> = {}) {
    phone.store.setState(changes);
    await device.savePhone();
    location.reload();
  }

  async function erasePhone() {
    await device.erasePhone();
    location.reload();
  }

  function toggleApp() {
    if (isAppOpen) device.closeApp();
    else device.openApp();
    onShowPhone?.();
  }

  return (
    <Section title="Phone" icon="cellphone">
      <div className="panel-row">
        <Segments
          label="System"
          options={[
            { label: 'Android', value: 'android' },
            { label: 'iOS', value: 'ios' },
          ]}
          value={state.os}
          onChange={(os) => restartApp({ os })}
        />
        <Segments
          label="Region"
          options={[
            { label: 'US', value: 'US' },
            { label: 'UK', value: 'GB' },
          ]}
          value={state.locale.phoneRegion}
          onChange={(region) => changeSettings({ locale: locales[region] })}
        />
      </div>
      <div>
        <Switch
          label="Airplane mode"
          checked={state.isAirplaneMode}
          onChange={phone.setAirplaneMode}
        />
        <Switch label="Locked" checked={state.isLocked} onChange={phone.setLocked} />
        <Switch
          label="Dialer hides its recordings"
          checked={state.dialer.hidesRecordings}
          onChange={(hidesRecordings) =>
            changeSettings({ dialer: { ...state.dialer, hidesRecordings } })
          }
        />
      </div>
      <div className="panel-row">
        <ActionButton label={isAppOpen ? 'Home and widget' : 'Open the app'} onClick={toggleApp} />
        <ActionButton label="Restart" onClick={restartApp} />
        <ActionButton label="Erase" onClick={erasePhone} />
      </div>
    </Section>
  );
}

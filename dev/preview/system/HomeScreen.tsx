import { selectWidgetContent } from '../../simulator/widgetContent';
import type { Device } from '../device/createDevice';
import logoUrl from '../logo.svg';
import { Icon } from '../shared/Icon';
import { usePhone } from '../shared/usePhone';
import { Widget } from './Widget';
import './homeScreen.css';

export function HomeScreen({ device }: { device: Device }) {
  const { state, now } = usePhone(device.phone);

  return (
    <section aria-label="Home screen" className="system-screen home-screen">
      {state.os === 'android' && (
        <Widget
          content={selectWidgetContent(state.widgetSnapshot, now.getTime())}
          onPress={() => device.openApp('ringnote://today')}
        />
      )}
      <footer>
        <button onClick={() => device.phone.prompts.openDialer()}>
          <Icon name="phone" size={28} /> Phone
        </button>
        <button onClick={() => device.openApp()}>
          <img src={logoUrl} alt="" /> Ringnote
        </button>
      </footer>
    </section>
  );
}

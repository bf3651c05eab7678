import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { format } from 'date-fns';
import type { SimulatedPhone } from '../../simulator/createSimulatedPhone';
import type { IconName } from '../shared/Icon';
import { usePhone } from '../shared/usePhone';

/** The status text clips an inverting filter, so it contrasts with whatever is drawn below. */
export function SystemBars({ phone }: { phone: SimulatedPhone }) {
  const { state, now } = usePhone(phone);
  const icons: IconName[] = state.isAirplaneMode ? ['airplane'] : ['wifi', 'signal'];
  if (state.isLocked) icons.unshift('lock');
  icons.push('battery-80');

  return (
    <>
      <div aria-hidden className="status-bar">
        <svg>
          <clipPath id="status-bar-text">
            <text x="28" y="28" className="status-time">
              {format(now, state.locale.uses24HourClock ? 'HH:mm' : 'h:mm')}
            </text>
            <text x="100%" dx="-22" y="30" className="status-icons">
              {String.fromCodePoint(...icons.map((name) => glyphs[name]))}
            </text>
          </clipPath>
        </svg>
      </div>
      <div className="navigation-handle" />
    </>
  );
}

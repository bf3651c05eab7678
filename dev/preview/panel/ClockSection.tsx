import { format } from 'date-fns';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { usePhone } from '../shared/usePhone';
import { ActionButton, Section } from './controls';
import type { SectionProps } from './DevicePanel';

const stepsMs = {
  '+1 min': millisecondsInMinute,
  '+5 min': 5 * millisecondsInMinute,
  '+1 h': millisecondsInHour,
  '+1 day': millisecondsInDay,
};

export function ClockSection({ device: { phone } }: SectionProps) {
  const { state, now } = usePhone(phone);

  async function advanceClock(durationMs: number) {
    await phone.advanceClock(durationMs);
    phone.bringToForeground();
  }

  function resetClock() {
    phone.store.setState({ clockOffsetMs: 0 });
    phone.bringToForeground();
  }

  return (
    <Section title="Clock" icon="clock-outline">
      <p className="panel-time">{format(now, 'EEEE d MMMM, p')}</p>
      <div className="panel-row">
        {Object.entries(stepsMs).map(([label, durationMs]) => (
          <ActionButton key={label} label={label} onClick={() => advanceClock(durationMs)} />
        ))}
        {state.clockOffsetMs !== 0 && (
          <ActionButton label="Back to the real time" onClick={resetClock} />
        )}
      </div>
    </Section>
  );
}

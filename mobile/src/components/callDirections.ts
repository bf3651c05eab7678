import { formatDuration } from '../domain/dateFormat';
import type { Call, CallDirection } from '../domain/records';
import type { IconName } from './ui';

export const CALL_DIRECTIONS: Record<
  CallDirection,
  { label: string; arrowIcon: IconName; phoneIcon: IconName }
> = {
  incoming: {
    label: 'Incoming',
    arrowIcon: 'arrow-bottom-left',
    phoneIcon: 'phone-incoming-outline',
  },
  outgoing: {
    label: 'Outgoing',
    arrowIcon: 'arrow-top-right',
    phoneIcon: 'phone-outgoing-outline',
  },
};

/** "Incoming · 4 min". The duration is 0 for an imported file that does not state its length. */
export function formatDirectionAndDuration({ direction, durationSec }: Call): string {
  const { label } = CALL_DIRECTIONS[direction];
  return durationSec > 0 ? `${label} · ${formatDuration(durationSec)}` : label;
}

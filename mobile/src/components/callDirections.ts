import type { CallDirection } from '../domain/records';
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

import { formatMinutes } from '../domain/dateFormat';
import { REMINDER_OFFSETS_MIN } from '../domain/schedule';

export const REMINDER_OPTIONS: { value: number | null; label: string }[] = REMINDER_OFFSETS_MIN.map(
  (value) => ({ value, label: value === null ? 'None' : formatMinutes(value) }),
);

import type { ClassifiedMention } from '../conversation/mentionRoles.js';
import { MINUTES_PER_HOUR, type LocalDate } from '../mentions/calendar.js';
import type { Meridiem } from '../mentions/timeMentions.js';
import type { Discussion } from './discussions.js';

export type Field = 'day' | 'time';

/** A date, or a `minuteOfHalfDay`, with every mention that can mean it. */
export interface SpokenValue {
  field: Field;
  value: LocalDate | number;
  mentions: ClassifiedMention[];
  first: ClassifiedMention;
  last: ClassifiedMention;
}

function listReadings({ day, time }: ClassifiedMention, field: Field): SpokenValue['value'][] {
  if (field === 'time') return time ? [time.minuteOfHalfDay] : [];
  return day ? [day.date, ...(day.otherDates ?? [])] : [];
}

/** From this hour to 11, a time without "am" or "pm" can be in either half of the day. */
const FIRST_AMBIGUOUS_HOUR = 4;

export function listMeridiems({ value, mentions }: SpokenValue): Meridiem[] {
  const spokenMeridiems = new Set(mentions.flatMap(({ time }) => time?.meridiem ?? []));
  if (spokenMeridiems.size > 0) return [...spokenMeridiems];
  return Number(value) >= FIRST_AMBIGUOUS_HOUR * MINUTES_PER_HOUR ? ['am', 'pm'] : ['pm'];
}

/** At these hours, mornings and evenings are both common for appointments. */
const EVEN_HOURS = { first: 6, last: 9 };

/** True for a time such as "seven", whose half of the day only the context can tell. */
export function hasEvenMeridiems(time: SpokenValue): boolean {
  const hour = Math.floor(Number(time.value) / MINUTES_PER_HOUR);
  return hour >= EVEN_HOURS.first && hour <= EVEN_HOURS.last && listMeridiems(time).length > 1;
}

/** Returns the distinct times, or the distinct days from the call's date on. */
export function findSpokenValues(field: Field, { mentions, call }: Discussion): SpokenValue[] {
  const spokenValues = new Map<SpokenValue['value'], SpokenValue>();
  for (const mention of mentions) {
    for (const value of listReadings(mention, field)) {
      const earlier = spokenValues.get(value);
      spokenValues.set(value, {
        field,
        value,
        mentions: [...(earlier?.mentions ?? []), mention],
        first: earlier?.first ?? mention,
        last: mention,
      });
    }
  }
  return [...spokenValues.values()].filter(
    ({ value }) => field === 'time' || value >= call.start.date,
  );
}

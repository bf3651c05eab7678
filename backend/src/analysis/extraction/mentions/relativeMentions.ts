import type { Clause } from '../text/clauses.js';
import { parseNumber } from '../text/numberWords.js';
import { compilePhrases, findMatches } from '../text/phrases.js';
import { MINUTES_PER_HOUR, NOON, shiftDate, type LocalDateTime } from './calendar.js';
import type { DayMention } from './dayMentions.js';
import type { TimeMention } from './timeMentions.js';

const DURATION = compilePhrases(
  '(?<!in |for |takes? )(?<count>half an|an?|one|\\d\\d?) (?<unit>minutes|hours?|days?|weeks?|fortnight)(?! ago| early| notice)',
);
const EARLIER = compilePhrases('forward, earlier, sooner, (?:move|bump) (?:\\w+ ){1,2}up');

const UNIT_MINUTES = new Map([
  ['minute', 1],
  ['hour', MINUTES_PER_HOUR],
]);
const UNIT_DAYS = new Map([
  ['day', 1],
  ['week', 7],
  ['fortnight', 14],
]);

/** Resolves the "a week" of "push it back a week" against the start of the event being moved. */
export function findRelativeMentions(
  clause: Clause,
  start: LocalDateTime,
): { days: DayMention[]; times: TimeMention[] } {
  const [match] = findMatches(clause.text, DURATION);
  if (!match) return { days: [], times: [] };
  const { count = '', unit = '' } = match.groups;
  const span = { start: match.start, end: match.end };
  const magnitude = count === 'half an' ? 0.5 : parseNumber(count) || 1;
  const amount = EARLIER.test(clause.text) ? -magnitude : magnitude;
  const singularUnit = unit.replace(/s$/, '');

  const unitDays = UNIT_DAYS.get(singularUnit);
  if (unitDays)
    return { days: [{ ...span, date: shiftDate(start.date, amount * unitDays) }], times: [] };
  const minuteOfDay = start.minuteOfDay + amount * (UNIT_MINUTES.get(singularUnit) ?? 0);
  const meridiem = minuteOfDay < NOON ? 'am' : 'pm';
  return { days: [], times: [{ ...span, minuteOfHalfDay: minuteOfDay % NOON, meridiem }] };
}

import { memoize } from '../memoize.js';
import { selectTurns, type Clause } from '../text/clauses.js';
import { compilePhrases } from '../text/phrases.js';
import { MINUTES_PER_HOUR, NOON } from './calendar.js';
import type { ClockTime, Meridiem } from './timeMentions.js';

export interface ResolvedTime {
  minuteOfDay: number;
  /** Nothing in the call says which half of the day is meant. */
  isDefault: boolean;
}

const MORNING_CUE = compilePhrases(`
  (?<!good )morning, breakfast, brunch, first thing, before (?:work|school), (?<!bit |too )early,
  drop off, sunrise, dawn, \\d+ am
`);
const EVENING_CUE = compilePhrases(`
  (?<!good )evening, tonight, (?<!last |good |that )night(?! before), dinner, supper, drinks,
  after (?:work|school), table, restaurant, pub, movie, film, concert, party
`);
const DAY_WORD = compilePhrases('\\w+day, tomorrow, tonight, this (?:morning|afternoon|evening)');

/** Without a cue, an hour from here to 11 is in the morning, and any other is in the afternoon. */
export const FIRST_MORNING_HOUR = 7;

/** Hours for which both readings are common appointment times. */
const AMBIGUOUS_HOURS = { first: 6, last: 9 };
const CUE_TURNS = { before: 8, after: 3 };

const readCue = memoize(({ text, turnIndex }: Clause): Meridiem | undefined => {
  const isGreeting = turnIndex <= 1 && /^(?:morning|evening)/.test(text);
  const isMorning = MORNING_CUE.test(text);
  if (isGreeting || isMorning === EVENING_CUE.test(text)) return undefined;
  return isMorning ? 'am' : 'pm';
});

const findDayWord = memoize(({ text }: Clause) => DAY_WORD.exec(text)?.[0]);

/** Returns the nearest cue. The "night" of "I'm back Friday night" is no cue for Saturday. */
function findCue(clause: Clause, clauses: Clause[]): Meridiem | undefined {
  const context = selectTurns(clauses, clause, -CUE_TURNS.before, CUE_TURNS.after);
  const dayWord = context
    .filter(({ index }) => index <= clause.index)
    .map(findDayWord)
    .findLast(Boolean);
  const getDistance = ({ index }: Clause) => Math.abs(index - clause.index);
  return context
    .filter((other) => (findDayWord(other) ?? dayWord) === dayWord)
    .sort((left, right) => getDistance(left) - getDistance(right))
    .map(readCue)
    .find(Boolean);
}

/** Puts `time` in the morning or the afternoon. `fallback` applies when the call has no cue. */
export function resolveMeridiem(
  time: ClockTime,
  clause: Clause,
  clauses: Clause[],
  fallback?: Meridiem,
): ResolvedTime {
  const hour = Math.floor(time.minuteOfHalfDay / MINUTES_PER_HOUR);
  const isAmbiguous = hour >= AMBIGUOUS_HOURS.first && hour <= AMBIGUOUS_HOURS.last;
  const meridiem =
    time.meridiem ?? (isAmbiguous ? (findCue(clause, clauses) ?? fallback) : undefined);
  const isAfternoon = meridiem ? meridiem === 'pm' : hour < FIRST_MORNING_HOUR;
  return { minuteOfDay: time.minuteOfHalfDay + (isAfternoon ? NOON : 0), isDefault: !meridiem };
}

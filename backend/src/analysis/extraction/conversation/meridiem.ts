import { MINUTES_PER_HOUR, NOON } from '../mentions/calendar.js';
import type { ClockTime, Meridiem } from '../mentions/timeMentions.js';
import { selectTurns, type Clause } from '../text/clauses.js';
import { compilePhrases } from '../text/phrases.js';

const MERIDIEM_CUES: [Meridiem, RegExp][] = [
  [
    'am',
    compilePhrases(
      `(?<!good |^)morning, ^morning$, breakfast, first thing, before (?:work|school), early start, drop off, sunrise, \\d+ am`,
    ),
  ],
  [
    'pm',
    compilePhrases(
      `(?<!good )evening, tonight, (?<!last |good )night, dinner, supper, drinks, after (?:work|school), table, restaurant, pub, movie, film, concert, party`,
    ),
  ],
];

/** Without a cue, an hour from here to 11 is in the morning, and any other is in the afternoon. */
const FIRST_MORNING_HOUR = 7;

/** Hours for which both readings are common appointment times. */
const FIRST_AMBIGUOUS_HOUR = 6;
const LAST_AMBIGUOUS_HOUR = 9;

export interface ResolvedTime {
  minuteOfDay: number;
  /** Nothing in the call says which half of the day is meant, and both are plausible. */
  isGuess: boolean;
}

const DAY_WORD = compilePhrases('\\w+day, tomorrow, tonight, this (?:morning|afternoon|evening)');

/** The "night" of "I'm back Friday night" says nothing about a time on Saturday. */
function isAboutOtherDay({ text }: Clause, agreedDayWord: string | undefined): boolean {
  const dayWord = DAY_WORD.exec(text)?.[0];
  return dayWord !== undefined && dayWord !== agreedDayWord;
}

function findCue(clauses: Clause[], clause: Clause): Meridiem | undefined {
  const dayWords = selectTurns(clauses, clause, -8, 0)
    .filter(({ index }) => index <= clause.index)
    .map(({ text }) => DAY_WORD.exec(text)?.[0])
    .findLast(Boolean);
  const getDistance = (other: Clause) => Math.abs(other.index - clause.index);
  return selectTurns(clauses, clause, -8, 3)
    .filter((other) => !isAboutOtherDay(other, dayWords))
    .sort((left, right) => getDistance(left) - getDistance(right))
    .map(({ text }) => MERIDIEM_CUES.filter(([, pattern]) => pattern.test(text)))
    .find((cues) => cues.length === 1)?.[0]?.[0];
}

/** Puts `time` in the morning or the afternoon. `fallback` applies when the call has no cue. */
export function resolveMeridiem(
  time: ClockTime,
  clause: Clause,
  clauses: Clause[],
  fallback?: Meridiem,
): ResolvedTime {
  const hour = Math.floor(time.minuteOfHalfDay / MINUTES_PER_HOUR);
  const isAmbiguous = hour >= FIRST_AMBIGUOUS_HOUR && hour <= LAST_AMBIGUOUS_HOUR;
  const meridiem =
    time.meridiem ?? (isAmbiguous ? (findCue(clauses, clause) ?? fallback) : undefined);
  const isAfternoon = meridiem ? meridiem === 'pm' : hour < FIRST_MORNING_HOUR;
  return {
    minuteOfDay: time.minuteOfHalfDay + (isAfternoon ? NOON : 0),
    isGuess: !meridiem && hour === FIRST_MORNING_HOUR,
  };
}

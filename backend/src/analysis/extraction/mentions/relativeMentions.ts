import { parseNumber } from '../text/numberWords.js';
import { compilePhrases, findMatches } from '../text/phrases.js';
import { MINUTES_PER_HOUR, NOON, shiftDate, type LocalDate } from './calendar.js';
import type { DayMention } from './dayMentions.js';
import { parseMinuteOffset, type ClockTime, type TimeMention } from './timeMentions.js';

const MINUTE_DURATION =
  '(?<!in |for |takes? )(?<count>half an|an|one|\\d\\d?) (?<unit>minutes|hours?)';
const DAY_DURATION = '(?<!in |for |takes? )(?<count>a|one|\\d) (?<unit>days?|weeks?|fortnight)';
const COMPARISON = '(?:earlier|later|sooner|(?:before|after) that)';

const TIME_SHIFT = {
  compared: compilePhrases(`${MINUTE_DURATION} ${COMPARISON}`),
  moved: compilePhrases(`${MINUTE_DURATION}(?! ago| early| notice)`),
};

const DAY_SHIFT = {
  compared: compilePhrases(`
    ${DAY_DURATION} (?:${COMPARISON}|(?:before|after)(?! the| my| your| his| her| our| i| you| we| it| \\w+day))
  `),
  moved: compilePhrases(`${DAY_DURATION}(?! ago| early| notice)`),
};

/** "Quarter past" without an hour, which belongs to the hour under discussion. */
const HOURLESS_TIME = compilePhrases(`
  (?:a )?(?<offset>quarter|half|5|10|20|25) (?<direction>past|(?:to|after)(?=$| (?:then|to be|is|would|if|yes|okay|please|instead|so|and)))
`);

/** The same weekday, a week on: "not this Thursday, the one after". */
const WEEK_LATER = compilePhrases(`
  the (?:one|week) after(?: that)?(?! next| the| \\w+day), the following week, (?:same )?(?:time|day|slot|again) next week
`);

const EARLIER = compilePhrases(
  'forward, earlier, sooner, before, (?:mov|bump)\\w* (?:\\w+ ){1,4}up',
);

const UNIT_SIZES = new Map([
  ['minute', 1],
  ['hour', MINUTES_PER_HOUR],
  ['day', 1],
  ['week', 7],
  ['fortnight', 14],
]);

/** Returns the signed size of a matched duration, in minutes or in days. */
function parseShift(
  text: string,
  { count = '', unit = '' }: Partial<Record<string, string>>,
): number {
  const magnitude = count === 'half an' ? 0.5 : parseNumber(count) || 1;
  const size = magnitude * (UNIT_SIZES.get(unit.replace(/s$/, '')) ?? 0);
  return EARLIER.test(text) ? -size : size;
}

/** Resolves "two days earlier", and in a request to move, a bare "a week", against `date`. */
export function findRelativeDays(text: string, date: LocalDate, isMove: boolean): DayMention[] {
  const shifts = findMatches(text, isMove ? DAY_SHIFT.moved : DAY_SHIFT.compared).map(
    ({ start, end, groups }) => ({ start, end, date: shiftDate(date, parseShift(text, groups)) }),
  );
  const repeats = findMatches(text, WEEK_LATER).map(({ start, end }) => ({
    start,
    end,
    date: shiftDate(date, 7),
  }));
  return [...shifts, ...repeats];
}

function shiftTime({ minuteOfHalfDay, meridiem }: ClockTime, minuteCount: number): ClockTime {
  const minutes = minuteOfHalfDay + minuteCount;
  const staysInHalfDay = minutes >= 0 && minutes < NOON;
  return {
    minuteOfHalfDay: (minutes + 2 * NOON) % NOON,
    meridiem: staysInHalfDay ? meridiem : undefined,
  };
}

/**
 * Resolves "an hour later" and "quarter past", and in a request to move, "an hour", against `time`.
 */
export function findRelativeTimes(text: string, time: ClockTime, isMove: boolean): TimeMention[] {
  const minute = time.minuteOfHalfDay % MINUTES_PER_HOUR;
  const shifts = findMatches(text, isMove ? TIME_SHIFT.moved : TIME_SHIFT.compared).map(
    ({ start, end, groups }) => ({
      start,
      end,
      ...shiftTime(time, parseShift(text, groups)),
    }),
  );
  const hourlessTimes = findMatches(text, HOURLESS_TIME).map(({ start, end, groups }) => {
    const offset = parseMinuteOffset(groups);
    const isBeforeNextHour = offset < 0 && minute > MINUTES_PER_HOUR / 2;
    return {
      start,
      end,
      ...shiftTime(time, offset - minute + (isBeforeNextHour ? MINUTES_PER_HOUR : 0)),
    };
  });
  return [...shifts, ...hourlessTimes];
}

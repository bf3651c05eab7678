import { compilePhrases, findMatches } from '../text/phrases.js';
import { MONTHS, WEEKDAYS } from '../text/vocabulary.js';
import { findDayOfMonth, findNextWeekday, shiftDate, type LocalDate } from './calendar.js';
import type { DayMention } from './dayMentions.js';

const HOLIDAYS = [
  { pattern: compilePhrases('christmas eve'), month: 'december', day: 24 },
  { pattern: compilePhrases('christmas day'), month: 'december', day: 25 },
  { pattern: compilePhrases('boxing day'), month: 'december', day: 26 },
  { pattern: compilePhrases("new year(?:'s|s)? eve"), month: 'december', day: 31 },
  { pattern: compilePhrases("new year(?:'s|s)? day"), month: 'january', day: 1 },
  { pattern: compilePhrases("valentine(?:'s|s)? day"), month: 'february', day: 14 },
  { pattern: compilePhrases('halloween'), month: 'october', day: 31 },
];

const POSITIONS = ['first', 'second', '3rd', '4th'];
const WEEKDAY_OF_MONTH = compilePhrases(
  `(?:the )?(?<position>${POSITIONS.join('|')}) (?<weekday>${WEEKDAYS.join('|')}) (?:in|of) (?<month>${MONTHS.join('|')})(?:'s)?`,
);

/** Finds holidays with a fixed date, and phrases such as "the first Monday in March". */
export function findNamedDays(text: string, today: LocalDate): DayMention[] {
  const holidays = HOLIDAYS.flatMap(({ pattern, month, day }) =>
    findMatches(text, pattern).map(({ start, end }) => ({
      start,
      end,
      date: findDayOfMonth(today, day, MONTHS.indexOf(month)),
    })),
  );
  const weekdays = findMatches(text, WEEKDAY_OF_MONTH).map(({ start, end, groups }) => {
    const { position = '', weekday = '', month = '' } = groups;
    const monthStart = findDayOfMonth(`${today.slice(0, -2)}01`, 1, MONTHS.indexOf(month));
    const firstDate =
      monthStart && findNextWeekday(shiftDate(monthStart, -1), WEEKDAYS.indexOf(weekday) + 1);
    return { start, end, date: firstDate && shiftDate(firstDate, 7 * POSITIONS.indexOf(position)) };
  });
  return [...holidays, ...weekdays].flatMap(({ date, ...span }) => (date ? { ...span, date } : []));
}

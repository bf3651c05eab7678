import { parseNumber } from '../text/numberWords.js';
import { compilePhrases, findMatches, hasOverlap, type Span } from '../text/phrases.js';
import { MONTHS, WEEKDAYS } from '../text/vocabulary.js';
import {
  countDaysBetween,
  findDayOfMonth,
  findNextWeekday,
  findWeekdayInWeek,
  findEndOfMonth,
  FRIDAY,
  getWeekday,
  shiftDate,
} from './calendar.js';
import {
  addReadings,
  parseMonth,
  parseWeekday,
  resolveDayOfMonth,
  resolveWeekday,
  type DayContext,
  type DayResolver,
  type DayValue,
} from './dayResolution.js';
import { findNamedDays } from './namedDays.js';

export type DayMention = DayValue & Span;

interface DayRule {
  pattern: RegExp;
  resolve: DayResolver;
}

const WEEKDAY = `(?<weekday>${WEEKDAYS.join('|')})`;
const MONTH = `(?<month>${MONTHS.join('|')}|jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)`;
const ORDINAL = '(?<day>first|second|\\d\\d?(?:st|nd|rd|th))';
const DAY_NUMBER = "(?<day>first|second|\\d\\d?(?:st|nd|rd|th)?)(?! (?:[ap]m|o'clock))";
const COUNT = '(?<count>a|one|\\d\\d?|a couple of)';
const OPTIONAL_WEEKDAY = `(?:(?:this |next )?${WEEKDAY} )?`;

/** Before these nouns, an ordinal counts something and is not a date. */
const COUNTED_NOUN = `(?:one(?! (?:o'clock|[ap]m|\\d))|floor|street|st|avenue|ave|time|birthday|anniversary|grade|place|year|day|week|month|door|house|left|right|exit|party|item|question|attempt|century|edition|round|hole)`;

/** "The first" and "the second" are dates only before these words. */
const DATE_CONTINUATION = `(?: (?:at|in the|then|anyway|would|works|please|instead|around|morning|afternoon|\\d\\S*)(?: |$))`;

function countDays(count = 'a', unit = 'week'): number {
  const unitDays = unit.startsWith('day') ? 1 : unit.startsWith('week') ? 7 : 14;
  return unitDays * (count === 'a' ? 1 : count === 'a couple of' ? 2 : parseNumber(count));
}

function createOffsetRule(phraseList: string, dayCount: number): DayRule {
  return {
    pattern: compilePhrases(phraseList),
    resolve: (_, { today }) => ({ date: shiftDate(today, dayCount), isRelative: dayCount > 0 }),
  };
}

/** In priority order: a rule's match hides the overlapping matches of later rules. */
const DAY_RULES: DayRule[] = [
  {
    pattern: compilePhrases(
      `${OPTIONAL_WEEKDAY}(?:the )?${ORDINAL} (?:day )?(?:of )?${MONTH}(?! (?:i|we|be))`,
    ),
    resolve: resolveDayOfMonth,
  },
  {
    pattern: compilePhrases(
      `${OPTIONAL_WEEKDAY}(?<!(?:i|we|you|it) )${MONTH} (?:the )?${DAY_NUMBER}`,
    ),
    resolve: resolveDayOfMonth,
  },
  {
    pattern: compilePhrases(`${OPTIONAL_WEEKDAY}(?:the )?(?<day>\\d\\d?) (?:of )?(?!may)${MONTH}`),
    resolve: resolveDayOfMonth,
  },
  {
    pattern: compilePhrases(`(?:the )?${ORDINAL} (?:of )?next month`),
    resolve: ({ day = '' }, { today }) => {
      const date = findDayOfMonth(shiftDate(findEndOfMonth(today), 1), parseNumber(day));
      return date ? { date } : undefined;
    },
  },
  {
    pattern: compilePhrases(`(?:the )?${ORDINAL} (?:day )?(?:of (?:this|the)|this) month`),
    resolve: resolveDayOfMonth,
  },
  {
    pattern: compilePhrases(
      `(?:this |next )?${WEEKDAY} (?:the |(?=\\d))${ORDINAL}(?! (?:one|thing|floor|time))`,
    ),
    resolve: resolveDayOfMonth,
  },
  {
    pattern: compilePhrases(
      `(?:${COUNT} |(?=fortnight))(?<unit>weeks?|fortnight|days?) (?:from |on |after )?(?:this )?(?:${WEEKDAY}|(?<anchor>today|tomorrow|now))`,
    ),
    resolve: ({ count, unit, weekday, anchor }, { today }) => {
      const anchorDate = weekday
        ? findNextWeekday(today, parseWeekday(weekday))
        : shiftDate(today, anchor === 'tomorrow' ? 1 : 0);
      return { date: shiftDate(anchorDate, countDays(count, unit)) };
    },
  },
  {
    pattern: compilePhrases(`(?:the )?${WEEKDAY} (?:(?<unit>week|fortnight)|after next)`),
    resolve: ({ weekday, unit }, { today }) => ({
      date: shiftDate(findNextWeekday(today, parseWeekday(weekday)), countDays('a', unit)),
    }),
  },
  {
    pattern: compilePhrases(
      `the (?=following|\\w+ after(?:$| that| then| at))(?:following )?${WEEKDAY}(?: after(?: that)?)?`,
    ),
    resolve: ({ weekday }, { today, knownDates }) => {
      const getDateAfter = (date = today) => findWeekdayInWeek(date, parseWeekday(weekday), 1);
      return addReadings({ date: getDateAfter(knownDates.at(-1)) }, [
        getDateAfter(knownDates.findLast((date) => getWeekday(date) === parseWeekday(weekday))),
        findNextWeekday(knownDates.at(-1) ?? today, parseWeekday(weekday)),
      ]);
    },
  },
  {
    pattern: compilePhrases(`the ${WEEKDAY} before(?: that)?(?=$| then| at)`),
    resolve: ({ weekday }, { today, knownDates }) => ({
      date: findNextWeekday(shiftDate(knownDates.at(-1) ?? today, -8), parseWeekday(weekday)),
    }),
  },
  {
    pattern: compilePhrases(`(?:last|this past) ${WEEKDAY}`),
    resolve: ({ weekday }, { today }) => ({
      date: findNextWeekday(shiftDate(today, -8), parseWeekday(weekday)),
    }),
  },
  ...[
    `${WEEKDAY} (?:(?:morning|afternoon|evening) )?(?:of )?(?<week>this|next|last) week`,
    `(?<week>this|next|last) week (?:on |say |maybe )?${WEEKDAY}`,
  ].map<DayRule>((phrase) => ({
    pattern: compilePhrases(phrase),
    resolve: ({ weekday, week }, { today }) => {
      const weekOffset = week === 'next' ? 1 : week === 'last' ? -1 : 0;
      const date = findWeekdayInWeek(today, parseWeekday(weekday), weekOffset);
      return { date: week === 'this' && date < today ? shiftDate(date, 7) : date };
    },
  })),
  {
    pattern: compilePhrases(`next ${WEEKDAY}`),
    resolve: (groups, { today, knownDates }) => {
      const weekday = parseWeekday(groups.weekday);
      const date = findWeekdayInWeek(today, weekday, 1);
      const nextDate = findNextWeekday(today, weekday);
      const isAmbiguous = date !== nextDate && !knownDates.includes(date);
      return addReadings({ date, isAmbiguous }, [nextDate]);
    },
  },
  {
    pattern: compilePhrases(`this (?:coming )?${WEEKDAY}`),
    resolve: ({ weekday }, { today }) => ({
      date: findNextWeekday(shiftDate(today, -1), parseWeekday(weekday)),
    }),
  },
  { pattern: compilePhrases(`${WEEKDAY}(?! street| road| lane)`), resolve: resolveWeekday },
  createOffsetRule('(?:the )?day after tomorrow', 2),
  createOffsetRule('tomorrow week', 8),
  createOffsetRule(
    '(?:the )?(?:end|close) of (?:the )?(?:day|business|play) tomorrow, tomorrow',
    1,
  ),
  createOffsetRule('yesterday, last night', -1),
  createOffsetRule(
    `today, tonight, this (?:morning|afternoon|evening|lunchtime),
    (?:the )?(?:end|close) of (?:the )?(?:day|business|play)(?! (?:on )?\\w+day), eod`,
    0,
  ),
  {
    pattern: compilePhrases('(?:the )?end of (?:the |this |(?<next>next) )?week'),
    resolve: ({ next }, { today }) => ({
      date: next
        ? findWeekdayInWeek(today, FRIDAY, 1)
        : findNextWeekday(shiftDate(today, -1), FRIDAY),
    }),
  },
  {
    pattern: compilePhrases(`(?:the )?end of (?:(?:the |this )?month|${MONTH})`),
    resolve: ({ month }, { today }) => ({
      date: findEndOfMonth((month && findDayOfMonth(today, 28, parseMonth(month))) ?? today),
    }),
  },
  {
    pattern: compilePhrases(`in ${COUNT} (?<unit>days?|weeks?|fortnight)'?(?: time)?`),
    resolve: ({ count, unit }, { today }) => ({
      date: shiftDate(today, countDays(count, unit)),
      isAmbiguous: true,
    }),
  },
  {
    pattern: compilePhrases(`
      (?:the )?(?:next|following) (?:day|morning|afternoon|evening|night)(?! delivery),
      (?<!(?:an?|every|same|all|one) )(?:the )?(?:day|morning|evening|night) (?:after|(?<before>before))(?! (?:the|my|your|his|her|our|i|you|we|it|work|school|\\w+ day)(?: |$))
    `),
    resolve: ({ before }, { knownDates }) => {
      const [date, ...otherDates] = knownDates
        .slice(-2)
        .reverse()
        .map((other) => shiftDate(other, before ? -1 : 1));
      return date ? { date, otherDates } : undefined;
    },
  },
  {
    pattern: compilePhrases('the day (?:in )?between'),
    resolve: (_, { knownDates }) => {
      const [earlier, later] = knownDates.slice(-2).sort();
      return earlier && later
        ? { date: shiftDate(earlier, 1), isAmbiguous: countDaysBetween(earlier, later) > 2 }
        : undefined;
    },
  },
  {
    pattern: compilePhrases(
      `(?:the |(?<!(?:an?|my|your|his|her|our|their|every|on|and|${MONTHS.join('|')}|\\w+'s) ))(?<day>\\d\\d?(?:st|nd|rd|th))(?! ${COUNTED_NOUN}(?: |$))`,
    ),
    resolve: resolveDayOfMonth,
  },
  {
    pattern: compilePhrases(
      `(?<=^|(?:on|by|for|about|till|do|is|say|got|have|or|so|right|okay) )the (?<day>first|second)(?=$(?<!^the \\w+|(?:or|is) the \\w+)|${DATE_CONTINUATION})`,
    ),
    resolve: resolveDayOfMonth,
  },
];

/** Every day phrase contains one of these, so most clauses skip the rules. */
const DAY_HINT =
  /\d|day|week|month|night|morning|noon|eve|tomorrow|first|second|end of|close of|lunchtime|eod|halloween/;

/** Finds the phrases of normalized `text` that name one calendar day, in order. */
export function findDayMentions(text: string, context: DayContext): DayMention[] {
  if (!DAY_HINT.test(text)) return [];
  const mentions = findNamedDays(text, context.today);
  for (const { pattern, resolve } of DAY_RULES) {
    for (const { start, end, groups } of findMatches(text, pattern)) {
      if (mentions.some((mention) => hasOverlap(mention, { start, end }))) continue;
      const value = resolve(groups, context);
      if (value) mentions.push({ start, end, ...value });
    }
  }
  return mentions.sort((left, right) => left.start - right.start);
}

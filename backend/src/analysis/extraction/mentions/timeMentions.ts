import type { Clause } from '../text/clauses.js';
import { parseNumber } from '../text/numberWords.js';
import {
  compilePhrases,
  findMatches,
  hasOverlap,
  type PhraseMatch,
  type Span,
} from '../text/phrases.js';
import { isBareNumberTime, isQuantity, type TimeContext } from './bareNumbers.js';
import { MINUTES_PER_HOUR, NOON } from './calendar.js';

export type Meridiem = 'am' | 'pm';

export interface ClockTime {
  /** Minutes after 12:00 on a 12-hour clock, from 0 to 719. */
  minuteOfHalfDay: number;
  meridiem?: Meridiem;
}

export type TimeMention = ClockTime & Span;

const HOUR = '(?<hour>one|1[0-2]|0?[1-9])';
const HOUR_OF_DAY = '(?<hour>one|[01]?\\d|2[0-3])';
const MINUTE_OFFSET = '(?<offset>5|10|20|25)(?: minutes)?';
const MARKER = "(?<marker> o'clock| ish| sharp| on the dot)?";
const PERIOD = '(?: (?<period>[ap]m|noon|in the (?:morning|afternoon|evening)|at night))?';

interface TimeRule {
  pattern: RegExp;
  /** The form is also that of a quantity, so it needs a marker, a period or a context. */
  isAmbiguous: boolean;
}

function createRule(phrase: string, { isAmbiguous } = { isAmbiguous: false }): TimeRule {
  return { pattern: compilePhrases(`${phrase}${MARKER}${PERIOD}`), isAmbiguous };
}

/** In priority order: a rule's match hides the overlapping matches of later rules. */
const TIME_RULES: TimeRule[] = [
  createRule(`(?:a )?(?<offset>quarter|half) (?<direction>past|after|to|till|before|of) ${HOUR}`),
  createRule(`${MINUTE_OFFSET} (?<direction>past) ${HOUR}`),
  createRule(
    `(?<!from |\\d |between )${MINUTE_OFFSET} (?<direction>to|after) ${HOUR}(?! [1-5]\\d)`,
    { isAmbiguous: true },
  ),
  createRule(`(?<!and a )(?<offset>half) ${HOUR}`, { isAmbiguous: true }),
  createRule(`${HOUR_OF_DAY}:(?<minute>[0-5]\\d)`),
  createRule(`${HOUR}(?<minute>[0-5]\\d)(?= [ap]m)`),
  createRule(`${HOUR_OF_DAY} oh? (?<minute>\\d)`, { isAmbiguous: true }),
  createRule(`${HOUR_OF_DAY}[. ](?<minute>[0-5]\\d)`, { isAmbiguous: true }),
  createRule('(?<hour>1[3-9]|2[0-3]) hundred hours'),
  createRule('(?<=day |at )(?<hour>1[3-9]) hundred', { isAmbiguous: true }),

  createRule("(?<hour>1[3-9]|2[0-3])(?= o'clock)"),
  createRule('(?:12 )?(?<named>noon|midday|midnight)'),
  createRule(HOUR, { isAmbiguous: true }),
];

/** "Am" and "pm" sound alike, so an unclear one counts for less than the hour's usual half. */
const MIN_PERIOD_CONFIDENCE = 0.4;

const NAMED_OFFSETS = new Map([
  ['half', 30],
  ['quarter', 15],
]);

function parseMeridiem({ hour = '', period, named }: PhraseMatch['groups']): Meridiem | undefined {
  if (parseNumber(hour) > 12) return 'pm';
  const words = named ?? period;
  if (words) return /^am$|morning|midnight/.test(words) ? 'am' : 'pm';
  return hour.startsWith('0') ? 'am' : undefined;
}

/** Returns the signed minutes of "quarter past" or "ten to". */
export function parseMinuteOffset({
  offset = '0',
  direction = 'past',
}: PhraseMatch['groups']): number {
  const minutes = NAMED_OFFSETS.get(offset) ?? Number(offset);
  return direction === 'past' || direction === 'after' ? minutes : -minutes;
}

function parseClockTime(groups: PhraseMatch['groups']): ClockTime {
  const { hour = '12', minute = '0' } = groups;
  const offset = parseMinuteOffset(groups);
  const minutes = parseNumber(hour) * MINUTES_PER_HOUR + Number(minute) + offset;
  // "Quarter to twelve in the afternoon" is in the morning.
  const isBeforeNoon = hour === '12' && offset < 0;
  return {
    minuteOfHalfDay: minutes % NOON,
    meridiem: isBeforeNoon ? undefined : parseMeridiem(groups),
  };
}

/** Every time phrase contains one of these, so most clauses skip the rules. */
const TIME_HINT = /\d|one|noon|mid/;

interface TimeMatch {
  time: TimeMention;
  /** The words themselves say that this is a time. */
  isMarked: boolean;
}

function matchTimeRules(clause: Clause, otherSpans: Span[]): TimeMatch[] {
  if (!TIME_HINT.test(clause.text)) return [];
  const claimedSpans = [...otherSpans];
  const matches: TimeMatch[] = [];
  for (const { pattern, isAmbiguous } of TIME_RULES) {
    for (const { start, end, groups } of findMatches(clause.text, pattern)) {
      const span = { start, end };
      if (claimedSpans.some((claimedSpan) => hasOverlap(claimedSpan, span))) continue;
      claimedSpans.push(span);
      const isPeriodUnclear = (clause.tokens[end - 1]?.confidence ?? 1) < MIN_PERIOD_CONFIDENCE;
      const time = parseClockTime(isPeriodUnclear ? { ...groups, period: undefined } : groups);
      const isMarked = !isAmbiguous || Boolean(groups.marker ?? groups.period);
      matches.push({ time: { start, end, ...time }, isMarked });
    }
  }
  return matches.sort((left, right) => left.time.start - right.time.start);
}

/** Finds the clock times of `clause`, in order. */
export function findTimeMentions(clause: Clause, context: TimeContext): TimeMention[] {
  return matchTimeRules(clause, context.dayMentions)
    .filter(
      ({ time, isMarked }) =>
        isMarked || isBareNumberTime(time, time.minuteOfHalfDay, clause, context),
    )
    .map(({ time }) => time);
}

/** Finds what could be an appointment's time outside `otherSpans`, whatever its neighbors say. */
export function findTimeForms(clause: Clause, otherSpans: Span[]): TimeMention[] {
  return matchTimeRules(clause, otherSpans)
    .map(({ time }) => time)
    .filter((time) => time.minuteOfHalfDay % 5 === 0 && !isQuantity(time, clause));
}

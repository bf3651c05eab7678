import type { Clause } from '../text/clauses.js';
import { parseNumber } from '../text/numberWords.js';
import {
  compilePhrases,
  compilePrefixes,
  compileSuffixes,
  findMatches,
  hasOverlap,
  type PhraseMatch,
  type Span,
} from '../text/phrases.js';
import { joinTokens } from '../text/tokens.js';
import { isFunctionWord, STREET_TYPE } from '../text/vocabulary.js';
import { MINUTES_PER_HOUR, NOON } from './calendar.js';

export type Meridiem = 'am' | 'pm';

export interface ClockTime {
  /** Minutes after 12:00 on a 12-hour clock, from 0 to 719. */
  minuteOfHalfDay: number;
  meridiem?: Meridiem;
}

export type TimeMention = ClockTime & Span;

export interface TimeContext {
  dayMentions: Span[];
  /** The last turns discussed when to meet, so a number on its own is a time. */
  expectsTime: boolean;
  /** The `minuteOfHalfDay` of each time mentioned earlier. */
  knownTimes: ReadonlySet<number>;
}

const HOUR = '(?<hour>one|1[0-2]|0?[1-9])';
const SUFFIX = `(?<marker> o'? ?clock| ish| sharp)?(?: (?<period>[ap]m|noon|in the (?:morning|afternoon|evening)|at night))?`;

interface TimeRule {
  pattern: RegExp;
  /** The form is a time wherever it occurs; other forms need a marker or a context. */
  isUnambiguous: boolean;
}

/** In priority order: a rule's match hides the overlapping matches of later rules. */
const TIME_RULES: TimeRule[] = [
  [`(?:a )?(?<offset>quarter|half) (?<direction>past|after|to|till|before|of) ${HOUR}`, true],
  [`(?<offset>5|10|20|25)(?: minutes)? (?<direction>past) ${HOUR}`, true],
  [
    `(?<!from |\\d |between )(?<offset>5|10|20|25)(?: minutes)? (?<direction>to|after) ${HOUR}(?! [1-5]\\d)`,
    false,
  ],
  [`(?<!and a )(?<offset>half) ${HOUR}`, false],
  ['(?<hour>[01]?\\d|2[0-3]):(?<minute>[0-5]\\d)', true],
  ['(?<hour>1[0-2]|[1-9])(?<minute>[0-5]\\d)(?= [ap]m)', true],
  [
    '(?<hour>one|[01]?\\d|2[0-3])(?:\\.| | oh? (?=\\d(?!\\d)))(?<minute>[0-5]\\d|(?<=oh? )\\d)',
    false,
  ],
  ['(?<hour>1[3-9]|2[0-3]) hundred hours', true],
  ['(?:12 )?(?<named>noon|midday|midnight)', true],
  [HOUR, false],
].map(([phrase, isUnambiguous]) => ({
  pattern: compilePhrases(`${phrase}${SUFFIX}`),
  isUnambiguous: isUnambiguous === true,
}));

/** A number after these words is a time, unless a unit follows it. */
const TIME_INTRODUCTION = compileSuffixes(`
  at, at (?:about|around|like|say), (?:morning|afternoon|evening|night)(?: around| about)?
`);

/** A number after these words is a time while the speakers are discussing when to meet. */
const WEAK_TIME_INTRODUCTION = compileSuffixes(`
  around, about, say, make it, make that, do, for, to, till, from, between, by, before, after, or, and,
  got, have, take, try, instead of, is, be, not, it, with, maybe, than, of, mean, meant, still, prefer, at, like, go, nearer, call it, manage, offer, fit you in, how is
`);

/** Words that can follow a time and are neither function words nor units. */
const TIME_CONTINUATION = compilePrefixes(`
  works?, suits?, sounds?, rather, suit, give, send, bring, remember, thanks, today, tomorrow, tonight, next, \\w+day, same, see, say, beauty, done, sold,
  latest, onwards, start, slot, appointment, available, free, open, like, meet, come, let's, wait, go,
  morning, afternoon, evening, night, deal, grand, super, nice, exactly, works, got
`);

/** A number before these words is a quantity or an address. */
const QUANTITY_CONTINUATION = compilePrefixes(`
  of (?!course), (?:a|an|per|each) (?:month|week|year|hour|day|night|head|person), and a half,
  (?:or|to|and) \\d+ (?:days|weeks|months|years|hours|minutes|people), (?:\\w+ ){1,2}${STREET_TYPE}$
`);

/** A number after these words is a quantity. */
const QUANTITY_INTRODUCTION = compileSuffixes(`
  (?:table|party|reservation|booking|room|sold|tickets?|seats?) (?:for|of), (?:that|this|which|the|a|an|no),
  number(?: is)?, (?:price|rate|fee|cost|rent|total|balance|code|age) (?:is|of|was), (?:priced|valued|listed|look|looking) at
`);

const APPROVAL = compilePrefixes(
  '(?:is|would be|sounds) (?:fine|good|great|perfect|better), works, suits, it is$',
);

const NUMBER_TOKEN = /^(?:\d|one$|oh$|hundred$|thousand$|point$)/;

function parseMeridiem(period: string | undefined): Meridiem | undefined {
  if (!period) return undefined;
  return /^am$|morning|midnight/.test(period) ? 'am' : 'pm';
}

function parseClockTime({ groups }: PhraseMatch): ClockTime {
  const { hour = '12', minute = '0', offset = '0', direction = 'past', period, named } = groups;
  const offsetMinutes = offset === 'half' ? 30 : offset === 'quarter' ? 15 : Number(offset);
  const signedOffset =
    direction === 'past' || direction === 'after' ? offsetMinutes : -offsetMinutes;
  const minutes = parseNumber(hour) * MINUTES_PER_HOUR + Number(minute) + signedOffset;
  const impliedMeridiem = parseNumber(hour) > 12 ? 'pm' : /^0/.test(hour) ? 'am' : undefined;
  const crossesNoon = hour === '12' && signedOffset < 0;
  return {
    minuteOfHalfDay: minutes % NOON,
    meridiem: crossesNoon ? undefined : (impliedMeridiem ?? parseMeridiem(named ?? period)),
  };
}

/** Decides from its neighbors whether a number without "pm" or "o'clock" is a time. */
function isTimeInContext(match: PhraseMatch, { tokens }: Clause, context: TimeContext): boolean {
  const previous = tokens[match.start - 1];
  const next = tokens[match.end];
  const precedingText = joinTokens(tokens.slice(Math.max(match.start - 3, 0), match.start));
  const followingText = joinTokens(tokens.slice(match.end, match.end + 3));
  const followsDay = context.dayMentions.some((day) => day.end === match.start);
  const precedesDay = context.dayMentions.some((day) => day.start === match.end);
  const { minuteOfHalfDay } = parseClockTime(match);
  const isKnown = context.knownTimes.has(minuteOfHalfDay) && match.text !== 'one';
  const endsPhrase = !next || /[,.]/.test(tokens[match.end - 1]?.punctuation ?? '');
  const isIntroduced = followsDay || TIME_INTRODUCTION.test(precedingText);

  if (QUANTITY_INTRODUCTION.test(precedingText) && !(isKnown && previous?.text === 'the')) {
    return false;
  }
  if (
    !followsDay &&
    previous &&
    NUMBER_TOKEN.test(previous.text) &&
    previous.text !== 'oh' &&
    !previous.punctuation
  )
    return false;
  if (!endsPhrase && !precedesDay) {
    if (QUANTITY_CONTINUATION.test(followingText) || next.text === 'one') return false;
    const canFollowTime = isFunctionWord(next.text) || TIME_CONTINUATION.test(followingText);
    const hasMinutes = minuteOfHalfDay % MINUTES_PER_HOUR !== 0;
    if (
      !canFollowTime &&
      !(
        isIntroduced &&
        (hasMinutes || isKnown) &&
        !NUMBER_TOKEN.test(next.text) &&
        !/^(?:dollars|pounds)$/.test(next.text)
      )
    )
      return false;
  }
  if (isIntroduced) return true;
  if (
    previous?.text === 'for' &&
    /\d|[ap]m|noon/.test(joinTokens(tokens.slice(0, match.start))) &&
    !/[ :.]/.test(match.text)
  )
    return false;
  if (
    match.text === 'one' &&
    previous &&
    !/^(?:say|around|till|between|from|by|then|maybe)$/.test(previous.text)
  )
    return false;
  if (
    precedesDay ||
    isKnown ||
    (APPROVAL.test(followingText) && minuteOfHalfDay % 5 === 0 && context.knownTimes.size > 0)
  )
    return true;
  const startsPhrase = tokens.slice(0, match.start).every((token) => isFunctionWord(token.text));
  const isWeaklyIntroduced =
    WEAK_TIME_INTRODUCTION.test(precedingText) || previous?.punctuation === ',';
  const hasDay =
    context.dayMentions.length > 0 || /(?:[ap]m|o'clock|:\d\d) (?:or|and|to)$/.test(precedingText);
  return (
    minuteOfHalfDay % 5 === 0 &&
    (context.expectsTime || hasDay) &&
    (startsPhrase || isWeaklyIntroduced)
  );
}

/** Finds the clock times of `clause`, in order. */
export function findTimeMentions(clause: Clause, context: TimeContext): TimeMention[] {
  const claimedSpans = [...context.dayMentions];
  const mentions: TimeMention[] = [];
  for (const { pattern, isUnambiguous } of TIME_RULES) {
    for (const match of findMatches(clause.text, pattern)) {
      if (claimedSpans.some((span) => hasOverlap(span, match))) continue;
      claimedSpans.push(match);
      const isMarked = isUnambiguous || match.groups.marker || match.groups.period;
      if (isMarked || isTimeInContext(match, clause, context)) {
        mentions.push({ ...parseClockTime(match), start: match.start, end: match.end });
      }
    }
  }
  return mentions.sort((left, right) => left.start - right.start);
}

import type { Clause } from '../text/clauses.js';
import { compilePhrases, compilePrefixes, compileSuffixes, type Span } from '../text/phrases.js';
import { joinTokens } from '../text/tokens.js';
import { isFunctionWord, STREET_TYPE } from '../text/vocabulary.js';
import { MINUTES_PER_HOUR } from './calendar.js';

export interface TimeContext {
  dayMentions: Span[];
  /** True when the last turns discussed when to meet, so that a number on its own is a time. */
  expectsTime: () => boolean;
  /** The `minuteOfHalfDay` of each time that was mentioned earlier or is scheduled. */
  knownTimes: ReadonlySet<number>;
}

/** A number that could be a time, with the words around it. */
interface BareNumber {
  expectsTime: boolean;
  text: string;
  before: string;
  /** The following words; empty where punctuation or a day ends the phrase. */
  after: string;
  followsPause: boolean;
  followsDay: boolean;
  precedesDay: boolean;
  hasMinutes: boolean;
  isKnown: boolean;
  /** The minutes are a multiple of five, as appointment times are and prices often are not. */
  isRound: boolean;
}

const TIME_INTRODUCTION = compileSuffixes(
  'at, at (?:about|around|like|say), (?:morning|afternoon|evening|night)(?: around| about)?',
);

/** A number after these words is a time while the speakers are discussing when to meet. */
const WEAK_INTRODUCTION = compileSuffixes(`
  around, about, say, make (?:it|that), call it, do, for, to, till, from, between, by, before,
  after, or, and, got, have, take, try, is, be, not, it, with, maybe, than, of, mean, meant, still,
  prefer, like, go, nearer, manage, offer, you in, there, would, does, said
`);

/** After any other word, "one" is a pronoun. */
const ONE_INTRODUCTION = compileSuffixes('^, say, around, till, between, from, by, then, maybe');

const QUANTITY_INTRODUCTION = compileSuffixes(`
  (?:sold|bought|paid) (?:it )?for, that, this, which, number(?: is)?,
  (?:price|rate|fee|cost|rent|total|balance|code|age) (?:is|of|was),
  (?:priced|valued|listed|look|looking|(?:came|comes|come) in|(?:we|they) are) at, we are, order,
  offered, unit, ticket
`);

const PARTY_SIZE_INTRODUCTION = compileSuffixes(
  '(?:table|party|reservation|booking|room|tickets?|seats?) (?:for|of)',
);
const SLOT_NOUN = compilePrefixes('appointment, slot, opening, start, booking, reservation');

const QUANTITY_CONTINUATION = compilePrefixes(`
  of (?!course)\\w+, (?:a|an|per) (?!bit|little|good|problem|lot|better|bad|stretch|possib)\\w+,
  each, for the (?:part|night|lot|whole), all in, plus, including, and a half, dollars, pounds,
  (?:or|to|and) \\d+ (?:days|weeks|months|years|hours|minutes|people),
  (?:\\w+ ){1,2}${STREET_TYPE}$, \\d\\S*, one, hundred, thousand, point, percent, people, minutes,
  hours, days, weeks, months, years
`);

/** Words that can follow a time, other than function words. */
const TIME_CONTINUATION = compilePrefixes(`
  works?, suits?, sounds?, rather, today, tomorrow, tonight, next, \\w+day, same, morning,
  afternoon, evening, night, latest, onwards, start, slot, appointment, available, free, open,
  exactly, like, see, say, meet, come, let's, wait, go, got, give, send, bring, remember, beauty,
  done, sold, deal, grand, super, nice
`);

const APPROVAL = compilePrefixes(
  '(?:is|would be|sounds) (?:fine|good|great|perfect|better), works, suits, it is$',
);
const RANGE_END = compilePrefixes('(?:to|till) (?:[1-9]|1[0-2])(?:$| [ap]m)');
const ARTICLE = compileSuffixes('the, an?');
const HOURLESS_DIRECTION = compilePrefixes('past, to(?:$| is| then| would)');
const DIGIT_GROUP = compileSuffixes('\\d\\S*, one, hundred, thousand, point');
const EARLIER_TIME = compilePhrases('\\S*\\d\\S*, [ap]m, noon');
const TIME_ALTERNATIVE = compileSuffixes("(?:[ap]m|o'clock|\\d+:\\d+) (?:or|and|to)");

function isIntroduced({ followsDay, before }: BareNumber): boolean {
  return followsDay || TIME_INTRODUCTION.test(before);
}

function isFollowedByNoun(number: BareNumber): boolean {
  const [nextWord = ''] = number.after.split(' ');
  const canFollowTime =
    nextWord === '' || isFunctionWord(nextWord) || TIME_CONTINUATION.test(number.after);
  return !canFollowTime && !(isIntroduced(number) && (number.hasMinutes || number.isKnown));
}

function isExpected({ before, expectsTime, followsPause, isRound }: BareNumber): boolean {
  const startsClause = before.split(' ').every((word) => word === '' || isFunctionWord(word));
  const isInTimePosition = startsClause || followsPause || WEAK_INTRODUCTION.test(before);
  return isRound && isInTimePosition && (expectsTime || TIME_ALTERNATIVE.test(before));
}

/** The first rule that applies says whether the number is a time. */
const BARE_NUMBER_RULES: [isTime: boolean, applies: (number: BareNumber) => boolean][] = [
  [false, ({ before }) => QUANTITY_INTRODUCTION.test(before)],
  [false, ({ before, hasMinutes }) => PARTY_SIZE_INTRODUCTION.test(before) && !hasMinutes],
  [
    true,
    ({ before, after, hasMinutes }) =>
      hasMinutes && (PARTY_SIZE_INTRODUCTION.test(before) || SLOT_NOUN.test(after)),
  ],
  [false, ({ before, isKnown }) => ARTICLE.test(before) && !isKnown],
  [
    false,
    ({ before, followsDay, followsPause }) =>
      DIGIT_GROUP.test(before) && !followsDay && !followsPause,
  ],
  [false, ({ after }) => QUANTITY_CONTINUATION.test(after)],
  [false, ({ after }) => HOURLESS_DIRECTION.test(after)],
  [false, isFollowedByNoun],
  [true, ({ after, expectsTime }) => expectsTime && RANGE_END.test(after)],
  [false, ({ text, before }) => text === 'one' && /(?:morning|afternoon|evening)$/.test(before)],
  [true, isIntroduced],
  // The party size of "7 pm for 2".
  [
    false,
    ({ before, hasMinutes }) => before.endsWith(' for') && !hasMinutes && EARLIER_TIME.test(before),
  ],
  [false, ({ text, before }) => text === 'one' && !ONE_INTRODUCTION.test(before)],
  [true, ({ precedesDay, isKnown, text }) => precedesDay || (isKnown && text !== 'one')],
  [true, ({ after, isRound, expectsTime }) => isRound && expectsTime && APPROVAL.test(after)],
  [true, isExpected],
];

/** Decides from its neighbors whether a number without "pm" or "o'clock" is a time. */
export function isBareNumberTime(
  span: Span,
  minuteOfHalfDay: number,
  { tokens }: Clause,
  context: TimeContext,
): boolean {
  const precedesDay = context.dayMentions.some((day) => day.start === span.end);
  const endsPhrase = precedesDay || /[,.-]/.test(tokens[span.end - 1]?.punctuation ?? '');
  const number: BareNumber = {
    text: joinTokens(tokens.slice(span.start, span.end)),
    before: joinTokens(tokens.slice(0, span.start)),
    after: endsPhrase ? '' : joinTokens(tokens.slice(span.end, span.end + 3)),
    followsPause: tokens[span.start - 1]?.punctuation === ',',
    followsDay: context.dayMentions.some((day) => day.end === span.start),
    precedesDay,
    hasMinutes: minuteOfHalfDay % MINUTES_PER_HOUR !== 0,
    isKnown: context.knownTimes.has(minuteOfHalfDay),
    isRound: minuteOfHalfDay % 5 === 0,
    expectsTime: context.expectsTime() || context.dayMentions.length > 0,
  };
  const [isTime] = BARE_NUMBER_RULES.find(([, applies]) => applies(number)) ?? [false];
  return isTime;
}

const UNIT = compilePrefixes(`
  dollars, pounds, quid, bucks, hundred, thousand, point, percent, people, persons?, guests?,
  adults?, minutes?, hours?, days?,
  weeks?, months?, years?
`);
const PRONOUN_INTRODUCTION = compileSuffixes(
  'the(?: \\w+)?, that, this, which, no, an?(?: \\w+)?, another, every, each',
);

const STREET = compilePrefixes(`\\w+ ${STREET_TYPE}`);

/** True when the number is certainly not a time: it has a unit or a street, or is the pronoun "one". */
export function isQuantity({ start, end }: Span, { tokens }: Clause): boolean {
  const isPronoun =
    joinTokens(tokens.slice(start, end)) === 'one' &&
    PRONOUN_INTRODUCTION.test(joinTokens(tokens.slice(0, start)));
  const nextWord = tokens[end]?.text ?? '';
  const hasStreet =
    !isFunctionWord(nextWord) && STREET.test(joinTokens(tokens.slice(end, end + 2)));
  return isPronoun || (tokens[end - 1]?.punctuation === '' && (hasStreet || UNIT.test(nextWord)));
}

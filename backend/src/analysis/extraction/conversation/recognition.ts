import type { Call } from '../call.js';
import { MINUTES_PER_HOUR } from '../mentions/calendar.js';
import { containsPhrase } from '../text/clauses.js';
import { compilePhrases } from '../text/phrases.js';
import type { Agreement } from './agreements.js';
import { isOffered, type ClassifiedMention } from './mentionRoles.js';
import { hasInheritedTime, hasSameDay, hasSameTime } from './proposals.js';

type Field = 'day' | 'time';
type Slot = Pick<ClassifiedMention, Field>;

const FIELDS: Field[] = ['day', 'time'];
const HAS_SAME_VALUE = { day: hasSameDay, time: hasSameTime };

/** A day or time is taken for a recognition error when its confidences sum to less than this. */
const MIN_PLAUSIBLE_SUPPORT = 0.15;

/**
 * The same limit in an unclear call, which can be noise or another language. A sound-alike's guess
 * must reach it: see `GUESS_CONFIDENCE`.
 */
const MIN_UNCLEAR_CALL_SUPPORT = 0.3;

/** A value needs no confirmation when one of its mentions is right with this probability. */
const MIN_CERTAINTY = { accurateCall: 0.7, callWithWordErrors: 0.85 };

/** Repetition makes a value certain only when one of its mentions has this confidence. */
const MIN_BEST_CONFIDENCE = 0.4;

/** A value that was heard once is in doubt when another has more than this share of its support. */
const MAX_RIVAL_SHARE = 0.4;

/** With word errors, it is not clear what these apply to, so after the booking they cast doubt. */
const BOOKING_FAILURE = compilePhrases(`
  can not, could not, unable, unavailable, not available, (?:do|will) not book, no booking,
  nothing has been, not been, was not made, went wrong, failed, forget it, never mind, cancel\\w*
`);

const USUAL_HOURS = { firstAm: 7, lastPm: 8 };

/** The summed confidence of all the mentions of the day or time of `slot`. */
export function getSupport(field: Field, slot: Slot, mentions: ClassifiedMention[]): number {
  return mentions
    .filter((mention) => HAS_SAME_VALUE[field](mention, slot))
    .reduce((sum, mention) => sum + (mention[field]?.confidence ?? 0), 0);
}

/** Removes each day and time that the recognizer doubted and no repetition supports. */
export function removeMisrecognitions(mentions: ClassifiedMention[]): ClassifiedMention[] {
  return mentions.flatMap((mention) => {
    const isPlausible = (field: Field) =>
      (mention[field]?.confidence ?? 1) >= MIN_PLAUSIBLE_SUPPORT ||
      getSupport(field, mention, mentions) >= MIN_PLAUSIBLE_SUPPORT;
    const day = isPlausible('day') ? mention.day : undefined;
    const time = isPlausible('time') ? mention.time : undefined;
    return day || time ? { ...mention, day, time } : [];
  });
}

/** In an unclear call, a lone or low-confidence day or time is more often misheard than booked. */
export function isCredibleInUnclearCall(slot: Slot, mentions: ClassifiedMention[]): boolean {
  return FIELDS.every(
    (field) => slot[field] && getSupport(field, slot, mentions) >= MIN_UNCLEAR_CALL_SUPPORT,
  );
}

/**
 * A time without its day is often the end of a misheard one, as "five p m" is of "three forty-five
 * p m". It is only as reliable as its weakest word, or the word before it.
 */
export function getReliability(field: Field, mention: ClassifiedMention): number {
  const { day, time, clause } = mention;
  if (field === 'day' || day || !time) return mention[field]?.confidence ?? 0;
  const tokens = clause.tokens.slice(Math.max(0, time.start - 1), time.end);
  return Math.min(time.confidence, ...tokens.map(({ confidence }) => confidence));
}

function isCertain(field: Field, ownMentions: ClassifiedMention[], call: Call): boolean {
  const reliabilities = ownMentions.map((mention) => getReliability(field, mention));
  const errorProbability = reliabilities.reduce((product, value) => product * (1 - value), 1);
  return (
    1 - errorProbability >=
      MIN_CERTAINTY[call.hasWordErrors ? 'callWithWordErrors' : 'accurateCall'] &&
    Math.max(...reliabilities) >= MIN_BEST_CONFIDENCE
  );
}

/** Another day or time was heard too, and either can be the other one, misheard. */
function isContested(
  field: Field,
  agreement: Agreement,
  mentions: ClassifiedMention[],
  call: Call,
): boolean {
  // "Today" is in most greetings, whose other words can be misheard.
  const isGreeting = ({ day, time }: ClassifiedMention) => day?.date === call.start.date && !time;
  const minRivalSupport = getSupport(field, agreement, mentions) * MAX_RIVAL_SHARE;
  return mentions.some(
    (mention) =>
      isOffered(mention) &&
      !isGreeting(mention) &&
      !HAS_SAME_VALUE[field](mention, agreement) &&
      getSupport(field, mention, mentions) > minRivalSupport,
  );
}

function isUnclear(
  field: Field,
  agreement: Agreement,
  mentions: ClassifiedMention[],
  call: Call,
): boolean {
  // The agreement's history adds bare numbers that turned out to be its time.
  const ownMentions = [...new Set([...mentions, ...agreement.history])].filter((mention) =>
    HAS_SAME_VALUE[field](mention, agreement),
  );
  const turnCount = new Set(ownMentions.map(({ clause }) => clause.turnIndex)).size;
  return (
    !isCertain(field, ownMentions, call) ||
    (call.hasWordErrors && turnCount < 2 && isContested(field, agreement, mentions, call))
  );
}

/** "Am" and "pm" sound alike, and the wrong one puts an appointment outside waking hours. */
function isAtNight({ time }: Agreement): boolean {
  if (!time?.meridiem) return false;
  const hour = time.minuteOfHalfDay / MINUTES_PER_HOUR;
  return time.meridiem === 'am' ? hour < USUAL_HOURS.firstAm : hour > USUAL_HOURS.lastPm;
}

function mayHaveFailed({ mentions }: Agreement, call: Call): boolean {
  return containsPhrase(call.clauses.slice(mentions.at(-1)?.clause.index), BOOKING_FAILURE);
}

/** Marks `agreement` as doubtful when its day or time was not heard well enough. */
export function applyRecognitionDoubt(
  agreement: Agreement,
  mentions: ClassifiedMention[],
  call: Call,
): Agreement {
  // A misheard weekday would otherwise take over the time that was agreed for another day.
  const isSuspect =
    call.hasWordErrors &&
    (hasInheritedTime(agreement) || isAtNight(agreement) || mayHaveFailed(agreement, call));
  const hasUnclearValue = FIELDS.some(
    (field) => agreement[field] && isUnclear(field, agreement, mentions, call),
  );
  return { ...agreement, isDoubtful: agreement.isDoubtful || hasUnclearValue || isSuspect };
}

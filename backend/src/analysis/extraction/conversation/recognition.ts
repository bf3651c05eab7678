import type { Call } from '../call.js';
import { MINUTES_PER_HOUR } from '../mentions/calendar.js';
import { containsPhrase } from '../text/clauses.js';
import { compilePhrases } from '../text/phrases.js';
import { sliceTokens } from '../text/tokens.js';
import type { Agreement } from './agreements.js';
import { isOffered, type ClassifiedMention } from './mentionRoles.js';
import { hasInheritedTime, hasSameDay, hasSameTime } from './proposals.js';

type Field = 'day' | 'time';
type Slot = Pick<ClassifiedMention, Field>;

const FIELDS: Field[] = ['day', 'time'];
const HAS_SAME_VALUE = { day: hasSameDay, time: hasSameTime };

/** Thresholds on support: the summed confidence of all the mentions of one day or time. */
const SUPPORT = {
  /** Below this, a value is taken for a recognition error. */
  plausible: 0.25,
  /** From this on, a value needs no confirmation, unless it has a rival. */
  certain: 0.7,
};

/** Repetition makes a value certain only when one of its mentions has this confidence. */
const MIN_BEST_CONFIDENCE = 0.4;

/** In a call with word errors, every word of a value that was heard once needs this confidence. */
const MIN_SINGLE_MENTION_CONFIDENCE = 0.9;

/** In a call with word errors, another value with this share of the support casts doubt. */
const MAX_MISHEARD_RIVAL_SHARE = 0.25;

const USUAL_HOURS = { firstAm: 7, lastPm: 8 };

/** In unclear speech, a rival with this share of the winner's votes leaves the choice open. */
const MAX_RIVAL_SHARE = 0.5;

/** Among mentions of one time, prefers one that says "am" or "pm". */
const MERIDIEM_TIE_BREAK = 0.01;

const APPOINTMENT = compilePhrases(`
  appointments?, (?:re)?schedul\\w+, book\\w*, reserv\\w+, meet\\w*, see you, come, visit, viewing,
  move, what (?:day|time)
`);

/** A vote cannot tell what these apply to, so after the winning time they make it doubtful. */
const BOOKING_FAILURE = compilePhrases(`
  can not, could not, unable, unavailable, not available, (?:do|will) not book, no booking,
  nothing has been, not been, was not made, went wrong, failed, forget it, never mind, cancel\\w*
`);

/** In a vote, a full read-back counts for more, and a mention of something else for less. */
function getVoteWeight({ role, day, time }: ClassifiedMention): number {
  if (role === 'incidental' || role === 'refused') return 0.5;
  return day && time ? 2 : 1;
}

function getSupport(
  field: Field,
  slot: Slot,
  mentions: ClassifiedMention[],
  getWeight: typeof getVoteWeight = () => 1,
): number {
  return mentions
    .filter((mention) => HAS_SAME_VALUE[field](mention, slot))
    .reduce((sum, mention) => sum + (mention[field]?.confidence ?? 0) * getWeight(mention), 0);
}

/** Removes each day and time that the recognizer doubted and no repetition supports. */
export function removeMisrecognitions(mentions: ClassifiedMention[]): ClassifiedMention[] {
  return mentions.flatMap((mention) => {
    const isPlausible = (field: Field) =>
      (mention[field]?.confidence ?? 0) >= SUPPORT.plausible ||
      getSupport(field, mention, mentions) >= SUPPORT.plausible;
    const day = isPlausible('day') ? mention.day : undefined;
    const time = isPlausible('time') ? mention.time : undefined;
    return day || time ? { ...mention, day, time } : [];
  });
}

/**
 * A time without its day is often the end of a misheard one, as "five p m" is of "three forty-five
 * p m". It is only as reliable as its weakest word, or the word before it.
 */
function getReliability(field: Field, mention: ClassifiedMention): number {
  const { day, time, clause } = mention;
  if (field === 'day' || day || !time) return mention[field]?.confidence ?? 0;
  const tokens = clause.tokens.slice(Math.max(0, time.start - 1), time.end);
  return Math.min(time.confidence, ...tokens.map(({ confidence }) => confidence));
}

function isCertain(field: Field, agreement: Agreement, mentions: ClassifiedMention[]): boolean {
  const reliabilities = mentions
    .filter((mention) => HAS_SAME_VALUE[field](mention, agreement))
    .map((mention) => getReliability(field, mention));
  return (
    reliabilities.reduce((sum, reliability) => sum + reliability, 0) >= SUPPORT.certain &&
    Math.max(...reliabilities) >= MIN_BEST_CONFIDENCE
  );
}

/** Another day or time was heard too, and either can be the other one, misheard. */
function isContested(field: Field, agreement: Agreement, mentions: ClassifiedMention[]): boolean {
  const minRivalSupport = getSupport(field, agreement, mentions) * MAX_MISHEARD_RIVAL_SHARE;
  return mentions.some(
    (mention) =>
      isOffered(mention) &&
      !HAS_SAME_VALUE[field](mention, agreement) &&
      getSupport(field, mention, mentions) > minRivalSupport,
  );
}

/** The value was heard in one turn only, and not every word of it beyond doubt. */
function isUncorroborated(
  field: Field,
  agreement: Agreement,
  mentions: ClassifiedMention[],
): boolean {
  const ownMentions = mentions.filter((mention) => HAS_SAME_VALUE[field](mention, agreement));
  const isBeyondDoubt = (mention: ClassifiedMention) =>
    sliceTokens(mention.clause.tokens, mention[field] ?? mention).every(
      ({ confidence }) => confidence >= MIN_SINGLE_MENTION_CONFIDENCE,
    );
  const turnIndexes = new Set(ownMentions.map(({ clause }) => clause.turnIndex));
  return turnIndexes.size < 2 && !ownMentions.some(isBeyondDoubt);
}

/** "Am" and "pm" sound alike, and the wrong one puts an appointment outside waking hours. */
function isAtNight({ time }: Agreement): boolean {
  if (!time?.meridiem) return false;
  const hour = time.minuteOfHalfDay / MINUTES_PER_HOUR;
  return time.meridiem === 'am' ? hour < USUAL_HOURS.firstAm : hour > USUAL_HOURS.lastPm;
}

/** Marks `agreement` as doubtful when its day or time was not heard well enough. */
export function applyRecognitionDoubt(
  agreement: Agreement,
  mentions: ClassifiedMention[],
  call: Call,
): Agreement {
  // A misheard weekday would otherwise take over the time that was agreed for another day.
  const isSuspect = call.hasWordErrors && (hasInheritedTime(agreement) || isAtNight(agreement));
  const isUnclear = FIELDS.some(
    (field) =>
      agreement[field] &&
      (!isCertain(field, agreement, mentions) ||
        (call.hasWordErrors &&
          [isContested, isUncorroborated].some((applies) => applies(field, agreement, mentions)))),
  );
  return { ...agreement, isDoubtful: agreement.isDoubtful || isUnclear || isSuspect };
}

/** Returns the mention of the best supported day or time, and whether another comes close. */
function electValue(
  field: Field,
  mentions: ClassifiedMention[],
): { mention?: ClassifiedMention; hasRival: boolean } {
  const getVotes = (mention: ClassifiedMention) =>
    getSupport(field, mention, mentions, getVoteWeight) +
    (mention.time?.meridiem ? MERIDIEM_TIE_BREAK : 0);
  const candidates = mentions.filter((mention) => mention[field]);
  const [winner] = candidates.toSorted((left, right) => getVotes(right) - getVotes(left));
  if (!winner) return { hasRival: false };
  const hasRival = candidates.some(
    (mention) =>
      !HAS_SAME_VALUE[field](mention, winner) &&
      getVotes(mention) > getVotes(winner) * MAX_RIVAL_SHARE,
  );
  return { mention: winner, hasRival };
}

/** "Today" is in most greetings, whose other words an unclear call does not preserve. */
function isCandidate({ role, day, time }: ClassifiedMention, call: Call): boolean {
  const isPast = day !== undefined && day.date < call.start.date;
  const isGreeting = day?.date === call.start.date && !time;
  return role !== 'superseded' && !isPast && !isGreeting;
}

/** Finds the appointment of an unclear call: the day and the time with the most support. */
export function electAgreement(mentions: ClassifiedMention[], call: Call): Agreement[] {
  const candidates = mentions.filter((mention) => isCandidate(mention, call));
  const dayVote = electValue('day', candidates);
  const timeVote = electValue('time', candidates);
  const slot = { day: dayVote.mention?.day, time: timeVote.mention?.time };
  if (!slot.day || !slot.time) return [];

  const winners = candidates.filter(
    (mention) => hasSameDay(mention, slot) || hasSameTime(mention, slot),
  );
  const hasIntent = containsPhrase(call.clauses, APPOINTMENT);
  const isProposed = winners.some(({ role }) => role === 'proposed');
  if (!hasIntent && !isProposed) return [];
  const lastWinner = winners.at(-1)!;
  const laterClauses = call.clauses.filter(({ index }) => index >= lastWinner.clause.index);
  const isRefused = lastWinner.role === 'refused' || containsPhrase(laterClauses, BOOKING_FAILURE);
  const isDoubtful =
    dayVote.hasRival ||
    timeVote.hasRival ||
    !hasIntent ||
    isRefused ||
    slot.day.isAmbiguous === true;
  return [{ ...slot, mentions: winners, history: winners, isConfirmed: false, isDoubtful }];
}

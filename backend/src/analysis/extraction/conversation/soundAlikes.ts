import type { Call } from '../call.js';
import { MINUTES_PER_HOUR } from '../mentions/calendar.js';
import { sliceTokens } from '../text/tokens.js';
import type { ClassifiedMention } from './mentionRoles.js';

/** Minutes that are seldom booked, and the common ones that the recognizer takes them for. */
const LIKELIER_MINUTES = new Map([
  [13, 30],
  [35, 45],
]);

/** Enough to keep a guess, and too little to make it certain however often it is repeated. */
const GUESS_CONFIDENCE = 0.3;
const MIN_CLEAR_CONFIDENCE = 0.7;

/**
 * An unlikely minute is always a guess. It becomes the likelier one when the recognizer doubted it
 * somewhere in the call, or also heard the likelier one.
 */
function checkUnlikelyMinute(mention: ClassifiedMention, call: Call): ClassifiedMention {
  const { time, clause } = mention;
  if (!time) return mention;
  const minute = time.minuteOfHalfDay % MINUTES_PER_HOUR;
  const likelierMinute = LIKELIER_MINUTES.get(minute);
  // "Twenty-five to four" does not sound like "three forty-five".
  const isSpokenAsNumber = sliceTokens(clause.tokens, time).some(
    ({ text }) => text === `${minute}`,
  );
  if (likelierMinute === undefined || !isSpokenAsNumber) return mention;

  const isMisheard = call.clauses
    .flatMap(({ tokens }) => tokens)
    .some(
      ({ text, confidence }) =>
        text === `${likelierMinute}` || (text === `${minute}` && confidence < MIN_CLEAR_CONFIDENCE),
    );
  const minuteOfHalfDay = time.minuteOfHalfDay + (isMisheard ? likelierMinute - minute : 0);
  return { ...mention, time: { ...time, minuteOfHalfDay, confidence: GUESS_CONFIDENCE } };
}

/**
 * The recognizer expects "today" far more often than a weekday, so it is always a guess. With a
 * time, and after a proposed Tuesday, it becomes that Tuesday.
 */
function checkToday(mention: ClassifiedMention, mentions: ClassifiedMention[]): ClassifiedMention {
  const hasDayWord = ({ day, clause }: ClassifiedMention, word: string) =>
    day !== undefined && sliceTokens(clause.tokens, day).some(({ text }) => text === word);
  if (!mention.day || !hasDayWord(mention, 'today')) return mention;
  const tuesday = mentions.find(
    (other) =>
      hasDayWord(other, 'tuesday') &&
      other.clause.index < mention.clause.index &&
      other.role === 'proposed',
  );
  const date = (mention.time && tuesday?.day?.date) ?? mention.day.date;
  const confidence = Math.min(mention.day.confidence, GUESS_CONFIDENCE);
  return { ...mention, day: { ...mention.day, date, confidence } };
}

/** In a call with word errors, doubts or replaces days and times that sound like likelier ones. */
export function replaceSoundAlikes(mentions: ClassifiedMention[], call: Call): ClassifiedMention[] {
  // A speech server does not confuse these words.
  if (!call.hasWordErrors || call.isPunctuated) return mentions;
  return mentions.map((mention) => checkUnlikelyMinute(checkToday(mention, mentions), call));
}

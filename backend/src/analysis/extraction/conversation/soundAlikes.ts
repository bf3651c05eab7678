import type { Call } from '../call.js';
import { MINUTES_PER_HOUR } from '../mentions/calendar.js';
import { sliceTokens } from '../text/tokens.js';
import type { ClassifiedMention } from './mentionRoles.js';

/** Minutes that are hardly ever booked, and the common ones that the recognizer takes for them. */
const LIKELIER_MINUTES = new Map([
  [13, 30],
  [35, 45],
]);

/** A replaced time is a guess, so it supports itself little. */
const GUESS_CONFIDENCE = 0.3;

function replaceUnlikelyMinute(mention: ClassifiedMention): ClassifiedMention {
  const { time } = mention;
  if (!time) return mention;
  const minute = time.minuteOfHalfDay % MINUTES_PER_HOUR;
  const likelierMinute = LIKELIER_MINUTES.get(minute);
  if (likelierMinute === undefined) return mention;
  const minuteOfHalfDay = time.minuteOfHalfDay - minute + likelierMinute;
  return { ...mention, time: { ...time, minuteOfHalfDay, confidence: GUESS_CONFIDENCE } };
}

/** The recognizer expects "today" far more often than "Tuesday", and so writes it for both. */
function replaceTodayByTuesday(
  mention: ClassifiedMention,
  mentions: ClassifiedMention[],
): ClassifiedMention {
  const hasDayWord = ({ day, clause }: ClassifiedMention, word: string) =>
    day !== undefined && sliceTokens(clause.tokens, day).some(({ text }) => text === word);
  if (!mention.day || !mention.time || !hasDayWord(mention, 'today')) return mention;
  const tuesday = mentions.find(
    (other) =>
      hasDayWord(other, 'tuesday') &&
      other.clause.index < mention.clause.index &&
      other.role === 'proposed',
  );
  if (!tuesday?.day) return mention;
  return {
    ...mention,
    day: { ...mention.day, date: tuesday.day.date, confidence: GUESS_CONFIDENCE },
  };
}

/** In a call with word errors, replaces each day or time by a likelier one that sounds like it. */
export function replaceSoundAlikes(mentions: ClassifiedMention[], call: Call): ClassifiedMention[] {
  // Only a speech server punctuates, and it does not confuse these words.
  const isPunctuated = call.clauses.some(({ tokens }) => tokens.at(-1)?.punctuation);
  if (!call.hasWordErrors || isPunctuated) return mentions;
  return mentions.map((mention) => replaceUnlikelyMinute(replaceTodayByTuesday(mention, mentions)));
}

import type { CallContext, ExistingEvent, TranscriptSegment } from '../types.js';
import type { SlotMention } from './mentions/slotMentions.js';
import { NOON, toLocalDateTime, type LocalDateTime } from './mentions/calendar.js';
import { findTopics, type Topic } from './mentions/topics.js';
import { splitClauses, type Clause } from './text/clauses.js';
import { isCalendarWord, isFunctionWord } from './text/vocabulary.js';
import { isKnownWord, isPersonName } from './text/partsOfSpeech.js';
import { getContentStems } from './text/nounPhrases.js';
import { getMeanConfidence, tokenizeSegment } from './text/tokens.js';

export type ScheduledEvent = ExistingEvent & LocalDateTime & { titleStems: string[] };

/** The input that every stage shares, with instants converted to the call's time zone. */
export interface Call {
  clauses: Clause[];
  start: LocalDateTime;
  timeZone: string;
  direction: CallContext['direction'];
  contactName: string | null;
  scheduledEvents: ScheduledEvent[];
  topics: Topic[];
  /** The mean word confidence; 1 for exact text. */
  confidence: number;
  /** Most words are right. */
  isClear: boolean;
  /** Enough words are wrong that a word heard once cannot be trusted. */
  hasWordErrors: boolean;
  /** Exact text and a speech server have punctuation, and the built-in recognizer has none. */
  isPunctuated: boolean;
}

export function parseCall(segments: TranscriptSegment[], context: CallContext): Call {
  const { timeZone } = context;
  const clauses = splitClauses(segments);
  const confidence = getMeanConfidence(clauses.flatMap(({ tokens }) => tokens));
  const isPunctuated = clauses.some(({ tokens }) => tokens.at(-1)?.punctuation);
  const hasWordErrors =
    confidence < MIN_ACCURATE_CONFIDENCE[isPunctuated ? 'speechServer' : 'builtIn'];
  const start = toLocalDateTime(context.startedAt, timeZone);
  return {
    clauses,
    start,
    timeZone,
    direction: context.direction,
    contactName: context.contactName?.trim() || null,
    scheduledEvents: context.existingEvents
      .map((event) => ({
        ...event,
        ...toLocalDateTime(event.startAt, timeZone),
        titleStems: getContentStems(tokenizeSegment({ text: event.title })),
      }))
      .filter(({ date }) => date >= start.date),
    topics: findTopics(clauses).filter(({ isCorroborated }) => !hasWordErrors || isCorroborated),
    confidence,
    isClear: confidence >= MIN_CLEAR_CONFIDENCE,
    hasWordErrors,
    isPunctuated,
  };
}

/** A speech server's confidences understate its accuracy, and the built-in recognizer's do not. */
const MIN_ACCURATE_CONFIDENCE = { speechServer: 0.85, builtIn: 0.98 };

/** Below this, so many words are wrong that the summary says so. */
const MIN_CLEAR_CONFIDENCE = 0.7;

/** Noise, music and other languages come out of an English recognizer with low confidence. */
const MIN_CONFIDENCE = 0.3;

/** A multilingual speech server transcribes other languages confidently, in their own words. */
const MIN_ENGLISH_WORD_SHARE = 0.5;

export function isIntelligible({ clauses, confidence }: Call): boolean {
  const words = clauses.flatMap(({ tokens }) => tokens).filter(({ text }) => /^\p{L}/u.test(text));
  const englishWords = words.filter(
    ({ text }) => isFunctionWord(text) || isKnownWord(text) || isCalendarWord(text),
  );
  return (
    words.length > 0 &&
    confidence >= MIN_CONFIDENCE &&
    englishWords.length >= words.length * MIN_ENGLISH_WORD_SHARE
  );
}

/** True when `slot` names the day or time of `event`, and nothing else. */
export function refersToEvent(
  { day, time }: Pick<SlotMention, 'day' | 'time'>,
  event: ScheduledEvent,
): boolean {
  return (
    (!day || day.date === event.date) &&
    (!time || time.minuteOfHalfDay === event.minuteOfDay % NOON)
  );
}

/** Shortens "Dana Reyes" to "Dana", and keeps a business name whole. */
export function getShortName(contactName: string): string {
  const [firstName = '', ...otherNames] = contactName.trim().split(/\s+/);
  return otherNames.length === 1 && isPersonName(firstName.toLowerCase())
    ? firstName
    : contactName.trim();
}

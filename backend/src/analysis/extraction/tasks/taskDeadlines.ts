import type { Call } from '../call.js';
import { findNextWeekday, FRIDAY, shiftDate, type LocalDate } from '../mentions/calendar.js';
import type { SlotMention } from '../mentions/slotMentions.js';
import { containsPhrase, selectTurns, type Clause } from '../text/clauses.js';
import { getContentStems } from '../text/nounPhrases.js';
import { compilePhrases, compilePrefixes } from '../text/phrases.js';
import { joinTokens, sliceTokens } from '../text/tokens.js';
import { WEEKDAYS } from '../text/vocabulary.js';
import type { TaskPhrase } from './task.js';

/** A later clause that gives the task's deadline by pronoun: "we need that by the 12th". */
const ANAPHORIC_DEADLINE = compilePhrases(`
  (?:need|needs|want|have) (?:it|that|them|those|this), deadline, at the latest, (?:it|that) is due,
  soon enough, ^so (?:by|it is \\w+ by), go through by, you (?:will|would) have (?:it|that|them),
  (?:it|that|they) (?:will|should|has to|needs to) (?:be|go|get) (?:done|with you|ready|sent|in|there|out|over)
`);
const DEADLINE_QUESTION = compilePhrases(
  'by when, when (?:do|would|can|will) you (?:need|want), when by, how soon, ^when$',
);
const FRONTED_DAY = compilePrefixes('(?:(?:and|so|then) )?(?:(?:on|by|first thing) )?\\S+$');

const IMMEDIATELY = compilePhrases(`
  now, (?:right|straight) away, within the hour, right after (?:this|we),
  as soon as (?:we|i) (?:hang|get off|am off|are done), before (?:i|we) (?:leave|go|close|finish)(?: home)?(?: today| tonight|$),
  in (?:a few|a couple of|\\d+|an|half an|a|the next(?: \\S+)?) (?:minutes?|hours?|moment|sec|second|bit),
  (?:by|before) \\d\\d?$, (?:at|after) (?:lunch|supper|dinner)$
`);
const NEXT_MORNING = compilePhrases('in the morning, first thing');
const BEFORE_THEN = compilePhrases('(?:before|by) then');

const MAX_CLAUSE_DISTANCE = 5;
const MAX_TURN_DISTANCE = 2;

export function isBounded({ clause, start }: SlotMention): boolean {
  return /(?:^| )(?:by|before|due|us till|me till)(?: \S+)?$/.test(
    joinTokens(clause.tokens.slice(0, start)),
  );
}

/** In an unpunctuated "I'll order it then Friday at ten", the mention starts another sentence. */
function isWithinPhrase({ clause, start }: SlotMention, phrase: TaskPhrase): boolean {
  return start > phrase.start && start < phrase.end && clause.tokens[start - 1]?.text !== 'then';
}

/** "Take pictures and send them tomorrow" gives both verbs one deadline. */
function isSharedDeadline(mention: SlotMention, { clause, end }: TaskPhrase): boolean {
  return (
    mention.start >= end && / (?:it|them|back to you)\b/.test(joinTokens(clause.tokens.slice(end)))
  );
}

function isFrontedDeadline({ clause }: SlotMention, phrase: TaskPhrase): boolean {
  const isAdjacent =
    clause.index === phrase.clause.index - 1 &&
    clause.sentenceIndex === phrase.clause.sentenceIndex;
  return isAdjacent && FRONTED_DAY.test(clause.text);
}

function isLaterDeadline(mention: SlotMention, phrase: TaskPhrase, clauses: Clause[]): boolean {
  const { clause } = mention;
  const distance = clause.index - phrase.clause.index;
  if (distance < 1) return false;
  if (clause.turnIndex > phrase.clause.turnIndex + MAX_TURN_DISTANCE) return false;
  const isElliptical = clause.tokens.length - (mention.end - mention.start) <= 3;
  return (
    ANAPHORIC_DEADLINE.test(clause.text) ||
    (isElliptical && (isBounded(mention) || /^(?:let's )?say /.test(clause.text))) ||
    containsPhrase(clauses.slice(phrase.clause.index, clause.index), DEADLINE_QUESTION)
  );
}

/** Resolves the deadlines that name no day: "right away", "in the morning" and "before then". */
function findImpliedDueDate(
  { clause }: TaskPhrase,
  mentions: SlotMention[],
  call: Call,
): LocalDate | undefined {
  const today = call.start.date;
  // "As soon as we hang up" continues in the next clause.
  const next = call.clauses[clause.index + 1];
  const text =
    next && /(?:as soon as|before|after)$/.test(clause.text)
      ? `${clause.text} ${next.text}`
      : clause.text;
  if (IMMEDIATELY.test(text)) return today;
  if (NEXT_MORNING.test(text)) return shiftDate(today, 1);
  if (text.includes('this week')) return findNextWeekday(shiftDate(today, -1), FRIDAY);
  if (!BEFORE_THEN.test(text)) return undefined;
  return mentions.findLast((mention) => mention.day && mention.clause.index < clause.index)?.day
    ?.date;
}

/** A deadline's bare weekday is the next one, even when the call has named a later one. */
export function findDueDate(
  phrase: TaskPhrase,
  deadline: SlotMention | undefined,
  mentions: SlotMention[],
  call: Call,
): LocalDate | undefined {
  if (!deadline) return findImpliedDueDate(phrase, mentions, call);
  const { day, clause } = deadline;
  if (!day) return call.start.date;
  const weekday = WEEKDAYS.indexOf(joinTokens(sliceTokens(clause.tokens, day))) + 1;
  const isBare =
    weekday > 0 && !/(?:^| )(?:the|that)$/.test(joinTokens(clause.tokens.slice(0, day.start)));
  return isBare ? findNextWeekday(call.start.date, weekday) : day.date;
}

/** True for the "Wednesday" of "I'll ring you Wednesday. Quarter to nine?" */
export function isTimeSettledLater(mention: SlotMention, mentions: SlotMention[]): boolean {
  const next = mentions[mentions.indexOf(mention) + 1];
  return (
    next?.time !== undefined &&
    !next.day &&
    next.clause.turnIndex <= mention.clause.turnIndex + MAX_TURN_DISTANCE &&
    next.clause.tokens.length - (next.end - next.start) <= 2
  );
}

export function findDeadline(
  phrase: TaskPhrase,
  mentions: SlotMention[],
  clauses: Clause[],
): SlotMention | undefined {
  const nearbyMentions = mentions.filter(
    ({ clause }) => Math.abs(clause.index - phrase.clause.index) <= MAX_CLAUSE_DISTANCE,
  );
  const ownMentions = nearbyMentions.filter(({ clause }) => clause === phrase.clause);
  return (
    ownMentions.find((mention) => isWithinPhrase(mention, phrase)) ??
    ownMentions.find((mention) => isSharedDeadline(mention, phrase)) ??
    nearbyMentions.find(
      (mention) =>
        mention.day &&
        (!mention.time || isBounded(mention)) &&
        (isFrontedDeadline(mention, phrase) || isLaterDeadline(mention, phrase, clauses)),
    )
  );
}

/** Finds the "by Friday" of "There's a deposit, due by Friday." before "I'll pay the deposit." */
export function findEarlierDeadline(
  { clause }: TaskPhrase,
  objectStems: string[],
  mentions: SlotMention[],
  clauses: Clause[],
): SlotMention | undefined {
  const earlierClauses = selectTurns(clauses, clause, -MAX_TURN_DISTANCE, -1);
  const namesObject = (other: Clause) =>
    selectTurns(clauses, other, 0, 0).some(({ tokens }) =>
      getContentStems(tokens).some((stem) => objectStems.includes(stem)),
    );
  return mentions.findLast(
    (mention) =>
      earlierClauses.includes(mention.clause) &&
      mention.day &&
      isBounded(mention) &&
      namesObject(mention.clause),
  );
}

import { findNextWeekday, FRIDAY, shiftDate, type LocalDate } from '../mentions/calendar.js';
import type { SlotMention } from '../mentions/slotMentions.js';
import { containsPhrase, type Clause } from '../text/clauses.js';
import { compilePhrases, compilePrefixes } from '../text/phrases.js';
import { joinTokens } from '../text/tokens.js';
import type { TaskPhrase } from './taskPhrases.js';

/** A later clause that gives the task's deadline by pronoun: "we need that by the 12th". */
const ANAPHORIC_DEADLINE = compilePhrases(`
  (?:need|needs|want|have) (?:it|that|them|those|this), deadline, at the latest, (?:it|that) is due,
  (?:it|that|they) (?:will|should|has to|needs to) (?:be|go|get) (?:done|with you|ready|sent|in|there|out|over)
`);
const DEADLINE_QUESTION = compilePhrases(
  'by when, when (?:do|would|can|will) you (?:need|want), when by, how soon',
);
const FRONTED_DAY = compilePrefixes('(?:(?:and|so|then) )?(?:(?:on|by|first thing) )?\\S+$');

const IMMEDIATELY = compilePhrases(`
  now, (?:right|straight) away, within the hour, right after (?:this|we),
  as soon as (?:we|i) (?:hang|get off|am off),
  in (?:a few|a couple of|\\d+|an|half an|a|the next(?: \\S+)?) (?:minutes?|hours?|moment|sec|second|bit),
  (?:by|before) \\d\\d?$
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
export function findImpliedDueDate(
  clause: Clause,
  mentions: SlotMention[],
  today: LocalDate,
): LocalDate | undefined {
  if (IMMEDIATELY.test(clause.text)) return today;
  if (NEXT_MORNING.test(clause.text)) return shiftDate(today, 1);
  if (clause.text.includes('this week')) return findNextWeekday(shiftDate(today, -1), FRIDAY);
  if (!BEFORE_THEN.test(clause.text)) return undefined;
  return mentions.findLast((mention) => mention.day && mention.clause.index < clause.index)?.day
    ?.date;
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
    ownMentions.find(({ start }) => start > phrase.start && start < phrase.end) ??
    ownMentions.find((mention) => isSharedDeadline(mention, phrase)) ??
    nearbyMentions.find(
      (mention) =>
        mention.day &&
        (!mention.time || isBounded(mention)) &&
        (isFrontedDeadline(mention, phrase) || isLaterDeadline(mention, phrase, clauses)),
    )
  );
}

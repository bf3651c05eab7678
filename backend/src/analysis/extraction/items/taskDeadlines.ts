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

const MAX_CLAUSE_DISTANCE = 5;
const MAX_TURN_DISTANCE = 2;

export function isBounded({ clause, start }: SlotMention): boolean {
  return /(?:^| )(?:by|before)(?: \S+)?$/.test(joinTokens(clause.tokens.slice(0, start)));
}

/** "Take pictures and send them tomorrow" gives both verbs one deadline. */
function isSharedDeadline(mention: SlotMention, { clause, end }: TaskPhrase): boolean {
  return mention.start >= end && / (?:it|them)\b/.test(joinTokens(clause.tokens.slice(end)));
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
  if (distance < 1 || distance > MAX_CLAUSE_DISTANCE) return false;
  if (clause.turnIndex > phrase.clause.turnIndex + MAX_TURN_DISTANCE) return false;
  const isElliptical = clause.tokens.length - (mention.end - mention.start) <= 3;
  return (
    ANAPHORIC_DEADLINE.test(clause.text) ||
    (isElliptical && isBounded(mention)) ||
    containsPhrase(clauses.slice(phrase.clause.index, clause.index), DEADLINE_QUESTION)
  );
}

export function findDeadline(
  phrase: TaskPhrase,
  mentions: SlotMention[],
  clauses: Clause[],
): SlotMention | undefined {
  const ownMentions = mentions.filter(({ clause }) => clause === phrase.clause);
  return (
    ownMentions.find(({ start }) => start > phrase.start && start < phrase.end) ??
    ownMentions.find((mention) => isSharedDeadline(mention, phrase)) ??
    mentions.find(
      (mention) =>
        mention.day &&
        (!mention.time || isBounded(mention)) &&
        (isFrontedDeadline(mention, phrase) || isLaterDeadline(mention, phrase, clauses)),
    )
  );
}

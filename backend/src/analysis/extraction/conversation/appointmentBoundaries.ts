import { findActivities } from '../mentions/activities.js';
import { MOVE_VERB } from '../mentions/slotMentions.js';
import { containsPhrase, selectTurns, type Clause } from '../text/clauses.js';
import { compilePhrases } from '../text/phrases.js';
import type { ClassifiedMention } from './mentionRoles.js';
import { hasSameDay, isAgreed, type Proposal } from './proposals.js';

/** How a new day or time relates to the proposal before it. */
export type Relation = 'revision' | 'separate' | 'unclear' | 'aside';

const CORRECTION = compilePhrases(`
  actually, wait, instead, rather, make (?:it|that), sorry, mean, meant, wrong, mistake, messed up, hang on,
  hold on, oops, scratch that, second thoughts?, never mind, ^(?:oh )?no(?! (?:problem|worries|dramas)),
  unfortunately, better, earlier, later(?! (?:in|that|on)), forgot, reali[sz]ed?, remembered, prefer,
  (?:different|another|other) (?:time|day|date), only (?:time|slot|day), next available
`);

const ADDITION = compilePhrases(`
  as well(?! as), also (?:\\w+ ){0,3}(?:book|need|like|want|due|come|see|schedule|do|get|look), ^and i (?:\\w+ ){0,2}(?:wonder\\w*|need|like|want),
  (?:another|other|second|separate|next|different) (?:one|appointment|visit|viewing|session|lesson|job|thing|booking|meeting|coat|fitting|dose|flat|house|property),
  separate(?:ly)?, ^and (?:then|for|what about|how about), ^then (?!it|that|let's|see|how|what|maybe|\\w+day)\\w+, follow up, after that,
  while (?:i|we|you) (?:have|am|are), one more (?!change|time)\\w+, come back, back (?:in|again) (?:on|for|to),
  (?:2|3|both) (?:\\w+ )?(?:things|visits|appointments|viewings|sessions|lessons|dates|bookings|jobs)
`);

function getActivityNames(clauses: Clause[]): string[] {
  return clauses
    .flatMap(findActivities)
    .filter(({ score }) => score >= 2.5)
    .map(({ name }) => name.split(' ').at(-1) ?? '');
}

/** Decides whether `mention` revises `previous` or arranges a further appointment. */
export function classifyRelation(
  previous: Proposal,
  mention: ClassifiedMention,
  clauses: Clause[],
): Relation {
  const { clause } = mention;
  if (previous.status === 'refused' || !previous.day) return 'revision';
  const interlude = clauses.slice(
    Math.min(previous.lastClause.index + 1, clause.index),
    clause.index + 1,
  );
  const lead = interlude.filter(({ turnIndex }) => turnIndex >= clause.turnIndex - 2);
  const isCorrected = containsPhrase(lead, CORRECTION) || containsPhrase(lead, MOVE_VERB);
  const earlierNames = getActivityNames(
    selectTurns(clauses, previous.lastClause, -Infinity, 0).filter(
      ({ index }) => index < (interlude[0]?.index ?? 0),
    ),
  );
  const hasNewActivity = getActivityNames(lead).some((name) => !earlierNames.includes(name));
  const hasAddition = containsPhrase(interlude, ADDITION);

  const isStatedFact =
    previous.time !== undefined &&
    !previous.lastClause.isQuestion &&
    previous.lastClause.turnIndex < clause.turnIndex;
  if (
    !isAgreed(previous) &&
    !(
      isStatedFact &&
      ((hasAddition && !/^then /.test(clause.text)) || hasNewActivity) &&
      !isCorrected
    )
  ) {
    const isEnumerated =
      previous.time &&
      mention.day &&
      mention.time &&
      previous.lastClause.turnIndex === clause.turnIndex &&
      !clause.isQuestion &&
      !previous.lastClause.isQuestion;
    return isEnumerated &&
      !isCorrected &&
      (hasNewActivity || hasAddition) &&
      !/ or /.test(clause.text)
      ? 'separate'
      : 'revision';
  }
  const isSettled = previous.status === 'confirmed';
  if (hasAddition && (previous.time || isSettled) && !MOVE_VERB.test(clause.text))
    return 'separate';
  const hasOtherDay = mention.day !== undefined && !hasSameDay(previous, mention);
  if (hasOtherDay && !isCorrected && /^and /.test(clause.text)) return 'separate';
  if (isCorrected || (!previous.time && !isSettled)) return 'revision';
  if (hasNewActivity && (isSettled || hasOtherDay)) return 'separate';
  const isPartial = !(mention.day && mention.time);
  if (
    isPartial &&
    !clause.isQuestion &&
    !/(?:let's|how about|what about|see you|can do|could do|make it|works|say|be there|be with you|come|meet|book|you (?:in|down)) /.test(
      `${clause.text} `,
    ) &&
    clause.tokens.length > mention.end - mention.start + 2
  )
    return 'aside';
  return hasOtherDay ? 'unclear' : 'revision';
}

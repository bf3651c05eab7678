import { findActivities, isAboutOtherActivity } from '../mentions/activities.js';
import { MOVE_VERB } from '../mentions/slotMentions.js';
import { containsPhrase, selectTurns, type Clause } from '../text/clauses.js';
import { compilePhrases, compilePrefixes } from '../text/phrases.js';
import type { ClassifiedMention } from './mentionRoles.js';
import { hasInheritedTime, hasSameDay, isAgreed, type Proposal } from './proposals.js';

/**
 * How a new day or time relates to the proposal before it. An `aside` is about something else, and
 * `unclear` is a second appointment only if the first is confirmed or repeated.
 */
export type Relation = 'revision' | 'separate' | 'unclear' | 'aside';

const CORRECTION = compilePhrases(`
  actually, wait, instead, rather, make (?:it|that), sorry, mean, meant, wrong, mistake, messed up,
  hang on, hold on, oops, scratch that, second thoughts?, never mind,
  ^(?:oh )?no(?! (?:problem|worries|dramas)), unfortunately, better, earlier,
  later(?! (?:in|that|on)), forgot, reali[sz]ed?, remembered, prefer,
  (?:different|another|other) (?:time|day|date), but, give (?:him|her|me|us) till, to be safe,
  only (?:time|slot|day), next available
`);

const ADDITION = compilePhrases(`
  as well(?! as), also (?:\\w+ ){0,3}(?:book|need|like|want|due|come|see|schedule|do|get|look),
  separate(?:ly)?,
  (?:another|other|second|separate|next|different) (?:one|appointment|visit|viewing|session|lesson|job|thing|booking|meeting|dose|flat|house|property),
  ^and (?:then|for|what about|how about|the \\w+ (?:one|is)), same again, prep, beforehand,
  still (?:on|stands), stays, ^and i (?:\\w+ ){0,2}(?:wonder\\w*|need|like|want), follow up,
  after that, while (?:i|we|you) (?:have|am|are), one more (?!change|time)\\w+, come back,
  back (?:in|again) (?:on|for|to), right after,
  (?:2|3|both) (?:\\w+ )?(?:things|visits|appointments|viewings|sessions|lessons|dates|bookings|jobs)
`);

/** Opens the next step of a plan: "And Thursday at 5", "Then the install". */
const SEQUENCE = compilePrefixes(
  "and(?= )(?! (?:i|we|is|that|it|if))(?: \\S+), then (?!it|that|let's|see|how|what|maybe|\\w+day)\\w+",
);

const EXPLICIT_PROPOSAL = compilePhrases(`
  let's, (?:how|what) about, see you, (?:can|could) do, make it, works, say, be (?:there|with you),
  come, meet, book, you (?:in|down), instead, then$, (?:is|be) (?:\\w+ )?(?:good|fine|better|great),
  \\w+day (?:the|at), ring you, call you
`);

const BOUNDARY_CUES = [
  { name: 'correction', pattern: CORRECTION },
  { name: 'addition', pattern: ADDITION },
  { name: 'sequence', pattern: SEQUENCE },
  { name: 'move', pattern: MOVE_VERB },
];

/** Names the kinds of phrase in `clause` that revise an appointment or add one. */
export function listBoundaryCues({ text }: Clause): string[] {
  return BOUNDARY_CUES.filter(({ pattern }) => pattern.test(text)).map(({ name }) => name);
}

interface Transition {
  previous: Proposal;
  mention: ClassifiedMention;
  /** The clauses from the previous proposal to the mention. */
  interlude: Clause[];
  isCorrected: boolean;
  /** The interlude announces a further appointment in so many words. */
  isAnnounced: boolean;
  /** The interlude names a purpose that has not come up before. */
  hasNewPurpose: boolean;
  hasOtherDay: boolean;
}

function getActivityNames(clauses: Clause[]): string[] {
  return clauses
    .flatMap(findActivities)
    .flatMap(({ name, isSpecific }) => (isSpecific ? name.split(' ').slice(-1) : []));
}

/** True when `lead`, which ends with the mention's clause, names an activity that `history` does not. */
function hasNewActivity(lead: Clause[], history: Clause[]): boolean {
  const names = getActivityNames(
    lead.filter((clause) => clause === lead.at(-1) || !isAboutOtherActivity(clause)),
  );
  if (names.length === 0) return false;
  const earlierNames = getActivityNames(history);
  return names.some((name) => !earlierNames.includes(name));
}

function describeTransition(
  previous: Proposal,
  mention: ClassifiedMention,
  clauses: Clause[],
): Transition {
  const { clause } = mention;
  const startIndex = Math.min(previous.lastClause.index + 1, clause.index);
  const interlude = clauses.slice(startIndex, clause.index + 1);
  const lead = interlude.filter(({ turnIndex }) => turnIndex >= clause.turnIndex - 2);
  const history = selectTurns(clauses, previous.lastClause, -Infinity, 0).filter(
    ({ index }) => index < startIndex,
  );
  const isCorrected = containsPhrase(lead, CORRECTION) || containsPhrase(lead, MOVE_VERB);
  const hasOtherDay = mention.day !== undefined && !hasSameDay(previous, mention);
  const canBeNewPurpose = !isCorrected && (hasOtherDay || previous.status === 'confirmed');
  return {
    previous,
    mention,
    interlude,
    isCorrected,
    hasOtherDay,
    isAnnounced: containsPhrase(interlude, ADDITION) && !MOVE_VERB.test(clause.text),
    hasNewPurpose: canBeNewPurpose && hasNewActivity(lead, history),
  };
}

/** A time that was stated, not asked about, needs no acceptance before the talk moves on. */
function isSettled({ previous, mention }: Transition): boolean {
  if (previous.status === 'confirmed') return true;
  const isOneOfSeveral = / or /.test(mention.clause.text) && previous.lastClause === mention.clause;
  return (
    previous.time !== undefined &&
    (isAgreed(previous) || (!previous.lastClause.isQuestion && !isOneOfSeveral))
  );
}

function isNextStep({
  previous,
  mention,
  interlude,
  isCorrected,
  hasOtherDay,
}: Transition): boolean {
  const ownTurn = interlude.filter(({ turnIndex }) => turnIndex === mention.clause.turnIndex);
  return isAgreed(previous) && hasOtherDay && !isCorrected && containsPhrase(ownTurn, SEQUENCE);
}

function isAside({ previous, mention: { day, time, clause } }: Transition): boolean {
  if (time && hasInheritedTime(previous)) return false;
  return !(day && time) && !clause.isQuestion && !EXPLICIT_PROPOSAL.test(clause.text);
}

function isAnnouncedAddition(transition: Transition): boolean {
  const { isAnnounced, isCorrected, previous } = transition;
  return isAnnounced && isSettled(transition) && (isAgreed(previous) || !isCorrected);
}

/** A new purpose starts a new appointment after an agreed one, or within one speaker's list. */
function isNewPurpose(transition: Transition): boolean {
  const { hasNewPurpose, previous, mention } = transition;
  const isListed = previous.lastClause.turnIndex === mention.clause.turnIndex;
  return hasNewPurpose && isSettled(transition) && (isAgreed(previous) || isListed);
}

function isUndecided(transition: Transition): boolean {
  return transition.isCorrected || !isAgreed(transition.previous) || !isSettled(transition);
}

/** The first rule that applies gives the relation. */
const RELATION_RULES: [Relation, (transition: Transition) => boolean][] = [
  ['revision', ({ previous }) => previous.status === 'refused' || !previous.day],
  ['separate', isAnnouncedAddition],
  ['separate', isNewPurpose],
  ['separate', isNextStep],
  ['unclear', (transition) => transition.hasNewPurpose && isSettled(transition)],
  ['revision', isUndecided],
  ['aside', isAside],
  ['unclear', ({ hasOtherDay }) => hasOtherDay],
];

/** Decides whether `mention` revises `previous` or arranges a further appointment. */
export function classifyRelation(
  previous: Proposal,
  mention: ClassifiedMention,
  clauses: Clause[],
): Relation {
  const transition = describeTransition(previous, mention, clauses);
  const [relation] = RELATION_RULES.find(([, applies]) => applies(transition)) ?? ['revision'];
  return relation;
}

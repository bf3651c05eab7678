import type { Call } from '../call.js';
import { containsPhrase, selectTurns, type Clause } from '../text/clauses.js';
import { compilePhrases } from '../text/phrases.js';
import type { ClassifiedMention } from './mentionRoles.js';
import {
  getCurrentProposal,
  hasInheritedTime,
  hasSameDay,
  hasSameTime,
  isContradiction,
  type Negotiation,
  type Proposal,
} from './proposals.js';

/** The proposal that a negotiation ended on. */
export interface Candidate {
  proposal: Proposal;
  negotiation: Negotiation;
  /** The call's mentions, except those of its other negotiations and those in the past. */
  mentions: ClassifiedMention[];
  call: Call;
}

const HEDGE = compilePhrases(`
  tentative(?:ly)?, provisional(?:ly)?, pencil(?:l?ed)?, might, depends, depending,
  weather permitting, subject to,
  (?:will|to) (?:confirm|let you know|get back to you|double check) (?:later|tomorrow|tonight|by|closer|nearer|on|once|when),
  (?:need|have|got) to (?:check|ask) (?:with )?(?:my|the|her|his), check with (?:my|the|her|his),
  not (?:100|a hundred|sure yet|certain), can not promise, no promises
`);

/** References to a time that no rule resolves. */
const UNRESOLVED_REFERENCE = compilePhrases(`
  the other(?: one)?$, other one, one after that, plan a, (?:your|the|my) usual,
  (?:my|your|their|our|eastern|pacific|central|uk) time, eastern, pacific, when you open,
  time unchanged, after you \\w+
`);

/** A statement needs no answer in a voicemail or a dictated note, where nobody can give one. */
export function isUnanswered({
  proposal: { status, lastClause, mentions },
  call,
}: Candidate): boolean {
  const isLastTurn = call.clauses.at(-1)?.turnIndex === lastClause.turnIndex;
  return status === 'open' && (!isLastTurn || mentions.some(({ clause }) => clause.isQuestion));
}

function isHedged(clause: Clause, call: Call): boolean {
  return containsPhrase(selectTurns(call.clauses, clause, 0, 1), HEDGE);
}

/** Both the day and the time were said in two different turns, or the booking was read back. */
function isReadBack({ proposal: { mentions, status } }: Candidate): boolean {
  const countTurns = (field: 'day' | 'time') =>
    new Set(mentions.flatMap((mention) => (mention[field] ? mention.clause.turnIndex : []))).size;
  const last = mentions.at(-1);
  return (
    (countTurns('day') > 1 && countTurns('time') > 1) ||
    (status === 'confirmed' && Boolean(last?.day && last.time))
  );
}

function hasUnresolvedReference(clause: Clause, call: Call): boolean {
  return containsPhrase(selectTurns(call.clauses, clause, -2, 2), UNRESOLVED_REFERENCE);
}

/** True when the speakers hedge around `clause`, or refer to a time that no rule resolves. */
export function hasStatedDoubt(clause: Clause, call: Call): boolean {
  return isHedged(clause, call) || hasUnresolvedReference(clause, call);
}

/** A different time came up afterwards, and no rule could tell what it was for. */
function isContradictedLater({ proposal, mentions }: Candidate): boolean {
  const timeMention = proposal.mentions.findLast(({ time }) => time) ?? proposal.mentions[0];
  return mentions.some(
    (mention) =>
      mention.clause.index > (timeMention?.clause.index ?? 0) &&
      mention.role !== 'incidental' &&
      mention.role !== 'ending' &&
      mention.time !== undefined &&
      isContradiction(mention, proposal),
  );
}

/** The appointment has only a day, although the speakers went on to name a time. */
function lacksSpokenTime({ proposal, mentions }: Candidate): boolean {
  const firstIndex = proposal.mentions[0]?.clause.index ?? 0;
  return !proposal.time && mentions.some(({ time, clause }) => time && clause.index >= firstIndex);
}

/** The day changed, and it is not clear which of several times went with it. */
function hasUncertainTime({ proposal, negotiation }: Candidate): boolean {
  const times = new Set(negotiation.proposals.flatMap(({ time }) => time?.minuteOfHalfDay ?? []));
  return hasInheritedTime(proposal) && times.size > 1;
}

/** Another day was named between the last mention of the agreed day and that of the time. */
function hasInterveningDay({ proposal, mentions }: Candidate): boolean {
  const timeIndex = mentions.findLastIndex(
    (mention) =>
      hasSameTime(mention, proposal) && mention.clause.index <= proposal.lastClause.index,
  );
  const dayIndex = mentions.findLastIndex((mention) => hasSameDay(mention, proposal));
  return mentions
    .slice(dayIndex + 1, Math.max(timeIndex, 0))
    .some(({ day, role }) => day && role !== 'superseded');
}

/** Among several days, the agreed day or time was never plainly proposed. */
function hasUnproposedPart({ proposal, mentions }: Candidate): boolean {
  const proposals = mentions.filter(({ role }) => role === 'proposed' || role === 'arrival');
  const hasOtherDay = mentions.some(
    ({ day, role }) => day && day.date !== proposal.day?.date && role !== 'superseded',
  );
  const isDayUnproposed =
    proposal.day && !proposals.some((mention) => hasSameDay(mention, proposal));
  const isTimeUnproposed =
    hasInheritedTime(proposal) && !proposals.some((mention) => hasSameTime(mention, proposal));
  return hasOtherDay && Boolean(isDayUnproposed || isTimeUnproposed);
}

/** Any of these means that the user should confirm the appointment. */
const DOUBT_RULES: ((candidate: Candidate) => boolean)[] = [
  isUnanswered,
  ({ proposal, call }) => isHedged(proposal.lastClause, call),
  isContradictedLater,
  lacksSpokenTime,
  ({ negotiation }) => negotiation.isPossiblyRevised,
  ({ proposal }) => proposal.alternatives.length > 0,
  ({ proposal }) => (proposal.time?.minuteOfHalfDay ?? 0) % 5 !== 0,
  ({ proposal }) => proposal.isRevived === true,
  ({ proposal }) => proposal.day?.isAmbiguous === true,
  ({ proposal, negotiation }) => proposal !== getCurrentProposal(negotiation),
  ({ proposal, call }) =>
    !proposal.time && proposal.status !== 'confirmed' && call.scheduledEvents.length === 0,
];

/** These apply only when the result was pieced together and never read back. */
const ASSEMBLY_DOUBT_RULES: ((candidate: Candidate) => boolean)[] = [
  hasUncertainTime,
  hasInterveningDay,
  hasUnproposedPart,
  ({ proposal, call }) => hasUnresolvedReference(proposal.lastClause, call),
];

export function isDoubtful(candidate: Candidate): boolean {
  const rules = isReadBack(candidate) ? DOUBT_RULES : [...DOUBT_RULES, ...ASSEMBLY_DOUBT_RULES];
  return rules.some((applies) => applies(candidate));
}

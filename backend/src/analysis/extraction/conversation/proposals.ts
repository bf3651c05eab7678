import type { Clause } from '../text/clauses.js';
import type { ClassifiedMention } from './mentionRoles.js';

export type ProposalStatus = 'open' | 'accepted' | 'confirmed' | 'refused';

type Slot = Pick<ClassifiedMention, 'day' | 'time'>;

/** One candidate time. A counter-offer inherits the day or time that it does not name. */
export interface Proposal extends Pick<ClassifiedMention, 'day' | 'time' | 'endTime'> {
  status: ProposalStatus;
  /** The proposal was refused, and then a booking was reported without naming a time. */
  isRevived?: boolean;
  /** The proposal was picked from several by a reference such as "the first one". */
  isChosen?: boolean;
  mentions: ClassifiedMention[];
  /** The clause of the latest mention. */
  lastClause: Clause;
  /** The proposals that were offered together with this one and not yet chosen between. */
  alternatives: Proposal[];
}

/** The proposals for one appointment, in order. */
export interface Negotiation {
  proposals: Proposal[];
  /** The next negotiation may be a revision of this one, and nothing since has shown otherwise. */
  isPossiblyRevised: boolean;
}

export function isAgreed({ status }: Proposal): boolean {
  return status === 'accepted' || status === 'confirmed';
}

export function hasSameDay(left: Slot, right: Slot): boolean {
  return left.day !== undefined && left.day.date === right.day?.date;
}

export function hasSameTime({ time: left }: Slot, { time: right }: Slot): boolean {
  if (!left || left.minuteOfHalfDay !== right?.minuteOfHalfDay) return false;
  return !left.meridiem || !right.meridiem || left.meridiem === right.meridiem;
}

/** True when `mention` names nothing that `proposal` lacks or contradicts. */
export function isRestatement(mention: Slot, proposal: Slot): boolean {
  return (
    (!mention.day || hasSameDay(proposal, mention)) &&
    (!mention.time || hasSameTime(proposal, mention))
  );
}

export function isContradiction(mention: Slot, proposal: Slot): boolean {
  const hasOtherDay = mention.day && proposal.day && !hasSameDay(proposal, mention);
  const hasOtherTime = mention.time && proposal.time && !hasSameTime(proposal, mention);
  return Boolean(hasOtherDay || hasOtherTime);
}

export function getCurrentProposal(negotiation: Negotiation | undefined): Proposal | undefined {
  return negotiation?.proposals.at(-1);
}

/** True when the proposal's time was carried over from an earlier one and never said again. */
export function hasInheritedTime({ time, mentions }: Pick<Proposal, 'time' | 'mentions'>): boolean {
  return time !== undefined && mentions.every((mention) => !mention.time);
}

function getStatusAfterMention(
  { status, lastClause }: Proposal,
  mention: ClassifiedMention,
  isRestated: boolean,
): ProposalStatus {
  const isEcho = isRestated && lastClause.turnIndex !== mention.clause.turnIndex;
  if (status === 'refused') return 'open';
  if (status === 'open' && isEcho && !mention.clause.isQuestion && mention.role === 'proposed')
    return 'accepted';
  // A time that is added to an accepted day needs an answer of its own.
  return status === 'accepted' && !isRestated ? 'open' : status;
}

/** Adds to `proposal` a mention that repeats or completes it. */
export function extendProposal(proposal: Proposal, mention: ClassifiedMention): void {
  const isRestated = isRestatement(mention, proposal);
  const isUndecided = proposal.status === 'refused' || proposal.alternatives.length > 0;
  if (mention.role === 'neutral' && isRestated && isUndecided) return;

  proposal.status = getStatusAfterMention(proposal, mention, isRestated);
  if (isRestated && proposal.lastClause.turnIndex !== mention.clause.turnIndex) {
    proposal.alternatives = proposal.alternatives.filter((option) =>
      isRestatement(mention, option),
    );
  }
  if (!proposal.day || proposal.day.isAmbiguous) proposal.day = mention.day ?? proposal.day;
  if (!proposal.time?.meridiem) proposal.time = mention.time ?? proposal.time;
  proposal.endTime = mention.endTime ?? proposal.endTime;
  proposal.isRevived &&= !(mention.day && mention.time);
  proposal.mentions.push(mention);
  proposal.lastClause = mention.clause;
}

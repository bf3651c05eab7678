import type { Clause } from '../text/clauses.js';
import type { ClassifiedMention } from './mentionRoles.js';

export type ProposalStatus = 'open' | 'accepted' | 'confirmed' | 'refused';

type Slot = Pick<ClassifiedMention, 'day' | 'time'>;

/** One candidate time. A counter-offer inherits the day or time that it does not name. */
export interface Proposal extends Pick<ClassifiedMention, 'day' | 'time' | 'endTime'> {
  status: ProposalStatus;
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

import type { Call } from '../call.js';
import type { ClassifiedMention } from './mentionRoles.js';
import { isAgreed, type Negotiation, type Proposal } from './negotiations.js';
import { compilePhrases } from '../text/phrases.js';
import { containsPhrase } from '../text/clauses.js';

/** The outcome of a negotiation that ended with a time to meet. */
export interface Agreement extends Pick<Proposal, 'day' | 'time' | 'endTime' | 'mentions'> {
  /** Every mention of the negotiation, counter-offers included. */
  history: ClassifiedMention[];
  isDoubtful: boolean;
}

const APPOINTMENT = compilePhrases(`
  appointments?, book(?:ed|ing)?, schedul\\w+, reserv\\w+, visit, viewing, showing, meet(?:ing)?, see (?:you|ya), come, coming, move, lunch, dinner, interview, inspection, install\\w*, deliver\\w*
`);

function selectProposal({ proposals }: Negotiation): Proposal | undefined {
  const last = proposals.at(-1);
  if (last && isAgreed(last)) return last;
  const confirmed = proposals.findLast(({ status }) => status === 'confirmed');
  return last?.status === 'open' && !confirmed ? last : confirmed;
}

function toAgreement(negotiation: Negotiation, call: Call): Agreement | undefined {
  const proposal = selectProposal(negotiation);
  if (!proposal) return undefined;
  const history = [...new Set(negotiation.proposals.flatMap(({ mentions }) => mentions))];
  const isProposed = history.some(({ role }) => role === 'proposed');
  if (!isProposed && proposal.status !== 'confirmed') return undefined;
  if (!proposal.time && !containsPhrase(call.clauses, APPOINTMENT)) return undefined;
  const isQuestion = proposal.mentions.every(({ clause }) => clause.isQuestion);
  const isDoubtful =
    (proposal.status === 'open' && isQuestion) ||
    proposal.alternatives.length > 0 ||
    proposal.day?.isAmbiguous === true;
  return { ...proposal, history, isDoubtful };
}

export function findAgreements(negotiations: Negotiation[], call: Call): Agreement[] {
  return negotiations.flatMap((negotiation) => toAgreement(negotiation, call) ?? []);
}

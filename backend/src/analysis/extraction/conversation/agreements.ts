import type { Call } from '../call.js';
import { findActivities } from '../mentions/activities.js';
import { containsPhrase, selectTurns } from '../text/clauses.js';
import { compilePhrases } from '../text/phrases.js';
import type { ClassifiedMention } from './mentionRoles.js';
import { isAgreed, type Negotiation, type Proposal } from './proposals.js';

/** The outcome of a negotiation that ended with a time to meet. */
export interface Agreement extends Pick<Proposal, 'day' | 'time' | 'endTime' | 'mentions'> {
  /** Every mention of the negotiation, counter-offers included. */
  history: ClassifiedMention[];
  isConfirmed: boolean;
  isDoubtful: boolean;
}

const MEETING_INTENT = compilePhrases(`
  book(?:ed|ing)?, (?:re)?schedul\\w+, reserv\\w+, meet, see (?:you|ya), come, coming, move, moved, push, (?:get|be) (?:here|there), (?:pick|collect|get) (?:it|them|you), free, available, (?:call|ring|phone) (?:you|me), give (?:you|me) a \\w+, be (?:more like|with you), running,
  (?:pop|swing|stop|drop) (?:in|by|round|over), fit (?:you|me|us) in
`);

/** After an unanswered proposal, these leave the decision to a later call. */
const ANSWER_REQUEST = compilePhrases(`
  let (?:me|us) know (?:if (?:that|it|either|any|you can make)|which|what|whether), (?:call|ring|text) (?:me|us) (?:back )?(?:to|and) (?:confirm|let), get back to (?:you|me), (?:will|to) let you know, (?:let me|will|have to|need to) (?:check|ask|talk|speak) (?:with|to|my)
`);

const HEDGE = compilePhrases(`
  tentative(?:ly)?, provisional(?:ly)?, pencil(?:l?ed)?, (?:will|to) (?:confirm|let you know|get back to you|double check) (?:later|tomorrow|tonight|by|closer|nearer|on|once|when),
  (?:need|have|got) to (?:check|ask) (?:with )?(?:my|the|her|his), check with (?:my|the|her|his), not (?:100|a hundred|sure yet|certain), can not promise, no promises, might, depends, depending, weather permitting, subject to
`);

function selectProposal({ proposals }: Negotiation): Proposal | undefined {
  const last = proposals.at(-1);
  if (last && isAgreed(last)) return last;
  const confirmed = proposals.findLast(({ status }) => status === 'confirmed');
  if (last?.status !== 'open') return confirmed;
  const isUnanswered =
    last.lastClause.isQuestion || last.mentions.every(({ role }) => role === 'neutral');
  return isUnanswered && confirmed ? confirmed : last;
}

function hasMeetingIntent(proposal: Proposal, call: Call): boolean {
  const context = selectTurns(call.clauses, proposal.lastClause, -Infinity, 2);
  return (
    call.scheduledEvents.length > 0 ||
    containsPhrase(context, MEETING_INTENT) ||
    context.some((clause) => findActivities(clause).length > 0)
  );
}

function isHedged(proposal: Proposal, call: Call): boolean {
  const context = selectTurns(call.clauses, proposal.lastClause, 0, 1);
  return containsPhrase(context, HEDGE);
}

/** A statement needs no answer in a voicemail or a dictated note, where nobody can give one. */
function isUnanswered({ status, lastClause, mentions }: Proposal, call: Call): boolean {
  if (status !== 'open') return false;
  const isLastTurn = call.clauses.at(-1)?.turnIndex === lastClause.turnIndex;
  return (
    mentions.some(({ clause }) => clause.isQuestion) ||
    !(isLastTurn || mentions.some(({ day, time }) => day && time))
  );
}

function createAgreement(negotiation: Negotiation, call: Call): Agreement | undefined {
  const proposal = selectProposal(negotiation);
  if (!proposal) return undefined;
  const isConfirmed = proposal.status === 'confirmed';
  if (negotiation.isPossiblyRevised && !isConfirmed) return undefined;
  const history = [...new Set(negotiation.proposals.flatMap(({ mentions }) => mentions))];
  const isComplete = proposal.day !== undefined && proposal.time !== undefined;
  const isProposed = history.some(({ role }) => role !== 'neutral');
  if (!isProposed && !isConfirmed && !(isComplete && hasMeetingIntent(proposal, call)))
    return undefined;
  if (!isComplete && !hasMeetingIntent(proposal, call)) return undefined;
  if (
    !isComplete &&
    proposal.status === 'open' &&
    call.scheduledEvents.length === 0 &&
    isUnanswered(proposal, call)
  )
    return undefined;

  if (
    proposal.status === 'open' &&
    containsPhrase(call.clauses.slice(proposal.lastClause.index), ANSWER_REQUEST)
  )
    return undefined;

  const isDoubtful =
    isUnanswered(proposal, call) ||
    isHedged(proposal, call) ||
    negotiation.isPossiblyRevised ||
    proposal.alternatives.length > 0 ||
    (!isProposed && !isConfirmed) ||
    (!proposal.time && !isConfirmed && call.scheduledEvents.length === 0) ||
    proposal.day?.isAmbiguous === true;
  return { ...proposal, history, isConfirmed, isDoubtful };
}

export function findAgreements(negotiations: Negotiation[], call: Call): Agreement[] {
  return negotiations.flatMap((negotiation) => createAgreement(negotiation, call) ?? []);
}

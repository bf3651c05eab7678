import type { Call } from '../call.js';
import { findActivities } from '../mentions/activities.js';
import { containsPhrase, selectTurns } from '../text/clauses.js';
import { compilePhrases } from '../text/phrases.js';
import { isDoubtful, isUnanswered, type Candidate } from './doubts.js';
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
  book(?:ed|ing)?, (?:re)?schedul\\w+, reserv\\w+, meet, see (?:you|ya), come, coming, moved?, push,
  free, available, (?:get|be) (?:here|there|with you), (?:pick|collect|get) (?:it|them|you),
  (?:call|ring|phone) (?:you|me), give (?:you|me) a \\w+,
  (?:pop|swing|stop|drop) (?:in|by|round|over), fit (?:you|me|us) in
`);

/** After an unanswered proposal, these leave the decision to a later call. */
const DEFERRAL = compilePhrases(`
  let (?:me|us) know (?:if (?:that|it|either|any|you can make)|which|what|whether),
  get back to (?:you|me), (?:call|ring|text) (?:me|us) (?:back )?(?:to|and) (?:confirm|let),
  (?:will|to) let you know, (?:let me|will|have to|need to) (?:check|ask|talk|speak) (?:with|to|my)
`);

const NEGATIVE_REPLY = compilePhrases(
  'not, no(?! (?:problem|worries|dramas)), none, sorry, afraid, unfortunately',
);

/** Returns the last proposal, or an earlier confirmed one that the last failed to replace. */
function selectProposal({ proposals }: Negotiation): Proposal | undefined {
  const last = proposals.at(-1);
  if (last && isAgreed(last)) return last;
  const confirmed = proposals.findLast(({ status }) => status === 'confirmed');
  if (last?.status !== 'open') return confirmed;
  const isWeak =
    last.lastClause.isQuestion || last.mentions.every(({ role }) => role === 'neutral');
  return isWeak && confirmed ? confirmed : last;
}

function getHistory({ proposals }: Negotiation): ClassifiedMention[] {
  return [...new Set(proposals.flatMap(({ mentions }) => mentions))];
}

function isComplete({ proposal }: Candidate): boolean {
  return proposal.day !== undefined && proposal.time !== undefined;
}

function isUnproposed({ proposal, negotiation }: Candidate): boolean {
  return (
    proposal.status !== 'confirmed' &&
    getHistory(negotiation).every(({ role }) => role === 'neutral')
  );
}

function lacksMeetingIntent({ proposal, call }: Candidate): boolean {
  if (call.scheduledEvents.length > 0) return false;
  const context = selectTurns(call.clauses, proposal.lastClause, -Infinity, 2);
  return (
    !containsPhrase(context, MEETING_INTENT) &&
    context.every((clause) => findActivities(clause).length === 0)
  );
}

export function isDeferred({ proposal, call }: Pick<Candidate, 'proposal' | 'call'>): boolean {
  const laterClauses = selectTurns(call.clauses, proposal.lastClause, 0, 2);
  return (
    proposal.status === 'open' && DEFERRAL.test(laterClauses.map(({ text }) => text).join(' '))
  );
}

/** The reply has no word of acceptance, and a negative one: "We only do weekdays, sorry". */
export function isDeclinedIndirectly({
  proposal,
  call,
}: Pick<Candidate, 'proposal' | 'call'>): boolean {
  return (
    proposal.status === 'open' &&
    containsPhrase(selectTurns(call.clauses, proposal.lastClause, 1, 1), NEGATIVE_REPLY)
  );
}

/** Any of these means that the negotiation arranged nothing. */
const REJECTION_RULES: ((candidate: Candidate) => boolean)[] = [
  isDeferred,
  isDeclinedIndirectly,
  ({ negotiation, proposal }) => negotiation.isPossiblyRevised && proposal.status !== 'confirmed',
  (candidate) =>
    isUnproposed(candidate) && (!isComplete(candidate) || lacksMeetingIntent(candidate)),
  (candidate) => !isComplete(candidate) && lacksMeetingIntent(candidate),
  (candidate) =>
    !isComplete(candidate) &&
    isUnanswered(candidate) &&
    candidate.call.scheduledEvents.length === 0,
];

export function findAgreements(
  negotiations: Negotiation[],
  allMentions: ClassifiedMention[],
  call: Call,
): Agreement[] {
  const owners = new Map(
    negotiations.flatMap((negotiation) =>
      getHistory(negotiation).map((mention) => [mention, negotiation] as const),
    ),
  );
  const upcomingMentions = allMentions.filter(
    ({ day, time, role }) =>
      !day ||
      day.date > call.start.date ||
      (day.date === call.start.date && (time || role !== 'incidental')),
  );
  return negotiations.flatMap((negotiation) => {
    const proposal = selectProposal(negotiation);
    if (!proposal) return [];
    const mentions = upcomingMentions.filter(
      (mention) => (owners.get(mention) ?? negotiation) === negotiation,
    );
    const candidate = { proposal, negotiation, mentions, call };
    if (REJECTION_RULES.some((applies) => applies(candidate))) return [];
    return {
      day: proposal.day,
      time: proposal.time,
      endTime: proposal.endTime,
      mentions: proposal.mentions,
      history: getHistory(negotiation),
      isConfirmed: proposal.status === 'confirmed',
      isDoubtful: isUnproposed(candidate) || isDoubtful(candidate),
    };
  });
}

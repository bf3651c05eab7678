import type { Call } from '../call.js';
import { findActivities } from '../mentions/activities.js';
import { containsPhrase, selectTurns } from '../text/clauses.js';
import { compilePhrases } from '../text/phrases.js';
import type { ClassifiedMention } from './mentionRoles.js';
import {
  getCurrentProposal,
  hasInheritedTime,
  isAgreed,
  isContradiction,
  type Negotiation,
  type Proposal,
} from './proposals.js';

/** The outcome of a negotiation that ended with a time to meet. */
export interface Agreement extends Pick<Proposal, 'day' | 'time' | 'endTime' | 'mentions'> {
  /** Every mention of the negotiation, counter-offers included. */
  history: ClassifiedMention[];
  isConfirmed: boolean;
  isDoubtful: boolean;
}

interface Candidate {
  proposal: Proposal;
  negotiation: Negotiation;
  /** The call's mentions that are part of no negotiation. */
  strayMentions: ClassifiedMention[];
  call: Call;
}

const MEETING_INTENT = compilePhrases(`
  book(?:ed|ing)?, (?:re)?schedul\\w+, reserv\\w+, meet, see (?:you|ya), come, coming, moved?, push, free, available,
  (?:get|be) (?:here|there|with you), (?:pick|collect|get) (?:it|them|you), (?:call|ring|phone) (?:you|me),
  give (?:you|me) a \\w+, (?:pop|swing|stop|drop) (?:in|by|round|over), fit (?:you|me|us) in
`);

/** After an unanswered proposal, these leave the decision to a later call. */
const DEFERRAL = compilePhrases(`
  let (?:me|us) know (?:if (?:that|it|either|any|you can make)|which|what|whether), get back to (?:you|me),
  (?:call|ring|text) (?:me|us) (?:back )?(?:to|and) (?:confirm|let), (?:will|to) let you know,
  (?:let me|will|have to|need to) (?:check|ask|talk|speak) (?:with|to|my)
`);

const HEDGE = compilePhrases(`
  tentative(?:ly)?, provisional(?:ly)?, pencil(?:l?ed)?, might, depends, depending, weather permitting, subject to,
  (?:will|to) (?:confirm|let you know|get back to you|double check) (?:later|tomorrow|tonight|by|closer|nearer|on|once|when),
  (?:need|have|got) to (?:check|ask) (?:with )?(?:my|the|her|his), check with (?:my|the|her|his),
  not (?:100|a hundred|sure yet|certain), can not promise, no promises
`);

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

/** A statement needs no answer in a voicemail or a dictated note, where nobody can give one. */
function isUnanswered({ proposal: { status, lastClause, mentions }, call }: Candidate): boolean {
  if (status !== 'open') return false;
  const isLastTurn = call.clauses.at(-1)?.turnIndex === lastClause.turnIndex;
  const isStatedInFull = mentions.some(({ day, time }) => day && time);
  return mentions.some(({ clause }) => clause.isQuestion) || !(isLastTurn || isStatedInFull);
}

function isDeferred({ proposal, call }: Candidate): boolean {
  const laterClauses = selectTurns(call.clauses, proposal.lastClause, 0, 2);
  return (
    proposal.status === 'open' && DEFERRAL.test(laterClauses.map(({ text }) => text).join(' '))
  );
}

function isHedged({ proposal, call }: Candidate): boolean {
  return containsPhrase(selectTurns(call.clauses, proposal.lastClause, 0, 1), HEDGE);
}

function getLaterMentions({ proposal, strayMentions }: Candidate): ClassifiedMention[] {
  return strayMentions.filter(
    ({ clause }) => clause.index >= (proposal.mentions[0]?.clause.index ?? 0),
  );
}

/** A different time came up afterwards, and no rule could tell what it was for. */
function isContradictedLater(candidate: Candidate): boolean {
  const { proposal } = candidate;
  return getLaterMentions(candidate).some(
    (mention) =>
      mention.clause.index > proposal.lastClause.index &&
      mention.role !== 'incidental' &&
      mention.time !== undefined &&
      isContradiction(mention, proposal),
  );
}

/** The appointment has only a day, although the speakers went on to name a time. */
function lacksSpokenTime(candidate: Candidate): boolean {
  return !candidate.proposal.time && getLaterMentions(candidate).some(({ time }) => time);
}

/** The day changed, and it is not clear which of several times went with it. */
function hasUncertainInheritedTime({ proposal, negotiation }: Candidate): boolean {
  const times = new Set(negotiation.proposals.flatMap(({ time }) => time?.minuteOfHalfDay ?? []));
  return hasInheritedTime(proposal) && times.size > 1;
}

/** Any of these means that the negotiation arranged nothing. */
const REJECTION_RULES: ((candidate: Candidate) => boolean)[] = [
  isDeferred,
  ({ negotiation, proposal }) => negotiation.isPossiblyRevised && proposal.status !== 'confirmed',
  (candidate) =>
    isUnproposed(candidate) && (!isComplete(candidate) || lacksMeetingIntent(candidate)),
  (candidate) => !isComplete(candidate) && lacksMeetingIntent(candidate),
  (candidate) =>
    !isComplete(candidate) &&
    isUnanswered(candidate) &&
    candidate.call.scheduledEvents.length === 0,
];

/** Any of these means that the user should confirm the appointment. */
const DOUBT_RULES: ((candidate: Candidate) => boolean)[] = [
  isUnanswered,
  isUnproposed,
  isHedged,
  isContradictedLater,
  lacksSpokenTime,
  hasUncertainInheritedTime,
  ({ negotiation }) => negotiation.isPossiblyRevised,
  ({ proposal }) => proposal.alternatives.length > 0,
  ({ proposal }) => proposal.isRevived === true,
  ({ proposal, negotiation }) => proposal !== getCurrentProposal(negotiation),
  ({ proposal }) => proposal.day?.isAmbiguous === true,
  ({ proposal, call }) =>
    !proposal.time && proposal.status !== 'confirmed' && call.scheduledEvents.length === 0,
];

export function findAgreements(
  negotiations: Negotiation[],
  allMentions: ClassifiedMention[],
  call: Call,
): Agreement[] {
  const trackedMentions = new Set(negotiations.flatMap(getHistory));
  const strayMentions = allMentions.filter(
    (mention) =>
      !trackedMentions.has(mention) &&
      mention.role !== 'superseded' &&
      mention.role !== 'ending' &&
      mention.role !== 'arrival',
  );
  return negotiations.flatMap((negotiation) => {
    const proposal = selectProposal(negotiation);
    if (!proposal) return [];
    const candidate = { proposal, negotiation, strayMentions, call };
    if (REJECTION_RULES.some((applies) => applies(candidate))) return [];
    const { day, time, endTime, mentions } = proposal;
    return {
      day,
      time,
      endTime,
      mentions,
      history: getHistory(negotiation),
      isConfirmed: proposal.status === 'confirmed',
      isDoubtful: DOUBT_RULES.some((applies) => applies(candidate)),
    };
  });
}

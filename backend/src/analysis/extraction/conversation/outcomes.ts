import { refersToEvent, type Call, type ScheduledEvent } from '../call.js';
import { containsPhrase, type Clause } from '../text/clauses.js';
import { compilePhrases } from '../text/phrases.js';
import type { Agreement } from './agreements.js';
import {
  rankEvents,
  findChangeRequests,
  findRetentions,
  isKept,
  type ChangeRequest,
  type Retention,
} from './changes.js';
import type { ClassifiedMention } from './mentionRoles.js';

/** What the call means for the calendar. */
export type Outcome =
  | { kind: 'booking'; agreement: Agreement; isDoubtful: boolean }
  | { kind: 'repeat' | 'move'; agreement: Agreement; event: ScheduledEvent; isDoubtful: boolean }
  | { kind: 'cancellation'; clause: Clause; event: ScheduledEvent; isDoubtful: boolean };

const SEPARATE_APPOINTMENT = compilePhrases(`
  (?:different|another|separate|similar|second|extra|additional|new) (?!time|day|date|week|slot|go|look|offer)\\w+,
  as well, on top of, (?:come|came) (?:on|in) at, while (?:i|we) (?:have|am|are),
  also (?:like|need|want|book|look), follow up,
  (?:the|my|your|our|his|her) next (?:one|appointment|session|lesson|visit), one after that
`);

const DISRUPTION = compilePhrases(`
  bad news, afraid, (?:so|really|am|very) sorry, apolog\\w+, unfortunately, (?:will|can) not,
  not going to, problem with, sick, ill, unwell, stuck, emergency, broken down, hate to,
  just reali[sz]ed, forgot, (?:same|usual) time
`);

/** A request to move can follow its new time by this many clauses: "Friday, then? I'll move it." */
const MAX_REQUEST_DELAY = 6;

interface Evidence {
  call: Call;
  mentions: ClassifiedMention[];
  requests: ChangeRequest[];
  /** The scheduled events that no earlier agreement has moved. */
  events: ScheduledEvent[];
  retentions: Retention[];
}

type Move = Pick<ChangeRequest, 'event' | 'isDoubtful'>;

function getClauseRange({ mentions }: Agreement): [number, number] {
  return [mentions[0]?.clause.index ?? 0, mentions.at(-1)?.clause.index ?? 0];
}

/** Finds the request to move or cancel an event that `agreement` answers with a new time. */
function findRequestedMove(
  agreement: Agreement,
  { call, requests, events }: Evidence,
): Move | undefined {
  const [firstIndex, lastIndex] = getClauseRange(agreement);
  const openRequests = requests.filter(({ event }) => events.includes(event));
  const request =
    openRequests.findLast(({ clause }) => clause.index <= firstIndex) ??
    openRequests.find(
      ({ clause, kind }) => kind === 'move' && clause.index <= lastIndex + MAX_REQUEST_DELAY,
    );
  if (!request) return undefined;
  const interlude = call.clauses.slice(request.clause.index + 1, firstIndex + 1);
  return containsPhrase(interlude, SEPARATE_APPOINTMENT) ? undefined : request;
}

/** Finds a move that nobody names: the call is about an event, and agrees on another time. */
function findImpliedMove(
  agreement: Agreement,
  { call, mentions, events }: Evidence,
): Move | undefined {
  const clauses = call.clauses.slice(0, getClauseRange(agreement)[1] + 1);
  if (events.length === 0 || containsPhrase(clauses, SEPARATE_APPOINTMENT)) return undefined;
  const isDisrupted = containsPhrase(clauses, DISRUPTION);
  const best = rankEvents(events, clauses, mentions);
  if (!best || (best.lead === 0 && !isDisrupted)) return undefined;
  const isRuledOut = mentions.some(
    (mention) => mention.role === 'refused' && refersToEvent(mention, best.event),
  );
  const isRevised = agreement.history.some(
    (mention) => mention.time && refersToEvent(mention, best.event),
  );
  return {
    event: best.event,
    isDoubtful: best.lead === 0 || !(isDisrupted || isRuledOut || isRevised),
  };
}

function linkAgreement(agreement: Agreement, agreements: Agreement[], evidence: Evidence): Outcome {
  const { isDoubtful } = agreement;
  const repeatedEvent = evidence.call.scheduledEvents.find((event) =>
    refersToEvent(agreement, event),
  );
  if (repeatedEvent) {
    const isRepeatedInFull = agreement.day !== undefined && agreement.time !== undefined;
    return {
      kind: 'repeat',
      agreement,
      event: repeatedEvent,
      isDoubtful: isDoubtful && !isRepeatedInFull,
    };
  }

  const isReaffirmed = (event: ScheduledEvent) =>
    isKept(event, 0, evidence.retentions) ||
    agreements.some(
      (other) =>
        refersToEvent(other, event) &&
        (other.isConfirmed || getClauseRange(other)[1] > getClauseRange(agreement)[0]),
    );
  const events = evidence.events.filter((event) => !isReaffirmed(event));
  const move =
    findRequestedMove(agreement, evidence) ?? findImpliedMove(agreement, { ...evidence, events });
  return move
    ? { kind: 'move', agreement, event: move.event, isDoubtful: isDoubtful || move.isDoubtful }
    : { kind: 'booking', agreement, isDoubtful };
}

function findCancellation(
  event: ScheduledEvent,
  requests: ChangeRequest[],
  retentions: Retention[],
): Outcome | undefined {
  const ownRequests = requests.filter((request) => request.event === event);
  const cancelRequests = ownRequests.filter(({ kind }) => kind === 'cancel');
  const request = cancelRequests[0] ?? ownRequests.find(({ kind }) => kind === 'absence');
  const lastRequest = cancelRequests.at(-1) ?? request;
  if (!request || !lastRequest || isKept(event, lastRequest.clause.index + 1, retentions))
    return undefined;
  const isDoubtful = request.kind === 'absence' || ownRequests.every((other) => other.isDoubtful);
  return { kind: 'cancellation', clause: request.clause, event, isDoubtful };
}

/** Ties each agreement to the scheduled event that it repeats or moves, and adds cancellations. */
export function findOutcomes(
  agreements: Agreement[],
  mentions: ClassifiedMention[],
  call: Call,
  requests = findChangeRequests(mentions, call),
): Outcome[] {
  const retentions = findRetentions(mentions, call);
  const outcomes: Outcome[] = [];
  let events = call.scheduledEvents;
  for (const agreement of agreements) {
    const outcome = linkAgreement(agreement, agreements, {
      call,
      mentions,
      requests,
      events,
      retentions,
    });
    if (outcome.kind === 'move') events = events.filter((event) => event !== outcome.event);
    outcomes.push(outcome);
  }

  const eventOutcomes = call.scheduledEvents.flatMap((event) => {
    const ownOutcomes = outcomes.filter(
      (outcome) => outcome.kind !== 'booking' && outcome.event === event,
    );
    const move = ownOutcomes.findLast(
      (outcome) =>
        outcome.kind === 'move' &&
        !isKept(event, getClauseRange(outcome.agreement)[1] + 1, retentions),
    );
    return (
      move ??
      findCancellation(event, requests, retentions) ??
      ownOutcomes.findLast(({ kind }) => kind === 'repeat') ??
      []
    );
  });
  return [...eventOutcomes, ...outcomes.filter(({ kind }) => kind === 'booking')];
}

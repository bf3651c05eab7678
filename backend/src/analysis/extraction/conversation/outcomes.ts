import type { Call, ScheduledEvent } from '../call.js';
import { containsPhrase } from '../text/clauses.js';
import { compilePhrases } from '../text/phrases.js';
import type { Agreement } from './agreements.js';
import { findChangeRequests, isRetracted, refersToEvent, type ChangeRequest } from './changes.js';
import type { ClassifiedMention } from './mentionRoles.js';

/** What the call means for the calendar. */
export type Outcome =
  | { kind: 'booking'; agreement: Agreement; isDoubtful: boolean }
  | { kind: 'repeat' | 'move'; agreement: Agreement; event: ScheduledEvent; isDoubtful: boolean }
  | { kind: 'cancellation'; request: ChangeRequest; event: ScheduledEvent; isDoubtful: boolean };

const SEPARATE_APPOINTMENT = compilePhrases(`
  (?:different|another|separate|second|extra|additional|new) (?!time|day|date|week)\\w+, as well, on top of, while (?:i|we) (?:have|am|are), also (?:like|need|want|book)
`);

function getEndIndex({ mentions }: Agreement): number {
  return mentions.at(-1)?.clause.index ?? 0;
}

/** Returns the request to move or cancel an event that `agreement` answers with a new time. */
function findAnsweredRequest(
  agreement: Agreement,
  requests: ChangeRequest[],
  call: Call,
): ChangeRequest | undefined {
  const endIndex = getEndIndex(agreement);
  const firstIndex = agreement.mentions[0]?.clause.index ?? 0;
  const request =
    requests.findLast(({ clause }) => clause.index <= firstIndex) ??
    requests.find(({ clause, kind }) => kind === 'move' && clause.index <= endIndex + 6);
  if (!request) return undefined;
  const interlude = call.clauses.slice(request.clause.index + 1, firstIndex + 1);
  return containsPhrase(interlude, SEPARATE_APPOINTMENT) ? undefined : request;
}

function linkAgreement(agreement: Agreement, requests: ChangeRequest[], call: Call): Outcome {
  const { isDoubtful } = agreement;
  const repeatedEvent = call.scheduledEvents.find((event) => refersToEvent(agreement, event));
  if (repeatedEvent) return { kind: 'repeat', agreement, event: repeatedEvent, isDoubtful };

  const request = findAnsweredRequest(agreement, requests, call);
  if (request)
    return {
      kind: 'move',
      agreement,
      event: request.event,
      isDoubtful: isDoubtful || request.isDoubtful,
    };

  const earlierEvent = call.scheduledEvents.find((event) =>
    agreement.history.some((mention) => mention.time && refersToEvent(mention, event)),
  );
  return earlierEvent
    ? { kind: 'move', agreement, event: earlierEvent, isDoubtful }
    : { kind: 'booking', agreement, isDoubtful };
}

function findCancellation(
  event: ScheduledEvent,
  requests: ChangeRequest[],
  mentions: ClassifiedMention[],
  call: Call,
): Outcome | undefined {
  const ownRequests = requests.filter((request) => request.event === event);
  const request =
    ownRequests.find(({ kind }) => kind === 'cancel') ??
    ownRequests.find(({ kind }) => kind === 'absence');
  if (!request || isRetracted(request, mentions, call)) return undefined;
  const isDoubtful = request.kind === 'absence' || ownRequests.every((other) => other.isDoubtful);
  return { kind: 'cancellation', request, event, isDoubtful };
}

/** Ties each agreement to the scheduled event that it repeats or moves, and adds cancellations. */
export function findOutcomes(
  agreements: Agreement[],
  mentions: ClassifiedMention[],
  call: Call,
): Outcome[] {
  const requests = findChangeRequests(mentions, call);
  const outcomes: Outcome[] = [];
  for (const agreement of agreements) {
    const isMoved = (event: ScheduledEvent) =>
      outcomes.some((other) => other.kind === 'move' && other.event === event);
    const outcome = linkAgreement(
      agreement,
      requests.filter(({ event }) => !isMoved(event)),
      call,
    );
    outcomes.push(outcome);
  }

  const eventOutcomes = call.scheduledEvents.flatMap((event) => {
    const ownOutcomes = outcomes.filter(
      (outcome) => outcome.kind !== 'booking' && outcome.event === event,
    );
    const move = ownOutcomes.findLast(({ kind }) => kind === 'move');
    return move ?? findCancellation(event, requests, mentions, call) ?? ownOutcomes.at(-1) ?? [];
  });
  return [...eventOutcomes, ...outcomes.filter(({ kind }) => kind === 'booking')];
}

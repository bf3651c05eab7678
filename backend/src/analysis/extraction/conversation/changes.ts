import { refersToEvent, type Call, type ScheduledEvent } from '../call.js';
import { MOVE_VERB } from '../mentions/slotMentions.js';
import { indexByClause, selectTurns, type Clause } from '../text/clauses.js';
import { getContentStems } from '../text/nounPhrases.js';
import { compilePhrases } from '../text/phrases.js';
import { getMeanConfidence } from '../text/tokens.js';
import * as cues from './changeCues.js';
import type { ClassifiedMention } from './mentionRoles.js';

/** A clause that asks to move or cancel one of the contact's scheduled events. */
export interface ChangeRequest {
  kind: 'move' | 'cancel' | 'absence';
  event: ScheduledEvent;
  clause: Clause;
  /** The call does not make clear which event is meant. */
  isDoubtful: boolean;
}

const MIN_CONFIDENCE = 0.75;

const APPOINTMENT_REFERENCE = compilePhrases(
  'appointment, meeting, booking, reservation, visit, it, reschedule, rebook, postpone',
);

function selectMentions(
  mentions: ClassifiedMention[],
  adjacentClauses: Clause[],
): ClassifiedMention[] {
  const [firstIndex = 0, lastIndex = -1] = [
    adjacentClauses[0]?.index,
    adjacentClauses.at(-1)?.index,
  ];
  return mentions.filter(({ clause }) => clause.index >= firstIndex && clause.index <= lastIndex);
}

/** Returns the event whose day, time and title the adjacent `clauses` name most, and its lead. */
export function rankEvents(
  events: ScheduledEvent[],
  clauses: Clause[],
  mentions: ClassifiedMention[],
): { event: ScheduledEvent; lead: number } | undefined {
  const clauseStems = clauses.map(({ tokens }) => getContentStems(tokens));
  const isSpoken = (stem: string) => clauseStems.some((stems) => stems.includes(stem));
  const spokenSlots = selectMentions(mentions, clauses);
  const countReferences = (event: ScheduledEvent) =>
    spokenSlots.filter((slot) => refersToEvent(slot, event)).length +
    event.titleStems.filter(isSpoken).length;
  const [best, second] = events
    .map((event) => ({ event, count: countReferences(event) }))
    .sort((left, right) => right.count - left.count);
  return best && { event: best.event, lead: best.count - (second?.count ?? 0) };
}

/** Widens the context around `clause` until one event has more references than the others. */
function findTarget(
  clause: Clause,
  mentions: ClassifiedMention[],
  call: Call,
): Pick<ChangeRequest, 'event' | 'isDoubtful'> | undefined {
  const upToClause = (clauses: Clause[]) => clauses.filter(({ index }) => index <= clause.index);
  const nearbyClauses = selectTurns(call.clauses, clause, -Infinity, Infinity);
  const nearbyMentions = selectMentions(mentions, nearbyClauses);
  const contexts = [
    [clause],
    upToClause(selectTurns(call.clauses, clause, 0, 0)),
    selectTurns(call.clauses, clause, 0, 0),
    ...[1, 2, 4].map((turnCount) => upToClause(selectTurns(call.clauses, clause, -turnCount, 0))),
    nearbyClauses,
  ];
  for (const clauses of contexts) {
    const best = rankEvents(call.scheduledEvents, clauses, nearbyMentions);
    if (best && best.lead > 0) return { event: best.event, isDoubtful: false };
  }
  const [event] = call.scheduledEvents;
  const namesAppointment = APPOINTMENT_REFERENCE.test(clause.text);
  return event && { event, isDoubtful: call.scheduledEvents.length > 1 || !namesAppointment };
}

function classifyChange(
  clause: Clause,
  ownMentions: ClassifiedMention[],
  call: Call,
): ChangeRequest['kind'] | undefined {
  const { text } = clause;
  if (cues.CANCELLATION.test(text) && !cues.NON_CANCELLATION.test(text)) return 'cancel';
  if (cues.POSTPONEMENT.test(text)) return 'absence';
  if ((MOVE_VERB.test(text) || cues.OTHER_TIME.test(text)) && !cues.NON_MOVE.test(text))
    return 'move';
  const isAboutEvent = (mention: ClassifiedMention) =>
    call.scheduledEvents.some((event) => refersToEvent(mention, event));
  if (cues.ABSENCE.test(text) && ownMentions.every(isAboutEvent)) return 'absence';
  return ownMentions.some((mention) => mention.role === 'superseded' && isAboutEvent(mention))
    ? 'move'
    : undefined;
}

export function findChangeRequests(mentions: ClassifiedMention[], call: Call): ChangeRequest[] {
  if (call.scheduledEvents.length === 0) return [];
  const getMentions = indexByClause(mentions);
  const lastTurnIndex = call.clauses.at(-1)?.turnIndex;
  return call.clauses.flatMap((clause) => {
    const kind = classifyChange(clause, getMentions(clause), call);
    const target = kind && findTarget(clause, mentions, call);
    if (!kind || !target) return [];
    const isUnclear = kind === 'cancel' && getMeanConfidence(clause.tokens) < MIN_CONFIDENCE;
    const isUnanswered =
      kind === 'cancel' && clause.isQuestion && clause.turnIndex === lastTurnIndex;
    const isDoubtful = target.isDoubtful || isUnclear || isUnanswered;
    return { kind, clause, event: target.event, isDoubtful };
  });
}

/** A clause in which the speakers decide to leave a scheduled event as it is. */
export type Retention = Pick<ChangeRequest, 'event' | 'clause'>;

export function findRetentions(mentions: ClassifiedMention[], call: Call): Retention[] {
  if (call.scheduledEvents.length === 0) return [];
  return call.clauses
    .filter(({ text, isQuestion }) => !isQuestion && cues.RETENTION.test(text))
    .flatMap((clause) => {
      const target = findTarget(clause, mentions, call);
      return target ? { event: target.event, clause } : [];
    });
}

/** True when one of `retentions`, from clause `firstIndex` on, is about `event`. */
export function isKept(
  event: ScheduledEvent,
  firstIndex: number,
  retentions: Retention[],
): boolean {
  return retentions.some((other) => other.event === event && other.clause.index >= firstIndex);
}

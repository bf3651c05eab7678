import type { AnalysisItem } from '../../types.js';
import type { Call, ScheduledEvent } from '../call.js';
import type { Agreement } from '../conversation/agreements.js';
import { resolveMeridiem } from '../conversation/meridiem.js';
import type { Outcome } from '../conversation/outcomes.js';
import {
  ALL_DAY_MINUTE,
  formatInstant,
  NOON,
  shiftDate,
  type LocalDateTime,
} from '../mentions/calendar.js';
import type { SlotMention } from '../mentions/slotMentions.js';
import type { Clause } from '../text/clauses.js';
import { createEventTitle } from './eventTitles.js';
import { findLocations, selectLocation, type Location } from './locations.js';
import { createQuote } from '../text/quotes.js';

type AgreedOutcome = Exclude<Outcome, { kind: 'cancellation' }>;

interface Start extends LocalDateTime {
  isAllDay: boolean;
  isGuess: boolean;
}

/** "Friday at midnight" and "tonight at 1 am" are on the following date. */
const LATE_NIGHT = /midnight|night/;
const LATE_NIGHT_END = 4 * 60;

function resolveStart(
  agreement: Agreement,
  clause: Clause,
  call: Call,
  event?: ScheduledEvent,
): Start {
  const date = agreement.day?.date ?? event?.date ?? call.start.date;
  if (!agreement.time) {
    return {
      date,
      minuteOfDay: event?.minuteOfDay ?? ALL_DAY_MINUTE,
      isAllDay: !event,
      isGuess: false,
    };
  }
  const eventMeridiem =
    event && (event.minuteOfDay >= 17 * 60 ? 'pm' : event.minuteOfDay < NOON ? 'am' : undefined);
  const { minuteOfDay, isGuess } = resolveMeridiem(
    agreement.time,
    clause,
    call.clauses,
    eventMeridiem,
  );
  const start = {
    date,
    minuteOfDay,
    isAllDay: false,
    isGuess: isGuess || (!agreement.day && !event),
  };
  if (minuteOfDay < LATE_NIGHT_END && LATE_NIGHT.test(clause.text))
    return { ...start, date: shiftDate(date, 1) };
  const hasPassed = date === call.start.date && minuteOfDay < call.start.minuteOfDay;
  return hasPassed && !agreement.time.meridiem && minuteOfDay < NOON
    ? { ...start, minuteOfDay: minuteOfDay + NOON }
    : start;
}

function resolveEnd({ time, endTime }: Agreement, start: Start): LocalDateTime | undefined {
  if (!time || !endTime) return undefined;
  const duration = (endTime.minuteOfHalfDay - time.minuteOfHalfDay + NOON) % NOON;
  return duration > 0 ? { date: start.date, minuteOfDay: start.minuteOfDay + duration } : undefined;
}

/** Returns the mention that states the most of the agreed time, and most clearly. */
function selectQuotedMention({ mentions }: Agreement): SlotMention | undefined {
  const getScore = ({ day, time }: SlotMention) =>
    (day?.confidence ?? 0) + 1.1 * (time?.confidence ?? 0);
  return mentions.toSorted((left, right) => getScore(left) - getScore(right)).at(-1);
}

/** Returns the clauses that are nearer to `agreement` than to the call's other agreements. */
function selectOwnClauses(agreement: Agreement, agreements: Agreement[], call: Call): Clause[] {
  if (agreements.length === 1) return call.clauses;
  const anchors = agreements
    .flatMap((owner) => owner.history.map(({ clause }) => ({ owner, clause })))
    .sort((left, right) => left.clause.index - right.clause.index);
  return call.clauses.filter((clause) => {
    const inTurn = anchors.filter((anchor) => anchor.clause.turnIndex === clause.turnIndex);
    const inSentence = inTurn.filter(
      (anchor) => anchor.clause.sentenceIndex === clause.sentenceIndex,
    );
    const inClause = inSentence.filter((anchor) => anchor.clause === clause);
    if (inClause.some(({ owner }) => owner !== agreement)) return false;
    const candidates = [inSentence, inTurn, anchors].find((group) => group.length > 0) ?? [];
    const anchor =
      candidates.find((other) => other.clause.index >= clause.index) ?? candidates.at(-1);
    return anchor?.owner === agreement;
  });
}

function createAgreedItem(
  outcome: AgreedOutcome,
  ownClauses: Clause[],
  locations: Location[],
  call: Call,
): AnalysisItem[] {
  const { agreement } = outcome;
  const event = outcome.kind === 'booking' ? undefined : outcome.event;
  const mention = selectQuotedMention(agreement);
  if (!mention) return [];
  const start =
    outcome.kind === 'repeat'
      ? { ...outcome.event, isAllDay: false, isGuess: false }
      : resolveStart(agreement, mention.clause, call, event);
  if (
    start.date === call.start.date &&
    !start.isAllDay &&
    start.minuteOfDay < call.start.minuteOfDay
  )
    return [];

  const end = resolveEnd(agreement, start);
  const anchors = agreement.history.map(({ clause }) => clause);
  const location = selectLocation(
    locations.filter(({ clause }) => ownClauses.includes(clause)),
    anchors,
  );
  return [
    {
      kind: outcome.kind === 'move' ? 'event_update' : 'event',
      title: event?.title ?? createEventTitle(ownClauses, anchors, call),
      startAt: formatInstant(start, call.timeZone),
      ...(end && { endAt: formatInstant(end, call.timeZone) }),
      ...(location && { location }),
      allDay: start.isAllDay,
      ...(event && { refersToExisting: true, existingEventId: event.id }),
      needsConfirmation: outcome.isDoubtful || start.isGuess,
      quote: createQuote(mention.clause, mention, call.clauses),
    },
  ];
}

export function createEventItems(outcomes: Outcome[], call: Call): AnalysisItem[] {
  const agreements = outcomes.flatMap((outcome) =>
    outcome.kind === 'cancellation' ? [] : outcome.agreement,
  );
  const cancelledTitles = outcomes.flatMap((outcome) =>
    outcome.kind === 'cancellation' ? outcome.event.title.toLowerCase() : [],
  );
  const locations = findLocations(call.clauses).filter(
    ({ name }) => !cancelledTitles.some((title) => title.includes(name.toLowerCase())),
  );
  return outcomes.flatMap((outcome) => {
    if (outcome.kind !== 'cancellation') {
      return createAgreedItem(
        outcome,
        selectOwnClauses(outcome.agreement, agreements, call),
        locations,
        call,
      );
    }
    const { clause } = outcome.request;
    return {
      kind: 'event_cancel',
      title: outcome.event.title,
      refersToExisting: true,
      existingEventId: outcome.event.id,
      needsConfirmation: outcome.isDoubtful,
      quote: createQuote(clause, { start: 0, end: clause.tokens.length }, call.clauses),
    };
  });
}

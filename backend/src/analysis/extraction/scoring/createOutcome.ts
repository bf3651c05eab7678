import { refersToEvent, type ScheduledEvent } from '../call.js';
import type { Agreement } from '../conversation/agreements.js';
import type { ClassifiedMention } from '../conversation/mentionRoles.js';
import type { Outcome } from '../conversation/outcomes.js';
import { NOON } from '../mentions/calendar.js';
import type { Clause } from '../text/clauses.js';
import { needsConfirmation } from './confirmation.js';
import type { Discussion } from './discussions.js';
import type { ScoredCandidate } from './scoreCandidates.js';
import type { Slot } from './slotFeatures.js';

function createAgreement(
  { day, time, minuteOfDay = 0, mentions }: Slot,
  ruleOutcome?: Outcome,
): Agreement {
  const isConsistent = (mention: ClassifiedMention) =>
    (!mention.day || day?.mentions.includes(mention)) &&
    (!mention.time || time?.mentions.includes(mention));
  const ownMentions = mentions.some(isConsistent) ? mentions.filter(isConsistent) : mentions;
  const ruleAgreement = ruleOutcome?.kind === 'cancellation' ? undefined : ruleOutcome?.agreement;
  return {
    endTime: time?.mentions.findLast(({ endTime }) => endTime)?.endTime,
    mentions: ownMentions,
    isConfirmed: false,
    ...ruleAgreement,
    // The rules can file a mention of this slot under another appointment.
    history: [...new Set([...(ruleAgreement?.history ?? []), ...ownMentions])],
    day: day?.last.day && { ...day.last.day, date: String(day.value) },
    time: time?.last.time && { ...time.last.time, meridiem: minuteOfDay < NOON ? 'am' : 'pm' },
    isDoubtful: false,
  };
}

/** The clause to quote for a cancellation that the rules did not find. */
function findCancellationClause(
  event: ScheduledEvent,
  { requests, mentions, clauses }: Discussion,
): Clause | undefined {
  const source =
    requests.find((request) => request.event === event) ??
    mentions.find((mention) => refersToEvent(mention, event)) ??
    requests[0];
  return source?.clause ?? clauses.find(({ turnIndex }) => turnIndex > 0) ?? clauses[0];
}

export function createOutcome(
  candidate: ScoredCandidate,
  discussion: Discussion,
): Outcome | undefined {
  const { ruleOutcome } = candidate;
  const isDoubtful = needsConfirmation(candidate, discussion);
  if (candidate.kind === 'cancellation') {
    const { kind, event } = candidate;
    const clause =
      ruleOutcome?.kind === kind ? ruleOutcome.clause : findCancellationClause(event, discussion);
    return clause && { kind, event, clause, isDoubtful };
  }
  const agreement = createAgreement(candidate.slot, ruleOutcome);
  return candidate.kind === 'booking'
    ? { kind: candidate.kind, agreement, isDoubtful }
    : { kind: candidate.kind, agreement, event: candidate.event, isDoubtful };
}

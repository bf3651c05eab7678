import type { AnalysisItem } from '../../types.js';
import type { Call } from '../call.js';
import type { Agreement } from '../conversation/agreements.js';
import { resolveMeridiem } from '../conversation/meridiem.js';
import { ALL_DAY_MINUTE, formatInstant } from '../mentions/calendar.js';
import { MOVE_VERB } from '../mentions/slotMentions.js';
import { containsPhrase } from '../text/clauses.js';
import { findLocation } from './locations.js';
import { createQuote } from './quotes.js';

export function createEventItems(agreements: Agreement[], call: Call): AnalysisItem[] {
  return agreements.flatMap((agreement): AnalysisItem[] => {
    const clause = agreement.mentions.at(-1)?.clause;
    if (!clause) return [];
    const movedEvent = containsPhrase(call.clauses, MOVE_VERB)
      ? call.scheduledEvents[0]
      : undefined;
    const date = agreement.day?.date ?? movedEvent?.date ?? call.start.date;
    const time = agreement.time && resolveMeridiem(agreement.time, clause, call.clauses);
    const minuteOfDay = time?.minuteOfDay ?? movedEvent?.minuteOfDay ?? ALL_DAY_MINUTE;
    return [
      {
        kind: movedEvent ? 'event_update' : 'event',
        title:
          movedEvent?.title ?? (call.contactName ? `Meeting with ${call.contactName}` : 'Meeting'),
        startAt: formatInstant({ date, minuteOfDay }, call.timeZone),
        location: findLocation(call.clauses),
        allDay: !time && !movedEvent,
        refersToExisting: movedEvent !== undefined,
        existingEventId: movedEvent?.id,
        needsConfirmation: agreement.isDoubtful,
        quote: createQuote(clause),
      },
    ];
  });
}

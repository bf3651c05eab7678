import { parseCall } from './extraction/call.js';
import { findAgreements } from './extraction/conversation/agreements.js';
import { classifyMentions } from './extraction/conversation/mentionRoles.js';
import { trackNegotiations } from './extraction/conversation/negotiations.js';
import { createEventItems } from './extraction/items/events.js';
import { createTaskItems } from './extraction/items/tasks.js';
import { findSlotMentions } from './extraction/mentions/slotMentions.js';
import { summarizeCall } from './summary/summarizeCall.js';
import type { Analysis, CallContext, TranscriptSegment } from './types.js';

export function analyzeTranscript(segments: TranscriptSegment[], context: CallContext): Analysis {
  const call = parseCall(segments, context);
  const slots = findSlotMentions(
    call.clauses,
    call.start.date,
    call.scheduledEvents.map(({ date }) => date),
  );
  const mentions = classifyMentions(slots, call.clauses, call.start.date);
  const agreements = findAgreements(trackNegotiations(call.clauses, mentions), call);
  const items = [...createEventItems(agreements, call), ...createTaskItems(slots, call)];
  return { callId: context.callId, summary: summarizeCall(items), items };
}

import { parseCall } from './extraction/call.js';
import { findAgreements } from './extraction/conversation/agreements.js';
import { classifyMentions } from './extraction/conversation/mentionRoles.js';
import { trackNegotiations } from './extraction/conversation/negotiations.js';
import { findOutcomes } from './extraction/conversation/outcomes.js';
import { createEventItems } from './extraction/events/events.js';
import { createTaskItem, findTasks } from './extraction/tasks/tasks.js';
import { findSlotMentions } from './extraction/mentions/slotMentions.js';
import { summarizeCall } from './summary/summarizeCall.js';
import type { Analysis, CallContext, TranscriptSegment } from './types.js';

/** Finds the appointments, changes and tasks of an English call, and summarizes it. */
export function analyzeTranscript(segments: TranscriptSegment[], context: CallContext): Analysis {
  const call = parseCall(segments, context);
  const slots = findSlotMentions(call.clauses, call.start.date, call.scheduledEvents);
  const tasks = findTasks(slots, call);
  const deadlines = new Set(tasks.flatMap((task) => task.deadlines));
  const mentions = classifyMentions(
    slots.filter((slot) => !deadlines.has(slot)),
    call,
  );
  const agreements = findAgreements(trackNegotiations(call.clauses, mentions), mentions, call);
  const items = [
    ...createEventItems(findOutcomes(agreements, mentions, call), call),
    ...tasks.map((task) => createTaskItem(task, call)),
  ];
  return { callId: context.callId, summary: summarizeCall(items, call), items };
}

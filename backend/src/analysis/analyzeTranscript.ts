import { isIntelligible, parseCall, type Call } from './extraction/call.js';
import { findAgreements } from './extraction/conversation/agreements.js';
import { classifyMentions } from './extraction/conversation/mentionRoles.js';
import { trackNegotiations } from './extraction/conversation/negotiations.js';
import { findOutcomes } from './extraction/conversation/outcomes.js';
import {
  applyRecognitionDoubt,
  electAgreement,
  removeMisrecognitions,
} from './extraction/conversation/recognition.js';
import { createEventItems } from './extraction/events/events.js';
import { findSlotMentions, type SlotMention } from './extraction/mentions/slotMentions.js';
import { createTaskItem, findTasks } from './extraction/tasks/tasks.js';
import { summarizeCall, UNINTELLIGIBLE_SUMMARY } from './summary/summarizeCall.js';
import type { Analysis, AnalysisItem, CallContext, TranscriptSegment } from './types.js';

function extractEvents(slots: SlotMention[], call: Call): AnalysisItem[] {
  const mentions = removeMisrecognitions(classifyMentions(slots, call));
  const agreements = call.isClear
    ? findAgreements(trackNegotiations(call.clauses, mentions), mentions, call)
    : electAgreement(mentions, call);
  const checkedAgreements = agreements.map((agreement) =>
    applyRecognitionDoubt(agreement, mentions, call),
  );
  return createEventItems(findOutcomes(checkedAgreements, mentions, call), call);
}

/** Finds the appointments, changes and tasks of an English call, and summarizes it. */
export function analyzeTranscript(segments: TranscriptSegment[], context: CallContext): Analysis {
  const { callId } = context;
  const call = parseCall(segments, context);
  if (!isIntelligible(call)) return { callId, summary: UNINTELLIGIBLE_SUMMARY, items: [] };

  const slots = findSlotMentions(call.clauses, call.start.date, call.scheduledEvents);
  const tasks = findTasks(slots, call);
  const deadlines = new Set(tasks.flatMap((task) => task.deadlines));
  const items = [
    ...extractEvents(
      slots.filter((slot) => !deadlines.has(slot)),
      call,
    ),
    ...tasks.map((task) => createTaskItem(task, call)),
  ];
  return { callId, summary: summarizeCall(items, call), items };
}

import { isIntelligible, parseCall, type Call } from './extraction/call.js';
import {
  classifyMentions,
  type ClassifiedMention,
} from './extraction/conversation/mentionRoles.js';
import type { Outcome } from './extraction/conversation/outcomes.js';
import {
  applyRecognitionDoubt,
  isCredibleInUnclearCall,
  removeMisrecognitions,
} from './extraction/conversation/recognition.js';
import { replaceSoundAlikes } from './extraction/conversation/soundAlikes.js';
import { createEventItems } from './extraction/events/events.js';
import { findSlotMentions } from './extraction/mentions/slotMentions.js';
import { findDiscussions } from './extraction/scoring/discussions.js';
import { selectOutcomes } from './extraction/scoring/selectOutcomes.js';
import { TRAINED_WEIGHTS } from './extraction/scoring/weights.js';
import { createTaskItem, findTasks } from './extraction/tasks/tasks.js';
import { summarizeCall, UNINTELLIGIBLE_SUMMARY } from './summary/summarizeCall.js';
import type { Analysis, CallContext, TranscriptSegment } from './types.js';

/** Finds the call's tasks, and its other days and times with their roles. */
export function findTasksAndMentions(call: Call) {
  const slots = findSlotMentions(call.clauses, call.start.date, call.scheduledEvents);
  const tasks = findTasks(slots, call);
  const deadlines = new Set(tasks.flatMap((task) => task.deadlines));
  const otherSlots = slots.filter((slot) => !deadlines.has(slot));
  const mentions = removeMisrecognitions(
    replaceSoundAlikes(classifyMentions(otherSlots, call), call),
  );
  return { tasks, deadlines: [...deadlines], mentions };
}

/** A repeat leaves the calendar as it is, so it may be misheard without harm. */
function checkRecognition(outcome: Outcome, mentions: ClassifiedMention[], call: Call): Outcome {
  if (outcome.kind === 'cancellation' || outcome.kind === 'repeat') return outcome;
  const { isDoubtful } = applyRecognitionDoubt(outcome.agreement, mentions, call);
  return { ...outcome, isDoubtful: outcome.isDoubtful || isDoubtful };
}

function isPlausible(outcome: Outcome, mentions: ClassifiedMention[], call: Call): boolean {
  if (call.isClear || outcome.kind !== 'booking') return true;
  return isCredibleInUnclearCall(outcome.agreement, mentions);
}

/** Finds the appointments, changes and tasks of an English call, and summarizes it. */
export function analyzeTranscript(segments: TranscriptSegment[], context: CallContext): Analysis {
  const { callId } = context;
  const call = parseCall(segments, context);
  if (!isIntelligible(call)) return { callId, summary: UNINTELLIGIBLE_SUMMARY, items: [] };

  const { tasks, deadlines, mentions } = findTasksAndMentions(call);
  const outcomes = selectOutcomes(findDiscussions(mentions, deadlines, call), TRAINED_WEIGHTS);
  const items = [
    ...createEventItems(
      outcomes
        .filter((outcome) => isPlausible(outcome, mentions, call))
        .map((outcome) => checkRecognition(outcome, mentions, call)),
      call,
    ),
    ...tasks.map((task) => createTaskItem(task, call)),
  ];
  return { callId, summary: summarizeCall(items, call), items };
}

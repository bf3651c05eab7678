import { compilePrefixes } from '../text/phrases.js';
import { joinTokens } from '../text/tokens.js';
import { ERRAND_VERBS } from '../text/vocabulary.js';
import { getObjectStems, getVerb, isAskedFor, type Task } from './task.js';
import { DELIVERABLE, PAYMENT, TRANSFER_VERBS } from './taskVocabulary.js';

/** A request and the promise that answers it are at most this many turns apart. */
const MAX_REPLY_TURNS = 3;

const ADDITION = compilePrefixes('and, then, (?:i|we) will also');

function getTurnDistance(earlier: Task, later: Task): number {
  return later.phrase.clause.turnIndex - earlier.phrase.clause.turnIndex;
}

function isReply(earlier: Task, later: Task): boolean {
  const turnDistance = getTurnDistance(earlier, later);
  const isOpen = earlier.phrase.force !== 'promise' || !earlier.dueDate;
  return turnDistance > 0 && turnDistance <= MAX_REPLY_TURNS && isOpen;
}

function hasObject(task: Task, pattern: RegExp): boolean {
  return pattern.test(joinTokens(task.titleTokens.slice(1)));
}

function isAnswer(request: Task, reply: Task): boolean {
  return (
    isAskedFor(request.phrase) &&
    reply.phrase.force === 'promise' &&
    getTurnDistance(request, reply) === 1 &&
    !ADDITION.test(reply.phrase.clause.text)
  );
}

/** "I'll have my driver leave a box" only says how the request before it will be met. */
function describesMeans(request: Task, reply: Task): boolean {
  if (!isAnswer(request, reply)) return false;
  if (hasObject(request, PAYMENT) && hasObject(reply, PAYMENT)) return true;
  return (
    !hasObject(reply, DELIVERABLE) &&
    !(reply.dueDate && request.dueDate && reply.dueDate !== request.dueDate)
  );
}

function hasSameAction(earlier: Task, later: Task): boolean {
  const verbs = [earlier, later].map(getVerb);
  return verbs[0] === verbs[1] || verbs.every((verb) => TRANSFER_VERBS.has(verb));
}

export function isSameTask(earlier: Task, later: Task): boolean {
  if (earlier.isCallback || later.isCallback) return earlier.isCallback && later.isCallback;
  const isSameTurn = getTurnDistance(earlier, later) === 0;
  const [earlierStems, laterStems] = [getObjectStems(earlier), getObjectStems(later)];
  if (laterStems.length === 0) return isSameTurn || isReply(earlier, later);
  if (describesMeans(earlier, later)) return true;
  const namesInferredObject =
    earlier.hasInferredObject && !later.hasInferredObject && isAnswer(earlier, later);
  if (namesInferredObject && hasSameAction(earlier, later)) return true;

  const sharedCount = laterStems.filter((stem) => earlierStems.includes(stem)).length;
  if (sharedCount === 0) return false;
  const isSubset = sharedCount === Math.min(laterStems.length, earlierStems.length);
  if (isSameTurn) return isSubset && (hasSameAction(earlier, later) || later.hasInferredObject);
  const isAnswered = earlier.isAgreed && getTurnDistance(earlier, later) > 1;
  const isTakenUp = isReply(earlier, later) && earlier.phrase.force !== 'promise' && !isAnswered;
  const hasOwnDeadline = later.dueDate && earlier.dueDate && later.dueDate !== earlier.dueDate;
  return isTakenUp || (isSubset && (hasSameAction(earlier, later) || !hasOwnDeadline));
}

/** "I need the form" and "I'll email it" make "email the form". */
function adoptVerb(task: Task, reply: Task): Task {
  const [verb] = reply.titleTokens;
  return task.phrase.hasImpliedVerb && verb && ERRAND_VERBS.has(verb.text)
    ? { ...task, titleTokens: task.titleTokens.with(0, verb) }
    : task;
}

/** Prefers the title that was said outright, names more and was heard more clearly. */
function selectTitle(earlier: Task, later: Task): Task {
  const earlierStems = getObjectStems(earlier);
  const laterStems = getObjectStems(later);
  if (earlierStems.length === 0) return later;
  if (laterStems.length === 0 || later.hasInferredObject) return adoptVerb(earlier, later);
  if (earlier.hasInferredObject && !describesMeans(earlier, later)) return later;
  if (!laterStems.some((stem) => earlierStems.includes(stem))) return earlier;
  const getQuality = (task: Task) =>
    getObjectStems(task).length * task.support + (task.phrase.hasImpliedVerb ? -0.5 : 0);
  return getQuality(later) > getQuality(earlier) ? later : earlier;
}

/** The due date is the later one: "by Friday" still holds after "I'll do it tonight". */
export function mergeTasks(earlier: Task, later: Task): Task {
  const isEarlierDueLast =
    isAskedFor(earlier.phrase) && (earlier.dueDate ?? '') > (later.dueDate ?? '');
  const isFollowUp = getTurnDistance(earlier, later) === 0 && !hasSameAction(earlier, later);
  const [other, binding] = isEarlierDueLast || isFollowUp ? [later, earlier] : [earlier, later];
  return {
    ...selectTitle(earlier, later),
    isAgreed: earlier.isAgreed || later.isAgreed || getTurnDistance(earlier, later) > 0,
    support: earlier.support + (getObjectStems(later).length > 0 ? later.support : 0),
    dueDate: binding.dueDate ?? other.dueDate,
    deadlines: [...other.deadlines, ...binding.deadlines],
  };
}

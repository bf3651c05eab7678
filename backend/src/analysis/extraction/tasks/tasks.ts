import type { AnalysisItem } from '../../types.js';
import type { Call } from '../call.js';
import { ALL_DAY_MINUTE, formatInstant } from '../mentions/calendar.js';
import { resolveMeridiem } from '../mentions/meridiem.js';
import type { SlotMention } from '../mentions/slotMentions.js';
import { indexByClause, selectTurns } from '../text/clauses.js';
import { getContentStems, isContentWord } from '../text/nounPhrases.js';
import { compilePrefixes } from '../text/phrases.js';
import { createQuote } from '../text/quotes.js';
import { joinTokens, type Token } from '../text/tokens.js';
import type { Task, TaskPhrase } from './task.js';
import {
  findDeadline,
  findDueDate,
  findEarlierDeadline,
  isBounded,
  isTimeSettledLater,
} from './taskDeadlines.js';
import {
  isAcknowledged,
  isContingent,
  isRefused,
  isSpecific,
  isTypical,
  isLikelyTask,
} from './taskEvidence.js';
import { isSameTask, mergeTasks } from './taskMerging.js';
import { findTaskPhrases } from './taskPhrases.js';
import { resolveReference } from './taskReferences.js';
import { formatCallbackTitle, formatTaskTitle, selectTitleTokens } from './taskTitles.js';
import { CALLBACK, DELIVERABLE } from './taskVocabulary.js';

/** At a clock time, only these are tasks; anything else that happens then is an appointment. */
const DESK_WORK = compilePrefixes(`
  send (?:it|them|that|you|me|us), email, text, post, mail, forward, pay, transfer, wire, submit, upload,
  print, order, remind, publish
`);

/** By a clock time, these are appointments too. */
const ARRIVAL = compilePrefixes('(?:drop|bring|take|have|get)(?!.* (?:you|me|us) )');

const MIN_AUTOMATIC_SUPPORT = 0.6;

/** The object matters most: a clear "invoice" makes a doubtful "pay" likely. */
function getTitleConfidence([verb, ...object]: Token[]): number {
  const objectConfidences = object.filter(isContentWord).map(({ confidence }) => confidence);
  return Math.min(1, 2 * (verb?.confidence ?? 0), ...objectConfidences);
}

function isAppointment(text: string, deadline: SlotMention, mentions: SlotMention[]): boolean {
  const isDeskWork = DESK_WORK.test(text) || (text.startsWith('send') && DELIVERABLE.test(text));
  if (isBounded(deadline)) return deadline.time !== undefined && ARRIVAL.test(text);
  return !isDeskWork && (deadline.time !== undefined || isTimeSettledLater(deadline, mentions));
}

function createTask(phrase: TaskPhrase, mentions: SlotMention[], call: Call): Task | undefined {
  if (isRefused(phrase, call.clauses) || isContingent(phrase, call.clauses)) return undefined;
  const text = joinTokens(phrase.tokens);
  const ownDeadline = findDeadline(phrase, mentions, call.clauses);
  if (ownDeadline && isAppointment(text, ownDeadline, mentions)) return undefined;

  const deadlineIndex = phrase.tokens.findIndex(
    (token) => token === ownDeadline?.clause.tokens[ownDeadline.start],
  );
  const titleTokens = selectTitleTokens(
    deadlineIndex > 1 ? phrase.tokens.slice(0, deadlineIndex) : phrase.tokens,
  );
  const deadline =
    ownDeadline ??
    findEarlierDeadline(phrase, getContentStems(titleTokens.slice(1)), mentions, call.clauses);
  return {
    phrase,
    titleTokens,
    support: getTitleConfidence(titleTokens),
    isCallback: CALLBACK.test(text),
    hasInferredObject: false,
    isAgreed: isAcknowledged(phrase, call.clauses),
    dueDate: findDueDate(phrase, deadline, mentions, call),
    deadlines: deadline ? [deadline] : [],
  };
}

/** Finds the call's tasks. A request and the promise that answers it are one task. */
export function findTasks(mentions: SlotMention[], call: Call): Task[] {
  const getMentions = indexByClause(mentions);
  const tasks: Task[] = [];
  for (const phrase of call.clauses.flatMap(findTaskPhrases)) {
    const nearbyMentions = selectTurns(call.clauses, phrase.clause, -Infinity, Infinity).flatMap(
      getMentions,
    );
    const spokenTask = createTask(phrase, nearbyMentions, call);
    if (!spokenTask) continue;
    const task = resolveReference(
      spokenTask,
      tasks.findLast(isSpecific),
      nearbyMentions,
      call.clauses,
    );
    const index = tasks.findLastIndex((earlier) => isSameTask(earlier, task));
    const earlier = tasks[index];
    if (earlier) tasks[index] = mergeTasks(earlier, task);
    else tasks.push(task);
  }
  const hasAppointment = mentions.some(({ time }) => time);
  return tasks.filter(
    (task) =>
      isSpecific(task) &&
      isLikelyTask({ call, hasAppointment, ...task }) &&
      (!call.hasWordErrors || isTypical(task)),
  );
}

export function createTaskItem(task: Task, call: Call): AnalysisItem {
  const { phrase, titleTokens, dueDate } = task;
  const deadline = task.deadlines.at(-1);
  const time = deadline?.time && resolveMeridiem(deadline.time, deadline.clause, call.clauses);
  const minuteOfDay = time?.minuteOfDay ?? ALL_DAY_MINUTE;
  const deadlineSupport = task.deadlines.reduce(
    (sum, { day }) => sum + (day?.confidence ?? 1),
    deadline ? 0 : 1,
  );
  return {
    kind: 'task',
    title: task.isCallback
      ? formatCallbackTitle(phrase.clause, call.contactName)
      : formatTaskTitle(titleTokens),
    ...(dueDate && {
      dueAt: formatInstant({ date: dueDate, minuteOfDay }, call.timeZone),
      allDay: !time,
    }),
    needsConfirmation: Math.min(task.support, deadlineSupport) < MIN_AUTOMATIC_SUPPORT,
    quote: createQuote(
      phrase.clause,
      { start: phrase.start, end: phrase.start + titleTokens.length },
      call.clauses,
    ),
  };
}

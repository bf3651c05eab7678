import type { AnalysisItem } from '../../types.js';
import type { Call } from '../call.js';
import { resolveMeridiem } from '../conversation/meridiem.js';
import { ALL_DAY_MINUTE, formatInstant, type LocalDate } from '../mentions/calendar.js';
import type { SlotMention } from '../mentions/slotMentions.js';
import { selectTurns, type Clause } from '../text/clauses.js';
import { getContentStems } from '../text/nounPhrases.js';
import { compilePhrases, compilePrefixes } from '../text/phrases.js';
import { getMeanConfidence, joinTokens, sliceTokens, type Token } from '../text/tokens.js';
import { findAntecedent } from './antecedents.js';
import { findDeadline, isBounded } from './taskDeadlines.js';
import { createQuote } from './quotes.js';
import { CALLBACK, findTaskPhrases, type TaskPhrase } from './taskPhrases.js';
import { formatCallbackTitle, formatTaskTitle, selectTitleTokens } from './taskTitles.js';

export interface Task {
  phrase: TaskPhrase;
  titleTokens: Token[];
  isCallback: boolean;
  dueDate?: LocalDate;
  /** The mentions that state the deadline, and so are not appointment times. */
  deadlines: SlotMention[];
}

const IMMEDIATELY = compilePhrases(`
  now, (?:right|straight) away, within the hour, in (?:a few|a couple of|\\d+) (?:minutes|hours), in (?:an|half an) hour, right after (?:this|we),
  in a (?:minute|moment|sec|second|bit), as soon as (?:we|i) (?:hang|get off|am off)
`);

/** With a clock time, these are appointments. */
const ATTENDANCE = compilePrefixes(
  'call, ring, phone, give, pick, collect, drop, bring, deliver, take, get, look, do, have, check, fix, install, measure, book, put, start, try',
);

const ARRIVAL = compilePrefixes('(?:drop|bring|take|have|get)(?!.* (?:you|me|us) )');

const REFUSAL = compilePrefixes(`
  (?:(?:oh|ah|sorry|well) )?(?:no(?! (?:problem|worries|dramas|bother|rush))|(?:i am )?afraid|(?:i|we) (?:can not|do not|already|have already)|do not (?:bother|worry)|(?:there is )?no need|that is not necessary)
`);
const CONTINGENCY = compilePrefixes(`
  (?:(?:and|but|so|or) )?(?:if (?!you (?:like|want|can|could|would|do not mind)|that|it (?:helps|is okay))\\w+|unless|in case)
`);
const OBJECT_PRONOUN = /^(?:it|that|them|those|one|this)$/;
const NON_TRANSITIVE = compilePrefixes(
  'book, take, put, do, make, leave, move, check, pull, look, find, cancel, change',
);

/** A request and the promise that answers it are at most this many turns apart. */
const MAX_REPLY_TURNS = 3;
const MIN_TITLE_CONFIDENCE = 0.6;
const MIN_AUTOMATIC_CONFIDENCE = 0.85;

function getObjectStems(task: Task): string[] {
  return getContentStems(task.titleTokens.slice(1));
}

/** "Before then" is the day that was named last. */
function findImpliedDueDate(clause: Clause, mentions: SlotMention[]): LocalDate | undefined {
  if (!/(?:before|by) then/.test(clause.text)) return undefined;
  return mentions.findLast((mention) => mention.day && mention.clause.index < clause.index)?.day
    ?.date;
}

function isRefused({ clause, force }: TaskPhrase, clauses: Clause[]): boolean {
  const reply = selectTurns(clauses, clause, 1, 1)[0];
  const endsTurn = selectTurns(clauses, clause, 0, 0).every(
    (other) => other.index <= clause.index || !other.isQuestion,
  );
  return (
    reply !== undefined &&
    endsTurn &&
    REFUSAL.test(reply.text) &&
    (force !== 'promise' || /need|bother|worry/.test(reply.text))
  );
}

function isContingent({ clause }: TaskPhrase, clauses: Clause[]): boolean {
  return [clauses[clause.index - 1], clauses[clause.index + 1]].some(
    (other) => other?.sentenceIndex === clause.sentenceIndex && CONTINGENCY.test(other.text),
  );
}

function createTask(phrase: TaskPhrase, mentions: SlotMention[], call: Call): Task | undefined {
  const { clause } = phrase;
  if (isRefused(phrase, call.clauses) || isContingent(phrase, call.clauses)) return undefined;
  const phraseText = joinTokens(sliceTokens(clause.tokens, phrase));
  const deadline = findDeadline(phrase, mentions, call.clauses);
  const isAppointment =
    deadline?.time && (isBounded(deadline) ? ARRIVAL : ATTENDANCE).test(phraseText);
  if (isAppointment) return undefined;

  const isWithinPhrase = deadline?.clause === clause && deadline.start < phrase.end;
  const titleTokens = selectTitleTokens(
    clause.tokens.slice(phrase.start, isWithinPhrase ? deadline.start : phrase.end),
  );
  const isDueToday = deadline?.time !== undefined || IMMEDIATELY.test(clause.text);
  return {
    phrase,
    titleTokens,
    isCallback:
      CALLBACK.test(phraseText) && !/^text (?:you|me|us) (?:the|an?|your|my)/.test(phraseText),
    dueDate:
      deadline?.day?.date ?? (isDueToday ? call.start.date : findImpliedDueDate(clause, mentions)),
    deadlines: deadline ? [deadline] : [],
  };
}

function isSameTask(earlier: Task, later: Task): boolean {
  if (earlier.isCallback || later.isCallback) return earlier.isCallback && later.isCallback;
  const turnDistance = later.phrase.clause.turnIndex - earlier.phrase.clause.turnIndex;
  const laterStems = getObjectStems(later);
  if (laterStems.length === 0)
    return (
      turnDistance <= MAX_REPLY_TURNS &&
      (earlier.phrase.force !== 'obligation' || turnDistance === 0) &&
      !(earlier.dueDate && earlier.phrase.force === 'promise' && turnDistance > 0)
    );
  const earlierStems = getObjectStems(earlier);
  const sharedCount = laterStems.filter((stem) => earlierStems.includes(stem)).length;
  const hasSameVerb = earlier.titleTokens[0]?.text === later.titleTokens[0]?.text;
  const isReply =
    turnDistance >= 1 && turnDistance <= MAX_REPLY_TURNS && earlier.phrase.force !== 'promise';
  const isSubset =
    sharedCount > 0 && sharedCount === Math.min(laterStems.length, earlierStems.length);
  return (isReply && sharedCount > 0) || (isSubset && (hasSameVerb || turnDistance > 0));
}

function mergeTasks(earlier: Task, later: Task): Task {
  const isMoreSpecific = getObjectStems(later).length > getObjectStems(earlier).length;
  const { phrase, titleTokens } = isMoreSpecific ? later : earlier;
  return {
    ...earlier,
    phrase,
    titleTokens,
    dueDate: later.dueDate ?? earlier.dueDate,
    deadlines: [...earlier.deadlines, ...later.deadlines],
  };
}

function isActionable(task: Task): boolean {
  if (task.isCallback)
    return (
      task.dueDate !== undefined ||
      (/back/.test(task.phrase.clause.text) && /call|ring|phone/.test(task.phrase.clause.text))
    );
  return (
    getObjectStems(task).length > 0 && getMeanConfidence(task.titleTokens) >= MIN_TITLE_CONFIDENCE
  );
}

/** Replaces the pronoun of "I'll send it" with the thing that was asked for since the last task. */
function resolvePronoun(
  task: Task,
  previous: Task | undefined,
  mentions: SlotMention[],
  call: Call,
): Task {
  const { clause, start } = task.phrase;
  const pronounIndex = task.titleTokens.findIndex(({ text }) => OBJECT_PRONOUN.test(text));
  if (
    task.isCallback ||
    pronounIndex !== 1 ||
    getObjectStems(task).length > 0 ||
    NON_TRANSITIVE.test(joinTokens(task.titleTokens))
  )
    return task;
  const antecedent = findAntecedent(clause, start, call.clauses);
  if (!antecedent || (previous && antecedent.clause.index <= previous.phrase.clause.index))
    return task;
  const deadline = mentions.find(
    (mention) =>
      mention.clause === antecedent.clause &&
      (isBounded(mention) || / due /.test(mention.clause.text)),
  );
  return {
    ...task,
    titleTokens: selectTitleTokens(
      task.titleTokens.toSpliced(pronounIndex, 1, ...antecedent.tokens),
    ),
    dueDate: task.dueDate ?? deadline?.day?.date,
  };
}

/** Finds the call's tasks. A request and the promise that answers it are one task. */
export function findTasks(mentions: SlotMention[], call: Call): Task[] {
  const tasks: Task[] = [];
  for (const phrase of call.clauses.flatMap(findTaskPhrases)) {
    const spokenTask = createTask(phrase, mentions, call);
    if (!spokenTask) continue;
    const task = resolvePronoun(spokenTask, tasks.findLast(isActionable), mentions, call);
    const index = tasks.findLastIndex((earlier) => isSameTask(earlier, task));
    const earlier = tasks[index];
    if (earlier) tasks[index] = mergeTasks(earlier, task);
    else tasks.push(task);
  }
  return tasks.filter(isActionable);
}

export function createTaskItem(task: Task, call: Call): AnalysisItem {
  const deadline = task.deadlines.at(-1);
  const time = deadline?.time && resolveMeridiem(deadline.time, deadline.clause, call.clauses);
  const minuteOfDay = time?.minuteOfDay ?? ALL_DAY_MINUTE;
  const confidence = Math.min(getMeanConfidence(task.titleTokens), deadline?.day?.confidence ?? 1);
  return {
    kind: 'task',
    title: task.isCallback
      ? formatCallbackTitle(task.phrase.clause, call.contactName)
      : formatTaskTitle(task.titleTokens),
    ...(task.dueDate && {
      dueAt: formatInstant({ date: task.dueDate, minuteOfDay }, call.timeZone),
      allDay: !time,
    }),
    needsConfirmation: confidence < MIN_AUTOMATIC_CONFIDENCE,
    quote: createQuote(task.phrase.clause, task.phrase, call.clauses),
  };
}

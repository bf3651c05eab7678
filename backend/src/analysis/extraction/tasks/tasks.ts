import type { AnalysisItem } from '../../types.js';
import type { Call } from '../call.js';
import { resolveMeridiem } from '../mentions/meridiem.js';
import { ALL_DAY_MINUTE, formatInstant, type LocalDate } from '../mentions/calendar.js';
import type { SlotMention } from '../mentions/slotMentions.js';
import { selectTurns, type Clause } from '../text/clauses.js';
import { getContentStems, isContentWord } from '../text/nounPhrases.js';
import { compilePhrases, compilePrefixes } from '../text/phrases.js';
import { createQuote } from '../text/quotes.js';
import { joinTokens, type Token } from '../text/tokens.js';
import { ERRAND_VERBS } from '../text/vocabulary.js';
import { findAntecedent } from './antecedents.js';
import { findDeadline, findImpliedDueDate, isBounded } from './taskDeadlines.js';
import { findTaskPhrases, type TaskPhrase } from './taskPhrases.js';
import { formatCallbackTitle, formatTaskTitle, selectTitleTokens } from './taskTitles.js';
import { CALLBACK, DELIVERABLE } from './taskVocabulary.js';

export interface Task {
  phrase: TaskPhrase;
  titleTokens: Token[];
  isCallback: boolean;
  /** The recognizer's confidence in the title, summed over the times that the task was said. */
  support: number;
  dueDate?: LocalDate;
  /** The mentions that state the deadline, and so are not appointment times. */
  deadlines: SlotMention[];
}

/** At a clock time, only these are tasks; anything else that happens then is an appointment. */
const DESK_WORK = compilePrefixes(`
  send (?!someone|somebody|an? (?:technician|engineer))\\w+, email, text, post, mail, forward, pay,
  transfer, wire, submit, upload, print, order, remind, publish
`);

/** By a clock time, these are appointments too. */
const ARRIVAL = compilePrefixes('(?:drop|bring|take|have|get)(?!.* (?:you|me|us) )');

const REQUEST_REFUSAL = compilePrefixes(`
  (?:(?:oh|ah|well) )?(?:no(?! (?:problem|worries|dramas|bother|rush))|sorry$|(?:i am )?afraid|already),
  (?:i|we) (?:can not|do not|already|have already)
`);
const OFFER_REFUSAL = compilePhrases('do not (?:bother|worry), no need, not necessary');
const CONTINGENCY = compilePrefixes(`
  (?:(?:and|but|so|or) )?(?:if (?!you (?:like|want|can|could|would|do)|that|it (?:helps|is okay))\\w+|unless|in case)
`);

const OBJECT_PRONOUN = /^(?:it|that|them|those|one|this)$/;

/** With a pronoun, these verbs refer to the appointment or to the whole request. */
const NON_REFERRING_VERB = compilePrefixes(
  'book, take, put, do, make, leave, move, check, pull, look, find, cancel, change, pop, add, confirm, amend, bring, update, sort, fix',
);
const SELF_CONTAINED = compilePrefixes('refund, invoice');
const EXPLICIT_CALLBACK = compilePhrases('(?:call|ring|phone) (?:\\w+ )?back');

/** A request and the promise that answers it are at most this many turns apart. */
const MAX_REPLY_TURNS = 3;
const MIN_CLEAR_WORD_CONFIDENCE = 0.9;
const MIN_SUPPORT = { suggested: 0.45, automatic: 0.6 };

function getObjectStems(task: Task): string[] {
  return getContentStems(task.titleTokens.slice(1));
}

function isRefused({ clause, force }: TaskPhrase, clauses: Clause[]): boolean {
  const hasLaterQuestion = selectTurns(clauses, clause, 0, 0).some(
    ({ index, isQuestion }) => isQuestion && index > clause.index,
  );
  const replyText = selectTurns(clauses, clause, 1, 1)
    .slice(0, 2)
    .map(({ text }) => text)
    .join(' ');
  if (hasLaterQuestion) return false;
  return (
    OFFER_REFUSAL.test(replyText) ||
    (force !== 'promise' && REQUEST_REFUSAL.test(replyText.replace(/^sorry (?=i can not)/, '')))
  );
}

function isContingent({ clause }: TaskPhrase, clauses: Clause[]): boolean {
  return [clauses[clause.index - 1], clauses[clause.index + 1]].some(
    (other) => other?.sentenceIndex === clause.sentenceIndex && CONTINGENCY.test(other.text),
  );
}

/** The object matters most: a clear "invoice" makes a doubtful "pay" likely. */
function getTitleConfidence([verb, ...object]: Token[]): number {
  const objectConfidences = object.filter(isContentWord).map(({ confidence }) => confidence);
  return Math.min(1, 2 * (verb?.confidence ?? 0), ...objectConfidences);
}

function createTask(phrase: TaskPhrase, mentions: SlotMention[], call: Call): Task | undefined {
  if (isRefused(phrase, call.clauses) || isContingent(phrase, call.clauses)) return undefined;
  const text = joinTokens(phrase.tokens);
  const deadline = findDeadline(phrase, mentions, call.clauses);
  const isAppointment =
    deadline?.time && (isBounded(deadline) ? ARRIVAL.test(text) : !DESK_WORK.test(text));
  if (isAppointment) return undefined;

  const deadlineIndex = phrase.tokens.findIndex(
    (token) => token === deadline?.clause.tokens[deadline.start],
  );
  const titleTokens = selectTitleTokens(
    deadlineIndex > 0 ? phrase.tokens.slice(0, deadlineIndex) : phrase.tokens,
  );
  return {
    phrase,
    titleTokens,
    support: getTitleConfidence(titleTokens),
    isCallback: CALLBACK.test(text),
    dueDate:
      deadline?.day?.date ??
      (deadline ? call.start.date : findImpliedDueDate(phrase.clause, mentions, call.start.date)),
    deadlines: deadline ? [deadline] : [],
  };
}

/** Replaces the pronoun of "I'll send it" with the thing that was named since the last task. */
function resolvePronoun(
  task: Task,
  previous: Task | undefined,
  mentions: SlotMention[],
  call: Call,
): Task {
  const { clause, start } = task.phrase;
  const [verb, object] = task.titleTokens;
  const hasPronounObject =
    OBJECT_PRONOUN.test(object?.text ?? '') && getObjectStems(task).length === 0;
  if (!verb || !hasPronounObject || NON_REFERRING_VERB.test(verb.text)) return task;

  const antecedent = findAntecedent(clause, start, call.clauses);
  if (!antecedent || !(antecedent.isRequested || ERRAND_VERBS.has(verb.text))) return task;
  if (previous && antecedent.clause.index <= previous.phrase.clause.index) return task;
  const deadline = mentions.find(
    (mention) => mention.clause === antecedent.clause && isBounded(mention),
  );
  return {
    ...task,
    titleTokens: selectTitleTokens(task.titleTokens.toSpliced(1, 1, ...antecedent.tokens)),
    dueDate: task.dueDate ?? deadline?.day?.date,
  };
}

function isSameTask(earlier: Task, later: Task): boolean {
  if (earlier.isCallback || later.isCallback) return earlier.isCallback && later.isCallback;
  const turnDistance = later.phrase.clause.turnIndex - earlier.phrase.clause.turnIndex;
  const isAnswerable =
    earlier.phrase.force !== 'obligation' &&
    (earlier.phrase.force !== 'promise' || !earlier.dueDate);
  const isReply = turnDistance <= MAX_REPLY_TURNS && isAnswerable;
  const laterStems = getObjectStems(later);
  if (laterStems.length === 0) return turnDistance === 0 || isReply;

  const earlierStems = getObjectStems(earlier);
  const sharedCount = laterStems.filter((stem) => earlierStems.includes(stem)).length;
  const hasSameVerb = earlier.titleTokens[0]?.text === later.titleTokens[0]?.text;
  const sharesHead = earlierStems.includes(laterStems.at(-1) ?? '');
  if (
    sharedCount === 0 ||
    !(
      hasSameVerb ||
      sharesHead ||
      (earlier.phrase.force === 'request' && turnDistance === 1) ||
      (earlier.phrase.force === 'request' && sharedCount > 1)
    )
  )
    return false;
  const isSubset = sharedCount === Math.min(laterStems.length, earlierStems.length);
  return turnDistance === 0
    ? isSubset && hasSameVerb
    : isSubset || (isReply && earlier.phrase.force !== 'promise');
}

function mergeTasks(earlier: Task, later: Task): Task {
  const getQuality = (task: Task) =>
    getObjectStems(task).length * task.support + (task.dueDate ? 0.5 : 0);
  return {
    ...(getQuality(later) > getQuality(earlier) ? later : earlier),
    support: earlier.support + (getObjectStems(later).length > 0 ? later.support : 0),
    dueDate: later.dueDate ?? earlier.dueDate,
    deadlines: [...earlier.deadlines, ...later.deadlines],
  };
}

/** A task must say what to do: "I'll let you know" and "I'll do it" do not. */
function isActionable(task: Task): boolean {
  if (task.support < MIN_SUPPORT.suggested) return false;
  const hasVagueObject =
    /^(?:it|that|one|something)$/.test(task.titleTokens[1]?.text ?? '') &&
    !ERRAND_VERBS.has(task.titleTokens[0]?.text ?? '');
  if (!task.isCallback)
    return (
      !hasVagueObject &&
      (getObjectStems(task).length > 0 || SELF_CONTAINED.test(joinTokens(task.titleTokens)))
    );
  return task.dueDate !== undefined || EXPLICIT_CALLBACK.test(task.phrase.clause.text);
}

/** Misheard speech is full of accidental verb phrases, but rarely of typical errands. */
function isTypical({ isCallback, titleTokens, dueDate }: Task): boolean {
  const signs = [
    ERRAND_VERBS.has(titleTokens[0]?.text ?? ''),
    DELIVERABLE.test(joinTokens(titleTokens.slice(1))),
    dueDate,
  ];
  const isClear = titleTokens.every(({ confidence }) => confidence >= MIN_CLEAR_WORD_CONFIDENCE);
  return isCallback || signs.filter(Boolean).length >= (isClear ? 1 : 2);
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
  return tasks.filter((task) => isActionable(task) && (!call.hasWordErrors || isTypical(task)));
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
    needsConfirmation: Math.min(task.support, deadlineSupport) < MIN_SUPPORT.automatic,
    quote: createQuote(
      phrase.clause,
      { start: phrase.start, end: phrase.start + titleTokens.length },
      call.clauses,
    ),
  };
}

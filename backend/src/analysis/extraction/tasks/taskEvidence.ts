import type { Call } from '../call.js';
import { selectTurns, type Clause } from '../text/clauses.js';
import { getContentStems } from '../text/nounPhrases.js';
import { compilePhrases, compilePrefixes, createWordSet } from '../text/phrases.js';
import { sumSigns, type Sign } from '../text/signs.js';
import { joinTokens } from '../text/tokens.js';
import { ERRAND_VERBS } from '../text/vocabulary.js';
import {
  getObjectStems,
  getVerb,
  isAskedFor,
  type Task,
  type TaskForce,
  type TaskPhrase,
} from './task.js';
import { DELIVERABLE, LIGHT_VERBS, SCHEDULING_VERBS, SELF_CONTAINED } from './taskVocabulary.js';

const REQUEST_REFUSAL = compilePrefixes(`
  (?:(?:oh|ah|well|sorry) )?(?:no(?! (?:problem|worries|dramas|bother|rush))|sorry$|(?:i am )?afraid|already),
  (?:sorry )?(?:i|we) (?:can not|do not|already|have already)
`);
const OFFER_REFUSAL = compilePhrases('do not (?:bother|worry), no need(?! for), not necessary');
const ACKNOWLEDGEMENT = compilePhrases(`
  (?:i|we) will(?: do| make sure .*| get (?:right )?on .*| sort .*| take care .*)?$, will do,
  (?:i|we) (?:can|will) do (?:that|it), ^on it$, (?:i|we) (?:sure )?can$, leave (?:it|that) with me, i am on it
`);
const CONTINGENCY = compilePrefixes(`
  (?:(?:and|but|so|or) )?(?:if (?!you (?:like|want|can|could|would|do)|that|it (?:helps|is okay))\\w+|unless)
`);

/** A condition that opens another main clause: "I'll appeal, and if that fails, we pay". */
const NEW_CONDITION = compilePrefixes('and, but, so, or');

const EXPLICIT_CALLBACK = compilePhrases('(?:call|ring|phone) (?:\\w+ )?back');

/** Errand verbs that are as common in remarks: "I'll ask my sister", "bring a coat". */
const CASUAL_VERBS = createWordSet('ask bring swap pick feed pack repair fix');

/** What a host or a guest does at the appointment itself. */
const HOSPITALITY = compilePhrases(`
  kettle, oven, coffee, tea, biscuits, cookies, doughnuts, donuts, pizza, snacks, wine, a chair,
  alarm, (?:shut|take) .* door, something, somewhere, someone
`);

const MIN_SCORE = 3;
const MAX_VOICEMAIL_TURNS = 3;
const MIN_SUPPORT = 0.45;
const MIN_CLEAR_WORD_CONFIDENCE = 0.9;

function selectReply({ clause }: TaskPhrase, clauses: Clause[]): Clause[] {
  return selectTurns(clauses, clause, 1, 1);
}

export function isAcknowledged(phrase: TaskPhrase, clauses: Clause[]): boolean {
  return (
    phrase.force !== 'promise' &&
    selectReply(phrase, clauses).some(({ text }) => ACKNOWLEDGEMENT.test(text))
  );
}

export function isRefused(phrase: TaskPhrase, clauses: Clause[]): boolean {
  const { clause, force } = phrase;
  const hasLaterQuestion = selectTurns(clauses, clause, 0, 0).some(
    ({ index, isQuestion }) => isQuestion && index > clause.index,
  );
  if (hasLaterQuestion) return false;
  const reply = selectReply(phrase, clauses);
  const opening = joinTokens(reply.slice(0, 2).flatMap(({ tokens }) => tokens));
  const isTakenOn = reply.some(({ text }) => /\b(?:i|we) will (?!not)/.test(text));
  if (isAskedFor(phrase)) return REQUEST_REFUSAL.test(opening) && !isTakenOn;
  return OFFER_REFUSAL.test(opening) || (force !== 'promise' && REQUEST_REFUSAL.test(opening));
}

export function isContingent({ clause }: TaskPhrase, clauses: Clause[]): boolean {
  return [clauses[clause.index - 1], clauses[clause.index + 1]].some(
    (other) =>
      other?.sentenceIndex === clause.sentenceIndex &&
      CONTINGENCY.test(other.text) &&
      !(other.index > clause.index && NEW_CONDITION.test(other.text)),
  );
}

/** A task must say what to do: "I'll let you know" and "I'll do it" do not. */
export function isSpecific(task: Task): boolean {
  if (task.support < MIN_SUPPORT) return false;
  if (task.isCallback)
    return task.dueDate !== undefined || EXPLICIT_CALLBACK.test(task.phrase.clause.text);
  const hasVagueObject = /^(?:it|that|one|something|them)$/.test(task.titleTokens[1]?.text ?? '');
  if (hasVagueObject && !ERRAND_VERBS.has(getVerb(task))) return false;
  return getObjectStems(task).length > 0 || SELF_CONTAINED.test(getVerb(task));
}

/** A task with what is known of its call. */
type TaskInCall = Task & { call: Call; hasAppointment: boolean };

function getVerbScore(task: Task): number {
  const verb = getVerb(task);
  if (task.phrase.hasImpliedVerb) return 0;
  if (CASUAL_VERBS.has(verb)) return 2;
  if (ERRAND_VERBS.has(verb)) return 4;
  return LIGHT_VERBS.has(verb) ? 1 : 0;
}

function hasKnownObject(task: TaskInCall): boolean {
  const stems = getObjectStems(task);
  return selectTurns(task.call.clauses, task.phrase.clause, -Infinity, -1).some(({ tokens }) =>
    getContentStems(tokens).some((stem) => stems.includes(stem)),
  );
}

/** The caller's first sentence says why they called: "I have to renew my licence". */
function isReasonForCall({ phrase: { clause }, call }: TaskInCall): boolean {
  return clause.turnIndex <= 1 && (call.clauses.at(-1)?.turnIndex ?? 0) > MAX_VOICEMAIL_TURNS;
}

/** "I'm going to cancel our review" changes the calendar, and leaves nothing to do. */
function changesScheduledEvent(task: TaskInCall): boolean {
  const stems = getObjectStems(task);
  return (
    SCHEDULING_VERBS.has(getVerb(task)) &&
    task.call.scheduledEvents.some(({ titleStems }) =>
      titleStems.some((stem) => stems.includes(stem)),
    )
  );
}

const FORCE_SCORES: Record<TaskForce, number> = {
  promise: 2,
  request: 1,
  imperative: 1,
  obligation: -2,
  offer: -3,
};

/** What sets a task apart from a remark such as "I'll put the kettle on". */
const SIGNS: Sign<TaskInCall>[] = [
  [4, ({ dueDate }) => dueDate !== undefined],
  [3, ({ titleTokens }) => DELIVERABLE.test(joinTokens(titleTokens.slice(1)))],
  [3, ({ isAgreed }) => isAgreed],
  [1, ({ hasAppointment }) => !hasAppointment],
  [1, hasKnownObject],
  [-2, ({ hasInferredObject }) => hasInferredObject],
  [-3, isReasonForCall],
  [-3, (task) => isReasonForCall(task) && task.phrase.hasImpliedVerb === true],
  [-5, ({ titleTokens }) => HOSPITALITY.test(joinTokens(titleTokens))],
];

export function isLikelyTask(task: TaskInCall): boolean {
  const { force } = task.phrase;
  if (changesScheduledEvent(task)) return false;
  if (task.isCallback)
    return force !== 'offer' || task.isAgreed || EXPLICIT_CALLBACK.test(task.phrase.clause.text);
  return getVerbScore(task) + FORCE_SCORES[force] + sumSigns(SIGNS, task) >= MIN_SCORE;
}

/** Misheard speech is full of accidental verb phrases, but rarely of typical errands. */
export function isTypical({ isCallback, titleTokens, dueDate }: Task): boolean {
  const signs = [
    ERRAND_VERBS.has(titleTokens[0]?.text ?? ''),
    DELIVERABLE.test(joinTokens(titleTokens.slice(1))),
    dueDate,
  ];
  const isClear = titleTokens.every(({ confidence }) => confidence >= MIN_CLEAR_WORD_CONFIDENCE);
  return isCallback || signs.filter(Boolean).length >= (isClear ? 1 : 2);
}

import { refersToEvent, type Call } from '../call.js';
import { MOVE_VERB, type SlotMention } from '../mentions/slotMentions.js';
import { selectTurns, type Clause } from '../text/clauses.js';
import { isContentWord } from '../text/nounPhrases.js';
import { isPastTenseVerb } from '../text/partsOfSpeech.js';
import { compilePhrases, compilePrefixes, compileSuffixes } from '../text/phrases.js';
import { joinTokens } from '../text/tokens.js';
import { isFunctionWord } from '../text/vocabulary.js';
import * as cues from './mentionCues.js';

/**
 * - `proposed`: offered, requested or restated as the time to meet.
 * - `neutral`: named without a sign of why.
 * - `refused`: named as a time that does not suit.
 * - `superseded`: the old time of a change.
 * - `arrival`: the latest time to turn up, as in "drop it off by 8:30".
 * - `ending`: the time at which the appointment ends.
 * - `incidental`: a past event, a deadline, opening hours or small talk.
 * - `deadline`: the due date of a task.
 * - `numeric`: a number that has the form of a time, but that the rules take for something else.
 */
export type MentionRole =
  | 'proposed'
  | 'neutral'
  | 'refused'
  | 'superseded'
  | 'arrival'
  | 'ending'
  | 'incidental'
  | 'deadline'
  | 'numeric';

export interface ClassifiedMention extends SlotMention {
  role: MentionRole;
}

export function isOffered({ role }: ClassifiedMention): boolean {
  return role === 'proposed' || role === 'neutral' || role === 'arrival';
}

interface MentionContext {
  mention: SlotMention;
  previousMention?: SlotMention;
  call: Call;
  /** The clause's text before the mention, from the previous mention on. */
  before: string;
  /** The clause's text after the mention, up to the next one. */
  after: string;
  /** The clause's text before the mention's time; empty without a time. */
  beforeTime: string;
  /** The "I'm away" of "Monday I'm away"; empty unless the mention is a fronted topic. */
  comment: string;
  /** The last question of the previous turn. */
  question: string;
}

const SUBJECT = compilePrefixes('i, we, he, she, they');
const PAST_VERB_SUBJECT = compilePhrases(
  'i, we, you, he, she, they, it, have, has, only, just, who',
);
const FUTURE_MARKER = compilePhrases('tomorrow, next');
const COUNTERFACTUAL = compilePhrases('would have (?:had|\\w+ed|been|come)');
const DESTINATION = compilePhrases('to, till, for');
const DURATION_UNIT = compilePhrases('days?, weeks?, fortnight');
const REMARK_OPENING = compilePrefixes('is, i, we, he, she, they, the, my');
const OWN_ROUTINE = compilePhrases('i am (?:up|out|off|back|done)');
const ORIGIN = compileSuffixes('from');
const AVAILABILITY = compilePhrases('availab\\w+, free');
const TOPIC_OPENING = /^(?:and|but|so|well|oh|no|sorry)?$/;

/** A refusal reaches this many words ahead. */
const NEGATION_SCOPE = 9;

function isPast({ mention: { day, clause }, comment, call }: MentionContext): boolean {
  if (day && day.date < call.start.date) return true;
  const statement = `${clause.text} ${comment}`;
  if (COUNTERFACTUAL.test(statement)) return true;
  if (FUTURE_MARKER.test(statement) || cues.SCHEDULING.test(statement)) return false;
  const hasPastVerb = clause.tokens.some(
    ({ text }, index) =>
      isPastTenseVerb(text) &&
      !isFunctionWord(text) &&
      !cues.PLANNING_VERB.test(text) &&
      PAST_VERB_SUBJECT.test(clause.tokens[index - 1]?.text ?? ''),
  );
  return hasPastVerb || cues.PAST_AUXILIARY.test(statement);
}

/** In "move Friday at 2 to Monday", Friday is the verb's object and so the old time. */
function isSuperseded({ mention, before, after }: MentionContext): boolean {
  if (cues.OLD_TIME_INTRODUCTION.test(before)) return true;
  const isDuration =
    DURATION_UNIT.test(mention.clause.tokens[mention.end - 1]?.text ?? '') && !after;
  if (!MOVE_VERB.test(mention.clause.text) || isDuration) return false;
  const isVerbObject =
    MOVE_VERB.test(before) && !DESTINATION.test(before.split(MOVE_VERB).at(-1) ?? '');
  const isLastInClause = mention.end + after.split(' ').length >= mention.clause.tokens.length;
  const precedesDestination = /(?:^| )to$/.test(after) && !isLastInClause;
  return ORIGIN.test(before) || precedesDestination || (isVerbObject && !mention.time);
}

/** "I've got a class at one" states a conflict; "I've got a slot at one" makes an offer. */
function namesOtherCommitment(text: string): boolean {
  const thing = cues.POSSESSION.exec(text)?.groups?.thing ?? '';
  const [firstWord = ''] = thing.split(' ');
  return (
    isContentWord({ text: firstWord }) && !firstWord.endsWith('ed') && !cues.VACANCY.test(thing)
  );
}

function isRefused({ mention, before, after, comment, call }: MentionContext): boolean {
  if (cues.NEGATION.test(before) || cues.UNSUITABLE.test(after)) return true;
  if (cues.OFFER_INTRODUCTION.test(before) || AVAILABILITY.test(after)) return false;
  const nextWords = after.startsWith('and ') ? '' : after.split(' ').slice(0, 3).join(' ');
  const lastWords = before.split(' ').slice(-NEGATION_SCOPE).join(' ');
  const isScheduled =
    mention.time && call.scheduledEvents.some((event) => refersToEvent(mention, event));
  return (
    [lastWords, comment, nextWords].some((text) => cues.UNAVAILABLE.test(text)) ||
    (!isScheduled && [lastWords, comment].some(namesOtherCommitment))
  );
}

function isBound({ mention, before, beforeTime }: MentionContext): boolean {
  const hasBound = [before, beforeTime].some((text) => cues.BOUND_INTRODUCTION.test(text));
  return hasBound && !MOVE_VERB.test(mention.clause.text);
}

function isEnding({ mention: { day, time }, before, question }: MentionContext): boolean {
  return time !== undefined && !day && (cues.ENDING.test(question) || cues.ENDING.test(before));
}

/** A mention that is nearly the whole clause, as in "Two o'clock?", is itself a proposal. */
function isElliptical({ mention: { day, time, clause }, before, after }: MentionContext): boolean {
  const maxWordCount = time ? (day || clause.isQuestion ? 2 : 1) : 0;
  return !OWN_ROUTINE.test(before) && countContentWords(`${before} ${after}`) <= maxWordCount;
}

function isSuggested({ before, after, comment }: MentionContext): boolean {
  const patterns = [cues.SCHEDULING, cues.SUGGESTION, MOVE_VERB];
  return [before, after, comment].some((text) => patterns.some((pattern) => pattern.test(text)));
}

/** A reply that takes up a proposed day only to say what else it holds: "Friday's our party". */
function isExcuse(context: MentionContext): boolean {
  const { mention, before, after, comment, previousMention } = context;
  const isEcho =
    mention.day?.date === previousMention?.day?.date &&
    mention.clause.turnIndex === (previousMention?.clause.turnIndex ?? NaN) + 1;
  const remark = `${after} ${comment}`.trim();
  const isRemark =
    TOPIC_OPENING.test(before) && REMARK_OPENING.test(remark) && countContentWords(remark) > 0;
  return isEcho && !mention.time && isRemark && !isSuggested(context) && !mention.clause.isQuestion;
}

function countContentWords(text: string): number {
  return text.split(' ').filter((word) => word !== '' && !isFunctionWord(word)).length;
}

function isRecordDate({ mention: { clause } }: MentionContext): boolean {
  return cues.RECORD_DATE.test(clause.text) && !cues.SCHEDULING.test(clause.text);
}

/** The first rule that applies gives the role. */
const ROLE_RULES: [MentionRole, (context: MentionContext) => boolean][] = [
  ['incidental', ({ mention }) => !mention.time && cues.SMALL_TALK.test(mention.clause.text)],
  ['incidental', ({ mention }) => cues.OPENING_HOURS.test(mention.clause.text)],
  ['incidental', isRecordDate],
  ['incidental', ({ before }) => cues.CONTINGENCY.test(before)],
  ['incidental', (context) => cues.FACT_QUESTION.test(context.question) && !isSuggested(context)],
  ['superseded', isSuperseded],
  ['arrival', ({ beforeTime }) => cues.ARRIVAL_INTRODUCTION.test(beforeTime)],
  ['ending', isEnding],
  ['incidental', isBound],
  ['refused', isRefused],
  ['refused', isExcuse],
  ['incidental', isPast],
  ['proposed', isElliptical],
  ['proposed', isSuggested],
];

function findComment(
  mention: SlotMention,
  next: SlotMention | undefined,
  clauses: Clause[],
): string {
  const { clause, day, time } = mention;
  const nextClause = clauses[clause.index + 1];
  const isWholeClause =
    mention.end === clause.tokens.length &&
    TOPIC_OPENING.test(joinTokens(clause.tokens.slice(0, mention.start)));
  const runsOn =
    clause.tokens.at(-1)?.punctuation === '' && nextClause?.sentenceIndex === clause.sentenceIndex;
  const hasOwnTopic = next?.clause === nextClause && Boolean(next?.time ?? (day && next?.day));
  return isWholeClause && runsOn && !(day && time) && !hasOwnTopic && SUBJECT.test(nextClause.text)
    ? nextClause.text
    : '';
}

/** Gives each mention the role that the words around it imply. */
export function classifyMentions(mentions: SlotMention[], call: Call): ClassifiedMention[] {
  return mentions.map((mention, index) => {
    const { clause } = mention;
    const previous = mentions[index - 1];
    const next = mentions[index + 1];
    const getText = (start: number, end?: number) => joinTokens(clause.tokens.slice(start, end));
    const previousTurn = selectTurns(call.clauses, clause, -1, -1);
    const context: MentionContext = {
      mention,
      previousMention: previous,
      call,
      // In "Monday is full Tuesday at two", "is full" belongs to the previous mention.
      before:
        previous?.clause === clause
          ? getText(previous.end, mention.start).replace(cues.UNSUITABLE, '').trim()
          : getText(0, mention.start),
      after: getText(mention.end, next?.clause === clause ? next.start : undefined),
      beforeTime: getText(0, mention.time?.start ?? 0),
      comment: findComment(mention, next, call.clauses),
      question: previousTurn.findLast(({ isQuestion }) => isQuestion)?.text ?? '',
    };
    const [role] = ROLE_RULES.find(([, applies]) => applies(context)) ?? ['neutral'];
    return { role, ...mention };
  });
}

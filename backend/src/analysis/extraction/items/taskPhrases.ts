import type { Clause } from '../text/clauses.js';
import { findRunEnd, isContentWord } from '../text/nounPhrases.js';
import { canBeVerb } from '../text/partsOfSpeech.js';
import {
  compilePhrases,
  compilePrefixes,
  compileSuffixes,
  createWordSet,
  type Span,
} from '../text/phrases.js';
import { joinTokens, type Token } from '../text/tokens.js';
import { DETERMINERS, HONORIFIC, isFunctionWord, TASK_VERBS } from '../text/vocabulary.js';

export type TaskForce = 'promise' | 'offer' | 'request' | 'imperative';

/** A verb phrase that someone undertakes or is asked to do. `start` is the verb's index. */
export interface TaskPhrase extends Span {
  clause: Clause;
  force: TaskForce;
}

const ADVERBS = `(?: (?:just|also|definitely|then|please|quickly|probably|certainly|still|really|maybe|possibly|kindly|personally|go and|go ahead and|try and|try to|make sure to|be sure to|be able to|go|now|first|all))*`;

function compileLeadIns(phraseList: string): RegExp {
  return compileSuffixes(`(?:${phraseList.trim().split(/,\s+/).join('|')})${ADVERBS}`);
}

/** The words that directly precede the verb of a task. */
const LEAD_INS: [TaskForce, RegExp][] = [
  [
    'promise',
    compileLeadIns(`
      (?:i|we) (?:will|shall), (?:i|we) (?:am|are) going to, (?:i|we) promise to, (?:i|we) will (?:have|need) to,
      (?:i|we) (?:will|can) (?:get|have|ask) (?:\\w+ ){1,2}to, will make sure (?:i|we), (?:i|we) (?:had|would) better, (?:i|we) must,
      remind me to, note to self
    `),
  ],
  [
    'request',
    compileLeadIns(`
      (?:can|could|would|will) you, would you mind, (?<!yes )please, (?:if|chance|think) you (?:can|could|would), (?:need|want|like|ask) you to,
      you (?:\\w+ )?(?:need|have|want|have got) to, you (?:should|must), (?:do not forget|remember|make sure|be sure) to, make sure (?:that )?you, are you able to
    `),
  ],
  [
    'offer',
    compileLeadIns(`
      (?:i|we) (?:can|could|should), let me, (?:shall|can|should) i, (?:i|we) (?:\\w+ )?(?:need|have|have got|got) to, (?:want|like) me to, (?:happy|glad) to, ^need to, why do not i, ^will
    `),
  ],
];

/** Verbs of state, speech, perception and attendance, which never name a task. */
const NON_TASK_VERBS = createWordSet(`
  be see need want like love think know say hear hope wait hold try go come meet help assist keep stay
  miss spell repeat speak talk start begin use feel mean bet admit guess believe imagine understand
  live survive manage pass consider remember forget enjoy appreciate receive notice show explain
  suggest recommend offer fit squeeze pencil arrive stop swing head visit join connect continue sit
  stand expect watch lose end note search categorize summarize describe provide thank scratch skip
`);

/** Idioms, and actions that are completed within the call. */
const NON_TASK_PHRASE = compilePrefixes(`
  (?:book|put|pop|get|have|slot|mark|write|set|sign|take|pick|move|schedule|add|leave|bring|find|check|fix) (?:you|me|us|him|her)(?! (?:an?|the|some|your|my|those|that|\\d+) )(?: .*)?,
  (?:get|find|book|give|offer) (?:you|me|us|him|her) (?:an?|the|some) (?:\\w+ )?(?:appointment|table|slot|time|discount|minute|second|moment|hand|hint|idea|reservation),
  (?:book|schedule|make|set up|arrange|reserve|confirm|cancel|move|change|get|take|put|find|check|need|do|finish|complete|update|switch) (?:\\S+ ){0,3}(?:appointments?|booking|reservation|table|slot|visit|viewing|showing|time|date|following),
  (?:get|take|have|give|grab|confirm|check|verify|ask|leave|put|read|tell|find) (?:me |us )?(?:\\S+ ){0,2}(?:name|number|postcode|address|date of birth|spelling|message|question|email$),
  (?:check|look at|look in|grab|get|pull up|open|bring up|find|look up) (?:the|my|our|your|his|her|a) (?:\\w+ )?(?:diary|calendar|book|schedule|system|availability|pen|screen|record|account|file|details),
  (?:have|take) a (?:\\w+ )?(?:look|seat|think|moment|minute|second|note|day|one|weekend|chat|word$), take (?:care|it|that|the (?:\\w+ )?one|your time),
  make (?:it|that|sure|do|sense|a note|a start), get (?:there|here|in|going|started|to|it$|that$|through|home|away|on|by|out|off|lost|well), have (?:to|been|you),
  look (?:forward|after|like|out|for|good), work (?!out|up)\\w+, give (?:it|that) a (?:go|try|shot|miss), call it, run (?:late|through|over|to), put (?:it|that|this) (?:down|in$|as),
  let (?!(?:\\w+ ){1,2}know)\\w+, tell (?:you|me|us), ask (?:you|what|who|why|how|when|where|if|for), leave (?:it|that)(?: .*)?$, do (?:that|it|you|my|our|this|not), turn up, move (?:in|out|it|that|to|on), pay (?:attention|cash|on the day|when|by card)
`);

/** Verbs that need no object to be a task, and the phrases that mean "call back". */
export const CALLBACK = compilePrefixes(`
  (?:call|ring|phone|text|try) (?:you|me|us)(?: back)?, (?:call|ring|phone) back, give (?:you|me|us) a (?:\\w+ )?(?:call|ring|bell|buzz|shout),
  get back to (?:you|me|us), follow up(?: with you)?$, check (?:in|back)(?: with you)?, touch base, let (?:you|me|us) know
`);

const HYPOTHESIS = compilePrefixes(`
  (?:(?:and|but|so|or) )?(?:if(?! you (?:can|could|would) )|unless|when|otherwise|in case|whether|maybe)
`);
const HABIT = compilePhrases(
  'always, usually, normally, never, sometimes, every (?:day|week|month|time), any ?time, one day, someday',
);

/** Verbs too vague to be a task unless someone promises or requests them. */
const LIGHT_VERBS = createWordSet(`
  get take make put set run leave add move turn switch work look find open close top list record charge
  pull read price quote credit deposit message text phone ring water clear clean empty label file
`);

const IMPERATIVE_OBJECT = compilePrefixes(
  `(?:up |off |out |over |in |back )?(?:the|a|an|my|your|our|his|her|their|some|those|these|me|us|him|them|${HONORIFIC})`,
);

function isImperativePosition(tokens: Token[], index: number): boolean {
  const precedingTokens = tokens.slice(0, index);
  const isAfterComma = /[,:]/.test(tokens[index - 1]?.punctuation ?? '');
  return (
    isAfterComma ||
    precedingTokens.every(({ text }) =>
      /^(?:and|so|then|just|also|oh|okay|yes|now|first|well|right|but)$/.test(text),
    )
  );
}

function isImperative(clause: Clause, index: number): boolean {
  const { tokens } = clause;
  const verb = tokens[index]?.text ?? '';
  if (!TASK_VERBS.has(verb) || !isImperativePosition(tokens, index) || tokens[index]?.punctuation)
    return false;
  const objectText = joinTokens(tokens.slice(index + 1));
  if (IMPERATIVE_OBJECT.test(objectText))
    return !clause.isQuestion || /(?:would|will|could|can) you$/.test(clause.text);
  const objectEnd = findRunEnd(tokens, index + 1);
  const hasDeadline = /^(?:by|before|today|tomorrow|tonight|on \w+day|about)\b/.test(
    joinTokens(tokens.slice(objectEnd)),
  );
  const isNounPhrase = /\b(?:is|are|was|were)\b/.test(objectText);
  return (
    objectEnd > index + 1 &&
    !isNounPhrase &&
    (hasDeadline ||
      (!LIGHT_VERBS.has(verb) &&
        index === 0 &&
        objectEnd === tokens.length &&
        /^(?:buy|order|send|print|pay|call|email|sign|renew)$/.test(verb)))
  );
}

function isTaskVerb(tokens: Token[], index: number, force: TaskForce): boolean {
  const verb = tokens[index]?.text ?? '';
  if (TASK_VERBS.has(verb) || CALLBACK.test(joinTokens(tokens.slice(index)))) return true;
  if (force === 'offer' || NON_TASK_VERBS.has(verb)) return false;
  const next = tokens[index + 1];
  const hasObject =
    next !== undefined &&
    (DETERMINERS.has(next.text) || /^(?:you|me|us|it|them|up|out|over|off)$/.test(next.text));
  if (verb === 'have' || verb === 'do')
    return (
      force === 'promise' &&
      hasObject &&
      (verb === 'do' ||
        /(?:\w+ed|ready|to you|back|over|sent|done|out|drawn)\b/.test(
          joinTokens(tokens.slice(index + 2)),
        ))
    );
  return (
    !isFunctionWord(verb) &&
    (hasObject || (canBeVerb(verb) && next !== undefined && isContentWord(next)))
  );
}

function findForce(clause: Clause, index: number, previous?: TaskPhrase): TaskForce | undefined {
  const precedingText = joinTokens(clause.tokens.slice(Math.max(index - 9, 0), index));
  const [force] = LEAD_INS.find(([, pattern]) => pattern.test(precedingText)) ?? [];
  if (force) return force;
  const isConjoined = /(?:^| )(?:and|then)$/.test(precedingText) && previous !== undefined;
  const objectText = joinTokens(clause.tokens.slice(index + 1, index + 3));
  if (isConjoined && (IMPERATIVE_OBJECT.test(objectText) || /^(?:it|you)\b/.test(objectText)))
    return previous.force;
  return isImperative(clause, index) ? 'imperative' : undefined;
}

/** Finds the promises, offers, requests and imperatives of `clause`, in order. */
export function findTaskPhrases(clause: Clause): TaskPhrase[] {
  if (HYPOTHESIS.test(clause.text) || HABIT.test(clause.text)) return [];
  const phrases: TaskPhrase[] = [];
  clause.tokens.forEach((_, index) => {
    const previous = phrases.at(-1);
    const force = findForce(clause, index, previous);
    if (!force || !isTaskVerb(clause.tokens, index, force)) return;
    if (previous) previous.end = index;
    phrases.push({ clause, force, start: index, end: clause.tokens.length });
  });
  return phrases.filter(({ start, end }) => {
    const text = joinTokens(clause.tokens.slice(start, end));
    return CALLBACK.test(text) || !NON_TASK_PHRASE.test(text);
  });
}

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
import { DETERMINERS, HONORIFIC, isFunctionWord, ERRAND_VERBS } from '../text/vocabulary.js';

import { DELIVERABLE } from './antecedents.js';

export type TaskForce = 'promise' | 'offer' | 'obligation' | 'request' | 'imperative';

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
      (?<!do |did |if )you (?:\\w+ )?(?:need|have|have got) to, you (?:might|may) want to, you (?:should|must), (?:do not forget|remember|make sure|be sure) to, make sure (?:that )?you, are you able to, ^do, (?:would|will) (?:you )?be able to, you will (?:need|want|have) to
    `),
  ],
  [
    'offer',
    compileLeadIns(`
      (?:i|we) (?:can|could), let me, (?:shall|can|should|will) i, (?:want|like) (?:me|us) to, (?:happy|glad) to, why do not i, ^will
    `),
  ],
  [
    'obligation',
    compileLeadIns(`
      (?:i|we) (?:\\w+ )?(?:need|have|have got|have still got|got) to, (?:i|we) should, ^(?:need|got|have) to, ^must
    `),
  ],
];

/** Verbs of state, speech, perception and attendance, which never name a task. */
const NON_TASK_VERBS = createWordSet(`
  be see need want like love think know say hear hope wait hold try go come meet help assist keep stay
  miss spell repeat start begin use feel mean bet admit guess believe imagine understand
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
  make (?:it|that|sure|do|sense|a note|a start), get (?:there|here|in|going|started|to|through|home|away|on|by|out|off|lost|well), have (?:to|been|you),
  look (?:forward|after|like|out|for|good), work (?!out|up)\\w+, give (?:it|that) a (?:go|try|shot|miss), call it, run (?:late|through|over|to), put (?:it|that|this) (?:down|in$|as),
  (?:speak|talk)(?! (?:to|with) (?!you|ya|me|us|some))(?: .*)?, (?:grab|get|have|do) (?:an? |some )?(?:coffee|lunch|dinner|drinks?|breakfast|bite|beer), knock, (?:drop|pick|take|get|collect) (?:up |off )?(?:the|my) (?:kids|children|son|daughter), (?:get|grab|catch) (?:a|the) (?:ride|lift|bus|train|cab|taxi), (?:take|do|pay|get) \\S*\\d\\S*(?: hundred| thousand| dollars| pounds)?$, sort (?:through|it out together), let (?!(?:\\w+ ){1,2}know)\\w+, tell (?:you|me|us), ask (?:you|what|who|why|how|when|where|if|for), leave (?:it|that)(?: .*)?$, do (?:you|me|my|our|not|\\w+day|\\d\\S*|one|half|quarter|the \\d\\w+), turn up, move (?:in|out|it|that|to|on), pay (?:attention|cash|on the day|when|by card)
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

/** Verbs that name a task only in some uses, and so need a promise, a request or a deadline. */
const LIGHT_VERBS = createWordSet(`
  get take make put set run leave add move turn switch work look find open close top list record charge
  pull read price quote credit deposit message water clear clean empty label file grab check confirm book
  reserve schedule cancel sort issue raise process follow draw copy bill lock compare do have tell pop
`);

/** Verbs that need no article before their object in a dictated list: "buy milk". */
const LIST_VERBS = createWordSet(
  'buy order send print pay call email ring phone text sign renew chase',
);

const IMPERATIVE_OBJECT = compilePrefixes(
  `(?:up |off |out |over |in |back |through )?(?:\\d+|more|the|a|an|my|your|our|his|her|their|some|those|these|me|us|him|them|${HONORIFIC})`,
);

const IMPERATIVE_INTRODUCTION = compileSuffixes(
  '^(?:(?:and|so|then|just|also|oh|okay|yes|now|first|well|right|but|great|perfect) ?)*, favou?r and',
);
const DEADLINE_OPENING = compilePhrases(
  'by, before, today, tomorrow, tonight, on \\w+day, this (?:morning|afternoon|evening)',
);
const TAG_QUESTION = compileSuffixes('(?:would|will|could|can) you, okay, yes, please, all right');

function isImperative(clause: Clause, index: number): boolean {
  const { tokens } = clause;
  const verb = tokens[index];
  const precedingText = joinTokens(tokens.slice(0, index));
  const isAfterPause =
    /[,:]/.test(tokens[index - 1]?.punctuation ?? '') ||
    (/^(?:and|then|just)$/.test(tokens[index - 1]?.text ?? '') &&
      /[,:]/.test(tokens[index - 2]?.punctuation ?? ''));
  if (
    !verb ||
    verb.punctuation ||
    !(index === 0 || isAfterPause || IMPERATIVE_INTRODUCTION.test(precedingText))
  )
    return false;
  if (clause.isQuestion && !TAG_QUESTION.test(clause.text)) return false;

  const objectText = joinTokens(tokens.slice(index + 1));
  const hasDeadline = DEADLINE_OPENING.test(objectText);
  if (!ERRAND_VERBS.has(verb.text)) {
    return (
      LIGHT_VERBS.has(verb.text) &&
      !/^(?:do|have)$/.test(verb.text) &&
      IMPERATIVE_OBJECT.test(objectText) &&
      (hasDeadline || /^(?:book|check|confirm|cancel|grab|tell)$/.test(verb.text))
    );
  }
  if (IMPERATIVE_OBJECT.test(objectText) || /^(?:it|that) /.test(objectText)) return true;
  const hasBareObject =
    findRunEnd(tokens, index + 1) > index + 1 && !/\b(?:is|are|was|were)\b/.test(objectText);
  return hasBareObject && (hasDeadline || LIST_VERBS.has(verb.text) || / about /.test(objectText));
}

const DELIVERY = compilePhrases(
  '^\\w+ (?:you|me|us) (?:an?|the|some|your), to you, for you, (?:over|across|out|sent|done|ready|\\w+ed)(?: .*)?$',
);

function isTaskVerb(tokens: Token[], index: number, force: TaskForce): boolean {
  const [verb, next] = tokens.slice(index);
  const phraseText = joinTokens(tokens.slice(index));
  if (!verb || NON_TASK_VERBS.has(verb.text)) return false;
  if (ERRAND_VERBS.has(verb.text) || CALLBACK.test(phraseText)) return true;
  if (!next) return false;
  const isScheduling = /^(?:book|schedule|reserve|cancel|move|change|push|make)$/.test(verb.text);
  const hasDeadline = DEADLINE_OPENING.test(phraseText);
  if (force === 'obligation') return LIGHT_VERBS.has(verb.text) && !isScheduling && hasDeadline;
  if (force === 'offer')
    return (
      LIGHT_VERBS.has(verb.text) &&
      !isScheduling &&
      /^(?:get|have|put|pop|run|pull|draw|work|take|look|check|find)$/.test(verb.text) &&
      (DELIVERY.test(phraseText) ||
        (hasDeadline &&
          !/^(?:get|have|take|look|put|pop) (?:it|that|you|at|a look)/.test(phraseText)))
    );
  if (verb.text === 'have')
    return force === 'promise' && (DELIVERY.test(phraseText) || tokens[index - 2]?.text === 'you');
  const hasObject =
    DETERMINERS.has(next.text) ||
    /^(?:you|me|us|it|them|up|out|over|off|to|with|into)$/.test(next.text);
  if (verb.text === 'do') return force === 'promise' && hasObject;
  return (
    LIGHT_VERBS.has(verb.text) ||
    (!isFunctionWord(verb.text) && (hasObject || (canBeVerb(verb.text) && isContentWord(next))))
  );
}

function findForce(clause: Clause, index: number, previous?: TaskPhrase): TaskForce | undefined {
  const precedingText = joinTokens(clause.tokens.slice(Math.max(index - 9, 0), index));
  const [force] = LEAD_INS.find(([, pattern]) => pattern.test(precedingText)) ?? [];
  if (force) return force;
  if (
    /(?:^| )you will$/.test(precedingText) &&
    /^have (?:it|them|that|the|an?) /.test(joinTokens(clause.tokens.slice(index)))
  )
    return 'promise';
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
  return phrases.filter(({ force, start, end }) => {
    const text = joinTokens(clause.tokens.slice(start, end));
    if (force !== 'promise' && text.startsWith('look at ') && !DELIVERABLE.test(text)) return false;
    return CALLBACK.test(text) || !NON_TASK_PHRASE.test(text);
  });
}

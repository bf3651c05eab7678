import type { Clause } from '../text/clauses.js';
import { isContentWord, isPlural } from '../text/nounPhrases.js';
import { canBeNoun, canBeVerb, findBaseVerb } from '../text/partsOfSpeech.js';
import { compilePhrases, compilePrefixes } from '../text/phrases.js';
import { joinTokens, replaceText, type Token } from '../text/tokens.js';
import { DETERMINERS, ERRAND_VERBS, isFunctionWord, OWNERS } from '../text/vocabulary.js';
import type { TaskForce, TaskPhrase } from './task.js';
import { findForce } from './taskForces.js';
import { findTaskStatement, readCausative } from './taskStatements.js';
import {
  CALLBACK,
  DEADLINE,
  DELIVERABLE,
  isListedVerb,
  LIGHT_VERBS,
  NON_TASK_PHRASE,
  NON_TASK_VERBS,
  SCHEDULING_VERBS,
} from './taskVocabulary.js';

const HYPOTHESIS = compilePrefixes(
  '(?:(?:and|but|so|or) )?(?:if(?! you (?:can|could|would|(?:get|have) a|send|email|text) )|unless|otherwise|in case|whether|maybe)',
);
const HABIT = compilePhrases(`
  always, usually, normally, never, sometimes, every (?:day|week|month|time), any ?time, one day,
  someday, these days
`);

/** Marks a light verb's phrase as handing something over: "get you a quote", "have it done". */
const HANDOVER = compilePhrases(
  '^\\w+ (?:you|me|us) \\w+, (?:to|for) (?:you|him|her|them), in by, over, across, out, sent, done, ready, \\w+ed',
);
const HANDOVER_VERB = compilePrefixes(
  'get, have, put, pop, run, pull, draw, work, take, look, check, find',
);

/** As requests, these are usually answered within the call. */
const VAGUE_REQUEST = compilePrefixes(
  'look, confirm, give, make, find, check, get(?! (?:me|us|some|an?)), change, set, tell me, take',
);

const REVIEW = compilePrefixes('go (?:through|over) (?:the|your|my|our), have a look at');

/** An obligation with these verbs is an excuse: "I have to pick up the kids". */
const EXCUSE_VERB = compilePrefixes('pick, drop, collect, finish, feed, fix');

function hasObject([verb, next]: Token[]): boolean {
  if (!verb || !next) return false;
  const isClosedClassObject = /^(?:you|me|us|it|them|up|out|over|off|to|with|into|through)$/.test(
    next.text,
  );
  return (
    DETERMINERS.has(next.text) ||
    isClosedClassObject ||
    (canBeVerb(verb.text) && isContentWord(next))
  );
}

/** True for "have it with you" and "have a quote by Friday". */
function isDelivery(text: string): boolean {
  return HANDOVER.test(text) || (DELIVERABLE.test(text) && DEADLINE.test(text));
}

/** "Have" and "do" name a task only in "have it with you" and "do the forms". */
function isGeneralVerbTask({ tokens, force }: TaskPhrase): boolean {
  const [verb, next] = tokens;
  const text = joinTokens(tokens);
  if (verb?.text === 'have')
    return (force === 'promise' || force === 'offer') && (isDelivery(text) || REVIEW.test(text));
  const hasNounPhrase = next !== undefined && !isContentWord(next) && hasObject(tokens);
  return hasNounPhrase && (force === 'promise' || (force !== 'imperative' && DEADLINE.test(text)));
}

/** The weaker the force, the more clearly the verb has to name a task. */
function canNameTask(phrase: TaskPhrase): boolean {
  const { clause, start, tokens, force } = phrase;
  const verb = tokens[0]?.text ?? '';
  const text = joinTokens(tokens);
  if (CALLBACK.test(text)) return true;
  const spokenText = joinTokens(clause.tokens.slice(start));
  if (NON_TASK_PHRASE.test(spokenText) || NON_TASK_PHRASE.test(text)) return false;
  if (NON_TASK_VERBS.has(verb) && !REVIEW.test(text)) return false;
  if (force === 'obligation' && EXCUSE_VERB.test(text)) return DELIVERABLE.test(text);
  if (ERRAND_VERBS.has(verb)) return true;
  if (verb === 'have' || verb === 'do') return isGeneralVerbTask(phrase);
  if (!LIGHT_VERBS.has(verb) && (isFunctionWord(verb) || !hasObject(tokens))) return false;

  switch (force) {
    case 'promise':
      return true;
    case 'request':
    case 'imperative':
      return !VAGUE_REQUEST.test(text) || DEADLINE.test(text) || DELIVERABLE.test(text);
    case 'offer':
      return HANDOVER_VERB.test(text) && (HANDOVER.test(text) || DELIVERABLE.test(text));
    case 'obligation':
      return !SCHEDULING_VERBS.has(verb);
  }
}

/** Puts the action first in its base form: "sending it" and "get it sent" become "send it". */
function normalizeVerb([verb, ...rest]: Token[]): Token[] {
  if (!verb) return [];
  const causative = /^(?:get|have)$/.test(verb.text) ? readCausative(rest) : undefined;
  if (causative) return causative;
  if (!verb.text.endsWith('ing') || ERRAND_VERBS.has(verb.text)) return [verb, ...rest];
  return [replaceText(verb, findBaseVerb(verb.text) ?? 'be'), ...rest];
}

/** Rules out most tokens before the slower search for a lead-in. */
function canBeTaskVerb({ text }: Token, previous: Token | undefined): boolean {
  const followsDeterminer =
    previous?.punctuation === '' &&
    (OWNERS.has(previous.text) || /^(?:the|an?)$/.test(previous.text));
  if (followsDeterminer || isPlural(text)) return false;
  // A word that the lexicon lacks can be any part of speech.
  return isListedVerb(text) || (isContentWord({ text }) && canBeNoun(text));
}

function createPhrase(clause: Clause, force: TaskForce, start: number, end: number): TaskPhrase {
  return { clause, force, start, end, tokens: normalizeVerb(clause.tokens.slice(start, end)) };
}

/** Finds the promises, offers, requests and imperatives of `clause`, in order. */
export function findTaskPhrases(clause: Clause): TaskPhrase[] {
  if (clause.tokens.length < 2 || HYPOTHESIS.test(clause.text) || HABIT.test(clause.text))
    return [];
  const { tokens } = clause;
  const candidates: TaskPhrase[] = [];
  tokens.forEach((verb, start) => {
    const force =
      canBeTaskVerb(verb, tokens[start - 1]) && findForce(clause, start, candidates.at(-1)?.force);
    if (force) candidates.push(createPhrase(clause, force, start, tokens.length));
  });
  const phrases = candidates
    .filter(canNameTask)
    .map(({ force, start, end }, index, all) =>
      createPhrase(clause, force, start, all[index + 1]?.start ?? end),
    );
  const statement = phrases.length === 0 ? findTaskStatement(clause) : undefined;
  return statement ? [statement] : phrases;
}

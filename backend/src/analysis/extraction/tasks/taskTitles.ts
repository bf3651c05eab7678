import { getShortName } from '../call.js';
import type { Clause } from '../text/clauses.js';
import { findNominalEnd, isContentWord, isPlural, isPossessive } from '../text/nounPhrases.js';
import { isKnownWord } from '../text/partsOfSpeech.js';
import { compilePhrases, compilePrefixes, createWordSet } from '../text/phrases.js';
import { capitalize, formatTokens } from '../text/spelling.js';
import { joinTokens, replaceText, type Token } from '../text/tokens.js';
import {
  AUXILIARIES,
  CONJUNCTIONS,
  DETERMINERS,
  DISCOURSE_WORDS,
  isCalendarWord,
  MONTHS,
  PREPOSITIONS,
  RELATIONS,
} from '../text/vocabulary.js';
import { DELIVERABLE, NON_TASK_VERBS, TRANSFER_VERBS } from './taskVocabulary.js';

const MAX_TITLE_WORDS = 10;

const PARTICIPANTS = createWordSet('you me us ya');
const DEICTIC_DETERMINERS = createWordSet('my your our that those these this the');
const VERB_COMPLEMENTS = createWordSet('first together last whether which');
const PARTICLES = createWordSet('up off out back down');

/** Phrases that end the object of a task: recipients, deadlines and asides. */
const OBJECT_END = compilePrefixes(`
  (?:over |across |through |out |back |round )?(?:to|for|with|from) (?:you|me|us|ya|both|yourself|everyone),
  (?:in )?with (?:him|her|them), (?:over|across|through|round)$, along, ready, directly, ahead,
  early, online, yourself, myself, in writing, at the moment, by, before, till, within, after,
  as soon, first thing, right (?:now|away),
  no later, end of, in advance, at once, in the (?:morning|afternoon|evening|meantime|next),
  in a (?:bit|minute|moment|few|sec), (?:next|this) time, at (?:some point|the same time),
  at (?:your|the) (?:earliest|latest), (?:on|over|at) the weekend, on (?:the|my|your) (?:way|day),
  (?:this|that) (?:morning|afternoon|evening|week\\w*|month), you, i, we, he, she, they,
  (?:that|which) (?:you|i|we|is|was)
`);

/** With these, "get" and "have" mean "send". */
const DELIVERY = compilePhrases(`
  ^(?:get|give|drop) (?:you|me|us)(?! from), ^(?:get|have) .*(?:to (?:you|me|us|him|her)|with you|over|across)
`);

const DISPATCH = compilePrefixes('get .+ out(?! of)');

/** Informal verb phrases, as the user would write them on a list. */
const REWORDINGS: [RegExp, string][] = [
  [/^(?:flick|shoot|ping|fire)\b(?: over| through| across| off)?/, 'send'],
  [/^(?:put|pop|stick|get|drop) (.+) in (?:the|an) (post|mail|email)$/, '$2 $1'],
  [/^send (.+) out$/, 'send $1'],
  [/^let know\b/, 'confirm'],
  [/^get on ?to\b/, 'contact'],
  [/^give (.+?) a (?:call|ring|bell|buzz)\b/, 'call $1'],
  [/^(refund|invoice)(?: it| that| them)?\s*$/, 'send the $1'],
  [/^have (.+?)(?: in| ready)?$(?<!look at.*)/, 'prepare $1'],
  [/^(?:let have|send (?:over|through|across))\b/, 'send'],
  [/^(email|text|forward) (?:over|through|across)\b/, '$1'],
];

/** True for the "sellers" of "send the sellers an extension". */
function isRecipient(tokens: Token[], index: number): boolean {
  const word = tokens[index]?.text ?? '';
  return index <= 2 && TRANSFER_VERBS.has(tokens[0]?.text ?? '') && !DELIVERABLE.test(word);
}

/** Without punctuation, a determiner or a verb after the object's noun starts another sentence. */
function startsNewPhrase(tokens: Token[], index: number): boolean {
  const [previous, token] = [tokens[index - 1], tokens[index]];
  if (!previous || !token) return false;
  if (/^(?:it|that|those|both)$/.test(previous.text) && index === 2)
    return DETERMINERS.has(token.text) || token.text === 'same';
  if (index < 3 || !isContentWord(previous)) return false;
  if (tokens[index - 2]?.text === 'to' || tokens[index - 2]?.text === 'and') return false;
  if (DETERMINERS.has(token.text) || token.text === 'same') return !isRecipient(tokens, index - 1);
  return (
    isContentWord(token) &&
    (isPlural(previous.text)
      ? isKnownWord(token.text) && !DELIVERABLE.test(token.text)
      : token.text.endsWith('ing')) &&
    findNominalEnd(tokens, index - 1) === index
  );
}

/** True for a word that would end the object, but here modifies it: "the March invoice". */
function isModifier(tokens: Token[], index: number): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (!previous || !token) return false;
  if (MONTHS.includes(token.text)) return !PREPOSITIONS.has(previous.text);
  if (!next) return false;
  if (index === 1 && VERB_COMPLEMENTS.has(token.text)) return true;
  if (/^(?:next|last)$/.test(token.text) && isPossessive(next)) return true;
  return DETERMINERS.has(previous.text) && (isContentWord(next) || token.text === 'last');
}

/** True when the word after "and" or "or" continues the object, and starts no other action. */
function continuesList(next: Token | undefined): boolean {
  if (!next || NON_TASK_VERBS.has(next.text) || /^(?:ask|let)$/.test(next.text)) return false;
  return isContentWord(next) || DETERMINERS.has(next.text) || MONTHS.includes(next.text);
}

function endsObject(tokens: Token[], index: number): boolean {
  const [previous, token, next] = tokens.slice(index - 1);
  if (!previous || !token || previous.punctuation === '-') return false;
  if (/[,:—–]/.test(previous.punctuation) || startsNewPhrase(tokens, index)) return true;
  if (token.text === 'and' || token.text === 'or') return !continuesList(next);
  const isLetComplement = tokens[0]?.text === 'let' && /^(?:know|have)$/.test(token.text);
  if (isLetComplement || isModifier(tokens, index)) return false;
  const isClosedClass = [AUXILIARIES, CONJUNCTIONS, DISCOURSE_WORDS].some((words) =>
    words.has(token.text),
  );
  return (
    isClosedClass || isCalendarWord(token.text) || OBJECT_END.test(joinTokens(tokens.slice(index)))
  );
}

function findObjectEnd(tokens: Token[]): number {
  const stopIndex = tokens.findIndex((_, index) => index > 0 && endsObject(tokens, index));
  const end = stopIndex < 0 ? tokens.length : stopIndex;
  if (end <= MAX_TITLE_WORDS) return end;
  const lastBreak = tokens
    .slice(0, MAX_TITLE_WORDS + 1)
    .findLastIndex(({ text }) => PREPOSITIONS.has(text) || text === 'and');
  return lastBreak > 2 ? lastBreak : MAX_TITLE_WORDS;
}

function dropDanglingWords(tokens: Token[]): Token[] {
  const lastIndex = tokens.findLastIndex(({ text }, index) => {
    const isPronounObject = index === 1 && DETERMINERS.has(text);
    const isParticle =
      PARTICLES.has(text) ||
      (text === 'in' && /^(?:put|fill|hand|turn)$/.test(tokens[0]?.text ?? ''));
    return (
      isPronounObject ||
      isParticle ||
      !(PREPOSITIONS.has(text) || DETERMINERS.has(text) || text === 'and')
    );
  });
  return tokens.slice(0, lastIndex + 1);
}

/** Transcripts have no speaker labels, so "my" and "your" both become "the". */
function neutralizeDeterminer(token: Token, index: number, tokens: Token[]): Token {
  const next = tokens[index + 1];
  if (
    !DETERMINERS.has(token.text) ||
    !next ||
    PREPOSITIONS.has(next.text) ||
    next.text === 'own' ||
    RELATIONS.has(next.text.replace(/'s$/, ''))
  )
    return token;
  return replaceText(token, DEICTIC_DETERMINERS.has(token.text) ? 'the' : token.text);
}

/** Returns the verb and object of a task phrase, without its recipient, deadline and asides. */
export function selectTitleTokens(phraseTokens: Token[]): Token[] {
  // A stutter repeats a word: "the, the contract".
  const [verb, ...complement] = phraseTokens.filter(
    (token, index) => token.text !== phraseTokens[index + 1]?.text,
  );
  if (!verb) return [];
  const text = joinTokens(phraseTokens);
  const isDelivery = DELIVERY.test(text) || (DISPATCH.test(text) && DELIVERABLE.test(text));
  const tokens = [
    isDelivery ? replaceText(verb, 'send') : verb,
    ...complement.slice(PARTICIPANTS.has(complement[0]?.text ?? '') ? 1 : 0),
  ];
  return dropDanglingWords(tokens.slice(0, findObjectEnd(tokens))).map(neutralizeDeterminer);
}

export function formatTaskTitle([verb, ...object]: Token[]): string {
  const text = `${verb?.text} ${formatTokens(object)}`;
  return capitalize(REWORDINGS.reduce((title, rule) => title.replace(...rule), text));
}

const PHONE_CALL = compilePhrases('call, ring, phone, bell, buzz');

/** Titles a promise or request to get in touch again. */
export function formatCallbackTitle({ text }: Clause, contactName: string | null): string {
  const name = contactName && getShortName(contactName);
  if (PHONE_CALL.test(text)) return name ? `Call ${name} back` : 'Call back';
  return name ? `Follow up with ${name}` : 'Follow up';
}

import type { Clause } from '../extraction/text/clauses.js';
import { isContentWord } from '../extraction/text/nounPhrases.js';
import { canBeNoun, canBeVerb } from '../extraction/text/partsOfSpeech.js';
import { compilePhrases, findMatches } from '../extraction/text/phrases.js';
import type { Token } from '../extraction/text/tokens.js';
import {
  AUXILIARIES,
  CONJUNCTIONS,
  DETERMINERS,
  PREPOSITIONS,
} from '../extraction/text/vocabulary.js';
import { canEndSentence } from './relativeDays.js';

/** The ways in which people say why they called. */
export const REASON = compilePhrases(`
  (?:i am|we are) (?:just )?(?:\\w+ing|\\w+ed|after),
  (?:i|we) (?:just |also )?(?:need|want|wanted|would like|was hoping|was wondering|wondered),
  (?:can|could) (?:i|we) (?:book|order|get|have), do you (?:\\w+ )?(?:do|take|sell|fix),
  you (?:asked|were asking|rang|called|messaged me|left a message) about, you are (?:just )?due,
  (?:i|we) (?:have got (?:an?|some)|(?:have )?just \\w+|have (?:put|lost|seen|had|\\w+ed)),
  (?:my|our|your|his|her|the) (?:(?!(?:the|and|my|your|name|you|i|we|other|which) )[a-z]+ ){1,3}?(?:is|are|has|have|keeps?|will not|needs|\\w+[^e]ed)
`);

const MAX_WORDS = 16;

const SENTENCE_OPENING =
  /^(?:yes|no|okay|oh|well|right|sure|please|thanks|sorry|great|hi|hello|actually)$/;
const VERB_INTRODUCTION = /^(?:to|and|i|we|you|just)$/;
const RUN_ON_WORD =
  /^(?:you|he|she|they|what|how|where|who|came|went|says?|said|keeps?|needs|wants)$/;

/** Without punctuation, an interjection or a determiner after a noun begins another sentence. */
function startsSentence(tokens: Token[], index: number): boolean {
  const [before, previous, token] = [tokens[index - 2], tokens[index - 1], tokens[index]];
  if (!previous || !token || !isContentWord(previous)) return false;
  if (SENTENCE_OPENING.test(token.text)) return true;
  const isVerb =
    VERB_INTRODUCTION.test(before?.text ?? '') ||
    AUXILIARIES.has(before?.text ?? '') ||
    previous.text.endsWith('ing');
  return DETERMINERS.has(token.text) && !isVerb && canBeNoun(previous.text);
}

/** True for the "the library has reopened" of "I wonder whether the library has reopened". */
function isEmbedded(first: Token | undefined, previous: Token | undefined): boolean {
  const word = previous?.text ?? 'and';
  if (/^(?:and|but|so)$/.test(word)) return false;
  const isObject = (canBeVerb(word) || word.endsWith('ing')) && DETERMINERS.has(first?.text ?? '');
  return isObject || [AUXILIARIES, PREPOSITIONS, CONJUNCTIONS].some((words) => words.has(word));
}

/** True when `rest`, the words after the reason's opening, end the sentence and start no other. */
function isSinglePredicate(rest: Token[]): boolean {
  const last = rest.at(-1);
  const runsOn = rest.slice(1).some(({ text }) => AUXILIARIES.has(text) || RUN_ON_WORD.test(text));
  const isQuestion = rest[0]?.text === 'it' || rest[0]?.text === 'you';
  return last !== undefined && canEndSentence(last) && !runsOn && !isQuestion;
}

/** Cuts the stated reason out of an unpunctuated clause, or returns no tokens. */
export function cutReason({ text, tokens }: Clause): Token[] {
  const [opening] = findMatches(text, REASON);
  if (!opening || isEmbedded(tokens[opening.start], tokens[opening.start - 1])) return [];
  const nextStart = tokens.findIndex(
    (_, index) => index > opening.end && startsSentence(tokens, index),
  );
  const end = nextStart < 0 ? tokens.length : nextStart;
  const isWhole =
    end - opening.start <= MAX_WORDS && isSinglePredicate(tokens.slice(opening.end, end));
  return isWhole ? tokens.slice(opening.start, end) : [];
}

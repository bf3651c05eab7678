import type { Call } from '../extraction/call.js';
import { selectSentence, type Clause } from '../extraction/text/clauses.js';
import { isCapitalized } from '../extraction/text/nounPhrases.js';
import { isParticiple } from '../extraction/text/partsOfSpeech.js';
import { compilePhrases, compilePrefixes } from '../extraction/text/phrases.js';
import { joinTokens, type Token } from '../extraction/text/tokens.js';
import { AUXILIARIES } from '../extraction/text/vocabulary.js';
import { cutReason } from './reasons.js';
import { dropFinalDay } from './relativeDays.js';

/** Something that a speaker said, and that makes sense on its own. */
export interface Statement {
  tokens: Token[];
  turnIndex: number;
  isQuestion: boolean;
}

const WORD_COUNT = { min: 4, max: 24 };
const MIN_CONFIDENCE = 0.8;

/** Callers state their business early. */
const MAX_CLAUSES = 60;

/** Sentences that make no sense out of context. */
const UNQUOTABLE = compilePhrases(`
  this is, speaking, my name, name is, good (?:morning|afternoon|evening), thanks, thank you, bye,
  it is \\w+ (?:\\w+ )?(?:from|at|with|here), is (?:that|this) \\w+, (?:your|the) (?:name|address|number),
  ^(?:he|she|they|it(?! is (?:about|time))|that|this|those|then|or|no|yes|ha|which|because|only|if),
  (?:i|we) will, let me, go ahead, sorry, unfortunately, ^do not, note to self, lol, ^(?:what|how|when|where|who|why)
`);

const OPENING_WORD = compilePrefixes(`
  hi, hello, hey, hiya, g'day, yes, okay, right, so, well, oh, look, listen, and, but, actually,
  sorry, now, morning, good news, anyway
`);

const FINITE_VERB = compilePrefixes("keeps, needs, wants, says, came, went, quit, broke, \\w+'s");

/** Drops an opening "Yeah,", "Hi Gary," or "And". */
function dropOpening(sentence: Token[]): Token[] {
  if (!OPENING_WORD.test(joinTokens(sentence.slice(0, 2)))) return sentence;
  const commaEnd = sentence.slice(0, 3).findIndex(({ punctuation }) => punctuation === ',') + 1;
  const isConjunction = /^(?:and|but|so)$/.test(sentence[0]?.text ?? '');
  const length = commaEnd > 0 && !isConjunction ? commaEnd : Number(isConjunction);
  return length > 0 ? dropOpening(sentence.slice(length)) : sentence;
}

/** "Wes, Carla from the brewery" and "Mrs Okada, it's Ben's dad" only say who is calling. */
function isIntroduction(sentence: Token[]): boolean {
  const nameEnd = sentence.findIndex(({ punctuation }) => punctuation === ',') + 1;
  const [next] = sentence.slice(nameEnd);
  const startsWithName =
    nameEnd > 0 && nameEnd <= 3 && sentence.slice(0, nameEnd).every(isCapitalized);
  return startsWithName && next !== undefined && (isCapitalized(next) || next.text === 'it');
}

/** "Navy, with a yellow lining" answers a question that the reader does not see. */
function hasVerb(sentence: Token[]): boolean {
  const commaIndex = sentence.findIndex(({ punctuation }) => punctuation === ',');
  const [first, ...rest] = sentence.slice(0, commaIndex < 0 ? undefined : commaIndex + 1);
  const isVerb = ({ text }: Token) =>
    AUXILIARIES.has(text) || isParticiple(text) || FINITE_VERB.test(text);
  return (
    first !== undefined &&
    (/^(?:i|we|you)$/.test(first.text) || AUXILIARIES.has(first.text) || rest.some(isVerb))
  );
}

function isQuotable(sentence: Token[]): boolean {
  return (
    sentence.length >= WORD_COUNT.min &&
    sentence.length <= WORD_COUNT.max &&
    hasVerb(sentence) &&
    !isIntroduction(sentence) &&
    !UNQUOTABLE.test(joinTokens(sentence)) &&
    sentence.every(({ confidence }) => confidence >= MIN_CONFIDENCE)
  );
}

function readStatement(clause: Clause, { clauses, hasWordErrors }: Call): Statement | undefined {
  const sentence = selectSentence(clauses, clause);
  const punctuation = sentence.at(-1)?.punctuation ?? '';
  const { turnIndex } = clause;
  if (punctuation === '') {
    const tokens = hasWordErrors ? [] : dropFinalDay(cutReason(clause));
    return { tokens, turnIndex, isQuestion: /^(?:can|could|do)$/.test(tokens[0]?.text ?? '') };
  }
  if (sentence[0] !== clause.tokens[0]) return undefined;
  return {
    tokens: dropFinalDay(dropOpening(sentence)),
    turnIndex,
    isQuestion: punctuation.includes('?'),
  };
}

/** Finds the statements of the call's opening that can be quoted. */
export function findStatements(call: Call): Statement[] {
  return call.clauses
    .slice(0, MAX_CLAUSES)
    .flatMap((clause) => readStatement(clause, call) ?? [])
    .filter(({ tokens }) => isQuotable(tokens));
}

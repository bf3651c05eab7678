import { selectTurns, type Clause } from '../text/clauses.js';
import { isGenericNoun } from '../text/genericNouns.js';
import {
  findBareNounPhrases,
  findNounPhrases,
  isCapitalized,
  isContentWord,
  isPlural,
  isPossessive,
} from '../text/nounPhrases.js';
import {
  compilePhrases,
  compileSuffixes,
  findMatches,
  hasOverlap,
  type Span,
} from '../text/phrases.js';
import { joinTokens, sliceTokens, type Token } from '../text/tokens.js';
import { RELATIONS } from '../text/vocabulary.js';
import { createWord } from './task.js';
import { DELIVERABLE } from './taskVocabulary.js';

/** The noun phrase that "it", "that" or "them" stands for in a task. */
export interface Antecedent {
  clause: Clause;
  tokens: Token[];
  score: number;
}

const NEED_INTRODUCTION = compileSuffixes(`
  needs?, needing, wants?, would like, owe you, waiting (?:on|for), missing(?: is)?, asking for, chasing,
  is there, could (?:do with|use), (?:never|not) (?:got|had|received|seen|get|have|submit|send),
  (?:can|could) i (?:get|have), without, out of, lost, mislaid, (?:have|did) you(?: got| \\w+)?
`);
const PLACE_INTRODUCTION = compileSuffixes(
  '(?<!waiting |out |look )(?:in|on|at|to|from|through|with|for|by|into|under|off)',
);

/** A noun without a determiner can follow these. */
const BARE_NOUN_INTRODUCTION = compilePhrases(
  'out of, (?:couple|week|lot|few) of, any, needs?, wants?',
);

const VERB_INTRODUCTION = /^(?:i|we|you|to|will|can|could|would|please|just|and|me)$/;

const WEIGHTS = {
  deliverable: 2,
  need: 2,
  subject: 0.7,
  place: -2,
  otherNumber: -2,
  perClause: -0.25,
  perTurn: -0.3,
};
const MAX_TURN_DISTANCE = 3;

/** Extends "a copy" to "a copy of your licence". */
function includeComplement(span: Span, tokens: Token[], spans: Span[]): Span {
  const complement = spans.find(({ start }) => start === span.end + 1);
  return complement && tokens[span.end]?.text === 'of'
    ? { start: span.start, end: complement.end }
    : span;
}

/** Removes the capital and the punctuation that a word has from its own sentence. */
function detachToken(token: Token, clause: Clause): Token {
  const isSentenceCapital = token === clause.tokens[0] && !isPossessive(token);
  return {
    ...token,
    source: isSentenceCapital ? token.source.toLowerCase() : token.source,
    punctuation: token.punctuation === '-' ? '-' : '',
  };
}

function addArticle(phrase: Token[]): Token[] {
  const [first] = phrase;
  const isBare = first && isContentWord(first) && !isPossessive(first);
  return isBare ? [createWord('the', first), ...phrase] : phrase;
}

function findSpans(clause: Clause): Span[] {
  const spans = [
    ...findNounPhrases(clause),
    ...findBareNounPhrases(clause, BARE_NOUN_INTRODUCTION),
  ];
  const isNoun = ({ start }: Span) =>
    start === 0 || !VERB_INTRODUCTION.test(clause.tokens[start - 1]?.text ?? '');
  const deliverables = findMatches(clause.text, DELIVERABLE).filter(
    (match) => isNoun(match) && !spans.some((span) => hasOverlap(span, match)),
  );
  return [...spans, ...deliverables];
}

function isThing(phrase: Token[]): boolean {
  const head = phrase.at(-1);
  if (!head || RELATIONS.has(head.text) || isPossessive(head)) return false;
  if (phrase.length === 1 && DELIVERABLE.test(head.text)) return true;
  const isCompound = phrase.length > 2 && /^(?:number|list|fee|file|link)s?$/.test(head.text);
  if (!isGenericNoun(head.text) || isCompound) return !isCapitalized(head) || phrase.length > 1;
  return DELIVERABLE.test(head.text) && !/^\d/.test(phrase[0]?.text ?? '');
}

function findCandidates(clause: Clause, endIndex: number, isPluralPronoun?: boolean): Antecedent[] {
  const { tokens } = clause;
  const spans = findSpans(clause).filter(({ end }) => end <= endIndex);
  return spans
    .filter((span) => isThing(sliceTokens(tokens, span)))
    .map((span) => {
      const head = tokens[span.end - 1]?.text ?? '';
      const lead = joinTokens(tokens.slice(0, span.start));
      const score =
        WEIGHTS.deliverable * Number(DELIVERABLE.test(head)) +
        WEIGHTS.need * Number(NEED_INTRODUCTION.test(lead)) +
        WEIGHTS.subject * Number(/^(?:and|but|so|)$/.test(lead)) +
        WEIGHTS.place * Number(PLACE_INTRODUCTION.test(lead)) +
        WEIGHTS.otherNumber * Number(isPluralPronoun === !isPlural(head));
      const phrase = sliceTokens(tokens, includeComplement(span, tokens, spans));
      return {
        clause,
        score,
        tokens: addArticle(phrase.map((token) => detachToken(token, clause))),
      };
    });
}

/**
 * Finds the likeliest thing that a pronoun after token `verbIndex` of `clause` stands for.
 * `isPluralPronoun` is undefined for a pronoun that has no number, such as "some".
 */
export function findAntecedent(
  clause: Clause,
  verbIndex: number,
  isPluralPronoun: boolean | undefined,
  clauses: Clause[],
): Antecedent | undefined {
  return selectTurns(clauses, clause, -MAX_TURN_DISTANCE, 0)
    .filter(({ index }) => index <= clause.index)
    .flatMap((other) =>
      findCandidates(other, other === clause ? verbIndex : Infinity, isPluralPronoun),
    )
    .map((candidate) => ({
      ...candidate,
      score:
        candidate.score +
        WEIGHTS.perClause * (clause.index - candidate.clause.index) +
        WEIGHTS.perTurn * (clause.turnIndex - candidate.clause.turnIndex),
    }))
    .sort((left, right) => right.score - left.score)[0];
}

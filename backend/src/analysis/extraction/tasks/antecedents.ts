import { isGenericNoun } from '../mentions/topics.js';
import { selectTurns, type Clause } from '../text/clauses.js';
import { findNounPhrases } from '../text/nounPhrases.js';
import { compileSuffixes, type Span } from '../text/phrases.js';
import { joinTokens, sliceTokens, type Token } from '../text/tokens.js';
import { DELIVERABLE } from './taskVocabulary.js';

/** The noun phrase that "it", "that" or "them" stands for in a task. */
export interface Antecedent {
  clause: Clause;
  tokens: Token[];
  /** The phrase names something that was asked for or can be handed over. */
  isRequested: boolean;
}

const NEED_INTRODUCTION = compileSuffixes(`
  needs?, needing, wants?, would like, owe you, waiting (?:on|for), missing, asking for, chasing,
  is there, could (?:do with|use), (?:never|not) (?:got|had|received|seen|get),
  (?:can|could) i (?:get|have)
`);

const MAX_TURN_DISTANCE = { requested: 3, other: 1 };

/** Extends "a copy" to "a copy of your licence". */
function includeComplement(span: Span, spans: Span[], tokens: Token[]): Span {
  const complement = spans.find(({ start }) => start === span.end + 1);
  return complement && tokens[span.end]?.text === 'of'
    ? { start: span.start, end: complement.end }
    : span;
}

function dropFinalPunctuation(token: Token): Token {
  return token.punctuation === '-' ? token : { ...token, punctuation: '' };
}

function findCandidates(clause: Clause, endIndex: number): Antecedent[] {
  const { tokens } = clause;
  const spans = findNounPhrases(clause).filter(({ end }) => end <= endIndex);
  return spans.flatMap((span) => {
    const head = tokens[span.end - 1]?.text ?? '';
    const isDuration = /^\d/.test(tokens[span.start]?.text ?? '') && isGenericNoun(head);
    const isDeliverable = DELIVERABLE.test(head) && !isDuration;
    if (!isDeliverable && isGenericNoun(head)) return [];
    const isRequested =
      isDeliverable || NEED_INTRODUCTION.test(joinTokens(tokens.slice(0, span.start)));
    return {
      clause,
      isRequested,
      tokens: sliceTokens(tokens, includeComplement(span, spans, tokens)).map(dropFinalPunctuation),
    };
  });
}

/**
 * Finds the nearest thing that was asked for before token `verbIndex`, or else the nearest thing.
 */
export function findAntecedent(
  clause: Clause,
  verbIndex: number,
  clauses: Clause[],
): Antecedent | undefined {
  const candidates = selectTurns(clauses, clause, -MAX_TURN_DISTANCE.requested, 0)
    .filter(({ index }) => index <= clause.index)
    .reverse()
    .flatMap((other) => findCandidates(other, other === clause ? verbIndex : Infinity));
  return (
    candidates.find(({ isRequested }) => isRequested) ??
    candidates.find(
      (candidate) => clause.turnIndex - candidate.clause.turnIndex <= MAX_TURN_DISTANCE.other,
    )
  );
}

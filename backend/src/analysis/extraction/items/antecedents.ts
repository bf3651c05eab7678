import { selectTurns, type Clause } from '../text/clauses.js';
import { findNounPhrases } from '../text/nounPhrases.js';
import { compilePhrases, compileSuffixes, type Span } from '../text/phrases.js';
import { joinTokens, sliceTokens, type Token } from '../text/tokens.js';

/** The noun phrase that "it", "that" or "them" stands for in a task. */
export interface Antecedent {
  clause: Clause;
  tokens: Token[];
}

/** Things that people send, sign, pay or fetch for each other. */
export const DELIVERABLE = compilePhrases(`
  (?:quote|quotation|estimate|invoice|receipt|contract|agreement|lease|proposal|report|form|application|certificate|statement|document|file|draft|drawing|plan|photo|picture|sample|brochure|deposit|payment|refund|prescription|script|referral|letter|licen[cs]e|passport|payslip|stub|key|part|order|spreadsheet|slide|deck|figure|result|record|reference|link|list|agenda|invite|ticket|label|timesheet|bill|survey|questionnaire|policy|permit)s?,
  cop(?:y|ies), paperwork, details, minutes, notes, artwork, pricing, proof, id, cv, resume, balance, rent, cheque, check, money
`);

const NEED_INTRODUCTION = compileSuffixes(`
  needs?, needing, wants?, would like, owe you, waiting (?:on|for), missing, asking for, could (?:do with|use), chasing, (?:never|not) (?:got|had|received|seen|get), is there, (?:can|could) i (?:get|have)
`);

const MAX_TURN_DISTANCE = 3;

/** Extends "a copy" to "a copy of your licence". */
function extendOverOf(span: Span, spans: Span[], tokens: Token[]): Span {
  const complement = spans.find(({ start }) => start === span.end + 1);
  return complement && tokens[span.end]?.text === 'of'
    ? { start: span.start, end: complement.end }
    : span;
}

function findRequestedThing(clause: Clause, endIndex: number): Antecedent | undefined {
  const { tokens } = clause;
  const spans = findNounPhrases(clause).filter(({ end }) => end <= endIndex);
  const span =
    spans.findLast(({ start }) => NEED_INTRODUCTION.test(joinTokens(tokens.slice(0, start)))) ??
    spans.find(({ end }) => DELIVERABLE.test(tokens[end - 1]?.text ?? ''));
  return span && { clause, tokens: sliceTokens(tokens, extendOverOf(span, spans, tokens)) };
}

/** Finds the nearest thing that was asked for or is deliverable, before token `verbIndex`. */
export function findAntecedent(
  clause: Clause,
  verbIndex: number,
  clauses: Clause[],
): Antecedent | undefined {
  const candidates = selectTurns(clauses, clause, -MAX_TURN_DISTANCE, 0).filter(
    ({ index }) => index <= clause.index,
  );
  for (const candidate of candidates.reverse()) {
    const antecedent = findRequestedThing(candidate, candidate === clause ? verbIndex : Infinity);
    if (antecedent) return antecedent;
  }
  return undefined;
}

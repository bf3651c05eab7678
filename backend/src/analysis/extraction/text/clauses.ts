import type { TranscriptSegment } from '../../types.js';
import { compilePrefixes, compileSuffixes, createWordSet, joinPhrases } from './phrases.js';
import { joinTokens, tokenizeSegment, type Token } from './tokens.js';
import {
  AUXILIARIES,
  DETERMINERS,
  HONORIFIC,
  MONTHS,
  PREPOSITIONS,
  ERRAND_VERBS,
} from './vocabulary.js';

export interface Clause {
  tokens: Token[];
  /** The tokens' normalized text, joined by spaces. */
  text: string;
  index: number;
  sentenceIndex: number;
  /** The index of the transcript segment, which approximates a speaker's turn. */
  turnIndex: number;
  isQuestion: boolean;
}

const QUESTION_OPENING = joinPhrases(`
  (?:can|could|would|will|shall|should|may|do|did|are) (?:i|you|we|he|she|they), have you, is there,
  any chance, (?:does|would|will) (?:that|it|this) (?:not )?(?:work|suit|be|sound|help|do),
  is (?:that|it|this), (?:would|does) (?:\\d\\S*|\\w+day|tomorrow|the \\d\\w+|${MONTHS.join('|')}),
  what do you, how (?:about|is|does|much|many|long), what (?:about|time|day|date|is)
`);

/** A sentence is split before these phrases. */
const CLAUSE_OPENING = compilePrefixes(`
  ${QUESTION_OPENING}, but, so(?! much| far| many| long), because, however, otherwise,
  unfortunately, actually, if, unless, although, when, i, we, he, she, they, let's, let me, see you,
  thanks, thank you, sorry, (?:that|it|there|this) (?:is|was|will|would|should|works|sounds|suits),
  do not forget, make sure, you (?:are|will|can|have|need|should), your \\w+ (?:is|has), please \\w+
`);

/** A clause continues after these words, even where an opening phrase follows. */
const CLAUSE_CONTINUATION = compileSuffixes(`
  and, but, so, or, because, if, unless, when, although, till, by, about, maybe, perhaps, really,
  very, can, could, would, will, shall, should, may, do, did, (?<!\\d )am, is, are, have,
  (?:can|could|would|will) (?:i|you|we), where, (?:what|which|how)(?: \\w+)?, any chance, see,
  thank, make sure, think, afraid, let, let's, need
`);

const QUESTION = compilePrefixes(
  `(?:(?:and|so|but|or|okay) )?(?:${QUESTION_OPENING}|what|which|where|how|when (?!i |you |we |it |they |he |she )\\w+)`,
);

/** Bounds the cost of rules that scan a clause once per token. */
const MAX_CLAUSE_TOKENS = 60;

const OBJECT_OPENING = compilePrefixes(
  `the, a, an, my, your, our, his, her, their, some, me, us, up the, off the, out the, ${HONORIFIC}`,
);
const VERB_GOVERNORS = createWordSet(
  "i you we he she they to please let's me just also and then go definitely quickly probably",
);

/** Without punctuation, "at the café send the quote" has a new clause at "send". */
function startsImperative(tokens: Token[], index: number): boolean {
  const isPunctuated = tokens.at(-1)?.punctuation !== '';
  if (isPunctuated || !ERRAND_VERBS.has(tokens[index]?.text ?? '')) return false;
  const previousWord = tokens[index - 1]?.text ?? '';
  const isGoverned = [VERB_GOVERNORS, AUXILIARIES, DETERMINERS, PREPOSITIONS].some((words) =>
    words.has(previousWord),
  );
  return !isGoverned && OBJECT_OPENING.test(joinTokens(tokens.slice(index + 1, index + 3)));
}

function startsClause(tokens: Token[], index: number): boolean {
  const opensAt = (start: number) =>
    CLAUSE_OPENING.test(joinTokens(tokens.slice(start, start + 4)));
  const isSecondHalfOfContraction = tokens[index]?.source === '';
  if (isSecondHalfOfContraction) return false;
  if (tokens[index]?.text === 'and') return opensAt(index + 1);
  if (!opensAt(index) && !startsImperative(tokens, index)) return false;
  const followsPunctuation = /[,:—–]/.test(tokens[index - 1]?.punctuation ?? '');
  return (
    followsPunctuation ||
    !CLAUSE_CONTINUATION.test(joinTokens(tokens.slice(Math.max(index - 2, 0), index)))
  );
}

function splitTokens(
  tokens: Token[],
  isBoundary: (index: number) => boolean,
  maxLength = Infinity,
): Token[][] {
  const groups: Token[][] = [];
  tokens.forEach((token, index) => {
    const group = groups.at(-1);
    if (!group || group.length === maxLength || isBoundary(index)) groups.push([token]);
    else group.push(token);
  });
  return groups;
}

function startsSentence(tokens: Token[], index: number): boolean {
  const previous = tokens[index - 1];
  if (!previous || !/[.?!;…]/.test(previous.punctuation)) return false;
  const endsWithAbbreviation =
    /^[ap]m$/.test(previous.text) && previous.punctuation.startsWith('.');
  return !endsWithAbbreviation || /^\p{Lu}/u.test(tokens[index]?.source ?? '');
}

/** Splits a transcript at sentence punctuation, and at the phrases that open a new clause. */
export function splitClauses(segments: TranscriptSegment[]): Clause[] {
  const sentences = segments
    .map(tokenizeSegment)
    .filter((tokens) => tokens.length > 0)
    .flatMap((turnTokens, turnIndex) =>
      splitTokens(turnTokens, (index) => startsSentence(turnTokens, index)).map((tokens) => ({
        tokens,
        turnIndex,
      })),
    );
  return sentences
    .flatMap((sentence, sentenceIndex) =>
      splitTokens(
        sentence.tokens,
        (index) => startsClause(sentence.tokens, index),
        MAX_CLAUSE_TOKENS,
      ).map((tokens) => ({ tokens, sentenceIndex, turnIndex: sentence.turnIndex })),
    )
    .map(({ tokens, sentenceIndex, turnIndex }, index) => {
      const text = joinTokens(tokens);
      const hasQuestionMark = tokens.at(-1)?.punctuation.includes('?') ?? false;
      const isQuestion = hasQuestionMark || QUESTION.test(text);
      // In Node 20, a literal that starts with a spread and adds keys can give each object a hidden
      // class of its own, which slows every later read. Frequent objects list their new keys first.
      return { tokens, text, index, sentenceIndex, turnIndex, isQuestion };
    });
}

/** Bounds every context search, so that extraction time is linear in the transcript's length. */
const MAX_CONTEXT_CLAUSES = 24;

/** Returns the clauses around `clause` whose turn offset is from `firstOffset` to `lastOffset`. */
export function selectTurns(
  clauses: Clause[],
  clause: Clause,
  firstOffset: number,
  lastOffset: number,
): Clause[] {
  const selectedClauses: Clause[] = [];
  const firstIndex = Math.max(clause.index - MAX_CONTEXT_CLAUSES, 0);
  for (let index = firstIndex; index <= clause.index + MAX_CONTEXT_CLAUSES; index += 1) {
    const other = clauses[index];
    if (!other || other.turnIndex > clause.turnIndex + lastOffset) break;
    if (other.turnIndex >= clause.turnIndex + firstOffset) selectedClauses.push(other);
  }
  return selectedClauses;
}

export function selectSentence(clauses: Clause[], clause: Clause): Token[] {
  return selectTurns(clauses, clause, 0, 0)
    .filter(({ sentenceIndex }) => sentenceIndex === clause.sentenceIndex)
    .flatMap(({ tokens }) => tokens);
}

/** Returns the number of turns from `clause` to the nearest of `others`. */
export function getTurnDistance(clause: Clause, others: Clause[]): number {
  return Math.min(...others.map(({ turnIndex }) => Math.abs(turnIndex - clause.turnIndex)));
}

export function containsPhrase(clauses: Clause[], pattern: RegExp): boolean {
  return clauses.some((clause) => pattern.test(clause.text));
}

/** Returns a lookup of the `items` in each clause. */
export function indexByClause<Item extends { clause: Clause }>(
  items: Item[],
): (clause: Clause) => Item[] {
  const groups = new Map<Clause, Item[]>();
  for (const item of items) groups.set(item.clause, [...(groups.get(item.clause) ?? []), item]);
  return (clause) => groups.get(clause) ?? [];
}

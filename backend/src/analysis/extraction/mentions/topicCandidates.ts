import type { Clause } from '../text/clauses.js';
import { isGenericNoun } from '../text/genericNouns.js';
import {
  findBareNounPhrases,
  findNounPhrases,
  getContentStems,
  getStem,
  isContentWord,
  isPlural,
  isPossessive,
} from '../text/nounPhrases.js';
import {
  canBeAdjective,
  canBeNoun,
  canBeVerb,
  findBaseVerb,
  isListedNoun,
  isPersonName,
  isRoleNoun,
} from '../text/partsOfSpeech.js';
import { compilePhrases, compileSuffixes, hasOverlap, type Span } from '../text/phrases.js';
import { joinTokens, sliceTokens, type Token } from '../text/tokens.js';
import { RELATIONS } from '../text/vocabulary.js';

/** A noun phrase in its context. */
export interface Candidate {
  clause: Clause;
  opener?: Token;
  words: Token[];
  lead: string;
  tail: string;
  /** The most times that any of its specific words occurs in the call. */
  count: number;
  /** It opens the reply to a question. */
  isAnswer: boolean;
}

/** A noun without a determiner can follow these. */
const BARE_NOUN_INTRODUCTION = compilePhrases(`
  about, regarding, needs?, wants?, book, order, get, (?<!(?:thanks|you|sorry) )for, of, got,
  do you (?:\\w+ )?(?:do|take|sell|fix), some, any, many, got no
`);

/** "Give it a go" and "look like a badger" name no topic. */
const IDIOM_INTRODUCTION = compileSuffixes(
  '(?:take|give it) an?, (?:looks?|sounds?|feels?|am|is|are|smells?) like(?: an?)?, as an?, what an?, such an?',
);

const SPEAKER_INTRODUCTION = compileSuffixes(
  "(?:it is|this is|name is)(?: (?!about|for|just|time|not|only|been|still|due)[a-z']+){1,3}(?: (?:from|at|with))?, i am, (?:is that|is this)",
);

const GREETING = compilePhrases(
  'speaking(?! to| with), how (?:can|may) i, for calling, have a (?:\\w+ )?(?:good|great|nice|lovely|wonderful)',
);

/** A first turn with one of these words is more than a greeting. */
const BUSINESS_WORD = compilePhrases('i, we, my, our, you, your, about');

/** Spelled letters, amounts and hedges make no sense in a list of topics. */
const UNNAMEABLE_WORD = /^(?:[b-z]|\d.*|name|having|own|little|same|other|whole|hundred|thousand)$/;

/** Callers state their business early. */
const MAX_CLAUSES = 120;
const MAX_OPENING_TURN = 3;
const MAX_GREETING_WORDS = 8;
const MAX_WORDS = 4;
const MIN_WORD_CONFIDENCE = 0.8;

function countStems(clauses: Clause[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const stem of clauses.flatMap(({ tokens }) => getContentStems(tokens))) {
    counts.set(stem, (counts.get(stem) ?? 0) + 1);
  }
  return counts;
}

/** Without a determiner, a phrase must be plural or a noun that cannot be read as a verb or a name. */
function isBareNoun(words: Token[], previousWord: string): boolean {
  const head = words.at(-1)?.text ?? '';
  if (words.some(({ text }) => isPersonName(text)) || !words.every(isContentWord)) return false;
  if (head.endsWith('ing') && findBaseVerb(head) && words.length === 1) return false;
  return (
    isPlural(head) ||
    (/^(?:about|regarding|some|any)$/.test(previousWord) &&
      (isListedNoun(head) || !canBeVerb(head)))
  );
}

function findSpans(clause: Clause): Span[] {
  const spans = findNounPhrases(clause);
  const bareSpans = findBareNounPhrases(clause, BARE_NOUN_INTRODUCTION)
    .filter((span) => !spans.some((other) => hasOverlap(span, other)))
    .filter((span) =>
      isBareNoun(sliceTokens(clause.tokens, span), clause.tokens[span.start - 1]?.text ?? ''),
    );
  return [...spans, ...bareSpans];
}

function createCandidate(
  clause: Clause,
  span: Span,
  previous: Clause | undefined,
  stemCounts: Map<string, number>,
): Candidate {
  const tokens = sliceTokens(clause.tokens, span);
  const ownerEnd = tokens.slice(0, -1).findLastIndex(isPossessive) + 1;
  const openerEnd = ownerEnd || Number(tokens[0] !== undefined && !isContentWord(tokens[0]));
  const [opener, words] = [tokens[openerEnd - 1], tokens.slice(openerEnd)];
  const counts = words
    .filter((word) => isContentWord(word) && !isGenericNoun(word.text))
    .map(({ text }) => stemCounts.get(getStem(text)) ?? 1);
  return {
    clause,
    opener,
    words,
    lead: joinTokens(clause.tokens.slice(0, span.start)),
    tail: joinTokens(clause.tokens.slice(span.end)),
    count: Math.max(1, ...counts),
    isAnswer:
      span.start <= 1 && previous?.isQuestion === true && previous.turnIndex < clause.turnIndex,
  };
}

/** A generic noun names a topic only after a specific noun, as in "the tax appointment". */
function isSpecific(words: Token[]): boolean {
  const head = words.at(-1);
  if (head && !isGenericNoun(head.text)) return true;
  return words.some(
    (word) =>
      isContentWord(word) &&
      !isGenericNoun(word.text) &&
      canBeNoun(word.text) &&
      !canBeAdjective(word.text),
  );
}

/** True for "it's Ian, the gardener" and "it's Ben from the bank". */
function namesSpeaker({ clause, lead, words }: Candidate): boolean {
  if (clause.turnIndex > MAX_OPENING_TURN || !SPEAKER_INTRODUCTION.test(lead)) return false;
  const isRole = ({ text }: Token) => isRoleNoun(text) || /ist$|^(?:guy|lady|man)$/.test(text);
  return /(?:from|at|with|am)$/.test(lead) || words.some(isRole);
}

function isNameable(candidate: Candidate): boolean {
  const { opener, words, lead } = candidate;
  // "That" and "this" are more often subjects than determiners: "that suits me".
  const hasUsableOpener = !opener || !/^(?:that|this|these|those|its)$/.test(opener.text);
  return (
    hasUsableOpener &&
    words.length <= MAX_WORDS &&
    isSpecific(words) &&
    !namesSpeaker(candidate) &&
    !IDIOM_INTRODUCTION.test(`${lead} ${opener?.text ?? ''}`.trim()) &&
    !RELATIONS.has(words[0]?.text ?? '') &&
    words.every(
      ({ text, confidence }) => confidence >= MIN_WORD_CONFIDENCE && !UNNAMEABLE_WORD.test(text),
    )
  );
}

/** Whoever answers says little more than the name of their business. */
function opensWithGreeting(clauses: Clause[]): boolean {
  const tokens = clauses
    .filter(({ turnIndex }) => turnIndex === 0)
    .flatMap((clause) => clause.tokens);
  const hasBusiness = BUSINESS_WORD.test(joinTokens(tokens));
  return (
    tokens.length <= MAX_GREETING_WORDS &&
    !hasBusiness &&
    clauses.some(({ turnIndex }) => turnIndex > 0)
  );
}

/** Finds the noun phrases of the call's opening that can name what it is about. */
export function findTopicCandidates(clauses: Clause[]): Candidate[] {
  const earlyClauses = clauses.slice(0, MAX_CLAUSES);
  const stemCounts = countStems(earlyClauses);
  const firstTurnIndex = opensWithGreeting(earlyClauses) ? 1 : 0;
  return earlyClauses
    .filter(({ text, turnIndex }) => turnIndex >= firstTurnIndex && !GREETING.test(text))
    .flatMap((clause) =>
      findSpans(clause).map((span) =>
        createCandidate(clause, span, clauses[clause.index - 1], stemCounts),
      ),
    )
    .filter(isNameable);
}

import { selectSentence, type Clause } from './clauses.js';
import { createWordSet, type Span } from './phrases.js';
import { capitalize, formatTokens } from './spelling.js';
import type { Token } from './tokens.js';
import { isContentWord } from './nounPhrases.js';
import { AUXILIARIES, ERRAND_VERBS, isFunctionWord } from './vocabulary.js';

const MAX_QUOTE_WORDS = 26;

/** A word below this confidence is left out of a quote, with all the words beyond it. */
const MIN_CONFIDENCE = { functionWord: 0.25, contentWord: 0.65 };

/** In unpunctuated speech, these mark where another sentence begins. */
const INTERJECTIONS = createWordSet(
  'okay right yes no problem worries cheers bye great perfect lovely welcome',
);

function isUnclear({ text, confidence }: Token): boolean {
  return (
    confidence < (isFunctionWord(text) ? MIN_CONFIDENCE.functionWord : MIN_CONFIDENCE.contentWord)
  );
}

/** Returns the leading clear tokens, without function words left dangling by the cut. */
function takeClearTokens(tokens: Token[], maxCount: number): Token[] {
  const cutIndex = tokens.findIndex(
    (token, index) => index >= maxCount || isUnclear(token) || INTERJECTIONS.has(token.text),
  );
  if (cutIndex < 0) return tokens;
  const clearTokens = tokens.slice(0, cutIndex);
  const hasVerb = clearTokens.some(({ text }) => AUXILIARIES.has(text));
  if (hasVerb && INTERJECTIONS.has(tokens[cutIndex]?.text ?? '')) return clearTokens;
  return clearTokens.slice(0, clearTokens.findLastIndex(({ text }) => !isFunctionWord(text)) + 1);
}

/** Words of the quoted day, time or task, which stay even when they are unclear. */
function isKeyword({ text }: Token): boolean {
  return ERRAND_VERBS.has(text) || text === 'half' || text === 'quarter' || text === 'past';
}

function formatSentence(tokens: Token[], isQuestion: boolean): string {
  return capitalize(formatTokens(tokens)) + (isQuestion ? '?' : '.');
}

/** Quotes the sentence around `span`, or as much of its clause as was clearly recognized. */
export function createQuote(clause: Clause, span: Span, clauses: Clause[]): string {
  const sentence = selectSentence(clauses, clause);
  const punctuation = sentence.at(-1)?.punctuation ?? '';
  if (punctuation !== '' && sentence.length <= MAX_QUOTE_WORDS && !sentence.some(isUnclear)) {
    return formatSentence(sentence, punctuation.includes('?'));
  }

  const { tokens } = clause;
  const core = tokens
    .slice(span.start, span.end)
    .filter((token) => !(isUnclear(token) && isContentWord(token) && !isKeyword(token)))
    .slice(0, MAX_QUOTE_WORDS);
  const marginSize = (MAX_QUOTE_WORDS - core.length) / 2;
  const lead = takeClearTokens(tokens.slice(0, span.start).reverse(), marginSize).reverse();
  const tail = takeClearTokens(tokens.slice(span.end), marginSize);
  return formatSentence(
    [...lead, ...core, ...tail],
    clause.isQuestion && lead.length === span.start,
  );
}

import type { Call } from '../extraction/call.js';
import type { Topic } from '../extraction/mentions/topics.js';
import { selectSentence } from '../extraction/text/clauses.js';
import { getContentStems, isCapitalized } from '../extraction/text/nounPhrases.js';
import { compilePhrases } from '../extraction/text/phrases.js';
import { capitalize, formatTokens } from '../extraction/text/spelling.js';
import { joinTokens, type Token } from '../extraction/text/tokens.js';
import { isCalendarWord } from '../extraction/text/vocabulary.js';

const WORD_COUNT = { min: 5, max: 22 };
const MIN_CONFIDENCE = 0.8;

/** Callers state their business early, so only this many sentences are candidates. */
const MAX_SENTENCES = 60;

const WEIGHTS = { contentWord: 0.2, earliness: 2, reason: 1.5 };

/** Sentences that make no sense out of context. */
const UNQUOTABLE = compilePhrases(`
  this is, speaking, my name, good (?:morning|afternoon|evening), thanks, thank you, bye,
  it is \\w+ (?:\\w+ )?(?:from|at|with|here),
  ^(?:he|she|they|it|that|this|those|and|but|so|then|or|no|yes|well|oh|ha), (?:i|we) will, let me,
  note to self, lol
`);

const REASON = compilePhrases(`
  (?:calling|ringing|phoning) (?:about|to|because),
  (?:i|we) (?:need|want|would like|am after|am looking),
  (?:my|our) \\w+ (?:\\w+ )?(?:is|has|keeps|will not|needs)
`);

const GREETING = /^(?:hi|hello|hey|hiya|g'day|yes|okay|right|so|well|oh|look|listen)$/;

/** A quoted "tomorrow" or "the 5th" would mislead a reader a week later. */
function isRelativeDate({ text }: Token): boolean {
  return isCalendarWord(text) || /^\d+(?:st|nd|rd|th)$/.test(text);
}

/** Drops an opening "Yeah," or "Hi Gary,". */
function dropGreeting(sentence: Token[]): Token[] {
  const greetingEnd = sentence.slice(0, 2).findIndex(({ punctuation }) => punctuation === ',') + 1;
  const hasGreeting = greetingEnd > 0 && GREETING.test(sentence[0]?.text ?? '');
  return hasGreeting ? dropGreeting(sentence.slice(greetingEnd)) : sentence;
}

/** "Wes, Carla from the brewery" and "Mrs Okada, it's Ben's dad" only say who is calling. */
function isIntroduction(sentence: Token[]): boolean {
  const nameEnd = sentence.findIndex(({ punctuation }) => punctuation === ',') + 1;
  const [next] = sentence.slice(nameEnd);
  const startsWithName =
    nameEnd > 0 && nameEnd <= 2 && sentence.slice(0, nameEnd).every(isCapitalized);
  return startsWithName && next !== undefined && (isCapitalized(next) || next.text === 'it');
}

function isQuotable(sentence: Token[]): boolean {
  return (
    sentence.length >= WORD_COUNT.min &&
    sentence.length <= WORD_COUNT.max &&
    /[.!]/.test(sentence.at(-1)?.punctuation ?? '') &&
    !isIntroduction(sentence) &&
    !UNQUOTABLE.test(joinTokens(sentence)) &&
    sentence.every((token) => token.confidence >= MIN_CONFIDENCE && !isRelativeDate(token))
  );
}

/** Quotes the statement that says the most about `topics`, if one scores at least `minScore`. */
export function quoteKeySentence({ clauses }: Call, topics: Topic[], minScore: number): string {
  const sentences = clauses
    .filter((clause) => clause.sentenceIndex !== clauses[clause.index - 1]?.sentenceIndex)
    .slice(0, MAX_SENTENCES)
    .map((clause) => dropGreeting(selectSentence(clauses, clause)));
  const getScore = (sentence: Token[], index: number) => {
    const stems = getContentStems(sentence);
    const topicScores = topics
      .filter((topic) => stems.includes(topic.stems.at(-1) ?? ''))
      .map(({ score }) => score);
    return (
      Math.max(0, ...topicScores) +
      WEIGHTS.contentWord * stems.length +
      WEIGHTS.earliness * (1 - index / sentences.length) +
      WEIGHTS.reason * Number(REASON.test(joinTokens(sentence)))
    );
  };
  const [best] = sentences
    .map((tokens, index) => ({ tokens, score: isQuotable(tokens) ? getScore(tokens, index) : 0 }))
    .sort((left, right) => right.score - left.score);
  return best && best.score >= minScore ? `“${capitalize(formatTokens(best.tokens))}.”` : '';
}

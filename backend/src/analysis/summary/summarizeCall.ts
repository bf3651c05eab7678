import type { Call } from '../extraction/call.js';
import type { Topic } from '../extraction/mentions/topics.js';
import { containsPhrase, selectSentence } from '../extraction/text/clauses.js';
import { getContentStems } from '../extraction/text/nounPhrases.js';
import { compilePhrases } from '../extraction/text/phrases.js';
import { capitalize, formatTokens } from '../extraction/text/spelling.js';
import { joinTokens, tokenizeSegment, type Token } from '../extraction/text/tokens.js';
import { isCalendarWord } from '../extraction/text/vocabulary.js';
import type { AnalysisItem } from '../types.js';
import { describeEvents, describeTasks, joinList } from './itemSentences.js';

export const UNINTELLIGIBLE_SUMMARY = 'This call could not be understood.';
const NO_ITEMS_SENTENCE = 'No appointments or tasks were found.';

const UNCLEAR_SENTENCE = 'Much of this call could not be understood.';

const WRONG_NUMBER = compilePhrases('wrong number');

/** With items to report, only strong topics earn a sentence. */
const TOPIC_LIMITS = {
  withItems: { minScore: 1.1, maxCount: 2 },
  withoutItems: { minScore: 0.5, maxCount: 3 },
};

const PLEASANTRY = compilePhrases(
  'hi, hello, hey, this is, speaking, good (?:morning|afternoon|evening), thanks, thank you, bye, it is \\w+ from',
);
const ORDINAL = /^\d+(?:st|nd|rd|th)$/;
const CONTENT_WORD_SCORE = 0.2;
const MIN_KEY_SENTENCE_SCORE = 0.8;
const KEY_SENTENCE_WORDS = { min: 5, max: 24 };
const MIN_KEY_SENTENCE_CONFIDENCE = 0.8;

function describeTopics(
  topics: Topic[],
  { minScore, maxCount }: typeof TOPIC_LIMITS.withItems,
): string {
  const names = topics
    .filter(({ score }) => score >= minScore)
    .slice(0, maxCount)
    .sort((left, right) => left.clause.index - right.clause.index)
    .map(({ name }) => name);
  return names.length > 0 ? `Talked about ${joinList(names)}.` : '';
}

/** A quoted "tomorrow" or "Friday" would mislead a reader a week later. */
function isQuotable(sentence: Token[]): boolean {
  return (
    sentence.length >= KEY_SENTENCE_WORDS.min &&
    sentence.length <= KEY_SENTENCE_WORDS.max &&
    /[.!]/.test(sentence.at(-1)?.punctuation ?? '') &&
    !PLEASANTRY.test(joinTokens(sentence)) &&
    sentence.every(
      ({ text, confidence }) =>
        confidence >= MIN_KEY_SENTENCE_CONFIDENCE && !isCalendarWord(text) && !ORDINAL.test(text),
    )
  );
}

/** Quotes the statement that says the most about the call's topics. */
function quoteKeySentence({ clauses, topics }: Call): string {
  const getScore = (sentence: Token[]) => {
    const stems = getContentStems(sentence);
    const mentionedTopics = topics.filter((topic) => stems.includes(topic.stems.at(-1) ?? ''));
    return mentionedTopics.reduce(
      (sum, { score }) => sum + score,
      stems.length * CONTENT_WORD_SCORE,
    );
  };
  const [sentence] = clauses
    .filter((clause) => clause.sentenceIndex !== clauses[clause.index - 1]?.sentenceIndex)
    .map((clause) => selectSentence(clauses, clause))
    .filter(isQuotable)
    .map((tokens) => ({ tokens, score: getScore(tokens) }))
    .filter(({ score }) => score >= MIN_KEY_SENTENCE_SCORE)
    .sort((left, right) => right.score - left.score);
  return sentence ? `“${capitalize(formatTokens(sentence.tokens))}.”` : '';
}

function describeItems(items: AnalysisItem[], call: Call): string[] {
  const sentences = [describeEvents(items, call), describeTasks(items, call)];
  const statedStems = new Set(getContentStems(tokenizeSegment({ text: sentences.join(' ') })));
  const otherTopics = call.topics.filter(({ stems }) => !statedStems.has(stems.at(-1) ?? ''));
  return [...sentences, describeTopics(otherTopics, TOPIC_LIMITS.withItems)];
}

function describeConversation(call: Call): string[] {
  if (containsPhrase(call.clauses, WRONG_NUMBER)) return ['Wrong number.'];
  return [
    describeTopics(call.topics, TOPIC_LIMITS.withoutItems),
    ...(call.isClear
      ? [quoteKeySentence(call) || NO_ITEMS_SENTENCE]
      : [UNCLEAR_SENTENCE, NO_ITEMS_SENTENCE]),
  ];
}

/** Writes up to three sentences: the appointments, the tasks and the other topics. */
export function summarizeCall(items: AnalysisItem[], call: Call): string {
  const sentences = items.length > 0 ? describeItems(items, call) : describeConversation(call);
  return sentences.filter((sentence) => sentence !== '').join(' ');
}

import type { Call } from '../extraction/call.js';
import type { Topic } from '../extraction/mentions/topics.js';
import { containsPhrase, selectSentence } from '../extraction/text/clauses.js';
import { getContentStems } from '../extraction/text/nounPhrases.js';
import { compilePhrases } from '../extraction/text/phrases.js';
import { capitalize, formatTokens } from '../extraction/text/spelling.js';
import { tokenizeSegment, type Token } from '../extraction/text/tokens.js';
import { isCalendarWord } from '../extraction/text/vocabulary.js';
import type { AnalysisItem } from '../types.js';
import { describeEvents, describeTasks, joinList } from './itemSentences.js';

export const UNINTELLIGIBLE_SUMMARY = 'This call could not be understood.';
const NO_ITEMS_SENTENCE = 'No appointments or tasks were found.';

const WRONG_NUMBER = compilePhrases('wrong number');

/** With items to report, only strong topics earn a sentence. */
const TOPIC_LIMITS = {
  withItems: { minScore: 1.9, maxCount: 2 },
  withoutItems: { minScore: 1, maxCount: 3 },
};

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
    /[.?!]/.test(sentence.at(-1)?.punctuation ?? '') &&
    sentence.every(
      ({ text, confidence }) => confidence >= MIN_KEY_SENTENCE_CONFIDENCE && !isCalendarWord(text),
    )
  );
}

/** Quotes the sentence that introduces the strongest topic. */
function quoteKeySentence(topics: Topic[], call: Call): string {
  const sentence = topics
    .slice(0, 2)
    .map(({ clause }) => selectSentence(call.clauses, clause))
    .find(isQuotable);
  return sentence
    ? `“${capitalize(formatTokens(sentence))}${sentence.at(-1)?.punctuation.charAt(0)}”`
    : '';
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
    quoteKeySentence(call.topics, call) || NO_ITEMS_SENTENCE,
  ];
}

/** Writes up to three sentences: the appointments, the tasks and the other topics. */
export function summarizeCall(items: AnalysisItem[], call: Call): string {
  const sentences = items.length > 0 ? describeItems(items, call) : describeConversation(call);
  return sentences.filter((sentence) => sentence !== '').join(' ');
}

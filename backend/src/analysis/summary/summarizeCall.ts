import type { Call } from '../extraction/call.js';
import type { Topic } from '../extraction/mentions/topics.js';
import { containsPhrase } from '../extraction/text/clauses.js';
import { getContentStems } from '../extraction/text/nounPhrases.js';
import { compilePhrases } from '../extraction/text/phrases.js';
import { tokenizeSegment } from '../extraction/text/tokens.js';
import type { AnalysisItem } from '../types.js';
import { describeEvents, describeTasks } from './itemSentences.js';
import { quoteKeySentence } from './keySentence.js';

export const UNINTELLIGIBLE_SUMMARY = 'This call could not be understood.';
const UNCLEAR_SENTENCE = 'Much of this call could not be understood.';
const NO_ITEMS_SENTENCE = 'No appointments or tasks were found.';

const WRONG_NUMBER = compilePhrases('wrong number');
const MAX_SENTENCES = 3;

/** A recognizer hears a few words even in bursts of noise. */
const MIN_WORD_COUNT = 8;

/** The more that a summary already says, the stronger a further topic has to be. */
const MIN_TOPIC_SCORE = { alone: 0.5, afterItems: 1.1, afterQuote: 2 };
const MIN_QUOTE_SCORE = { alone: 1.5, afterItems: 2.5 };
const MAX_TOPICS = 2;

const listFormat = new Intl.ListFormat('en-GB');

function selectUnstatedTopics(topics: Topic[], sentences: string[]): Topic[] {
  const statedStems = new Set(getContentStems(tokenizeSegment({ text: sentences.join(' ') })));
  return topics.filter(({ stems }) => !statedStems.has(stems.at(-1) ?? ''));
}

function describeTopics(topics: Topic[], minScore: number): string {
  const names = topics
    .filter(({ score }) => score >= minScore)
    .slice(0, MAX_TOPICS)
    .sort((left, right) => left.clause.index - right.clause.index)
    .map(({ name }) => name);
  return names.length > 0 ? `Talked about ${listFormat.format(names)}.` : '';
}

/** Says what the call was about, beyond what `itemSentences` say. */
function describeSubject(itemSentences: string[], call: Call): string[] {
  const position = itemSentences.length > 0 ? 'afterItems' : 'alone';
  const topics = selectUnstatedTopics(call.topics, itemSentences);
  const quote = quoteKeySentence(call, topics, MIN_QUOTE_SCORE[position]);
  return [
    quote,
    describeTopics(
      selectUnstatedTopics(topics, [quote]),
      MIN_TOPIC_SCORE[quote ? 'afterQuote' : position],
    ),
  ];
}

function listSentences(items: AnalysisItem[], call: Call): string[] {
  if (items.length > 0) {
    const itemSentences = [describeEvents(items, call), describeTasks(items, call)];
    return [...itemSentences, ...describeSubject(itemSentences, call)];
  }
  if (containsPhrase(call.clauses, WRONG_NUMBER)) return ['Wrong number.'];
  const subject = describeSubject([], call);
  const wordCount = call.clauses.flatMap(({ tokens }) => tokens).length;
  const isNoise = call.hasWordErrors || (call.confidence < 1 && wordCount < MIN_WORD_COUNT);
  if (isNoise && subject.join('') === '') return [UNINTELLIGIBLE_SUMMARY];
  return [...subject, call.isClear ? '' : UNCLEAR_SENTENCE, NO_ITEMS_SENTENCE];
}

/** Writes the appointments, the tasks, the reason for the call and other topics, in that order. */
export function summarizeCall(items: AnalysisItem[], call: Call): string {
  return listSentences(items, call)
    .filter((sentence) => sentence !== '')
    .slice(0, MAX_SENTENCES)
    .join(' ');
}

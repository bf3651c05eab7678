import type { Call } from '../extraction/call.js';
import type { Topic } from '../extraction/mentions/topics.js';
import { containsPhrase } from '../extraction/text/clauses.js';
import { getContentStems } from '../extraction/text/nounPhrases.js';
import { compilePhrases } from '../extraction/text/phrases.js';
import { tokenizeSegment } from '../extraction/text/tokens.js';
import type { AnalysisItem } from '../types.js';
import { describeEvents, describeTasks } from './itemSentences.js';
import { isStated, quoteKeySentence } from './keySentence.js';

export const UNINTELLIGIBLE_SUMMARY = 'This call could not be understood.';
const UNCLEAR_SENTENCE = 'Much of this call could not be understood.';
const NO_ITEMS_SENTENCE = 'No appointments or tasks were found.';

const WRONG_NUMBER = compilePhrases('wrong number');
const MAX_SENTENCES = 3;

/** A recognizer hears a few words, or one many times, even in bursts of noise. */
const MIN_DISTINCT_WORD_COUNT = 8;

/** The more that a summary already says, the stronger a further topic has to be. */
const MIN_TOPIC_SCORE = { alone: -1.8, afterItems: -1.5, afterQuote: -0.8 };
const MAX_TOPICS = 3;

const listFormat = new Intl.ListFormat('en-GB');

function getStatedStems(sentences: string[]): Set<string> {
  return new Set(getContentStems(tokenizeSegment({ text: sentences.join(' ') })));
}

function describeTopics(topics: Topic[], itemSentences: string[], quote: string): string {
  const statedStems = getStatedStems([...itemSentences, quote]);
  const position = statedStems.size > 0 ? 'afterItems' : 'alone';
  const minScore = MIN_TOPIC_SCORE[quote ? 'afterQuote' : position];
  const names = topics
    .filter(({ score }) => score >= minScore)
    .filter((topic) => !isStated(topic, statedStems))
    .slice(0, MAX_TOPICS)
    .sort((left, right) => left.clause.index - right.clause.index)
    .map(({ name }) => name);
  return names.length > 0 ? `Talked about ${listFormat.format(names)}.` : '';
}

/** Says what the call was about, beyond what `itemSentences` say. */
function describeSubject(itemSentences: string[], call: Call): string[] {
  const quote = quoteKeySentence(call, getStatedStems(itemSentences));
  return [quote, describeTopics(call.topics, itemSentences, quote)];
}

function listSentences(items: AnalysisItem[], call: Call): string[] {
  if (items.length > 0) {
    const [events, tasks] = [describeEvents(items, call), describeTasks(items, call)];
    const subject = describeSubject([events, tasks], call);
    return events ? [events, tasks, ...subject] : [...subject, tasks];
  }
  if (containsPhrase(call.clauses, WRONG_NUMBER)) return ['Wrong number.'];
  const subject = describeSubject([], call);
  const words = new Set(call.clauses.flatMap(({ tokens }) => tokens.map(({ text }) => text)));
  const isNoise = !call.isClear || (call.confidence < 1 && words.size < MIN_DISTINCT_WORD_COUNT);
  if (isNoise && subject.join('') === '') return [UNINTELLIGIBLE_SUMMARY];
  return [...subject, call.isClear ? '' : UNCLEAR_SENTENCE, NO_ITEMS_SENTENCE];
}

/** Leads with the appointments, or else with what the call was about. */
export function summarizeCall(items: AnalysisItem[], call: Call): string {
  return listSentences(items, call)
    .filter((sentence) => sentence !== '')
    .slice(0, MAX_SENTENCES)
    .join(' ');
}

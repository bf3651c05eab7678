import type { Call } from '../extraction/call.js';
import { getContentStems } from '../extraction/text/nounPhrases.js';
import { compilePhrases } from '../extraction/text/phrases.js';
import { containsPhrase } from '../extraction/text/clauses.js';
import { tokenizeSegment } from '../extraction/text/tokens.js';
import type { AnalysisItem } from '../types.js';
import { describeEvents, describeTasks, joinList } from './itemSentences.js';
import { findTopics } from './topics.js';

export const UNINTELLIGIBLE_SUMMARY = 'This call could not be understood.';

const WRONG_NUMBER = compilePhrases('wrong number');
const MAX_TOPICS = 3;
const MIN_TOPIC_SCORE = 1.2;

function describeTopics(call: Call, itemText: string): string {
  const statedStems = new Set(getContentStems(tokenizeSegment({ text: itemText })));
  const names = findTopics(call)
    .filter(({ score, stems }) => score >= MIN_TOPIC_SCORE && !statedStems.has(stems.at(-1) ?? ''))
    .slice(0, MAX_TOPICS)
    .sort((left, right) => left.clause.index - right.clause.index)
    .map(({ name }) => name);
  return names.length > 0 ? `Talked about ${joinList(names)}.` : '';
}

/** Writes up to three sentences: the appointments, the tasks, and the other topics. */
export function summarizeCall(items: AnalysisItem[], call: Call): string {
  if (items.length === 0 && containsPhrase(call.clauses, WRONG_NUMBER)) return 'Wrong number.';
  const itemSentences = [describeEvents(items, call), describeTasks(items, call)];
  const topicSentence = describeTopics(call, itemSentences.join(' '));
  const sentences =
    items.length > 0
      ? [...itemSentences, topicSentence]
      : [topicSentence, 'No appointments or tasks were found.'];
  return sentences.filter((sentence) => sentence !== '').join(' ');
}

import type { Call } from '../extraction/call.js';
import type { Topic } from '../extraction/mentions/topics.js';
import { isGenericNoun } from '../extraction/text/genericNouns.js';
import { getContentStems } from '../extraction/text/nounPhrases.js';
import { createWordSet } from '../extraction/text/phrases.js';
import { capitalize, formatTokens } from '../extraction/text/spelling.js';
import { joinTokens } from '../extraction/text/tokens.js';
import { REASON } from './reasons.js';
import { findStatements, type Statement } from './statements.js';

const WEIGHTS = { reason: 1, newWord: 0.3, perTurn: -0.35, perStatement: -0.3 };

/** A topic adds its own score plus this to a statement that names it, if the sum is positive. */
const TOPIC_OFFSET = 2;
const MIN_SCORE = 0.5;
const NEW_WORD_COUNT = { min: 2, max: 5 };

/** Words that introduce a reason without saying anything about it. */
const FRAME_WORDS = createWordSet(`
  calling ringing phoning checking wondering wondered hoping looking need want wanted like got get
  booked cancel asked asking left messaged due set move change reschedule coming come new
`);

function countNewWords({ tokens }: Statement, statedStems: Set<string>): number {
  return getContentStems(
    tokens.filter(({ text }) => !isGenericNoun(text) && !FRAME_WORDS.has(text)),
  ).filter((stem) => !statedStems.has(stem)).length;
}

function getScore(
  statement: Statement,
  index: number,
  topics: Topic[],
  statedStems: Set<string>,
): number {
  const { tokens, turnIndex, isQuestion } = statement;
  const stems = getContentStems(tokens);
  const namedTopics = topics.filter((topic) => stems.includes(topic.stems.at(-1) ?? ''));
  const newWordCount = countNewWords(statement, statedStems);
  const isReason = REASON.test(joinTokens(tokens));
  if (newWordCount < (namedTopics.length > 0 ? 1 : NEW_WORD_COUNT.min)) return 0;
  if (isQuestion && !isReason) return 0;
  return (
    namedTopics.reduce((sum, { score }) => sum + Math.max(score + TOPIC_OFFSET, 0), 0) +
    WEIGHTS.newWord * Math.min(newWordCount, NEW_WORD_COUNT.max) +
    WEIGHTS.perTurn * Math.max(turnIndex - 1, 0) +
    WEIGHTS.perStatement * index +
    WEIGHTS.reason * Number(isReason)
  );
}

export function isStated({ stems }: Topic, statedStems: Set<string>): boolean {
  return statedStems.has(stems.at(-1) ?? '');
}

/** Quotes the statement that best says why the call was made, or returns an empty string. */
export function quoteKeySentence(call: Call, statedStems: Set<string>): string {
  const [best] = findStatements(call)
    .map((statement, index) => ({
      ...statement,
      score: getScore(statement, index, call.topics, statedStems),
    }))
    .sort((left, right) => right.score - left.score);
  if (!best || best.score < MIN_SCORE) return '';
  return `“${capitalize(formatTokens(best.tokens))}${best.isQuestion ? '?' : '.'}”`;
}

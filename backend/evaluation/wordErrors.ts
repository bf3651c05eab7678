import seedrandom from 'seedrandom';
import type { TranscriptWord } from '../src/analysis/types.js';
import { removePunctuation, type LabelledCall } from './labelledCalls.js';

/** The share of a call's words that are unclear. About half of those become errors. */
const UNCLEAR_SHARE = { min: 0.05, max: 0.5 };
const UNCLEAR_RUN_PROBABILITY = 0.6;
const MIN_CLEAR_CONFIDENCE = 0.94;
const DELETION_SHARE = 0.25;
const PAUSE_PROBABILITY = 0.06;

/** The language model favors these words, so they are misheard less, and often as each other. */
const CONFUSION_SETS = [
  'monday tuesday wednesday thursday friday saturday sunday today',
  'one two three four five six seven eight nine ten eleven twelve',
  '1 2 3 4 5 6 7 8 9 10 11 12',
  'fifteen twenty thirty forty fifty',
  '15 30 45',
  'am pm',
  'a p',
].map((words) => words.split(' '));
const FAVORED_CLEAR_PROBABILITY = 0.4;
const CONFUSION_SHARE = 0.45;

/** The built-in recognizer's usual guesses for unclear sounds. */
const COMMON_GUESSES = `
  the a and it that i to in is you of oh so no not but for on at what have will can okay yes this
  there they we be was time day like all right now one two eight six ten today
`
  .trim()
  .split(/\s+/);

/**
 * Simulates the built-in recognizer: segments end at pauses, and each word is right with the
 * probability that its confidence states. The result depends only on the call.
 */
export function addWordErrors(call: LabelledCall): LabelledCall {
  const random = seedrandom.alea(call.id);
  const pickWord = (words: string[]) => words[Math.floor(random() * words.length)]!;
  const unclearShare = UNCLEAR_SHARE.min + random() * (UNCLEAR_SHARE.max - UNCLEAR_SHARE.min);
  const runStartProbability = ((1 - UNCLEAR_RUN_PROBABILITY) * unclearShare) / (1 - unclearShare);
  let isUnclear = false;

  const recognizeWord = (text: string): TranscriptWord[] => {
    const confusionSet = CONFUSION_SETS.find((words) => words.includes(text));
    isUnclear = random() < (isUnclear ? UNCLEAR_RUN_PROBABILITY : runStartProbability);
    const isClear = !isUnclear || (confusionSet && random() < FAVORED_CLEAR_PROBABILITY);
    const confidence = isClear ? 1 - random() * (1 - MIN_CLEAR_CONFIDENCE) : random();
    if (random() < confidence) return [{ text, confidence }];
    if (random() < DELETION_SHARE) return [];
    const guesses = confusionSet && random() < CONFUSION_SHARE ? confusionSet : COMMON_GUESSES;
    return [{ text: pickWord(guesses), confidence }];
  };

  const segments: TranscriptWord[][] = [];
  for (const { text } of removePunctuation(call).turns) {
    for (const [index, word] of text.split(' ').flatMap(recognizeWord).entries()) {
      if (index === 0 || random() < PAUSE_PROBABILITY) segments.push([]);
      segments.at(-1)!.push(word);
    }
  }
  const turns = segments.map((words) => ({ text: words.map(({ text }) => text).join(' '), words }));
  return { ...call, turns };
}

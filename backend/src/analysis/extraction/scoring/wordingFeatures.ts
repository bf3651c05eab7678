import type { ClassifiedMention } from '../conversation/mentionRoles.js';
import { memoize } from '../memoize.js';
import type { Discussion } from './discussions.js';
import {
  addPrefix,
  listFeatures,
  listNgrams,
  type FeatureList,
  type FeatureTable,
} from './features.js';
import {
  getClauseWords,
  getSurroundings,
  getTurnWords,
  type MaskedText,
  type Surroundings,
} from './maskedText.js';
import type { SpokenValue } from './values.js';

type MentionInText = { mention: ClassifiedMention; text: MaskedText };

const WORD_COUNTS = { nearby: 6, turn: 8, closing: 30, farewell: 15 };
const PHRASE_LENGTHS = [1, 2, 3];

const SURROUNDING_FEATURES: FeatureTable<Surroundings[]> = {
  precedingWords: (list) =>
    list.flatMap(({ before }) => PHRASE_LENGTHS.map((length) => before.slice(-length).join(' '))),
  followingWords: (list) =>
    list.flatMap(({ after }) => PHRASE_LENGTHS.map((length) => after.slice(0, length).join(' '))),
  enclosingWords: (list) => list.map(({ before, after }) => `${before.at(-1)} _ ${after[0]}`),
  earlierWords: (list) => list.flatMap(({ before }) => before),
  laterWords: (list) => list.flatMap(({ after }) => after),
};

/** The opening of the turn that answers `mention`. */
export function listReplyNgrams({ mention, text }: MentionInText): string[] {
  return listNgrams([
    '^',
    ...getTurnWords(text, mention.clause.turnIndex + 1).slice(0, WORD_COUNTS.turn),
  ]);
}

const TURN_FEATURES: FeatureTable<MentionInText> = {
  replyWords: listReplyNgrams,
  promptWords: ({ mention, text }) =>
    listNgrams([...getTurnWords(text, mention.clause.turnIndex - 1).slice(-WORD_COUNTS.turn), '$']),
};

const CLOSING_FEATURES: FeatureTable<string[]> = {
  closingWords: (words) => listNgrams(words.slice(0, WORD_COUNTS.closing)),
  farewellWords: (words) => listNgrams(words.slice(-WORD_COUNTS.farewell)),
};

const listTurnFeatures = memoize((mention: ClassifiedMention, text: MaskedText) =>
  listFeatures(TURN_FEATURES, { mention, text }),
);

/** The words around a day or time. Each has one weight for days and times together, and one for its field. */
export function listWordingFeatures(
  { field, mentions, last }: SpokenValue,
  { text }: Discussion,
): FeatureList[] {
  const surroundings = mentions.map((mention) =>
    getSurroundings(text, mention.clause, mention[field] ?? mention, WORD_COUNTS.nearby),
  );
  const lastFeatures = listFeatures(SURROUNDING_FEATURES, surroundings.slice(-1));
  const allFeatures =
    mentions.length > 1 ? listFeatures(SURROUNDING_FEATURES, surroundings) : lastFeatures;
  const featureLists = [
    addPrefix('any', allFeatures),
    addPrefix('last', lastFeatures),
    listTurnFeatures(last, text),
  ];
  return [...featureLists, ...featureLists.map((features) => addPrefix(field, features))];
}

/** The words of the rest of the discussion, after the last mention of a slot. */
export const listClosingFeatures = memoize(({ clause }: ClassifiedMention, { text }: Discussion) =>
  listFeatures(CLOSING_FEATURES, getClauseWords(text, clause.index + 1)),
);

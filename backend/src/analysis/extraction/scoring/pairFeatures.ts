import { isOffered, type ClassifiedMention } from '../conversation/mentionRoles.js';
import type { Clause } from '../text/clauses.js';
import type { Candidate } from './candidates.js';
import type { Discussion } from './discussions.js';
import {
  addPrefix,
  capCount,
  listFeatures,
  listNgrams,
  type FeatureList,
  type FeatureTable,
} from './features.js';
import { getClauseWords } from './maskedText.js';
import { findVerdict, type Slot } from './slotFeatures.js';
import { listReplyNgrams } from './wordingFeatures.js';

/** Two slots, in the order in which they were complete. */
interface SlotPair {
  earlier: Slot;
  later: Slot;
  /** The first mention of each slot that the other slot lacks. */
  earlierMention: ClassifiedMention;
  laterMention: ClassifiedMention;
  discussion: Discussion;
}

const TRANSITION_WORD_COUNT = 20;
const CLOSING_WORD_COUNT = 40;

function isInTransition({ index }: Clause, { earlierMention, laterMention }: SlotPair): boolean {
  return index >= earlierMention.clause.index && index <= laterMention.clause.index;
}

const SLOT_PAIR_FEATURES: FeatureTable<SlotPair> = {
  shared: ({ earlier, later }) =>
    `day:${earlier.day === later.day},time:${earlier.time === later.time}`,
  isPartial: ({ earlier, later }) => [earlier, later].some(({ day, time }) => !day || !time),
  isInterleaved: ({ earlier, later, laterMention, discussion: { mentions } }) =>
    [earlier.day, earlier.time].some(
      (value) => value && mentions.indexOf(value.first) > mentions.indexOf(laterMention),
    ) ||
    (later.day !== earlier.day && earlier.mentions.some((mention) => mention === later.day?.first)),
  turnDistance: ({ earlierMention, laterMention }) =>
    capCount(laterMention.clause.turnIndex - earlierMention.clause.turnIndex, 4),
  earlierLastRole: ({ earlier }) => [earlier.day?.last.role, earlier.time?.last.role],
  isEarlierRepeated: ({ earlier, later, laterMention }) =>
    earlier.mentions.some(
      (mention) =>
        !later.mentions.includes(mention) && mention.clause.index > laterMention.clause.index,
    ),
  verdicts: ({ earlier, later, discussion }) =>
    [earlier, later].map((slot) => findVerdict(slot, discussion)).join(),
  // Of three appointments, the first and the last say little about each other.
  timesBetween: ({ earlierMention, laterMention, earlier, discussion: { mentions } }) =>
    capCount(
      mentions
        .slice(mentions.indexOf(earlierMention), mentions.indexOf(laterMention))
        .filter(
          (mention) => mention.time && isOffered(mention) && !earlier.mentions.includes(mention),
        ).length,
      2,
    ),
  negotiationCount: ({ discussion }) => capCount(discussion.negotiations.length, 2),
  cue: (pair) =>
    pair.discussion.cues.filter(({ clause }) => isInTransition(clause, pair)).map(({ cue }) => cue),
  anyCue: ({ discussion }) => discussion.cues.map(({ cue }) => cue),
  transitionAct: (pair) =>
    pair.discussion.acts.filter(({ clause }) => isInTransition(clause, pair)).map(({ act }) => act),
  transitionWords: ({ earlierMention, laterMention, discussion: { text } }) =>
    listNgrams(
      getClauseWords(text, earlierMention.clause.index, laterMention.clause.index).slice(
        -TRANSITION_WORD_COUNT,
      ),
    ),
  replyWords: ({ earlier: { day, time }, earlierMention, discussion: { text } }) =>
    listReplyNgrams({ mention: (time ?? day)?.first ?? earlierMention, text }),
  closingWords: ({ laterMention, discussion: { text } }) =>
    getClauseWords(text, laterMention.clause.index).slice(0, CLOSING_WORD_COUNT),
};

function findOwnMention(slot: Slot, other: Slot): ClassifiedMention | undefined {
  return slot.mentions.find((mention) => !other.mentions.includes(mention));
}

/** Two outcomes cannot be of one event, and each needs a mention that the other lacks. */
export function areCompatible(left: Candidate, right: Candidate): boolean {
  if (left.event && left.event === right.event) return false;
  if (!left.slot || !right.slot) return true;
  return Boolean(findOwnMention(left.slot, right.slot) && findOwnMention(right.slot, left.slot));
}

/** The evidence that a discussion agreed on both slots. */
export function listSlotPairFeatures(left: Slot, right: Slot, discussion: Discussion): FeatureList {
  const [earlierMention, laterMention] = [findOwnMention(left, right), findOwnMention(right, left)];
  if (!earlierMention || !laterMention) return [];
  const { mentions } = discussion;
  if (mentions.indexOf(earlierMention) > mentions.indexOf(laterMention)) {
    return listSlotPairFeatures(right, left, discussion);
  }
  const pair = { earlier: left, later: right, earlierMention, laterMention, discussion };
  return addPrefix('pair', listFeatures(SLOT_PAIR_FEATURES, pair));
}

const KIND_PAIR_FEATURES: FeatureTable<Candidate[]> = {
  kinds: (candidates) =>
    candidates
      .map(({ kind }) => kind)
      .sort()
      .join(),
  ruleOutcomeCount: (candidates) => candidates.filter(({ ruleOutcome }) => ruleOutcome).length,
};

/** The evidence that a discussion had outcomes of both kinds. */
export function listKindPairFeatures(left: Candidate, right: Candidate): FeatureList {
  return addPrefix('pair', listFeatures(KIND_PAIR_FEATURES, [left, right]));
}

import { isOffered, type ClassifiedMention } from '../conversation/mentionRoles.js';
import { getReliability, getSupport } from '../conversation/recognition.js';
import type { Discussion } from './discussions.js';
import { capCount, listFeatures, type FeatureList, type FeatureTable } from './features.js';
import type { SpokenValue } from './values.js';

interface RecognitionContext extends SpokenValue {
  discussion: Discussion;
  /** The mentions of other days, or of other times. */
  rivals: ClassifiedMention[];
}

/** Confidences, and sums of them, share a feature up to each of these limits. */
const CONFIDENCE_LIMITS = [0.25, 0.5, 0.7, 0.9, 1.2, 1.7, Infinity];

const roundUp = (confidence: number) => CONFIDENCE_LIMITS.find((limit) => confidence <= limit);

function getBestRivalSupport({ field, rivals }: RecognitionContext): number {
  return Math.max(0, ...rivals.filter(isOffered).map((rival) => getSupport(field, rival, rivals)));
}

const RECOGNITION_FEATURES: FeatureTable<RecognitionContext> = {
  heardSupport: ({ field, last, mentions }) => roundUp(getSupport(field, last, mentions)),
  heardReliability: ({ field, mentions }) =>
    roundUp(Math.max(...mentions.map((mention) => getReliability(field, mention)))),
  heardRivalShare: (context) =>
    roundUp(
      getBestRivalSupport(context) / getSupport(context.field, context.last, context.mentions),
    ),
  heardRole: ({ last, rivals }) => `${last.role},${capCount(rivals.filter(isOffered).length, 1)}`,
};

/** How well a day or time was heard. These features exist only in a call with word errors. */
export function listRecognitionFeatures(context: RecognitionContext): FeatureList {
  return context.discussion.call.hasWordErrors ? listFeatures(RECOGNITION_FEATURES, context) : [];
}

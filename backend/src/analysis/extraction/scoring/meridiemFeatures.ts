import { MINUTES_PER_HOUR, NOON } from '../mentions/calendar.js';
import { resolveMeridiem } from '../mentions/meridiem.js';
import type { Discussion } from './discussions.js';
import { listFeatures, type FeatureList, type FeatureTable } from './features.js';
import { getTurnWords } from './maskedText.js';
import { hasEvenMeridiems, type SpokenValue } from './values.js';

interface MeridiemContext extends SpokenValue {
  hour: number;
  discussion: Discussion;
}

/** The turns around a time whose words can say which half of the day it is in, nearest first. */
const TURN_OFFSETS = [0, -1, 1, -2, 2, -3, 3, -4, -5, -6];
const MAX_WORD_COUNT = 120;

const MERIDIEM_FEATURES: FeatureTable<MeridiemContext> = {
  hour: ({ hour }) => hour,
  rule: ({ last: { time, clause }, discussion, hour }) => {
    const resolved = time && resolveMeridiem(time, clause, discussion.call.clauses);
    const basis = `${(resolved?.minuteOfDay ?? 0) < NOON ? 'am' : 'pm'},${resolved?.isDefault ? 'default' : 'cue'}`;
    return [basis, `${basis},${hour}`];
  },
  scheduled: ({ discussion, hour }) =>
    discussion.call.scheduledEvents.map(({ minuteOfDay }) => {
      const distance = Math.abs((minuteOfDay % NOON) / MINUTES_PER_HOUR - hour);
      return `${minuteOfDay < NOON ? 'am' : 'pm'},${distance <= 2 ? 'near' : 'far'}`;
    }),
  nearbyWords: (context) =>
    hasEvenMeridiems(context) &&
    TURN_OFFSETS.flatMap((offset) =>
      getTurnWords(context.discussion.text, context.last.clause.turnIndex + offset),
    ).slice(0, MAX_WORD_COUNT),
};

/** The evidence about the half of the day, for a time that was said without "am" or "pm". */
export function listMeridiemFeatures(time: SpokenValue, discussion: Discussion): FeatureList {
  const hour = Math.floor(Number(time.value) / MINUTES_PER_HOUR);
  return listFeatures(MERIDIEM_FEATURES, { hour, discussion, ...time });
}

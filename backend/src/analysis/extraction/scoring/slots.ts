import { NIGHT_END, NOON } from '../mentions/calendar.js';
import type { Discussion } from './discussions.js';
import { addPrefix } from './features.js';
import { listMeridiemFeatures } from './meridiemFeatures.js';
import type { Evidenced, Selector } from './scorer.js';
import { listSlotFeatures, type Slot } from './slotFeatures.js';
import { listValueFeatures } from './valueFeatures.js';
import { findSpokenValues, listMeridiems, type Field, type SpokenValue } from './values.js';
import { listClosingFeatures, listWordingFeatures } from './wordingFeatures.js';

export interface EvidencedSlot extends Evidenced {
  slot: Slot;
}

interface EvidencedValue extends Evidenced {
  value: SpokenValue;
}

const MAX_VALUE_COUNT = 6;

/** For each time, and for slots without one, so that every appointment of a list has a slot. */
const MAX_SLOT_COUNT = 3;

function findValues(field: Field, discussion: Discussion, select: Selector): EvidencedValue[] {
  const values = findSpokenValues(field, discussion).map((value) => ({
    value,
    featureLists: [listValueFeatures(value, discussion), ...listWordingFeatures(value, discussion)],
  }));
  return select(values, MAX_VALUE_COUNT);
}

function combineValues(
  day: EvidencedValue | undefined,
  time: EvidencedValue | undefined,
  discussion: Discussion,
): EvidencedSlot {
  const mentions = discussion.mentions.filter(
    (mention) => day?.value.mentions.includes(mention) || time?.value.mentions.includes(mention),
  );
  const slot = { day: day?.value, time: time?.value, mentions };
  const last = mentions.at(-1);
  return {
    slot,
    featureLists: [
      ...(day?.featureLists ?? []),
      ...(time?.featureLists ?? []),
      last ? listClosingFeatures(last, discussion) : [],
      listSlotFeatures(slot, discussion),
    ],
  };
}

/** A day and a time with more mentions than this between them belong to different appointments. */
const MAX_MENTION_DISTANCE = 8;

function areNearby(day: SpokenValue, time: SpokenValue, { mentions }: Discussion): boolean {
  const getGap = (earlier: SpokenValue, later: SpokenValue) =>
    mentions.indexOf(later.first) - mentions.indexOf(earlier.last);
  return Math.max(getGap(day, time), getGap(time, day)) <= MAX_MENTION_DISTANCE;
}

/** Pairs `time`, in each half of the day that it can be in, with each nearby day and with none. */
function findTimedSlots(
  time: EvidencedValue,
  days: EvidencedValue[],
  discussion: Discussion,
): EvidencedSlot[] {
  const nearbyDays = days.filter((day) => areNearby(day.value, time.value, discussion));
  const combinations = [...nearbyDays, undefined].map((day) =>
    combineValues(day, time, discussion),
  );
  const meridiems = listMeridiems(time.value);
  const meridiemFeatures = meridiems.length > 1 ? listMeridiemFeatures(time.value, discussion) : [];
  return meridiems.flatMap((meridiem) => {
    const minuteOfDay = Number(time.value.value) + (meridiem === 'pm' ? NOON : 0);
    const features = addPrefix(meridiem, meridiemFeatures);
    return combinations.map(({ slot, featureLists }) => ({
      slot: { minuteOfDay, ...slot },
      featureLists: [...featureLists, features],
    }));
  });
}

/** "Tonight at half past midnight" has not passed, although it is on the call's date. */
function hasPassed(
  { day, minuteOfDay = Infinity }: Slot,
  { call: { start } }: Discussion,
): boolean {
  return day?.value === start.date && minuteOfDay >= NIGHT_END && minuteOfDay < start.minuteOfDay;
}

export function findSlots(discussion: Discussion, select: Selector): EvidencedSlot[] {
  const days = findValues('day', discussion, select);
  const slotGroups = [
    ...findValues('time', discussion, select).map((time) => findTimedSlots(time, days, discussion)),
    days.map((day) => combineValues(day, undefined, discussion)),
  ];
  return slotGroups.flatMap((slots) =>
    select(
      slots.filter(({ slot }) => !hasPassed(slot, discussion)),
      MAX_SLOT_COUNT,
    ),
  );
}

import { refersToEvent, type ScheduledEvent } from '../call.js';
import type { Outcome } from '../conversation/outcomes.js';
import { isShort, type Discussion } from './discussions.js';
import { listChangeFeatures, listEventFeatures } from './eventFeatures.js';
import {
  addPrefix,
  describeShape,
  listFeatures,
  type FeatureList,
  type FeatureTable,
} from './features.js';
import type { Evidenced, Selector } from './scorer.js';
import { isSameSlot, type Slot } from './slotFeatures.js';
import { findSlots, type EvidencedSlot } from './slots.js';

type Hypothesis =
  | { kind: 'booking'; slot: Slot; event?: undefined }
  | { kind: 'repeat' | 'move'; slot: Slot; event: ScheduledEvent }
  | { kind: 'cancellation'; slot?: undefined; event: ScheduledEvent };

/** An outcome that the discussion may have had. */
export type Candidate = Hypothesis &
  Evidenced & {
    /** The rules' outcome, when they found the same one. */
    ruleOutcome?: Outcome;
  };

/** Bounds the number of candidates for a contact with many scheduled events. */
const MAX_EVENT_COUNT = 4;

const KIND_FEATURES: FeatureTable<Hypothesis & { ruleOutcome?: Outcome; discussion: Discussion }> =
  {
    hasEvents: ({ discussion }) => String(discussion.call.scheduledEvents.length > 0),
    isRuleOutcome: ({ ruleOutcome }) => ruleOutcome !== undefined,
    isRuleOutcomeOfShortCall: ({ ruleOutcome, discussion }) =>
      ruleOutcome !== undefined && isShort(discussion),
    shape: ({ slot }) => slot && describeShape(slot),
    keepsDay: ({ slot, event }) => event && slot?.day?.value === event.date,
    keepsTime: ({ slot, event }) => event && slot?.minuteOfDay === event.minuteOfDay,
    hasTimePassed: ({ slot, discussion }) =>
      !slot?.day && (slot?.minuteOfDay ?? Infinity) < discussion.call.start.minuteOfDay,
  };

function isRepeat({ day, minuteOfDay }: Slot, event: ScheduledEvent): boolean {
  return (
    (day?.value ?? event.date) === event.date &&
    (minuteOfDay ?? event.minuteOfDay) === event.minuteOfDay
  );
}

function createCandidate(
  hypothesis: Hypothesis,
  featureLists: FeatureList[],
  discussion: Discussion,
): Candidate {
  const { kind, slot, event } = hypothesis;
  const ruleOutcome = discussion.outcomes.find(
    (outcome) =>
      outcome.kind === kind &&
      (outcome.kind === 'booking' || outcome.event === event) &&
      (outcome.kind === 'cancellation' || (slot && isSameSlot(slot, outcome.agreement))),
  );
  const kindFeatures = listFeatures(KIND_FEATURES, { ruleOutcome, discussion, ...hypothesis });
  return {
    ruleOutcome,
    featureLists: [...featureLists, addPrefix(kind, kindFeatures)],
    ...hypothesis,
  };
}

/** The events that the discussion points to most, and then the soonest. */
function selectEvents({ call, requests, mentions }: Discussion): ScheduledEvent[] {
  const countReferences = (event: ScheduledEvent) =>
    requests.filter((request) => request.event === event).length +
    mentions.filter((mention) => mention.day && refersToEvent(mention, event)).length;
  return call.scheduledEvents
    .map((event) => ({ event, count: countReferences(event) }))
    .sort(
      (left, right) => right.count - left.count || left.event.date.localeCompare(right.event.date),
    )
    .slice(0, MAX_EVENT_COUNT)
    .map(({ event }) => event);
}

function addKindPrefixes(features: FeatureList) {
  return {
    repeat: addPrefix('repeat', features),
    move: addPrefix('move', features),
    cancellation: addPrefix('cancellation', features),
  };
}

function findEventCandidates(slots: EvidencedSlot[], discussion: Discussion): Candidate[] {
  if (discussion.call.scheduledEvents.length === 0) return [];
  const changeFeatures = addKindPrefixes(listChangeFeatures(discussion));
  return selectEvents(discussion).flatMap((event) => {
    const eventFeatures = addKindPrefixes(listEventFeatures(event, discussion));
    const cancellationLists = [changeFeatures.cancellation, eventFeatures.cancellation];
    return [
      createCandidate({ kind: 'cancellation', event }, cancellationLists, discussion),
      ...slots.map(({ slot, featureLists }) => {
        const kind = isRepeat(slot, event) ? 'repeat' : 'move';
        return createCandidate(
          { kind, slot, event },
          [...featureLists, changeFeatures[kind], eventFeatures[kind]],
          discussion,
        );
      }),
    ];
  });
}

/** `select` narrows the days, times and slots before they are combined. */
export function findCandidates(discussion: Discussion, select: Selector): Candidate[] {
  const slots = findSlots(discussion, select);
  const isScheduled = (slot: Slot) =>
    slot.day && slot.time && discussion.call.scheduledEvents.some((event) => isRepeat(slot, event));
  return [
    ...slots
      .filter(({ slot }) => !isScheduled(slot))
      .map(({ slot, featureLists }) =>
        createCandidate({ kind: 'booking', slot }, featureLists, discussion),
      ),
    ...findEventCandidates(slots, discussion),
  ];
}

import { isDeclinedIndirectly, isDeferred, type Agreement } from '../conversation/agreements.js';
import type { DialogueAct } from '../conversation/dialogueActs.js';
import { isOffered, type ClassifiedMention } from '../conversation/mentionRoles.js';
import { memoize } from '../memoize.js';
import { getTurnDistance } from '../text/clauses.js';
import { listLaterActs, type Discussion } from './discussions.js';
import {
  capCount,
  describeMention,
  describeShape,
  listFeatures,
  type FeatureList,
  type FeatureTable,
} from './features.js';
import type { SpokenValue } from './values.js';

/** A start that the discussion may have agreed on. It has a day, a time or both. */
export interface Slot {
  day?: SpokenValue;
  time?: SpokenValue;
  /** `time` in one half of the day. */
  minuteOfDay?: number;
  /** The mentions of the day and of the time, in order. */
  mentions: ClassifiedMention[];
}

interface SlotContext extends Slot {
  discussion: Discussion;
  shape: string;
  agreements: Agreement[];
}

interface CombinationContext {
  day: SpokenValue;
  time: SpokenValue;
  mentions: ClassifiedMention[];
}

export function isSameSlot(
  { day, time }: Pick<Slot, 'day' | 'time'>,
  other: Pick<Agreement, 'day' | 'time'>,
): boolean {
  return day?.value === other.day?.date && time?.value === other.time?.minuteOfHalfDay;
}

function describeAgreement(context: SlotContext): (string | false)[] {
  const { agreements, day, time, shape } = context;
  const count = capCount(agreements.length, 2);
  const agreement = agreements.find((other) => isSameSlot(context, other));
  if (agreement) {
    const certainty = agreement.isDoubtful ? 'doubtful' : 'certain';
    const status = agreement.isConfirmed ? 'confirmed' : 'agreed';
    return ['same', `same,of${count}`, `${certainty},${status}`, `${certainty},${status},${shape}`];
  }
  return [
    `other,of${count}`,
    agreements.some((other) => !other.isDoubtful) && 'other,certain',
    agreements.some((other) => day && other.day?.date === day.value) && `sameDay,${shape}`,
    agreements.some((other) => time && other.time?.minuteOfHalfDay === time.value) &&
      `sameTime,${shape}`,
  ];
}

const listProposals = memoize(({ negotiations }: Discussion) =>
  negotiations.flatMap(({ proposals }) => proposals),
);

const listAgreements = memoize(({ outcomes }: Discussion) =>
  outcomes.flatMap((outcome) => (outcome.kind === 'cancellation' ? [] : outcome.agreement)),
);

function describeProposal(context: SlotContext): (string | false | undefined)[] {
  const { negotiations, call } = context.discussion;
  const proposal = listProposals(context.discussion).findLast((other) =>
    isSameSlot(context, other),
  );
  if (!proposal) return [`none,${context.shape}`];
  return [
    `${proposal.status},${context.shape}`,
    negotiations.some(({ proposals }) => proposals.at(-1) === proposal) &&
      `final,${proposal.status}`,
    proposal.alternatives.length > 0 && 'undecided',
    proposal.isRevived && 'revived',
    proposal.isChosen && 'chosen',
    negotiations.some(
      ({ proposals }) =>
        proposals.at(-1)?.isChosen && proposals.at(-1) !== proposal && proposals.includes(proposal),
    ) && 'notChosen',
    isDeferred({ proposal, call }) && 'deferred',
    isDeclinedIndirectly({ proposal, call }) && 'declined',
  ];
}

/** For a slot without a day or without a time: the mentions of the part that it lacks. */
function describeOmissions({ day, time, shape, discussion }: SlotContext): string[] {
  const own = day ?? time;
  if (!own || (day && time)) return [];
  const firstIndex = discussion.mentions.indexOf(own.first);
  return discussion.mentions.flatMap((mention, index) => {
    if (!(day ? mention.time : mention.day)) return [];
    const order = index < firstIndex ? 'earlier' : 'later';
    const position = own.mentions.includes(mention) ? 'joined' : order;
    const isToday = mention.day?.date === discussion.call.start.date;
    return `${shape},${position},${describeMention(mention)}${isToday ? ',today' : ''}`;
  });
}

/** The rules are more reliable on a short call, and on a start that was repeated and had no rival. */
function describeReliability(context: SlotContext): string[] {
  const { agreements, day, time, mentions, discussion } = context;
  const agreement = agreements.find((other) => isSameSlot(context, other));
  const verdict = agreement ? (agreement.isDoubtful ? 'doubtful' : 'certain') : 'rejected';
  const rivals = discussion.mentions.filter(
    (mention) => isOffered(mention) && !mentions.includes(mention),
  );
  const turnCount = discussion.text.turnSpans.size;
  const repetitions = [day, time].map((value) => capCount(value?.mentions.length ?? 0, 2));
  return [
    `${verdict},turns${[2, 4, 8, 12, Infinity].find((limit) => turnCount <= limit)}`,
    `${verdict},rivals${capCount(rivals.length, 4)}`,
    `${verdict},repetitions${repetitions.join('/')},rivals${capCount(rivals.length, 1)}`,
  ];
}

const DECISIVE_ACTS = new Set<DialogueAct>(['fail', 'withdraw', 'book', 'confirm']);

/** The last booking or failure that is reported after the slot, before another one is offered. */
export function findVerdict({ mentions }: Slot, discussion: Discussion): DialogueAct | 'none' {
  const firstIndex =
    mentions.findLast(({ time }) => time)?.clause.index ?? mentions.at(-1)?.clause.index ?? 0;
  const rival = discussion.mentions.find(
    (mention) =>
      mention.clause.index > firstIndex &&
      mention.role === 'proposed' &&
      mention.time &&
      !mentions.includes(mention),
  );
  const endIndex = rival?.clause.index ?? Infinity;
  const verdict = discussion.acts.findLast(
    ({ act, clause }) =>
      DECISIVE_ACTS.has(act) && clause.index >= firstIndex && clause.index < endIndex,
  );
  return verdict?.act ?? 'none';
}

const SLOT_FEATURES: FeatureTable<SlotContext> = {
  reliability: describeReliability,
  shape: ({ shape }) => shape,
  verdict: (context) => {
    const verdict = findVerdict(context, context.discussion);
    return [verdict, `${verdict},of${capCount(context.agreements.length, 1)}`];
  },
  agreement: describeAgreement,
  proposal: describeProposal,
  omitted: describeOmissions,
  closingAct: ({ mentions, discussion }) => {
    const last = mentions.at(-1);
    return last && listLaterActs(last, discussion);
  },
};

function listJointMentions({ day, time }: CombinationContext): ClassifiedMention[] {
  return day.mentions.filter((mention) => time.mentions.includes(mention));
}

function describeInterlude({ day, time, mentions }: CombinationContext): string[] {
  const [dayIndex, timeIndex] = [mentions.indexOf(day.last), mentions.indexOf(time.last)];
  const order = dayIndex <= timeIndex ? 'dayFirst' : 'timeFirst';
  const interlude = mentions
    .slice(Math.min(dayIndex, timeIndex) + 1, Math.max(dayIndex, timeIndex))
    .filter(({ role }) => role !== 'numeric');
  const describeOthers = ({ field, mentions: ownMentions }: SpokenValue) =>
    interlude
      .filter((mention) => mention[field] && !ownMentions.includes(mention))
      .map(({ role }) => `${order},${field},${role}`);
  return [
    `${order},${capCount(interlude.length)}`,
    ...describeOthers(day),
    ...describeOthers(time),
  ];
}

/** True when the day is the last one that passes `filter` before some mention of the time. */
function isLastDayBeforeTime(
  { day, time, mentions }: CombinationContext,
  filter: (mention: ClassifiedMention) => boolean,
): boolean {
  return time.mentions.some((timeMention) => {
    const dayMention = mentions
      .slice(0, mentions.indexOf(timeMention) + 1)
      .findLast((mention) => mention.day && filter(mention));
    return dayMention !== undefined && day.mentions.includes(dayMention);
  });
}

/** The evidence that a day and a time belong together. */
const COMBINATION_FEATURES: FeatureTable<CombinationContext> = {
  jointCount: (context) => capCount(listJointMentions(context).length, 2),
  jointRole: (context) => listJointMentions(context).at(-1)?.role,
  timeWithOtherDay: ({ day, time }) =>
    time.mentions
      .filter((other) => other.day && !day.mentions.includes(other))
      .map(({ role }) => role),
  dayWithOtherTime: ({ day, time }) =>
    day.mentions
      .filter((other) => other.time && !time.mentions.includes(other))
      .map(({ role }) => role),
  turnDistance: ({ day, time }) => {
    const timeClauses = time.mentions.map(({ clause }) => clause);
    const distances = day.mentions.map(({ clause }) => getTurnDistance(clause, timeClauses));
    return capCount(Math.min(...distances), 5);
  },
  interlude: describeInterlude,
  isLastDay: (context) => isLastDayBeforeTime(context, () => true),
  isLastProposedDay: (context) => isLastDayBeforeTime(context, ({ role }) => role === 'proposed'),
};

export function listSlotFeatures(slot: Slot, discussion: Discussion): FeatureList {
  const { day, time } = slot;
  const agreements = listAgreements(discussion);
  return [
    ...listFeatures(SLOT_FEATURES, { discussion, agreements, shape: describeShape(slot), ...slot }),
    ...(day && time
      ? listFeatures(COMBINATION_FEATURES, { day, time, mentions: discussion.mentions })
      : []),
  ];
}

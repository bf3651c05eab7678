import { isOffered, type ClassifiedMention } from '../conversation/mentionRoles.js';
import { countDaysBetween, MINUTES_PER_HOUR, NOON } from '../mentions/calendar.js';
import { listLaterActs, type Discussion } from './discussions.js';
import {
  addPrefix,
  capCount,
  describeMention,
  listFeatures,
  type FeatureList,
  type FeatureTable,
} from './features.js';
import { getSurroundings, getTurnWords } from './maskedText.js';
import { listRecognitionFeatures } from './recognitionFeatures.js';
import type { Field, SpokenValue } from './values.js';

interface ValueContext extends SpokenValue {
  discussion: Discussion;
  /** The mentions of other days, or of other times. */
  rivals: ClassifiedMention[];
  laterRivals: ClassifiedMention[];
  turnIndex: number;
}

const CHOICE_WORD_COUNT = 16;

/** Where the value stands among the options of one turn, which "the later one" chooses between. */
function getOptionPosition({
  last,
  rivals,
  turnIndex,
  discussion,
}: ValueContext): string | undefined {
  const index = discussion.mentions.indexOf(last);
  const rivalIndexes = rivals
    .filter((rival) => isOffered(rival) && rival.clause.turnIndex === turnIndex)
    .map((rival) => discussion.mentions.indexOf(rival));
  if (rivalIndexes.length === 0) return undefined;
  if (rivalIndexes.every((other) => other > index)) return 'first';
  return rivalIndexes.every((other) => other < index) ? 'last' : 'middle';
}

function listChoiceWords(context: ValueContext): string[] {
  const position = getOptionPosition(context);
  const reply = position ? getTurnWords(context.discussion.text, context.turnIndex + 1) : [];
  return reply.slice(-CHOICE_WORD_COUNT).map((word) => `${position} ${word}`);
}

const HISTORY_FEATURES: FeatureTable<ValueContext> = {
  turnCount: ({ mentions }) =>
    capCount(new Set(mentions.map(({ clause }) => clause.turnIndex)).size),
  role: ({ mentions }) => mentions.map(({ role }) => role),
  firstRole: ({ first }) => first.role,
  lastRole: ({ last }) => [last.role, describeMention(last)],
  isQuestion: ({ last }) => last.clause.isQuestion,
  isEchoed: ({ mentions }) =>
    mentions.some(
      ({ clause }, index) => mentions[index - 1]?.clause.turnIndex === clause.turnIndex - 1,
    ),
  clauseLength: ({ last }) =>
    capCount(Math.floor((last.clause.tokens.length - (last.end - last.start)) / 2), 4),
  turnsFromStart: ({ turnIndex }) => capCount(turnIndex),
  turnsToEnd: ({ discussion, turnIndex }) =>
    capCount((discussion.clauses.at(-1)?.turnIndex ?? turnIndex) - turnIndex, 5),
  ownAct: ({ discussion, last }) =>
    discussion.acts.find(({ clause }) => clause === last.clause)?.act,
  laterAct: ({ discussion, last }) => listLaterActs(last, discussion),
  rivalCount: ({ rivals }) => capCount(rivals.filter(isOffered).length, 2),
  optionPosition: getOptionPosition,
  choiceWords: listChoiceWords,
  laterRivalCount: ({ laterRivals }) => capCount(laterRivals.filter(isOffered).length),
  laterRival: ({ laterRivals, turnIndex }) =>
    laterRivals.flatMap((rival) => [
      describeMention(rival),
      `${rival.role},${capCount(rival.clause.turnIndex - turnIndex)}`,
    ]),
  nextMention: ({ discussion: { mentions }, last, turnIndex }) => {
    const next = mentions.slice(mentions.indexOf(last) + 1).find(({ role }) => role !== 'numeric');
    return next
      ? `${describeMention(next)},${capCount(next.clause.turnIndex - turnIndex, 2)}`
      : 'none';
  },
};

/** For a day with several readings: whether this is the rules' one, and whether it is the earliest. */
function describeReading({ value, first: { day } }: ValueContext): string | undefined {
  if (!day?.otherDates?.length) return undefined;
  const isEarliest = [day.date, ...day.otherDates].every((date) => date >= String(value));
  return `${day.date === value ? 'default' : 'other'},${isEarliest ? 'earliest' : 'later'}`;
}

/** For a day with several readings: how far this one is from the day that was named before it. */
function describeAnchor(context: ValueContext): string[] {
  const {
    value,
    first,
    discussion: { mentions },
  } = context;
  const reading = describeReading(context);
  const anchor = mentions.slice(0, mentions.indexOf(first)).findLast(({ day }) => day);
  if (!reading || !anchor?.day) return [];
  const dayCount = countDaysBetween(anchor.day.date, String(value));
  const distance = `${Math.sign(dayCount)},${capCount(Math.floor(Math.abs(dayCount) / 4), 2)}`;
  const turnCount = capCount(first.clause.turnIndex - anchor.clause.turnIndex);
  return [reading, anchor.role, turnCount].map((circumstance) => `${distance},${circumstance}`);
}

function listReadingWords(context: ValueContext): string[] {
  const { first, discussion } = context;
  const reading = describeReading(context);
  if (!reading) return [];
  const { before } = getSurroundings(discussion.text, first.clause, first.day ?? first, 1);
  return before.map((word) => `${reading} ${word}`);
}

const FIELD_FEATURES: Record<Field, FeatureTable<ValueContext>> = {
  day: {
    daysAhead: ({ value, discussion }) => {
      const dayCount = countDaysBetween(discussion.call.start.date, String(value));
      return [0, 1, 7, 14, 45, Infinity].find((limit) => dayCount <= limit);
    },
    isAmbiguous: ({ last }) => last.day?.isAmbiguous,
    isScheduled: ({ value, discussion }) =>
      discussion.call.scheduledEvents.some(({ date }) => date === value),
    isDefaultReading: ({ value, mentions }) => mentions.some(({ day }) => day?.date === value),
    isOnlyReading: ({ mentions }) => mentions.some(({ day }) => !day?.otherDates?.length),
    reading: describeReading,
    anchor: describeAnchor,
    readingWords: listReadingWords,
  },
  time: {
    minuteStep: ({ value }) =>
      [MINUTES_PER_HOUR, 30, 15, 5, 1].find((step) => Number(value) % step === 0),
    hasMeridiem: ({ mentions }) => mentions.some(({ time }) => time?.meridiem),
    isScheduled: ({ value, discussion }) =>
      discussion.call.scheduledEvents.some(({ minuteOfDay }) => minuteOfDay % NOON === value),
    isOnlyNumeric: ({ mentions }) => mentions.every(({ role }) => role === 'numeric'),
    isWordOne: ({ mentions }) =>
      mentions.every(({ clause, time }) => clause.tokens[(time?.end ?? 0) - 1]?.text === 'one'),
  },
};

/** The evidence that an appointment is on one day, or at one time. */
export function listValueFeatures(spokenValue: SpokenValue, discussion: Discussion): FeatureList {
  const { field, mentions, last } = spokenValue;
  const isRival = (mention: ClassifiedMention) =>
    mention[field] && mention.role !== 'numeric' && !mentions.includes(mention);
  const context = {
    discussion,
    rivals: discussion.mentions.filter(isRival),
    laterRivals: discussion.mentions.slice(discussion.mentions.indexOf(last)).filter(isRival),
    turnIndex: last.clause.turnIndex,
    ...spokenValue,
  };
  return addPrefix(field, [
    ...listFeatures(HISTORY_FEATURES, context),
    ...listFeatures(FIELD_FEATURES[field], context),
    ...listRecognitionFeatures(context),
  ]);
}

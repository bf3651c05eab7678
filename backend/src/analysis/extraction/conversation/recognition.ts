import type { Call } from '../call.js';
import { containsPhrase } from '../text/clauses.js';
import { compilePhrases } from '../text/phrases.js';
import type { Agreement } from './agreements.js';
import type { ClassifiedMention } from './mentionRoles.js';
import { hasSameDay, hasSameTime } from './proposals.js';

type Field = 'day' | 'time';
type Slot = Pick<ClassifiedMention, Field>;

const FIELDS: Field[] = ['day', 'time'];
const HAS_SAME_VALUE = { day: hasSameDay, time: hasSameTime };

/** Thresholds on support: the summed confidence of all the mentions of one day or time. */
const SUPPORT = {
  /** Below this, a value is taken for a recognition error. */
  plausible: 0.25,
  /** From this on, a value needs no confirmation, unless it has a rival. */
  certain: 0.8,
};

/** In unclear speech, a rival with this share of the winner's support leaves the choice open. */
const MAX_RIVAL_SHARE = 0.5;

const APPOINTMENT = compilePhrases(`
  appointments?, (?:re)?schedul\\w+, book\\w*, reserv\\w+, meet\\w*, see you, come, visit, viewing,
  move, what (?:day|time)
`);

function getSupport(field: Field, slot: Slot, mentions: ClassifiedMention[]): number {
  return mentions
    .filter((mention) => HAS_SAME_VALUE[field](mention, slot))
    .reduce((sum, mention) => sum + (mention[field]?.confidence ?? 0), 0);
}

/** Removes each day and time that the recognizer doubted and no repetition supports. */
export function removeMisrecognitions(mentions: ClassifiedMention[]): ClassifiedMention[] {
  return mentions.flatMap((mention) => {
    const isPlausible = (field: Field) =>
      (mention[field]?.confidence ?? 0) >= SUPPORT.plausible ||
      getSupport(field, mention, mentions) >= SUPPORT.plausible;
    const day = isPlausible('day') ? mention.day : undefined;
    const time = isPlausible('time') ? mention.time : undefined;
    return day || time ? { ...mention, day, time } : [];
  });
}

/** Marks `agreement` as doubtful when its day or time was not heard well enough. */
export function applyRecognitionDoubt(
  agreement: Agreement,
  mentions: ClassifiedMention[],
): Agreement {
  const isUnclear = FIELDS.some(
    (field) => agreement[field] && getSupport(field, agreement, mentions) < SUPPORT.certain,
  );
  return { ...agreement, isDoubtful: agreement.isDoubtful || isUnclear };
}

/** Returns the mention of the best supported day or time, and whether another comes close. */
function electValue(
  field: Field,
  mentions: ClassifiedMention[],
): { mention?: ClassifiedMention; hasRival: boolean } {
  const ranking = mentions
    .filter((mention) => mention[field])
    .map((mention) => ({ mention, support: getSupport(field, mention, mentions) }))
    .sort(
      (left, right) =>
        right.support - left.support ||
        Number(!left.mention.time?.meridiem) - Number(!right.mention.time?.meridiem),
    );
  const [winner] = ranking;
  if (!winner) return { hasRival: false };
  const rival = ranking.find(({ mention }) => !HAS_SAME_VALUE[field](mention, winner.mention));
  return {
    mention: winner.mention,
    hasRival: (rival?.support ?? 0) > winner.support * MAX_RIVAL_SHARE,
  };
}

/** "Today" is in most greetings, whose other words an unclear call does not preserve. */
function isCandidate({ role, day, time }: ClassifiedMention, call: Call): boolean {
  const isPast = day !== undefined && day.date < call.start.date;
  const isGreeting = day?.date === call.start.date && !time;
  return role !== 'superseded' && !isPast && !isGreeting;
}

/** Finds the appointment of an unclear call: the day and the time with the most support. */
export function electAgreement(mentions: ClassifiedMention[], call: Call): Agreement[] {
  const candidates = mentions.filter((mention) => isCandidate(mention, call));
  const dayVote = electValue('day', candidates);
  const timeVote = electValue('time', candidates);
  const slot = { day: dayVote.mention?.day, time: timeVote.mention?.time };
  if (!slot.day || !slot.time) return [];

  const winners = candidates.filter(
    (mention) => hasSameDay(mention, slot) || hasSameTime(mention, slot),
  );
  const hasIntent = containsPhrase(call.clauses, APPOINTMENT);
  const isProposed = winners.some(({ role }) => role === 'proposed');
  if (!hasIntent && !isProposed) return [];
  const isRefused = winners.at(-1)?.role === 'refused';
  const isDoubtful =
    dayVote.hasRival ||
    timeVote.hasRival ||
    !hasIntent ||
    isRefused ||
    slot.day.isAmbiguous === true;
  return [{ ...slot, mentions: winners, history: winners, isConfirmed: false, isDoubtful }];
}

import { containsPhrase, indexByClause, selectTurns, type Clause } from '../text/clauses.js';
import { compilePhrases, createWordSet, hasOverlap, type Span } from '../text/phrases.js';
import { joinTokens, sliceTokens, type Token } from '../text/tokens.js';
import { findRelativeDays, findRelativeTimes } from './relativeMentions.js';
import { NOON, shiftDate, type LocalDate, type LocalDateTime } from './calendar.js';
import { findDayMentions, type DayMention } from './dayMentions.js';
import type { DayContext, DayValue } from './dayResolution.js';
import {
  findTimeForms,
  findTimeMentions,
  type ClockTime,
  type TimeMention,
} from './timeMentions.js';

export type Recognized<Mention> = Mention & { confidence: number };

/** These words can be misheard without changing the day or the reading of the clock. */
const MINOR_WORDS = createWordSet("am pm o'clock at on the of in");

/** One wrong word makes a day or time wrong, so it is as certain as its weakest. */
function getValueConfidence(tokens: Token[]): number {
  const valueTokens = tokens.filter(({ text }) => !MINOR_WORDS.has(text));
  return Math.min(1, ...valueTokens.map(({ confidence }) => confidence));
}

/** A day, a time, or a day with its time, as said in one clause. */
export interface SlotMention extends Span {
  clause: Clause;
  day?: Recognized<DayMention>;
  time?: Recognized<TimeMention>;
  endTime?: TimeMention;
}

const TIME_QUESTION = compilePhrases(`
  (?:what|which|another|different|other|preferred|a good|what sort of) times?, when, how early,
  how late, morning, afternoon, evening, earlier, later, after (?:work|school|lunch), slots?,
  openings?, lunchtime, (?:get|be) (?:here|there), running (?:\\w+ ){0,4}(?:late|behind), come in,
  fit (?:you|me|us) in
`);

const QUANTITY_QUESTION = compilePhrases(`
  how (?:much|many|old|long|bad|big|far), (?:what|which|phone|your|account|card) number, prices?,
  costs?, rates?, fee, charge, pay(?:ing)?, dollars, pounds, quid, percent, gap, salary, address,
  (?:that|it) run, size, (?:what|which) (?:year|model|floor), date of birth, code
`);

const NEXT_WEEK = compilePhrases('next week');
const WEEK_AFTER = compilePhrases('(?:the )?week after(?: next| that)?, the following week');
const WEEK_OF = compilePhrases('week (?:of|beginning|commencing|starting)');
const THIS_WEEK = compilePhrases('this week, this \\w+day, tomorrow, sooner, earlier, by \\w+day');
const WEEK_EXCLUSION = compilePhrases(`
  not, away, off, holiday, vacation, busy, full, booked up, starts?, due, before, by, till, leave,
  leaving
`);

const WEEK_OFFER = compilePhrases(`
  can, could, would, let's, about, have to be, free, available, availability, better, book,
  schedule, come, meet, move, anything, looking at, some ?time, early, later
`);
const WEEKDAY_NAME = compilePhrases('\\w+day');
const OFFER = compilePhrases('(?:can|could) do, (?:how|what) about, free');
const MAX_ELLIPTICAL_TOKENS = 5;

/** The number of turns after a mention during which a bare number or weekday refers to it. */
const TIME_FOCUS_TURNS = 2;
const WEEK_FOCUS_TURNS = 3;

export const MOVE_VERB = compilePhrases(`
  mov(?:e|ed|ing), push(?:ed|ing)?, (?<!(?:the|that|oil|tire|tyre|no) )chang(?:e|ed|ing),
  reschedul(?:e|ed|ing), shift(?:ed|ing)(?: it)?, shift (?:it|that|the|our|my|your|you),
  switch(?:ed|ing)?, bump(?:ed)?, swap(?:ped)?, slide, postpon(?:e|ed|ing), rearrang(?:e|ed|ing),
  rebook(?:ed)?, amended, (?:bring|brought|put|pull) (?:\\S+ ){0,3}(?:forward|back),
  (?:knock|go|set) (?:\\S+ )?back (?:an?|by|half|to)
`);

function getTextBetween(clause: Clause, left: Span, right: Span): string {
  return joinTokens(clause.tokens.slice(left.end, right.start));
}

function isRange(clause: Clause, first: TimeMention, second: TimeMention): boolean {
  const separator = getTextBetween(clause, first, second);
  if (separator === 'and') return clause.tokens[first.start - 1]?.text === 'between';
  if (separator === '') return clause.tokens[first.end - 1]?.punctuation === '-';
  return /^(?:to|till|through)$/.test(separator) && !MOVE_VERB.test(clause.text);
}

/** Words between a day and a time that put them in different slots. */
const SLOT_SEPARATOR = compilePhrases('or, and, instead, not, rather, than');

const MAX_SLOT_GAP = 5;

function canCombine(slot: SlotMention, next: SlotMention): boolean {
  if ((slot.day && next.day) || (slot.time && next.time)) return false;
  if (next.start - slot.end > MAX_SLOT_GAP) return false;
  const separator = getTextBetween(slot.clause, slot, next);
  const isMoveTarget = /(?:^| )to$/.test(separator) && MOVE_VERB.test(slot.clause.text);
  return !isMoveTarget && !SLOT_SEPARATOR.test(separator);
}

function groupMentions(clause: Clause, days: DayMention[], times: TimeMention[]): SlotMention[] {
  if (days.length === 0 && times.length === 0) return [];
  const addConfidence = <Mention extends Span>(mention: Mention): Recognized<Mention> => ({
    confidence: getValueConfidence(sliceTokens(clause.tokens, mention)),
    ...mention,
  });
  const parts: SlotMention[] = [
    ...days.map((day) => ({ clause, start: day.start, end: day.end, day: addConfidence(day) })),
    ...times.map((time) => ({
      clause,
      start: time.start,
      end: time.end,
      time: addConfidence(time),
    })),
  ].sort((left, right) => left.start - right.start);

  const slots: SlotMention[] = [];
  for (const part of parts) {
    const slot = slots.at(-1);
    if (slot?.time && part.time && !slot.endTime && isRange(clause, slot.time, part.time)) {
      Object.assign(slot, { endTime: part.time, end: part.end });
    } else if (
      slot?.day &&
      !slot.time &&
      slot.day.date === part.day?.date &&
      part.start - slot.end <= 2
    ) {
      slot.end = part.end;
    } else if (slot && canCombine(slot, part)) {
      Object.assign(slot, part, { start: slot.start });
    } else {
      slots.push(part);
    }
  }
  return slots;
}

function expectsTime(clauses: Clause[], clause: Clause, lastMention?: SlotMention): boolean {
  const recentClauses = selectTurns(clauses, clause, -1, 0).filter(
    ({ index }) => index <= clause.index,
  );
  const isAfterMention = ({ index }: Clause) => index > (lastMention?.clause.index ?? -1);
  if (containsPhrase(recentClauses.filter(isAfterMention), QUANTITY_QUESTION)) return false;
  const turnDistance = clause.turnIndex - (lastMention?.clause.turnIndex ?? -Infinity);
  return (
    turnDistance <= TIME_FOCUS_TURNS ||
    containsPhrase(recentClauses, TIME_QUESTION) ||
    containsPhrase(recentClauses, MOVE_VERB)
  );
}

/** Returns a day in the week that `clause` brings under discussion, if it names one. */
function findFocus(
  { text, tokens, isQuestion }: Clause,
  { today, knownDates }: DayContext,
): DayValue | undefined {
  if (WEEK_EXCLUSION.test(text)) return undefined;
  const isAmbiguous =
    !isQuestion && tokens.length > MAX_ELLIPTICAL_TOKENS && !WEEK_OFFER.test(text);
  if (text.includes('week after next')) return { date: shiftDate(today, 14), isAmbiguous };
  if (WEEK_AFTER.test(text))
    return { date: shiftDate(knownDates.at(-1) ?? shiftDate(today, 7), 7), isAmbiguous };
  return NEXT_WEEK.test(text) ? { date: shiftDate(today, 7), isAmbiguous } : undefined;
}

/** The day and time that "a day later" and "an hour earlier" count from. */
interface Anchor {
  date?: LocalDate;
  time?: ClockTime;
}

function findRelativeSlots(
  clause: Clause,
  slots: SlotMention[],
  { date, time }: Anchor,
  isMove: boolean,
): SlotMention[] {
  const { text } = clause;
  const hasOtherDay = slots.some(({ day }) => day && day.date !== date);
  const hasOtherTime = slots.some(
    (slot) => slot.time && slot.time.minuteOfHalfDay !== time?.minuteOfHalfDay,
  );
  const days = date && !hasOtherDay ? findRelativeDays(text, date, isMove) : [];
  const times = time && !(hasOtherTime && isMove) ? findRelativeTimes(text, time, isMove) : [];
  const isUnclaimed = (span: Span) => slots.every((slot) => !hasOverlap(slot, span));
  return groupMentions(clause, days.filter(isUnclaimed), times.filter(isUnclaimed));
}

function getInitialAnchor([start, ...otherStarts]: LocalDateTime[]): Anchor {
  if (!start || otherStarts.length > 0) return {};
  const meridiem = start.minuteOfDay < NOON ? 'am' : 'pm';
  return { date: start.date, time: { minuteOfHalfDay: start.minuteOfDay % NOON, meridiem } };
}

/** Finds every day and time of the call. A bare weekday can refer to one of `scheduledStarts`. */
export function findSlotMentions(
  clauses: Clause[],
  today: LocalDate,
  scheduledStarts: LocalDateTime[],
): SlotMention[] {
  const mentions: SlotMention[] = [];
  const knownTimes = new Set(scheduledStarts.map(({ minuteOfDay }) => minuteOfDay % NOON));
  let knownDates = scheduledStarts
    .map(({ date }) => date)
    .filter((date) => date <= shiftDate(today, 7));
  const passingDates = new Set<LocalDate>();
  const initialAnchor = getInitialAnchor(scheduledStarts);
  let anchor = initialAnchor;
  let focus: (DayValue & { turnIndex: number }) | undefined;

  for (const clause of clauses) {
    const isFocusExpired = focus && clause.turnIndex - focus.turnIndex > WEEK_FOCUS_TURNS;
    if (isFocusExpired || THIS_WEEK.test(clause.text)) focus = undefined;
    const newFocus = findFocus(clause, { today, knownDates });
    if (newFocus) focus = { ...newFocus, turnIndex: clause.turnIndex };

    const isOffer = OFFER.test(clause.text);
    const days = findDayMentions(clause.text, { today, knownDates, passingDates, focus, isOffer });
    const times = findTimeMentions(clause, {
      dayMentions: days,
      expectsTime: () => expectsTime(clauses, clause, mentions.at(-1)),
      knownTimes,
    });
    const slots = groupMentions(clause, days, times);
    const isMove = MOVE_VERB.test(clause.text);
    // "Push it back a week" counts from the scheduled event; "a week later", from the last day named.
    const base = isMove ? { ...anchor, ...initialAnchor } : anchor;
    const allSlots = [...slots, ...findRelativeSlots(clause, slots, base, isMove)].sort(
      (left, right) => left.start - right.start,
    );
    if (allSlots.length === 0) continue;
    mentions.push(...allSlots);
    // A week stays under discussion while the speakers name its days.
    if (focus && days.length > 0 && WEEKDAY_NAME.test(clause.text))
      focus.turnIndex = clause.turnIndex;
    const weekStart = WEEK_OF.test(clause.text) ? days.at(-1) : undefined;
    if (weekStart) focus = { date: weekStart.date, turnIndex: clause.turnIndex };
    anchor = {
      date: days.findLast(({ date }) => date > today)?.date ?? anchor.date,
      time: allSlots.findLast(({ time }) => time)?.time ?? anchor.time,
    };

    const futureDates = allSlots
      .flatMap(({ day }) => day?.date ?? [])
      .filter((date) => date > today);
    for (const { day, time } of allSlots) {
      if (!day) continue;
      const isPassing = !time && !WEEKDAY_NAME.test(joinTokens(sliceTokens(clause.tokens, day)));
      if (!isPassing) passingDates.delete(day.date);
      else if (!knownDates.includes(day.date)) passingDates.add(day.date);
    }
    knownDates = [...knownDates.filter((date) => !futureDates.includes(date)), ...futureDates];
    times.forEach((time) => knownTimes.add(time.minuteOfHalfDay));
  }
  return mentions;
}

/** Finds the numbers outside `mentions` that have the form of a time. */
export function findNumericMentions(clauses: Clause[], mentions: SlotMention[]): SlotMention[] {
  const getMentions = indexByClause(mentions);
  return clauses.flatMap((clause) =>
    findTimeForms(clause, getMentions(clause)).flatMap((time) => groupMentions(clause, [], [time])),
  );
}

import type { Call } from '../call.js';
import { findActivities, isAboutOtherActivity } from '../mentions/activities.js';
import type { Topic } from '../mentions/topics.js';
import { getTurnDistance, type Clause } from '../text/clauses.js';
import { isCapitalized, isContentWord } from '../text/nounPhrases.js';
import { isPastTenseVerb } from '../text/partsOfSpeech.js';
import { compilePhrases, createWordSet, findMatches, joinPhrases } from '../text/phrases.js';
import { capitalize } from '../text/spelling.js';
import { joinTokens, sliceTokens, type Token } from '../text/tokens.js';
import { findCounterpartName } from './counterpart.js';

const DEFAULT_ACTIVITY = 'appointment';
const GENERIC_ACTIVITY = /^(?:appointment|meeting|visit|(?:video |phone |zoom )?call)$/;

/** Activities that are done to a thing, which then names them: "fridge delivery". */
const TRANSITIVE_ACTIVITY =
  /^(?:delivery|pickup|collection|service|repair|replacement|install|installation|fitting|removal)$/;

const PRACTITIONER = compilePhrases(
  '(?<=(?:with|see) )(?:dr|doctor) [a-z]+, dr [a-z]+(?= (?:can|has|is|could|will))',
);

const TRADE = compilePhrases(`
  dentist, dental, (?<=see (?:the|a) )doctor, vet, physical therapy, physiotherapy, therapy, dermatology,
  dermatologist, optician, chiropractor, osteopath, podiatry, orthodontist, psychologist,
  psychiatrist, counsell?ing, hair, salon, barber, tax, legal,
  mortgage, roofing, plumbing, plumber, electrician, fencing, heating, pest control, landscaping,
  locksmith, mechanic, auto repair, tyre, tire, tutoring
`);

/** An activity in these clauses is what a speaker wants arranged. */
const REQUEST = compilePhrases(`
  book, schedule, arrange, set up, plan, need, needs, like, want, due,
  (?:in|come|coming|calling|ringing) for, (?:can|could|shall) (?:i|we), let's, am after
`);

/** Meals come up in every negotiation, and name the appointment only in an invitation. */
const MEAL_NOUN = joinPhrases('lunch, dinner, coffee, breakfast, drinks?');
const MEAL = new RegExp(`${MEAL_NOUN}$`, 'i');
const INVITATION = compilePhrases(`
  (?:(?<!home )for|do|grab|get|have|buy you|fancy|about|our|book|is an?) (?:an? |some )?(?:\\w+ )?${MEAL_NOUN}(?<!(?:my|me|your|his|her) \\w+),
  ^(?:(?:and|so) )?${MEAL_NOUN}(?! (?:would|as|is|works))
`);

/** Past forms that arrange an activity, where others report one that is over. */
const ARRANGING_VERBS = createWordSet(
  'booked scheduled confirmed arranged agreed asked wanted needed wondered hoped called rang requested set put got',
);

const BONUS = { request: 1, proximity: 1, repetition: 0.5 };
const MAX_COUNTED_REPETITIONS = 3;

/** Without a request, an activity this many turns from every mention is about something else. */
const MAX_TURN_DISTANCE = 6;
const MIN_TOPIC_SCORE = { subject: 0.45, object: 0.45 };
const MAX_VERB_DISTANCE = 3;
const MAX_TRADE_TURN = 3;
const MIN_CONFIDENCE = 0.75;

function findClearMatch(
  clauses: Clause[],
  pattern: RegExp,
): { clause: Clause; tokens: Token[] } | undefined {
  return clauses
    .flatMap((clause) =>
      findMatches(clause.text, pattern).map((span) => ({
        clause,
        tokens: sliceTokens(clause.tokens, span),
      })),
    )
    .find(({ tokens }) =>
      tokens.every((token) => isContentWord(token) && token.confidence >= MIN_CONFIDENCE),
    );
}

/** Returns the surname of the doctor that the appointment is with. */
function findPractitionerName(clauses: Clause[]): string | undefined {
  const match = findClearMatch(clauses, PRACTITIONER);
  const name = match?.tokens.at(-1);
  if (!match || !name) return undefined;
  const next = match.clause.tokens[match.clause.tokens.indexOf(name) + 1];
  const surname = name.punctuation === '' && next && isCapitalized(next) ? next : name;
  return capitalize(surname.source.replace(/'s$/, ''));
}

/** True for an activity that `clause` mentions without proposing it: "she saw your X-ray". */
function isAside(name: string, clause: Clause, anchors: Clause[]): boolean {
  if (MEAL.test(name)) return !INVITATION.test(clause.text);
  const headIndex = clause.tokens.findIndex(
    ({ text }) => name.toLowerCase().split(/[ -]/).at(-1) === text,
  );
  const isPast = clause.tokens
    .slice(Math.max(headIndex - MAX_VERB_DISTANCE, 0), headIndex)
    .some(({ text }) => isPastTenseVerb(text) && !ARRANGING_VERBS.has(text));
  return isPast && !anchors.includes(clause) && !REQUEST.test(clause.text);
}

/** Names the activity that `clauses` arrange; `anchors` are the clauses that name its time. */
function findActivityName(clauses: Clause[], anchors: Clause[]): string {
  const candidates = clauses
    .flatMap((clause) => findActivities(clause).map((activity) => ({ clause, ...activity })))
    .filter(({ clause }) => anchors.includes(clause) || !isAboutOtherActivity(clause));
  const scoredCandidates = candidates.flatMap(({ name, score, isSpecific, clause }) => {
    const isRequested = REQUEST.test(clause.text);
    const turnDistance = getTurnDistance(clause, anchors);
    const repetitionCount = isSpecific
      ? candidates.filter((other) => other.name === name).length - 1
      : 0;
    const isFar = turnDistance > MAX_TURN_DISTANCE && !isRequested;
    if (isFar || (isSpecific && isAside(name, clause, anchors))) return [];
    const bonus =
      (isRequested ? BONUS.request : 0) +
      (turnDistance === 0 ? BONUS.proximity : 0) +
      Math.min(repetitionCount, MAX_COUNTED_REPETITIONS) * BONUS.repetition;
    return { name, score: score + (isSpecific ? bonus : bonus / 2) };
  });
  return (
    scoredCandidates.sort((left, right) => right.score - left.score)[0]?.name ?? DEFAULT_ACTIVITY
  );
}

/** Returns the likeliest topic of `clauses` that is a thing, and not an activity. */
function findSubject(clauses: Clause[], topics: Topic[]): Topic | undefined {
  return topics.find(
    ({ clause, stems }) =>
      clauses.includes(clause) &&
      !findActivities(clause).some(({ name }) => name.toLowerCase().includes(stems.at(-1) ?? '')),
  );
}

/** Makes `activity` specific with what the call is about, where that is clear enough. */
function describePurpose(activity: string, clauses: Clause[], topics: Topic[]): string {
  const subject = findSubject(clauses, topics);
  if (TRANSITIVE_ACTIVITY.test(activity) && subject && subject.score >= MIN_TOPIC_SCORE.object)
    return `${subject.nouns.replace(/^new | (?:enquiry|inquiry|order|booking)$/g, '')} ${activity}`;
  if (!GENERIC_ACTIVITY.test(activity)) return activity;

  if (activity === DEFAULT_ACTIVITY && subject?.isBooked) return subject.nouns;
  const trade =
    activity === DEFAULT_ACTIVITY
      ? findClearMatch(
          clauses.filter(({ turnIndex }) => turnIndex <= MAX_TRADE_TURN),
          TRADE,
        )
      : undefined;
  if (trade) return `${joinTokens(trade.tokens)} ${activity}`;
  const isClear = subject && (subject.isReason || subject.score >= MIN_TOPIC_SCORE.subject);
  return isClear ? `${activity} about ${subject.name}` : activity;
}

/** Writes a title such as "Viewing with Dana" for the appointment that `clauses` arrange. */
export function createEventTitle(clauses: Clause[], anchors: Clause[], call: Call): string {
  const activity = findActivityName(clauses, anchors);
  const practitionerName = findPractitionerName(clauses);
  if (practitionerName) return capitalize(`${activity} with Dr ${practitionerName}`);

  const purpose = describePurpose(activity, clauses, call.topics);
  const name = purpose.includes(' about ') ? undefined : findCounterpartName(call);
  return capitalize(name ? `${purpose} with ${name}` : purpose);
}

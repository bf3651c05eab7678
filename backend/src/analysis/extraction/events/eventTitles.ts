import { getShortName, type Call } from '../call.js';
import { findActivities, isAboutOtherActivity } from '../mentions/activities.js';
import type { Topic } from '../mentions/topics.js';
import type { Clause } from '../text/clauses.js';
import { isCapitalized, isContentWord } from '../text/nounPhrases.js';
import { compilePhrases, findMatches } from '../text/phrases.js';
import { capitalize } from '../text/spelling.js';
import { joinTokens, sliceTokens, type Token } from '../text/tokens.js';

const DEFAULT_ACTIVITY = 'appointment';
const GENERIC_ACTIVITY = /^(?:appointment|meeting|visit|call)$/;

const PRACTITIONER = compilePhrases(
  '(?<=(?:with|see) )(?:dr|doctor) [a-z]+, dr [a-z]+(?= (?:can|has|is|could|will))',
);

const TRADE = compilePhrases(`
  dentist, dental, doctor, vet, physical therapy, physiotherapy, therapy, dermatology,
  dermatologist, optician, chiropractor, osteopath, podiatry, orthodontist, psychologist,
  psychiatrist, counsell?ing, hair, salon, barber, tax, bank(?! holiday| statement| details), legal,
  mortgage, roofing, plumbing, plumber, electrician, fencing, heating, pest control, landscaping,
  locksmith, mechanic, auto repair, tyre, tire, tutoring
`);

/** An activity in these clauses is what a speaker wants arranged. */
const REQUEST = compilePhrases(`
  book, schedule, arrange, set up, plan, need, needs, like, want, due,
  (?:in|come|coming|calling|ringing) for, (?:can|could|shall) (?:i|we), let's, am after
`);

const BONUS = { request: 1, proximity: 1, repetition: 0.5 };
const MAX_COUNTED_REPETITIONS = 3;

/** Without a request, an activity this many turns from every mention is about something else. */
const MAX_TURN_DISTANCE = 6;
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
  return capitalize((name.punctuation === '' && next && isCapitalized(next) ? next : name).source);
}

/** Names the activity that `clauses` arrange; `anchors` are the clauses that name its time. */
function findActivityName(clauses: Clause[], anchors: Clause[]): string {
  const candidates = clauses
    .filter((clause) => anchors.includes(clause) || !isAboutOtherActivity(clause))
    .flatMap((clause) => findActivities(clause).map((activity) => ({ ...activity, clause })));
  const scoredCandidates = candidates.flatMap(({ name, score, isSpecific, clause }) => {
    const isRequested = REQUEST.test(clause.text);
    const turnDistance = Math.min(
      ...anchors.map(({ turnIndex }) => Math.abs(turnIndex - clause.turnIndex)),
    );
    if (turnDistance > MAX_TURN_DISTANCE && !isRequested) return [];
    const repetitionCount = isSpecific
      ? candidates.filter((other) => other.name === name).length - 1
      : 0;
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

function findSubject(clauses: Clause[], topics: Topic[]): Topic | undefined {
  return topics.find(({ clause, isReason }) => isReason && clauses.includes(clause));
}

/** Writes a title such as "Viewing with Dana" for the appointment that `clauses` arrange. */
export function createEventTitle(clauses: Clause[], anchors: Clause[], call: Call): string {
  const activity = findActivityName(clauses, anchors);
  const practitionerName = findPractitionerName(clauses);
  if (practitionerName) return capitalize(`${activity} with Dr ${practitionerName}`);

  const trade = activity === DEFAULT_ACTIVITY ? findClearMatch(clauses, TRADE) : undefined;
  const subject =
    GENERIC_ACTIVITY.test(activity) && !trade ? findSubject(clauses, call.topics) : undefined;
  if (subject) return capitalize(`${activity} about ${subject.name}`);

  const purpose = trade ? `${joinTokens(trade.tokens)} ${activity}` : activity;
  return capitalize(
    call.contactName ? `${purpose} with ${getShortName(call.contactName)}` : purpose,
  );
}

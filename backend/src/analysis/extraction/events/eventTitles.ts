import { getShortName, type Call } from '../call.js';
import type { Clause } from '../text/clauses.js';
import { capitalize } from '../text/spelling.js';
import { isContentWord } from '../text/nounPhrases.js';
import { compilePhrases, findMatches } from '../text/phrases.js';
import type { Topic } from '../mentions/topics.js';
import { joinTokens, sliceTokens, type Token } from '../text/tokens.js';
import { findActivities } from '../mentions/activities.js';

const PRACTITIONER = compilePhrases(
  '(?<=(?:with|see) )(?:dr|doctor) [a-z]+, dr [a-z]+(?= (?:can|has|is|could|will))',
);
const TRADE = compilePhrases(`
  dentist, dental, doctor, vet, physical therapy, physiotherapy, therapy, dermatology, dermatologist, optician, chiropractor, osteopath, podiatry,
  orthodontist, psychologist, psychiatrist, counsell?ing, hair, salon, barber, tax, bank, legal, mortgage, roofing, plumbing, plumber, electrician,
  fencing, heating, pest control, landscaping, locksmith, mechanic, auto repair, tyre, tire
`);

const MIN_CONFIDENCE = 0.75;
const MIN_TOPIC_SCORE = 2.8;

const PAST_OR_NEGATED = compilePhrases('was, were, had, did, ago, last, not, no longer, cancel');

function findClearPhrase(clauses: Clause[], pattern: RegExp): Token[] | undefined {
  return clauses
    .flatMap(({ text, tokens }) =>
      findMatches(text, pattern).map((span) => sliceTokens(tokens, span)),
    )
    .find((tokens) =>
      tokens.every((token) => isContentWord(token) && token.confidence >= MIN_CONFIDENCE),
    );
}

/** Names the activity that `clauses` arrange, preferring one said in `anchors`. */
function findActivityName(clauses: Clause[], anchors: Clause[]): string {
  const sentenceIndexes = new Set(anchors.map(({ sentenceIndex }) => sentenceIndex));
  const activities = clauses
    .filter(
      (clause) =>
        !PAST_OR_NEGATED.test(clause.text) || / (?:hoping|wondering|thinking) /.test(clause.text),
    )
    .flatMap((clause) =>
      findActivities(clause).map(({ name, score }) => ({
        name,
        score: score + (sentenceIndexes.has(clause.sentenceIndex) ? 1 : 0),
      })),
    );
  return activities.sort((left, right) => right.score - left.score)[0]?.name ?? 'appointment';
}

/** Makes "appointment" specific, by the trade or the main topic of `clauses`. */
function describePurpose(
  activityName: string,
  clauses: Clause[],
  topics: Topic[],
): string | undefined {
  const trade = findClearPhrase(clauses, TRADE);
  if (trade && activityName === 'appointment') return `${joinTokens(trade)} appointment`;
  const topic = topics.find(
    ({ clause, score }) => score >= MIN_TOPIC_SCORE && clauses.includes(clause),
  );
  return topic && `${activityName} about ${topic.name}`;
}

/** Writes a title such as "Viewing with Dana" for the appointment that `clauses` arrange. */
export function createEventTitle(clauses: Clause[], anchors: Clause[], call: Call): string {
  const activityName = findActivityName(clauses, anchors).replace(/^booking$/, 'appointment');
  const practitionerName = findClearPhrase(clauses, PRACTITIONER)?.[1]?.source;
  if (practitionerName)
    return capitalize(`${activityName} with Dr ${capitalize(practitionerName)}`);

  const isGeneric = /^(?:appointment|meeting|visit|call)$/.test(activityName);
  const purpose =
    (isGeneric ? describePurpose(activityName, clauses, call.topics) : undefined) ?? activityName;
  const withName = call.contactName && `${purpose} with ${getShortName(call.contactName)}`;
  return capitalize(withName && !purpose.includes(' about ') ? withName : purpose);
}

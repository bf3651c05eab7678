import type { Call } from '../call.js';
import type { Clause } from '../text/clauses.js';
import { capitalize } from '../text/displayText.js';
import { isContentWord } from '../text/nounPhrases.js';
import { isPersonName } from '../text/partsOfSpeech.js';
import { compilePhrases, findMatches } from '../text/phrases.js';
import { sliceTokens, type Token } from '../text/tokens.js';
import { findActivities } from '../mentions/activities.js';

const PRACTITIONER = compilePhrases(
  '(?<=(?:with|see) )(?:dr|doctor) [a-z]+, dr [a-z]+(?= (?:can|has|is|could|will))',
);
const TRADE = compilePhrases(
  'dentist, dental, doctor, vet, therapist, dermatologist, optician, chiropractor, osteopath, podiatrist, psychologist, psychiatrist, hair, salon, tax, bank',
);

const MIN_CONFIDENCE = 0.75;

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

/** Shortens "Dana Reyes" to "Dana", and keeps a business name whole. */
export function getShortName(contactName: string): string {
  const [firstName = '', ...otherNames] = contactName.trim().split(/\s+/);
  return otherNames.length === 1 && isPersonName(firstName.toLowerCase())
    ? firstName
    : contactName.trim();
}

/** Names the activity that `clauses` arrange, preferring one said in `anchors`. */
export function findActivityName(clauses: Clause[], anchors: Clause[]): string {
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
  const name = activities.sort((left, right) => right.score - left.score)[0]?.name ?? 'appointment';
  const trade = /^(?:appointment|booking)$/.test(name)
    ? findClearPhrase(clauses, TRADE)
    : undefined;
  return trade ? `${trade[0]?.text} appointment` : name.replace(/^booking$/, 'appointment');
}

export function createEventTitle(clauses: Clause[], anchors: Clause[], call: Call): string {
  const activityName = findActivityName(clauses, anchors);
  const practitioner = findClearPhrase(clauses, PRACTITIONER);
  if (practitioner) {
    const name = `Dr ${capitalize(practitioner[1]?.source ?? '')}`;
    return `${capitalize(activityName.replace(/^doctor /, ''))} with ${name}`;
  }
  return capitalize(
    call.contactName ? `${activityName} with ${getShortName(call.contactName)}` : activityName,
  );
}

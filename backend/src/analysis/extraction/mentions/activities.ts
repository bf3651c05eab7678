import { memoize } from '../memoize.js';
import type { Clause } from '../text/clauses.js';
import { isContentWord } from '../text/nounPhrases.js';
import {
  compilePhrases,
  compilePrefixes,
  compileSuffixes,
  createWordSet,
  findMatches,
  type Span,
} from '../text/phrases.js';
import { formatTokens } from '../text/spelling.js';
import { getMeanConfidence, joinTokens, type Token } from '../text/tokens.js';
import { DETERMINERS } from '../text/vocabulary.js';

/** What an appointment is for. */
export interface Activity {
  name: string;
  /** How well `name` serves as a title. */
  score: number;
  /** False for names that fit any appointment, such as "meeting". */
  isSpecific: boolean;
}

const SCORES = {
  distinct: 3.5,
  implied: 3,
  common: 2.5,
  weaklyImplied: 1.6,
  generic: 1.3,
  vague: 1,
  modifier: 1.2,
};

/** Nouns that name an appointment wherever they occur. */
const DISTINCT_NOUN = compilePhrases(`
  viewing, (?<=(?:a|the|your|our|private|group) )showing, inspection, appraisal, valuation,
  consultation, consult, interview, check ?up, tune ?up, haircut, massage, facial, manicure,
  pedicure, test drive, oil change, walk ?through, kickoff, (?<=(?:the|a) )kick off, demo, audition,
  rehearsal, mri, x ray, ultrasound, vaccinations?, blood test, mot, installation, orientation,
  mediation, deposition, open house, root canal, photo ?shoot, brunch, induction, handover,
  tastings?, grooming, (?<=(?:for|play|of) )(?:golf|tennis), physio, hygienist,
  (?<!(?:after|before|at|my|in|during|starting|over|is|got|having|making|cooking) )(?:lunch|dinner|coffee|(?<=(?:for|grab|get) )drinks)(?! (?:hour|break|time|service|rush))
`);

/** Nouns that name an appointment after a determiner or "for". */
const COMMON_NOUN = compilePhrases(`
  (?<=(?:a|car|boiler|annual|full|first) )service, barbecue, repair, replacement, install, delivery,
  collection, pick ?up, drop ?off, fitting, cleaning, clean, filling, exam, examination, test, scan,
  physical, assessment, survey, review, lesson, session, training, workshop, presentation, tour,
  closing, signing, hearing, treatment, trim, cut, breakfast, drink, party(?! of), catch up,
  follow up, estimate, measure, trial, adjustment, screening, audit, briefing, shoot, removal,
  extraction, procedure, groom, (?:skin|health|safety|eye) check
`);

const GENERIC_NOUN = compilePhrases(
  'appointment, meeting, visit, reservation, booking, (?<=(?:a|video|zoom|conference|phone|quick) )call',
);

/** Phrases that imply an activity without naming it. */
const IMPLIED_ACTIVITIES: [name: string, score: number, phraseList: string][] = [
  ['inspection', SCORES.implied, 'inspect'],
  [
    'viewing',
    SCORES.implied,
    '(?:to|and) view, (?:see|visit|show you|look at) (?:the|this|that) (?:flat|apartment|house|property|condo)',
  ],
  ['table reservation', SCORES.common, '(?<!round |around |on )(?:a|your) table, table for'],
  ['measuring visit', SCORES.common, '(?:we|and|to|can) measure'],
  ['delivery', SCORES.weaklyImplied, 'deliver'],
  [
    'pickup',
    SCORES.weaklyImplied,
    '(?<!school )pick(?:ing)? (?!you|me|us)(?:\\w+ ){0,2}up, collect (?:it|the|them), come (?:and )?get',
  ],
  [
    'call',
    SCORES.generic,
    '(?:call|ring|phone) (?:you|me) (?:back )?(?:at|on|tomorrow|\\w+day), give (?:you|me) a (?:call|ring|bell) at',
  ],
  ['meeting', SCORES.generic, 'meet, sit down, get together, regroup'],
  [
    'visit',
    SCORES.vague,
    '(?:come|pop|swing|stop|duck) (?:out|round|over|by), look at it, (?:send|have) (?:someone|somebody)',
  ],
];
const IMPLIED_PATTERNS = IMPLIED_ACTIVITIES.map(([name, score, phraseList]) => ({
  name,
  score,
  pattern: compilePhrases(phraseList),
}));

/** Nouns that read badly as a title on their own. */
const TITLE_NAMES = new Map([
  ['cut', 'haircut'],
  ['trim', 'haircut'],
  ['groom', 'grooming'],
  ['consult', 'consultation'],
  ['tastings', 'tasting'],
  ['vaccinations', 'vaccination'],
  ['hygienist', 'hygienist appointment'],
  ['physio', 'physio appointment'],
  ['estimate', 'visit for an estimate'],
  ['measure', 'measuring visit'],
  ['booking', 'appointment'],
  ['walk through', 'walkthrough'],
]);

/** Modifiers that say nothing about what the appointment is for. */
const EMPTY_MODIFIERS = createWordSet(`
  quick little new free other same available separate different proper second short long nice big whole
  conflicting earliest upcoming requested following usual regular full possible actual original existing minute hour
`);

/** In "send the estimate" and "the inspection fee", the noun names a document or a price. */
const DOCUMENT_INTRODUCTION = compileSuffixes(
  '(?:send|email|text|post|mail|bring|sign|pay|print|fee for)(?: \\S+){0,3}',
);
const DOCUMENT_CONTINUATION = compilePrefixes(
  'off, fees?, card, report, results?, history, charge, costs?',
);

/** An activity in these clauses is in the past, declined, or a speaker's other commitment. */
const OTHER_ACTIVITY = compilePhrases(`
  (?:was|were)(?! (?:hoping|wondering|thinking|looking)), had, did, ago, last, not, no longer,
  cancel, (?:after|before) (?:your|my|the), (?:am|is|are) (?:at|in|on) (?:a|an|the),
  (?:i|he|she|we) (?:\\w+ )?(?:have|has)(?: got)? (?:an?|my|to)(?! (?:\\S+ ){0,3}(?:booked|available|for you))
`);

const MIN_CONFIDENCE = 0.75;
const MAX_MODIFIERS = 2;

/** Returns the start of the noun's modifiers, or undefined when no determiner opens the phrase. */
function findPhraseStart(tokens: Token[], nounStart: number): number | undefined {
  for (let start = nounStart; start >= nounStart - MAX_MODIFIERS; start -= 1) {
    const previous = tokens[start - 1];
    if (!previous || (previous.punctuation !== '' && previous.punctuation !== '-'))
      return undefined;
    if (DETERMINERS.has(previous.text) || /^for$|'s$/.test(previous.text)) return start;
    if (!isContentWord(previous) || /^needs?$/.test(previous.text)) return undefined;
  }
  return undefined;
}

function isPhraseHead(tokens: Token[], noun: Span): boolean {
  const next = tokens[noun.end];
  if (!next || !isContentWord(next) || tokens[noun.end - 1]?.punctuation !== '') return true;
  return GENERIC_NOUN.test(next.text) || next.text.endsWith('ed');
}

function createActivity({ tokens }: Clause, noun: Span, score: number): Activity[] {
  const start = findPhraseStart(tokens, noun.start);
  const isDocument =
    DOCUMENT_INTRODUCTION.test(joinTokens(tokens.slice(0, noun.start))) ||
    DOCUMENT_CONTINUATION.test(joinTokens(tokens.slice(noun.end)));
  const isNounPhrase = start !== undefined && isPhraseHead(tokens, noun);
  if (isDocument || (score === SCORES.common && !isNounPhrase)) return [];

  const words = tokens
    .slice(start ?? noun.start, noun.end)
    .filter(({ text }) => !EMPTY_MODIFIERS.has(text));
  if (getMeanConfidence(words) < MIN_CONFIDENCE) return [];
  const hasModifier = words.length > noun.end - noun.start;
  const name = hasModifier
    ? formatTokens(words)
    : formatTokens(words).replace(/^.(?=\p{Ll})/u, (letter) => letter.toLowerCase());
  return [
    {
      name: TITLE_NAMES.get(name) ?? name,
      score: score + (hasModifier ? SCORES.modifier : 0),
      isSpecific: score >= SCORES.common,
    },
  ];
}

function readActivities(clause: Clause): Activity[] {
  const findNouns = (pattern: RegExp, score: number) =>
    findMatches(clause.text, pattern).flatMap((noun) => createActivity(clause, noun, score));
  return [
    ...findNouns(DISTINCT_NOUN, SCORES.distinct),
    ...findNouns(COMMON_NOUN, SCORES.common),
    ...findNouns(GENERIC_NOUN, SCORES.generic),
    ...IMPLIED_PATTERNS.filter(({ pattern }) => pattern.test(clause.text)).map(
      ({ name, score }) => ({ name, score, isSpecific: score >= SCORES.common }),
    ),
  ];
}

/** Several stages ask about the same clauses. */
export const findActivities = memoize(readActivities);

export function isAboutOtherActivity({ text }: Clause): boolean {
  return OTHER_ACTIVITY.test(text);
}

import type { Clause } from '../text/clauses.js';
import { formatTokens } from '../text/spelling.js';
import { isContentWord } from '../text/nounPhrases.js';
import { compilePhrases, createWordSet, findMatches, type Span } from '../text/phrases.js';
import { getMeanConfidence, type Token } from '../text/tokens.js';
import { DETERMINERS } from '../text/vocabulary.js';

interface Activity {
  name: string;
  score: number;
}

/** Nouns that name an appointment wherever they occur. */
const SPECIFIC_ACTIVITY = compilePhrases(`
  viewing, showing(?= |$)(?! (?:up|me|you|a|the)), inspection, appraisal, valuation, consultation, interview, check ?up, check up, tune ?up, haircut, massage, facial, manicure, pedicure,
  test drive, oil change, walk ?through, kickoff, (?<=(?:the|a) )kick off, consult, demo, audition, rehearsal, mri, x ray, ultrasound, vaccinations?, blood test, mot, installation, orientation, mediation,
  deposition, open house, root canal, photo ?shoot, brunch, barbecue, induction, handover, tasting, grooming, physio, hygienist
`);

/** Nouns that name an appointment after a determiner or "for". */
const COMMON_ACTIVITY = compilePhrases(`
  service, repair, replacement, install, delivery, collection, pick ?up, drop ?off, fitting, cleaning, clean, filling, exam, examination, test, scan, physical, assessment, survey, review,
  lesson, class, session, training, workshop, presentation, tour, closing, signing, hearing, treatment, trim, cut, colou?r, lunch, dinner, breakfast, coffee, drinks?, party, catch up, follow up,
  check, estimate, measure, trial, game, match, practice, adjustment, screening, audit, briefing, shoot, removal, extraction, surgery, procedure
`);

const GENERIC_ACTIVITY = compilePhrases(
  'appointment, meeting, visit, reservation, booking, (?<=(?:a|the|video|zoom|conference|phone|quick) )call',
);

/** Phrases that imply an activity without naming it. */
const IMPLIED_ACTIVITIES: [RegExp, Activity][] = [
  [compilePhrases('inspect'), { name: 'inspection', score: 3 }],
  [
    compilePhrases(
      '(?:to|and) view, (?:see|visit|show you|look at) (?:the|this|that) (?:flat|apartment|house|property|condo)',
    ),
    { name: 'viewing', score: 3 },
  ],
  [compilePhrases('(?:a|the|your) table, table for'), { name: 'table reservation', score: 2.5 }],
  [compilePhrases('(?:we|and|to|can) measure'), { name: 'measuring visit', score: 2.5 }],
  [
    compilePhrases(
      '(?:call|ring|phone) (?:you|me|back), give (?:you|me) a (?:call|ring), (?:talk|speak) (?:to you )?(?:then|tomorrow|on)',
    ),
    { name: 'call', score: 1.2 },
  ],
  [
    compilePhrases('(?:pick|picking) (?:\\w+ ){0,2}up, collect (?:it|the|them), come (?:and )?get'),
    { name: 'pickup', score: 1.6 },
  ],
  [compilePhrases('deliver'), { name: 'delivery', score: 2 }],
  [
    compilePhrases(
      '(?:come|pop|swing|stop) (?:out|round|over|by), (?:look at|have a look|take a look), send (?:someone|somebody)',
    ),
    { name: 'visit', score: 1 },
  ],
  [compilePhrases('meet, sit down, get together'), { name: 'meeting', score: 1.1 }],
];

/** Modifiers that say nothing about what the appointment is for. */
const EMPTY_MODIFIERS = createWordSet(`
  quick little new free other same available separate different proper second short long nice big whole
  conflicting earliest upcoming requested following usual regular full possible actual original existing
`);

const MIN_CONFIDENCE = 0.75;
/** Nouns that read badly as a title on their own. */
const ACTIVITY_NAMES = new Map([
  ['cut', 'haircut'],
  ['trim', 'haircut'],
  ['hygienist', 'hygienist appointment'],
  ['physio', 'physio appointment'],
  ['estimate', 'visit for an estimate'],
  ['measure', 'measuring visit'],
]);

const MAX_MODIFIERS = 2;
const GENERIC_NAMES = createWordSet('appointment meeting visit reservation booking call');

/** Returns the start of the noun's modifiers, or undefined when no determiner opens the phrase. */
function findPhraseStart(tokens: Token[], nounStart: number): number | undefined {
  for (let start = nounStart; start >= Math.max(nounStart - MAX_MODIFIERS, 0); start -= 1) {
    const previous = tokens[start - 1];
    if (!previous || (previous.punctuation !== '' && previous.punctuation !== '-'))
      return undefined;
    if (DETERMINERS.has(previous.text) || /^for$|'s$/.test(previous.text)) return start;
    if (!isContentWord(previous)) return undefined;
  }
  return undefined;
}

function createActivity(
  { tokens }: Clause,
  noun: Span,
  score: number,
  needsDeterminer: boolean,
): Activity[] {
  const start = findPhraseStart(tokens, noun.start);
  const next = tokens[noun.end];
  const isErrandObject = tokens
    .slice(Math.max((start ?? noun.start) - 3, 0), noun.start)
    .some(({ text }) => /^(?:send|email|text|post|mail|bring|sign|pay|print)$/.test(text));
  if (
    isErrandObject ||
    /^(?:off|fee|card|report|results?|history|charge|cost)$/.test(next?.text ?? '')
  )
    return [];
  const isModifier =
    next &&
    isContentWord(next) &&
    !tokens[noun.end - 1]?.punctuation &&
    !GENERIC_NAMES.has(next.text) &&
    !/ed$|^set$/.test(next.text);
  const isMeal =
    /^(?:lunch|dinner|coffee|drinks)$/.test(tokens[noun.start]?.text ?? '') &&
    !/^(?:after|before|at|my|in|during|starting|over|is|got|having|making|cooking)$/.test(
      tokens[noun.start - 1]?.text ?? '',
    );
  if (needsDeterminer && ((start === undefined && !isMeal) || isModifier)) return [];
  const words = tokens
    .slice(start ?? noun.start, noun.end)
    .filter(({ text }) => !EMPTY_MODIFIERS.has(text));
  if (getMeanConfidence(words) < MIN_CONFIDENCE) return [];
  const hasModifier = words.length > noun.end - noun.start;
  const name = formatTokens(words).replace(/^\p{Lu}(?=\p{Ll})/u, (letter) => letter.toLowerCase());
  return [{ name: ACTIVITY_NAMES.get(name) ?? name, score: score + (hasModifier ? 1.2 : 0) }];
}

export function findActivities(clause: Clause): Activity[] {
  const findNouns = (pattern: RegExp, score: number, needsDeterminer: boolean) =>
    findMatches(clause.text, pattern).flatMap((noun) =>
      createActivity(clause, noun, score, needsDeterminer),
    );
  return [
    ...findNouns(SPECIFIC_ACTIVITY, 3.5, false),
    ...findNouns(COMMON_ACTIVITY, 2.5, true),
    ...findNouns(GENERIC_ACTIVITY, 1.3, false),
    ...IMPLIED_ACTIVITIES.filter(([pattern]) => pattern.test(clause.text)).map(
      ([, activity]) => activity,
    ),
  ];
}

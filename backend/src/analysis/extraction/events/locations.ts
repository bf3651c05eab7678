import { isGenericNoun } from '../mentions/topics.js';
import type { Clause } from '../text/clauses.js';
import { findRunEnd, isCapitalized } from '../text/nounPhrases.js';
import { isKnownWord, isPastTenseVerb } from '../text/partsOfSpeech.js';
import {
  compilePhrases,
  compilePrefixes,
  compileSuffixes,
  createWordSet,
  findMatches,
} from '../text/phrases.js';
import { capitalize, formatName, formatTokens } from '../text/spelling.js';
import { getMeanConfidence, joinTokens, sliceTokens, type Token } from '../text/tokens.js';
import { HONORIFIC } from '../text/vocabulary.js';
import { findAddresses } from './addresses.js';

interface Place {
  name: string;
  tokens: Token[];
  /** How exactly `name` identifies the place: an address ranks above "the office". */
  specificity: number;
}

export type Location = Place & { clause: Clause };

const SPECIFICITY = { address: 4, namedVenue: 3, street: 2.5, venue: 1.5, lowerCaseName: 0.3 };

const VENUES = createWordSet(`
  cafe office offices warehouse depot restaurant clinic surgery hospital shop store showroom studio salon
  gym pool school college university campus library church hall centre center hotel lobby reception pub
  bar bistro diner bakery station airport terminal park branch bank plant factory yard site garage
  workshop dealership apartments club courthouse gallery museum theatre theater cinema mall market marina
  farm nursery headquarters house entrance gate stadium lab pharmacy tavern grill inn lounge property
  flat beach dock boardroom cottage crematorium
`);

/** These name a place only with a modifier: "the Lakewood location". */
const VAGUE_VENUES = createWordSet(
  'location building venue company room kitchen unit ground field practice annex',
);

const VENUE_DETERMINERS = createWordSet('the our my your their his her that');
const NAME_INTRODUCTION = compileSuffixes(`
  (?<!(?:look|looked|looking|good|bad|i am|was|work|works|me|is \\w+) )at, outside, in front of,
  (?:come|go|over|round|down|up|get|head|straight|out) (?:in)?to
`);
const VENUE_INTRODUCTION = compileSuffixes(
  "(?:meet|be|is|are|you|\\S*\\d\\S*|[ap]m|o'clock|\\w+day) in, visit, view, viewing, see",
);
const MEETING_POINT_INTRODUCTION = compileSuffixes(
  '(?:meet (?:you|me|us)|see you) (?:at|in|outside)',
);
const TIME_SUFFIX = compileSuffixes("\\S*\\d, [ap]m, o'clock");

/** Video services and numbered rooms, which need no introduction. */
const LABELLED_PLACE = compilePhrases(
  '(?<=(?:on|over|via|use|a) )(?:zoom|teams|google meet|facetime|skype), (?:room|gate|bay|studio) \\d+$',
);
const PERSON = compilePrefixes(HONORIFIC);

/** Clauses that name a place where the appointment is not. */
const OTHER_PLACE = compilePhrases(`
  (?:send|mail|post|ship|email|forward) .* to, used to, (?:spoke|met|talked) at,
  (?:was|were) (?:at|in|on|outside), this is, speaking, calling from, for calling, welcome to
`);
const CALLER_AFFILIATION = compilePrefixes(
  '(?:it is |hi |hello )?(?:(?!meet|come|see|be|is|are|am|table|lunch|dinner|viewing|appointment|\\w+day)[a-z]+ ){1,4}at (?!\\d)\\S+(?: \\w+){0,2}$',
);
const WHERE_QUESTION = compilePhrases(
  'where, whereabouts, (?:which|what) (?:branch|office|location|place|venue|restaurant)',
);

const MIN_CONFIDENCE = 0.6;
const MAX_NAME_WORDS = 5;

/** Without capitals, a name is a word or two after "the", or a word that the lexicon lacks. */
function isLowerCaseName(run: Token[], hasArticle: boolean): boolean {
  if (
    run.length === 0 ||
    run.length > 2 ||
    run.some(({ text }) => isGenericNoun(text) || isPastTenseVerb(text))
  )
    return false;
  return hasArticle || run.some(({ text }) => !isKnownWord(text));
}

/** Reads a venue ("our Leeds office") or, where `lead` allows, any name ("the Red Kite"). */
function readPlace(tokens: Token[], lead: string): Place | undefined {
  const isMeetingPoint = MEETING_POINT_INTRODUCTION.test(lead);
  const allowsName = isMeetingPoint || NAME_INTRODUCTION.test(lead);
  const start = VENUE_DETERMINERS.has(tokens[0]?.text ?? '') ? 1 : 0;
  const run = tokens.slice(start, findRunEnd(tokens, start)).slice(0, MAX_NAME_WORDS);
  const article = tokens[0]?.text === 'the' ? 'The ' : '';
  const venueLength =
    run.findLastIndex(
      ({ text }, index) => VENUES.has(text) || (index > 0 && VAGUE_VENUES.has(text)),
    ) + 1;
  const lowerCaseIndex = run.findIndex((token) => !isCapitalized(token));
  const name = lowerCaseIndex < 0 ? run : run.slice(0, lowerCaseIndex);

  if (name.length > 0 && name.length >= venueLength && (allowsName || venueLength > 0)) {
    if (PERSON.test(joinTokens(name))) return undefined;
    return {
      name: article + formatTokens(name),
      tokens: name,
      specificity: SPECIFICITY.namedVenue,
    };
  }
  const venue = run.slice(0, venueLength);
  if (venueLength === 1)
    return { name: formatTokens(venue), tokens: venue, specificity: SPECIFICITY.venue };
  if (venueLength > 1)
    return {
      name: capitalize(article + formatTokens(venue)),
      tokens: venue,
      specificity: SPECIFICITY.namedVenue,
    };

  if (isMeetingPoint && start === 1 && run.length > 0 && !isGenericNoun(run.at(-1)?.text ?? '')) {
    return { name: formatTokens(run), tokens: run, specificity: SPECIFICITY.venue };
  }
  return allowsName && isLowerCaseName(run, article !== '') && tokens.at(-1)?.punctuation === ''
    ? { name: article + formatName(run), tokens: run, specificity: SPECIFICITY.lowerCaseName }
    : undefined;
}

function findVenues({ tokens }: Clause, previousText: string): Place[] {
  return tokens.flatMap((_, index) => {
    const lead = joinTokens(tokens.slice(Math.max(index - 3, 0), index));
    const isIntroduced =
      NAME_INTRODUCTION.test(lead) ||
      VENUE_INTRODUCTION.test(lead) ||
      (index === 0 && WHERE_QUESTION.test(previousText));
    const followsTime = TIME_SUFFIX.test(index === 0 ? previousText : lead);
    const place = (isIntroduced || followsTime) && readPlace(tokens.slice(index), lead);
    // After a time, a place must end the clause: "at two, my office", but not "at three, school run".
    return place && (isIntroduced || place.tokens.at(-1) === tokens.at(-1)) ? place : [];
  });
}

function findLabelledPlaces({ text, tokens }: Clause): Place[] {
  return findMatches(text, LABELLED_PLACE).map((span) => {
    const nameTokens = sliceTokens(tokens, span);
    return {
      name: formatName(nameTokens),
      tokens: nameTokens,
      specificity: SPECIFICITY.namedVenue,
    };
  });
}

/** "Lou, Janine at Corbin Fasteners" says where the caller works. */
function isIntroduction({ turnIndex, text }: Clause): boolean {
  return turnIndex <= 2 && CALLER_AFFILIATION.test(text);
}

/** Finds each place that the call names. */
export function findLocations(clauses: Clause[]): Location[] {
  return clauses
    .filter((clause) => !OTHER_PLACE.test(clause.text) && !isIntroduction(clause))
    .flatMap((clause) => {
      const previousText = clauses[clause.index - 1]?.text ?? '';
      const addresses = findAddresses(clause).map(({ hasHouseNumber, ...address }) => ({
        ...address,
        specificity: hasHouseNumber ? SPECIFICITY.address : SPECIFICITY.street,
      }));
      return [...addresses, ...findVenues(clause, previousText), ...findLabelledPlaces(clause)].map(
        (place) => ({
          ...place,
          clause,
        }),
      );
    })
    .filter(({ tokens }) => getMeanConfidence(tokens) >= MIN_CONFIDENCE);
}

/** Each turn between a place and an appointment's mentions lowers the place's score. */
const TURN_PENALTY = { perTurn: 0.4, max: 2 };
const SAME_CLAUSE_BONUS = 1;

/** Chooses the most specific place that was named near `anchors`. */
export function selectLocation(locations: Location[], anchors: Clause[]): string | undefined {
  const getScore = ({ clause, specificity }: Location) => {
    const turnDistance = Math.min(
      ...anchors.map(({ turnIndex }) => Math.abs(turnIndex - clause.turnIndex)),
    );
    const penalty = Math.min(turnDistance * TURN_PENALTY.perTurn, TURN_PENALTY.max);
    return specificity - penalty + (anchors.includes(clause) ? SAME_CLAUSE_BONUS : 0);
  };
  return locations
    .filter((location) => getScore(location) > 0)
    .sort((left, right) => getScore(left) - getScore(right))
    .at(-1)?.name;
}

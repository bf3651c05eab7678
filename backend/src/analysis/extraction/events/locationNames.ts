import { compileSuffixes } from '../text/phrases.js';
import { joinTokens } from '../text/tokens.js';
import { DETERMINERS } from '../text/vocabulary.js';
import type { Location } from './locations.js';
import type { PlaceKind } from './places.js';

const EXACT_KINDS: PlaceKind[] = ['address', 'shortAddress', 'street', 'namedVenue'];
const BUILDING_PART = compileSuffixes(
  'lobby, foyer, reception, entrance, door, gate, gatehouse, desk, counter',
);
const MIN_BUILDING_SCORE = 2;

function listWords({ tokens }: Location): string[] {
  return tokens.map(({ text }) => text).filter((word) => !DETERMINERS.has(word));
}

/** A read-back shortens "the Ashford library" to "the library", and "5 Mill Lane" to "Mill Lane". */
function findFullerLocation(location: Location, locations: Location[]): Location | undefined {
  const words = listWords(location);
  return locations.findLast((other) => {
    const otherWords = listWords(other);
    return (
      EXACT_KINDS.includes(other.kind) &&
      other.score > 0 &&
      otherWords.length > words.length &&
      words.every((word) => otherWords.includes(word))
    );
  });
}

/** Completes the name of `location` from `locations`. "The lobby" gets its building. */
export function getFullName(location: Location, locations: Location[]): string {
  const isPart =
    !EXACT_KINDS.includes(location.kind) && BUILDING_PART.test(joinTokens(location.tokens));
  const building = locations.findLast(
    ({ kind, score }) => EXACT_KINDS.includes(kind) && score >= MIN_BUILDING_SCORE,
  );
  if (isPart && building) return `${building.name}, ${location.name.replace(/^The /, '')}`;
  return (findFullerLocation(location, locations) ?? location).name;
}

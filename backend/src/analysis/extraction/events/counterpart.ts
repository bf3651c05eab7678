import { getShortName, type Call } from '../call.js';
import { isPossessive, takeName } from '../text/nounPhrases.js';
import { isPersonName } from '../text/partsOfSpeech.js';
import { compilePrefixes, findMatches } from '../text/phrases.js';
import { formatTokens } from '../text/spelling.js';
import { joinTokens, type Token } from '../text/tokens.js';

const GREETING = compilePrefixes(
  "(?:(?:hi|hello|hey|hiya|g'day|yes|oh|kia ora|(?:good )?(?:morning|afternoon|evening))(?: there)? ?)+",
);
const INTRODUCTION = compilePrefixes('it is(?: only)?, this is, my name is');
const IDENTITY_QUESTION = compilePrefixes('is (?:that|this)');
const NAME_END = /^(?:from|at|with|speaking|here)$/;

const MAX_NAME_WORDS = 4;
const MAX_GREETING_WORDS = 10;
const MIN_CONFIDENCE = 0.9;

/** Returns the capitalized words that `tokens` start with, if they were clearly heard. */
function takeClearName(tokens: Token[]): Token[] {
  const name = takeName(tokens);
  const isClear = name.every(({ confidence }) => confidence >= MIN_CONFIDENCE);
  return isClear && name.length <= MAX_NAME_WORDS ? name : [];
}

/** Splits a turn at its punctuation, and drops the greetings. */
function splitParts(turn: Token[]): Token[][] {
  const parts: Token[][] = [];
  turn.forEach((token, index) => {
    if (index === 0 || /[^-]/.test(turn[index - 1]?.punctuation ?? '')) parts.push([]);
    parts.at(-1)?.push(token);
  });
  return parts.map((part) => dropPrefix(part, GREETING)).filter((part) => part.length > 0);
}

function dropPrefix(part: Token[], prefix: RegExp): Token[] {
  return part.slice(findMatches(joinTokens(part), prefix)[0]?.end ?? 0);
}

/** Reads "Dana Reyes" as "Dana", and "Dana from Oakline Kitchens" as "Oakline Kitchens". */
function readName(part: Token[]): string | undefined {
  const person = takeClearName(part);
  const [next, ...rest] = part.slice(person.length);
  const last = person.at(-1);
  if (!last || isPossessive(last) || (next && !NAME_END.test(next.text))) return undefined;
  const business = takeClearName(rest);
  const isWhole = business.length > 1 && business.length === rest.length;
  return isWhole ? formatTokens(business) : getShortName(formatTokens(person));
}

/** Reads "Hi, it's Dana", or the second name of "Sam, Dana from Oakline Kitchens". */
function readCaller(parts: Token[][]): string | undefined {
  const introduction = parts.find((part) => INTRODUCTION.test(joinTokens(part)));
  if (introduction) return readName(dropPrefix(introduction, INTRODUCTION));
  const [addressee = [], caller = []] = parts;
  return addressee.at(-1)?.punctuation === ',' && readName(addressee)
    ? readName(caller)
    : undefined;
}

/** Reads "Oakline Kitchens, Dana speaking". A lone capitalized word may only open the sentence. */
function readAnswerer(parts: Token[][]): string | undefined {
  if (parts.flat().length > MAX_GREETING_WORDS) return undefined;
  return parts
    .filter((part) => part.length > 1 || isPersonName(part[0]?.text ?? ''))
    .map((part) => readName(dropPrefix(part, INTRODUCTION)))
    .find(Boolean);
}

/** Reads "Hi Dana, it's Sam" and "Is that Mrs Reyes?" */
function readAddressee([first = [], second = []]: Token[][]): string | undefined {
  if (IDENTITY_QUESTION.test(joinTokens(first)))
    return readName(dropPrefix(first, IDENTITY_QUESTION));
  return INTRODUCTION.test(joinTokens(second)) || readName(second) ? readName(first) : undefined;
}

/**
 * Names the other party: the saved contact, or else the name that the call gives them. They speak
 * first in an outgoing call, and second in an incoming one.
 */
export function findCounterpartName({ contactName, direction, clauses }: Call): string | undefined {
  if (contactName) return getShortName(contactName);
  const [answer = [], opening = []] = [0, 1].map((index) =>
    splitParts(
      clauses.filter(({ turnIndex }) => turnIndex === index).flatMap(({ tokens }) => tokens),
    ),
  );
  // Without punctuation, nothing shows where a name ends.
  if (!opening.at(-1)?.at(-1)?.punctuation) return undefined;
  return direction === 'incoming'
    ? readCaller(opening)
    : (readAnswerer(answer) ?? readAddressee(opening));
}

import type { TranscriptSegment, TranscriptWord } from '../../types.js';
import { findNumberWord, formatNumber } from './numberWords.js';
import { createWordSet, type Span } from './phrases.js';
import { restoreSpelling } from './spelling.js';

export interface Token {
  /** The normalized form that rules match. */
  text: string;
  /** The transcript's spelling. Empty for the second half of an expanded contraction. */
  source: string;
  /** The punctuation that follows the token. */
  punctuation: string;
  confidence: number;
}

const FILLERS = createWordSet('um umm uh uhh er erm hmm hm mm mmm eh');

/** Number words that are usually pronouns, adverbs or nouns, and so keep their spelling. */
const AMBIGUOUS_NUMBER_WORDS = createWordSet('one first second');

const SPELLING_RULES: [RegExp, string][] = [
  [/^(?:can't|cant|cannot)$/, 'can not'],
  [/^(?:won't|wont)$/, 'will not'],
  [/^(do|does|did|is|are|was|were|have|has|had|could|would|should)n'?t$/, '$1 not'],
  [/^i'?m$/, 'i am'],
  [/'ll$/, ' will'],
  [/'re$/, ' are'],
  [/'ve$/, ' have'],
  [/'d$/, ' would'],
  [/^(that|what|there)s$/, '$1 is'],
  [/^(it|that|he|she|there|here|what|who|how|when|where|name|\w+day|tomorrow|tonight)'s$/, '$1 is'],
  [/^(morning|afternoon|evening|noon|o'clock|[ap]m|\d[\w:]*)'s$/, '$1 is'],
  [/^(one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|thirty|noon)ish$/, '$1 ish'],
  [/^lets$/, "let's"],
  [/^gonna$/, 'going to'],
  [/^wanna$/, 'want to'],
  [/^gotta$/, 'got to'],
  [/^(?:ok|kay)$/, 'okay'],
  [/^alright$/, 'all right'],
  [/^(?:yeah|yep|yup|yea|aye)$/, 'yes'],
  [/^(?:nope|nah)$/, 'no'],
  [/^(?:til|until)$/, 'till'],
  [/^oclock$/, "o'clock"],
  [/^arvo$/, 'afternoon'],
  [/^appt$/, 'appointment'],
  [/^@$/, 'at'],
];

/** Most words need no rule, and one pattern tells that faster than the whole table. */
const ANY_SPELLING_RULE = new RegExp(SPELLING_RULES.map(([{ source }]) => source).join('|'));

/** A period after these does not end a sentence. */
const ABBREVIATIONS = createWordSet('mr mrs ms dr prof st mt apt approx');

const WORD_PATTERN =
  /(?<source>[ap]\.m\b|\d+(?:st|nd|rd|th)\b|[$£€#]?\d+(?:[:.,/]\d+|-\d{3,})*(?:%|'s)?|\p{L}[\p{L}\p{M}']*|[@&])(?<punctuation>[.,?!;:…—–-]*)/giu;

function normalizeSpelling(source: string): string {
  const text = source
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/^([ap])\.m$/, '$1m');
  const stem = text.replace(/'s$/, '');
  if (stem !== text && findNumberWord(stem)) return `${stem} is`;
  const rule =
    ANY_SPELLING_RULE.test(text) && SPELLING_RULES.find(([pattern]) => pattern.test(text));
  return rule ? text.replace(...rule) : text;
}

function splitWord({ text, confidence }: TranscriptWord): Token[] {
  const spokenText = text.replaceAll('’', "'").replace(/\[.*?\]|<.*?>/g, '');
  return [...spokenText.matchAll(WORD_PATTERN)].flatMap(({ groups }) => {
    const { source = '', punctuation = '' } = groups ?? {};
    const parts = normalizeSpelling(source).split(' ');
    const isAbbreviation = punctuation !== '' && ABBREVIATIONS.has(source.toLowerCase());
    return parts.map((part, index) => ({
      text: part,
      source: index === 0 ? source : '',
      punctuation: index === parts.length - 1 && !isAbbreviation ? punctuation : '',
      confidence,
    }));
  });
}

/** Returns the single token that two adjacent tokens spell, as in "twenty five" or "p m". */
function findCompoundText(left: Token, right: Token): string | undefined {
  if (/^[ap]$/.test(left.text) && right.text === 'm') return `${left.text}m`;
  if (left.text === 'o' && right.text === 'clock') return "o'clock";
  if (left.punctuation !== '' && left.punctuation !== '-') return undefined;
  const tens = findNumberWord(left.text);
  const units = findNumberWord(right.text);
  if (!tens || tens.isOrdinal || tens.value < 20) return undefined;
  if (!units || units.value < 1 || units.value > 9) return undefined;
  return formatNumber({ value: tens.value + units.value, isOrdinal: units.isOrdinal });
}

function mergeCompounds(tokens: Token[]): Token[] {
  const mergedTokens: Token[] = [];
  for (const token of tokens) {
    const previous = mergedTokens.at(-1);
    const text = previous && findCompoundText(previous, token);
    if (previous && text) {
      const confidence = Math.min(previous.confidence, token.confidence);
      mergedTokens.splice(-1, 1, {
        ...token,
        text,
        source: `${previous.source}${previous.punctuation || ' '}${token.source}`,
        confidence,
      });
    } else {
      mergedTokens.push(token);
    }
  }
  return mergedTokens;
}

const PREDICATE_OPENING =
  /^(?:not|due|been|got|gone|come|still|just|already|going|coming|really|all|an?|the|no|fine|good|better|full|\w+ed)$/;

/**
 * Expands the "'s" of "the boiler's not working" and "she's got" to the verb that it stands for.
 */
function expandAuxiliary(token: Token, index: number, tokens: Token[]): Token[] {
  const nextWord = token.punctuation === '' ? (tokens[index + 1]?.text ?? '') : '';
  const verb = { ...token, text: /^(?:got|been|had)$/.test(nextWord) ? 'has' : 'is', source: '' };
  if (token.text === 'is' && token.source === '') return [verb];
  const isContraction =
    token.text.endsWith("'s") && token.text !== "let's" && PREDICATE_OPENING.test(nextWord);
  return isContraction ? [{ ...token, text: token.text.slice(0, -2) }, verb] : [token];
}

function convertNumberWord(token: Token): Token {
  const number = AMBIGUOUS_NUMBER_WORDS.has(token.text) ? undefined : findNumberWord(token.text);
  return number ? { ...token, text: formatNumber(number) } : token;
}

/** Splits a segment into tokens, so that "2 p.m." and "two p m" have the same normalized text. */
export function tokenizeSegment(segment: TranscriptSegment): Token[] {
  const words = segment.words ?? [{ text: segment.text, confidence: 1 }];
  const tokens = words.flatMap(splitWord).filter((token) => !FILLERS.has(token.text));
  const normalizedTokens = mergeCompounds(tokens).map(convertNumberWord).flatMap(expandAuxiliary);
  return /\p{Lu}/u.test(segment.text) ? normalizedTokens : restoreSpelling(normalizedTokens);
}

export function joinTokens(tokens: Token[]): string {
  return tokens.map((token) => token.text).join(' ');
}

export function sliceTokens(tokens: Token[], { start, end }: Span): Token[] {
  return tokens.slice(start, end);
}

export function getMeanConfidence(tokens: Token[]): number {
  return tokens.reduce((sum, token) => sum + token.confidence, 0) / Math.max(tokens.length, 1);
}

export function replaceText(token: Token, text: string): Token {
  return { ...token, text, source: text };
}

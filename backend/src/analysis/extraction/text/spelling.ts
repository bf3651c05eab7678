import { isProperNoun } from './partsOfSpeech.js';
import { createWordSet } from './phrases.js';
import type { Token } from './tokens.js';
import { MONTHS, WEEKDAYS } from './vocabulary.js';

const ACRONYMS = createWordSet(
  'mri mot gp id pdf tv vat gst cv nda hr hvac hoa dmv irs ato ecg ct vin ceo cfo',
);
const ACCENTED_SPELLINGS = new Map([['cafe', 'café']]);
const TITLES = createWordSet('mr mrs ms dr');
const CAPITALIZED_WORDS = new Set([
  'i',
  ...TITLES,
  ...WEEKDAYS,
  ...MONTHS.filter((month) => month !== 'may'),
]);

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function restoreWord({ text, source }: Token, previous?: Token, next?: Token): string {
  const isScaled = [previous, next].some((other) =>
    /^(?:hundred|thousand)$/.test(other?.text ?? ''),
  );
  if (/^(?:\d|[ap]m$)/.test(text) && !source.endsWith("'s") && !isScaled) return text;
  if (text === 'one' && /^(?:[1-5]\d|[ap]m|o'clock)$/.test(next?.text ?? '')) return '1';
  if (ACRONYMS.has(source)) return source.toUpperCase();
  const isName = TITLES.has(previous?.text ?? '') || isProperNoun(text.replace(/'s$/, ''));
  if (isName || CAPITALIZED_WORDS.has(text)) return capitalize(source);
  return ACCENTED_SPELLINGS.get(source) ?? source;
}

/** Restores capitals, digits and accents in the `source` of tokens printed in lower case. */
export function restoreSpelling(tokens: Token[]): Token[] {
  return tokens.map((token, index) =>
    token.source === ''
      ? token
      : { ...token, source: restoreWord(token, tokens[index - 1], tokens[index + 1]) },
  );
}

/** Formats tokens as the user reads them, with inner punctuation and without the final one. */
export function formatTokens(tokens: Token[]): string {
  return tokens
    .map(({ text, source, punctuation }, index) => {
      const isCutContraction =
        index === tokens.length - 1 && source.endsWith("'s") && !text.endsWith("'s");
      const word = source === '' ? '' : ` ${isCutContraction ? source.slice(0, -2) : source}`;
      return index < tokens.length - 1 ? word + punctuation : word;
    })
    .join('')
    .replace(/(\S)- /g, '$1-')
    .replace(/\b([1-9]|1[0-2]) ([1-5]\d)\b(?! \d)/g, '$1:$2')
    .replace(/\b([ap])\.m$/i, '$1m')
    .trim();
}

/** Formats a proper name, with each word capitalized. */
export function formatName(tokens: Token[]): string {
  return formatTokens(tokens).split(' ').map(capitalize).join(' ');
}

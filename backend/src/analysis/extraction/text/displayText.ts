import { isProperNoun } from './partsOfSpeech.js';
import type { Token } from './tokens.js';
import { createWordSet } from './phrases.js';
import { HONORIFIC, MONTHS, WEEKDAYS } from './vocabulary.js';

const ACRONYMS = createWordSet(
  'mri mot gp id pdf tv vat gst cv nda hr ac hvac hoa dmv irs ato ecg ct',
);
const ACCENTED_SPELLINGS = new Map([['cafe', 'café']]);
const CALENDAR_NAMES = new Set([...WEEKDAYS, ...MONTHS.filter((month) => month !== 'may')]);
const HONORIFIC_WORD = new RegExp(`^${HONORIFIC}$`);

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Restores the spelling of a word that a recognizer printed in lower case. */
function formatWord({ text, source }: Token, previous: Token | undefined): string {
  if (source !== source.toLowerCase()) return source;
  if (/^\d/.test(text) && !source.endsWith("'s")) return text;
  if (ACRONYMS.has(source)) return source.toUpperCase();
  if (/^[ap]m$/.test(text) && /^\d|^one$/.test(previous?.text ?? '')) return text;
  const isHonorific = HONORIFIC_WORD.test(text) && text.length <= 3;
  const followsHonorific = HONORIFIC_WORD.test(previous?.text ?? '') && previous?.text !== 'doctor';
  const isName = text === 'i' || CALENDAR_NAMES.has(text) || isProperNoun(text);
  if (isHonorific || followsHonorific || isName) return capitalize(source);
  return ACCENTED_SPELLINGS.get(source) ?? source;
}

/** Formats tokens as the user reads them, with inner punctuation and without the final one. */
export function formatTokens(tokens: Token[]): string {
  return tokens
    .map((token, index) => {
      const word = token.source === '' ? '' : ` ${formatWord(token, tokens[index - 1])}`;
      const isMeridiem = /^[ap]m$/.test(token.text);
      const punctuation = isMeridiem ? token.punctuation.replace(/^\./, '') : token.punctuation;
      return index < tokens.length - 1 ? word + punctuation : word;
    })
    .join('')
    .replace(/(\S)- /g, '$1-')
    .replace(/\b([1-9]|1[0-2]) ([1-5]\d)\b(?! \d)/g, '$1:$2')
    .trim();
}

const CARDINALS = `zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const ORDINALS = `zeroth first second third fourth fifth sixth seventh eighth ninth tenth eleventh
  twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

export interface NumberWord {
  value: number;
  isOrdinal: boolean;
}

const NUMBER_WORDS = new Map<string, NumberWord>([
  ...CARDINALS.map((word, value) => [word, { value, isOrdinal: false }] as const),
  ...ORDINALS.map((word, value) => [word, { value, isOrdinal: true }] as const),
  ...TENS.map((word, index) => [word, { value: 20 + 10 * index, isOrdinal: false }] as const),
  ['twentieth', { value: 20, isOrdinal: true }],
  ['thirtieth', { value: 30, isOrdinal: true }],
]);

const ORDINAL_SUFFIXES: Partial<Record<Intl.LDMLPluralRule, string>> = {
  one: 'st',
  two: 'nd',
  few: 'rd',
};
const ordinalRules = new Intl.PluralRules('en', { type: 'ordinal' });

export function findNumberWord(word: string): NumberWord | undefined {
  return NUMBER_WORDS.get(word);
}

export function formatNumber({ value, isOrdinal }: NumberWord): string {
  return isOrdinal ? `${value}${ORDINAL_SUFFIXES[ordinalRules.select(value)] ?? 'th'}` : `${value}`;
}

/** Parses a normalized number token, such as "12", "3rd", "one" or "first". */
export function parseNumber(text: string): number {
  return NUMBER_WORDS.get(text)?.value ?? Number.parseInt(text, 10);
}

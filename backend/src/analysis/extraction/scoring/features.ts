/**
 * A feature is a fact about a candidate: a name, such as "time lastRole", and a value, such as
 * "refused". The model has one weight for each.
 */
export interface FeatureGroup {
  name: string;
  values: string[];
}

export type FeatureList = FeatureGroup[];

type FeatureValue = string | number | boolean | undefined;

/** Maps each name to its value, or to several. `false` and `undefined` mean that it has none. */
export type FeatureTable<Input> = Record<string, (input: Input) => FeatureValue | FeatureValue[]>;

function isPresent(value: FeatureValue): boolean {
  return value !== false && value !== undefined;
}

function listValues(result: FeatureValue | FeatureValue[]): string[] {
  if (!Array.isArray(result)) return isPresent(result) ? [String(result)] : [];
  const values = new Set<string>();
  for (const value of result) if (isPresent(value)) values.add(String(value));
  return [...values];
}

export function listFeatures<Input>(table: FeatureTable<Input>, input: Input): FeatureList {
  const features: FeatureList = [];
  for (const name in table) {
    const values = listValues(table[name]?.(input));
    if (values.length > 0) features.push({ name, values });
  }
  return features;
}

/** True when the values of the feature `name` are spoken words. */
export function isWordFeature(name: string): boolean {
  return name.endsWith('Words');
}

/** Gives the same facts weights of their own. */
export function addPrefix(prefix: string, features: FeatureList): FeatureList {
  return features.map(({ name, values }) => ({ name: `${prefix} ${name}`, values }));
}

/** Lists each word, and each pair of adjacent words. */
export function listNgrams(words: string[]): string[] {
  return words.concat(words.slice(1).map((word, index) => `${words[index]} ${word}`));
}

/** Larger counts and distances share one feature. */
export function capCount(count: number, maximum = 3): number {
  return Math.min(count, maximum);
}

export function describeShape({ day, time }: { day?: unknown; time?: unknown }): string {
  if (day && time) return 'dayAndTime';
  return day ? 'dayOnly' : 'timeOnly';
}

export function describeMention(mention: { role: string; day?: unknown; time?: unknown }): string {
  return `${mention.role},${describeShape(mention)}`;
}

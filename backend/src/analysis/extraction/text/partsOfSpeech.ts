import nlp from 'compromise/two';

interface LanguageModel {
  one: { lexicon: Record<string, string | string[]> };
  two: { switches: Record<string, string> };
}

// compromise declares its model as `object`.
const model = nlp.model() as LanguageModel;
const lexicon = new Map(Object.entries(model.one.lexicon));
const ambiguousTags = new Map(Object.entries(model.two.switches));

const PERSON_TAGS = new Set(['FirstName', 'FemaleName', 'MaleName', 'LastName']);
const PLACE_TAGS = new Set(['City', 'Country', 'Region']);

/** Returns each part of speech that compromise's lexicon lists for `word`, ignoring context. */
function getLexiconTags(word: string): string[] {
  return [lexicon.get(word) ?? [], ambiguousTags.get(word)?.split('|') ?? []].flat();
}

export function isKnownWord(word: string): boolean {
  return lexicon.has(word);
}

export function isPersonName(word: string): boolean {
  return getLexiconTags(word).some((tag) => PERSON_TAGS.has(tag));
}

/** True when `word` is a name and has no other use, unlike "bill" or "mark". */
export function isProperNoun(word: string): boolean {
  const tags = getLexiconTags(word);
  return tags.length > 0 && tags.every((tag) => PERSON_TAGS.has(tag) || PLACE_TAGS.has(tag));
}

export function canBeVerb(word: string): boolean {
  return getLexiconTags(word).some((tag) => tag === 'Infinitive' || tag === 'Verb');
}

export function isPastTenseVerb(word: string): boolean {
  return getLexiconTags(word).some((tag) => tag === 'PastTense' || tag === 'Past');
}

/** Tags `words` in context and returns one tag set per word. Costs about 1 ms per call. */
export function tagWords(words: string[]): ReadonlySet<string>[] {
  const terms = nlp(words.join(' ')).termList();
  const spokenTerms = terms.filter((term) => term.text !== '');
  return words.map((_, index) => spokenTerms[index]?.tags ?? new Set());
}

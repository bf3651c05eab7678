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
const NON_NOUN_TAGS = new Set(['Comparable', 'Comparative', 'Superlative', 'Adverb', 'PastTense']);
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

/** Says which of `words` are nouns. `words` is a determiner and the content words after it. */
export function flagNouns(words: string[]): boolean[] {
  // Tagging in context costs about 1 ms, and a single word after a determiner does not need it.
  if (words.length <= 2) {
    return words.map((word) => !getLexiconTags(word).some((tag) => NON_NOUN_TAGS.has(tag)));
  }
  const terms = nlp(words.join(' '))
    .termList()
    .filter(({ text }) => text !== '');
  return words.map((_, index) => terms[index]?.tags?.has('Noun') ?? false);
}

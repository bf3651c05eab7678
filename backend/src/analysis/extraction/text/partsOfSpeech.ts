import nlp from 'compromise/two';

interface LanguageModel {
  one: { lexicon: Record<string, string | string[]> };
  two: { switches: Record<string, string> };
}

// compromise declares its model as `object`. Only its lexicon is used: tagging in context costs
// about 1 ms a phrase, and is no more accurate on unpunctuated speech.
const model = nlp.model() as LanguageModel;

/** Each part of speech that a word can have. The lexicon omits most words that are only nouns. */
const tagsByWord = new Map(
  Object.entries(model.one.lexicon).map(([word, tags]) => [
    word,
    [tags, model.two.switches[word]?.split('|') ?? []].flat(),
  ]),
);

const PERSON_TAGS = ['FirstName', 'FemaleName', 'MaleName', 'LastName'];
const PLACE_TAGS = ['City', 'Country', 'Region', 'Place'];
const NAME_TAGS = [...PERSON_TAGS, ...PLACE_TAGS, 'ProperNoun'];
const NOUN_TAGS = ['Noun', 'Singular', 'Plural', 'Uncountable', 'Actor'];
const MODIFIER_TAGS = ['Adjective', 'Comparative', 'Superlative', 'Adverb', 'Expression'];

function hasTag(word: string, tags: string[]): boolean {
  return tagsByWord.get(word)?.some((tag) => tags.includes(tag)) ?? false;
}

export function isKnownWord(word: string): boolean {
  return tagsByWord.has(word);
}

export function isPersonName(word: string): boolean {
  return hasTag(word, PERSON_TAGS);
}

export function isPlaceName(word: string): boolean {
  return hasTag(word, PLACE_TAGS);
}

export function isOrganizationName(word: string): boolean {
  return hasTag(word, ['Organization']);
}

export function isRegionName(word: string): boolean {
  return hasTag(word, ['Country', 'Region']) && !hasTag(word, ['City']);
}

/** True when `word` is a name and has no other use, unlike "bill" or "mark". */
export function isProperNoun(word: string): boolean {
  return tagsByWord.get(word)?.every((tag) => NAME_TAGS.includes(tag)) ?? false;
}

export function canBeVerb(word: string): boolean {
  return hasTag(word, ['Infinitive', 'Verb', 'Present']);
}

export function isPastTenseVerb(word: string): boolean {
  return hasTag(word, ['PastTense', 'Past']);
}

export function isParticiple(word: string): boolean {
  return isKnownWord(word)
    ? hasTag(word, ['PastTense', 'Past', 'Participle'])
    : word.endsWith('ed') && findBaseVerb(word.replace(/^un/, '')) !== undefined;
}

/** True when the lexicon lists `word` as a common noun, whatever else it can be. */
export function isListedNoun(word: string): boolean {
  return hasTag(word, NOUN_TAGS);
}

export function canBeAdjective(word: string): boolean {
  return hasTag(word, ['Adjective', 'Adj']);
}

/** False for adjectives, adverbs and participles that have no use as a noun. */
export function canBeNoun(word: string): boolean {
  if (isListedNoun(word) || word.endsWith('ing')) return true;
  const isUnlistedAdverb = !isKnownWord(word) && /\w{3}ly$/.test(word);
  return !(hasTag(word, MODIFIER_TAGS) || isParticiple(word) || isUnlistedAdverb);
}

/** True for a verb with its particle, such as "walk in". */
export function isPhrasalVerb(verb: string, particle: string): boolean {
  return hasTag(`${verb} ${particle}`, ['PhrasalVerb']);
}

const IRREGULAR_PARTICIPLES = new Map(
  'sent:send resent:resend paid:pay done:do redone:redo written:write bought:buy brought:bring taken:take'
    .split(' ')
    .map((pair) => pair.split(':') as [string, string]),
);

/** Returns the base form of an inflected verb, such as "resubmit" for "resubmitting". */
export function findBaseVerb(word: string): string | undefined {
  const stem = word.replace(/(?:ing|ed|s)$/, '');
  if (stem === word) return IRREGULAR_PARTICIPLES.get(word);
  const candidates = [stem, `${stem}e`, stem.replace(/(.)\1$/, '$1'), stem.replace(/ie?$/, 'y')];
  return (
    candidates.find(canBeVerb) ?? candidates.find((verb) => canBeVerb(verb.replace(/^re/, '')))
  );
}

/** True for a noun that names a person by occupation or role, such as "plumber". */
export function isRoleNoun(word: string): boolean {
  return hasTag(word, ['Actor']);
}

import { createWordSet, joinPhrases } from './phrases.js';

export const WEEKDAYS = 'monday tuesday wednesday thursday friday saturday sunday'.split(' ');

export const MONTHS = `january february march april may june july august september october november
  december`.split(/\s+/);

export const DETERMINERS = createWordSet(
  'the a an my your his her its our their this that these those some any another each every both all',
);

export const OWNERS = createWordSet('my your our his her their');

const PRONOUNS = createWordSet(`
  i you he she we they it me him us them em ya one ones something anything everything nothing someone
  somebody anyone everyone myself yourself itself himself herself themselves ourselves mine yours ours theirs
`);

export const PREPOSITIONS = createWordSet(`
  at on in to for of from with by about into onto over under through before after till around near
  between during without within off up out down back across behind opposite outside inside via
`);

export const AUXILIARIES = createWordSet(`
  am is are was were be been being do does did have has had can could will would shall should may
  might must not
`);

export const CONJUNCTIONS = createWordSet(`
  and or but so because if when while unless though although since as than then once whenever which
  who what where why how whether
`);

/** Interjections, politeness and adverbs that carry no subject matter. */
export const DISCOURSE_WORDS = createWordSet(`
  yes no okay oh ah ooh ha well right sure please thanks thank sorry great good fine perfect lovely
  brilliant cool awesome excellent wonderful hi hello hey hiya bye goodbye cheers ta mate just also
  too really actually maybe perhaps probably definitely still already again anyway now there here
  very quite only even instead asap soon later earlier honestly basically obviously straight away
  sir ma'am love dear yet ever never always shortly done meanwhile know sometime together beforehand afterwards first
`);

const FUNCTION_WORDS = new Set(
  [DETERMINERS, PRONOUNS, PREPOSITIONS, AUXILIARIES, CONJUNCTIONS, DISCOURSE_WORDS].flatMap(
    (words) => [...words],
  ),
);

export function isFunctionWord(word: string): boolean {
  return FUNCTION_WORDS.has(word);
}

/** Verbs that name an errand or a piece of work, wherever they occur. */
export const ERRAND_VERBS = createWordSet(`
  send resend email text mail post fax forward flick shoot ping ship deliver courier call ring phone
  contact chase notify remind ask invite order reorder buy purchase pay refund reimburse wire transfer
  invoice sign countersign print scan upload download submit lodge register renew apply return collect
  fetch pick drop bring prepare draft write fill complete finish update revise amend edit review
  proofread approve verify dig research measure fix repair replace install remove wash feed pack unlock
  arrange organise organize share refill photograph defrost publish calculate swap
`);

export const STREET_TYPE = joinPhrases(`
  street, st, road, rd, avenue, ave, lane, drive, boulevard, blvd, court, crescent, terrace, close,
  place, way, grove, parade, square, circle, highway, parkway, row, gardens, mews, wharf, quay,
  trail, esplanade
`);

export const HONORIFIC = joinPhrases('mr, mrs, ms, miss, dr, doctor, mister, professor');

const CALENDAR_WORDS = new Set([
  ...WEEKDAYS,
  ...WEEKDAYS.map((weekday) => `${weekday}s`),
  ...MONTHS,
  ...createWordSet(`
    today tomorrow tonight yesterday morning afternoon evening night noon midday midnight week weeks
    weekend fortnight month months next last pm o'clock
  `),
]);

export function isCalendarWord(word: string): boolean {
  return CALENDAR_WORDS.has(word);
}

/** Nouns that mean nothing without their owner: "the brother" says less than "your brother". */
export const RELATIONS = createWordSet(`
  wife husband partner mother father mom mum dad pop nan grandma grandpa son daughter sister brother niece
  nephew kid kids boy boys girl girls friend neighbor neighbour manager boss colleague
`);

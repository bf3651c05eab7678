import type { Clause } from '../text/clauses.js';
import { findNounPhrases, getContentStems, getStem } from '../text/nounPhrases.js';
import { compilePhrases, compileSuffixes, createWordSet, type Span } from '../text/phrases.js';
import { formatTokens } from '../text/spelling.js';
import { joinTokens, sliceTokens, type Token } from '../text/tokens.js';

/** Something that the call is about. */
export interface Topic {
  /** A noun phrase that can follow "about". */
  name: string;
  stems: string[];
  clause: Clause;
  score: number;
}

/** Nouns that occur in calls on any subject, or that mean nothing without their owner. */
const GENERIC_STEMS = new Set(
  [
    ...createWordSet(`
    thing stuff bit lot time day date hour minute moment second sec while year way name number phone call
    message voicemail question problem issue help idea chance look point reason rest end side kind sort
    couple few place people person guy man woman lady appointment booking reservation slot opening spot
    diary calendar book schedule system detail information address email pleasure shame pity worry rush
    fuss mess god goodness luck fault mind life world hand head half quarter top back front middle start
    other same best first latest earliest meantime usual plan option choice answer word note line matter
    deal mistake apology patience assistance request confirmation preference availability visit meeting
    relief trouble hurry case fact sense nightmare joke dear love mate star legend lifesaver ton go try
    pen area city text link list job work home price cost total spelling reminder chat favor favour past
    surname website column table customer team wife husband partner mother father mom mum dad son
    daughter sister brother niece nephew kid boy girl friend neighbor neighbour neighborhood manager boss
    colleague following service type shop office fee
  `),
  ].map(getStem),
);

/** A phrase after these words is the stated reason for the call. */
const REASON_INTRODUCTION = compileSuffixes(`
  (?<!(?:how|what|sorry|worry|think|in|for|is|takes?) )about, regarding, interested in, looking (?:for|at),
  (?:problem|issue|trouble|wrong|help) with, (?:need|want|like|book|after), (?:ringing|calling) (?:for|on), following up on
`);

/** "Have a read" and "look like a badger" name no topic. */
const IDIOM_INTRODUCTION = compileSuffixes(
  '(?:have|had|take|give it) an?, (?:looks?|sounds?|feels?|am|is|are) like an?, what an?',
);

const GREETING = compilePhrases(
  'speaking, how (?:can|may) i, for calling, have a (?:\\w+ )?(?:good|great|nice|lovely|wonderful)',
);

/** Tagging costs about 1 ms a clause, and callers state their business early. */
const MAX_TAGGED_CLAUSES = 120;
const MIN_WORD_CONFIDENCE = 0.85;
const PERSONAL_DETERMINER = /^(?:my|your|our|his|her|their)$/;

const WEIGHTS = {
  earliness: 1.5,
  repetition: 0.8,
  compound: 0.8,
  possession: 0.9,
  reason: 2,
  indefinite: -0.4,
};
const MAX_COUNTED_REPETITIONS = 3;

export function isGenericNoun(word: string): boolean {
  return GENERIC_STEMS.has(getStem(word));
}

function countStems(clauses: Clause[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const stem of clauses.flatMap(({ tokens }) => getContentStems(tokens))) {
    counts.set(stem, (counts.get(stem) ?? 0) + 1);
  }
  return counts;
}

/** Transcripts have no speaker labels, so "my" and "your" both become "the". */
function formatTopicName(opener: Token, words: Token[]): string {
  const article =
    PERSONAL_DETERMINER.test(opener.text) || /^th/.test(opener.text) ? 'the' : opener.text;
  return `${opener.text.endsWith("'s") ? opener.source : article} ${formatTokens(words)}`.replace(
    /'s$/,
    '',
  );
}

function createTopic(
  clause: Clause,
  span: Span,
  stemCounts: Map<string, number>,
  clauseCount: number,
): Topic[] {
  const tokens = sliceTokens(clause.tokens, span);
  const [opener, ...words] = tokens;
  const stems = getContentStems(tokens);
  const headStem = stems.at(-1);
  if (!opener || /^\d/.test(opener.text) || !headStem || GENERIC_STEMS.has(headStem)) return [];
  if (tokens.some(({ confidence }) => confidence < MIN_WORD_CONFIDENCE)) return [];
  if (
    words.length === 1 &&
    IDIOM_INTRODUCTION.test(joinTokens(clause.tokens.slice(0, span.start + 1)))
  )
    return [];

  const stemCount = Math.max(
    ...stems.filter((stem) => !GENERIC_STEMS.has(stem)).map((stem) => stemCounts.get(stem) ?? 1),
  );
  const features: Record<keyof typeof WEIGHTS, number> = {
    earliness: 1 - clause.index / clauseCount,
    repetition: Math.min(stemCount - 1, MAX_COUNTED_REPETITIONS),
    compound: Number(stems.length > 1),
    possession: Number(PERSONAL_DETERMINER.test(opener.text) || opener.text.endsWith("'s")),
    reason: Number(REASON_INTRODUCTION.test(joinTokens(clause.tokens.slice(0, span.start)))),
    indefinite: Number(/^an?$/.test(opener.text)),
  };
  const score = (Object.keys(WEIGHTS) as (keyof typeof WEIGHTS)[]).reduce(
    (sum, key) => sum + WEIGHTS[key] * features[key],
    0,
  );
  return [{ name: formatTopicName(opener, words), stems, clause, score }];
}

/** Ranks the call's topics, the best first, without near-duplicates. */
export function findTopics(clauses: Clause[]): Topic[] {
  const stemCounts = countStems(clauses);
  const taggedClauses = clauses.slice(0, MAX_TAGGED_CLAUSES);
  return taggedClauses
    .filter(({ text }) => !GREETING.test(text))
    .flatMap((clause) =>
      findNounPhrases(clause).flatMap((span) =>
        createTopic(clause, span, stemCounts, taggedClauses.length),
      ),
    )
    .sort((left, right) => right.score - left.score)
    .filter((topic, index, topics) =>
      topics
        .slice(0, index)
        .every(({ stems }) => !stems.some((stem) => topic.stems.includes(stem))),
    );
}

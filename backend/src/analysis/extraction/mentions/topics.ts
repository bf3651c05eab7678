import type { Clause } from '../text/clauses.js';
import { findNounPhrases, getContentStems, getStem, isPossessive } from '../text/nounPhrases.js';
import { compilePhrases, compileSuffixes, createWordSet, type Span } from '../text/phrases.js';
import { formatTokens } from '../text/spelling.js';
import { joinTokens, sliceTokens, type Token } from '../text/tokens.js';
import { RELATIONS } from '../text/vocabulary.js';

/** Something that the call is about. */
export interface Topic {
  /** A noun phrase that can follow "about". */
  name: string;
  stems: string[];
  clause: Clause;
  score: number;
  /** A speaker gave it as the reason for the call or the appointment. */
  isReason: boolean;
  /** The topic has several words or came up again, which a recognition error rarely does. */
  isCorroborated: boolean;
}

/** Nouns that occur in calls on any subject. */
const GENERIC_NOUNS = createWordSet(`
  thing stuff bit lot time day date hour minute moment second sec while year way name number phone call
  message voicemail question problem issue help idea chance look point reason rest end side kind sort
  couple few place people person guy man woman lady appointment booking reservation slot opening spot
  diary calendar book schedule system detail information address email pleasure shame pity worry rush
  fuss mess god goodness luck fault mind life world hand head half quarter top back front middle start
  other same best first latest earliest meantime usual plan option choice answer word note line matter
  deal mistake apology patience assistance request confirmation preference availability visit meeting
  relief trouble hurry case fact sense nightmare joke dear love mate star legend lifesaver ton go try
  pen area city text link list job work home price cost total spelling reminder chat favor favour past
  surname website column table customer team following service type shop office fee file sign dot gap
  directions telephone neighborhood holiday weight ad crack dozen hundred thousand
`);
const GENERIC_STEMS = new Set([...GENERIC_NOUNS, ...RELATIONS].map(getStem));

/** A phrase after these words is the stated reason for the call. */
const REASON_INTRODUCTION = compileSuffixes(`
  (?<!(?:how|what|sorry|worry|think|in|for|is|takes?|sure|know|forget|forgot|wrong|right) )about,
  regarding, (?:problem|issue|trouble|wrong|help) with, (?:look|looking) at, go (?:over|through),
  discuss, following up on
`);

const INTEREST_INTRODUCTION = compileSuffixes(
  'interested in, looking for, needs?, want, (?:would|we|i) like, book, am after, (?:ringing|calling|in|come) for',
);

/** "Have a read" and "look like a badger" name no topic. */
const IDIOM_INTRODUCTION = compileSuffixes(
  '(?:have|had|take|give it) an?, (?:looks?|sounds?|feels?|am|is|are) like an?, as an?, what an?',
);

const GREETING = compilePhrases(
  'speaking, how (?:can|may) i, for calling, have a (?:\\w+ )?(?:good|great|nice|lovely|wonderful)',
);

/** Tagging costs about 1 ms a clause, and callers state their business early. */
const MAX_TAGGED_CLAUSES = 120;
const MIN_WORD_CONFIDENCE = 0.8;
const MAX_COUNTED_REPETITIONS = 3;
const ARTICLES = createWordSet('the a an');
const PERSONAL_DETERMINERS = createWordSet('my your our his her their');

const WEIGHTS = {
  earliness: 1.5,
  repetition: 0.8,
  compound: 0.8,
  possession: 0.9,
  reason: 2,
  interest: 1,
  indefinite: -0.3,
};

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
  const article = ARTICLES.has(opener.text) ? opener.text : 'the';
  return `${isPossessive(opener) ? opener.source : article} ${formatTokens(words)}`.replace(
    /'s?$/,
    '',
  );
}

function isNameable(opener: Token, words: Token[], lead: string): boolean {
  const hasOpener =
    ARTICLES.has(opener.text) || PERSONAL_DETERMINERS.has(opener.text) || isPossessive(opener);
  const isIdiom = words.length === 1 && IDIOM_INTRODUCTION.test(`${lead} ${opener.text}`);
  const isSpelledOut =
    words.filter(({ text }) => text.length === 1).length > 1 || words[0]?.text.length === 1;
  const isPerson = RELATIONS.has(words[0]?.text ?? '');
  const isClear = words.every(({ confidence }) => confidence >= MIN_WORD_CONFIDENCE);
  return (
    hasOpener &&
    isClear &&
    !isIdiom &&
    !isSpelledOut &&
    !isPerson &&
    !isGenericNoun(words.at(-1)?.text ?? '')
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
  const lead = joinTokens(clause.tokens.slice(0, span.start));
  if (!opener || !isNameable(opener, words, lead)) return [];

  const stems = getContentStems(tokens);
  const counts = stems.map((stem) => (GENERIC_STEMS.has(stem) ? 1 : (stemCounts.get(stem) ?? 1)));
  const isReason = REASON_INTRODUCTION.test(lead);
  const score =
    WEIGHTS.earliness * (1 - clause.index / clauseCount) +
    WEIGHTS.repetition * Math.min(Math.max(...counts) - 1, MAX_COUNTED_REPETITIONS) +
    WEIGHTS.compound * Number(stems.length > 1) +
    WEIGHTS.possession * Number(!ARTICLES.has(opener.text)) +
    WEIGHTS.reason * Number(isReason) +
    WEIGHTS.interest * Number(INTEREST_INTRODUCTION.test(lead)) +
    WEIGHTS.indefinite * Number(/^an?$/.test(opener.text));
  return [
    {
      name: formatTopicName(opener, words),
      stems,
      clause,
      score,
      isReason,
      isCorroborated: stems.length > 1 || Math.max(...counts) > 1,
    },
  ];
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

import type { Clause } from '../text/clauses.js';
import {
  getContentStems,
  getStem,
  isCapitalized,
  isContentWord,
  isPossessive,
} from '../text/nounPhrases.js';
import { isRoleNoun } from '../text/partsOfSpeech.js';
import { compilePrefixes, compileSuffixes } from '../text/phrases.js';
import { sumSigns, type Sign } from '../text/signs.js';
import { formatTokens } from '../text/spelling.js';
import type { Token } from '../text/tokens.js';
import { DETERMINERS, OWNERS, RELATIONS } from '../text/vocabulary.js';
import { findTopicCandidates, type Candidate } from './topicCandidates.js';

/** Something that the call is about. */
export interface Topic {
  /** A noun phrase that can follow "about". */
  name: string;
  /** `name` without its determiner or owner. */
  nouns: string;
  stems: string[];
  clause: Clause;
  score: number;
  /** A speaker gave it as the reason for the call or the appointment. */
  isReason: boolean;
  /** A speaker asked to book it, so it is the appointment itself: "a spray tan". */
  isBooked: boolean;
  /** The topic has several words or came up again, which a recognition error rarely does. */
  isCorroborated: boolean;
}

/** A phrase after these words is the stated reason for the call. */
const REASON_INTRODUCTION = compileSuffixes(`
  (?<!(?:how|what|sorry|worry|think|in|for|is|takes?|sure|know|forget|forgot|wrong|right|stops?|you|be) )about,
  it is about, regarding, (?:problem|issue|trouble|wrong|help) with, (?:look|looking) at, go (?:over|through),
  discuss, (?:following up|checking) on
`);

const INTEREST_INTRODUCTION = compileSuffixes(`
  interested in, looking for, needs?, wants?, wanted, (?:would|we|i) like, book, booking, schedule, order,
  cancel, set up, am after, (?:ringing|calling|in|come|due|ready|time) for, do you (?:\\w+ )?(?:do|take|sell|fix|have),
  (?:can|could) (?:i|we) (?:get|have|book), (?:to|can) (?:get|have), (?:i|we) (?:have|have got)
`);

const BOOKING_INTRODUCTION = compileSuffixes('book, schedule, arrange, (?:due|overdue) for');

/** In "book my car in", the thing is not the appointment. */
const BOOKED_OBJECT_TAIL = compilePrefixes('in, into');

/** After a thing, these report its fault or its progress. */
const PREDICATE = compilePrefixes(
  'is, are, has, have, keeps?, will not, does not, \\w+ed, broke, came, went, quit',
);

const PLACE_INTRODUCTION = compileSuffixes('in, at, on, from, by, to, over, under, off');

/** True for the "a miracle" of "it's a miracle", said once and not asked for. */
function isPassingMention({ opener, words, count, lead }: Candidate): boolean {
  const isIndefinite = /^(?:an?)?$/.test(opener?.text ?? '');
  const isIntroduced = REASON_INTRODUCTION.test(lead) || INTEREST_INTRODUCTION.test(lead);
  return isIndefinite && words.length === 1 && count === 1 && !isIntroduced;
}

/** The signs that a phrase names what the call is about. A sum above 0 makes that likely. */
const SIGNS: Sign<Candidate>[] = [
  [1.6, ({ lead }) => REASON_INTRODUCTION.test(lead)],
  [1.2, ({ count }) => count > 1],
  [1.1, ({ lead }) => INTEREST_INTRODUCTION.test(lead)],
  [0.6, ({ tail }) => PREDICATE.test(tail)],
  [0.6, ({ opener }) => opener !== undefined && (OWNERS.has(opener.text) || isPossessive(opener))],
  [0.6, ({ isAnswer }) => isAnswer],
  [0.3, ({ words }) => words.filter(isContentWord).length > 1],
  [-0.3, ({ opener }) => !opener],
  [-0.8, isPassingMention],
  [-0.7, ({ lead }) => PLACE_INTRODUCTION.test(lead)],
  [-1, ({ words }) => isRoleNoun(words.at(-1)?.text ?? '')],
  [-1, ({ words }) => words.every(isCapitalized)],
];

/** Without signs, a phrase scores `first` in the first turn that names any, and nears `last` later. */
const POSITION_SCORE = { first: -0.5, last: -3.1, halfLifeTurns: 2 };

function getScore(candidate: Candidate, firstTurnIndex: number): number {
  const { first, last, halfLifeTurns } = POSITION_SCORE;
  const earliness = 1 / (1 + (candidate.clause.turnIndex - firstTurnIndex) / halfLifeTurns);
  return sumSigns(SIGNS, candidate) + last + (first - last) * earliness;
}

/** Transcripts have no speaker labels, so "my" and "your" both become "the". */
function formatName(opener: Token | undefined, nouns: string): string {
  if (opener && isPossessive(opener)) {
    const isNamedOwner = isCapitalized(opener) && !RELATIONS.has(getStem(opener.text));
    return `${isNamedOwner ? opener.source : 'the'} ${nouns}`;
  }
  if (!opener || !DETERMINERS.has(opener.text) || opener.text === 'some') return nouns;
  return `${/^an?$/.test(opener.text) ? opener.text : 'the'} ${nouns}`;
}

function createTopic(candidate: Candidate, firstTurnIndex: number): Topic {
  const { clause, opener, words, lead, count } = candidate;
  const nouns = formatTokens(words).replace(/'s?$/, '');
  const stems = getContentStems(words);
  return {
    name: formatName(opener, nouns),
    nouns,
    stems,
    clause,
    score: getScore(candidate, firstTurnIndex),
    isReason: REASON_INTRODUCTION.test(lead),
    isBooked:
      BOOKING_INTRODUCTION.test(lead) &&
      opener?.text !== 'the' &&
      !BOOKED_OBJECT_TAIL.test(candidate.tail),
    isCorroborated: stems.length > 1 || count > 1,
  };
}

/** Ranks the call's topics, the best first, without near-duplicates. */
export function findTopics(clauses: Clause[]): Topic[] {
  const candidates = findTopicCandidates(clauses);
  const firstTurnIndex = candidates[0]?.clause.turnIndex ?? 0;
  return candidates
    .map((candidate) => createTopic(candidate, firstTurnIndex))
    .sort((left, right) => right.score - left.score)
    .filter((topic, index, topics) =>
      topics
        .slice(0, index)
        .every(({ stems }) => !stems.some((stem) => topic.stems.includes(stem))),
    );
}

import type { Call } from '../extraction/call.js';
import type { Clause } from '../extraction/text/clauses.js';
import { formatTokens } from '../extraction/text/displayText.js';
import { findNounPhrases, getContentStems, getStem } from '../extraction/text/nounPhrases.js';
import {
  compilePhrases,
  compileSuffixes,
  createWordSet,
  type Span,
} from '../extraction/text/phrases.js';
import { joinTokens, sliceTokens } from '../extraction/text/tokens.js';

export interface Topic {
  name: string;
  stems: string[];
  clause: Clause;
  score: number;
}

/** Nouns that occur in calls on any subject. */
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
    pen area city text link wife husband partner list job work home price cost total spelling
  `),
  ].map(getStem),
);

/** A phrase after these words is the stated reason for the call. */
const REASON_INTRODUCTION = compileSuffixes(`
  (?<!(?:how|what|sorry|worry|think) )about, regarding, (?:interested|put) in, (?:problem|issue|trouble|wrong|help) with, looking (?:for|at), (?:need|want|like|book|after), (?:ringing|calling) (?:for|on), following up on
`);

const GREETING = compilePhrases(
  'speaking, how (?:can|may) i, have a (?:\\w+ )?(?:good|great|nice|lovely|wonderful)',
);

/** Tagging costs about 1 ms a clause, and callers state their business early. */
const MAX_TAGGED_CLAUSES = 120;
const MIN_WORD_CONFIDENCE = 0.85;
const PERSONAL_DETERMINER = /^(?:my|your|our|his|her|their)$/;

function countStems(clauses: Clause[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const stem of clauses.flatMap(({ tokens }) => getContentStems(tokens))) {
    counts.set(stem, (counts.get(stem) ?? 0) + 1);
  }
  return counts;
}

function createTopic(
  clause: Clause,
  span: Span,
  stemCounts: Map<string, number>,
  call: Call,
): Topic[] {
  const tokens = sliceTokens(clause.tokens, span);
  const [opener, ...words] = tokens;
  const stems = getContentStems(tokens);
  const headStem = stems.at(-1);
  if (!opener || !headStem || tokens.some(({ confidence }) => confidence < MIN_WORD_CONFIDENCE))
    return [];
  if (GENERIC_STEMS.has(headStem)) return [];

  const isPersonal = PERSONAL_DETERMINER.test(opener.text) || opener.text.endsWith("'s");
  const isReason = REASON_INTRODUCTION.test(joinTokens(clause.tokens.slice(0, span.start)));
  const repetitionCount = Math.max(...stems.map((stem) => stemCounts.get(stem) ?? 1)) - 1;
  const score =
    2 * (1 - clause.index / Math.min(call.clauses.length, MAX_TAGGED_CLAUSES)) +
    Math.min(repetitionCount, 3) * 0.7 +
    (stems.length > 1 ? 0.6 : 0) +
    (isPersonal ? 0.7 : 0) +
    (isReason ? 2 : 0);
  const name = PERSONAL_DETERMINER.test(opener.text)
    ? `the ${formatTokens(words)}`
    : formatTokens([
        opener.text.endsWith("'s") ? opener : { ...opener, source: opener.text },
        ...words,
      ]);
  return [{ name: name.replace(/'s$/, ''), stems, clause, score }];
}

/** Ranks the things that the call is about, without near-duplicates. */
export function findTopics(call: Call): Topic[] {
  const stemCounts = countStems(call.clauses);
  return call.clauses
    .slice(0, MAX_TAGGED_CLAUSES)
    .filter(({ text }) => !GREETING.test(text))
    .flatMap((clause) =>
      findNounPhrases(clause).flatMap((span) => createTopic(clause, span, stemCounts, call)),
    )
    .sort((left, right) => right.score - left.score)
    .filter((topic, index, topics) =>
      topics
        .slice(0, index)
        .every(({ stems }) => !stems.some((stem) => topic.stems.includes(stem))),
    );
}

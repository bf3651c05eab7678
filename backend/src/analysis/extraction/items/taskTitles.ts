import { capitalize, formatTokens } from '../text/spelling.js';
import type { Clause } from '../text/clauses.js';
import { getShortName } from './eventTitles.js';
import { isContentWord } from '../text/nounPhrases.js';
import { compilePrefixes, createWordSet } from '../text/phrases.js';
import { joinTokens, type Token } from '../text/tokens.js';
import {
  AUXILIARIES,
  CONJUNCTIONS,
  DETERMINERS,
  DISCOURSE_WORDS,
  isCalendarWord,
  PREPOSITIONS,
} from '../text/vocabulary.js';

const MAX_TITLE_WORDS = 9;

const PARTICIPANTS = createWordSet('you me us ya');
const PARTICIPANT_POSSESSIVES = createWordSet('my your our');
const PARTICLES = createWordSet('up off out back down in');

/** Phrases that end the object of a task: deadlines, recipients and asides. */
const OBJECT_END = compilePrefixes(`
  (?:over |across |through |out |back |round )?(?:to|for|with|from) (?:you|me|us|ya|both|yourself), by, before, till, within, after, as soon, asap, first thing, right (?:now|away),
  straight, in the (?:morning|afternoon|evening|meantime|next), in a (?:bit|minute|moment|few|sec), sometime, at some point, you, i, we, he, she, they, at (?:your|the) (?:earliest|latest), on (?:the|my|your) way,
  (?:this|that) (?:morning|afternoon|evening|week\\w*|month), (?:that|which) (?:you|i|we|is|was), end of, (?:over|across|through|round)$, along, ready, no later, early, (?:next|this) time, ahead, directly, at the same time, in advance, at once
`);

/** Informal verb phrases, as the user would write them on a list. */
const REWORDINGS: [RegExp, string][] = [
  [/^(?:flick|shoot|ping|fire)\b(?: over| through| across| off)?/i, 'send'],
  [/^(?:put|pop|stick|get|drop) (.+) in the (post|mail)$/i, '$2 $1'],
  [/^give (.+?) a (?:call|ring|bell|buzz)\b/i, 'call $1'],
  [/^have (.+) (?:done|finished)$/i, 'finish $1'],
  [/^(send|email|text|forward) (?:over|through|across)\b/i, '$1'],
];

function endsObject(tokens: Token[], index: number): boolean {
  const word = tokens[index]?.text ?? '';
  const next = tokens[index + 1];
  if (word === 'and' || word === 'or')
    return !next || !(isContentWord(next) || DETERMINERS.has(next.text));
  if (tokens[index - 1]?.punctuation === '-') return false;
  const isModifier = DETERMINERS.has(tokens[index - 1]?.text ?? '') && next && isContentWord(next);
  if (isModifier) return false;
  const isClosedClass = [AUXILIARIES, CONJUNCTIONS, DISCOURSE_WORDS].some((words) =>
    words.has(word),
  );
  return isClosedClass || isCalendarWord(word) || OBJECT_END.test(joinTokens(tokens.slice(index)));
}

function findObjectEnd(tokens: Token[]): number {
  const stopIndex = tokens.findIndex(
    (_, index) =>
      index > 0 &&
      (endsObject(tokens, index) || /[,:—–]/.test(tokens[index - 1]?.punctuation ?? '')),
  );
  if (stopIndex >= 0 && stopIndex <= MAX_TITLE_WORDS) return stopIndex;
  if (tokens.length <= MAX_TITLE_WORDS) return tokens.length;
  return Math.max(
    tokens
      .slice(0, MAX_TITLE_WORDS + 1)
      .findLastIndex(({ text }) => PREPOSITIONS.has(text) || text === 'and'),
    4,
  );
}

function dropDanglingWords(tokens: Token[]): Token[] {
  const end = tokens.findLastIndex(({ text }, index) => {
    const isParticle = PARTICLES.has(text) && text !== 'in';
    const isPronounObject = index === 1 && /^(?:that|this|those|these)$/.test(text);
    return (
      isParticle ||
      isPronounObject ||
      !(PREPOSITIONS.has(text) || DETERMINERS.has(text) || text === 'and')
    );
  });
  return tokens.slice(0, end + 1);
}

/** Transcripts have no speaker labels, so "my" and "your" cannot be told apart. */
function neutralizePossessive(token: Token): Token {
  const isPersonal =
    PARTICIPANT_POSSESSIVES.has(token.text) || /^(?:those|these)$/.test(token.text);
  return isPersonal ? { ...token, text: 'the', source: 'the' } : token;
}

/** Returns the verb and object of a task phrase, without its recipient, deadline and asides. */
export function selectTitleTokens(phraseTokens: Token[]): Token[] {
  const [verb, recipient, ...rest] = phraseTokens;
  if (!verb) return [];
  const hasRecipient = recipient !== undefined && PARTICIPANTS.has(recipient.text);
  const isDelivery =
    (verb.text === 'have' && !/ (?:done|finished|\w+ed)\b/.test(joinTokens(phraseTokens))) ||
    (/^(?:get|have)$/.test(verb.text) &&
      / (?:to (?:you|me|us)|over|across)\b/.test(joinTokens(phraseTokens)));
  const titleVerb =
    isDelivery || (hasRecipient && /^(?:get|give|drop)$/.test(verb.text))
      ? { ...verb, text: 'send', source: 'send' }
      : verb;
  const tokens = [titleVerb, ...(hasRecipient ? rest : phraseTokens.slice(1))];
  return dropDanglingWords(tokens.slice(0, findObjectEnd(tokens))).map((token, index, all) =>
    index === all.length - 1 ? token : neutralizePossessive(token),
  );
}

export function formatTaskTitle(titleTokens: Token[]): string {
  const [verb, ...object] = titleTokens;
  const text = `${verb?.text} ${formatTokens(object)}`;
  return capitalize(REWORDINGS.reduce((title, rule) => title.replace(...rule), text));
}

/** Titles a promise or request to get in touch again. */
export function formatCallbackTitle({ text }: Clause, contactName: string | null): string {
  const name = contactName && getShortName(contactName);
  if (/\b(?:call|ring|phone|bell|buzz)\b/.test(text))
    return name ? `Call ${name} back` : 'Call back';
  return name ? `Follow up with ${name}` : 'Follow up';
}

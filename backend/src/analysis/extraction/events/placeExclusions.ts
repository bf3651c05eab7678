import { isContentWord, isPossessive } from '../text/nounPhrases.js';
import {
  isOrganizationName,
  isPersonName,
  isPlaceName,
  isRegionName,
} from '../text/partsOfSpeech.js';
import { compilePhrases, compilePrefixes, compileSuffixes } from '../text/phrases.js';
import { getMeanConfidence, joinTokens } from '../text/tokens.js';
import { DETERMINERS } from '../text/vocabulary.js';
import { canBeName } from './names.js';
import type { PlaceCue } from './placeCues.js';
import type { PlaceMention } from './placeMentions.js';

/** Text before a place that shows that the appointment is not there. */
const OTHER_PLACE_LEAD = compilePhrases(`
  (?:send|mail|post|ship|email|forward) .* to$, used to, calling from, for calling, welcome to, name is$,
  (?:spoke|met|talked|worked|bought) (?:\\S+ )*(?:at|in|on)$,
  (?:was|were|been) (?:\\w+ )?(?:at|in|on|outside)$, not(?: at| in| on| to)?$,
  (?:instead of|rather than)(?: at| in| on)?$, (?:park|parking) (?:\\w+ )?(?:at|in|on)$,
  (?:i|we) (?:have|need|have got) to (?:be|go|get) (?:back )?(?:at|in|to)$, (?:am|are|is) from$,
  (?:i|we|he|she|they) works? (?:\\S+ ){0,4}(?:at|in)$, (?:next|close) to$, (?:opposite|behind|above|past|near)$
`);

/** Text after a place that shows that the speaker is there for another reason. */
const OTHER_PLACE_TAIL = compilePrefixes(`
  all (?:day|week|morning|afternoon), till, at the moment, last (?:week|month|year|time|night),
  yesterday, speaking, here$, is (?:closed|shut|full|booked|no), can not
`);

/** Before a town, these give a person's whereabouts. */
const WHEREABOUTS = compileSuffixes(`
  (?:i am|he is|she is|they are|(?:i|he|she) (?:will|might) be)(?: up| over| down| out| here)? in,
  (?:flight|flying|fly) to
`);

/** "It's Janine at Corbin Fasteners" says where the caller works. */
const SELF_INTRODUCTION = compileSuffixes(`
  (?:this is|it is|^hi|^hello|^morning)(?: (?!(?:still|over|out|down|up|here|the|i|we|for) )[a-z']+){1,3} (?:at|from|in|with),
  ^(?:(?!(?:meet|come|see|be|is|are|am|still|table|lunch|dinner|viewing|appointment|the|we|i|you|\\w+day) )[a-z]+ ){1,3}at
`);

const BARE_CUES: PlaceCue[] = ['fragment', 'mention', 'none'];
const PERSON_POSITION = compileSuffixes('(?:i am|he is|she is)(?: up| out| down)? (?:at|in|on)');
const SUITABILITY = compilePrefixes('works?, suits?');
const PREDICATE = compilePrefixes('is, has, will, was');

/** A misheard word is far more likely to look like a name than like a venue or a street. */
const MIN_CONFIDENCE = { name: 0.9, other: 0.6 };
const MAX_OPENING_TURN = 2;
const MAX_OPENING_CLAUSE = 5;

function isAddress({ kind }: PlaceMention): boolean {
  return kind === 'address' || kind === 'shortAddress';
}

function isUnclear({ kind, tokens }: PlaceMention): boolean {
  const confidence = getMeanConfidence(tokens.filter(({ text }) => !DETERMINERS.has(text)));
  return confidence < MIN_CONFIDENCE[kind === 'name' || kind === 'noun' ? 'name' : 'other'];
}

function hasOtherPlaceTail({ cue, tokens, following }: PlaceMention): boolean {
  const isClear = cue === 'time' || cue === 'meeting' || tokens.at(-1)?.punctuation !== '';
  return !isClear && OTHER_PLACE_TAIL.test(joinTokens(following));
}

/** True for "I'm at the dentist", where only an exact place would be an invitation. */
function isOtherCommitment({ kind, lead }: PlaceMention): boolean {
  return (
    (kind === 'noun' || kind === 'venue' || kind === 'describedVenue') && PERSON_POSITION.test(lead)
  );
}

/** True for the "disconnect" of an unpunctuated "I'm coming to disconnect it". */
function isVerb({ kind, lead, following: [next] }: PlaceMention): boolean {
  return (
    kind === 'name' && lead.endsWith(' to') && /^(?:it|the|you|your|them)$/.test(next?.text ?? '')
  );
}

/** True for the "school" of "at two, school run permitting". */
function modifiesNextWord({ cue, kind, tokens, following: [next] }: PlaceMention): boolean {
  const isWeak = (cue === 'mention' || cue === 'proposal') && (kind === 'venue' || kind === 'name');
  return (
    isWeak &&
    tokens.at(-1)?.punctuation === '' &&
    next !== undefined &&
    isContentWord(next) &&
    !SUITABILITY.test(next.text)
  );
}

/** True for "the church is closed", which says something about a place without proposing it. */
function isSubject(mention: PlaceMention): boolean {
  const { lead, clause, following } = mention;
  const predicate = joinTokens(following);
  const isTagQuestion = clause.isQuestion || predicate.startsWith('is not it');
  return lead === '' && !isAddress(mention) && !isTagQuestion && PREDICATE.test(predicate);
}

/** True for "Tuesday at noon, the Red Kite" and "lunch on Friday, Gianni's", unlike "at noon, Priya". */
function isListedWithTime({ tokens, cue, isBesideTime }: PlaceMention): boolean {
  const word = tokens[0]?.text ?? '';
  const isPlaceForm = word === 'the' || isPlaceName(word) || tokens.slice(-1).some(isPossessive);
  return isBesideTime && isPlaceForm && (cue === 'fragment' || tokens.length > 1);
}

/** Without a preposition, a name is a place only beside a time, as a proposal or in "it's still ...". */
function isProposedName(mention: PlaceMention): boolean {
  const { tokens, lead, clause, following } = mention;
  if (isListedWithTime(mention)) return true;
  if (clause.turnIndex <= MAX_OPENING_TURN) return false;
  const isQuestion = clause.isQuestion && following.length === 0;
  const isStatement =
    tokens.length > 1 && lead.endsWith('it is') && !tokens.some(({ text }) => isPersonName(text));
  return isQuestion || isStatement || lead.endsWith('still');
}

/** Most names are people, and a capital that opens a sentence marks no name at all. */
function isOtherName(mention: PlaceMention): boolean {
  const { kind, tokens, lead, cue } = mention;
  if (kind !== 'name') return false;
  const word = tokens[0]?.text ?? '';
  const isSingleWord = tokens.length === 1;
  if (WHEREABOUTS.test(lead) || (isSingleWord && isRegionName(word))) return true;
  if (lead === '' && isSingleWord && !canBeName(word)) return true;
  const isPerson = isPersonName(word) && !isPlaceName(word);
  // "How about the Red Kite?" proposes a place, and "how about Priya?" a person.
  if (cue === 'proposal')
    return (
      word !== 'the' && !lead.endsWith(' to') && !isPlaceName(word) && !tokens.some(isPossessive)
    );
  if (cue === 'mention' || cue === 'fragment')
    return isPerson || isOrganizationName(word) || !isProposedName(mention);
  return isPerson && isSingleWord && !/(?:at|in)$/.test(lead);
}

const EXCLUSIONS: ((mention: PlaceMention) => boolean)[] = [
  ({ lead }) => OTHER_PLACE_LEAD.test(lead),
  hasOtherPlaceTail,
  isUnclear,
  isOtherCommitment,
  isVerb,
  modifiesNextWord,
  isSubject,
  isOtherName,
];

/** True when the context shows that `mention` is not where the appointment is. */
export function isExcluded(mention: PlaceMention): boolean {
  return EXCLUSIONS.some((applies) => applies(mention));
}

/** True for the business that a speaker names while saying who they are. */
export function isIntroduction(mention: PlaceMention): boolean {
  const { clause, cue, kind, lead, isBesideTime } = mention;
  if (clause.turnIndex > MAX_OPENING_TURN || isAddress(mention)) return false;
  if (isBesideTime && (cue === 'time' || cue === 'meeting')) return false;
  const isBareName = BARE_CUES.includes(cue) && !isBesideTime && !/\d/.test(lead);
  const lastTurnIndex = kind === 'street' ? 0 : 1;
  return (
    SELF_INTRODUCTION.test(lead) ||
    (isBareName && clause.turnIndex <= lastTurnIndex && clause.index <= MAX_OPENING_CLAUSE)
  );
}

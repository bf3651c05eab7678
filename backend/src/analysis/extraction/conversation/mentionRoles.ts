import { refersToEvent, type Call } from '../call.js';
import type { LocalDate } from '../mentions/calendar.js';
import { MOVE_VERB, type SlotMention } from '../mentions/slotMentions.js';
import { selectTurns, type Clause } from '../text/clauses.js';
import { isContentWord } from '../text/nounPhrases.js';
import { isPastTenseVerb } from '../text/partsOfSpeech.js';
import { compilePhrases, compilePrefixes, compileSuffixes } from '../text/phrases.js';
import { joinTokens } from '../text/tokens.js';
import { isFunctionWord } from '../text/vocabulary.js';

/**
 * - `proposed`: offered, requested or restated as the time to meet.
 * - `neutral`: named without a sign of why.
 * - `refused`: named as a time that does not suit.
 * - `superseded`: the old time of a change.
 * - `arrival`: the latest time to turn up, as in "drop it off by 8:30".
 * - `ending`: the time at which the appointment ends.
 * - `incidental`: a past event, a deadline, opening hours or small talk.
 */
export type MentionRole =
  'proposed' | 'neutral' | 'refused' | 'superseded' | 'arrival' | 'ending' | 'incidental';

export interface ClassifiedMention extends SlotMention {
  role: MentionRole;
}

interface MentionContext {
  mention: SlotMention;
  /** The clause's text before the mention, from the previous mention on. */
  before: string;
  /** The text after the mention, up to the next one. */
  after: string;
  /** The clause's text, with the next clause when the mention is its fronted topic. */
  statement: string;
  /** The text of the questions in the previous turn. */
  question: string;
  today: LocalDate;
  /** The mention names the day or time of an event that is already scheduled. */
  isScheduled: boolean;
}

const SCHEDULING = compilePhrases(`
  appointments?, book(?:ed|ing)?, (?:re)?schedul(?:e|ed|ing), reserv(?:e|ed|ation), confirm(?:ed|ing)?,
  meet(?:ing)?, see (?:you|ya|him|her|them), (?:come|coming|pop|swing|stop|drop|call) (?:in|by|over|round|out|around|past),
  visit, viewing, showing, table, (?:you|me|us|him|her|them) (?:in|down), (?:are|am|is) (?:all )?(?:in|down|on|set) (?:for|on|at),
  slots?, openings?, availab(?:le|ility), cancellation, pencil(?:led|ed)?, be (?:there|with you|round|over|out|at yours)
`);

const SUGGESTION = compilePhrases(`
  (?:how|what) about, how (?:is|does|would), let's, shall we, say, make (?:it|that), instead, try, prefer,
  (?:can|could|would|will|should) (?:i|we|you|he|she|they), (?:can|could) (?:\\w+ )?(?:do|come|make|get|fit|see|be|look|take|offer|squeeze|have),
  (?:would|will) (?:like|love|be|work|suit|do|take|come|have|go), want, hoping, works?, suits?, sounds?, free, any good, (?:same|usual) time, looks \\w+, \\w+ it (?:on|in),
  (?:is|be) (?:\\w+ )?(?:good|fine|great|perfect|better|best|okay|all right|ideal), it is$, then$, come, earliest, soonest,
  (?:i|we) (?:have|have got|do have)(?: an?)?$, there is(?: an?)?$, anything, talk, speak, (?:call|ring|phone) (?:you|me), give (?:you|me) a (?:call|ring|bell|buzz), (?:they|he|she) (?:have|has)(?: got)?(?: an?)?$, any chance,
  pick (?:you|me|it|him|her|them) up, drop (?:it |him |her |them )?off, bring (?:it|him|her|them|the \\w+|your \\w+), starts?, starting
`);

const COURTESY = compilePhrases(`
  (?:help|assist|do for|helping)(?: you)?(?: with)?(?: \\w+)? (?:today|tonight|this \\w+), how (?:are|is) (?:you|it|things|your|everything),
  anything else, something else, (?:is|be) (?:all|it|everything) (?:for )?today, need(?:ed)? (?:for )?today, like to do today, (?:have|enjoy) (?:a|the|your) (?:\\w+ ){0,2}(?:day|rest|evening),
  (?:calling|your time|your call|your help) today, weather, forecast, rain(?:ing)?, degrees, temperature, today is (?:the|\\w+day)
`);

const OPENING_HOURS = compilePhrases(`
  (?:we|they|it|office|shop|store|branch|kitchen) (?:are |is |will be )?(?:only |usually |also )?(?:opens?|closes?|shuts?),
  (?:opening|office|business|branch|our|the) hours, open (?:from|till|at|between), we are (?:here|there|in|around) (?:till|from), weekdays, \\w+day (?:to|through|thru) \\w+day,
  every (?:day|morning|night|week), (?:usually|normally) \\w+
`);

const DEADLINE_OR_HOURS_QUESTION = compilePhrases(`
  cut off, deadline, (?:when|what time) (?:do|does|are|is) (?:\\w+ ){1,2}(?:open|close|shut|due|expire|need), by when, (?:your|the) (?:\\w+ )?hours,
  when did, when was, what time (?:did|was), date of birth
`);

const RECORD_DATE = compilePhrases(`
  born, birth, birthday is, expires?, expiry, expiration, valid, renews?, due (?:on|by|date), is due, deadline, turning \\d+,
  runs out, effective, dated, arrives?, ships?, (?:be|is) (?:ready|delivered|here|in your account|done|back|finished)
`);

const BOUND_INTRODUCTION = compileSuffixes(`
  (?<!(?:come|stop|swing|drop|pop|there|in|off|here) )by(?: about| around)?, before, after, till, since, through, (?:later|earlier) than, as of, every
`);

const ARRIVAL = compilePhrases(`
  drop(?:ped|ping)? (?:\\w+ ){0,3}off, (?:bring|take|have|get) (?:it|him|her|them|(?:the|your|their|my) \\w+) (?:in|here|there|to|over|by|before),
  (?:be|get|come) (?:here|there|in), arrive, check in
`);

const ENDING = compilePhrases(`
  (?:end|ends|ending|finish(?:es|ed)?|wrap(?:s|ped)? up|be (?:done|over))(?: at| by| around)?$, (?:go|goes|run|runs|last|lasts) till$
`);

/** Introduces an offer, even after the words that rule out other times. */
const OFFER_INTRODUCTION = compilePhrases(`
  (?:first|next|earliest|soonest|closest|nearest|only) (?:\\w+ ){0,2}(?:opening|slot|appointment|availab\\w+|time|free|is), (?:how|what) about, (?:maybe|try|then|say)$
`);

const SUPERSEDED_INTRODUCTION = compileSuffixes(`
  instead of(?: on| at| the)?, rather than(?: on| at)?, (?:meant|supposed|due) to .*, originally.*, (?:i|we) (?:had|thought) (?:\\w+ ?){0,3}
`);

const UNAVAILABLE_AFTER = compilePrefixes(`
  (?:\\w+ ){0,2}(?:is|are|was|would be|will be|looks) (?:\\w+ ){0,2}(?:no good|a no go|full|out|gone|taken|booked (?:up|out|solid)|fully booked|busy|bad|tricky|difficult|hard|tight|impossible|unavailable|chockers|packed|a nightmare|a problem|off|mad|crazy|slammed|holiday),
  (?:\\w+ ){0,2}(?:is|are|does|will|would) not(?! a problem| bad| too), (?:\\w+ )?(?:is|would be|might be) (?:a bit|too|a little) \\w+, no good, clashes
`);

const UNAVAILABLE = compilePhrases(`
  (?:can|could|will) not(?! wait), (?:not|never) (?:be )?(?:free|available|around|here|in|home|open|able|going to|possible), unable, unavailable,
  (?:do|does) not (?:have|work|do|open|think), no (?:\\w+ )?(?:availability|openings?|slots?|appointments?|tables?|space|room), nothing,
  (?:fully|all|already) booked, booked (?:up|out|solid), (?:am|are|is|be) (?:all |still |actually |also |going to be )?(?:gone|booked(?<=(?:they|shop|we|he|she) \\w+ booked)|away|busy|off|out|closed|shut|full|working|travell?ing|tied up|flat out|on (?:holiday|vacation|leave|call|a \\w+)|at (?:work|a|an|my)|in (?:court|meetings|surgery|a|another)),
  (?:i|he|she|we) (?:work|works|finish|leave|fly), (?:have|has|got) to (?:work|be|go|pick|take|leave|get|attend), except, apart from, other than, conflict, clash
`);

const POSSESSION = compilePhrases(
  '(?:i|we|he|she) (?:\\w+ )??(?:have|has)(?: got)?(?: (?:an?|the|my|another|his|her|this))? (?<thing>(?!got)[a-z].*)',
);
const VACANCY = compilePhrases(`
  slots?, openings?, spots?, cancellation, gap, table, space, window, appointments?, booking, reservation, viewing,
  availab\\w+, free, open, time, room, technician, engineer, date, lot, plenty
`);

const PAST_AUXILIARY = compilePhrases(`
  (?:was|were)(?! (?:hoping|thinking|wondering|looking|going|able|after|wanting|just|planning)), did(?! you (?:say|want|mean)), had, ago, been(?! \\w+ed| set| made)
`);

/** Past-tense verbs that report a plan for the future. */
const PLANNING_VERB =
  /^(?:booked|scheduled|rescheduled|confirmed|reserved|agreed|arranged|said|got|set|put|moved|changed|pushed|pencill?ed|wanted|needed|meant|preferred|requested|planned|decided|made|let|thought|fit|shut|cut|read|hit|wondered|mentioned|asked|suggested|interested|supposed|fixed|locked|sorted|switched|shifted|bumped|brought|cancell?ed)$/;

function isPast({ mention, statement, today }: MentionContext): boolean {
  if (mention.day && mention.day.date < today) return true;
  if (/tomorrow|next /.test(statement) || SCHEDULING.test(statement)) return false;
  const words = mention.clause.tokens.map((token) => token.text);
  const hasPastVerb = words.some(
    (word, index) =>
      isPastTenseVerb(word) &&
      !isFunctionWord(word) &&
      !PLANNING_VERB.test(word) &&
      /^(?:i|we|you|he|she|they|it|have|has|only|just|who)$/.test(words[index - 1] ?? ''),
  );
  return hasPastVerb || PAST_AUXILIARY.test(statement);
}

function isSuperseded({ mention, before, after }: MentionContext): boolean {
  if (SUPERSEDED_INTRODUCTION.test(before)) return true;
  if (!MOVE_VERB.test(mention.clause.text)) return false;
  return (
    /(?:^| )from$/.test(before) ||
    (MOVE_VERB.test(before) &&
      !/(?:^| )(?:to|till|for)(?: |$)/.test(before.split(MOVE_VERB).at(-1) ?? '') &&
      !mention.time) ||
    (/(?:^| )to$/.test(after) &&
      mention.end + after.split(' ').length < mention.clause.tokens.length)
  );
}

/** "I've got a class at one" states a conflict; "I've got a slot at one" makes an offer. */
function namesOtherCommitment(text: string): boolean {
  const thing = POSSESSION.exec(text)?.groups?.thing ?? '';
  const [firstWord = ''] = thing.split(' ');
  return isContentWord({ text: firstWord }) && !/ed$/.test(firstWord) && !VACANCY.test(thing);
}

function isRefused({ before, after, statement, mention, isScheduled }: MentionContext): boolean {
  if (/(?:^| )(?<!why )not(?: on| at| this)?$/.test(before)) return true;
  if (UNAVAILABLE_AFTER.test(after)) return true;
  if (OFFER_INTRODUCTION.test(before) || /availab|free/.test(after)) return false;
  const scope = statement === mention.clause.text ? before : after;
  const opening = after.split(' ').slice(0, 3).join(' ');
  return (
    UNAVAILABLE.test(scope) ||
    UNAVAILABLE.test(opening) ||
    (!isScheduled && namesOtherCommitment(scope))
  );
}

function isBound({ before, mention }: MentionContext): boolean {
  const timeIntroduction = joinTokens(mention.clause.tokens.slice(0, mention.time?.start ?? 0));
  const isBounded = BOUND_INTRODUCTION.test(before) || BOUND_INTRODUCTION.test(timeIntroduction);
  return isBounded && !MOVE_VERB.test(mention.clause.text);
}

function isArrival(context: MentionContext): boolean {
  const { mention, before } = context;
  return (
    mention.time !== undefined &&
    /(?:^| )(?:by|before)$/.test(joinTokens(mention.clause.tokens.slice(0, mention.time.start))) &&
    ARRIVAL.test(`${before} by`)
  );
}

function isEnding({ mention, before, question }: MentionContext): boolean {
  return (
    mention.time !== undefined &&
    !mention.day &&
    (ENDING.test(question) || (ENDING.test(before) && !/^(?:\w+ )?(?:i|he|she) /.test(before)))
  );
}

function countContentWords(text: string): number {
  return text.split(' ').filter((word) => word !== '' && !isFunctionWord(word)).length;
}

function isProposed({ before, after, mention }: MentionContext): boolean {
  const isElliptical =
    countContentWords(`${before} ${after}`) <=
    (mention.time && (mention.day || mention.clause.isQuestion) ? 2 : 0);
  return (
    isElliptical ||
    [before, after].some(
      (text) => SCHEDULING.test(text) || SUGGESTION.test(text) || MOVE_VERB.test(text),
    )
  );
}

/** The first rule that applies gives the role. */
const ROLE_RULES: [MentionRole, (context: MentionContext) => boolean][] = [
  ['incidental', ({ statement, mention }) => !mention.time && COURTESY.test(statement)],
  ['incidental', ({ statement }) => OPENING_HOURS.test(statement)],
  ['incidental', ({ statement }) => RECORD_DATE.test(statement) && !SCHEDULING.test(statement)],
  ['incidental', ({ question }) => DEADLINE_OR_HOURS_QUESTION.test(question)],
  ['superseded', isSuperseded],
  ['arrival', isArrival],
  ['ending', isEnding],
  ['incidental', isBound],
  ['refused', isRefused],
  ['incidental', isPast],
  ['proposed', isProposed],
];

const SUBJECT = compilePrefixes('i, we, he, she, they');

function createContext(
  mentions: SlotMention[],
  index: number,
  mention: SlotMention,
  nextClause: Clause | undefined,
): Omit<MentionContext, 'question' | 'today' | 'isScheduled'> {
  const { clause } = mention;
  const previous = mentions[index - 1];
  const next = mentions[index + 1];
  const before = joinTokens(
    clause.tokens.slice(previous?.clause === clause ? previous.end : 0, mention.start),
  );
  const after = joinTokens(
    clause.tokens.slice(mention.end, next?.clause === clause ? next.start : undefined),
  );
  const isFrontedTopic =
    after === '' &&
    /^(?:and|but|so|well|oh|no|sorry)?$/.test(before) &&
    !(mention.day && mention.time) &&
    clause.tokens.at(-1)?.punctuation === '' &&
    nextClause?.sentenceIndex === clause.sentenceIndex &&
    SUBJECT.test(nextClause.text);
  return isFrontedTopic
    ? { mention, before, after: nextClause.text, statement: `${clause.text} ${nextClause.text}` }
    : { mention, before, after, statement: clause.text };
}

export function classifyMentions(mentions: SlotMention[], call: Call): ClassifiedMention[] {
  const {
    clauses,
    start: { date: today },
  } = call;
  return mentions.map((mention, index) => {
    const isScheduled =
      mention.time !== undefined &&
      call.scheduledEvents.some((event) => refersToEvent(mention, event));
    const nextClause = clauses[mention.clause.index + 1];
    const question =
      selectTurns(clauses, mention.clause, -1, -1).findLast(({ isQuestion }) => isQuestion)?.text ??
      '';
    const context = {
      ...createContext(mentions, index, mention, nextClause),
      question,
      today,
      isScheduled,
    };
    const [role] = ROLE_RULES.find(([, applies]) => applies(context)) ?? ['neutral'];
    return { ...mention, role };
  });
}

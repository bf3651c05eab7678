import { memoize } from '../memoize.js';
import type { Clause } from '../text/clauses.js';
import { compilePhrases, compilePrefixes } from '../text/phrases.js';

/**
 * - `fail`: the booking could not be made, or the slot is taken.
 * - `object`: the time that was just named does not suit.
 * - `excuse`: a reason not to come, which refuses a proposal unless it was accepted first.
 * - `withdraw`: a speaker declines or defers the appointment itself.
 * - `book`: the booking is reported as made.
 * - `confirm`: the appointment is treated as settled.
 * - `accept`, `decline`: a yes or a no, which counts only in reply to a proposal.
 */
export type DialogueAct =
  'fail' | 'object' | 'excuse' | 'withdraw' | 'book' | 'confirm' | 'accept' | 'decline';

const INABILITY =
  '(?:unable|not (?:been |be )?able|not possible|failed|failure|(?:can|could|did) not|trouble|problem|issue|error)';
const BOOKING = '(?:appointments?|bookings?|reservations?|visit|request|attempt)';

const FAILURE = compilePhrases(`
  (?<!no |any |without |not a )${INABILITY} (?:\\w+ ){0,2}(?:book|schedul|reserv|accommodat)\\w*,
  (?<!no |any |without |not a )${INABILITY} (?:\\w+ )?(?:mak(?:e|ing)|get|do|complete|secure|confirm|set up) (?:\\w+ ){0,3}(?:${BOOKING}|table),
  (?:unable|not able) to (?:make|do) (?:it|that|either|any),
  (?:was|were) (?:unsuccessful|not successful),
  ${BOOKING} (?:\\w+ ){0,3}(?:failed|unsuccessful|not (?:be |been )?(?:made|done|successful|go through|possible|completed?|booked|scheduled)),
  (?:not|no longer) (?:\\w+ )?available, unavailable,
  (?:has|have|is) a (?:scheduling )?conflict\\w*,
  no (?:\\w+ ){0,2}(?:availab\\w+|openings?|slots?|tables?|vacanc\\w+),
  (?:are|is) no (?:\\w+ )?${BOOKING},
  (?:do|does) not have (?:any |an? )?(?:\\w+ )?(?:availab\\w+|openings?|slots?|tables?),
  (?:fully|already|completely) booked(?! (?:in|for you|you|a|the|it)),
  booked (?:up|out|solid|till|through|for the (?:rest|whole|day|week)),
  (?:they|we|he|she|slot|that time|\\w+ that time) (?:is|are) (?:all )?booked(?! in| for),
  booked (?:at that time|then),
  (?:slot|time|one|that|it) (?:is|has been|has) (?:just |already )?(?:taken(?! care)|gone$)
`);

const OBJECTION = compilePhrases(`
  (?:that|it|this|neither)(?: time| day)? (?:does|will|would|is) not (?:going to )?(?:work|suit),
  (?:that|it) is no good, (?:too|bit|little) (?:early|late|tight|soon),
  that is (?:not right|wrong|incorrect), (?:can|could) not (?:do|make) (?:it|that|then|either),
  neither, (?:am|are|is|be) (?:busy|away|working|closed|out|out of town) (?:then|that \\w+),
  ^(?:ah |oh )?(?:then )?(?:i|we) can not$, not quite$, also (?:full|booked|out)
`);

const EXCUSE = compilePhrases(
  '^(?:i am )?afraid (?:i|we), (?:i am|we are) (?:travell?ing|away|working|at an? \\w+)',
);

const WITHDRAWAL = compilePhrases(`
  (?:let's|will|better|just) (?:leave|forget|skip) it, leave it for now, hold off,
  forget (?:it|about it), not interested, do not bother$, no point, thanks anyway, worth a try,
  no appointment, (?:do not want to|will not) put anything, no hard feelings,
  (?:will|let me|have to|need to) (?:think about|think it over|sleep on),
  (?:try|go|look|call) (?:somewhere else|elsewhere|someone else|another place), will pass,
  (?:do not|not to|no need to) (?:want to )?(?:book|schedule|reserve|come$), play it by ear,
  (?:maybe|perhaps) (?:another|some other|next) time, not (?:ready|going) to (?:book|commit),
  nothing (?:is )?(?:booked|definite|firm), scrap that, call it off, (?:let's|better) not
`);

const COMPLETED_BOOKING = compilePhrases(`
  (?:been|have|successfully|now) (?:\\w+ )?(?:booked|scheduled|confirmed|reserved|rescheduled),
  (?:${BOOKING}|table|viewing|meeting|you|that|it) (?:is|are|was|has been) (?:\\w+ )?(?:made|set|successful|success|complete|booked|scheduled|confirmed|reserved),
  ${BOOKING} (?:confirmed|made|booked|successful)
`);

const CONFIRMATION = compilePhrases(`
  see (?:you|ya)(?! later| around| soon|$),
  (?:is|are|all|got it|got you) (?:\\w+ )?(?:booked|scheduled|confirmed|reserved),
  (?:made|booked|scheduled|reserved|confirmed) (?:the|your|an?|it|that|you), all set, is set for,
  (?:you|he|she) (?:are|is) (?:all )?(?:in|down|set)(?= for| on| at| then|$),
  (?:put|got|have|book|pencil|pop|slot) (?:you|him|her) (?:in|down),
  (?:will|have) (?:put|pop|pencil) (?:it|that) (?:in|down), in the (?:book|diary|calendar),
  (?<!get |get you |get me )on the (?:books|calendar|schedule), (?:will|shall) be there,
  it is a (?:date|deal|plan), locked? (?:it |that )?in,
  (?:that|it) is (?:all )?(?:moved|changed|sorted|agreed|settled), as agreed,
  (?:talk|speak)(?: to you)? then, look(?:ing)? forward to (?:it|seeing|meeting),
  (?:calendar )?invite, will (?:book|schedule|reserve) (?:it|that|you)
`);

const ACCEPTANCE = compilePhrases(`
  yes, sure, okay, all right, fine, good(?! (?:morning|afternoon|evening|day)), great, perfect,
  lovely, brilliant, excellent, wonderful, awesome, fantastic, cool, super, superb, grand, beauty,
  beautiful, sweet, ideal, works, suits, (?:will|would|should) (?:do|work|suit),
  (?:can|could) (?:do|make|manage) (?:that|it), correct, right, exactly, absolutely, definitely,
  certainly, of course, go on, go ahead, please do, deal, done, sold, agreed?, (?:will|we) take,
  let's do, no (?:problem|worries|dramas|bother), too easy, better, book (?:it|that), it is$,
  got it, thanks, thank you, cheers, see (?:you|ya), i confirm, ^please$, spot on, smashing,
  grab (?:it|that), (?:put|book) (?:us|me) (?:down|in), (?:we|you) are (?:in|on)$, righto, legend,
  amazing, marvellous, splendid, let's go$
`);
const NEGATION = compilePhrases('(?<!why )not(?! a problem)');

const REFUSAL = compilePrefixes(`
  (?:(?:oh|ah|well|actually|sorry|probably) )*(?:no(?! (?:problem|worries|dramas|rush|bother|change|charge|way|preference))|not (?:really|now|right now|(?:just )?yet|at (?:the|this) \\w+)|afraid not|never mind|negative),
  i (?:do not think so|would rather not|am afraid not)
`);

const CONDITION = compilePhrases('if, once, unless, whether, before, when');

function isStatement({ text, isQuestion }: Clause): boolean {
  return !isQuestion && !CONDITION.test(text);
}

function isAffirmation(clause: Clause): boolean {
  return isStatement(clause) && !NEGATION.test(clause.text);
}

/** The first rule that applies gives the act. */
const ACT_RULES: [DialogueAct, RegExp, (clause: Clause) => boolean][] = [
  ['fail', FAILURE, isStatement],
  ['object', OBJECTION, isStatement],
  ['excuse', EXCUSE, isStatement],
  ['withdraw', WITHDRAWAL, ({ isQuestion }) => !isQuestion],
  ['book', COMPLETED_BOOKING, isAffirmation],
  ['confirm', CONFIRMATION, isAffirmation],
  ['decline', REFUSAL, () => true],
  ['accept', ACCEPTANCE, ({ text, isQuestion }) => !isQuestion && !NEGATION.test(text)],
];

export const classifyAct = memoize(
  (clause: Clause): DialogueAct | undefined =>
    ACT_RULES.find(([, pattern, applies]) => pattern.test(clause.text) && applies(clause))?.[0],
);

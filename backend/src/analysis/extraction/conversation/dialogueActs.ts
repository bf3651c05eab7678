import type { Clause } from '../text/clauses.js';
import { compilePhrases, compilePrefixes } from '../text/phrases.js';

/**
 * - `unavailable`: the time under discussion cannot be had.
 * - `withdraw`: a speaker declines or defers the appointment itself.
 * - `confirm`: the appointment is stated as settled.
 * - `accept`, `decline`: a yes or a no, which counts only in reply to a proposal.
 */
export type DialogueAct = 'unavailable' | 'withdraw' | 'confirm' | 'accept' | 'decline';

const UNAVAILABLE = compilePhrases(`
  (?:unable|not able|not possible|failed|(?:can|could|did) not|trouble) (?:to |be )?(?:\\w+ )?(?:book|schedul|reserv)\\w*,
  (?:unable|not able|failed|(?:can|could|did) not) (?:to )?(?:make|get|complete|secure|confirm|set up|do) (?:it|that|then|this|(?:\\w+ ){1,2}(?:appointment|booking|reservation|time|table|visit)),
  (?:booking|reservation|appointment|attempt) (?:\\w+ ){0,2}(?:failed|unsuccessful|not (?:be )?(?:made|successful|go through|possible)),
  (?:not|no longer) (?:\\w+ )?available, unavailable, no (?:\\w+ ){0,2}(?:availab\\w+|openings?|slots?|tables?|vacanc\\w+),
  (?:do|does) not have (?:any |an? )?(?:\\w+ )?(?:availab\\w+|openings?|slots?|tables?|anything),
  (?:fully|all|already|completely) booked(?! (?:in|for you)), booked (?:up|out|solid), (?:is|been) (?:just |already )?taken(?! care),
  (?:that|it|this)(?: time| day)? (?:does|will|would|is) not (?:going to )?(?:work|suit), (?:that|it) is no good, (?:too|bit|little) (?:early|late|tight|soon),
  (?:am|are|is|be) (?:busy|away|working|closed|out of town) (?:then|that \\w+)
`);

const WITHDRAWAL = compilePhrases(`
  (?:let's|will|better|just) (?:leave|forget|skip) it, leave it for now, hold off, forget (?:it|about it), not interested, do not bother,
  (?:will|let me|have to|need to) (?:think about|think it over|sleep on), (?:try|go|look|call) (?:somewhere else|elsewhere|someone else|another place),
  (?:do not|not to|no need to) (?:want to )?(?:book|schedule|reserve|come), (?:maybe|perhaps) (?:another|some other|next) time, will pass,
  not (?:ready|going) to (?:book|commit), play it by ear, nothing (?:is )?(?:booked|definite|firm), scrap that, call it off
`);

const CONFIRMATION = compilePhrases(`
  see (?:you|ya)(?! later| around| soon), (?:is|are|been|have|all|successfully|now|was|got it|got you) (?:\\w+ )?(?:booked|scheduled|confirmed|reserved|rescheduled),
  (?:appointment|booking|reservation|visit|table) (?:\\w+ ){0,3}(?:made|set|successful|success|complete|booked|scheduled|confirmed|reserved),
  (?:made|booked|scheduled|reserved|confirmed) (?:the|your|an?|it|that|you), all set, (?:you|he|she) (?:are|is) (?:all )?(?:in|down|set),
  (?:put|got|have|book|pencil|pop|slot) (?:you|him|her|that|it) (?:in|down), in the (?:book|diary|calendar|system), on the (?:books|calendar|schedule),
  (?:will|shall) be there, it is a (?:date|deal|plan), locked? (?:it |that )?in, (?:that|it) is (?:all )?(?:moved|changed|sorted|agreed|settled|done),
  as agreed, (?:talk|speak)(?: to you)? then, look(?:ing)? forward, (?:calendar )?invite, will (?:book|schedule|reserve) (?:it|that|you)
`);

const ACCEPTANCE = compilePhrases(`
  yes, sure, okay, all right, fine, good(?! (?:morning|afternoon|evening|day)), great, perfect, lovely, brilliant, excellent, wonderful, awesome,
  fantastic, cool, super, grand, beauty, beautiful, sweet, ideal, works, suits, (?:will|would|should) (?:do|work|suit), (?:can|could) (?:do|make|manage) (?:that|it),
  correct, right, exactly, absolutely, definitely, certainly, of course, go on, go ahead, please do, deal, done, sold, agreed, why not, will take,
  let's do, no (?:problem|worries|dramas), not a problem, too easy, better, book (?:it|that), it is$, got it, thanks, thank you, cheers
`);

const REFUSAL = compilePrefixes(`
  (?:(?:oh|ah|well|actually|sorry) )*(?:no(?! (?:problem|worries|dramas|rush|bother|change|that|need))|not really|afraid not|never mind)
`);

const CONDITION = compilePhrases('if, once, unless, whether, before, when');

/** The first rule that applies gives the act. */
const ACT_RULES: [DialogueAct, (clause: Clause) => boolean][] = [
  [
    'unavailable',
    ({ text, isQuestion }) => UNAVAILABLE.test(text) && !isQuestion && !CONDITION.test(text),
  ],
  ['withdraw', ({ text, isQuestion }) => WITHDRAWAL.test(text) && !isQuestion],
  [
    'confirm',
    ({ text, isQuestion }) =>
      CONFIRMATION.test(text) && !isQuestion && !CONDITION.test(text) && !/ not /.test(text),
  ],
  ['decline', ({ text }) => REFUSAL.test(text)],
  [
    'accept',
    ({ text, isQuestion }) =>
      ACCEPTANCE.test(text) && !isQuestion && !/ not (?!a problem)/.test(text),
  ],
];

export function classifyAct(clause: Clause): DialogueAct | undefined {
  return ACT_RULES.find(([, applies]) => applies(clause))?.[0];
}

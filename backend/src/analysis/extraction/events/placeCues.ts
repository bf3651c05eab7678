import { compilePhrases, compileSuffixes, joinPhrases } from '../text/phrases.js';

/**
 * How the words before a phrase introduce it, from the surest sign of a meeting place to the weakest.
 *
 * - `meeting`: "meet me at", "come to", or the reply to "where?".
 * - `time`: it follows the time: "Friday at two in".
 * - `position`: "it's at", "we're on".
 * - `proposal`: "let's try", "how about".
 * - `preposition`: every other "at", "in" or "on".
 * - `fragment`: the phrase stands alone, between pauses.
 * - `mention`: "it's", "still", or the start of a sentence.
 */
export type PlaceCue =
  'meeting' | 'time' | 'position' | 'proposal' | 'preposition' | 'fragment' | 'mention' | 'none';

const LOCATIVE = joinPhrases('at, in, on, outside, inside, in front of');
const TIME = joinPhrases(`
  \\d\\S*, (?<!the |that )one, (?<!i )[ap]m, half past, quarter (?:past|to), o'clock, noon, midday,
  sharp, \\w+day, tomorrow, tonight, morning, afternoon
`);

const CUES: [PlaceCue, RegExp][] = [
  [
    'meeting',
    compileSuffixes(`
    (?:meet|meeting|see|find)(?: (?:you|me|us|him|her|them))?(?: both| all| up| there| here)? (?:${LOCATIVE}|by),
    (?:come|coming|pop|head|swing|stop|drive)(?: (?:straight|up|down|out|over|round|along|in|on))* (?:to|into|by),
    (?:pick|picking|collect|get|fetch) (?:you|me|us|him|her)(?: up)? (?:from|${LOCATIVE}),
    (?:do|have|hold|holding|doing) (?:it|those|them) ${LOCATIVE}, (?:meet|table) \\w+ at,
    (?:table|got you|have you|wait) at, (?:bring|deliver|drop|take) (?:it|them|him|her)(?: \\w+)? (?:to|at),
    (?:can|could) you (?:get|make it)(?: out| over| in)? to, (?:arrive|report|check in) (?:at|to),
    (?:address|venue|location) is, is the address, (?:located|based|held|hosted) ${LOCATIVE},
    (?:meet|meeting) (?:your|the|my|our) \\w+ ${LOCATIVE}, wait(?:ing)?(?: for you)? (?:${LOCATIVE}|by),
    (?<!(?:had|after|before) )(?:lunch|dinner|breakfast|brunch|coffee|drinks?) at, (?:attend|call) at,
    (?:viewing|showing|inspection|appointment|interview|tour|session|lesson|reservation|seen) at
  `),
  ],
  [
    'time',
    compileSuffixes(
      `${TIME}(?: then| here| there| over| out| up| down)? (?:${LOCATIVE}|from|over)`,
    ),
  ],
  [
    'position',
    compileSuffixes(`
    (?:is|are|am|be|still|here|live|lives|the one|to you)(?: both| all| now| just| only| out| over| up| down| right)? ${LOCATIVE},
    (?:up|out|over|down) at, (?:i|we|will|can) use, start (?:at|in), at work (?:at|in|on), we said, is it still, it is still,
    corner of
  `),
  ],
  [
    'proposal',
    compileSuffixes(`
    (?:let's|(?:shall|should|can|could) we|we (?:can|could|should)) (?:say|do|try|go to|make it),
    (?:how|what) about, (?:do|did) you know, ^(?:does|would|maybe)
  `),
  ],
  [
    'preposition',
    compileSuffixes(`
    (?<!(?:look|looked|looking|good|bad) )${LOCATIVE}, (?:go|going|get|over|round|out|moved|us) (?:in)?to, ^from, via,
    over, visit, view, viewing, see, use, using, book, booking
  `),
  ],
  [
    'mention',
    compileSuffixes(`
    (?:it|that) (?:is|will be|would be), ^is(?: it| that)?, still, say, we are,
    (?:^and|^so|^no|then|yes|okay|right|good|great|perfect|fine|lovely|please), ${TIME}(?: then)?
  `),
  ],
];

const WHERE_QUESTION = compilePhrases(`
  where (?:are|is|do|does|shall|should|am|will|would|can|to|from), where$, whereabouts,
  (?:the|your|and|what|which) address(?: please| there)?$, ^address$,
  (?:which|what) (?:branch|office|location|place|venue|restaurant|house|site|clinic|store|room)
`);
const ANSWER_OPENING =
  /^(?:(?:oh|so|yes|well|it|that|we|i|they|is|are|am|at|in|on|just|maybe|probably) ?)*$/;

/** The whole lead of a clause such as "oh, on Mill Lane". */
const ELLIPTICAL_LEAD = /^(?:\w+ )?(?:at|in|on|from)$/;

/** True when a phrase after `lead` answers `previousText`, and that asks where. */
export function opensWhereAnswer(lead: string, previousText: string): boolean {
  return ANSWER_OPENING.test(lead) && WHERE_QUESTION.test(previousText);
}

/** Returns the cue that ends `lead`, the normalized text before a phrase. */
export function findPlaceCue(lead: string, endsPhrase: boolean): PlaceCue {
  const [cue = 'none'] = CUES.find(([, pattern]) => pattern.test(lead)) ?? [];
  return cue === 'preposition' && endsPhrase && ELLIPTICAL_LEAD.test(lead) ? 'position' : cue;
}

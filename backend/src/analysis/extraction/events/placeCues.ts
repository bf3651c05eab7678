import { compilePhrases, compilePrefixes, compileSuffixes, joinPhrases } from '../text/phrases.js';

/**
 * How the words before a phrase introduce it, from the surest sign of a meeting place to the weakest.
 *
 * - `meeting`: "meet me at", "come to", or the reply to "where?".
 * - `time`: it follows the time: "Friday at two in".
 * - `position`: "it's at", "we're on".
 * - `preposition`: any other "at", "in" or "on".
 * - `mention`: "it's", "still", or the start of a sentence.
 */
export type PlaceCue = 'meeting' | 'time' | 'position' | 'preposition' | 'mention';

const LOCATIVE = joinPhrases('at, in, on, outside, inside, in front of');
const TIME = joinPhrases(
  "\\d\\S*, (?<!the |that )one, (?<!i )[ap]m, half past, quarter (?:past|to), o'clock, noon, midday, sharp, \\w+day, tomorrow, tonight, morning, afternoon",
);

const CUES: [PlaceCue, RegExp][] = [
  [
    'meeting',
    compileSuffixes(`
    (?:meet|meeting|see|find)(?: (?:you|me|us|him|her|them))?(?: both| all| up| there| here)? (?:${LOCATIVE}|by),
    (?:come|coming|pop|head|swing|stop|drive)(?: (?:straight|up|down|out|over|round|along|in|on))* (?:to|into|by),
    (?:pick|picking|collect|get|fetch) (?:you|me|us|him|her)(?: up)? (?:from|${LOCATIVE}),
    (?:do|have|hold|holding|doing) (?:it|those|them) ${LOCATIVE}, (?:meet|table) \\w+ at, (?:table|got you|have you) at, (?:bring|deliver|drop|take) (?:it|them|him|her)(?: \\w+)? (?:to|at),
    (?:can|could) you (?:get|make it)(?: out| over| in)? to, (?:arrive|report|check in) (?:at|to),
    (?:address|venue|location) is, is the address, (?:located|based|held|hosted) ${LOCATIVE}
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
    (?:up|out|over|down) at, (?:will|can) use, we said
  `),
  ],
  [
    'preposition',
    compileSuffixes(`
    (?<!(?:look|looked|looking|good|bad) )${LOCATIVE}, (?:go|going|get|over|round|out|moved|us) (?:in)?to, via,
    over, visit, view, viewing, see, use, using, book, booking
  `),
  ],
  [
    'mention',
    compileSuffixes(`
    (?:it|that) (?:is|will be|would be), ^is(?: it| that)?, still, (?:how|what) about, say, we are,
    ^(?:and|so|then|yes|okay|right|good|great|perfect|fine|lovely|no)(?: then)?, ${TIME}(?: then)?
  `),
  ],
];

/** Returns the cue that ends `lead`, the normalized text before a phrase. */
export function findPlaceCue(lead: string): PlaceCue | undefined {
  return CUES.find(([, pattern]) => pattern.test(lead))?.[0];
}

export const WHERE_QUESTION = compilePhrases(`
  ^(?:(?:and|so|okay|right|fine|great|good|sure|lovely|perfect|yes|ha|but) )*where(?! (?:were|was|did|you|i|we|it|they|the))(?: is that)?,
  where (?:are|is|do|does|shall|should|am|will|would|can|to|from), where$, whereabouts,
  (?:the|your|and|what|which) address$, ^address$,
  (?:which|what) (?:branch|office|location|place|venue|restaurant|house|site|clinic|store|room)
`);

/** Text before a place that shows that the appointment is not there. */
export const OTHER_PLACE_LEAD = compilePhrases(`
  (?:send|mail|post|ship|email|forward) .* to$, used to, (?:spoke|met|talked|worked|bought) (?:\\S+ )*(?:at|in|on)$,
  (?:was|were|been) (?:\\w+ )?(?:at|in|on|outside)$, calling from, for calling, welcome to,
  not(?: at| in| on| to)?$, (?:instead of|rather than)(?: at| in| on)?$, (?:park|parking) (?:\\w+ )?(?:at|in|on)$,
  (?:i|we) (?:have|need|have got) to (?:be|go|get) (?:back )?(?:at|in|to)$,
  (?:am|are|is) from$, (?:i|we|he|she|they) works?,
  (?:next|close) to$, (?:opposite|behind|above|past|near)$
`);

/** Before a town, these give a person's whereabouts. */
export const WHEREABOUTS = compileSuffixes(
  '(?:i am|he is|she is|they are|(?:i|he|she) (?:will|might) be)(?: up| over| down| out)? in, (?:flight|flying|fly) to',
);

/** "It's Janine at Corbin Fasteners" says where the caller works. */
export const SELF_INTRODUCTION = compileSuffixes(`
  (?:this is|it is|^hi|^hello|^morning)(?: (?!(?:still|over|out|down|up|here|the|i|we|for) )[a-z']+){1,3} (?:at|from|in),
  ^(?:(?!(?:meet|come|see|be|is|are|am|still|table|lunch|dinner|viewing|appointment|the|we|i|you|\\w+day) )[a-z]+ ){1,3}at
`);

/** Text after a place that shows that the speaker is there for another reason. */
export const OTHER_PLACE_TAIL = compilePrefixes(`
  all (?:day|week|morning|afternoon), till, is (?:letting|doing|having), at the moment, last (?:week|month|year|time|night), yesterday,
  speaking, here$, is (?:closed|shut|full|booked|no), can not
`);

import { compilePhrases } from '../text/phrases.js';

export const CANCELLATION = compilePhrases(`
  cancel, cancell?(?:ed|ing), call(?:ed|ing)? (?:\\S+ ){0,3}off, (?:pull|back)(?:ing)? out,
  withdraw\\w*, bail, vacated, knock (?:it|that) on the head, (?:are|is) not needed,
  deal is (?:dead|off), you do not (?:need to )?(?:go|come),
  (?:scratch|scrap|skip|scrub|drop|forget) (?:it|that one|the|our|\\w+day|tomorrow)(?! (?:off|in|round|over|by)),
  (?:take|taken|cross|crossed|remove|removed) (?:\\S+ ){1,2}(?:off|out of|from) (?:the|your|my) (?:diary|calendar|schedule|books?|list|system),
  (?:take|taken|cross|crossed) (?:it|that|you|me) (?:off|out)$,
  (?:give|free|release) (?:up )?(?:my|the|our|your) (?:slot|spot|table),
  not (?:be )?(?:attending|attend|needing|going ahead|coming|happening), (?:best|better) not come,
  count (?:me|us) out, give (?:it|\\w+day) a miss,
  no longer (?:required|needed|interested|want|available), rain ?check,
  (?:will not|no longer|do not) (?:be )?need(?:ing)? (?:you|me|us|the (?:appointment|table|visit|booking)|to come),
  no need (?:for you )?to come, (?:\\w+day|tomorrow|tonight|it|that|meeting|viewing) is off,
  do not (?:bother )?com(?:e|ing)
`);

/** Cancellations that are negated, hypothetical, or of something other than an appointment. */
export const NON_CANCELLATION = compilePhrases(`
  (?:not|never|no need) (?:\\w+ ){0,3}cancel\\w*, (?:was|were) (?:going|about) to cancel,
  do not forget,
  (?:if|unless|in case|rather than|instead of|nearly|almost|might|may) (?:\\S+ ){0,4}cancel\\w*,
  (?:someone|somebody|client|patient|customer) (?:\\w+ )?cancel\\w*,
  (?:flight|train|class|game|match)s? (?:\\w+ ){1,2}cancell?ed,
  cancel\\w* (?:\\S+ ){1,2}(?:order|policy|subscription|card|membership|contract|account|payment|invoice|plan|insurance),
  drop (?:the|it) .*(?:off|at|in|through)
`);

export const RETENTION = compilePhrases(`
  (?:keep|leave) (?:it|that|things|the \\w+|\\w+day)(?: \\w+)? (?:as|where|at|for(?! now)|on|then),
  (?:let's|will|just|better) keep, (?:stick|stay) (?:with|to), no change, unchanged, not affected,
  leave me (?:on|in|down), as planned, still on, stays, still stands, keep mine,
  leave (?:the )?\\w+ alone, going ahead
`);

/** Asks for another time without a verb of moving. */
export const OTHER_TIME = compilePhrases(`
  instead, rather than, make it (?:\\d\\S*|one|half|quarter|\\w+day|later|earlier),
  (?:different|another|new|other) (?:time|day|date),
  (?:bit|any|come|little|hour|anything|something) (?:later|earlier|sooner),
  running (?:\\w+ ){0,4}(?:late|behind), (?:meant|supposed|due) to, delayed, held up,
  (?:is|are|be) late, (?:release|free up) (?:the|your|\\w+day), (?:wait|waiting|cancellation) list
`);

export const NON_MOVE = compilePhrases(`
  (?:one|any|climate) change, (?:not|nothing|never) (?:\\w+ ){0,2}(?:mov|chang)\\w+,
  mov\\w+ (?:house|in|out|home), (?:we|they|i) (?:have )?moved$
`);

export const POSTPONEMENT = compilePhrases('(?<!(?:might|may) (?:\\w+ ){0,2})postpon\\w+, on hold');

/** Says that a speaker will not be there, which without a new time suggests a cancellation. */
export const ABSENCE = compilePhrases(`
  (?:can not|not going to|will not|not be able to|unable to|not able to) (?:be able to )?(?:make|do|come|attend|get there|be there),
  will not be (?:round|in|coming|able|over), going to (?:have to )?miss, sit \\S+ out,
  (?:does|will) not work, no good,
  (?:went|gone|going) with (?:another|someone|somebody|a different), found (?:someone|somebody),
  fell through,
  no (?!problem|worries|dramas|it|that|not|sorry)\\w+ (?:on )?(?:\\w+day|tomorrow|tonight),
  double booked, clash\\w*, something (?:\\w+ )?(?:come|came) up
`);

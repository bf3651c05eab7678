import { compilePhrases, compilePrefixes, compileSuffixes } from '../text/phrases.js';

export const SCHEDULING = compilePhrases(`
  appointments?, book(?:ed|ing)?, (?:re)?schedul(?:e|ed|ing), reserv(?:e|ed|ation),
  confirm(?:ed|ing)?, meet(?:ing)?, see (?:you|ya|him|her|them), visit, viewing, showing, table,
  slots?, openings?, (?:come|coming|pop|swing|stop|drop|call) (?:in|by|over|round|out|around|past),
  availab(?:le|ility), (?:you|me|us|him|her|them) (?:in|down),
  (?:are|am|is) (?:all )?(?:in|down|on|set) (?:for|on|at), (?<!will |should |to )arrive,
  cancellation, pencil(?:l?ed)?, be (?:there|with you|round|over|out|at yours), agreed
`);

export const SUGGESTION = compilePhrases(`
  (?:how|what) about, how (?:is|does|would), let's, shall we, say, make (?:it|that), instead, try,
  prefer, (?:can|could|would|will|should) (?:i|we|you|he|she|they), any chance, want, hoping,
  thinking, anything, offer(?:ed)?, mentioned, (?:we|you) said, given (?:me|us),
  (?:am|is|are) (?:open|home|around), (?:i|we) have(?: got)? (?:\\d\\S*|half|quarter|noon),
  got time, let (?:us|you) in(?:to)?, seat you, still,
  (?:can|could) (?:\\w+ )?(?:do|come|make|get|fit|see|be|look|take|offer|squeeze|have|manage),
  (?:would|will) (?:like|love|be|work|suit|do|take|come|have|go), works?, suits?, sounds?, free,
  any good,
  (?:is|be|looks) (?:\\w+ )?(?:good|fine|great|perfect|better|best|okay|all right|ideal|open|clear|dry),
  it is$, then$, come, earliest, soonest, (?:same|usual) time, starts?, starting, \\w+ it (?:on|in),
  (?:i|we|they|he|she) (?:do )?(?:have|has)(?: got)?(?: an?| something)?$, there is(?: an?)?$, talk,
  speak, (?:call|ring|phone) (?:you|me), give (?:you|me) a (?:call|ring|bell|buzz),
  pick (?:you|me|it|him|her|them) up, drop (?:it |him |her |them )?off,
  bring (?:it|him|her|them|the|your)
`);

/** Introduces an offer, even after words that rule out other times. */
export const OFFER_INTRODUCTION = compilePhrases(`
  (?:first|next|earliest|soonest|closest|nearest|only) (?:\\w+ ){0,2}(?:opening|slot|appointment|availab\\w+|time|free|is),
  (?:how|what) about, (?:maybe|try|then|say|can do|could do)$
`);

export const SMALL_TALK = compilePhrases(`
  (?:help|assist|do for|helping)(?: you)?(?: with)?(?: \\w+)? (?:today|tonight|this \\w+),
  how (?:are|is) (?:you|it|things|your|everything), anything else, something else, like to do today,
  (?:is|be) (?:all|it|everything) (?:for )?today, need(?:ed)? (?:for )?today,
  today is (?:the|\\w+day), (?:have|enjoy) (?:a|the|your) (?:\\w+ ){0,2}(?:day|rest|evening),
  (?:calling|your time|your call|your help) today, weather, forecast, rain(?:ing)?, degrees,
  temperature
`);

export const OPENING_HOURS = compilePhrases(`
  (?:we|they|office|shop|store|branch|kitchen|doors) (?:are |is |will be )?(?:only |usually |also )?(?:opens?|closes?|shuts?),
  it (?:opens|closes|shuts), (?:opening|office|business|branch|our|the) hours,
  open (?:from|till|between), we are (?:here|there|in|around) (?:till|from), weekdays,
  \\w+day (?:to|through|thru) \\w+day, every (?:day|morning|night|week),
  (?:it|clinic|class) runs from, (?:usually|normally) \\w+
`);

/** Dates of documents, orders and journeys, at which nobody meets. */
export const RECORD_DATE = compilePhrases(`
  born, birth, birthday is, turning \\d+, expires?, expiry, expiration, valid, renews?, runs out,
  effective, dated, due (?:on|by|date), is due(?! to| for), deadline, arrives,
  (?:will|should|supposed to) arrive, ships?,
  (?:be|is|are) (?:ready|delivered|in your account|done|back|finished|posted|processed|charged|debited)
`);

export const CONTINGENCY = compilePrefixes(
  '(?:(?:and|but|so) )?if (?:it|that|there|they|he|she|i|you) (?:\\w+ ){0,2}(?:not|still|worse|no better)',
);

/** Questions that a day or time answers without proposing it. */
export const FACT_QUESTION = compilePhrases(`
  cut off, deadline, by when, (?:your|the) (?:\\w+ )?hours, when (?:did|was), what time (?:did|was),
  date of birth, ^did (?:the|it|they|he|she),
  (?:when|what time) (?:do|does|are|is) (?:\\w+ ){1,2}(?:open|close|shut|due|expire|back),
  when do you need (?!me|us|to|the app)\\w+
`);

export const BOUND_INTRODUCTION = compileSuffixes(`
  (?<!(?:come|stop|swing|drop|pop|there|in|off|here) )by(?: about| around)?, before,
  (?<!(?:days?|weeks?) )after, (?<!(?:give|it|wait) (?:\\w+ )?)till, since, through,
  (?:later|earlier) than, as of, every
`);

export const ARRIVAL_INTRODUCTION = compilePhrases(`
  (?:drop(?:ped|ping)? (?:\\w+ ){0,3}off|(?:be|get|come) (?:here|there|in)|arrive|check in) (?:\\S+ )*(?:by|before)$,
  (?:bring|take|have|get) (?:it|him|her|them|(?:the|your|their|my) \\w+) (?:(?:in|here|there|to|over) (?:\\S+ )*)?(?:by|before)$
`);

export const ENDING = compileSuffixes(`
  (?<!(?:i|he|she) )(?:end|ends|ending|finish(?:es|ed)?|wrap(?:s|ped)? up|be (?:done|over))(?: at| by| around)?,
  (?:go|goes|run|runs|last|lasts) till
`);

export const OLD_TIME_INTRODUCTION = compileSuffixes(`
  instead of(?: on| at| the)?, rather than(?: on| at)?, (?:meant|supposed) to .*,
  (?:am|are|was|were) due to .*, originally.*, (?:i|we) (?:had|thought)(?: \\w+){0,3}
`);

export const NEGATION = compileSuffixes('(?<!why )not(?: on| at| this| the)?');

/** Follows a day or time to say that it does not suit. */
export const UNSUITABLE = compilePrefixes(`
  (?:\\w+ ){0,2}(?:is|are|was|would be|will be|looks) (?:\\w+ ){0,2}(?:no good|a no go|full|out|gone|taken|off|holiday),
  (?:\\w+ ){0,2}(?:is|are|would be|looks) (?:\\w+ ){0,2}(?:booked (?:up|out|solid)|fully booked|busy|packed|slammed|chockers|mad|crazy),
  (?:\\w+ ){0,2}(?:is|are|would be|will be) (?:\\w+ ){0,2}(?:bad|worse|tricky|difficult|hard|tight|impossible|unavailable|a nightmare|a problem),
  is (?:my|our|his|her) \\w+(?<!only|best|first|last|free|day),
  (?:\\w+ ){0,2}(?:is|are|does|will|would) not(?! a problem| bad| too), no good, clashes,
  (?:\\w+ )?(?:is|would be|might be) (?:a bit|too|a little|pushing|cutting) \\w+
`);

/** Says that a speaker or a business is not available. */
export const UNAVAILABLE = compilePhrases(`
  (?:am|are) not \\w+ing, no point, forget,
  (?:can|could|will) not(?! wait| remember| recall| believe), unable, unavailable, nothing, except,
  apart from, other than, conflict, clash,
  (?:not|never) (?:be )?(?:free|available|around|here|in|home|open|able|going to|possible),
  (?:do|does) not (?:have|work|do|open|think),
  no (?:\\w+ )?(?:availability|openings?|slots?|appointments?|tables?|space|room),
  (?:fully|all|already) booked, booked (?:up|out|solid),
  (?:they|shop|we|he|she) (?:is|are) booked(?! in),
  (?:am|are|is|be) (?:all |still |also |going to be )?(?:gone|away|busy|off|out|closed|shut|full|working|travell?ing|tied up|flat out),
  (?:am|are|is|be) (?:back at work|in (?!the|on|at|for|all|from|till|by|to|until|\\w+day|tomorrow)[a-z]+$|on (?:\\w+ )?duty|on nights|on trial|on (?:holiday|vacation|leave|call|a \\w+)|at (?:work|a|an|my)|in (?:court|meetings|surgery|a|another)),
  (?:i|he|she|we) (?:work|works|finish|leave|fly|teach),
  (?:have|has|got) to (?:work|be (?:at|in|back|home)|go|pick|take|leave|get|attend)
`);

export const POSSESSION = compilePhrases(
  '(?:i|we|he|she) (?:(?!can|could|will|would)\\w+ )??(?:have|has)(?: got)?(?: (?:an?|the|my|another|his|her|this))? (?<thing>(?!got)[a-z].*)',
);

/** Things that one "has" on a day in order to offer it. */
export const VACANCY = compilePhrases(`
  slots?, openings?, spots?, cancellation, gap, table, space, window, appointments?, booking,
  reservation, viewing, schedule, availab\\w+, free, open, time, room, technician, engineer, crew,
  date for, lot, plenty
`);

export const PAST_AUXILIARY = compilePhrases(`
  (?:was|were)(?! (?:hoping|thinking|wondering|looking|going|able|after|wanting|just|planning)),
  did(?! you (?:still )?(?:say|want|mean)| we say| not), had(?! a cancellation| an opening), ago,
  been(?! \\w+ed| set| made)
`);

/** Past-tense verbs that report a plan for the future. */
export const PLANNING_VERB = compilePhrases(`
  booked, (?:re)?scheduled, confirmed, reserved, agreed, arranged, said, got, set, put, moved,
  changed, pushed, pencill?ed, wanted, needed, meant, preferred, requested, planned, decided, made,
  let, thought, fit, shut, cut, read, hit, wondered, mentioned, asked, suggested, fixed, locked,
  switched, shifted, bumped, brought, cancell?ed, offered, given
`);

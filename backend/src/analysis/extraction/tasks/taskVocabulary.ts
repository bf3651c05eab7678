import { canBeVerb } from '../text/partsOfSpeech.js';
import { compilePhrases, compilePrefixes, createWordSet } from '../text/phrases.js';
import { ERRAND_VERBS } from '../text/vocabulary.js';

/** Verbs that name a task only in some uses, and so need a promise, a request or a deadline. */
export const LIGHT_VERBS = createWordSet(`
  get take make put set run leave add move turn switch shut work look find open close top list record
  charge pull read price quote credit deposit message water clear clean empty label file grab check
  confirm book reserve schedule cancel sort issue raise process follow draw copy bill lock compare
  tell pop choose cover give let speak talk reach circulate mark
`);

export function isListedVerb(word: string): boolean {
  return (
    word === 'have' ||
    word === 'do' ||
    ERRAND_VERBS.has(word) ||
    LIGHT_VERBS.has(word) ||
    canBeVerb(word)
  );
}

/** Verbs that need no article before their object in a dictated list: "buy milk". */
export const LIST_VERBS = createWordSet(
  'buy order send print pay call email ring phone text sign renew chase book follow ask tell remind',
);

/** Verbs that arrange the appointment itself, unless someone promises them. */
export const SCHEDULING_VERBS = createWordSet('book schedule reserve cancel move change push make');

/** Verbs of state, perception and attendance, which never name a task. */
export const NON_TASK_VERBS = createWordSet(`
  be see need want like love think know say hear hope wait hold try go come meet help assist keep stay
  miss spell repeat start begin use feel mean bet admit guess believe imagine understand live survive
  manage pass consider remember forget enjoy appreciate receive notice show explain suggest recommend
  offer fit squeeze pencil arrive stop swing head visit join connect continue sit stand expect watch
  lose end note search categorize summarize describe thank scratch skip knock stick shuffle prefer mind recall invent act drive travel catch ignore risk beat cost pretend
`);

/** Verbs that hand something over, so that any of them can answer a request made with another. */
export const TRANSFER_VERBS = createWordSet(`
  send resend email text mail post fax forward flick shoot ping upload scan submit drop get give pay
  transfer wire share return provide
`);

export const DEADLINE = compilePhrases(`
  by, before, today, tomorrow, tonight, (?:mon|tues|wednes|thurs|fri|satur|sun)day,
  this (?:morning|afternoon|evening|week), in \\d+ (?:days|weeks), in the morning
`);

/** Verbs that are tasks without an object. */
export const SELF_CONTAINED = compilePrefixes('refund, invoice');

export const PAYMENT = compilePhrases(
  'deposit, balance, fees?, fine, rent, payment, premium, retainer, dollars, pounds, excess, cheque, check, transfer',
);

/** Things that people send, sign, pay or fetch for each other. */
export const DELIVERABLE = compilePhrases(`
  (?:quote|quotation|estimate|invoice|receipt|contract|agreement|lease|proposal|report|form|bill)s?,
  (?:application|certificate|statement|document|file|draft|drawing|plan|photo|picture|sample)s?,
  (?:brochure|deposit|payment|refund|prescription|script|referral|letter|licen[cs]e|passport)s?,
  (?:payslip|stub|key|part|order|spreadsheet|slide|deck|figure|result|record|reference|link)s?,
  (?:agenda|invite|ticket|label|timesheet|survey|questionnaire|policy|permit|expense|return)s?,
  cop(?:y|ies), paperwork, details, (?<!(?:\\d|few|of) )minutes, notes, artwork, pricing, proof, cv,
  balance, rent, cheque, (?<=(?:a|the|rent) )check(?! (?:in|up)), feedback, comments, numbers, signature, id, fees?, accounts,
  (?:claim|consent|waiver|renewal|registration|list|menu|catalog|catalogue|sheet|scan|note)s?,
  (?:resume|roster|rota|schedule|summary|logo|warranty|confirmation|itinerary|rate|price)s?
`);

/** Promises and requests to get in touch again, which are tasks without an object. */
export const CALLBACK = compilePrefixes(`
  (?:call|ring|phone|try) (?:you|me|us)(?: back)?, (?:call|ring|phone) back,
  (?:text|email) (?:you|me|us)(?=$| (?:when|on|by|today|tomorrow|tonight|later|this|next)),
  give (?:you|me|us) a (?:\\w+ )?(?:call|ring|bell|buzz|shout), (?:get|come) back to (?:you|me|us),
  follow up(?: with you|$), check (?:in|back)(?: with you)?, touch base, let (?:you|me|us) know(?! (?:the|your) )
`);

/** Arranging the appointment, which the event already records. */
const SCHEDULING_ACTION = `
  (?:book|put|pop|get|have|slot|mark|write|set|sign|take|pick|move|schedule|add|leave|bring|find|check|fix|transfer) (?:you|me|us|him|her)(?:$| (?:in|down|up|on|off|to|for|at|through|back|with|there|home|over|\\w+day|tomorrow|\\w+ed)),
  (?:get|find|book|give|offer) (?:you|me|us|him|her) (?:an?|the|some) (?:\\w+ )?(?:appointment|table|slot|time|discount|minute|second|moment|hand|hint|idea|reservation),
  (?:book|(?:re)?schedule|make|set up|arrange|reserve|confirm|cancel|move|change|get|take|put|find|check|do|finish|complete|update|switch) (?:\\S+ ){0,3}(?:appointments?|booking|reservation|table|slot|visit|viewing|showing|meeting|time|date|day|following),
  (?:remove|take|put|add|pop) (?:\\S+ ){1,3}(?:the|my|your) (?:diary|calendar|schedule|book|system),
  (?:get|bring) (?:my|our|the) \\w+ in for, (?:drop|send) you a (?:text|reminder|confirmation),
  put (?:it|that|this) (?:down|in$|as), bring (?:it|that|you) forward, free up, waive, put a line,
  (?:release|give|fill) (?:\\S+ ){1,2}(?:slot|spot|room|table), (?:take|pull) (?:you|the \\w+) off,
  (?:push|swap|switch) (?:you|it|that),
  (?:send|get) (?:someone|somebody|(?:an?|the|our|my) (?:\\w+ )?(?:technician|tech|engineer|crew|truck|van|driver|plumber|electrician|guy|lad|notary)),
  (?:make|call|leave|move|take) (?:it|that)(?! (?:to|with) (?:the|me)), take the (?:\\w+ )?one,
  (?:do|give you|give me) (?:\\w+day|\\S*\\d\\S*|one|half|quarter|the \\d\\w+),
  (?:give|allow) (?:you|me|us|him|her|them) (?:\\S+ )?(?:minutes|hours?), (?:call|get) (?:them|it|me|you) from,
  (?:take|pay|get) \\S*\\d\\S*(?: hundred| thousand| dollars| pounds)?(?:$| of)
`;

/** Actions that are completed within the call. */
const IN_CALL_ACTION = `
  (?:get|take|have|give|grab|confirm|check|verify|ask|leave|put|read|tell|find|provide) (?:me |us )?(?:\\S+ ){0,2}(?:name|number|postcode|address|date of birth|spelling|message|question|email$),
  (?:check|look at|look in|grab|get|pull up|open|bring up|find|look up) (?:the|my|our|your|his|her|a) (?:\\w+ )?(?:diary|calendar|book|schedule|system|availability|pen|screen|record|account|file|details),
  (?:call|ring|phone|try) (?:this|that|my|the|your) (?:number|cell|mobile|bell|landline|buzzer),
  (?:have|take) a (?:\\w+ )?(?:look(?! at (?:the|your))|seat|think|moment|minute|second|note|day|one|weekend|chat|word$),
  tell (?:you|me|us), ask (?:you|what|who|why|how|when|where|if|for),
  give (?:you|me) (?:that|it|this), (?:phone|order|file|invoice) number,
  (?:confirm|verify|check) (?:that|you|the details|these|this|me|\\w+day|tomorrow),
  (?:email|post) (?:address|code), check (?:to see|if|out|that$),
  get (?:it|that|this|you) (?:\\w+ )?(?:booked|(?:re)?scheduled|set up|confirmed|reserved|in$)
`;

const IDIOM = `
  take (?:care|your time), tell a lie, tell .* (?:thanks|hello|hi), run out, have \\w+ed,
  (?:cross|block|rub|scratch) (?:\\S+ ){1,2}(?:out|off), save (?:you|me|us|your|my), leave the (?:day|time),
  make (?:sure|do|sense|a note|a start), have (?:to|been|you), turn up,
  get (?:there|here|in|going|started|to(?! (?:it|that))|through|home|away|on(?! to)|by|out|off|lost|well|back$),
  look (?:forward|after|like|out|for (?:you|me|us|an?)|good), work (?!out|up|on|it|them)\\w+,
  give (?:it|that) a (?:go|try|shot|miss), run (?:late|through|over|to),
  (?:speak|talk)(?! (?:to|with) (?!you|ya|me|us|some)), sort through,
  (?:grab|get|have|do|buy you) (?:an? |some )?(?:coffee|lunch|dinner|drinks?|breakfast|bite|beer),
  (?:get|grab|catch) (?:a|the) (?:ride|lift|bus|train|cab|taxi),
  let (?!(?:\\w+ ){1,2}know|(?:you|me|us) have)\\w+, do (?:you|me|my|our|not|any|the (?:day|week|morning|afternoon)), get (?:at|the blame), (?:run|give) (?:you|me|him|her) (?:home|time|a push),
  move (?:in|out|to|on), pay (?:attention|cash|on the day|when|by card), reach (?:you|me|us)
`;

export const NON_TASK_PHRASE = compilePrefixes(
  [SCHEDULING_ACTION, IN_CALL_ACTION, IDIOM].map((list) => list.trim()).join(', '),
);

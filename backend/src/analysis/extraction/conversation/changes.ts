import { refersToEvent, type Call, type ScheduledEvent } from '../call.js';
import { MOVE_VERB } from '../mentions/slotMentions.js';
import { selectTurns, type Clause } from '../text/clauses.js';
import { getContentStems } from '../text/nounPhrases.js';
import { compilePhrases } from '../text/phrases.js';
import { tokenizeSegment } from '../text/tokens.js';
import type { ClassifiedMention } from './mentionRoles.js';

/** A clause that asks to move or cancel one of the contact's scheduled events. */
export interface ChangeRequest {
  kind: 'move' | 'cancel' | 'absence';
  event: ScheduledEvent;
  clause: Clause;
  /** The call does not make clear which event is meant. */
  isDoubtful: boolean;
}

const CANCELLATION = compilePhrases(`
  cancel, cancell?(?:ed|ing), call(?:ed|ing)? (?:\\S+ ){0,3}off, pull(?:ing)? out, (?:scratch|scrap|skip|scrub|drop|forget) (?:it|that one|the|our|\\w+day|tomorrow)(?! (?:off|in|round|over|by)),
  (?:take|taken|cross|crossed|remove|removed) (?:\\S+ ){1,2}(?:off|out of|from) (?:the|your|my) (?:diary|calendar|schedule|books?|list|system), (?:take|taken|cross|crossed) (?:it|that|you|me) (?:off|out)$,
  not (?:be )?(?:attending|attend|needing|bother), (?:best|better) not come, count (?:me|us) out, back(?:ing)? out, withdraw\\w*, give (?:it|\\w+day) a miss, (?:give|free|release) (?:up )?(?:my|the|our|your) (?:slot|spot|table), no longer (?:required|needed|interested|want|available), (?:will not|no longer|do not) (?:be )?need(?:ing)? (?:you|me|us|the (?:appointment|table|visit|booking)|to come), no need (?:for you )?to come,
  not (?:be )?(?:going ahead|coming|happening), rain ?check, (?:\\w+day|tomorrow|tonight|it|meeting) is off, bail, do not (?:bother )?com(?:e|ing)
`);

const NON_CANCELLATION = compilePhrases(`
  (?:not|never|no need) (?:\\w+ ){0,3}cancel\\w*, (?:was|were) (?:going|about) to cancel, (?:if|unless|in case|rather than|instead of|nearly|almost) (?:\\S+ ){0,4}cancel\\w*, (?:someone|somebody|client|patient|customer) (?:\\w+ )?cancel\\w*,
  cancel\\w* (?:\\S+ ){1,2}(?:order|policy|subscription|card|membership|contract|account|payment|invoice|plan|insurance), (?:flight|train|class|game|match)s? (?:\\w+ ){1,2}cancell?ed, do not forget
`);

const RETENTION = compilePhrases(`
  (?:keep|leave) (?:it|that|things|the \\w+|\\w+day)(?: \\w+)? (?:as|where|at|for(?! now)|on|then), (?:let's|will|just|better) keep, (?:stick|stay) (?:with|to), no change, unchanged, not affected, leave me (?:on|in|down), as planned, still on, stays
`);

const MOVE = compilePhrases(`
  instead, make it (?:\\d\\S*|one|half|quarter|\\w+day|later|earlier), (?:different|another|new|other) (?:time|day|date), (?:bit|any|come|little|hour|anything|something) (?:later|earlier|sooner),
  running (?:\\w+ ){0,4}(?:late|behind), (?:meant|supposed|due) to, delayed, held up, (?:release|free up) (?:the|your|\\w+day), wait(?:ing)? list, cancellation list, rather than
`);

const NON_MOVE = compilePhrases(
  '(?:oil|tyre|tire|no|one|any|climate) change, (?:not|nothing|never) (?:\\w+ ){0,2}(?:mov|chang)\\w+, mov\\w+ (?:house|in|out|home), (?:we|they|i) (?:have )?moved$',
);

const ABSENCE = compilePhrases(`
  (?:can not|not going to|will not|not be able to|unable to|not able to) (?:be able to )?(?:make|do|come|attend|get there|be there), (?:went|gone|going) with (?:another|someone|somebody|a different), found (?:someone|somebody), sit \\S+ out, no (?!problem|worries|dramas|it|that|not|sorry)\\w+ (?:on )?(?:\\w+day|tomorrow|tonight), fell through,
  will not be (?:round|in|coming|able|over), postpon\\w+, on hold, (?:does|will) not work, no good, double booked, clash\\w*, something (?:\\w+ )?(?:come|came) up, going to (?:have to )?miss
`);

/** Counts the evidence in `clauses` that the speakers mean `event`: its day, time and title. */
export function countReferences(
  event: ScheduledEvent,
  clauses: Clause[],
  mentions: ClassifiedMention[],
): number {
  const titleStems = getContentStems(tokenizeSegment({ text: event.title }));
  const spokenStems = new Set(clauses.flatMap(({ tokens }) => getContentStems(tokens)));
  const slotCount = mentions.filter(
    (mention) => clauses.includes(mention.clause) && refersToEvent(mention, event),
  ).length;
  return slotCount + titleStems.filter((stem) => spokenStems.has(stem)).length;
}

/** Widens the context around `clause` until one event has more references than the others. */
function findTarget(
  clause: Clause,
  mentions: ClassifiedMention[],
  call: Call,
): Pick<ChangeRequest, 'event' | 'isDoubtful'> | undefined {
  const upToClause = (clauses: Clause[]) => clauses.filter(({ index }) => index <= clause.index);
  const contexts = [
    [clause],
    upToClause(selectTurns(call.clauses, clause, 0, 0)),
    selectTurns(call.clauses, clause, 0, 0),
    ...[1, 2, 4].map((turnCount) => upToClause(selectTurns(call.clauses, clause, -turnCount, 0))),
    selectTurns(call.clauses, clause, -Infinity, Infinity),
  ];
  for (const clauses of contexts) {
    const [best, second] = call.scheduledEvents
      .map((event) => ({ event, count: countReferences(event, clauses, mentions) }))
      .sort((left, right) => right.count - left.count);
    if (best && best.count > (second?.count ?? 0)) return { event: best.event, isDoubtful: false };
  }
  const [event] = call.scheduledEvents;
  const namesAppointment = /appointment|meeting|booking|reservation|visit| it\b/.test(clause.text);
  return event && { event, isDoubtful: call.scheduledEvents.length > 1 || !namesAppointment };
}

function classifyChange(
  clause: Clause,
  mentions: ClassifiedMention[],
  call: Call,
): ChangeRequest['kind'] | undefined {
  const { text } = clause;
  if (CANCELLATION.test(text) && !NON_CANCELLATION.test(text)) return 'cancel';
  if (/postpon|on hold/.test(text) && !/might|may /.test(text)) return 'absence';
  if ((MOVE_VERB.test(text) || MOVE.test(text)) && !NON_MOVE.test(text)) return 'move';
  const ownMentions = mentions.filter((mention) => mention.clause === clause);
  const isAboutEvent = (mention: ClassifiedMention) =>
    call.scheduledEvents.some((event) => refersToEvent(mention, event));
  if (ABSENCE.test(text) && ownMentions.every(isAboutEvent)) return 'absence';
  return ownMentions.some((mention) => mention.role === 'superseded' && isAboutEvent(mention))
    ? 'move'
    : undefined;
}

export function findChangeRequests(mentions: ClassifiedMention[], call: Call): ChangeRequest[] {
  if (call.scheduledEvents.length === 0) return [];
  return call.clauses.flatMap((clause) => {
    const kind = classifyChange(clause, mentions, call);
    const target = kind && findTarget(clause, mentions, call);
    return kind && target ? [{ kind, clause, ...target }] : [];
  });
}

/** True when the speakers decide, from clause `firstIndex` on, to leave `event` as it is. */
export function isKept(
  event: ScheduledEvent,
  firstIndex: number,
  mentions: ClassifiedMention[],
  call: Call,
): boolean {
  return call.clauses
    .slice(firstIndex)
    .some(
      (clause) =>
        RETENTION.test(clause.text) &&
        !clause.isQuestion &&
        findTarget(clause, mentions, call)?.event === event,
    );
}

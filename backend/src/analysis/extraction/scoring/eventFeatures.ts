import { refersToEvent, type ScheduledEvent } from '../call.js';
import { RETENTION } from '../conversation/changeCues.js';
import type { ClassifiedMention } from '../conversation/mentionRoles.js';
import { containsPhrase, indexByClause, type Clause } from '../text/clauses.js';
import { getContentStems } from '../text/nounPhrases.js';
import type { Discussion } from './discussions.js';
import {
  capCount,
  describeMention,
  listFeatures,
  listNgrams,
  type FeatureList,
  type FeatureTable,
} from './features.js';
import { getClauseWords } from './maskedText.js';

interface EventContext {
  event: ScheduledEvent;
  discussion: Discussion;
  /** The mentions of the event's day or time. */
  references: ClassifiedMention[];
  /** The clauses that name the event's day, time or title, and not another event's. */
  namingClauses: Clause[];
}

/** A long call has more words than any that the model was trained on, so only these many count. */
const MAX_CLAUSE_COUNT = 30;

function selectChangeClauses({ clauses, requests, mentions }: Discussion): Clause[] {
  const anchorIndex = (requests[0] ?? mentions[0])?.clause.index ?? 0;
  return clauses
    .filter(({ index }) => index >= anchorIndex - MAX_CLAUSE_COUNT / 2)
    .slice(0, MAX_CLAUSE_COUNT);
}

function selectNamingClauses(event: ScheduledEvent, discussion: Discussion): Clause[] {
  const getMentions = indexByClause(discussion.mentions);
  const isNamedIn = (clause: Clause, other: ScheduledEvent) =>
    getMentions(clause).some((mention) => refersToEvent(mention, other)) ||
    getContentStems(clause.tokens).some((stem) => other.titleStems.includes(stem));
  const otherEvents = discussion.call.scheduledEvents.filter((other) => other !== event);
  return selectChangeClauses(discussion).filter(
    (clause) => isNamedIn(clause, event) && !otherEvents.some((other) => isNamedIn(clause, other)),
  );
}

function listClauseNgrams(clauses: Clause[], { text }: Discussion): string[] {
  return clauses.flatMap(({ index }) => listNgrams(getClauseWords(text, index, index)));
}

const EVENT_FEATURES: FeatureTable<EventContext> = {
  ruleOutcome: ({ event, discussion: { outcomes } }) => {
    const outcome = outcomes.find((other) => other.kind !== 'booking' && other.event === event);
    if (!outcome)
      return outcomes.length === 0 ? 'none' : outcomes.map(({ kind }) => `other,${kind}`);
    return [outcome.kind, `${outcome.kind},${outcome.isDoubtful ? 'doubtful' : 'certain'}`];
  },
  request: ({ event, discussion }) =>
    discussion.requests.map(
      (request) => `${request.kind},${request.event === event ? 'own' : 'other'}`,
    ),
  reference: ({ references }) => references.map(describeMention),
  lastReference: ({ references }) => references.at(-1)?.role ?? 'none',
  isLastMention: ({ references, discussion }) =>
    references.some(
      (mention) => mention === discussion.mentions.findLast(({ role }) => role === 'proposed'),
    ),
  namingCount: ({ namingClauses, discussion }) =>
    `${capCount(namingClauses.length)},of${capCount(discussion.call.scheduledEvents.length, 2)}`,
  namingWords: ({ namingClauses, discussion }) => listClauseNgrams(namingClauses, discussion),
};

const CHANGE_FEATURES: FeatureTable<Discussion> = {
  eventCount: ({ call }) => capCount(call.scheduledEvents.length, 2),
  isKept: (discussion) => containsPhrase(selectChangeClauses(discussion), RETENTION),
  allWords: (discussion) => listClauseNgrams(selectChangeClauses(discussion), discussion),
};

/** The evidence of a change that is the same for every scheduled event. */
export function listChangeFeatures(discussion: Discussion): FeatureList {
  return listFeatures(CHANGE_FEATURES, discussion);
}

/** The evidence of what becomes of a scheduled event. */
export function listEventFeatures(event: ScheduledEvent, discussion: Discussion): FeatureList {
  return listFeatures(EVENT_FEATURES, {
    event,
    discussion,
    references: discussion.mentions.filter(
      (mention) => mention.role !== 'numeric' && refersToEvent(mention, event),
    ),
    namingClauses: selectNamingClauses(event, discussion),
  });
}

import type { Call } from '../call.js';
import { findAgreements } from '../conversation/agreements.js';
import { listBoundaryCues } from '../conversation/appointmentBoundaries.js';
import { findChangeRequests, type ChangeRequest } from '../conversation/changes.js';
import { classifyAct, type DialogueAct } from '../conversation/dialogueActs.js';
import type { ClassifiedMention } from '../conversation/mentionRoles.js';
import { trackNegotiations } from '../conversation/negotiations.js';
import { findOutcomes, type Outcome } from '../conversation/outcomes.js';
import type { Negotiation } from '../conversation/proposals.js';
import { memoize } from '../memoize.js';
import { findNumericMentions, type SlotMention } from '../mentions/slotMentions.js';
import type { Clause } from '../text/clauses.js';
import { capCount } from './features.js';
import { maskText, type MaskedText } from './maskedText.js';

/** What the rules concluded about a call. The model takes it as evidence. */
interface RuleFindings {
  negotiations: Negotiation[];
  requests: ChangeRequest[];
  outcomes: Outcome[];
}

/** A part of a call whose outcomes are scored together. Most calls are one discussion. */
export interface Discussion extends RuleFindings {
  call: Call;
  clauses: Clause[];
  text: MaskedText;
  acts: { act: DialogueAct; clause: Clause }[];
  cues: { cue: string; clause: Clause }[];
  mentions: ClassifiedMention[];
}

/** Bounds the number of day and time pairs, so that scoring time is linear in the call's length. */
const MAX_MENTION_COUNT = 32;

const MAX_SHORT_WORD_COUNT = 30;

/** Returns the index of the mention that follows the longest stretch without any. */
function findLongestGap(mentions: ClassifiedMention[]): number {
  const gaps = mentions.map(
    ({ clause }, index) => clause.index - (mentions[index - 1]?.clause.index ?? clause.index),
  );
  const firstIndex = Math.floor(mentions.length / 4);
  const middleGaps = gaps.slice(firstIndex, -firstIndex);
  return firstIndex + middleGaps.indexOf(Math.max(...middleGaps));
}

function splitMentions(mentions: ClassifiedMention[]): ClassifiedMention[][] {
  if (mentions.length <= MAX_MENTION_COUNT) return [mentions];
  const index = findLongestGap(mentions);
  return [mentions.slice(0, index), mentions.slice(index)].flatMap(splitMentions);
}

function applyRules(mentions: ClassifiedMention[], call: Call): RuleFindings {
  const negotiations = trackNegotiations(call.clauses, mentions);
  const agreements = findAgreements(negotiations, mentions, call);
  const requests = findChangeRequests(mentions, call);
  return { negotiations, requests, outcomes: findOutcomes(agreements, mentions, call, requests) };
}

/** Adds what the rules leave out, since a deadline or a number can be an appointment after all. */
function addUnlikelyMentions(
  mentions: ClassifiedMention[],
  deadlines: SlotMention[],
  call: Call,
): ClassifiedMention[] {
  const numbers = findNumericMentions(call.clauses, [...mentions, ...deadlines]);
  return [
    ...mentions,
    ...deadlines.map((mention) => ({ role: 'deadline' as const, ...mention })),
    ...numbers.map((mention) => ({ role: 'numeric' as const, ...mention })),
  ].sort((left, right) => left.clause.index - right.clause.index || left.start - right.start);
}

export function findDiscussions(
  mentions: ClassifiedMention[],
  deadlines: SlotMention[],
  call: Call,
): Discussion[] {
  const findings = applyRules(mentions, call);
  const allMentions = addUnlikelyMentions(mentions, deadlines, call);
  return splitMentions(allMentions).map((ownMentions, index, groups) => {
    // The clauses between two discussions belong to both.
    const firstIndex = groups[index - 1]?.at(-1)?.clause.index ?? 0;
    const lastIndex = groups[index + 1]?.[0]?.clause.index ?? call.clauses.length;
    const clauses = call.clauses.slice(firstIndex, lastIndex + 1);
    const isInRange = ({ index }: Clause) => index >= firstIndex && index <= lastIndex;
    return {
      call,
      clauses,
      text: maskText(clauses, ownMentions),
      acts: clauses.flatMap((clause) => {
        const act = classifyAct(clause);
        return act ? { act, clause } : [];
      }),
      cues: clauses.flatMap((clause) => listBoundaryCues(clause).map((cue) => ({ cue, clause }))),
      mentions: ownMentions,
      negotiations: findings.negotiations.filter(({ proposals }) =>
        proposals.some(({ lastClause }) => isInRange(lastClause)),
      ),
      requests: findings.requests.filter(({ clause }) => isInRange(clause)),
      outcomes: findings.outcomes.filter((outcome) =>
        outcome.kind === 'cancellation'
          ? isInRange(outcome.clause)
          : outcome.agreement.mentions.some(({ clause }) => isInRange(clause)),
      ),
    };
  });
}

/** A dictated note or a brief exchange, which leaves the rules little to miss. */
export function isShort({ text }: Discussion): boolean {
  return text.words.length <= MAX_SHORT_WORD_COUNT;
}

/** Each dialogue act after `mention`, with its distance in turns. */
export const listLaterActs = memoize(({ clause }: ClassifiedMention, { acts }: Discussion) => {
  const laterActs = acts
    .filter((other) => other.clause.index > clause.index)
    .map((other) => `${other.act},${capCount(other.clause.turnIndex - clause.turnIndex)}`);
  return [...new Set(laterActs)];
});

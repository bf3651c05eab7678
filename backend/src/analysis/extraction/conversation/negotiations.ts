import type { LocalDate } from '../mentions/calendar.js';
import { indexByClause, type Clause } from '../text/clauses.js';
import { compilePhrases } from '../text/phrases.js';
import { classifyRelation, type Relation } from './appointmentBoundaries.js';
import { classifyAct, type DialogueAct } from './dialogueActs.js';
import type { ClassifiedMention } from './mentionRoles.js';
import {
  extendProposal,
  getCurrentProposal,
  hasInheritedTime,
  hasSameDay,
  hasSameTime,
  isAgreed,
  isContradiction,
  isRestatement,
  type Negotiation,
  type Proposal,
} from './proposals.js';
import { findChosenOption, getStatusAfterAct } from './replies.js';

const OPTION_CONNECTIVE = compilePhrases('or, and, either, also, otherwise');
const SAME_TIME = compilePhrases('same time');
const NEGATION = compilePhrases('not');

const REFUSING_ACTS = new Set<DialogueAct>(['decline', 'fail', 'object', 'excuse']);
const MAX_SHORT_CLAUSE_TOKENS = 4;

function isOfferedWith({ status, lastClause }: Proposal, { clause }: ClassifiedMention): boolean {
  return (
    status === 'open' &&
    lastClause.turnIndex === clause.turnIndex &&
    OPTION_CONNECTIVE.test(clause.text)
  );
}

/** A day or time that is named in passing does not replace a complete proposal. */
function isPassingRemark(mention: ClassifiedMention, proposal: Proposal): boolean {
  const isPartial = !(mention.day && mention.time);
  const hasField = mention.day
    ? proposal.day
    : proposal.time && proposal.day && !hasInheritedTime(proposal);
  const isLongClause =
    mention.day !== undefined && mention.clause.tokens.length > MAX_SHORT_CLAUSE_TOKENS;
  const isUnmarked = mention.role === 'neutral' && !mention.clause.isQuestion;
  return (
    isUnmarked &&
    isPartial &&
    Boolean(hasField) &&
    (proposal.status !== 'refused' || isLongClause) &&
    (Boolean(proposal.time) || isLongClause)
  );
}

function createProposal(
  mention: ClassifiedMention,
  previous: Proposal | undefined,
  relation: Relation,
): Proposal {
  const inheritsTime = relation !== 'separate' || SAME_TIME.test(mention.clause.text);
  const addsTime = mention.time && !(previous?.time?.meridiem && hasSameTime(mention, previous));
  const isAlternative = previous && relation === 'revision' && isOfferedWith(previous, mention);
  return {
    day: mention.day ?? previous?.day,
    time: (inheritsTime && !addsTime ? previous?.time : undefined) ?? mention.time,
    endTime: mention.endTime,
    status: 'open',
    mentions: [mention],
    lastClause: mention.clause,
    alternatives: isAlternative ? [...previous.alternatives, previous] : [],
  };
}

/** Follows a call in order, and records what is proposed and how it is answered. */
class ConversationTracker {
  readonly negotiations: Negotiation[] = [];
  private negotiation?: Negotiation;
  /** The proposals of the last offer that named several. */
  private options: Proposal[] = [];

  /** The days that were refused outright, which a later time cannot belong to. */
  private readonly refusedDates = new Set<LocalDate>();

  constructor(private readonly clauses: Clause[]) {}

  applyClause(clause: Clause, mentions: ClassifiedMention[]): void {
    // The act of a clause that refuses a named slot is about that slot only.
    const act = mentions.some(({ role }) => role === 'refused') ? undefined : classifyAct(clause);
    // A refusal answers the previous proposal; an acceptance also covers the clause's own.
    const isRefusal = act !== undefined && REFUSING_ACTS.has(act);
    if (isRefusal) this.applyAct(act, clause);
    const option =
      this.proposal && mentions.length === 0
        ? findChosenOption(this.options, this.proposal, clause)
        : undefined;
    if (option) this.acceptOption({ ...option, isChosen: true });
    mentions.forEach((mention) => this.applyMention(mention));
    if (act && !isRefusal) this.applyAct(act, clause);
  }

  private get proposal(): Proposal | undefined {
    return getCurrentProposal(this.negotiation);
  }

  private applyAct(act: DialogueAct, clause: Clause): void {
    const { proposal } = this;
    if (!proposal) return;
    proposal.isRevived ||=
      proposal.status === 'refused' && act === 'book' && proposal.lastClause !== clause;
    proposal.status = getStatusAfterAct(proposal, act, clause, this.clauses);
  }

  private applyMention(mention: ClassifiedMention): void {
    switch (mention.role) {
      case 'proposed':
      case 'neutral':
        return this.proposeSlot(mention);
      case 'refused':
      case 'superseded':
        return this.refuseSlot(mention);
      case 'arrival':
        return this.applyArrivalTime(mention);
      case 'ending':
        if (this.proposal) this.proposal.endTime = mention.time;
        return;
      default:
        return;
    }
  }

  private proposeSlot(mention: ClassifiedMention): void {
    if (mention.role === 'proposed' && mention.day) this.refusedDates.delete(mention.day.date);
    const { proposal } = this;
    if (!proposal) return this.addProposal(mention, 'separate');
    if (!isContradiction(mention, proposal)) return extendProposal(proposal, mention);

    const option = proposal.alternatives.find((other) =>
      isRestatement(mention, { day: mention.day, ...other }),
    );
    if (option && mention.role === 'proposed') {
      return this.acceptOption({
        ...option,
        mentions: [...option.mentions, mention],
        lastClause: mention.clause,
      });
    }
    const isRecap = mention.role === 'proposed' || Boolean(mention.day && mention.time);
    if (isRecap && (mention.day || isAgreed(proposal)) && this.resumeNegotiation(mention)) return;

    const relation = classifyRelation(proposal, mention, this.clauses);
    if (relation !== 'aside' && !isPassingRemark(mention, proposal))
      this.addProposal(mention, relation);
  }

  private acceptOption(option: Proposal): void {
    const day = option.day ?? this.proposal?.day;
    this.negotiation?.proposals.push({ ...option, day, status: 'accepted', alternatives: [] });
  }

  /** Returns to an earlier appointment, when `mention` repeats it. */
  private resumeNegotiation(mention: ClassifiedMention): boolean {
    for (const negotiation of this.negotiations.toReversed()) {
      const proposal = getCurrentProposal(negotiation);
      if (!proposal || proposal.status === 'refused' || !isRestatement(mention, proposal)) continue;
      this.negotiation = negotiation;
      negotiation.isPossiblyRevised = false;
      extendProposal(proposal, mention);
      return true;
    }
    return false;
  }

  private addProposal(mention: ClassifiedMention, relation: Relation): void {
    const proposal = createProposal(mention, this.proposal, relation);
    if (!mention.day && proposal.day && this.refusedDates.has(proposal.day.date)) {
      proposal.day = this.negotiation?.proposals.findLast(
        ({ day }) => day && !this.refusedDates.has(day.date),
      )?.day;
    }
    if (proposal.alternatives.length > 0) this.options = [...proposal.alternatives, proposal];
    if (this.negotiation && relation === 'revision') {
      this.negotiation.proposals.push(proposal);
      return;
    }
    if (this.negotiation) this.negotiation.isPossiblyRevised = relation === 'unclear';
    this.negotiation = { proposals: [proposal], isPossiblyRevised: false };
    this.negotiations.push(this.negotiation);
  }

  private refuseSlot(mention: ClassifiedMention): void {
    if (mention.role === 'refused' && mention.day && !mention.time)
      this.refusedDates.add(mention.day.date);
    const { proposal } = this;
    if (!proposal) return;
    proposal.alternatives = proposal.alternatives.filter(
      (option) => !isRestatement(mention, option),
    );
    const isAboutProposal =
      !isContradiction(mention, proposal) &&
      (isRestatement(mention, proposal) || hasSameDay(mention, proposal));
    // "I have a lot on that day" does not undo a confirmed booking; "I can't do Friday" does.
    const isExplicit = mention.role === 'superseded' || NEGATION.test(mention.clause.text);
    if (!isAboutProposal || (proposal.status === 'confirmed' && !isExplicit)) return;

    proposal.status = 'refused';
    const option = proposal.alternatives.at(-1);
    if (option) this.negotiation?.proposals.push({ ...option, alternatives: [] });
  }

  /** "Drop it off by 8:30" is the time of an appointment whose day has no time of its own. */
  private applyArrivalTime(mention: ClassifiedMention): void {
    const { proposal } = this;
    if (!proposal || (mention.day && !hasSameDay(mention, proposal))) {
      this.proposeSlot({ ...mention, role: 'proposed' });
    } else if (!proposal.time || hasInheritedTime(proposal)) {
      proposal.time = mention.time;
      proposal.mentions.push(mention);
    }
  }
}

/** Groups the call's proposals by appointment, with the answer that each received. */
export function trackNegotiations(clauses: Clause[], mentions: ClassifiedMention[]): Negotiation[] {
  const tracker = new ConversationTracker(clauses);
  const getMentions = indexByClause(mentions);
  clauses.forEach((clause) => tracker.applyClause(clause, getMentions(clause)));
  return tracker.negotiations;
}

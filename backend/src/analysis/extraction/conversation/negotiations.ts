import type { Clause } from '../text/clauses.js';
import { compilePhrases } from '../text/phrases.js';
import { classifyRelation } from './appointmentBoundaries.js';
import { classifyAct, type DialogueAct } from './dialogueActs.js';
import type { ClassifiedMention } from './mentionRoles.js';
import {
  hasSameDay,
  isAgreed,
  isContradiction,
  isRestatement,
  type Negotiation,
  type Proposal,
} from './proposals.js';
import { isReplyTo, isSincereRefusal } from './replies.js';

const FIRST_OPTION = compilePhrases(
  'the (?:first|earlier|earliest|sooner|former), (?:first|earlier|morning) one, the morning',
);
const LAST_OPTION = compilePhrases(
  'the (?:second|later|latter|last), (?:second|later|afternoon) one, the afternoon',
);
const OPTION_CONNECTIVE = compilePhrases('or, and, either, also, otherwise');

/** Follows a call in order, and records what is proposed and how it is answered. */
class ConversationTracker {
  readonly negotiations: Negotiation[] = [];
  private negotiation?: Negotiation;
  /** The proposals of the last offer that named several. */
  private options: Proposal[] = [];

  constructor(private readonly clauses: Clause[]) {}

  private get proposal(): Proposal | undefined {
    return this.negotiation?.proposals.at(-1);
  }

  applyMention(mention: ClassifiedMention): void {
    const { proposal } = this;
    switch (mention.role) {
      case 'refused':
      case 'superseded':
        return this.refuseSlot(mention);
      case 'ending':
        if (proposal) proposal.endTime = mention.time;
        return;
      case 'arrival':
        return this.applyArrivalTime(mention);
      case 'proposed':
      case 'neutral':
        if (proposal && !isContradiction(mention, proposal))
          return this.extendProposal(proposal, mention);
        if (!this.resumeProposal(mention)) this.addProposal(mention);
    }
  }

  applyAct(act: DialogueAct, clause: Clause): void {
    const { proposal } = this;
    if (!proposal) return;
    const isReply = proposal.status !== 'confirmed' && isReplyTo(proposal, clause, this.clauses);
    const isRecent = clause.turnIndex - proposal.lastClause.turnIndex <= 1;
    if (act === 'book') proposal.status = 'confirmed';
    if (act === 'fail') proposal.status = 'refused';
    if (act === 'confirm' && proposal.status !== 'refused') proposal.status = 'confirmed';
    if (act === 'withdraw' && proposal.status !== 'confirmed') proposal.status = 'refused';
    if (act === 'object' && isRecent && proposal.status !== 'confirmed')
      proposal.status = 'refused';
    if (act === 'accept' && isReply && proposal.status === 'open') proposal.status = 'accepted';
    if (act === 'decline' && isReply && isSincereRefusal(clause, this.clauses))
      proposal.status = 'refused';
  }

  /** Applies "the first one" or "the later one" to the alternatives on offer. */
  chooseAlternative(clause: Clause): void {
    const option = FIRST_OPTION.test(clause.text)
      ? this.options[0]
      : LAST_OPTION.test(clause.text)
        ? this.options.at(-1)
        : undefined;
    const offerTurnIndex = option?.mentions[0]?.clause.turnIndex ?? -Infinity;
    if (option && clause.turnIndex - offerTurnIndex === 1) this.acceptOption(option);
  }

  private acceptOption(option: Proposal): void {
    const day = option.day ?? this.proposal?.day;
    this.negotiation?.proposals.push({ ...option, day, status: 'accepted', alternatives: [] });
  }

  private refuseSlot(mention: ClassifiedMention): void {
    const { proposal } = this;
    if (!proposal) return;
    proposal.alternatives = proposal.alternatives.filter(
      (option) => !isRestatement(mention, option),
    );
    if (
      isContradiction(mention, proposal) ||
      (!isRestatement(mention, proposal) && !hasSameDay(mention, proposal))
    )
      return;
    if (
      proposal.status === 'confirmed' &&
      mention.role === 'refused' &&
      !mention.clause.text.includes(' not ')
    )
      return;
    proposal.status = 'refused';
    const option = proposal.alternatives.at(-1);
    if (option) this.negotiation?.proposals.push({ ...option, alternatives: [] });
  }

  /** "Drop it off by 8:30" is the time of an appointment whose day has no time of its own. */
  private applyArrivalTime(mention: ClassifiedMention): void {
    const { proposal } = this;
    if (!proposal || (mention.day && !hasSameDay(mention, proposal)))
      return this.applyMention({ ...mention, role: 'proposed' });
    if (proposal.mentions.some(({ time }) => time)) return;
    proposal.time = mention.time;
    proposal.mentions.push(mention);
  }

  private extendProposal(proposal: Proposal, mention: ClassifiedMention): void {
    const isRestated = isRestatement(mention, proposal);
    const isEcho = isRestated && proposal.lastClause.turnIndex !== mention.clause.turnIndex;
    if (
      mention.role === 'neutral' &&
      (proposal.status === 'refused' || proposal.alternatives.length > 0) &&
      isRestated
    )
      return;
    if (proposal.status === 'refused') proposal.status = 'open';
    else if (isEcho && proposal.status === 'open' && !mention.clause.isQuestion)
      proposal.status = 'accepted';
    else if (!isRestated && proposal.status === 'accepted') proposal.status = 'open';

    if (isEcho)
      proposal.alternatives = proposal.alternatives.filter((option) =>
        isRestatement(mention, option),
      );
    if (!proposal.day || proposal.day.isAmbiguous) proposal.day = mention.day ?? proposal.day;
    if (!proposal.time?.meridiem) proposal.time = mention.time ?? proposal.time;
    proposal.endTime = mention.endTime ?? proposal.endTime;
    proposal.mentions.push(mention);
    proposal.lastClause = mention.clause;
  }

  /** Returns to an alternative on offer, or to an appointment that was agreed earlier. */
  private resumeProposal(mention: ClassifiedMention): boolean {
    const current = this.proposal;
    const option = current?.alternatives.find(
      (other) =>
        !isContradiction(mention, other) &&
        (other.day ? isRestatement(mention, other) : Boolean(mention.time)),
    );
    if (option && mention.role === 'proposed') {
      this.acceptOption({
        ...option,
        mentions: [...option.mentions, mention],
        lastClause: mention.clause,
      });
      return true;
    }
    const negotiation = this.negotiations.findLast(({ proposals }) => {
      const proposal = proposals.at(-1);
      return proposal && proposal.status !== 'refused' && isRestatement(mention, proposal);
    });
    const proposal = negotiation?.proposals.at(-1);
    if (!current || !negotiation || !proposal || (!mention.day && !isAgreed(current))) return false;
    this.negotiation = negotiation;
    negotiation.isPossiblyRevised = false;
    this.extendProposal(proposal, mention);
    return true;
  }

  private addProposal(mention: ClassifiedMention): void {
    const previous = this.proposal;
    const isComplete = previous?.day && previous.time && previous.status !== 'refused';
    const relation = previous ? classifyRelation(previous, mention, this.clauses) : 'separate';
    if (relation === 'aside') return;
    if (
      mention.role === 'neutral' &&
      isComplete &&
      !(mention.day && mention.time) &&
      !mention.clause.isQuestion
    )
      return;

    if (relation !== 'revision' || !this.negotiation) {
      if (this.negotiation) this.negotiation.isPossiblyRevised = relation === 'unclear';
      this.negotiation = { proposals: [], isPossiblyRevised: false };
      this.negotiations.push(this.negotiation);
    }
    const isAlternative =
      previous && relation === 'revision' && this.isOfferedWith(previous, mention);
    const proposal: Proposal = {
      day: mention.day ?? previous?.day,
      time:
        mention.time ??
        (relation === 'separate' && !/same time/.test(mention.clause.text)
          ? undefined
          : previous?.time),
      endTime: mention.endTime,
      status: 'open',
      mentions: [mention],
      lastClause: mention.clause,
      alternatives: isAlternative ? [...previous.alternatives, previous] : [],
    };
    this.negotiation.proposals.push(proposal);
    if (isAlternative) this.options = [...proposal.alternatives, proposal];
  }

  private isOfferedWith({ status, lastClause }: Proposal, { clause }: ClassifiedMention): boolean {
    return (
      status === 'open' &&
      lastClause.turnIndex === clause.turnIndex &&
      OPTION_CONNECTIVE.test(clause.text)
    );
  }
}

/** Groups the call's proposals by appointment, with the answer that each received. */
export function trackNegotiations(clauses: Clause[], mentions: ClassifiedMention[]): Negotiation[] {
  const tracker = new ConversationTracker(clauses);
  for (const clause of clauses) {
    const ownMentions = mentions.filter((mention) => mention.clause === clause);
    const act = classifyAct(clause);
    const isNegative = act === 'decline' || act === 'fail' || act === 'object';
    const namesRefusedSlot = ownMentions.some(({ role }) => role === 'refused');
    // A refusal answers the previous proposal; an acceptance also covers the clause's own.
    if (isNegative && !namesRefusedSlot) tracker.applyAct(act, clause);
    if (ownMentions.length === 0) tracker.chooseAlternative(clause);
    ownMentions.forEach((mention) => tracker.applyMention(mention));
    if (act && !isNegative && !namesRefusedSlot) tracker.applyAct(act, clause);
  }
  return tracker.negotiations;
}

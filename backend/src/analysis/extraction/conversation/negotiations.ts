import { MOVE_VERB } from '../mentions/slotMentions.js';
import { containsPhrase, selectTurns, type Clause } from '../text/clauses.js';
import { compilePhrases } from '../text/phrases.js';
import { classifyAct, type DialogueAct } from './dialogueActs.js';
import type { ClassifiedMention } from './mentionRoles.js';

export type ProposalStatus = 'open' | 'accepted' | 'confirmed' | 'refused';

/** One candidate time. A counter-offer inherits the day or time that it does not name. */
export interface Proposal extends Pick<ClassifiedMention, 'day' | 'time' | 'endTime'> {
  status: ProposalStatus;
  mentions: ClassifiedMention[];
  /** The proposals that were offered together with this one and not yet chosen between. */
  alternatives: Proposal[];
}

/** The proposals for one appointment, in order. */
export interface Negotiation {
  proposals: Proposal[];
}

const CORRECTION = compilePhrases(`
  actually, wait, instead, rather, make (?:it|that), sorry, mean, meant, wrong, mistake, hang on, hold on, oops, scratch that,
  second thoughts?, never mind, no(?! (?:problem|worries|dramas)), unfortunately, better, earlier, later, forgot, realized, realised, prefer, different (?:time|day|date)
`);

const ADDITION = compilePhrases(`
  also, as well, another(?! time| day| date), (?:the )?other(?! time| day| date), second, separate(?:ly)?, and (?:then|for|the), follow up, after that,
  both, while (?:i|we|you), one more, next one, different (?:job|thing), 2 (?:things|visits|appointments|viewings), plus
`);

const FIRST_OPTION = compilePhrases(
  'the (?:first|earlier|earliest|sooner|former), first one, earlier one',
);
const LAST_OPTION = compilePhrases('the (?:second|later|latter|last), second one, later one');

const BOOKING_QUESTION = compilePhrases(`
  (?:book|schedule|reserve|confirm|finali[sz]e) (?:it|that|this|the|you|your), (?:that|this|it) (?:\\w+ )?(?:work|suit|okay|all right|correct|right|sound)
`);
const INVERTED_QUESTION = compilePhrases(
  'or (?:should|would|do|shall), anything else, do you mind, too (?:late|early), a problem, any changes?',
);

export function isAgreed({ status }: Proposal): boolean {
  return status === 'accepted' || status === 'confirmed';
}

function hasSameDay(proposal: Proposal, { day }: ClassifiedMention): boolean {
  return day !== undefined && day.date === proposal.day?.date;
}

function hasSameTime(proposal: Proposal, { time }: ClassifiedMention): boolean {
  if (!time || time.minuteOfHalfDay !== proposal.time?.minuteOfHalfDay) return false;
  return !time.meridiem || !proposal.time.meridiem || time.meridiem === proposal.time.meridiem;
}

/** True when `mention` names nothing that `proposal` lacks or contradicts. */
function restates(proposal: Proposal, mention: ClassifiedMention): boolean {
  return (
    (!mention.day || hasSameDay(proposal, mention)) &&
    (!mention.time || hasSameTime(proposal, mention))
  );
}

function contradicts(proposal: Proposal, mention: ClassifiedMention): boolean {
  const hasOtherDay = mention.day && proposal.day && !hasSameDay(proposal, mention);
  const hasOtherTime = mention.time && proposal.time && !hasSameTime(proposal, mention);
  return Boolean(hasOtherDay || hasOtherTime);
}

function getLastClause(proposal: Proposal): Clause | undefined {
  return proposal.mentions.at(-1)?.clause;
}

class ConversationTracker {
  readonly negotiations: Negotiation[] = [];
  private negotiation?: Negotiation;

  constructor(private readonly clauses: Clause[]) {}

  private get proposal(): Proposal | undefined {
    return this.negotiation?.proposals.at(-1);
  }

  applyMention(mention: ClassifiedMention): void {
    if (mention.role === 'refused' || mention.role === 'superseded') this.refuseSlot(mention);
    if (mention.role !== 'proposed' && mention.role !== 'neutral') return;

    const { proposal } = this;
    if (proposal && !contradicts(proposal, mention)) return this.extendProposal(proposal, mention);
    if (this.resumeProposal(mention)) return;
    const isSettled = proposal && isAgreed(proposal) && proposal.day && proposal.time;
    if (mention.role === 'neutral' && isSettled && !(mention.day && mention.time)) return;
    this.addProposal(mention);
  }

  applyAct(act: DialogueAct, clause: Clause): void {
    const { proposal, negotiation } = this;
    if (!proposal || !negotiation) return;
    if (act === 'unavailable' && proposal.status !== 'confirmed') proposal.status = 'refused';
    if (act === 'withdraw' && proposal.status !== 'confirmed') proposal.status = 'refused';
    if (act === 'confirm' && proposal.status !== 'refused') proposal.status = 'confirmed';
    if (proposal.status === 'confirmed' || !this.isReply(proposal, clause)) return;
    if (act === 'accept' && proposal.status === 'open') proposal.status = 'accepted';
    if (act === 'decline' && !this.isPoliteNo(clause)) proposal.status = 'refused';
  }

  /** Applies "the first one" or "the later one" to the alternatives on offer. */
  chooseAlternative(clause: Clause): void {
    const { proposal } = this;
    if (!proposal || proposal.alternatives.length === 0) return;
    const firstOption = FIRST_OPTION.test(clause.text) ? proposal.alternatives[0] : undefined;
    const choice = firstOption ?? (LAST_OPTION.test(clause.text) ? proposal : undefined);
    if (choice)
      this.negotiation?.proposals.push({ ...choice, status: 'accepted', alternatives: [] });
  }

  private isReply(proposal: Proposal, clause: Clause): boolean {
    const previousTurn = selectTurns(this.clauses, clause, -1, -1);
    const lastClause = getLastClause(proposal);
    if (lastClause?.turnIndex !== clause.turnIndex - 1) {
      return (
        lastClause?.turnIndex !== clause.turnIndex &&
        previousTurn.some(
          ({ text, isQuestion }) =>
            isQuestion && BOOKING_QUESTION.test(text) && /book|schedul|reserv/.test(text),
        )
      );
    }
    const question = previousTurn.findLast(({ isQuestion }) => isQuestion);
    return (
      !question ||
      question.index <= lastClause.index ||
      BOOKING_QUESTION.test(question.text) ||
      question.tokens.length <= 4
    );
  }

  /** True for the "no" of "No, that's fine", and for a "no" to "Anything else?". */
  private isPoliteNo(clause: Clause): boolean {
    const continuation = this.clauses[clause.index + 1];
    const isFollowedByYes =
      continuation?.turnIndex === clause.turnIndex &&
      /^(?:that|it) .*(?:fine|good|great|perfect|works|okay|right|correct)/.test(continuation.text);
    const startsTurn = this.clauses[clause.index - 1]?.turnIndex !== clause.turnIndex;
    return (
      !startsTurn ||
      isFollowedByYes ||
      containsPhrase(selectTurns(this.clauses, clause, -1, -1), INVERTED_QUESTION)
    );
  }

  private refuseSlot(mention: ClassifiedMention): void {
    const { proposal } = this;
    if (!proposal) return;
    proposal.alternatives = proposal.alternatives.filter((option) => !restates(option, mention));
    if (!restates(proposal, mention)) return;
    proposal.status = 'refused';
    const remainingOption = proposal.alternatives.at(-1);
    if (remainingOption) this.negotiation?.proposals.push({ ...remainingOption, alternatives: [] });
  }

  private extendProposal(proposal: Proposal, mention: ClassifiedMention): void {
    const isEcho =
      restates(proposal, mention) &&
      getLastClause(proposal)?.turnIndex !== mention.clause.turnIndex;
    if (proposal.status === 'refused') {
      if (mention.role === 'neutral') return;
      proposal.status = 'open';
    } else if (isEcho && proposal.status === 'open' && !mention.clause.isQuestion) {
      proposal.status = 'accepted';
    } else if (!restates(proposal, mention) && proposal.status === 'accepted') {
      proposal.status = 'open';
    }
    if (isEcho)
      proposal.alternatives = proposal.alternatives.filter((option) => restates(option, mention));
    if (!proposal.day || (proposal.day.isAmbiguous && mention.day)) proposal.day = mention.day;
    if (!proposal.time?.meridiem) proposal.time = mention.time ?? proposal.time;
    proposal.endTime = mention.endTime ?? proposal.endTime;
    proposal.mentions.push(mention);
  }

  /** Returns to an alternative on offer, or to an appointment that was agreed earlier. */
  private resumeProposal(mention: ClassifiedMention): boolean {
    const option = this.proposal?.alternatives.find((other) => restates(other, mention));
    if (option) {
      const mentions = [...option.mentions, mention];
      this.negotiation?.proposals.push({
        ...option,
        mentions,
        status: 'accepted',
        alternatives: [],
      });
      return true;
    }
    const negotiation = this.negotiations.findLast(({ proposals }) => {
      const proposal = proposals.at(-1);
      return proposal && isAgreed(proposal) && restates(proposal, mention);
    });
    if (
      !negotiation ||
      (!mention.day &&
        this.proposal?.status !== 'confirmed' &&
        this.proposal?.status !== 'accepted')
    )
      return false;
    this.negotiation = negotiation;
    this.proposal?.mentions.push(mention);
    return true;
  }

  private addProposal(mention: ClassifiedMention): void {
    const previous = this.proposal;
    const isNewAppointment = !previous || this.startsNegotiation(previous, mention);
    const base = isNewAppointment ? undefined : previous;
    const proposal: Proposal = {
      day: mention.day ?? previous?.day,
      time: mention.time ?? base?.time,
      endTime: mention.endTime,
      status: 'open',
      mentions: [mention],
      alternatives: base && this.isAlternative(base, mention) ? [...base.alternatives, base] : [],
    };
    if (isNewAppointment) {
      this.negotiation = { proposals: [] };
      this.negotiations.push(this.negotiation);
    }
    this.negotiation?.proposals.push(proposal);
  }

  private isAlternative(previous: Proposal, mention: ClassifiedMention): boolean {
    const lastClause = getLastClause(previous);
    const isSameTurn = lastClause?.turnIndex === mention.clause.turnIndex;
    return (
      isSameTurn &&
      previous.status === 'open' &&
      /(?:^| )(?:or|and)(?: |$)/.test(`${lastClause.text} ${mention.clause.text}`)
    );
  }

  private startsNegotiation(previous: Proposal, mention: ClassifiedMention): boolean {
    if (!isAgreed(previous) || !previous.day) return false;
    const lastIndex = getLastClause(previous)?.index ?? 0;
    const interlude = this.clauses.slice(
      Math.min(lastIndex + 1, mention.clause.index),
      mention.clause.index + 1,
    );
    const lead = interlude.filter(({ turnIndex }) => turnIndex >= mention.clause.turnIndex - 1);
    const isCorrection = containsPhrase(lead, CORRECTION) || containsPhrase(lead, MOVE_VERB);
    if (containsPhrase(interlude, ADDITION))
      return previous.time !== undefined && !MOVE_VERB.test(mention.clause.text);
    return (
      !isCorrection &&
      previous.time !== undefined &&
      mention.day !== undefined &&
      !hasSameDay(previous, mention)
    );
  }
}

/** Follows the call clause by clause, and groups its proposals by appointment. */
export function trackNegotiations(clauses: Clause[], mentions: ClassifiedMention[]): Negotiation[] {
  const tracker = new ConversationTracker(clauses);
  for (const clause of clauses) {
    const clauseMentions = mentions.filter((mention) => mention.clause === clause);
    const act = classifyAct(clause);
    const precedesMentions =
      act === 'decline' ||
      (act === 'unavailable' && clauseMentions.every(({ role }) => role === 'proposed'));
    if (act && precedesMentions && clauseMentions.length === 0) tracker.applyAct(act, clause);
    if (clauseMentions.length === 0) tracker.chooseAlternative(clause);
    clauseMentions.forEach((mention) => tracker.applyMention(mention));
    const isAboutOtherSlot =
      clauseMentions.some(({ role }) => role === 'refused') && act !== 'confirm';
    if (act && !precedesMentions && !isAboutOtherSlot) tracker.applyAct(act, clause);
  }
  return tracker.negotiations;
}

import { memoize } from '../memoize.js';
import type { LocalDate } from '../mentions/calendar.js';
import type { SlotMention } from '../mentions/slotMentions.js';
import type { Clause } from '../text/clauses.js';
import { getContentStems } from '../text/nounPhrases.js';
import type { Span } from '../text/phrases.js';
import { replaceText, type Token } from '../text/tokens.js';

export type TaskForce = 'promise' | 'request' | 'offer' | 'obligation' | 'imperative';

/** A verb phrase that someone undertakes or is asked to do. */
export interface TaskPhrase extends Span {
  clause: Clause;
  force: TaskForce;
  /** The verb in its base form, then its object and the rest of the phrase. */
  tokens: Token[];
  /** No verb was said: "I need the form by Friday" implies "send". */
  hasImpliedVerb?: boolean;
}

export interface Task {
  phrase: TaskPhrase;
  titleTokens: Token[];
  isCallback: boolean;
  /** The title's object stands for a pronoun, and may be wrong. */
  hasInferredObject: boolean;
  /** The other speaker agreed to do it, or asked for it. */
  isAgreed: boolean;
  /** The recognizer's confidence in the title, summed over the times that the task was said. */
  support: number;
  dueDate?: LocalDate;
  /** The mentions that state the deadline, and so are not appointment times. */
  deadlines: SlotMention[];
}

export function getVerb({ titleTokens }: Task): string {
  return titleTokens[0]?.text ?? '';
}

/** Each task is compared with every later one. */
export const getObjectStems = memoize(({ titleTokens }: Task) =>
  getContentStems(titleTokens.slice(1)),
);

export function isAskedFor({ force }: TaskPhrase): boolean {
  return force === 'request' || force === 'imperative';
}

/** Creates a word that was implied by `model`, and so shares its confidence. */
export function createWord(text: string, model: Token): Token {
  return { ...replaceText(model, text), punctuation: '' };
}

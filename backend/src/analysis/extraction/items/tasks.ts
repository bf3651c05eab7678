import type { AnalysisItem } from '../../types.js';
import type { Call } from '../call.js';
import { ALL_DAY_MINUTE, formatInstant } from '../mentions/calendar.js';
import type { SlotMention } from '../mentions/slotMentions.js';
import { capitalize, formatTokens } from '../text/displayText.js';
import { compilePhrases, findMatches } from '../text/phrases.js';
import { createQuote } from './quotes.js';

const TASK = compilePhrases(
  '(?:send|email|buy|order|print|sign|pay) (?:you |me |us )?(?:the|a|an|your) \\w+',
);

export function createTaskItems(mentions: SlotMention[], call: Call): AnalysisItem[] {
  return call.clauses.flatMap((clause) =>
    findMatches(clause.text, TASK).map(({ start, end }): AnalysisItem => {
      const date = mentions.find((mention) => mention.clause === clause && mention.start >= end)
        ?.day?.date;
      return {
        kind: 'task',
        title: capitalize(formatTokens(clause.tokens.slice(start, end))),
        dueAt: date && formatInstant({ date, minuteOfDay: ALL_DAY_MINUTE }, call.timeZone),
        allDay: date !== undefined,
        quote: createQuote(clause),
      };
    }),
  );
}

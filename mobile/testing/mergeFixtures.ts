import type { MergeContext } from '../src/domain/merge/context';
import { mergeProposals } from '../src/domain/merge/mergeAnalysis';
import { type AnalysisItem, createProposals } from '../src/domain/merge/proposals';
import type { CalendarEvent } from '../src/domain/records';
import { buildCall, buildEvent, getInstant, TEST_NOW } from './recordBuilders';

export const FRIDAY_2_PM = getInstant(3, '14:00');
export const FRIDAY_4_PM = getInstant(3, '16:00');
export const MONDAY_11_AM = getInstant(6, '11:00');

/** A call with Dana that started at 09:00 today. */
export const CALL = buildCall({ contactId: 'dana' });

/** A viewing on Friday at 14:00, which yesterday's call added. */
export function buildExtractedEvent(values: Partial<CalendarEvent> = {}): CalendarEvent {
  return buildEvent({
    contactId: 'dana',
    origin: 'extracted',
    sourceCallId: 'earlier-call',
    decidedAt: getInstant(-1, '12:00'),
    ...values,
  });
}

function buildMergeContext(values: Partial<MergeContext> = {}): MergeContext {
  return {
    call: CALL,
    contactName: 'Dana Reyes',
    events: [],
    tasks: [],
    deletedIds: [],
    laterItems: [],
    now: TEST_NOW,
    locale: { languageTag: 'en-GB', phoneRegion: 'GB', uses24HourClock: true },
    defaultReminderMin: 30,
    ...values,
  };
}

/** Each item defaults to an event titled "Viewing". */
export function mergeItems(items: Partial<AnalysisItem>[], values: Partial<MergeContext> = {}) {
  const context = buildMergeContext(values);
  const analysisItems = items.map((item, index): AnalysisItem => ({
    kind: 'event',
    title: 'Viewing',
    quote: `Sentence ${index}`,
    ...item,
  }));
  const analysis = { callId: context.call.id, summary: '', items: analysisItems };
  return mergeProposals(createProposals(context.call.id, analysis), context);
}

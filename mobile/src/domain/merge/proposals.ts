import type { components } from '../../api/schema';
import { deriveId } from '../ids';
import type { CallItem, Instant } from '../records';
import { MAX_LENGTHS } from '../validation';

export type Analysis = components['schemas']['Analysis'];
export type AnalysisItem = components['schemas']['AnalysisItem'];

/** An item of an analysis, before the merge has decided its outcome. */
export interface Proposal {
  item: CallItem;
  needsConfirmation: boolean;
  existingEventId: string | null;
}

function convertToInstant(time: string | undefined): Instant | null {
  return time ? new Date(time).toISOString() : null;
}

function createProposal(callId: string, analysisItem: AnalysisItem): Proposal {
  const startAt = convertToInstant(analysisItem.startAt);
  const endAt = convertToInstant(analysisItem.endAt);
  const dueAt = convertToInstant(analysisItem.dueAt);
  const time = startAt ?? dueAt;
  // An event without a day has no position on the calendar, so it is kept as an undated task.
  const kind =
    startAt === null && analysisItem.kind !== 'event_cancel' ? 'task' : analysisItem.kind;
  const title = (analysisItem.title.trim() || analysisItem.quote.trim()).slice(
    0,
    MAX_LENGTHS.title,
  );

  return {
    item: {
      // The event or task that the item adds takes this ID too, so no device can add it twice.
      id: deriveId('item', callId, kind, title, time ?? ''),
      callId,
      kind,
      rawText: analysisItem.quote,
      outcome: 'suggested',
      rejectReason: null,
      targetId: null,
      title,
      startAt: kind === 'task' ? null : startAt,
      endAt: startAt !== null && endAt !== null && endAt > startAt ? endAt : null,
      dueAt: kind === 'task' ? time : null,
      allDay: time !== null && analysisItem.allDay === true,
      location: analysisItem.location?.trim().slice(0, MAX_LENGTHS.location) || null,
      previous: null,
    },
    needsConfirmation: analysisItem.needsConfirmation === true,
    existingEventId: analysisItem.existingEventId ?? null,
  };
}

/** Drops exact repetitions, and items without any text. */
export function createProposals(callId: string, analysis: Analysis): Proposal[] {
  return analysis.items
    .map((analysisItem) => createProposal(callId, analysisItem))
    .filter(({ item }, index, proposals) => {
      const firstIndex = proposals.findIndex((other) => other.item.id === item.id);
      return index === firstIndex && item.title !== '';
    });
}

export function getItemTime(item: CallItem): Instant | null {
  return item.startAt ?? item.dueAt;
}

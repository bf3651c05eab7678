import { isSameDay } from 'date-fns';
import { formatDay, formatDayAndTime, formatTime } from '../../domain/dateFormat';
import { getItemTime } from '../../domain/merge/proposals';
import type { CallItem, Instant, RejectReason } from '../../domain/records';
import type { LocaleSettings } from '../../platform';
import type { Tone } from '../../theme';
import type { IconName } from '../ui';

interface OutcomeAppearance {
  label: string;
  tone: Tone;
  icon: IconName;
}

const REJECTIONS: Record<RejectReason, { label: string; explanation: string | null }> = {
  past: { label: 'Not added', explanation: 'This time had already passed.' },
  outdated: { label: 'Not applied', explanation: 'A later call or edit set this time.' },
  no_target: { label: 'Not applied', explanation: 'No matching event was in your calendar.' },
  deleted: { label: 'Deleted', explanation: 'You deleted this, so it was not added again.' },
  dismissed: { label: 'Dismissed', explanation: null },
  undone: { label: 'Undone', explanation: null },
};

export function getItemNoun(item: CallItem): 'event' | 'task' {
  return item.kind === 'task' ? 'task' : 'event';
}

function isMove({ kind, previous, startAt, allDay }: CallItem): boolean {
  if (kind === 'event_cancel' || previous === null) return false;
  return previous.startAt !== startAt || previous.allDay !== allDay;
}

function describeUpdate(item: CallItem): OutcomeAppearance {
  if (item.kind === 'event_cancel') {
    return { label: 'Cancelled', tone: 'info', icon: 'calendar-remove-outline' };
  }
  return isMove(item)
    ? { label: 'Time changed', tone: 'info', icon: 'clock-edit-outline' }
    : { label: 'Updated', tone: 'info', icon: 'calendar-edit-outline' };
}

export function describeOutcome(item: CallItem): OutcomeAppearance {
  switch (item.outcome) {
    case 'added':
      return { label: 'Added', tone: 'success', icon: 'check' };
    case 'updated':
      return describeUpdate(item);
    case 'duplicate':
      return { label: 'Duplicate', tone: 'neutral', icon: 'content-duplicate' };
    case 'suggested':
      return { label: 'Please confirm', tone: 'warning', icon: 'help-circle-outline' };
    case 'rejected':
      return {
        label: item.rejectReason ? REJECTIONS[item.rejectReason].label : 'Not added',
        tone: 'neutral',
        icon: 'minus-circle-outline',
      };
  }
}

export function explainOutcome(item: CallItem): string | null {
  if (item.outcome === 'duplicate') return 'Already saved, so it was skipped.';
  if (item.outcome === 'suggested' && item.kind === 'event_cancel') return 'Cancel this event?';
  return item.rejectReason && REJECTIONS[item.rejectReason].explanation;
}

function formatSchedule(time: Instant, allDay: boolean, now: Date, locale: LocaleSettings): string {
  return (allDay ? formatDay : formatDayAndTime)(time, now, locale);
}

/** Returns null for an event whose time is unknown. */
export function formatItemTime(item: CallItem, now: Date, locale: LocaleSettings): string | null {
  const time = getItemTime(item);
  if (time === null) return item.kind === 'task' ? 'No due date' : null;

  const text = formatSchedule(time, item.allDay, now, locale);
  if (item.kind !== 'task') return item.allDay ? `${text}, all day` : text;
  return `Due ${text.replace(/^(Yesterday|Today|Tomorrow)/, (day) => day.toLowerCase())}`;
}

export interface TimeChange {
  /** Set when both times are on one day. `from` and `to` then hold only the times. */
  day: string | null;
  from: string;
  to: string;
}

/** Returns null unless `item` moves, or proposes to move, an event. */
export function formatTimeChange(
  item: CallItem,
  now: Date,
  locale: LocaleSettings,
): TimeChange | null {
  const { previous, startAt, allDay } = item;
  if (!isMove(item) || previous === null || startAt === null) return null;

  if (isSameDay(previous.startAt, startAt) && !previous.allDay && !allDay) {
    return {
      day: formatDay(startAt, now, locale),
      from: formatTime(previous.startAt, locale),
      to: formatTime(startAt, locale),
    };
  }
  return {
    day: null,
    from: formatSchedule(previous.startAt, previous.allDay, now, locale),
    to: formatSchedule(startAt, allDay, now, locale),
  };
}

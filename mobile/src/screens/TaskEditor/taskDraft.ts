import { combineDayAndTime } from '../../components/editor/timeEdits';
import type { Task } from '../../domain/records';
import { getAllDayTime, type TaskTime } from '../../domain/schedule';
import type { TaskDraft } from '../../services/types';

export const NO_DUE_DATE: TaskTime = { dueAt: null, allDay: false };

export function createTaskDraft(contactId: string | null): TaskDraft {
  return { title: '', ...NO_DUE_DATE, contactId, note: null };
}

export function getTaskDraft({ title, dueAt, allDay, contactId, note }: Task): TaskDraft {
  return { title, dueAt, allDay, contactId, note };
}

/** A task keeps its time of day. One that had no due date becomes due on `day`, without a time. */
export function setDueDay({ dueAt, allDay }: TaskTime, day: Date): TaskTime {
  if (dueAt === null) return { dueAt: getAllDayTime(day).toISOString(), allDay: true };
  return { dueAt: combineDayAndTime(day, dueAt), allDay };
}

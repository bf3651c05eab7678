import type { WidgetSnapshot } from '../../mobile/src/domain/snapshots';

export type WidgetContent = NonNullable<ReturnType<typeof selectWidgetContent>>;

const maxRowCount = 3;

/** Selects what the Android widget draws at `nowMs`, or null when `snapshot` omits that day. */
export function selectWidgetContent(snapshot: WidgetSnapshot | null, nowMs: number) {
  const day = snapshot?.days.find((day) => day.startAtMs <= nowMs && nowMs < day.endAtMs);
  if (!day) return null;

  return {
    title: day.title,
    events: day.events.filter((event) => event.expiresAtMs > nowMs).slice(0, maxRowCount),
    tasks: day.tasks.slice(0, maxRowCount).map(({ title, label, isDueThisDay, overdueAtMs }) => {
      const isOverdue = overdueAtMs !== null && overdueAtMs <= nowMs;
      return { title, label: isOverdue ? 'Overdue' : label, isDueThisDay, isOverdue };
    }),
  };
}

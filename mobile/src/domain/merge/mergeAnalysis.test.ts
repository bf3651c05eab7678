import fc from 'fast-check';
import {
  buildExtractedEvent,
  CALL,
  FRIDAY_2_PM,
  FRIDAY_4_PM,
  mergeItems,
} from '../../../testing/mergeFixtures';
import { getInstant } from '../../../testing/recordBuilders';

describe('a second analysis of a call', () => {
  const viewing = { startAt: FRIDAY_2_PM };
  const first = mergeItems([viewing]);
  const call = { ...CALL, items: first.items };

  it('recognizes an item whose title was reworded', () => {
    const second = mergeItems([{ ...viewing, title: 'Flat tour' }], { call, events: first.events });

    expect(second).toEqual({ items: first.items, events: [], tasks: [] });
  });

  it('only suggests an item that may be an earlier one heard differently', () => {
    const second = mergeItems([{ startAt: FRIDAY_4_PM }], { call, events: first.events });

    expect(second).toMatchObject({
      events: [],
      items: [{ outcome: 'added' }, { outcome: 'suggested' }],
    });
  });

  it.each(['event_cancel', 'event_update'] as const)(
    'does not book the time that its own %s freed',
    (kind) => {
      const event = buildExtractedEvent();
      const change = { kind, startAt: FRIDAY_4_PM, existingEventId: event.id };
      const { items, events } = mergeItems([change], { events: [event] });

      const second = mergeItems([change, viewing], { call: { ...CALL, items }, events });

      expect(second).toEqual({ items, events: [], tasks: [] });
    },
  );

  it('adds an item that the first analysis missed', () => {
    const task = { kind: 'task', title: 'Send the quote' } as const;

    expect(mergeItems([viewing, task], { call, events: first.events }).tasks).toHaveLength(1);
  });

  it('does not restore a deleted event even when the call lost its items', () => {
    const second = mergeItems([viewing], { deletedIds: [first.events[0].id] });

    expect(second).toMatchObject({ events: [], items: [{ rejectReason: 'deleted' }] });
  });

  it('does not overwrite a moved event even when the call lost its items', () => {
    const events = [{ ...first.events[0], startAt: getInstant(40, '10:00') }];

    expect(mergeItems([viewing], { events }).events).toEqual([]);
  });
});

describe('for any analysis and calendar', () => {
  const parameters = { seed: 20270112, numRuns: 500 };
  const title = fc.constantFrom('Viewing', 'Elm viewing', 'Meeting', 'Signing', 'Lunch with Dana');
  const time = fc
    .tuple(fc.constantFrom(-1, 0, 3, 4, 20), fc.constantFrom('09:00', '14:00', '14:15', '16:00'))
    .map(([dayOffset, clockTime]) => getInstant(dayOffset, clockTime));
  const calendars = fc
    .array(
      fc.record({
        title,
        startAt: time,
        origin: fc.constantFrom('extracted', 'manual'),
        status: fc.constantFrom('scheduled', 'scheduled', 'cancelled'),
        decidedAt: fc.constantFrom(getInstant(-1, '12:00'), getInstant(0, '09:30')),
      }),
      { maxLength: 4 },
    )
    .map((events) =>
      events.map((values, index) => buildExtractedEvent({ ...values, id: `event-${index}` })),
    );
  const analyses = fc.array(
    fc.record({
      kind: fc.constantFrom('event', 'event_update', 'event_cancel', 'task'),
      title,
      startAt: fc.option(time, { nil: undefined }),
      allDay: fc.boolean(),
      needsConfirmation: fc.boolean(),
      existingEventId: fc.constantFrom(undefined, 'event-0', 'event-1'),
    }),
    { maxLength: 5 },
  );

  it('merging a second time changes nothing', () => {
    const property = fc.property(analyses, calendars, (items, events) => {
      const first = mergeItems(items, { events });
      const unchangedEvents = events.filter(
        ({ id }) => !first.events.some((event) => event.id === id),
      );

      const second = mergeItems(items, {
        call: { ...CALL, items: first.items },
        events: [...unchangedEvents, ...first.events],
        tasks: first.tasks,
      });

      expect(second).toEqual({ items: first.items, events: [], tasks: [] });
    });

    fc.assert(property, parameters);
  });

  it('no manual, cancelled, past or more recently decided event changes', () => {
    const property = fc.property(analyses, calendars, (items, events) => {
      const changedIds = mergeItems(items, { events }).events.map(({ id }) => id);

      for (const event of events.filter(({ id }) => changedIds.includes(id))) {
        expect(event).toMatchObject({ origin: 'extracted', status: 'scheduled' });
        expect(event.startAt > getInstant(0, '09:00')).toBe(true);
        expect(event.decidedAt < CALL.startedAt).toBe(true);
      }
    });

    fc.assert(property, parameters);
  });

  it('no event is written twice', () => {
    const property = fc.property(analyses, calendars, (items, events) => {
      const changedIds = mergeItems(items, { events }).events.map(({ id }) => id);

      expect(changedIds).toEqual([...new Set(changedIds)]);
    });

    fc.assert(property, parameters);
  });
});

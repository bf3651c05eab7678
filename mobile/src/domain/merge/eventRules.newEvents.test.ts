import {
  buildExtractedEvent,
  CALL,
  FRIDAY_2_PM,
  FRIDAY_4_PM,
  mergeItems,
  MONDAY_11_AM,
} from '../../../testing/mergeFixtures';
import { getInstant } from '../../../testing/recordBuilders';

describe('a new event', () => {
  it('is added with the contact, source call, location and default reminder', () => {
    const { items, events } = mergeItems([{ startAt: FRIDAY_2_PM, location: 'café' }]);

    expect(events).toMatchObject([
      { contactId: 'dana', sourceCallId: CALL.id, location: 'café', reminderMin: 30 },
    ]);
    expect(items).toMatchObject([{ outcome: 'added', targetId: events[0].id }]);
  });

  it('stores a time with a UTC offset as an instant', () => {
    const { events } = mergeItems([{ startAt: '2027-01-15T14:00:00-05:00' }]);

    expect(events[0].startAt).toBe('2027-01-15T19:00:00.000Z');
  });

  it('drops an end that is not after the start', () => {
    const { events } = mergeItems([{ startAt: FRIDAY_4_PM, endAt: FRIDAY_2_PM }]);

    expect(events[0].endAt).toBeNull();
  });

  it('becomes a suggestion when it needs confirmation', () => {
    const result = mergeItems([{ startAt: FRIDAY_2_PM, needsConfirmation: true }]);

    expect(result).toMatchObject({ events: [], items: [{ outcome: 'suggested', targetId: null }] });
  });

  it('becomes an undated task when it has no day', () => {
    const result = mergeItems([{ title: 'Lunch' }]);

    expect(result).toMatchObject({ events: [], tasks: [{ title: 'Lunch', dueAt: null }] });
  });

  it('is rejected when it started before the call', () => {
    const result = mergeItems([{ startAt: getInstant(0, '08:45') }]);

    expect(result).toMatchObject({ events: [], items: [{ rejectReason: 'past' }] });
  });

  it('is rejected when it ended while the call waited for its analysis', () => {
    const now = new Date(MONDAY_11_AM);

    expect(mergeItems([{ startAt: FRIDAY_2_PM }], { now }).items[0].rejectReason).toBe('past');
  });

  it('is added when it is all day today, although 09:00 has passed', () => {
    const call = { ...CALL, startedAt: getInstant(0, '09:30') };

    const { items } = mergeItems([{ startAt: getInstant(0, '09:00'), allDay: true }], { call });

    expect(items[0].outcome).toBe('added');
  });
});

describe('the duplicate rule', () => {
  const viewing = buildExtractedEvent();

  it.each(['13:30', '14:00', '14:30'])('skips a repeat at %s', (time) => {
    const result = mergeItems([{ startAt: getInstant(3, time) }], { events: [viewing] });

    expect(result).toMatchObject({
      events: [],
      items: [{ outcome: 'duplicate', targetId: viewing.id }],
    });
  });

  it('does not apply 31 minutes away', () => {
    const { items } = mergeItems([{ startAt: getInstant(3, '14:31') }], { events: [viewing] });

    expect(items[0].outcome).toBe('updated');
  });

  it('matches any title when one has no keywords', () => {
    const { items } = mergeItems([{ title: 'Meeting', startAt: FRIDAY_2_PM }], {
      events: [viewing],
    });

    expect(items[0].outcome).toBe('duplicate');
  });

  it('does not apply to a different title', () => {
    const { items } = mergeItems([{ title: 'Lunch', startAt: FRIDAY_2_PM }], { events: [viewing] });

    expect(items[0].outcome).toBe('added');
  });

  it('ignores the title when the server names the event', () => {
    const item = { title: 'Tour', startAt: FRIDAY_2_PM, existingEventId: viewing.id };

    expect(mergeItems([item], { events: [viewing] }).items[0].outcome).toBe('duplicate');
  });

  it('keeps the time of an event that the call names only by its day', () => {
    const item = { startAt: getInstant(3, '09:00'), allDay: true };

    expect(mergeItems([item], { events: [viewing] }).items[0].outcome).toBe('duplicate');
  });

  it('asks nothing about an uncertain repeat', () => {
    const item = { startAt: FRIDAY_2_PM, needsConfirmation: true };

    expect(mergeItems([item], { events: [viewing] }).items[0].outcome).toBe('duplicate');
  });

  it('lets a call book a cancelled event again', () => {
    const events = [buildExtractedEvent({ status: 'cancelled' })];

    expect(mergeItems([{ startAt: FRIDAY_2_PM }], { events }).items[0].outcome).toBe('added');
  });

  it('adds once an event that one call words in two ways', () => {
    const { events } = mergeItems([
      { startAt: FRIDAY_2_PM },
      { title: 'Meeting', startAt: FRIDAY_2_PM },
    ]);

    expect(events).toHaveLength(1);
  });

  it('adds both of two viewings that one call books half an hour apart', () => {
    const { events } = mergeItems([{ startAt: FRIDAY_2_PM }, { startAt: getInstant(3, '14:30') }]);

    expect(events).toHaveLength(2);
  });
});

describe('the 14-day rule', () => {
  const viewing = buildExtractedEvent();

  it('moves the event with the same title', () => {
    const result = mergeItems([{ startAt: MONDAY_11_AM }], { events: [viewing] });

    expect(result).toMatchObject({
      events: [{ id: viewing.id, startAt: MONDAY_11_AM }],
      items: [{ kind: 'event_update', outcome: 'updated' }],
    });
  });

  it('adds a second event 15 days away', () => {
    const { items } = mergeItems([{ startAt: getInstant(18, '14:00') }], { events: [viewing] });

    expect(items[0].outcome).toBe('added');
  });

  it('gives an all-day event its time', () => {
    const events = [buildExtractedEvent({ startAt: getInstant(3, '09:00'), allDay: true })];

    expect(mergeItems([{ startAt: FRIDAY_2_PM }], { events }).events).toMatchObject([
      { id: events[0].id, startAt: FRIDAY_2_PM, allDay: false },
    ]);
  });

  it('only suggests for a title without keywords', () => {
    const result = mergeItems([{ title: 'Meeting', startAt: MONDAY_11_AM }], { events: [viewing] });

    expect(result).toMatchObject({
      events: [],
      items: [{ outcome: 'suggested', targetId: viewing.id }],
    });
  });

  it('only suggests when two events have the title', () => {
    const events = [viewing, buildExtractedEvent({ startAt: getInstant(10, '14:00') })];

    expect(mergeItems([{ startAt: MONDAY_11_AM }], { events }).items[0].outcome).toBe('suggested');
  });

  it('only suggests for a manual event', () => {
    const events = [buildExtractedEvent({ origin: 'manual' })];

    expect(mergeItems([{ startAt: MONDAY_11_AM }], { events }).items[0].outcome).toBe('suggested');
  });

  it('does not move an event that the same call confirms', () => {
    const { items } = mergeItems([{ startAt: MONDAY_11_AM }, { startAt: FRIDAY_2_PM }], {
      events: [viewing],
    });

    expect(items.map(({ outcome }) => outcome)).toEqual(['added', 'duplicate']);
  });

  it('does not let two events from one call update each other', () => {
    const { events } = mergeItems([{ startAt: FRIDAY_2_PM }, { startAt: MONDAY_11_AM }]);

    expect(events.map(({ startAt }) => startAt)).toEqual([FRIDAY_2_PM, MONDAY_11_AM]);
  });

  it.each([
    ['past', { startAt: getInstant(-1, '14:00') }],
    ['cancelled', { status: 'cancelled' as const }],
    ['running', { startAt: getInstant(0, '08:30'), endAt: getInstant(0, '12:00') }],
  ])('does not move a %s event', (_, values) => {
    const events = [buildExtractedEvent(values)];

    expect(mergeItems([{ startAt: MONDAY_11_AM }], { events }).items[0].outcome).toBe('added');
  });
});

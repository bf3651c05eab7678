import {
  buildExtractedEvent,
  FRIDAY_2_PM,
  FRIDAY_4_PM,
  mergeItems,
  MONDAY_11_AM,
} from '../../../testing/mergeFixtures';
import { buildCallItem, getInstant } from '../../../testing/recordBuilders';

const viewing = buildExtractedEvent();
const move = { kind: 'event_update', startAt: FRIDAY_4_PM, existingEventId: viewing.id } as const;
const cancel = { kind: 'event_cancel', existingEventId: viewing.id } as const;

describe('a time change', () => {
  it("moves the event and appends the old time to the user's note", () => {
    const { events } = mergeItems([move], { events: [{ ...viewing, note: 'Bring keys' }] });

    expect(events).toMatchObject([
      {
        id: viewing.id,
        startAt: FRIDAY_4_PM,
        note: 'Bring keys\nTime changed from Fri 15 Jan, 14:00',
      },
    ]);
  });

  it('is applied although it is within the duplicate tolerance', () => {
    const startAt = getInstant(3, '14:15');

    expect(mergeItems([{ ...move, startAt }], { events: [viewing] }).events).toMatchObject([
      { startAt },
    ]);
  });

  it('keeps the duration and location', () => {
    const events = [{ ...viewing, endAt: getInstant(3, '15:30'), location: 'café' }];

    expect(mergeItems([move], { events }).events).toMatchObject([
      { endAt: getInstant(3, '17:30'), location: 'café' },
    ]);
  });

  it('changes only the location when the time stays', () => {
    const item = { ...move, startAt: FRIDAY_2_PM, location: 'the office' };

    expect(mergeItems([item], { events: [viewing] }).events).toMatchObject([
      { startAt: FRIDAY_2_PM, location: 'the office', note: null },
    ]);
  });

  it('is a duplicate when the event is at that time already', () => {
    const events = [{ ...viewing, startAt: FRIDAY_4_PM }];

    expect(mergeItems([move], { events }).items[0].outcome).toBe('duplicate');
  });

  it('adds no event for the old time that the same call mentions', () => {
    const { events } = mergeItems([{ startAt: FRIDAY_2_PM }, move], { events: [viewing] });

    expect(events).toMatchObject([{ id: viewing.id, startAt: FRIDAY_4_PM }]);
  });

  it.each([
    ['the event is manual', move, { ...viewing, origin: 'manual' as const }],
    ['it needs confirmation', { ...move, needsConfirmation: true }, viewing],
  ])('becomes a suggestion when %s', (_, item, event) => {
    expect(mergeItems([item], { events: [event] })).toMatchObject({
      events: [],
      items: [{ outcome: 'suggested', targetId: viewing.id, previous: { startAt: FRIDAY_2_PM } }],
    });
  });

  it.each([
    ['deleted', []],
    ['cancelled', [{ ...viewing, status: 'cancelled' as const }]],
  ])('suggests a new event when its target is %s', (_, events) => {
    expect(mergeItems([move], { events })).toMatchObject({
      events: [],
      items: [{ outcome: 'suggested', targetId: null }],
    });
  });

  it('adds a new event when its target is past', () => {
    const { events } = mergeItems([move], {
      events: [{ ...viewing, startAt: getInstant(-1, '14:00') }],
    });

    expect(events).toMatchObject([{ startAt: FRIDAY_4_PM }]);
    expect(events[0].id).not.toBe(viewing.id);
  });

  it('clears the old time even when the new time passed before the analysis', () => {
    const startAt = getInstant(1, '10:00');
    const now = new Date(getInstant(2, '10:00'));

    expect(mergeItems([{ ...move, startAt }], { events: [viewing], now }).events).toMatchObject([
      { id: viewing.id, startAt },
    ]);
  });
});

describe('a time change that names no event', () => {
  const vagueMove = { kind: 'event_update', title: 'Meeting', startAt: FRIDAY_4_PM } as const;
  const signing = buildExtractedEvent({ title: 'Signing', startAt: MONDAY_11_AM });

  it("moves the contact's only event", () => {
    expect(mergeItems([vagueMove], { events: [viewing] }).events).toMatchObject([
      { id: viewing.id },
    ]);
  });

  it('moves the only event on that day', () => {
    const { events } = mergeItems([vagueMove], { events: [signing, viewing] });

    expect(events).toMatchObject([{ id: viewing.id }]);
  });

  it('moves the event with the same title rather than a nearer one', () => {
    const { events } = mergeItems([{ ...vagueMove, title: 'Signing' }], {
      events: [signing, viewing],
    });

    expect(events).toMatchObject([{ id: signing.id }]);
  });

  it('only suggests when it could mean either of two events', () => {
    const item = { ...vagueMove, startAt: getInstant(1, '10:00') };

    expect(mergeItems([item], { events: [signing, viewing] }).items[0].outcome).toBe('suggested');
  });
});

describe('a cancellation', () => {
  it('cancels the event', () => {
    expect(mergeItems([cancel], { events: [viewing] })).toMatchObject({
      events: [{ id: viewing.id, status: 'cancelled' }],
      items: [{ outcome: 'updated', startAt: FRIDAY_2_PM }],
    });
  });

  it('becomes a suggestion for a manual event', () => {
    const events = [{ ...viewing, origin: 'manual' as const }];

    expect(mergeItems([cancel], { events }).items[0].outcome).toBe('suggested');
  });

  it('becomes a suggestion when it names neither a time nor a title', () => {
    const item = { kind: 'event_cancel', title: 'Appointment' } as const;

    expect(mergeItems([item], { events: [viewing] }).items[0].outcome).toBe('suggested');
  });

  it('leaves an event at another time alone', () => {
    const item = { kind: 'event_cancel', startAt: MONDAY_11_AM } as const;

    expect(mergeItems([item], { events: [viewing] }).items[0].rejectReason).toBe('no_target');
  });

  it('does not absorb the replacement that the same call books', () => {
    const { events } = mergeItems([{ startAt: MONDAY_11_AM }, cancel], { events: [viewing] });

    expect(events).toMatchObject([
      { id: viewing.id, status: 'cancelled' },
      { startAt: MONDAY_11_AM, status: 'scheduled' },
    ]);
  });
});

describe('an older call that is analyzed late', () => {
  const decidedAt = getInstant(0, '09:30');
  const outdated = { events: [], items: [{ outcome: 'rejected', rejectReason: 'outdated' }] };

  it.each([
    ['move', move],
    ['cancel', cancel],
    ['apply the 14-day rule to', { startAt: MONDAY_11_AM }],
  ])('does not %s an event that was decided later', (_, item) => {
    expect(mergeItems([item], { events: [{ ...viewing, decidedAt }] })).toMatchObject(outdated);
  });

  it('does not move an event that a later call confirmed', () => {
    const laterItems = [
      buildCallItem({ callId: 'later', outcome: 'duplicate', targetId: viewing.id }),
    ];

    expect(mergeItems([move], { events: [viewing], laterItems })).toMatchObject(outdated);
  });

  it('does not book an event that was cancelled later', () => {
    const events = [{ ...viewing, status: 'cancelled' as const, decidedAt }];

    expect(mergeItems([{ startAt: FRIDAY_2_PM }], { events })).toMatchObject(outdated);
  });

  it('does not book the time that a later call moved a month ahead', () => {
    const startAt = getInstant(33, '14:00');
    const laterItems = [
      buildCallItem({
        callId: 'later',
        outcome: 'updated',
        targetId: viewing.id,
        startAt,
        previous: viewing,
      }),
    ];

    const result = mergeItems([{ startAt: FRIDAY_2_PM }], {
      events: [{ ...viewing, startAt, decidedAt }],
      laterItems,
    });

    expect(result).toMatchObject(outdated);
  });

  it('only suggests an event when a later cancellation found no target', () => {
    const laterItems = [
      buildCallItem({ callId: 'later', kind: 'event_cancel', outcome: 'rejected' }),
    ];

    expect(mergeItems([{ startAt: FRIDAY_2_PM }], { laterItems }).items[0].outcome).toBe(
      'suggested',
    );
  });
});

import { describe, expect, test } from 'vitest';
import { extractEvents, extractStarts } from '../testing/transcripts.js';

describe('the start', () => {
  test.each([
    ['America/New_York', '2027-03-12T10:00:00-05:00', '2027-03-15T14:00:00-04:00'],
    ['Europe/London', '2027-10-29T10:00:00+01:00', '2027-11-01T14:00:00Z'],
    ['Australia/Sydney', '2027-04-02T10:00:00+11:00', '2027-04-05T14:00:00+10:00'],
  ])('has the offset after a daylight-saving change in %s', (timeZone, startedAt, startAt) => {
    expect(extractEvents('Meet Monday at 2 pm.', { timeZone, startedAt })).toMatchObject([
      { startAt },
    ]);
  });

  test("counts from the date in the call's time zone, not in UTC", () => {
    const context = { timeZone: 'Australia/Sydney', startedAt: '2027-12-30T22:00:00Z' };

    expect(extractEvents('Meet tomorrow at 2 pm.', context)).toMatchObject([
      { startAt: '2028-01-01T14:00:00+11:00' },
    ]);
  });

  test('puts midnight at the end of the named day', () => {
    expect(extractStarts('Meet Friday at midnight.')).toEqual(['01-16 00:00']);
  });

  test('needs confirmation for "tomorrow" just after midnight', () => {
    const events = extractEvents('Meet tomorrow at 2 pm.', {
      startedAt: '2027-01-11T00:30:00-05:00',
    });

    expect(events).toMatchObject([{ needsConfirmation: true }]);
  });

  test('is 09:00 and all-day for a day without a time', () => {
    expect(extractEvents('Your visit is booked for Friday.')).toMatchObject([
      { startAt: '2027-01-15T09:00:00-05:00', allDay: true },
    ]);
  });

  test('is never in the past', () => {
    expect(extractEvents('Meet today at 9 am.')).toEqual([]);
  });
});

test.each(['from two to four', 'between two and four', 'two till four pm', '2-4 pm'])(
  'reads the end time of "%s"',
  (range) => {
    expect(extractEvents(`Let's meet Friday ${range}.`)).toMatchObject([
      { startAt: '2027-01-15T14:00:00-05:00', endAt: '2027-01-15T16:00:00-05:00' },
    ]);
  },
);

describe('the title', () => {
  test.each([
    ["I'd like a viewing.", 'Viewing with Dana'],
    ["It's due for its boiler service.", 'Boiler service with Dana'],
    ['I need to inspect it.', 'Inspection with Dana'],
    ["I'd like a check-up with Dr. Amy Lee.", 'Check-up with Dr Lee'],
    ['Hillside Dental.', 'Dental appointment with Dana'],
    ['I need a meeting about the lease.', 'Meeting about the lease'],
    ['My fuse box keeps tripping.', 'Appointment about the fuse box'],
    ['Can I book a spray tan?', 'Spray tan with Dana'],
    ['Your fridge has come in, and we can do the delivery.', 'Fridge delivery with Dana'],
    ["Let's have lunch.", 'Lunch with Dana'],
    ['I can come home for lunch.', 'Appointment with Dana'],
    ['She saw your ultrasound.', 'Appointment with Dana'],
    ['The interview was great.', 'Appointment with Dana'],
    ["I'll email the inspection report.", 'Appointment with Dana'],
  ])('after "%s" is "%s"', (opening, title) => {
    const events = extractEvents(`${opening} | Friday at two? | Yes.`, {
      contactName: 'Dana Reyes',
    });

    expect(events).toMatchObject([{ title }]);
  });

  test('keeps the whole name of a business', () => {
    expect(extractEvents('Meet Friday at two.', { contactName: 'Oakline Kitchens' })).toMatchObject(
      [{ title: 'Meeting with Oakline Kitchens' }],
    );
  });

  test.each([null, ' '])('names nobody for the contact name %j', (contactName) => {
    expect(extractEvents('Meet Friday at two.', { contactName })).toMatchObject([
      { title: 'Meeting' },
    ]);
  });
});

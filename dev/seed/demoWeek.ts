import { addDays, addMinutes, clamp, format, max, roundToNearestMinutes, set } from 'date-fns';
import type { DemoCall, DemoEvent, DemoTask } from './demoEntries';
import type { DemoContactKey } from './demoTexts';

/** Describes an estate agent's week around `now`, in the local time zone. */
export function describeDemoWeek(now: Date) {
  const getTime = (dayOffset: number, hours = 9, minutes = 0) =>
    set(addDays(now, dayOffset), { hours, minutes, seconds: 0, milliseconds: 0 });
  const formatWeekday = (dayOffset: number) => format(getTime(dayOffset), 'EEEE');
  const formatTime = (time: Date) => format(time, 'h:mm');

  // Today's appointments shift with the hour, so that one is upcoming throughout a working day.
  const viewingAt = clamp(
    roundToNearestMinutes(addMinutes(now, 30), { nearestTo: 30, roundingMethod: 'ceil' }),
    { start: getTime(0, 11, 30), end: getTime(0, 19) },
  );
  const previousViewingAt = addMinutes(viewingAt, -90);
  const floorPlanDueAt = addMinutes(viewingAt, -15);

  const viewing: DemoEvent = {
    key: 'viewing',
    title: 'Viewing with Dana',
    contact: 'dana',
    startAt: viewingAt,
    durationMin: 45,
    location: '14 Alder Lane',
    note: `Time changed from ${format(previousViewingAt, 'h:mm a')}`,
  };
  const valuation: DemoEvent = {
    key: 'valuation',
    title: 'Valuation with Marcus',
    contact: 'marcus',
    startAt: max([getTime(0, 14), addMinutes(viewingAt, 60)]),
    location: '8 Harbor Road',
  };
  const mortgageReview: DemoEvent = {
    key: 'mortgageReview',
    title: 'Mortgage review with Priya',
    contact: 'priya',
    startAt: max([getTime(0, 16, 30), addMinutes(viewingAt, 120)]),
    location: 'Main Street office',
  };
  const shortlistReview: DemoEvent = {
    key: 'shortlistReview',
    title: 'Shortlist review',
    contact: 'dana',
    startAt: getTime(3, 14),
    location: 'Fern Café',
  };
  const secondViewing: DemoEvent = {
    key: 'secondViewing',
    title: 'Second viewing',
    startAt: getTime(4, 10),
    location: '14 Alder Lane',
  };
  const otherEvents = (
    [
      ['Team meeting', getTime(-7, 9, 30), 'Main Street office'],
      ['Open house', getTime(-5, 11), '52 Quarry Hill'],
      ['Home inspection', getTime(-5, 15), '3 Linden Court', 'tom'],
      ['Closing with Tom', getTime(-4, 10), 'Bayside Title', 'tom'],
      ['Final walk-through', getTime(-1, 9), '3 Linden Court', 'tom'],
      ['Photo shoot', getTime(2, 10), '8 Harbor Road', 'marcus'],
      ['Dentist', getTime(3, 8, 30), 'Pine Street Dental'],
      ['Planning meeting', getTime(7, 9, 30), 'Main Street office'],
      ['Sign the listing agreement', getTime(7, 15), '8 Harbor Road', 'marcus'],
      ['Lunch with Priya', getTime(9, 12, 30), 'Olive & Rye', 'priya'],
      ['Weekend open house', getTime(11, 11), '8 Harbor Road'],
      ['License renewal course', getTime(14, 13), 'Civic Center'],
      ['Appraisal', getTime(16, 10), '52 Quarry Hill'],
    ] as const
  ).map(([title, startAt, location, contact]) => ({
    key: title,
    title,
    startAt,
    location,
    contact,
  }));
  const cancelledEvent: DemoEvent = {
    key: 'stagingVisit',
    title: 'Staging visit',
    startAt: getTime(2, 15),
    location: '52 Quarry Hill',
    isCancelled: true,
  };

  const floorPlan: DemoTask = {
    key: 'floorPlan',
    title: 'Send the floor plan',
    contact: 'dana',
    dueAt: floorPlanDueAt,
  };
  const describeAllDayTask = (title: string, contact: DemoContactKey, dayOffset: number) =>
    ({ key: title, title, contact, dueAt: getTime(dayOffset), allDay: true }) satisfies DemoTask;
  const spareKeys = describeAllDayTask('Return the spare keys', 'tom', -1);
  const photographer = describeAllDayTask('Book the photographer', 'marcus', 1);
  const feeQuote = describeAllDayTask('Email the fee quote', 'marcus', 2);
  const doneTasks = [
    'Confirm the closing time',
    'Send the inspection report',
    'Update the Quarry Hill listing',
    'Collect the signed disclosures',
    'Call the surveyor',
    'Print the open house flyers',
    'Renew the parking permit',
    'File the expense receipts',
  ].map((title, index) => ({ key: title, title, doneAt: getTime(-1 - index, 16) }));

  const calls: DemoCall[] = [
    {
      key: 'marcusToday',
      contact: 'marcus',
      direction: 'outgoing',
      startedAt: addMinutes(now, -8),
      durationMin: 6,
      summary: `Marcus is ready to list Harbor Road. He needs photos and the fee quote by ${formatWeekday(2)}.`,
      items: [
        {
          kind: 'task',
          outcome: 'added',
          target: photographer,
          quote: 'I’ll book the photographer tomorrow.',
        },
        {
          kind: 'task',
          outcome: 'added',
          target: feeQuote,
          quote: `Email me your fee quote by ${formatWeekday(2)}.`,
        },
      ],
    },
    {
      key: 'danaToday',
      contact: 'dana',
      direction: 'incoming',
      startedAt: addMinutes(now, -98),
      durationMin: 4,
      summary: `Dana moved today’s viewing to ${formatTime(viewingAt)} and wants the floor plan first. ${formatWeekday(3)} at the café still stands.`,
      items: [
        {
          kind: 'event',
          outcome: 'suggested',
          target: secondViewing,
          quote: `Maybe we could look again on ${formatWeekday(4)}, around ten?`,
        },
        {
          kind: 'event_update',
          outcome: 'updated',
          target: viewing,
          previousStartAt: previousViewingAt,
          quote: `Can we push today to ${formatTime(viewingAt)}?`,
        },
        {
          kind: 'task',
          outcome: 'added',
          target: floorPlan,
          quote: `Could you send me the floor plan by ${formatTime(floorPlanDueAt)}?`,
        },
        {
          kind: 'event',
          outcome: 'duplicate',
          target: shortlistReview,
          quote: `See you ${formatWeekday(3)} at two, at the café.`,
        },
      ],
    },
    {
      key: 'priyaFailed',
      contact: 'priya',
      direction: 'incoming',
      startedAt: getTime(-1, 16, 5),
      durationMin: 8,
      status: 'failed',
      failReason: 'This recording could not be decoded. The file is empty, damaged or not audio.',
    },
    {
      key: 'tomYesterday',
      contact: 'tom',
      direction: 'incoming',
      startedAt: getTime(-1, 14, 20),
      durationMin: 3,
      summary: 'Tom has moved in and asked for the spare keys back.',
      items: [
        {
          kind: 'task',
          outcome: 'added',
          target: spareKeys,
          quote: 'Could you drop the spare keys off today?',
        },
      ],
    },
    {
      key: 'unnamedSkipped',
      contact: 'unnamed',
      direction: 'incoming',
      startedAt: getTime(-1, 11, 48),
      durationMin: 1,
      status: 'skipped',
      failReason: 'no recording',
    },
    {
      key: 'danaLastWeek',
      contact: 'dana',
      direction: 'outgoing',
      startedAt: getTime(-4, 15, 30),
      durationMin: 7,
      summary: 'Dana wants three bedrooms and a garden. Booked two appointments.',
      items: [
        {
          kind: 'event',
          outcome: 'added',
          target: { ...viewing, startAt: previousViewingAt },
          quote: `Let’s see Alder Lane on ${formatWeekday(0)} at ${formatTime(previousViewingAt)}.`,
        },
        {
          kind: 'event',
          outcome: 'added',
          target: shortlistReview,
          quote: `We can go through the shortlist next ${formatWeekday(3)} at two.`,
        },
      ],
    },
  ];

  const events: DemoEvent[] = [
    viewing,
    valuation,
    mortgageReview,
    shortlistReview,
    cancelledEvent,
    ...otherEvents,
  ];
  const tasks: DemoTask[] = [
    floorPlan,
    spareKeys,
    photographer,
    feeQuote,
    { key: 'saleBoards', title: 'Order new sale boards' },
    ...doneTasks,
  ];
  return { calls, events, tasks };
}

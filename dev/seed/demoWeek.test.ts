import { describeDemoWeek } from './demoWeek';

const createTime = (hours) => new Date(2026, 4, 12, hours, 5);

test.each([0, 9, 23])('has no call in the future at %i:05', (hours) => {
  const now = createTime(hours);

  const { calls } = describeDemoWeek(now);

  expect(calls.filter((call) => call.startedAt > now)).toEqual([]);
});

test.each([7, 12, 18])('has three appointments left today at %i:05', (hours) => {
  const now = createTime(hours);

  const { events } = describeDemoWeek(now);

  const remainingEvents = events.filter(({ startAt }) => startAt > now && startAt < createTime(24));
  expect(remainingEvents).toHaveLength(3);
});

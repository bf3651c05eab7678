import { FRIDAY_2_PM, mergeItems } from '../../../testing/mergeFixtures';
import { buildTask, getInstant } from '../../../testing/recordBuilders';

const quote = { kind: 'task', title: 'Send the quote' } as const;

it('adds a task without a deadline', () => {
  expect(mergeItems([quote]).tasks).toMatchObject([
    { title: 'Send the quote', dueAt: null, origin: 'extracted', contactId: 'dana' },
  ]);
});

it('adds a task that is due today without a time', () => {
  const dueAt = getInstant(0, '09:00');

  expect(mergeItems([{ ...quote, dueAt, allDay: true }]).tasks).toMatchObject([
    { dueAt, allDay: true },
  ]);
});

it('rejects a deadline before the call', () => {
  const { items } = mergeItems([{ ...quote, dueAt: getInstant(-1, '09:00'), allDay: true }]);

  expect(items[0].rejectReason).toBe('past');
});

it('adds a task whose deadline passed while the call waited for its analysis', () => {
  const now = new Date(getInstant(5, '10:00'));

  expect(mergeItems([{ ...quote, dueAt: FRIDAY_2_PM }], { now }).tasks).toHaveLength(1);
});

it('skips the repeat of an open task', () => {
  const task = buildTask({ title: 'send quote' });

  expect(mergeItems([quote], { tasks: [task] })).toMatchObject({
    tasks: [],
    items: [{ outcome: 'duplicate', targetId: task.id }],
  });
});

it('adds the repeat of a completed task', () => {
  expect(mergeItems([quote], { tasks: [buildTask({ done: true })] }).tasks).toHaveLength(1);
});

it('adds once a task that one call words in two ways', () => {
  expect(mergeItems([quote, { ...quote, title: 'Send a quote' }]).tasks).toHaveLength(1);
});

it('suggests a task that needs confirmation', () => {
  expect(mergeItems([{ ...quote, needsConfirmation: true }])).toMatchObject({
    tasks: [],
    items: [{ outcome: 'suggested' }],
  });
});

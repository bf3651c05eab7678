import type { Call, CallItem } from '../domain/records';
import { buildCall, buildCallItem, getInstant, TEST_NOW } from '../../testing/recordBuilders';
import { describeCallStatus } from './callStatus';

const buildItem = (values: Partial<CallItem>) => buildCallItem({ callId: 'call', ...values });

test.each<[Partial<Call>, string]>([
  [{ status: 'pending' }, 'Waiting for recording'],
  [{ status: 'uploading' }, 'Processing'],
  [{ status: 'analyzing' }, 'Processing'],
  [{ status: 'failed', failReason: 'too long' }, 'Failed, too long'],
  [{ status: 'failed', localFileUri: 'file:///call.m4a' }, 'Failed, tap to retry'],
  [{ status: 'failed', localFileUri: null }, 'Failed'],
  [{ status: 'skipped', failReason: 'no recording' }, 'Skipped, no recording'],
  [{ status: 'done' }, 'Done'],
])('labels %j as "%s"', (values, expectedLabel) => {
  expect(describeCallStatus(buildCall(values), TEST_NOW).detailedLabel).toBe(expectedLabel);
});

test('counts what a finished call added', () => {
  const call = buildCall({ items: [buildItem({ kind: 'event' }), buildItem({ kind: 'task' })] });

  expect(describeCallStatus(call, TEST_NOW).detailedLabel).toBe('1 event, 1 task added');
});

test('shows pending suggestions in place of the result', () => {
  const call = buildCall({ items: [buildItem({ outcome: 'suggested' }), buildItem({})] });

  expect(describeCallStatus(call, TEST_NOW).label).toBe('1 to confirm');
});

test('does not ask to confirm a suggestion whose time has passed', () => {
  const item = buildItem({ outcome: 'suggested', startAt: getInstant(-1, '14:00') });

  expect(describeCallStatus(buildCall({ items: [item] }), TEST_NOW).detailedLabel).toBe('Done');
});

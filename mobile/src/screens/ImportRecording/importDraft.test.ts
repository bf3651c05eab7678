import { getInstant, TEST_NOW } from '../../../testing/recordBuilders';
import { estimateCallStart } from './importDraft';

const file = { uri: 'content://call', name: 'call.m4a', sizeBytes: 1024, durationSec: 300 };

test('estimates the start as the modification time less the duration', () => {
  const modifiedAtMs = Date.parse(getInstant(-1, '15:05'));

  expect(estimateCallStart({ ...file, modifiedAtMs }, TEST_NOW)).toBe(getInstant(-1, '15:00'));
});

test.each([
  ['is missing', 0],
  ['is in the future', Date.parse(getInstant(1, '15:05'))],
])('gives no estimate when the modification time %s', (_, modifiedAtMs) => {
  expect(estimateCallStart({ ...file, modifiedAtMs }, TEST_NOW)).toBeNull();
});

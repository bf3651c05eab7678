import { buildCall } from '../../testing/recordBuilders';
import { getPauseReason, type PauseReason, type UploadConditions } from './pauseReason';
import type { Call } from './records';

const STORAGE_URI = 'file:///call.m4a';
const PICKER_URI = 'content://call.m4a';

test.each<[Partial<Call>, Partial<UploadConditions>, PauseReason | null]>([
  [{ status: 'uploading' }, {}, null],
  [{ status: 'uploading' }, { isOnline: false }, 'offline'],
  [{ status: 'uploading', attempts: 1 }, {}, 'retryScheduled'],
  [{ status: 'uploading', attempts: 1 }, { isOnline: false }, 'offline'],
  [{ status: 'uploading' }, { canReadRecordings: false, isOnline: false }, 'noStorageAccess'],
  [{ status: 'uploading', localFileUri: PICKER_URI }, { canReadRecordings: false }, null],
  [{ status: 'pending', localFileUri: null }, { canReadRecordings: false }, 'noStorageAccess'],
  [{ status: 'pending', localFileUri: null }, { isOnline: false }, null],
  [{ status: 'analyzing', attempts: 1 }, { isOnline: false }, null],
  [{ status: 'failed', attempts: 5 }, { canReadRecordings: false }, null],
])('the pause reason of %j under %j is %s', (values, conditions, expectedReason) => {
  const call = buildCall({ localFileUri: STORAGE_URI, ...values });

  const reason = getPauseReason(call, { isOnline: true, canReadRecordings: true, ...conditions });

  expect(reason).toBe(expectedReason);
});

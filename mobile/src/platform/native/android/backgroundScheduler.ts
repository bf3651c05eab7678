import { AppState } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import type { BackgroundScheduler } from '../..';
import { logError } from '../../../utils/logError';
import { NativeBackgroundWork } from '../specs/NativeBackgroundWork';

/**
 * The library runs the function once its service is in the foreground, and stops the service when
 * the function resolves. Stopping it from here could precede `startForeground`, which crashes.
 */
function startUploadService(completion: Promise<unknown>): Promise<void> {
  return BackgroundService.start(async () => void (await Promise.allSettled([completion])), {
    taskName: 'UploadRecordings',
    taskTitle: 'Analyzing your call',
    taskDesc: 'The recording is deleted from the server after analysis.',
    taskIcon: { name: 'ic_notification', type: 'drawable' },
    foregroundServiceType: ['dataSync'],
  });
}

export const backgroundScheduler: BackgroundScheduler = {
  start: () => NativeBackgroundWork.start(),
  scheduleRun: (dueAtMs, { requiresNetwork }) =>
    NativeBackgroundWork.scheduleRun(dueAtMs, requiresNetwork),
  stop: () => NativeBackgroundWork.stop(),

  keepAlive(task) {
    const completion = task();
    // Android 12 refuses a foreground service from the background, where the worker keeps the
    // process alive instead. The task does not wait for the service, so a refusal cannot block it.
    if (AppState.currentState === 'active' && !BackgroundService.isRunning()) {
      startUploadService(completion).catch((error: unknown) =>
        logError('The upload foreground service did not start', error),
      );
    }
    return completion;
  },
};

import { getBatteryGuidance } from '../../domain/batteryGuidance';
import { isPhoneCallRecording } from '../../domain/recordingFileName';
import type { ServiceContext } from '../context';
import type { SetupService, SetupStatus } from '../types';
import { type IntakeProgress, loadIntakeProgress } from './intakeProgress';
import { canReadRecordings, type RecordingScanner } from './recordingScan';

export const REPEATED_SKIP_COUNT = 3;
const RECORDING_CHECK_WINDOW_MS = 10 * 60_000;

/** `scanner` is null on iOS. */
export function createSetupService(
  context: ServiceContext,
  scanner: RecordingScanner | null,
): SetupService {
  const { platform, getSettings } = context;

  /** A file that came too late to match its call still shows that recording is on. */
  async function detectRecording(
    scans: IntakeProgress['recentScans'],
  ): Promise<SetupStatus['recording']> {
    const latestScan = scans.at(-1);
    if (!latestScan || !scanner) return 'unknown';
    if (latestScan.hasRecording) return 'on';
    if (!(await canReadRecordings(context))) return 'unknown';

    const deadlineMs = latestScan.endedAtMs + RECORDING_CHECK_WINDOW_MS;
    const hasFile = (await scanner.listFiles(latestScan.startedAtMs)).some(
      (file) =>
        isPhoneCallRecording(file.name) && file.sizeBytes > 0 && file.modifiedAtMs <= deadlineMs,
    );
    if (hasFile) return 'on';
    if (platform.clock.now().getTime() >= deadlineMs) return 'off';
    return detectRecording(scans.slice(0, -1));
  }

  return {
    async getSetupStatus() {
      const [phone, recordings, notifications, overlay, dialer, progress, settings] =
        await Promise.all([
          platform.permissions.isGranted('phone'),
          canReadRecordings(context),
          platform.permissions.isGranted('notifications'),
          platform.permissions.isGranted('overlay'),
          platform.telephony?.getDialerInfo(),
          loadIntakeProgress(platform.keyValueStore),
          getSettings(),
        ]);
      const scans = progress?.recentScans ?? [];
      const recording = await detectRecording(scans);
      // A separate recorder app can supply the files that the dialer hides.
      const hasOtherSource = recording === 'on' || settings.recordingDirectory !== null;

      return {
        permissions: { phone, recordings, notifications, overlay },
        recording,
        hasRepeatedSkips:
          scans.length === REPEATED_SKIP_COUNT && scans.every((scan) => !scan.hasRecording),
        dialerHidesRecordings: Boolean(dialer?.hidesRecordings) && !hasOtherSource,
        batteryGuidance: dialer ? getBatteryGuidance(dialer.manufacturer) : null,
      };
    },
  };
}

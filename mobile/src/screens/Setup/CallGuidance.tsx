import { InfoCard } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { usePlatform } from '../../hooks/usePlatform';
import type { Telephony } from '../../platform';
import type { SetupStatus } from '../../services/types';

interface RecordingCardProps {
  status: SetupStatus;
  /** Omitted during the first setup, when the import screen does not exist yet. */
  onImport?(): void;
}

function RecordingCard({ status, onImport }: RecordingCardProps) {
  const { links } = usePlatform();
  const dialer = useAction(() => links.openDialer());
  const openDialer = {
    label: 'Open Phone app',
    icon: 'phone-outline',
    onPress: dialer.run,
  } as const;

  if (status.recording === 'on' && !status.hasRepeatedSkips) {
    return (
      <InfoCard
        icon="microphone-outline"
        tone="success"
        title="Call recording is on"
        paragraphs={['Ringnote has found your phone’s call recordings.']}
      />
    );
  }
  if (status.dialerHidesRecordings) {
    return (
      <InfoCard
        icon="folder-lock-outline"
        tone="warning"
        title="Your Phone app hides its recordings"
        paragraphs={[
          'No other app can read them, so calls can’t be analyzed automatically.',
          'After a call, share its recording from the Phone app to your files. Then choose “Import a recording” in Calls.',
        ]}
        action={
          onImport && { label: 'Import a recording', icon: 'file-music-outline', onPress: onImport }
        }
      />
    );
  }
  if (status.recording === 'off' || status.hasRepeatedSkips) {
    return (
      <InfoCard
        icon="microphone-off"
        tone="warning"
        title="Call recording seems to be off"
        paragraphs={[
          'No recording appeared after your last call. Switch on automatic call recording in your Phone app’s settings.',
          'If it is already on, choose the recordings folder in Ringnote’s Settings.',
        ]}
        action={openDialer}
      />
    );
  }
  return (
    <InfoCard
      icon="microphone-outline"
      title="Turn on call recording"
      paragraphs={[
        'Switch on automatic call recording in your Phone app’s settings. We’ll check it after your next call.',
      ]}
    />
  );
}

interface CallGuidanceProps extends RecordingCardProps {
  telephony: Telephony;
}

export function CallGuidance({ telephony, status, onImport }: CallGuidanceProps) {
  const batterySettings = useAction(() => telephony.openBatterySettings());
  return (
    <>
      <RecordingCard status={status} onImport={onImport} />
      <InfoCard
        icon="shield-check-outline"
        tone="success"
        title="Privacy and consent"
        paragraphs={[
          'Audio goes to our server for analysis and is deleted there straight after.',
          'Recording a call may need the other person’s consent. Check the rules where you both are.',
        ]}
      />
      {status.batteryGuidance && (
        <InfoCard
          icon="battery-heart-outline"
          title="Keep Ringnote running"
          paragraphs={[status.batteryGuidance]}
          action={{ label: 'Open battery settings', onPress: batterySettings.run }}
        />
      )}
    </>
  );
}

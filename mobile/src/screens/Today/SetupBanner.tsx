import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components/ui';
import { useSetupStatus } from '../../hooks/useSetupStatus';
import { formatCount } from '../../domain/formatCount';
import { permissionDescriptions } from '../Setup/permissionDescriptions';

export function SetupBanner() {
  const navigation = useNavigation();
  const status = useSetupStatus().data;
  if (!status) return null;

  const openSetup = () => navigation.navigate('Setup');
  const { missingPermissions } = status;
  const [firstMissing] = missingPermissions;

  if (firstMissing) {
    const { icon, title } = permissionDescriptions[firstMissing];
    const isAnalysisPaused = missingPermissions.some(
      (name) => name === 'phone' || name === 'recordings',
    );
    return (
      <Banner
        tone="warning"
        icon={icon}
        title={`Finish setup: ${formatCount(missingPermissions.length, 'step')} left`}
        message={isAnalysisPaused ? 'Call analysis is paused' : title}
        onPress={openSetup}
      />
    );
  }
  if (status.recording !== 'off' && !status.hasRepeatedSkips) return null;
  return (
    <Banner
      tone="warning"
      icon="microphone-off"
      title="No recording found"
      message={status.dialerHidesRecordings ? 'Your Phone app hides them' : 'Check call recording'}
      onPress={openSetup}
    />
  );
}

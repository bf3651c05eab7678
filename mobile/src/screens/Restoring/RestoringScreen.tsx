import { View } from 'react-native';
import { formatCount } from '../../domain/formatCount';
import { Badge, Button, EmptyState, PlainScreen } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSyncStatus';

function RestoreProgress() {
  const session = useSession();
  const restoredCount = session.status === 'restoring' ? session.restoredCount : 0;
  const label = restoredCount > 0 ? `${formatCount(restoredCount, 'item')} restored` : 'Connecting';
  return (
    <EmptyState
      icon="cloud-download-outline"
      satelliteIcons={['calendar', 'format-list-checks']}
      title="Welcome back"
      message="We’re restoring your appointments, tasks and call summaries."
    >
      <View accessible role="progressbar" aria-label={label}>
        <Badge isBusy tone="primary" label={label} />
      </View>
    </EmptyState>
  );
}

export function RestoringScreen() {
  const services = useServices();
  const { isOnline, isSyncing, errorMessage } = useSyncStatus();
  const signOut = useAction(services.account.signOut);
  const pauseMessage = isOnline
    ? errorMessage
    : 'You’re offline. We’ll carry on as soon as you’re connected.';

  return (
    <PlainScreen>
      {pauseMessage && !isSyncing ? (
        <EmptyState
          icon={isOnline ? 'cloud-alert-outline' : 'cloud-off-outline'}
          title="Restoring is paused"
          message={pauseMessage}
          action={
            isOnline
              ? { label: 'Try again', icon: 'refresh', onPress: services.runBackgroundSync }
              : undefined
          }
        >
          <Button label="Sign out" variant="text" size="compact" onPress={signOut.run} />
        </EmptyState>
      ) : (
        <RestoreProgress />
      )}
    </PlainScreen>
  );
}

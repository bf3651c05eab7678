import { useServices } from '../../hooks/useServices';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { Banner } from './Banner';

export function SyncBanner() {
  const { sync } = useServices();
  const { isOnline, errorMessage } = useSyncStatus();

  if (!isOnline) {
    return (
      <Banner
        tone="info"
        icon="cloud-off-outline"
        title="You’re offline"
        message="Changes will sync later."
      />
    );
  }
  if (!errorMessage) return null;
  return (
    <Banner
      tone="error"
      icon="sync-alert"
      title="Couldn’t sync"
      message={errorMessage}
      actionIcon="refresh"
      aria-label={`Couldn’t sync. ${errorMessage} Retry`}
      onPress={sync.syncNow}
    />
  );
}

import type { UploadConditions } from '../domain/pauseReason';
import { useSetupStatus } from './useSetupStatus';
import { useSyncStatus } from './useSyncStatus';

/** Assumes access to recordings until the permission has been read. */
export function useUploadConditions(): UploadConditions {
  const { isOnline } = useSyncStatus();
  const { data: setupStatus } = useSetupStatus();
  return { isOnline, canReadRecordings: setupStatus?.permissions.recordings ?? true };
}

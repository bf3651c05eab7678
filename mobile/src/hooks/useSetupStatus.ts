import { useEffect, useEffectEvent } from 'react';
import type { PermissionName } from '../platform';
import type { SetupStatus } from '../services/types';
import { useNow } from './useNow';
import { usePlatform } from './usePlatform';
import { useQuery, type Query } from './useQuery';

export interface SetupProgress extends SetupStatus {
  /** The permissions that this platform uses, in the checklist's order. */
  requiredPermissions: PermissionName[];
  missingPermissions: PermissionName[];
}

/** Reloads when the app returns to the foreground, as it does from the system's settings. */
export function useSetupStatus(): Query<SetupProgress> {
  const { lifecycle, telephony } = usePlatform();
  const query = useQuery({
    // The recording check has a deadline, so its result depends on the time.
    key: ['setupStatus', useNow().getTime()],
    // A scan's result is stored after its calls, and before the sync that follows it.
    topics: ['calls', 'settings', 'sync'],
    async load({ setup }) {
      const status = await setup.getSetupStatus();
      const requiredPermissions: PermissionName[] = telephony
        ? ['phone', 'recordings', 'notifications', 'overlay']
        : ['notifications'];
      const missingPermissions = requiredPermissions.filter((name) => !status.permissions[name]);
      return { ...status, requiredPermissions, missingPermissions };
    },
  });

  const reloadStatus = useEffectEvent(query.retry);
  useEffect(() => lifecycle.onForeground(() => reloadStatus()), [lifecycle]);
  return query;
}

import { useEffect, useState } from 'react';
import type { StackStatus } from '../../stack/controlServer';
import { fetchStackStatus } from '../device/controlApi';

const pollIntervalMs = 1000;

/** Returns null while the development servers are unreachable. */
export function useStackStatus() {
  const [status, setStatus] = useState<StackStatus | null>(null);

  useEffect(() => {
    const refreshStatus = () => fetchStackStatus().then(setStatus, () => setStatus(null));
    void refreshStatus();
    const timer = setInterval(refreshStatus, pollIntervalMs);
    return () => clearInterval(timer);
  }, []);

  return status;
}

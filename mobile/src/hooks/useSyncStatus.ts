import { useStore } from 'zustand';
import type { SyncStatus } from '../services/types';
import { useAppContext } from './useAppContext';

export function useSyncStatus(): SyncStatus {
  return useStore(useAppContext().stores.syncStatus);
}

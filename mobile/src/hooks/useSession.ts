import { useStore } from 'zustand';
import type { Session } from '../services/types';
import { useAppContext } from './useAppContext';

export function useSession(): Session {
  return useStore(useAppContext().stores.session);
}

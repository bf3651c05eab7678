import { useStore } from 'zustand';
import type { Settings } from '../services/types';
import { useAppContext } from './useAppContext';

export function useSettings(): Settings {
  return useStore(useAppContext().stores.settings);
}

import { createContext, useContext } from 'react';
import type { Platform } from '../platform';
import type { Services } from '../services/types';
import type { Stores } from '../store/createStores';

export interface AppContextValue {
  platform: Platform;
  services: Services;
  stores: Stores;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) throw new Error('useAppContext requires an AppContext provider above it');
  return value;
}

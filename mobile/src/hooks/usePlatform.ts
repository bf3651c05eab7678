import type { Platform } from '../platform';
import { useAppContext } from './useAppContext';

export function usePlatform(): Platform {
  return useAppContext().platform;
}

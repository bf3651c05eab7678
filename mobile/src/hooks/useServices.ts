import type { Services } from '../services/types';
import { useAppContext } from './useAppContext';

export function useServices(): Services {
  return useAppContext().services;
}

import { useStore } from 'zustand';
import type { LocaleSettings } from '../platform';
import { useAppContext } from './useAppContext';

export function useLocale(): LocaleSettings {
  return useStore(useAppContext().stores.locale);
}

import { useStore } from 'zustand';
import { useAppContext } from './useAppContext';

/** The current time, updated at each full minute and when the app returns to the foreground. */
export function useNow(): Date {
  return useStore(useAppContext().stores.clock, ({ now }) => now);
}

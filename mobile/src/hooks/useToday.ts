import { startOfDay } from 'date-fns';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAppContext } from './useAppContext';

/** The start of the current day. Its identity changes only at midnight. */
export function useToday(): Date {
  const todayMs = useStore(useAppContext().stores.clock, ({ now }) => startOfDay(now).getTime());
  return useMemo(() => new Date(todayMs), [todayMs]);
}

import { useEffect, useReducer } from 'react';
import { useStore } from 'zustand';
import type { SimulatedPhone } from '../../simulator/createSimulatedPhone';

const tickIntervalMs = 1000;

/** Returns the phone's state and time, and renders again when either changes. */
export function usePhone(phone: SimulatedPhone) {
  const state = useStore(phone.store);
  const [, renderAgain] = useReducer((tickCount: number) => tickCount + 1, 0);

  useEffect(() => {
    const timer = setInterval(renderAgain, tickIntervalMs);
    return () => clearInterval(timer);
  }, []);

  return { state, now: phone.platform.clock.now() };
}

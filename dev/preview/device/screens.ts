import { createStore } from 'zustand/vanilla';
import type { SimulatedCall } from '../../simulator/calls';

export interface Prompt {
  title: string;
  message?: string;
  choices: { label: string; value: string }[];
  /** Also offers a file from this computer. */
  acceptsFile?: boolean;
  /** Null cancels the prompt. */
  respond(answer: string | File | null): void;
}

/** What the phone's display shows besides the app. */
export interface Screens {
  isAppOpen: boolean;
  ringingCall: SimulatedCall | null;
  prompt: Prompt | null;
}

export type ScreenStore = ReturnType<typeof createScreenStore>;

export function createScreenStore() {
  return createStore<Screens>(() => ({ isAppOpen: true, ringingCall: null, prompt: null }));
}

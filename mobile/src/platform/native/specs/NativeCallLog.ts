import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface NativeCallLogEntry {
  rowId: string;
  number: string;
  cachedName: string | null;
  type: 'incoming' | 'outgoing' | 'missed';
  startedAtMs: number;
  durationSec: number;
}

export interface Spec extends TurboModule {
  listEntriesSince(startedAtMs: number): Promise<NativeCallLogEntry[]>;
  listHangUpTimes(): Promise<number[]>;
  isCallActive(): Promise<boolean>;
}

export const NativeCallLog = TurboModuleRegistry.getEnforcing<Spec>('RingnoteCallLog');

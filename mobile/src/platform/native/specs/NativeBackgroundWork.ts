import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  start(): Promise<void>;
  scheduleRun(dueAtMs: number, requiresNetwork: boolean): Promise<void>;
  stop(): Promise<void>;
}

export const NativeBackgroundWork =
  TurboModuleRegistry.getEnforcing<Spec>('RingnoteBackgroundWork');

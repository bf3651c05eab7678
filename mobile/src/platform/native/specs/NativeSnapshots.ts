import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** Each `json` is a serialized type from domain/snapshots.ts. */
export interface Spec extends TurboModule {
  /** `json` is an array of `CallerSnapshot`. */
  saveCallerSnapshots(json: string): Promise<void>;
  saveOverlayPreferences(json: string): Promise<void>;
  clearCallerSnapshots(): Promise<void>;
  saveWidgetSnapshot(json: string): Promise<void>;
  clearWidgetSnapshot(): Promise<void>;
}

export const NativeSnapshots = TurboModuleRegistry.getEnforcing<Spec>('RingnoteSnapshots');

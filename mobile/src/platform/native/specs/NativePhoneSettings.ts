import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** The region in which the caller overlay also reads national numbers. */
  getPhoneRegion(): string;
  getDefaultDialerPackage(): Promise<string | null>;
  canDrawOverlays(): Promise<boolean>;
  openOverlaySettings(): Promise<void>;
}

export const NativePhoneSettings = TurboModuleRegistry.getEnforcing<Spec>('RingnotePhoneSettings');

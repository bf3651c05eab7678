import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface NativeDocument {
  uri: string;
  name: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

/** Reads the `content://` URIs of the Storage Access Framework. */
export interface Spec extends TurboModule {
  /** Includes direct subdirectories. Is empty when the directory or its grant no longer exists. */
  listDocuments(treeUri: string, modifiedSinceMs: number): Promise<NativeDocument[]>;
  getDocument(uri: string): Promise<NativeDocument | null>;
  getDirectoryName(treeUri: string): Promise<string | null>;
  getDurationMs(uri: string): Promise<number | null>;
}

export const NativeDocuments = TurboModuleRegistry.getEnforcing<Spec>('RingnoteDocuments');

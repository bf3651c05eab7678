import { useEffect } from 'react';
import { createStore } from 'zustand/vanilla';
import type {
  DateTimePickerProps,
  PermissionName,
  RecordingDirectory,
} from '../../mobile/src/platform';
import type { Audio } from './phoneState';

/** The user's answers to the system's own screens. Tests and the preview replace them. */
export interface SystemPrompts {
  /** Resolves to whether the permission is granted afterwards. */
  requestPermission(name: PermissionName): Promise<boolean>;
  pickFile(): Promise<{ audio: Audio; durationSec: number | null } | null>;
  pickDirectory(): Promise<RecordingDirectory | null>;
  openDialer(phoneNumber?: string): Promise<void>;
  openBatterySettings(): Promise<void>;
}

export const defaultPrompts: SystemPrompts = {
  requestPermission: async () => true,
  pickFile: async () => null,
  pickDirectory: async () => ({ uri: 'content://directories/Calls', name: 'Calls' }),
  openDialer: async () => {},
  openBatterySettings: async () => {},
};

/** The picker renders nothing: `openPicker` holds its props for as long as it is mounted. */
export function createDateTimePicker() {
  const openPicker = createStore<DateTimePickerProps | null>(() => null);

  function DateTimePicker(props: DateTimePickerProps) {
    useEffect(() => {
      openPicker.setState(props, true);
      return () => openPicker.setState(null, true);
    }, [props]);
    return null;
  }

  return { DateTimePicker, openPicker };
}

import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Instant } from '../domain/records';
import type { RecordingImport } from '../services/types';

export type TabParamList = {
  Today: undefined;
  Calendar: undefined;
  Tasks: undefined;
  Calls: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  CodeEntry: { email: string };
  Restoring: undefined;
  InitialSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Without `eventId`, creates an event on `day`. */
  EventEditor: { eventId?: string; day?: Instant; contactId?: string } | undefined;
  TaskEditor: { taskId?: string; contactId?: string } | undefined;
  CallDetail: { callId: string };
  ContactHistory: { contactId: string };
  /** With parameters, adds a recording to the stored call that they describe. */
  ImportRecording: Required<Omit<RecordingImport, 'file'>> | undefined;
  Setup: undefined;
  ExcludedNumbers: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

// React Navigation types `useNavigation` through this global interface.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}

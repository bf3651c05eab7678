import type { Clock, RecordingFile, Recordings } from '../../mobile/src/platform';
import type { Audio, PhoneStore, StoredRecording } from './phoneState';
import type { SystemPrompts } from './systemPrompts';

export interface NewRecording {
  name: string;
  audio?: Audio;
  modifiedAtMs?: number;
  directoryUri?: string;
}

export const vendorDirectoryUri = 'file:///storage/emulated/0/Recordings/Call';
const pickedFilesUri = 'content://picked-files';

/** Returns bytes that only the stub server can analyze, which reads the name alone. */
export function createPlaceholderAudio(fileName = 'call.m4a'): Audio {
  return { fileName, bytes: new Uint8Array(1024) };
}

function describeFile({ uri, name, sizeBytes, modifiedAtMs }: StoredRecording): RecordingFile {
  return { uri, name, sizeBytes, modifiedAtMs };
}

export function createRecordingStorage(store: PhoneStore, clock: Clock, prompts: SystemPrompts) {
  const findRecording = (uri: string) =>
    store.getState().recordings.find((recording) => recording.uri === uri);

  function removeRecording(uri: string) {
    store.setState((state) => ({
      recordings: state.recordings.filter((recording) => recording.uri !== uri),
    }));
  }

  /** Replaces a file of the same name in the same directory. */
  function addRecording({
    name,
    audio = createPlaceholderAudio(),
    modifiedAtMs = clock.now().getTime(),
    directoryUri = vendorDirectoryUri,
  }: NewRecording): RecordingFile {
    const uri = `${directoryUri}/${encodeURIComponent(name)}`;
    const file = { uri, name, sizeBytes: audio.bytes.length, modifiedAtMs };
    removeRecording(uri);
    store.setState((state) => ({
      recordings: [...state.recordings, { ...file, directoryUri, audio }],
    }));
    return file;
  }

  const recordings: Recordings = {
    async listFiles(directoryUri, modifiedSinceMs) {
      const state = store.getState();
      const isHidden = !state.permissions.recordings || state.dialer.hidesRecordings;
      if (directoryUri === null && isHidden) return [];
      return state.recordings
        .filter((recording) => recording.directoryUri === (directoryUri ?? vendorDirectoryUri))
        .filter((recording) => recording.modifiedAtMs >= modifiedSinceMs)
        .map(describeFile);
    },
    async getFile(uri) {
      const recording = findRecording(uri);
      return recording ? describeFile(recording) : null;
    },
    pickDirectory: () => prompts.pickDirectory(),
    async pickFile() {
      const picked = await prompts.pickFile();
      if (!picked) return null;
      const { audio, durationSec } = picked;
      const file = addRecording({ name: audio.fileName, audio, directoryUri: pickedFilesUri });
      return { ...file, durationSec };
    },
    async createUploadBody(uri) {
      const recording = findRecording(uri);
      if (!recording) throw new Error(`No recording exists at ${uri}`);
      const body = new FormData();
      body.append('audio', new Blob([recording.audio.bytes]), recording.audio.fileName);
      return body;
    },
  };

  return { recordings, addRecording, removeRecording };
}

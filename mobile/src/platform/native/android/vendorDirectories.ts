import {
  exists,
  ExternalStorageDirectoryPath,
  readDir,
  type ReadDirItem,
  stat,
} from 'react-native-fs';
import type { RecordingFile } from '../..';

const FILE_SCHEME = 'file://';

/** Relative to shared storage, which ignores case: a second spelling would list its files twice. */
const VENDOR_DIRECTORIES = [
  'Recordings/Call', // Samsung
  'Call', // Samsung, before Android 12
  'Recordings/sound_recorder/call_rec', // Xiaomi HyperOS
  'MIUI/sound_recorder/call_rec', // Xiaomi MIUI
  'Music/Recordings/Call Recordings', // Oppo, Realme, OnePlus
  'Recordings/Call Recordings', // Oppo, Realme, OnePlus, LineageOS
  'Record/PhoneRecord', // OnePlus OxygenOS
  'Recordings/Record/Call', // Vivo
  'Sounds/CallRecord', // Huawei
  'VoiceRecorder/my_sounds/call_rec', // LG
  'Music/PhoneRecord', // Tecno, Infinix and itel, with a subdirectory per number
  'Recordings/CallRecordings', // GrapheneOS
  'Music/Call Recordings', // LineageOS
  'Recordings/Calls', // Recorder apps
  'Documents/CubeCallRecorder/All',
  'CubeCallRecorder/All',
];

/** Contact names put `#`, `?` and `%` in paths, where a URI parser would misread them. */
function toFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function isFileUri(uri: string): boolean {
  return uri.startsWith(FILE_SCHEME);
}

async function listDirectory(relativePath: string): Promise<ReadDirItem[]> {
  const path = `${ExternalStorageDirectoryPath}/${relativePath}`;
  if (!(await exists(path))) return [];
  const items = await readDir(path);
  const subdirectories = items.filter((item) => item.isDirectory());
  const nestedItems = await Promise.all(subdirectories.map((item) => readDir(item.path)));
  return [...items, ...nestedItems.flat()].filter((item) => item.isFile());
}

export async function listVendorFiles(modifiedSinceMs: number): Promise<RecordingFile[]> {
  const items = (await Promise.all(VENDOR_DIRECTORIES.map(listDirectory))).flat();
  return items
    .filter(({ mtime }) => Number(mtime) >= modifiedSinceMs)
    .map(({ path, name, size, mtime }) => ({
      uri: toFileUri(path),
      name,
      sizeBytes: size,
      modifiedAtMs: Number(mtime),
    }));
}

export async function getVendorFile(uri: string): Promise<RecordingFile | null> {
  const path = decodeURIComponent(uri.slice(FILE_SCHEME.length));
  if (!(await exists(path))) return null;
  const { size, mtime } = await stat(path);
  const name = path.slice(path.lastIndexOf('/') + 1);
  return { uri, name, sizeBytes: size, modifiedAtMs: Number(mtime) };
}

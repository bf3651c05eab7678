import {
  errorCodes,
  isErrorWithCode,
  pick,
  pickDirectory,
  types,
} from '@react-native-documents/picker';
import type { Recordings } from '../..';
import { UserFacingError } from '../../../domain/userFacingError';
import { NativeDocuments } from '../specs/NativeDocuments';
import { getVendorFile, isFileUri, listVendorFiles } from './vendorDirectories';

/** Android labels some dialers' audio-only .3gp and .mp4 files as video. */
const PICKED_FILE_TYPES = [types.audio, 'video/3gpp', 'video/mp4'];

function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
  throw error;
}

export const recordings: Recordings = {
  listFiles: (directoryUri, modifiedSinceMs) =>
    directoryUri === null
      ? listVendorFiles(modifiedSinceMs)
      : NativeDocuments.listDocuments(directoryUri, modifiedSinceMs),

  getFile: (uri) => (isFileUri(uri) ? getVendorFile(uri) : NativeDocuments.getDocument(uri)),

  async pickDirectory() {
    const picked = await pickDirectory({ requestLongTermAccess: true }).catch(ignoreCancellation);
    if (!picked) return null;
    const name = await NativeDocuments.getDirectoryName(picked.uri);
    if (picked.bookmarkStatus === 'error' || name === null) {
      throw new UserFacingError('Ringnote can’t keep access to that folder. Choose another one.');
    }
    return { uri: picked.uri, name };
  },

  async pickFile() {
    const selection = await pick({
      mode: 'open',
      requestLongTermAccess: true,
      type: PICKED_FILE_TYPES,
    }).catch(ignoreCancellation);
    if (!selection) return null;
    const [picked] = selection;
    const file = await NativeDocuments.getDocument(picked.uri);
    if (picked.bookmarkStatus === 'error' || !file) {
      throw new UserFacingError('Ringnote can’t read that file. Save it to this phone first.');
    }
    const durationMs = await NativeDocuments.getDurationMs(file.uri);
    return { ...file, durationSec: durationMs === null ? null : Math.round(durationMs / 1000) };
  },

  async createUploadBody(uri) {
    const body = new FormData();
    // The file's own name holds the caller's name or number. The server detects the format.
    body.append('audio', { uri, name: 'recording', type: 'application/octet-stream' });
    return body;
  },
};

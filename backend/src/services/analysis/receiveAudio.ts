import { open } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { finished, type Writable } from 'node:stream';

import { Busboy } from '@fastify/busboy';

import { ApiError } from '../../errors.js';
import { MAX_AUDIO_BYTES } from '../../limits.js';

const MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024;

/** Streams the request's one file part, `audio`, to `audioPath`. */
export async function receiveAudio(
  request: IncomingMessage,
  audioPath: string,
  signal: AbortSignal,
): Promise<void> {
  if (Number(request.headers['content-length']) > MAX_AUDIO_BYTES + MAX_MULTIPART_OVERHEAD_BYTES) {
    throw new ApiError('too_long');
  }
  const output = (await open(audioPath, 'wx', 0o600)).createWriteStream();
  try {
    await pipeAudioPart(request, output, signal);
  } finally {
    output.destroy();
    // Discards the rest of a refused body, because many clients read no response until it is sent.
    request.unpipe().resume();
  }
}

function pipeAudioPart(request: IncomingMessage, output: Writable, signal: AbortSignal) {
  return new Promise<void>((resolve, reject) => {
    signal.throwIfAborted();
    const parser = createMultipartParser(request);
    const rejectUpload = () => reject(new ApiError('invalid_upload'));
    let hasAudio = false;

    parser.on('file', (fieldName, file) => {
      file.on('error', rejectUpload);
      if (fieldName !== 'audio') return rejectUpload();
      hasAudio = true;
      file.on('limit', () => reject(new ApiError('too_long')));
      // `output` ends with the whole body, so a later part can still invalidate the upload.
      file.pipe(output, { end: false });
    });
    parser.on('filesLimit', rejectUpload);
    parser.on('error', rejectUpload);
    parser.on('finish', () => (hasAudio ? output.end() : rejectUpload()));

    output.on('finish', resolve);
    output.on('error', (cause) => reject(new ApiError('analysis_unavailable', { cause })));
    signal.addEventListener('abort', () => reject(signal.reason));
    finished(request, (error) => error && reject(new ApiError('upload_interrupted')));
    request.pipe(parser);
  });
}

function createMultipartParser({ headers }: IncomingMessage) {
  try {
    return new Busboy({
      headers: { 'content-type': headers['content-type'] ?? '' },
      limits: { files: 1, fields: 0, fileSize: MAX_AUDIO_BYTES },
    });
  } catch {
    throw new ApiError('invalid_upload');
  }
}

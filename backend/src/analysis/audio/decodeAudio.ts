import { stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { execa, type Result } from 'execa';
import { MAX_CALL_DURATION_SEC } from '../../limits.js';
import { InvalidAudioError, TranscriberUnavailableError } from '../transcription/transcriber.js';

export const SAMPLE_RATE = 16_000;
export const BYTES_PER_SAMPLE = 2;
export const WAV_HEADER_BYTES = 44;

/** Recorders start before the call connects, so a 60-minute call has a slightly longer file. */
const DURATION_TOLERANCE_SEC = 5;
const DURATION_LIMIT_SEC = MAX_CALL_DURATION_SEC + DURATION_TOLERANCE_SEC;
const FFMPEG_TIMEOUT_MS = 5 * 60_000;
const MAX_LOG_BYTES = 4_000_000;
/** ffmpeg's exit status after it has handled SIGINT or SIGTERM. */
const INTERRUPTED_EXIT_CODE = 255;

/**
 * Only self-contained containers are allowed. Playlist demuxers (hls, concat, dash) would open the
 * files and URLs that an upload names.
 */
const DEMUXERS = ['aac', 'amr', 'caf', 'flac', 'matroska', 'mov', 'mp3', 'ogg', 'wav'];
const INPUT_OPTIONS = ['-protocol_whitelist', 'file', '-format_whitelist', DEMUXERS.join(',')];

/**
 * Decodes the first audio stream of `inputPath` to a 16 kHz, 16-bit mono WAV file at `wavPath`, and
 * returns its duration in seconds.
 * The input must be a file: an MP4 with its index at the end cannot be decoded from a pipe.
 */
export async function decodeAudio(
  inputPath: string,
  wavPath: string,
  signal?: AbortSignal,
): Promise<number> {
  const input = [...INPUT_OPTIONS, '-i', `file:${resolve(inputPath)}`];
  assertDurationWithinLimit(await readDeclaredDuration(input, signal));

  await runDecoder(
    'ffmpeg',
    [
      ...['-loglevel', 'error', '-nostdin', '-y', ...input, '-map', '0:a:0', '-ac', '1'],
      // async=1 fills gaps between timestamps; ffmpeg would otherwise drop AMR's silence frames.
      ...['-af', `aresample=${SAMPLE_RATE}:async=1:first_pts=0`],
      // Bounds the output when the container understates its duration.
      ...['-t', String(DURATION_LIMIT_SEC + 1)],
      // Without metadata, the header has exactly WAV_HEADER_BYTES bytes.
      ...['-map_metadata', '-1', '-bitexact', '-f', 'wav', wavPath],
    ],
    signal,
  );

  const { size } = await stat(wavPath);
  const durationSec = (size - WAV_HEADER_BYTES) / BYTES_PER_SAMPLE / SAMPLE_RATE;
  if (durationSec <= 0) throw new InvalidAudioError('undecodable', 'The audio has no samples');
  assertDurationWithinLimit(durationSec);
  return durationSec;
}

/** Returns 0 when the container has no reliable duration. */
async function readDeclaredDuration(input: string[], signal?: AbortSignal): Promise<number> {
  const { stdout, stderr } = await runDecoder(
    'ffprobe',
    ['-loglevel', 'warning', ...input, '-show_entries', 'format=duration', '-of', 'csv=p=0'],
    signal,
  );
  // An estimate from the first frames can be many times too long for variable-bitrate audio.
  if (stderr.includes('Estimating duration from bitrate')) return 0;
  return Number.parseFloat(stdout) || 0;
}

function assertDurationWithinLimit(durationSec: number): void {
  if (durationSec > DURATION_LIMIT_SEC) {
    throw new InvalidAudioError('too_long', `The audio is longer than ${MAX_CALL_DURATION_SEC} s`);
  }
}

async function runDecoder(program: 'ffmpeg' | 'ffprobe', args: string[], signal?: AbortSignal) {
  signal?.throwIfAborted();
  const result = await execa(program, args, {
    cancelSignal: signal,
    timeout: FFMPEG_TIMEOUT_MS,
    killSignal: 'SIGKILL',
    maxBuffer: MAX_LOG_BYTES,
    reject: false,
  });
  signal?.throwIfAborted();

  // ffmpeg's log is left out of the messages, because it can quote the recording's metadata.
  const serverFault = findServerFault(result);
  if (serverFault) throw new TranscriberUnavailableError(`${program} failed: ${serverFault}`);
  if (result.failed)
    throw new InvalidAudioError('undecodable', `${program} could not read the file`);
  return result;
}

/** Returns the cause of a failure that the input file is not responsible for. */
function findServerFault(result: Result): string | undefined {
  if (result.isMaxBuffer) return undefined;
  if (result.exitCode === INTERRUPTED_EXIT_CODE) return 'interrupted';
  // ffmpeg can exit with status 0 after a failed write.
  if (String(result.stderr).includes('No space left on device')) return 'ENOSPC';
  return result.code ?? result.signal;
}

import { existsSync } from 'node:fs';
import { readFile, rename, stat, truncate, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { dirname, join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createTemporaryDirectory, generateAudio } from '../../testing/audioFiles.js';
import { listenOnLoopback } from '../../testing/listenOnLoopback.js';
import { TranscriberUnavailableError } from '../transcription/transcriber.js';
import { decodeAudio, WAV_HEADER_BYTES } from './decodeAudio.js';

const TONE = 'sine=duration=3:sample_rate=8000';

async function createOutputPath() {
  return join(await createTemporaryDirectory(), 'decoded.wav');
}

async function decodeFile(inputPath: string, signal?: AbortSignal) {
  return decodeAudio(inputPath, await createOutputPath(), signal);
}

async function writeInputFile(fileName: string, content: string | Buffer) {
  const path = join(await createTemporaryDirectory(), fileName);
  await writeFile(path, content);
  return path;
}

describe('formats', () => {
  it.each(['m4a', 'aac', 'mp3', 'ogg', 'opus', 'flac', 'wav', 'webm'])(
    'decodes an .%s file to its full duration',
    async (extension) => {
      const path = await generateAudio(TONE, `call.${extension}`);

      expect(await decodeFile(path)).toBeCloseTo(3, 0);
    },
  );

  it('detects the format of a file without an extension', async () => {
    const path = await generateAudio(TONE, 'call.m4a');
    await rename(path, join(dirname(path), 'upload'));

    expect(await decodeFile(join(dirname(path), 'upload'))).toBeCloseTo(3, 0);
  });

  it('keeps the duration of the silence frames in an AMR file', async () => {
    const speechFrames = Buffer.concat(Array(50).fill(Buffer.from([0x3c, ...Buffer.alloc(31)])));
    const silenceFrames = Buffer.alloc(50, 0x7c);
    const content = [Buffer.from('#!AMR\n'), speechFrames, silenceFrames, speechFrames];

    const durationSec = await decodeFile(await writeInputFile('call.amr', Buffer.concat(content)));

    expect(durationSec).toBeCloseTo(3, 0);
  });

  it('writes a fixed-size header when the input has metadata', async () => {
    const path = await generateAudio(TONE, 'call.mp3', ['-metadata', 'title=Call with Dana']);
    const outputPath = await createOutputPath();

    await decodeAudio(path, outputPath);

    expect((await readFile(outputPath)).indexOf('data')).toBe(WAV_HEADER_BYTES - 8);
  });

  it('decodes the intact part of a truncated MP3', async () => {
    const path = await generateAudio('sine=duration=6', 'call.mp3');
    await truncate(path, Math.floor((await stat(path)).size / 2));

    expect(await decodeFile(path)).toBeCloseTo(3, 0);
  });
});

describe('invalid input', () => {
  const undecodable = { name: 'InvalidAudioError', reason: 'undecodable' };

  it.each([
    ['an empty file', ''],
    ['a text file', 'These are my notes, not a recording.'],
  ])('rejects %s', async (_, content) => {
    const path = await writeInputFile('call.m4a', content);

    await expect(decodeFile(path)).rejects.toMatchObject(undecodable);
  });

  it('rejects an MP4 that was cut before its index', async () => {
    const path = await generateAudio(TONE, 'call.m4a');
    await truncate(path, 2000);

    await expect(decodeFile(path)).rejects.toMatchObject(undecodable);
  });

  it('rejects a WAV file without samples', async () => {
    const path = await generateAudio(TONE, 'call.wav', ['-t', '0']);

    await expect(decodeFile(path)).rejects.toMatchObject(undecodable);
  });

  it('rejects a video without an audio stream', async () => {
    const path = await generateAudio('color=duration=1', 'video.mp4', ['-c:v', 'mpeg4']);

    await expect(decodeFile(path)).rejects.toMatchObject(undecodable);
  });

  it('does not read the file that a playlist names', async () => {
    const playlistPath = join(dirname(await generateAudio(TONE, 'other.wav')), 'upload');
    await writeFile(playlistPath, 'ffconcat version 1.0\nfile other.wav\n');

    await expect(decodeFile(playlistPath)).rejects.toMatchObject(undecodable);
  });

  it('does not connect to the URL that a playlist names', async () => {
    const onConnection = vi.fn();
    const server = createServer((_, response) => response.end()).on('connection', onConnection);
    onTestFinished(() => void server.close());
    const url = `http://127.0.0.1:${await listenOnLoopback(server)}/call.aac`;
    const playlist = `#EXTM3U\n#EXT-X-TARGETDURATION:3\n#EXTINF:3,\n${url}\n#EXT-X-ENDLIST\n`;

    const decoding = decodeFile(await writeInputFile('call.m3u8', playlist));

    await expect(decoding).rejects.toMatchObject(undecodable);
    expect(onConnection).not.toHaveBeenCalled();
  });
});

describe('duration limit', () => {
  const generateSilence = (minutes: number, options: string[] = []) =>
    generateAudio(`anullsrc=r=1000:cl=mono:d=${minutes * 60}`, 'call.flac', options);

  it('accepts 60 minutes', async () => {
    expect(await decodeFile(await generateSilence(60))).toBeCloseTo(3600, 0);
  });

  it('rejects a declared 61 minutes without decoding', async () => {
    const outputPath = await createOutputPath();

    const decoding = decodeAudio(await generateSilence(61), outputPath);

    await expect(decoding).rejects.toMatchObject({ reason: 'too_long' });
    await expect(stat(outputPath)).rejects.toMatchObject({ code: 'ENOENT' });
  });

  it('rejects 61 minutes in a file that declares no duration', async () => {
    const path = await generateSilence(61, ['-seekable', '0']);

    await expect(decodeFile(path)).rejects.toMatchObject({ reason: 'too_long' });
  });
});

it("rejects with the signal's reason when aborted", async () => {
  const controller = new AbortController();
  const decoding = decodeFile(await generateAudio(TONE), controller.signal);

  controller.abort(new Error('Client disconnected'));

  await expect(decoding).rejects.toThrow('Client disconnected');
});

it('reports a missing ffmpeg as retryable', async () => {
  const path = await generateAudio(TONE);
  vi.stubEnv('PATH', dirname(path));
  onTestFinished(() => void vi.unstubAllEnvs());

  await expect(decodeFile(path)).rejects.toThrow(TranscriberUnavailableError);
});

it.runIf(existsSync('/dev/full'))('reports a full disk as retryable', async () => {
  const decoding = decodeAudio(await generateAudio(TONE), '/dev/full');

  await expect(decoding).rejects.toThrow(TranscriberUnavailableError);
});

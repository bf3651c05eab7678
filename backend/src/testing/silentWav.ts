import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** 48 kHz stereo, which is 192,000 bytes a second. */
export async function createSilentWav(durationSec: number): Promise<Buffer> {
  const { stdout } = await promisify(execFile)(
    'ffmpeg',
    ['-f', 'lavfi', '-i', 'anullsrc=r=48000:cl=stereo', '-t', `${durationSec}`, '-f', 'wav', '-'],
    { encoding: 'buffer', maxBuffer: Infinity },
  );
  return stdout;
}

import { sampleCalls } from '../../recordings/sampleCalls';
import type { SimulatedCall } from '../../simulator/calls';
import type { Audio } from '../../simulator/phoneState';

export interface MeasuredAudio {
  audio: Audio;
  /** Null when the browser cannot decode the format. */
  durationSec: number | null;
}

const sampleUrls = import.meta.glob<string>(['../../recordings/*', '!**/*.{ts,md,json}'], {
  query: '?url',
  import: 'default',
  eager: true,
});

/** Resolves to the sample call named `fileName`, with its caller and audio. */
export async function loadSampleCall(fileName: string) {
  const sample = sampleCalls.find((call) => call.fileName === fileName);
  const url = sampleUrls[`../../recordings/${fileName}`];
  if (!sample || !url) throw new Error(`dev/recordings has no sample named ${fileName}`);

  const bytes = new Uint8Array(await (await fetch(url)).arrayBuffer());
  return {
    number: sample.phoneNumber,
    name: sample.contactName,
    type: sample.direction,
    durationSec: sample.durationSec,
    audio: { fileName, bytes },
  } satisfies SimulatedCall;
}

function measureDuration(file: File) {
  const url = URL.createObjectURL(file);
  const player = new window.Audio(url);
  return new Promise<number | null>((resolve) => {
    player.onerror = () => resolve(null);
    player.onloadedmetadata = () =>
      resolve(Number.isFinite(player.duration) ? Math.round(player.duration) : null);
  }).finally(() => URL.revokeObjectURL(url));
}

export async function readAudioFile(file: File): Promise<MeasuredAudio> {
  const bytes = new Uint8Array(await file.arrayBuffer());
  return { audio: { fileName: file.name, bytes }, durationSec: await measureDuration(file) };
}

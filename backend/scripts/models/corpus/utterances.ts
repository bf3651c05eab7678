/** Transcribed speech in a corpus's own audio format. */
export interface SourceUtterance {
  id: string;
  words: string[];
  audioPath: string;
  /** The part of the file that has the words, if it is not the whole. */
  interval?: { startSec: number; durationSec: number };
  /** A format of sox that the audio passes through, as it would on a mobile network. */
  codec?: 'amr-nb' | 'gsm';
}

export interface PreparedUtterance extends SourceUtterance {
  spectraPath: string;
  frameCount: number;
}

export interface LabelledUtterance {
  spectraPath: string;
  frameSenones: Int16Array;
}

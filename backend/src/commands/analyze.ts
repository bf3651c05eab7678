// Reads one JSON request per line on stdin and writes one analysis per line on stdout.
import { createTranscriber } from '../analysis/transcription/createTranscriber.js';
import { analyzeRequests } from './analyzeRequests.js';
import { createInterface } from 'node:readline';

const transcriber = createTranscriber({
  url: process.env.TRANSCRIPTION_URL,
  model: process.env.TRANSCRIPTION_MODEL,
});

for await (const response of analyzeRequests(createInterface(process.stdin), transcriber)) {
  process.stdout.write(`${JSON.stringify(response)}\n`);
}

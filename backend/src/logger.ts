import { type DestinationStream, type Logger, pino } from 'pino';

import { TranscriberUnavailableError } from './analysis/transcription/transcriber.js';

/** Log an error as `{ error }`, with a constant message. */
export function createLogger(level: string, destination: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}

/**
 * Omits the message and other properties, because libraries put query parameters, recipients and
 * input text in them. The message of a `TranscriberUnavailableError` holds only a status.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: error instanceof TranscriberUnavailableError ? error.message : undefined,
    stack: error.stack
      ?.replace(error.message, '')
      .split('\n')
      .filter((line) => line.startsWith('    at '))
      .map((line) => line.trim()),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

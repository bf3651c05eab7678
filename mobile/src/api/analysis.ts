import type { AxiosInstance, AxiosResponse } from 'axios';
import type { Analysis } from '../domain/merge/proposals';
import { parseRetryAfter } from './apiError';
import type { components } from './schema';

type Schemas = components['schemas'];
type AnalysisResponse = AxiosResponse<Schemas['Analysis'] | Schemas['PendingAnalysis']>;

export type AnalysisResult =
  { status: 'done'; analysis: Analysis } | { status: 'running'; retryAfterSec: number };

const ANALYSIS_TIMEOUT_MS = 120_000;
/** The timeout covers the transfer too, so it grows with the file at this rate (256 kbit/s). */
const MIN_UPLOAD_BYTES_PER_MS = 32;
const DEFAULT_RETRY_AFTER_SEC = 30;

function readResult({ data, headers }: AnalysisResponse): AnalysisResult {
  if ('items' in data) return { status: 'done', analysis: data };
  const retryAfterSec = parseRetryAfter(headers['retry-after']) ?? DEFAULT_RETRY_AFTER_SEC;
  return { status: 'running', retryAfterSec };
}

export function createAnalysisApi(client: AxiosInstance) {
  return {
    async uploadAudio(
      callId: string,
      upload: { body: FormData; sizeBytes: number; onTransferred(): void },
    ): Promise<AnalysisResult> {
      const response = await client.post(`/calls/${callId}/audio`, upload.body, {
        timeout: ANALYSIS_TIMEOUT_MS + Math.ceil(upload.sizeBytes / MIN_UPLOAD_BYTES_PER_MS),
        onUploadProgress: ({ progress }) => progress === 1 && upload.onTransferred(),
      });
      return readResult(response);
    },

    async getAnalysis(callId: string): Promise<AnalysisResult> {
      const config = { timeout: ANALYSIS_TIMEOUT_MS };
      return readResult(await client.get(`/calls/${callId}/analysis`, config));
    },
  };
}

import { isAxiosError } from 'axios';
import { UserFacingError } from '../domain/userFacingError';
import type { components } from './schema';

type ErrorResponse = components['schemas']['ErrorResponse'];

interface ApiErrorDetails {
  /** Null when no response arrived: the network failed or the request timed out. */
  status: number | null;
  code: ErrorResponse['error']['code'] | null;
  retryAfterSec: number | null;
}

const NO_RESPONSE_MESSAGE = 'Ringnote could not be reached. Check your connection and try again.';
const UNKNOWN_RESPONSE_MESSAGE = 'Something went wrong on our side. Please try again.';

export class ApiError extends UserFacingError {
  override name = 'ApiError';
  readonly status;
  readonly code;
  readonly retryAfterSec;

  constructor(message: string, details: ApiErrorDetails) {
    super(message);
    this.status = details.status;
    this.code = details.code;
    this.retryAfterSec = details.retryAfterSec;
  }

  get isRetryable(): boolean {
    const { status } = this;
    return status === null || status === 408 || status === 429 || status >= 500;
  }
}

export function parseRetryAfter(headerValue: unknown): number | null {
  const retryAfterSec = Number(headerValue);
  return retryAfterSec > 0 ? retryAfterSec : null;
}

/** A reverse proxy's error page has a status, but not the API's error envelope. */
export function convertToApiError(error: unknown): ApiError {
  const response = isAxiosError<Partial<ErrorResponse> | null>(error) ? error.response : undefined;
  if (!response?.status) {
    return new ApiError(NO_RESPONSE_MESSAGE, { status: null, code: null, retryAfterSec: null });
  }
  const envelope = response.data?.error;
  return new ApiError(envelope?.message ?? UNKNOWN_RESPONSE_MESSAGE, {
    status: response.status,
    code: envelope?.code ?? null,
    retryAfterSec: parseRetryAfter(response.headers['retry-after']),
  });
}

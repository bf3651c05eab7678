/** Every error that the API returns, by code. The messages are shown to the user. */
export const API_ERRORS = {
  invalid_request: { status: 400, message: 'The request could not be read.' },
  invalid_upload: { status: 400, message: 'The upload must hold one file, named "audio".' },
  wrong_code: { status: 400, message: 'That code is not right. Check it and try again.' },
  code_expired: { status: 400, message: 'That code has expired. Ask for a new one.' },
  session_expired: { status: 401, message: 'Your session has ended. Please sign in again.' },
  account_deleted: { status: 401, message: 'This account has been deleted.' },
  not_found: { status: 404, message: 'Nothing was found at this address.' },
  call_not_found: { status: 404, message: 'This call was not found in your account.' },
  analysis_not_found: { status: 404, message: 'This call has no analysis yet.' },
  upload_interrupted: { status: 408, message: 'The upload was interrupted. Please try again.' },
  body_too_large: { status: 413, message: 'This is too large to save. The limit is 1 MB.' },
  too_long: {
    status: 413,
    message: 'This recording is too long. The limit is 60 minutes or 50 MB.',
  },
  undecodable_audio: {
    status: 422,
    message: 'This recording could not be decoded. The file is empty, damaged or not audio.',
  },
  too_many_guesses: { status: 400, message: 'Too many wrong tries. Ask for a new code.' },
  rate_limited: { status: 429, message: 'Too many requests. Please try again later.' },
  internal_error: { status: 500, message: 'Something went wrong on our side. Please try again.' },
  mail_unavailable: { status: 503, message: 'We could not send the email. Please try again soon.' },
  analysis_unavailable: {
    status: 503,
    message: 'Calls cannot be analyzed right now. Please try again soon.',
  },
  service_unavailable: {
    status: 503,
    message: 'Ringnote is unavailable right now. Please try again soon.',
  },
} as const;

export type ErrorCode = keyof typeof API_ERRORS;

interface ApiErrorOptions extends ErrorOptions {
  /** Replaces the code's default message. */
  message?: string;
  retryAfterSec?: number;
}

const DEFAULT_RETRY_AFTER_SEC = 30;

export class ApiError extends Error {
  override name = 'ApiError';
  readonly status;
  readonly retryAfterSec: number | undefined;

  constructor(
    readonly code: ErrorCode,
    options: ApiErrorOptions = {},
  ) {
    super(options.message ?? API_ERRORS[code].message, options);
    this.status = API_ERRORS[code].status;
    this.retryAfterSec =
      options.retryAfterSec ?? (this.status === 503 ? DEFAULT_RETRY_AFTER_SEC : undefined);
  }
}

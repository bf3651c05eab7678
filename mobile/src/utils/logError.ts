/** Matches a frame of V8 and Hermes, such as `    at saveTask (index.bundle:1:200)`. */
const STACK_FRAME_PATTERN = /^\s+at /;
/** Matches an identifier such as `EACCES` or `analysis_not_found`. */
const ERROR_CODE_PATTERN = /^[a-z]\w{0,39}$/i;

function getErrorCode(error: unknown): string | number | undefined {
  if (typeof error !== 'object' || error === null || !('code' in error)) return undefined;
  const { code } = error;
  if (typeof code === 'number') return code;
  return typeof code === 'string' && ERROR_CODE_PATTERN.test(code) ? code : undefined;
}

function getStackFrames({ stack = '', message }: Error): string {
  // A line of a multiline message can look like a frame, so the message is removed first.
  const lines = stack.replace(message, '').split('\n');
  return lines.filter((line) => STACK_FRAME_PATTERN.test(line)).join('\n');
}

/**
 * The app's only use of the console. Logs the type, code and stack frames of `error`. Its message
 * and other properties can hold a user's text, a caller's number or a token, and are omitted.
 * `description` is logged unchanged, so it must not contain user data.
 */
export function logError(description: string, error: unknown, level: 'warn' | 'error' = 'warn') {
  const isError = error instanceof Error;
  console[level](description, {
    type: isError ? error.name : typeof error,
    code: getErrorCode(error),
    stack: isError ? getStackFrames(error) : undefined,
  });
}

import { setTimeout } from 'node:timers/promises';
import { createMiddleware } from 'hono/factory';
import { ApiError, type ErrorCode } from '../../backend/src/errors';
import type { StubEnv } from './context';

export interface Fault {
  /** Tested against the method and path, such as `PUT /tasks/:id`. Defaults to every request. */
  route?: RegExp;
  /** The number of requests that it affects. Defaults to all, until `clearFaults`. */
  count?: number;
  delayMs?: number;
  /** Awaited before the request is handled, so that a test can act while it is in flight. */
  onRequest?(): Promise<void> | void;
  /** Answers with this error instead of handling the request. */
  errorCode?: ErrorCode;
  /** Handles the request, then closes the connection instead of responding. */
  dropsResponse?: boolean;
}

export function createFaults() {
  let faults: (Fault & { count: number })[] = [];

  const applyFaults = createMiddleware<StubEnv>(async (context, next) => {
    const request = `${context.req.method} ${context.req.path}`;
    const fault = faults.find(({ route, count }) => count > 0 && (route?.test(request) ?? true));
    if (!fault) return next();

    fault.count -= 1;
    await fault.onRequest?.();
    if (fault.delayMs) await setTimeout(fault.delayMs, undefined, { ref: false });
    if (fault.errorCode) throw new ApiError(fault.errorCode);
    await next();
    if (fault.dropsResponse) context.env.incoming.socket.destroy();
  });

  return {
    applyFaults,
    addFault: (fault: Fault) => void faults.push({ count: Infinity, ...fault }),
    clearFaults() {
      faults = [];
    },
  };
}

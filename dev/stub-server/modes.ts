import type { Fault } from './faults';

const uploadRoute = /^POST \/calls\/.+\/audio$/;

/** The behaviours that the device panel offers. */
export const stubModes = {
  normal: { label: 'Normal', fault: {} },
  slow: { label: 'Slow', fault: { delayMs: 8000 } },
  serverError: { label: '500', fault: { errorCode: 'internal_error' } },
  badUpload: { label: '400', fault: { route: uploadRoute, errorCode: 'invalid_request' } },
} satisfies Record<string, { label: string; fault: Fault }>;

export type StubMode = keyof typeof stubModes;

import { createRoute } from '@hono/zod-openapi';

import { analysisSchema, pendingAnalysisSchema } from '../schemas/analysis.js';
import {
  BEARER_SECURITY,
  describeErrors,
  describeJson,
  idParams,
  SESSION_ERRORS,
} from './common.js';

const analysisResponses = {
  200: describeJson(analysisSchema, 'The analysis.'),
  202: describeJson(
    pendingAnalysisSchema,
    'Still running. Request `GET /calls/{id}/analysis` after `Retry-After` seconds.',
  ),
};

const ANALYSIS_ERRORS = [
  ...SESSION_ERRORS,
  'invalid_request',
  'too_long',
  'undecodable_audio',
] as const;

export const uploadAudioRoute = createRoute({
  method: 'post',
  path: '/calls/{id}/audio',
  operationId: 'uploadAudio',
  summary: 'Analyze the recording of a stored call, replacing any earlier analysis',
  security: BEARER_SECURITY,
  request: {
    params: idParams,
    body: {
      required: true,
      content: {
        'multipart/form-data': {
          // Plain JSON Schema, because a zod schema would buffer the upload to validate it.
          schema: {
            type: 'object',
            required: ['audio'],
            properties: { audio: { type: 'string', format: 'binary' } },
          },
        },
      },
    },
  },
  responses: {
    ...analysisResponses,
    ...describeErrors(
      ...ANALYSIS_ERRORS,
      'invalid_upload',
      'call_not_found',
      'upload_interrupted',
      'rate_limited',
      'analysis_unavailable',
    ),
  },
});

export const getAnalysisRoute = createRoute({
  method: 'get',
  path: '/calls/{id}/analysis',
  operationId: 'getAnalysis',
  summary: 'Read the outcome of the last upload; after a 404, upload again',
  security: BEARER_SECURITY,
  request: { params: idParams },
  responses: { ...analysisResponses, ...describeErrors(...ANALYSIS_ERRORS, 'analysis_not_found') },
});

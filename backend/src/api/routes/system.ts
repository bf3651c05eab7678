import { createRoute, z } from '@hono/zod-openapi';

import { describeErrors, describeJson } from './common.js';

export const getHealthRoute = createRoute({
  method: 'get',
  path: '/health',
  operationId: 'getHealth',
  summary: 'Check that this instance can query PostgreSQL',
  responses: {
    200: describeJson(z.object({ status: z.literal('ok') }).openapi('Health'), 'Ready.'),
    ...describeErrors(),
  },
});

export const getOpenApiRoute = createRoute({
  method: 'get',
  path: '/openapi.json',
  operationId: 'getOpenApi',
  summary: 'Read this document',
  responses: { 200: describeJson(z.object({ openapi: z.string() }), 'The OpenAPI document.') },
});

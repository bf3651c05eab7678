import type { Context } from 'hono';

import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import type { App } from '../../middleware/appEnvironment.js';
import { type AnalysisState, findAnalysisState } from '../../services/analysis/analysisStore.js';
import { analyzeUpload } from '../../services/analysis/analyzeUpload.js';
import { getAnalysisRoute, uploadAudioRoute } from '../routes/analysis.js';

const POLL_INTERVAL_SEC = 5;

export function registerAnalysisHandlers(app: App, dependencies: Dependencies): void {
  app.openapi(uploadAudioRoute, async (context) => {
    const { userId } = context.var.session;
    const { id } = context.req.valid('param');
    return sendState(context, await analyzeUpload(dependencies, userId, id, context.env.incoming));
  });

  app.openapi(getAnalysisRoute, async (context) => {
    const { userId } = context.var.session;
    const state = await findAnalysisState(dependencies, userId, context.req.valid('param').id);
    if (!state) throw new ApiError('analysis_not_found');
    return sendState(context, state);
  });
}

function sendState(context: Context, state: AnalysisState) {
  if (state.status === 'failed') throw new ApiError(state.errorCode);
  if (state.status === 'done') return context.json(state.analysis, 200);
  context.header('Retry-After', String(POLL_INTERVAL_SEC));
  return context.json({ status: 'analyzing' as const }, 202);
}

import { Hono, type Context } from 'hono';
import { ApiError } from '../../backend/src/errors';
import { getCannedAnalysis } from './cannedAnalyses';
import { listRecords, type AnalysisResult, type Schemas, type StubEnv } from './context';

export function createAnalyses() {
  const uploads: { callId: string; fileName: string }[] = [];
  const queuedResults: AnalysisResult[] = [];
  let isPending = false;

  function respondWithResult(context: Context<StubEnv>, callId: string) {
    const result = context.var.account.analyses.get(callId);
    if (!result) throw new ApiError('analysis_not_found');
    if (isPending) return context.json({ status: 'analyzing' }, 202, { 'Retry-After': '10' });
    if ('errorCode' in result) throw new ApiError(result.errorCode);
    return context.json({ ...result, callId } satisfies Schemas['Analysis']);
  }

  const routes = new Hono<StubEnv>();

  routes.post('/calls/:id/audio', async (context) => {
    const { account } = context.var;
    const callId = context.req.param('id');
    const { audio } = await context.req.parseBody();
    const call = listRecords(account, 'calls').find(({ id }) => id === callId);
    if (!call) throw new ApiError('call_not_found');
    if (typeof audio !== 'object') throw new ApiError('invalid_upload');

    uploads.push({ callId, fileName: audio.name });
    const result: AnalysisResult =
      audio.size === 0
        ? { errorCode: 'undecodable_audio' }
        : (queuedResults.shift() ?? getCannedAnalysis(audio.name, call));
    account.analyses.set(callId, result);
    return respondWithResult(context, callId);
  });

  routes.get('/calls/:id/analysis', (context) =>
    respondWithResult(context, context.req.param('id')),
  );

  return {
    routes,
    uploads,
    /** Answers the next upload with `result` instead of the canned analysis. */
    queueAnalysis: (result: AnalysisResult) => void queuedResults.push(result),
    /** While set, uploads and analysis requests get 202. */
    setAnalysisPending(value: boolean) {
      isPending = value;
    },
  };
}

import { mergeProposals } from '../../domain/merge/mergeAnalysis';
import { type Analysis, createProposals } from '../../domain/merge/proposals';
import type { CallItem } from '../../domain/records';
import type { Connection } from '../account/connection';
import { isProcessing } from '../calls/callRules';
import { loadMergeContext } from '../calls/mergeContext';
import type { SessionContext } from '../context';
import { logFailure } from '../logFailure';

/** Saves the call, its events and its tasks in one transaction, then shows the notice. */
export async function saveAnalysis(
  context: SessionContext,
  connection: Connection,
  analysis: Analysis,
) {
  const { repositories, store, device } = context;
  let newItems: CallItem[] | null = null;

  await context.write(async () => {
    connection.assertOpen();
    const call = await repositories.calls.getById(analysis.callId);
    if (!call || !isProcessing(call)) return {};

    const proposals = createProposals(call.id, analysis);
    const mergeContext = await loadMergeContext(
      context,
      call,
      proposals.map(({ item }) => item.id),
    );
    const { items, events, tasks } = mergeProposals(proposals, mergeContext);
    const summary = call.summaryEdited ? call.summary : analysis.summary || null;
    newItems = items.slice(call.items.length);
    return {
      calls: [{ ...call, status: 'done', failReason: null, summary, items }],
      events,
      tasks,
    };
  });

  await store.runExclusive(async () => {
    const call = await repositories.calls.getById(analysis.callId);
    const items = newItems;
    if (!call || !items || !connection.isOpen()) return;
    await logFailure('show notice', () => device.notifyCallAnalyzed({ ...call, items }));
  });
}

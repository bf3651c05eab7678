import type { ItemResult, MergeContext } from '../../domain/merge/context';
import {
  acceptSuggestion,
  correctItemTime,
  dismissSuggestion,
  isSuggestionPending,
  type TimeCorrection,
} from '../../domain/merge/suggestions';
import { undoItem } from '../../domain/merge/undo';
import type { CallItem, ItemOutcome } from '../../domain/records';
import type { ServiceContext } from '../context';
import type { CallItemService } from '../types';
import { requireCall } from './callRules';
import { loadMergeContext } from './mergeContext';

interface ItemChange {
  callId: string;
  itemId: string;
  /** An item with another outcome was answered already, by a second tap or on another device. */
  expectedOutcomes: ItemOutcome[];
  apply(item: CallItem, mergeContext: MergeContext): ItemResult;
}

export function createCallItemService(context: ServiceContext): CallItemService {
  const { platform, repositories, write } = context;

  function changeItem({ callId, itemId, expectedOutcomes, apply }: ItemChange) {
    return write(async () => {
      const call = await requireCall(context, callId);
      const current = call.items.find(({ id }) => id === itemId);
      if (!current || !expectedOutcomes.includes(current.outcome)) return {};

      const { item, event, task } = apply(current, await loadMergeContext(context, call));
      const items = call.items.map((other) => (other.id === itemId ? item : other));
      return {
        calls: [{ ...call, items }],
        events: event ? [event] : [],
        tasks: task ? [task] : [],
      };
    });
  }

  function answerSuggestion(callId: string, itemId: string, apply: ItemChange['apply']) {
    return changeItem({ callId, itemId, expectedOutcomes: ['suggested'], apply });
  }

  const correctTime = (item: CallItem, correction?: TimeCorrection) =>
    correction ? correctItemTime(item, correction) : item;

  return {
    async listSuggestions(limit) {
      const now = platform.clock.now();
      const calls = await repositories.calls.listWithSuggestions(now, limit);
      return (await repositories.contacts.attachContacts(calls))
        .flatMap((call) => call.items.map((item) => ({ call, item })))
        .filter(({ item }) => isSuggestionPending(item, now))
        .slice(0, limit);
    },

    acceptSuggestion: (callId, itemId, correction) =>
      answerSuggestion(callId, itemId, (item, mergeContext) =>
        acceptSuggestion(correctTime(item, correction), mergeContext),
      ),

    addSuggestionAsNew: (callId, itemId, correction) =>
      answerSuggestion(callId, itemId, (item, mergeContext) =>
        acceptSuggestion({ ...correctTime(item, correction), targetId: null }, mergeContext),
      ),

    dismissSuggestion: (callId, itemId) => answerSuggestion(callId, itemId, dismissSuggestion),

    undoItem: (callId, itemId) =>
      changeItem({ callId, itemId, expectedOutcomes: ['added', 'updated'], apply: undoItem }),
  };
}

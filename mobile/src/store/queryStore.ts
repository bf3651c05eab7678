import { createStore } from 'zustand';
import type { Unsubscribe } from '../platform';
import type { ChangeTopic } from '../services/types';
import { logError } from '../utils/logError';

export interface QueryResult<Data = unknown> {
  data?: Data;
  error?: unknown;
}

interface WatchedQuery {
  topics: ChangeTopic[];
  load(): Promise<unknown>;
  watcherCount: number;
  loadCount: number;
}

interface QueryState {
  results: Record<string, QueryResult>;
  /** Loads the query and keeps its result current until the last watcher of `key` unsubscribes. */
  watch(key: string, topics: ChangeTopic[], load: () => Promise<unknown>): Unsubscribe;
  reload(key: string): Promise<void>;
  reloadTopics(topics: ChangeTopic[]): void;
  /** Drops every result, and those of the loads in progress. */
  clear(): void;
}

export type QueryStore = ReturnType<typeof createQueryStore>;

/** Holds the results that mounted screens show. SQLite is the source, so nothing else is cached. */
export function createQueryStore() {
  const queries = new Map<string, WatchedQuery>();

  return createStore<QueryState>((set, get) => ({
    results: {},

    watch(key, topics, load) {
      const query = queries.get(key) ?? { topics, load, watcherCount: 0, loadCount: 0 };
      queries.set(key, query);
      query.watcherCount += 1;
      if (query.watcherCount === 1) void get().reload(key);

      return () => {
        query.watcherCount -= 1;
        if (query.watcherCount > 0 || queries.get(key) !== query) return;
        queries.delete(key);
        const { [key]: removedResult, ...results } = get().results;
        set({ results });
      };
    },

    async reload(key) {
      const query = queries.get(key);
      if (!query) return;
      const loadNumber = ++query.loadCount;
      const result = await query.load().then(
        (data): QueryResult => ({ data }),
        (error): QueryResult => {
          // `key` is not logged, because it can hold search text or a phone number.
          logError(`Query on ${query.topics.join(', ')} failed`, error);
          return { error };
        },
      );
      const isLatestLoad = queries.get(key) === query && query.loadCount === loadNumber;
      if (isLatestLoad) set({ results: { ...get().results, [key]: result } });
    },

    reloadTopics(topics) {
      for (const [key, query] of queries) {
        if (query.topics.some((topic) => topics.includes(topic))) void get().reload(key);
      }
    },

    clear() {
      queries.clear();
      set({ results: {} });
    },
  }));
}

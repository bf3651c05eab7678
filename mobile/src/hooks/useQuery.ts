import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import type { ChangeTopic, Services } from '../services/types';
import type { QueryResult } from '../store/queryStore';
import { useAppContext } from './useAppContext';

interface QueryOptions<Data> {
  /** Identifies the result, so it includes every input of `load`. */
  key: (string | number | boolean | null | undefined)[];
  /** The changes after which `load` runs again. */
  topics: ChangeTopic[];
  load(services: Services): Promise<Data>;
}

export interface Query<Data> {
  /** While a new key loads, this is the previous key's data. */
  data: Data | undefined;
  error: unknown;
  retry(): void;
}

export function useQuery<Data>({ key, topics, load }: QueryOptions<Data>): Query<Data> {
  const { services, stores } = useAppContext();
  const serializedKey = JSON.stringify(key);

  const watchQuery = useEffectEvent((queryKey: string) =>
    stores.queries.getState().watch(queryKey, topics, async () => load(services)),
  );
  useEffect(() => watchQuery(serializedKey), [serializedKey]);

  const result = useStore(stores.queries, ({ results }) => results[serializedKey]);
  const [lastResult, setLastResult] = useState(result);
  if (result && result !== lastResult) setLastResult(result);
  const shownResult = (result ?? lastResult) as QueryResult<Data> | undefined;

  return {
    data: shownResult?.data,
    error: shownResult?.error,
    retry: () => void stores.queries.getState().reload(serializedKey),
  };
}

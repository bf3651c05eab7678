import { useState } from 'react';
import { useQuery } from '../hooks/useQuery';
import type { ChangeTopic, Services } from '../services/types';

interface PagedQueryOptions<Item> {
  key: string[];
  topics: ChangeTopic[];
  pageSize?: number;
  load(services: Services, limit: number): Promise<Item[]>;
}

/** A list query whose `limit` grows by `pageSize` on each `loadMore`, and resets with `key`. */
export function usePagedQuery<Item>({ key, topics, pageSize = 30, load }: PagedQueryOptions<Item>) {
  const listId = JSON.stringify(key);
  const [page, setPage] = useState({ listId, limit: pageSize });
  const limit = page.listId === listId ? page.limit : pageSize;

  // One extra item shows whether another page exists.
  const query = useQuery({
    key: [...key, limit],
    topics,
    load: async (services) => {
      const items = await load(services, limit + 1);
      return { items: items.slice(0, limit), hasMore: items.length > limit, limit };
    },
  });

  function loadMore() {
    if (query.data?.hasMore) setPage({ listId, limit: query.data.limit + pageSize });
  }

  return { ...query, data: query.data?.items, hasMore: query.data?.hasMore ?? false, loadMore };
}

export type PagedQuery<Item> = ReturnType<typeof usePagedQuery<Item>>;

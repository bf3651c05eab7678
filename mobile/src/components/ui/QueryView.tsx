import type { ReactNode } from 'react';
import type { Query } from '../../hooks/useQuery';
import { ErrorState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface QueryViewProps<Data> {
  query: Query<Data>;
  children(data: Data): ReactNode;
}

/** Renders the query's loading state, its error state, or `children` with its data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  if (query.error) return <ErrorState onRetry={query.retry} />;
  if (query.data === undefined) return <Skeleton />;
  return children(query.data);
}

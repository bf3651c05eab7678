import type { ReactNode } from 'react';
import { TaskRow } from '../../components/TaskRow';
import {
  Button,
  CardList,
  dividerInsets,
  ErrorState,
  Section,
  useDividerInset,
} from '../../components/ui';
import { type PagedQuery, usePagedQuery } from '../../components/usePagedQuery';
import { DATE_TILE_DIVIDER_INSET, UpcomingEventRow } from './UpcomingEventRow';

const PAGE_SIZE = 5;

export function UpcomingEvents({ contactId }: { contactId: string }) {
  const dividerInset = useDividerInset(DATE_TILE_DIVIDER_INSET);
  const query = usePagedQuery({
    key: ['contactEvents', contactId],
    topics: ['events'],
    pageSize: PAGE_SIZE,
    load: ({ events }, limit) => events.listUpcomingEvents({ contactId, limit }),
  });

  return (
    <PagedSection
      title="Upcoming"
      query={query}
      dividerInset={dividerInset}
      renderRow={(event) => <UpcomingEventRow key={event.id} event={event} />}
    />
  );
}

export function OpenTasks({ contactId }: { contactId: string }) {
  const query = usePagedQuery({
    key: ['contactTasks', contactId],
    topics: ['tasks'],
    pageSize: PAGE_SIZE,
    load: ({ tasks }, limit) => tasks.listOpenTasks({ contactId, limit }),
  });

  return (
    <PagedSection
      title="Open tasks"
      query={query}
      dividerInset={dividerInsets.checkbox}
      renderRow={(task) => <TaskRow key={task.id} task={task} isInContactList />}
    />
  );
}

interface PagedSectionProps<Item> {
  title: string;
  query: PagedQuery<Item>;
  dividerInset: number;
  renderRow(item: Item): ReactNode;
}

/** Renders nothing for an empty list. */
function PagedSection<Item>({ title, query, dividerInset, renderRow }: PagedSectionProps<Item>) {
  if (query.error) return <ErrorState onRetry={query.retry} />;
  if (!query.data?.length) return null;

  return (
    <Section title={title}>
      <CardList dividerInset={dividerInset}>
        {query.data.map(renderRow)}
        {query.hasMore && <Button label="Show more" variant="text" onPress={query.loadMore} />}
      </CardList>
    </Section>
  );
}

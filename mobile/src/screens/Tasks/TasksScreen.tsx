import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { type ListRenderItemInfo, StyleSheet, View } from 'react-native';
import {
  CardSegment,
  dividerInsets,
  EmptyState,
  FloatingActionButton,
  ListScreen,
  QueryView,
  SectionHeader,
  SegmentedControl,
} from '../../components/ui';
import { usePagedQuery } from '../../components/usePagedQuery';
import type { Task, WithContact } from '../../domain/records';
import { useNow } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { spacing } from '../../theme';
import { SwipeableTaskRow } from './SwipeableTaskRow';
import { createTaskListEntries, type TaskListEntry } from './taskSections';

type Tab = 'open' | 'done';

const EMPTY_MESSAGES: Record<Tab, string> = {
  open: 'Tap + to add one.',
  done: 'Tasks that you check off appear here.',
};

export function TasksScreen() {
  const navigation = useNavigation();
  const now = useNow();
  const [tab, setTab] = useState<Tab>('open');
  const query = usePagedQuery({
    key: ['tasks', tab],
    topics: ['tasks', 'contacts'],
    load: ({ tasks }, limit) =>
      tab === 'open' ? tasks.listOpenTasks({ limit }) : tasks.listDoneTasks(limit),
  });
  const entries = useMemo(() => createTaskListEntries(query.data ?? [], now), [query.data, now]);

  return (
    <ListScreen
      variant="tab"
      title="Tasks"
      isRefreshable
      header={<TaskTabs tab={tab} onChange={setTab} />}
      data={entries}
      keyExtractor={({ task }) => task.id}
      renderItem={renderEntry}
      onEndReached={query.loadMore}
      ListEmptyComponent={
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="check-bold"
              satelliteIcons={['format-list-checks', 'bell-outline']}
              title="No tasks."
              message={EMPTY_MESSAGES[tab]}
            />
          )}
        </QueryView>
      }
      floatingButton={
        <FloatingActionButton label="Add task" onPress={() => navigation.navigate('TaskEditor')} />
      }
    />
  );
}

function TaskTabs({ tab, onChange }: { tab: Tab; onChange(tab: Tab): void }) {
  const { data: counts } = useQuery({
    key: ['taskCounts'],
    topics: ['tasks'],
    load: ({ tasks }) => tasks.countTasks(),
  });

  return (
    <SegmentedControl
      role="tablist"
      label="Task status"
      options={[
        { value: 'open', label: counts ? `Open · ${counts.openCount}` : 'Open' },
        { value: 'done', label: counts ? `Done · ${counts.doneCount}` : 'Done' },
      ]}
      value={tab}
      onChange={onChange}
    />
  );
}

function renderEntry({ item, index }: ListRenderItemInfo<TaskListEntry<WithContact<Task>>>) {
  const { task, sectionTitle, isFirst, isLast } = item;

  return (
    <View style={index === 0 && styles.firstEntry}>
      {isFirst && (
        <SectionHeader
          size="small"
          title={sectionTitle}
          color={sectionTitle === 'Overdue' ? 'error' : 'textSecondary'}
        />
      )}
      <CardSegment isFirst={isFirst} isLast={isLast} dividerInset={dividerInsets.checkbox}>
        <SwipeableTaskRow task={task} />
      </CardSegment>
    </View>
  );
}

const styles = StyleSheet.create({ firstEntry: { marginTop: -spacing.sm } });

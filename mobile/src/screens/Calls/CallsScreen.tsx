import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, EmptyState, ListScreen, QueryView, SearchField } from '../../components/ui';
import { usePagedQuery } from '../../components/usePagedQuery';
import { useTheme } from '../../theme';
import { CallGroupCard } from './CallGroupCard';

const SEARCH_LABEL = 'Search name or number';

export function CallsScreen() {
  const { isLargeText } = useTheme();
  const navigation = useNavigation();
  const [typedText, setTypedText] = useState('');
  const searchText = typedText.trim();
  const query = usePagedQuery({
    key: ['callGroups', searchText],
    topics: ['calls', 'contacts'],
    pageSize: 20,
    load: ({ calls }, limit) => calls.listCallGroups({ searchText, limit }),
  });
  const isSearching = searchText !== '';
  const openImport = () => navigation.navigate('ImportRecording');

  const emptyState = isSearching ? (
    <EmptyState
      icon="magnify"
      title="No matching calls"
      message="Try a name, part of a number, or a word from a summary."
    />
  ) : (
    <EmptyState
      icon="phone-in-talk"
      satelliteIcons={['calendar-outline', 'format-list-checks']}
      title="No calls analyzed yet."
      message="Make a call and it will appear here."
    />
  );

  return (
    <ListScreen
      variant="tab"
      title="Calls"
      isRefreshable
      actions={
        <Button
          label="Import"
          aria-label="Import a recording"
          icon="tray-arrow-down"
          variant="text"
          size="compact"
          onPress={openImport}
        />
      }
      header={
        <SearchField
          label={SEARCH_LABEL}
          placeholder={isLargeText ? 'Search' : SEARCH_LABEL}
          value={typedText}
          onChangeText={setTypedText}
        />
      }
      data={query.data}
      keyExtractor={({ contact, calls }) => contact?.id ?? calls.map((call) => call.id).join()}
      renderItem={({ item }) => <CallGroupCard group={item} showsSummaries={isSearching} />}
      onEndReached={query.loadMore}
      ListEmptyComponent={<QueryView query={query}>{() => emptyState}</QueryView>}
    />
  );
}

import { StyleSheet, View } from 'react-native';
import { EmptyCard } from '../../components/EmptyCard';
import { useContactQuery } from '../../components/recordQueries';
import { CardSegment, IconButton, ListScreen, QueryView, SectionHeader } from '../../components/ui';
import { UnavailableRecordScreen } from '../../components/UnavailableRecordScreen';
import { useContactName } from '../../components/useContactName';
import { usePagedQuery } from '../../components/usePagedQuery';
import type { Contact } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { usePlatform } from '../../hooks/usePlatform';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { CallSummaryRow } from './CallSummaryRow';
import { ContactHeading } from './ContactHeading';
import { OpenTasks, UpcomingEvents } from './ContactSections';

export function ContactHistoryScreen({ route }: RootScreenProps<'ContactHistory'>) {
  const query = useContactQuery(route.params.contactId);

  if (!query.data) {
    return (
      <UnavailableRecordScreen
        title="History"
        noun="contact"
        icon="account-question-outline"
        query={query}
      />
    );
  }
  return <ContactHistory contact={query.data} />;
}

function ContactHistory({ contact }: { contact: Contact }) {
  const { links } = usePlatform();
  const name = useContactName(contact);
  const openDialer = useAction(() => links.openDialer(contact.phoneE164));
  const query = usePagedQuery({
    key: ['contactCalls', contact.id],
    topics: ['calls'],
    load: ({ calls }, limit) => calls.listCalls({ contactId: contact.id, limit }),
  });
  const calls = query.data ?? [];

  return (
    <ListScreen
      variant="stack"
      title={name}
      heading={<ContactHeading contact={contact} />}
      actions={
        <IconButton
          icon="phone"
          variant="primary"
          label={`Call ${name}`}
          onPress={openDialer.run}
        />
      }
      isRefreshable
      showsSyncBanner
      header={
        <>
          <UpcomingEvents contactId={contact.id} />
          <OpenTasks contactId={contact.id} />
          <View style={styles.callsHeader}>
            <SectionHeader title="Calls" />
          </View>
        </>
      }
      data={calls}
      keyExtractor={(call) => call.id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === calls.length - 1}>
          <CallSummaryRow call={item} />
        </CardSegment>
      )}
      onEndReached={query.loadMore}
      ListEmptyComponent={
        <QueryView query={query}>
          {() => (
            <EmptyCard
              icon="phone-outline"
              title="No calls yet"
              message="Calls with this number will appear here."
            />
          )}
        </QueryView>
      }
    />
  );
}

const styles = StyleSheet.create({ callsHeader: { marginBottom: -spacing.md } });

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CallDurationText } from '../../components/CallDurationText';
import { CallStatusBadge } from '../../components/CallStatusBadge';
import { ContactAvatar } from '../../components/ContactAvatar';
import { CardList, Icon, Text, Touchable } from '../../components/ui';
import { useContactName } from '../../components/useContactName';
import { formatDayAndTime } from '../../domain/dateFormat';
import type { Call, Contact } from '../../domain/records';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import type { CallGroup } from '../../services/types';
import { sizes, spacing, useTheme } from '../../theme';

interface CallGroupCardProps {
  group: CallGroup;
  /** Set during a search, which also matches summaries. */
  showsSummaries: boolean;
}

export const CallGroupCard = memo(function CallGroupCard(props: CallGroupCardProps) {
  const { contact, calls } = props.group;

  return (
    <CardList style={styles.card}>
      <ContactHeader contact={contact} />
      {calls.map((call) => (
        <CallRow key={call.id} call={call} showsSummary={props.showsSummaries} />
      ))}
    </CardList>
  );
});

function ContactHeader({ contact }: { contact: Contact | null }) {
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const name = useContactName(contact);
  const content = (
    <>
      <ContactAvatar contact={contact} />
      <Text variant={isLargeText ? 'body' : 'subtitle'} weight="bold" style={styles.name}>
        {name}
      </Text>
    </>
  );

  // Calls from withheld numbers share no history.
  if (!contact) return <View style={styles.header}>{content}</View>;

  return (
    <Touchable
      aria-label={`${name}, history`}
      onPress={() => navigation.navigate('ContactHistory', { contactId: contact.id })}
      style={styles.header}
    >
      {content}
      <Icon name="chevron-right" color="outline" />
    </Touchable>
  );
}

function CallRow({ call, showsSummary }: { call: Call; showsSummary: boolean }) {
  const navigation = useNavigation();
  const time = formatDayAndTime(call.startedAt, useNow(), useLocale());

  return (
    <Touchable
      onPress={() => navigation.navigate('CallDetail', { callId: call.id })}
      style={styles.call}
    >
      <View style={styles.callFacts}>
        <View style={styles.callTexts}>
          <Text>{time}</Text>
          <CallDurationText call={call} namesDirection />
        </View>
        <CallStatusBadge call={call} />
      </View>
      {showsSummary && call.summary !== null && (
        <Text weight="regular" color="textSecondary" numberOfLines={3}>
          {call.summary}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  name: { flex: 1, minWidth: 0 },
  call: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  callFacts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  callTexts: { maxWidth: '100%' },
});

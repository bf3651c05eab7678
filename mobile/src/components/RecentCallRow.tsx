import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { formatTimeOrDay } from '../domain/dateFormat';
import type { Call, WithContact } from '../domain/records';
import { useLocale } from '../hooks/useLocale';
import { useNow } from '../hooks/useNow';
import { spacing, useTheme } from '../theme';
import { CallStatusBadge } from './CallStatusBadge';
import { ContactAvatar } from './ContactAvatar';
import { Text, Touchable } from './ui';
import { useContactName } from './useContactName';

export function RecentCallRow({ call }: { call: WithContact<Call> }) {
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const contactName = useContactName(call.contact);
  const time = formatTimeOrDay(call.startedAt, useNow(), useLocale());

  return (
    <Touchable
      onPress={() => navigation.navigate('CallDetail', { callId: call.id })}
      style={styles.row}
    >
      <ContactAvatar contact={call.contact} />
      <View style={styles.content}>
        <View style={!isLargeText && styles.heading}>
          <Text weight="semibold" style={styles.name}>
            {contactName}
          </Text>
          <Text weight="regular" color="textSecondary">
            {time}
          </Text>
        </View>
        {call.summary !== null && (
          <Text weight="regular" color="textSecondary" numberOfLines={1}>
            {call.summary}
          </Text>
        )}
        <View style={styles.badge}>
          <CallStatusBadge call={call} isDetailed />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  content: { flex: 1 },
  heading: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  name: { flexShrink: 1 },
  badge: { alignItems: 'flex-start', marginTop: spacing.sm },
});

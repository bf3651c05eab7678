import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { CallDurationText } from '../../components/CallDurationText';
import { CallStatusBadge } from '../../components/CallStatusBadge';
import { Text, Touchable } from '../../components/ui';
import { formatDayAndTime } from '../../domain/dateFormat';
import type { Call } from '../../domain/records';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';

export function CallSummaryRow({ call }: { call: Call }) {
  const navigation = useNavigation();
  const time = formatDayAndTime(call.startedAt, useNow(), useLocale());

  return (
    <Touchable
      onPress={() => navigation.navigate('CallDetail', { callId: call.id })}
      style={styles.row}
    >
      <View style={styles.header}>
        <Text weight="semibold">{time}</Text>
        <CallDurationText call={call} />
      </View>
      {call.summary !== null && (
        <Text variant="paragraph" color="textSecondary">
          {call.summary}
        </Text>
      )}
      {call.status !== 'done' && (
        <View style={styles.badge}>
          <CallStatusBadge call={call} isDetailed />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, padding: spacing.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  badge: { alignItems: 'flex-start', marginTop: spacing.xs },
});

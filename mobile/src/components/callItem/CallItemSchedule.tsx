import { StyleSheet } from 'react-native';
import type { CallItem } from '../../domain/records';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import { MetadataText } from '../MetadataText';
import { Text } from '../ui';
import { formatItemTime, formatTimeChange, type TimeChange } from './callItemText';

export function CallItemSchedule({ item }: { item: CallItem }) {
  const now = useNow();
  const locale = useLocale();
  const change = formatTimeChange(item, now, locale);

  return (
    <>
      {change ? (
        <TimeChangeText {...change} />
      ) : (
        <MetadataText color="text">{formatItemTime(item, now, locale)}</MetadataText>
      )}
      <MetadataText>{item.location}</MetadataText>
    </>
  );
}

function TimeChangeText({ day, from, to }: TimeChange) {
  const prefix = day ? `${day}, ` : '';

  return (
    <Text weight="regular" aria-label={`${prefix}from ${from} to ${to}`}>
      {prefix}
      <Text weight="regular" color="textSecondary" style={styles.previousTime}>
        {from}
      </Text>
      {day ? ' → ' : '\n→ '}
      <Text weight="bold">{to}</Text>
    </Text>
  );
}

const styles = StyleSheet.create({ previousTime: { textDecorationLine: 'line-through' } });

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui';
import { formatLongDate } from '../../domain/dateFormat';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme';

export function TodayHeading({ badge }: { badge: ReactNode }) {
  const date = formatLongDate(useToday(), useLocale());
  return (
    <View>
      <Text color="textSecondary">{date}</Text>
      <View style={styles.titleRow}>
        <Text role="heading" variant="headline">
          Today
        </Text>
        {badge}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingBottom: spacing.xs,
  },
});

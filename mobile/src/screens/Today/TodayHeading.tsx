import { StyleSheet, View } from 'react-native';
import { Badge, Text } from '../../components/ui';
import { formatLongDate } from '../../domain/dateFormat';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useToday';
import { spacing, useTheme } from '../../theme';
import { formatCount } from '../../domain/formatCount';

export function TodayHeading({ processingCount }: { processingCount: number }) {
  const { isLargeText } = useTheme();
  const date = formatLongDate(useToday(), useLocale());
  const processingLabel = `Processing ${formatCount(processingCount, 'call')}`;
  return (
    <View>
      <Text color="textSecondary">{date}</Text>
      <View style={styles.titleRow}>
        <Text role="heading" variant="headline">
          Today
        </Text>
        {processingCount > 0 && (
          <View accessible role="status" aria-label={processingLabel}>
            <Badge isBusy tone="primary" label={isLargeText ? 'Processing' : processingLabel} />
          </View>
        )}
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

import { View } from 'react-native';
import { Badge } from '../../components/ui';
import { formatCount } from '../../domain/formatCount';
import { useTheme } from '../../theme';

interface ProcessingBadgeProps {
  /** Includes `pausedCount`. */
  processingCount: number;
  pausedCount: number;
}

/** Counts the calls that are progressing or, if there are none, those that are paused. */
export function ProcessingBadge({ processingCount, pausedCount }: ProcessingBadgeProps) {
  const { isLargeText } = useTheme();
  if (processingCount === 0) return null;

  const activeCount = processingCount - pausedCount;
  if (activeCount > 0) {
    const label = `Processing ${formatCount(activeCount, 'call')}`;
    return (
      <View accessible role="status" aria-label={label}>
        <Badge isBusy tone="primary" label={isLargeText ? 'Processing' : label} />
      </View>
    );
  }

  const label = `${formatCount(pausedCount, 'upload')} waiting`;
  return (
    <View accessible role="status" aria-label={label}>
      <Badge icon="clock-outline" tone="neutral" label={isLargeText ? 'Waiting' : label} />
    </View>
  );
}

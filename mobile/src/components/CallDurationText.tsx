import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../domain/dateFormat';
import type { Call } from '../domain/records';
import { spacing } from '../theme';
import { CALL_DIRECTIONS } from './callDirections';
import { Icon, Text } from './ui';

interface CallDurationTextProps {
  call: Call;
  /** Without it, only the arrow shows the direction. */
  namesDirection?: boolean;
}

export function CallDurationText({ call, namesDirection = false }: CallDurationTextProps) {
  const { label, arrowIcon } = CALL_DIRECTIONS[call.direction];
  const duration = formatDuration(call.durationSec);
  const fullText = `${label} · ${duration}`;

  return (
    <View style={styles.row}>
      <Icon name={arrowIcon} size={20} color="textSecondary" />
      <Text weight="regular" color="textSecondary" aria-label={fullText} style={styles.text}>
        {namesDirection ? fullText : duration}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  text: { flexShrink: 1 },
});

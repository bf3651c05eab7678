import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../domain/dateFormat';
import type { Call } from '../domain/records';
import { spacing } from '../theme';
import { CALL_DIRECTIONS, formatDirectionAndDuration } from './callDirections';
import { Icon, Text } from './ui';

interface CallDurationTextProps {
  call: Call;
  /** Without it, only the arrow shows the direction. */
  namesDirection?: boolean;
}

export function CallDurationText({ call, namesDirection = false }: CallDurationTextProps) {
  const { arrowIcon } = CALL_DIRECTIONS[call.direction];
  const fullText = formatDirectionAndDuration(call);

  return (
    <View style={styles.row}>
      <Icon name={arrowIcon} size={20} color="textSecondary" />
      <Text weight="regular" color="textSecondary" aria-label={fullText} style={styles.text}>
        {namesDirection || call.durationSec === 0 ? fullText : formatDuration(call.durationSec)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  text: { flexShrink: 1 },
});

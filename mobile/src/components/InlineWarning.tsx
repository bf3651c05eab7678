import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../theme';
import { Icon, Text } from './ui';

export function InlineWarning({ message }: { message: string }) {
  const { lineHeight } = useTheme().getTextStyle('label');

  return (
    <View style={styles.row}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon name="alert-outline" size={18} color="warning" />
      </View>
      <Text variant="label" color="warning" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs },
  icon: { justifyContent: 'center' },
  message: { flex: 1 },
});

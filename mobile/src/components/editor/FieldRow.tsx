import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { FieldError, Icon, type IconName, Text } from '../ui';

interface FieldRowProps {
  icon: IconName;
  label: string;
  error?: string;
  showsChevron?: boolean;
  children: ReactNode;
}

/** The layout of a labelled field inside a card. */
export function FieldRow({ icon, label, error, showsChevron = false, children }: FieldRowProps) {
  return (
    <View style={styles.row}>
      <Icon name={icon} color="primary" />
      <View style={styles.content}>
        <Text weight="regular" color="textSecondary">
          {label}
        </Text>
        {children}
        <FieldError message={error} />
      </View>
      {showsChevron && <Icon name="chevron-right" color="outline" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: { flex: 1 },
});

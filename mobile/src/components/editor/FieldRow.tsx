import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, useTheme } from '../../theme';
import {
  CardList,
  dividerInsets,
  FieldError,
  Icon,
  type IconName,
  Text,
  useDividerInset,
} from '../ui';

interface FieldRowProps {
  icon: IconName;
  label: string;
  error?: string;
  showsChevron?: boolean;
  children: ReactNode;
}

/** The layout of a labelled field inside a card. */
export function FieldRow({ icon, label, error, showsChevron = false, children }: FieldRowProps) {
  const { isLargeText } = useTheme();

  return (
    <View style={styles.row}>
      {!isLargeText && <Icon name={icon} color="primary" />}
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

/** A card of `FieldRow`s, whose dividers start where their text does. */
export function FieldCard({ children }: { children: ReactNode }) {
  const dividerInset = useDividerInset(dividerInsets.icon);
  return <CardList dividerInset={dividerInset}>{children}</CardList>;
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

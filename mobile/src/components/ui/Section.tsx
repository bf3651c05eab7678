import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../theme';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  color?: ColorName;
  size?: 'regular' | 'small';
}

export function SectionHeader({ title, detail, color, size = 'regular' }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant={size === 'small' ? 'body' : 'subtitle'}
        weight="bold"
        color={color}
        style={styles.title}
      >
        {title}
      </Text>
      {detail ? (
        <Text weight="regular" color="textSecondary">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

interface SectionProps extends SectionHeaderProps {
  children: ReactNode;
}

export function Section({ children, ...headerProps }: SectionProps) {
  return (
    <View>
      <SectionHeader {...headerProps} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  title: { flexShrink: 1 },
  content: { gap: spacing.md },
});

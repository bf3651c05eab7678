import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type ColorName } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListItemProps extends Partial<
  Pick<TouchableProps, 'onPress' | 'role' | 'haptic' | 'aria-label' | 'aria-checked'>
> {
  title: string;
  titleColor?: ColorName;
  /** Rendered inside a secondary `Text`. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  showsChevron?: boolean;
  /** Rendered below the subtitle. */
  children?: ReactNode;
}

export function ListItem({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  showsChevron = false,
  children,
  onPress,
  ...controlProps
}: ListItemProps) {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text weight="semibold" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text weight="regular" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
      {showsChevron && <Icon name="chevron-right" color="outline" />}
    </>
  );
  const style = [styles.row, children ? styles.topAligned : null];

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={style} {...controlProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  topAligned: { alignItems: 'flex-start' },
  texts: { flex: 1 },
});

import { View } from 'react-native';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  toneColorNames,
  useTheme,
  type Tone,
} from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  onPress?(): void;
  /** Indicates what `onPress` does. */
  actionIcon?: IconName;
  'aria-label'?: string;
}

export function Banner({
  tone,
  icon,
  title,
  message,
  onPress,
  actionIcon = 'chevron-right',
  ...controlProps
}: BannerProps) {
  const { getToneColors, isLargeText } = useTheme();
  const styles = useStyles();
  const color = toneColorNames[tone].foreground;
  const style = [styles.banner, { backgroundColor: getToneColors(tone).background }];
  const content = (
    <>
      {!isLargeText && (
        <View style={styles.tile}>
          <Icon name={icon} color={color} />
        </View>
      )}
      <View style={styles.texts}>
        <Text weight="bold" color={color}>
          {title}
        </Text>
        {message ? <Text color={color}>{message}</Text> : null}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="status" aria-live="polite" style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={style} {...controlProps}>
      {content}
      <Icon name={actionIcon} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
}));

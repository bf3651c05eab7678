import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, sizes, spacing, useTheme } from '../../../theme';
import { IconButton } from '../Button';
import { Entrance } from '../Entrance';
import { Gradient } from '../Gradient';
import { Text } from '../Text';
import type { ScreenProps } from './types';

const leadingButtons = {
  back: { icon: 'arrow-left', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

interface AppBarProps extends ScreenProps {
  isCollapsed: boolean;
}

export function AppBar({
  title,
  variant,
  heading,
  leadingButton = 'back',
  actions,
  isCollapsed,
}: AppBarProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const paddingTop = useSafeAreaInsets().top;
  const isHero = variant === 'hero';
  const isTab = variant === 'tab';
  // A bar without a heading has its own space. Otherwise it lies over the heading.
  const isOverlay = isTab || Boolean(heading);

  return (
    <View style={[isOverlay && styles.overlay, { paddingTop }]}>
      {!isHero && <View style={[styles.statusBarCover, { height: paddingTop }]} />}
      {isCollapsed && (
        <Entrance motion="fade" style={StyleSheet.absoluteFill}>
          {isHero ? (
            <Gradient circleRadii={[]} style={styles.fill} />
          ) : (
            <View style={styles.background} />
          )}
        </Entrance>
      )}
      <View style={styles.row}>
        {!isTab && leadingButton !== 'none' && (
          <View style={isHero ? styles.filledButton : styles.plainButton}>
            <IconButton
              {...leadingButtons[leadingButton]}
              variant={isHero ? 'onGradient' : 'plain'}
              onPress={() => navigation.goBack()}
            />
          </View>
        )}
        <View style={styles.title}>
          {(isCollapsed || !isOverlay) && (
            <Text
              role="heading"
              aria-hidden={isOverlay}
              variant={isLargeText ? 'subtitle' : 'title'}
              color={isHero ? 'onGradient' : 'text'}
              numberOfLines={isOverlay ? 1 : undefined}
            >
              {title}
            </Text>
          )}
        </View>
        {!isTab && (typeof actions === 'function' ? actions(isCollapsed) : actions)}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  statusBarCover: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  fill: { flex: 1 },
  background: {
    flex: 1,
    backgroundColor: colors.background,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  row: {
    minHeight: sizes.appBar,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    pointerEvents: 'box-none',
  },
  filledButton: { marginRight: spacing.xs },
  // Aligns the icon, rather than its touch target, with the content.
  plainButton: { marginLeft: -spacing.sm },
  title: { flex: 1, paddingLeft: spacing.xs, pointerEvents: 'none' },
}));

import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing } from '../../../theme';
import { Gradient } from '../Gradient';
import { Text } from '../Text';
import { LightStatusBar } from './LightStatusBar';
import type { ScreenProps } from './types';

/** How far the first card of a `hero` screen reaches into the gradient. */
const HERO_OVERLAP = 72;

/** The part of a screen's header that scrolls with its content. */
export function ScreenHeading({ title, variant, heading, actions }: ScreenProps) {
  const safeAreaTop = useSafeAreaInsets().top;

  if (variant === 'hero') {
    return (
      <Gradient style={[styles.hero, { paddingTop: safeAreaTop + sizes.appBar + spacing.md }]}>
        <LightStatusBar />
        <View>{heading}</View>
      </Gradient>
    );
  }
  if (variant === 'stack') {
    return heading ? <View style={{ paddingTop: safeAreaTop + spacing.sm }}>{heading}</View> : null;
  }
  return (
    <View style={[styles.tab, { marginTop: safeAreaTop }]}>
      <View style={styles.title}>
        {heading ?? (
          <Text role="heading" variant="headline">
            {title}
          </Text>
        )}
      </View>
      {typeof actions === 'function' ? actions(false) : actions}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    marginHorizontal: -spacing.xl,
    marginBottom: -HERO_OVERLAP - spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: HERO_OVERLAP + spacing.xl,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  tab: {
    minHeight: sizes.appBar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
  },
  title: { flex: 1, paddingLeft: spacing.xs },
});

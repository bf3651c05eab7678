import { View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { CardList, dividerInsets } from './Card';

export function Skeleton({ rowCount = 3 }: { rowCount?: number }) {
  const styles = useStyles();
  return (
    <CardList accessible role="progressbar" aria-label="Loading" dividerInset={dividerInsets.tile}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Animated.View key={index} style={[styles.row, animations.pulse]}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </Animated.View>
      ))}
    </CardList>
  );
}

const animations = css.create({
  pulse: {
    animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
    animationDuration: '800ms',
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    height: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radii.tile,
    backgroundColor: colors.divider,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: { width: '80%', height: 14, borderRadius: radii.pill, backgroundColor: colors.divider },
  shortLine: { width: '50%' },
}));

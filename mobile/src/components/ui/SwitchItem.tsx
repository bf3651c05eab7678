import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { createThemedStyles, radii } from '../../theme';
import { ListItem, type ListItemProps } from './ListItem';

interface SwitchItemProps extends Pick<ListItemProps, 'title' | 'subtitle' | 'leading'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so it is one large target with one label. */
export function SwitchItem({ value, onChange, ...props }: SwitchItemProps) {
  const styles = useStyles();
  const transitionDuration = useReducedMotion() ? 0 : 150;
  return (
    <ListItem
      role="switch"
      aria-checked={value}
      haptic="light"
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View
            style={[
              styles.thumb,
              value && styles.checkedThumb,
              { transitionProperty: 'transform', transitionDuration },
            ]}
          />
        </View>
      }
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 52,
    height: 32,
    padding: 2,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.outline,
  },
  checkedTrack: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
    transform: [{ translateX: 0 }, { scale: 0.75 }],
  },
  checkedThumb: {
    backgroundColor: colors.onPrimary,
    transform: [{ translateX: 20 }, { scale: 1 }],
  },
}));

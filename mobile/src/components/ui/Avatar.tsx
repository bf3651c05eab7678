import { View } from 'react-native';
import { createThemedStyles, radii, sizes } from '../../theme';
import { computeTextStyle } from '../../theme/typography';
import { Icon } from './Icon';
import { Text } from './Text';

/** The first letters of the first and last words. Empty for a name without letters. */
function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

interface AvatarProps {
  name: string | null;
  size?: number;
  variant?: 'tonal' | 'onGradient';
}

export function Avatar({ name, size = sizes.tile, variant = 'tonal' }: AvatarProps) {
  const styles = useStyles();
  const initials = getInitials(name ?? '');
  const color = variant === 'tonal' ? 'primaryText' : 'gradientStart';
  // The initials follow the circle's size, which the text scale does not change.
  const font = computeTextStyle(size / sizes.tile, 'label', 'bold');
  return (
    <View aria-hidden style={[styles.circle, styles[variant], { width: size, height: size }]}>
      {initials ? (
        <Text color={color} style={font}>
          {initials}
        </Text>
      ) : (
        <Icon name="account-outline" size={size * 0.55} color={color} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
  tonal: { backgroundColor: colors.surfaceVariant },
  onGradient: { backgroundColor: colors.onGradient },
}));

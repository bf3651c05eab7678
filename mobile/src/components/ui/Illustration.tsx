import { View } from 'react-native';
import { createThemedStyles, radii, sizes, useTheme } from '../../theme';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';

export interface IllustrationProps {
  icon: IconName;
  /** Drawn on the outer ring, at the top right and the bottom left. */
  satelliteIcons?: [IconName, IconName];
}

export function Illustration({ icon, satelliteIcons }: IllustrationProps) {
  const styles = useStyles();
  // With large text, the outer ring gives its space to the message.
  const showsOuterRing = !useTheme().isLargeText;
  const center = (
    <View style={styles.innerRing}>
      <Gradient circleRadii={[]} style={styles.disc}>
        <View>
          <Icon name={icon} size={44} color="onGradient" />
        </View>
      </Gradient>
    </View>
  );

  if (!showsOuterRing) return center;
  return (
    <View style={styles.outerRing}>
      {center}
      {satelliteIcons?.map((name, index) => (
        <View
          key={name}
          style={[styles.satellite, index === 0 ? styles.topRight : styles.bottomLeft]}
        >
          <Icon name={name} size={28} color="primaryText" />
        </View>
      ))}
    </View>
  );
}

function createCircle(diameter: number) {
  return {
    width: diameter,
    height: diameter,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
}

const useStyles = createThemedStyles(({ colors, shadows, isLargeText }) => ({
  outerRing: { ...createCircle(200), borderWidth: 1.5, borderColor: colors.track },
  innerRing: { ...createCircle(isLargeText ? 112 : 152), backgroundColor: colors.surfaceVariant },
  disc: { ...createCircle(isLargeText ? 80 : 96), boxShadow: shadows.hero },
  satellite: {
    ...createCircle(sizes.touchTarget + 4),
    position: 'absolute',
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  topRight: { top: 12, right: -8, transform: [{ rotate: '8deg' }] },
  bottomLeft: { bottom: 16, left: -10, transform: [{ rotate: '-8deg' }] },
}));

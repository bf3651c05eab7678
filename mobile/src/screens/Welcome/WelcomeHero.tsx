import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient, LightStatusBar, Logo, Text } from '../../components/ui';
import { radii, spacing, useTheme } from '../../theme';

/** How far the card below reaches into the gradient. */
const CARD_OVERLAP = 94;

interface WelcomeHeroProps {
  title: string;
  message: string;
  isOverlapped: boolean;
}

export function WelcomeHero({ title, message, isOverlapped }: WelcomeHeroProps) {
  const { isLargeText } = useTheme();
  const paddingTop = useSafeAreaInsets().top + (isLargeText ? spacing.md : spacing.xxl);
  return (
    <Gradient
      circleRadii={[88, 152, 220]}
      style={[styles.hero, isOverlapped && styles.overlapped, { paddingTop }]}
    >
      <LightStatusBar />
      <View style={[styles.brand, !isLargeText && styles.spacedBrand]}>
        <Logo size={isLargeText ? 48 : 56} />
        <Text variant={isLargeText ? 'subtitle' : 'title'} color="onGradient">
          Ringnote
        </Text>
      </View>
      <Text role="heading" variant={isLargeText ? 'title' : 'displaySmall'} color="onGradient">
        {title}
      </Text>
      <Text variant="paragraph" weight="medium" color="onGradient">
        {message}
      </Text>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: spacing.sm,
    padding: spacing.xxl,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  overlapped: { paddingBottom: CARD_OVERLAP + spacing.xxxl, marginBottom: -CARD_OVERLAP },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  spacedBrand: { marginBottom: spacing.xxl },
});

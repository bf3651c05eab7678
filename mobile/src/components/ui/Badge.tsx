import { StyleSheet, View } from 'react-native';
import { radii, spacing, toneColorNames, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  isBusy?: boolean;
}

export function Badge({ label, tone, icon, isBusy = false }: BadgeProps) {
  const { getToneColors, textScale } = useTheme();
  const color = toneColorNames[tone].foreground;
  const iconSize = Math.round(18 * textScale);
  return (
    // The outer row keeps the badge at its content's width in a column, and centred in a row.
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: getToneColors(tone).background }]}>
        {isBusy && <Spinner size={iconSize} color={color} />}
        {icon && !isBusy && <Icon name={icon} size={iconSize} color={color} />}
        <Text variant="label" weight="bold" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingVertical: 5,
    paddingLeft: 10,
    paddingRight: spacing.md,
    borderRadius: radii.toast,
  },
  label: { flexShrink: 1 },
});

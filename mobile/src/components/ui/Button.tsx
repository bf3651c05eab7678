import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, spacing, useTheme, type ColorName } from '../../theme';
import type { Haptic } from './haptics';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
}

const buttonColors = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'primaryText', background: 'surfaceVariant' },
  text: { foreground: 'primaryText' },
  plain: { foreground: 'text' },
  danger: { foreground: 'onError', background: 'error' },
  dangerTonal: { foreground: 'error', background: 'errorContainer' },
  onGradient: { foreground: 'onGradient', background: 'gradientControl' },
} satisfies Record<string, ButtonColors>;

const disabledColors: ButtonColors = {
  foreground: 'textSecondary',
  background: 'neutralContainer',
};

type ButtonVariant = keyof typeof buttonColors;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  shape?: 'rounded' | 'pill';
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  haptic?: Haptic;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  shape = 'rounded',
  icon,
  isLoading = false,
  disabled = false,
  style,
  ...props
}: ButtonProps) {
  const { colors, isLargeText } = useTheme();
  const { foreground, background }: ButtonColors = disabled
    ? disabledColors
    : buttonColors[variant];
  const backgroundColor = background && colors[background];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, styles[size], styles[shape], { backgroundColor }, style]}
      {...props}
    >
      {isLoading && <Spinner size={20} color={foreground} />}
      {icon && !isLoading && !isLargeText && <Icon name={icon} size={22} color={foreground} />}
      <Text weight="bold" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({ icon, label, variant = 'plain', color, ...props }: IconButtonProps) {
  const { colors } = useTheme();
  const { foreground, background }: ButtonColors = buttonColors[variant];
  const backgroundColor = background && colors[background];
  return (
    <Touchable aria-label={label} style={[styles.iconButton, { backgroundColor }]} {...props}>
      <Icon name={icon} color={props.disabled ? 'outline' : (color ?? foreground)} />
    </Touchable>
  );
}

/** Lays buttons out side by side, and wraps those whose labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  regular: { minHeight: sizes.control, paddingHorizontal: spacing.xl },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  rounded: { borderRadius: radii.control },
  pill: { borderRadius: radii.pill, paddingHorizontal: spacing.xl },
  label: { flexShrink: 1 },
  iconButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
});

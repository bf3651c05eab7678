import { View } from 'react-native';
import { createThemedStyles, sizes, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
}

export function Checkbox({ label, checked, onChange }: CheckboxProps) {
  const styles = useStyles();
  const size = useTheme().isLargeText ? 32 : 26;
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      haptic="light"
      onPress={() => onChange(!checked)}
      style={styles.target}
    >
      <View style={[styles.box, checked && styles.checkedBox, { width: size, height: size }]}>
        {checked && <Icon name="check-bold" size={size - 8} color="onPrimary" />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  box: {
    borderWidth: 2,
    borderRadius: 9,
    borderColor: colors.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
}));

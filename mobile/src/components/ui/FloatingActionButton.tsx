import { createThemedStyles, radii, sizes } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface FloatingActionButtonProps {
  label: string;
  icon?: IconName;
  onPress(): void;
}

/** Pass it as a screen's `floatingButton`, which positions it. */
export function FloatingActionButton({ label, icon = 'plus', onPress }: FloatingActionButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} haptic="light" onPress={onPress} style={styles.button}>
      <Icon name={icon} size={30} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
    boxShadow: shadows.floatingButton,
  },
}));

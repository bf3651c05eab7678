import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, toneColorNames, useTheme, type ColorName, type Tone } from '../../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = sizes.icon, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  shape?: 'square' | 'circle';
  size?: number;
}

export function IconTile({
  name,
  tone = 'primary',
  shape = 'square',
  size = sizes.tile,
}: IconTileProps) {
  const backgroundColor = useTheme().getToneColors(tone).background;
  return (
    <View style={[styles.tile, styles[shape], { width: size, height: size, backgroundColor }]}>
      <Icon
        name={name}
        size={Math.max(sizes.icon, size / 2)}
        color={toneColorNames[tone].foreground}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  square: { borderRadius: radii.tile },
  circle: { borderRadius: radii.pill },
});

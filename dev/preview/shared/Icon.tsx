import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

export type IconName = keyof typeof glyphs;

export function Icon({ name, size = 24 }: { name: IconName; size?: number }) {
  return (
    <span aria-hidden className="icon" style={{ fontSize: size }}>
      {String.fromCodePoint(glyphs[name])}
    </span>
  );
}

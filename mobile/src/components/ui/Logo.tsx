import Svg, { G, Path, Rect } from 'react-native-svg';
import { lightColors } from '../../theme/colors';

/** The mark on a white tile, in the same colours in both themes. */
export function Logo({ size = 56 }: { size?: number }) {
  const { primary, onPrimary } = lightColors;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width="96" height="96" rx="26" fill={onPrimary} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M44 29a24 24 0 0 1 0 48H24a4 4 0 0 1-4-4V53a24 24 0 0 1 24-24z" fill={primary} />
        <Path d="m33.5 54 7.5 7.5 14-15" stroke={onPrimary} strokeWidth="6" />
        <Path d="M53.9 20.5A34 34 0 0 1 76.5 43.1" stroke={primary} strokeWidth="5.5" />
      </G>
    </Svg>
  );
}

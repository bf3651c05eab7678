export { toneColorNames, type ColorName, type Tone } from './colors';
export { createThemedStyles } from './createThemedStyles';
export { ThemeProvider, useTheme, type Theme } from './ThemeProvider';
export { radii, sizes, spacing } from './tokens';
export { type FontWeight, type TextVariant } from './typography';

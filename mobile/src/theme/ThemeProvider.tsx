import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import type { Settings } from '../services/types';
import { darkColors, lightColors, toneColorNames, type Tone } from './colors';
import { darkShadows, lightShadows } from './tokens';
import {
  combineTextScales,
  computeTextStyle,
  LARGE_TEXT_SCALE,
  type FontWeight,
  type TextVariant,
} from './typography';

function createTheme(isDark: boolean, textScale: number) {
  const colors = isDark ? darkColors : lightColors;
  return {
    isDark,
    colors,
    shadows: isDark ? darkShadows : lightShadows,
    textScale,
    isLargeText: textScale >= LARGE_TEXT_SCALE,
    getTextStyle: (variant: TextVariant, weight?: FontWeight) =>
      computeTextStyle(textScale, variant, weight),
    getToneColors: (tone: Tone) => ({
      foreground: colors[toneColorNames[tone].foreground],
      background: colors[toneColorNames[tone].background],
    }),
  };
}

export type Theme = ReturnType<typeof createTheme>;

const ThemeContext = createContext(createTheme(false, 1));

interface ThemeProviderProps {
  preference?: Settings['theme'];
  textScale?: number;
  children: ReactNode;
}

export function ThemeProvider({
  preference = 'auto',
  textScale = 1,
  children,
}: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const { fontScale } = useWindowDimensions();
  const isDark = (preference === 'auto' ? systemScheme : preference) === 'dark';
  const combinedScale = combineTextScales(textScale, fontScale);
  const theme = useMemo(() => createTheme(isDark, combinedScale), [isDark, combinedScale]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

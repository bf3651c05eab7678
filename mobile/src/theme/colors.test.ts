import { darkColors, lightColors, toneColorNames, type ColorName } from './colors';

/** Relative luminance of `#RRGGBB`, as WCAG 2 defines it. */
function getLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background })),
  );
}

const textPairs = [
  ...combineColors(
    ['text', 'textSecondary', 'primaryText'],
    ['background', 'surface', 'surfaceVariant', 'tabBar', 'segmentTrack'],
  ),
  ...combineColors(['success', 'warning', 'info', 'error'], ['background', 'surface']),
  ...combineColors(['onGradient'], ['gradientStart', 'gradientMiddle', 'gradientEnd']),
  ...combineColors(
    ['onInverse', 'inversePrimary', 'inverseSuccess', 'inverseError'],
    ['inverseSurface'],
  ),
  ...Object.values(toneColorNames),
  { foreground: 'primaryText', background: 'selectedSegment' },
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'onError', background: 'error' },
];

const controlPairs = combineColors(['outline', 'primary'], ['background', 'surface']);

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colours', (_name, colors) => {
  test.each(textPairs)(
    '$foreground text on $background has a contrast of 4.5:1',
    ({ foreground, background }) => {
      expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(controlPairs)(
    '$foreground borders on $background have a contrast of 3:1',
    ({ foreground, background }) => {
      expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
    },
  );
});

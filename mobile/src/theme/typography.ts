/**
 * Each weight is its own font family, named as its file. Android would synthesize a bold face or
 * fall back to Roboto if one of these were combined with `fontWeight` or `fontStyle`.
 */
const fontFamilies = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semibold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
  extrabold: 'Figtree-ExtraBold',
  italic: 'Figtree-Italic',
};

export type FontWeight = keyof typeof fontFamilies;

interface VariantDefinition {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  /** The fraction of the text scale's increase that applies. Headings are large already. */
  scaleFactor: number;
}

const variants = {
  display: { fontSize: 48, lineHeight: 52, weight: 'extrabold', scaleFactor: 0.5 },
  displaySmall: { fontSize: 40, lineHeight: 44, weight: 'extrabold', scaleFactor: 0.5 },
  headline: { fontSize: 32, lineHeight: 38, weight: 'extrabold', scaleFactor: 0.5 },
  title: { fontSize: 24, lineHeight: 30, weight: 'bold', scaleFactor: 1 },
  subtitle: { fontSize: 20, lineHeight: 26, weight: 'bold', scaleFactor: 1 },
  body: { fontSize: 18, lineHeight: 24, weight: 'medium', scaleFactor: 1 },
  paragraph: { fontSize: 18, lineHeight: 26, weight: 'regular', scaleFactor: 1 },
  label: { fontSize: 16, lineHeight: 20, weight: 'semibold', scaleFactor: 1 },
  tabLabel: { fontSize: 14, lineHeight: 18, weight: 'semibold', scaleFactor: 0 },
} satisfies Record<string, VariantDefinition>;

export type TextVariant = keyof typeof variants;

/** The largest scale at which the layouts are tested. Body text is then 27 dp. */
const MAX_TEXT_SCALE = 1.5;

/** From this scale, rows stack their metadata and drop decoration. */
export const LARGE_TEXT_SCALE = 1.3;

/** Multiplies the app's setting by the system's font scale, within 1 and `MAX_TEXT_SCALE`. */
export function combineTextScales(appScale: number, systemScale: number): number {
  return Math.min(appScale * Math.max(systemScale, 1), MAX_TEXT_SCALE);
}

/** Computes every font size and line height in the app. */
export function computeTextStyle(textScale: number, variant: TextVariant, weight?: FontWeight) {
  const definition = variants[variant];
  const scale = 1 + (textScale - 1) * definition.scaleFactor;
  return {
    fontFamily: fontFamilies[weight ?? definition.weight],
    fontSize: Math.round(definition.fontSize * scale),
    lineHeight: Math.round(definition.lineHeight * scale),
    letterSpacing: definition.fontSize > 24 ? definition.fontSize * -0.02 : 0,
  };
}

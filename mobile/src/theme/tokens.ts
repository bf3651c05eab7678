export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = {
  tile: 14,
  control: 16,
  toast: 20,
  card: 24,
  sheet: 28,
  header: 32,
  pill: 999,
} as const;

/** Heights are minimums, so that larger text can grow them. */
export const sizes = {
  touchTarget: 48,
  control: 56,
  row: 72,
  tile: 44,
  icon: 24,
  appBar: 56,
  tabBar: 68,
  floatingButton: 60,
  maxContentWidth: 640,
} as const;

/** Values for the `boxShadow` style. */
export const lightShadows = {
  card: '0 4px 14px rgba(76, 29, 149, 0.07)',
  cardBottom: '0 10px 14px -6px rgba(76, 29, 149, 0.07)',
  tabBar: '0 8px 28px rgba(76, 29, 149, 0.2)',
  hero: '0 12px 26px rgba(124, 58, 237, 0.28)',
  floatingButton: '0 8px 20px rgba(124, 58, 237, 0.38)',
};

export type Shadows = Partial<typeof lightShadows>;

export const darkShadows: Shadows = { tabBar: '0 8px 28px rgba(0, 0, 0, 0.5)' };

export const SPACING = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const RADII = { control: 12, card: 16, sheet: 20, full: 999 } as const;

export const SIZES = {
  /** Height of buttons and inputs, and the minimum touch target. */
  control: 48,
  chip: 36,
  addButton: 56,
} as const;

export const SHADOWS = {
  card: '0px 1px 3px rgba(17, 24, 39, 0.08)',
  floating: '0px 4px 12px rgba(0, 0, 0, 0.25)',
} as const;

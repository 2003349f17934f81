export const GRADIENT_COLORS = ['#14532D', '#166534', '#15803D'] as const;

/** Identical in both themes. */
const FIXED_COLORS = {
  brand: '#15803D',
  onGradient: '#FFFFFF',
  onGradientTint: 'rgba(255, 255, 255, 0.16)',
  progressPrimary: '#22C55E',
  progressSecondary: '#6366F1',
  switchTrack: '#16A34A',
  switchThumb: '#FFFFFF',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#F9FAFB',
  surface: '#FFFFFF',
  surfaceVariant: '#F3F4F6',
  border: '#E5E7EB',
  inputBorder: '#8B929E',
  text: '#111827',
  textSecondary: '#4B5563',
  placeholder: '#666D7A',
  scrim: 'rgba(0, 0, 0, 0.5)',
  primary: '#15803D',
  primaryTint: '#DCFCE7',
  onPrimary: '#FFFFFF',
  secondary: '#4F46E5',
  secondaryTint: '#E0E7FF',
  error: '#B91C1C',
  errorTint: '#FEE2E2',
  onError: '#FFFFFF',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  info: '#1D4ED8',
  infoTint: '#DBEAFE',
  neutral: '#4B5563',
  neutralTint: '#F3F4F6',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

/** A color that has a matching `${Tone}Tint` background. */
export type Tone =
  'primary' | 'secondary' | 'error' | 'warning' | 'info' | 'neutral';

export const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  background: '#000000',
  surface: '#1F1F23',
  surfaceVariant: '#2D2D30',
  border: '#3A3A3D',
  inputBorder: '#71717A',
  text: '#FFFFFF',
  textSecondary: '#A1A1AA',
  placeholder: '#9797A0',
  scrim: 'rgba(0, 0, 0, 0.7)',
  primary: '#4ADE80',
  primaryTint: '#14351F',
  onPrimary: '#052E16',
  secondary: '#A5B4FC',
  secondaryTint: '#27275A',
  error: '#FCA5A5',
  errorTint: '#451A1A',
  onError: '#450A0A',
  warning: '#FCD34D',
  warningTint: '#3D2C0B',
  info: '#93C5FD',
  infoTint: '#172B52',
  neutral: '#A1A1AA',
  neutralTint: '#2D2D30',
};

import type { TextStyle } from 'react-native';

// One family per weight resolves to the same font file on Android and iOS.
const REGULAR = 'Roboto-Regular';
const MEDIUM = 'Roboto-Medium';
const SEMI_BOLD = 'Roboto-SemiBold';
const BOLD = 'Roboto-Bold';

export const TEXT_STYLES = {
  largeAmount: { fontFamily: BOLD, fontSize: 36, lineHeight: 44 },
  heroTitle: { fontFamily: BOLD, fontSize: 28, lineHeight: 34 },
  pageTitle: { fontFamily: BOLD, fontSize: 24, lineHeight: 30 },
  header: { fontFamily: BOLD, fontSize: 20, lineHeight: 26 },
  cardTitle: { fontFamily: SEMI_BOLD, fontSize: 18, lineHeight: 24 },
  rowTitle: { fontFamily: SEMI_BOLD, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: MEDIUM, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: REGULAR, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: SEMI_BOLD, fontSize: 14, lineHeight: 20 },
  smallMedium: { fontFamily: MEDIUM, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: REGULAR, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: SEMI_BOLD, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: REGULAR, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Caps text in fixed headers, which would otherwise fill the screen at 200%. */
export const MAX_HEADER_FONT_SCALE = 1.3;

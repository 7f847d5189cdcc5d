import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { input: 12, card: 16, hero: 22, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  iconTile: 40,
  /** How far the tab bar's centre button extends above the bar. */
  tabButtonOverhang: 26,
} as const;

export const typography = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '800', letterSpacing: -0.5 },
  screenTitle: { fontSize: 27, lineHeight: 33, fontWeight: '700', letterSpacing: -0.4 },
  headline: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.2 },
  title: { fontSize: 19, lineHeight: 25, fontWeight: '700' },
  section: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  rowTitle: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

import type { TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const corner = { small: 12, card: 16, large: 20, control: 26, full: 999 } as const;

export const MIN_TARGET = 44;

export const TAB_BAR = { height: 68, margin: 16 } as const;

export const shadow = {
  card: '0 1px 4px rgba(15, 23, 42, 0.06)',
  floating: '0 4px 14px rgba(15, 23, 42, 0.16)',
} as const;

export const textStyles = {
  caption: { fontSize: 12, lineHeight: 17 },
  tag: { fontSize: 12, lineHeight: 17, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  heading: { fontSize: 18, lineHeight: 25, fontWeight: '700' },
  subtitle: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  figure: { fontSize: 24, lineHeight: 30, fontWeight: '800' },
  title: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  score: { fontSize: 40, lineHeight: 46, fontWeight: '800' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

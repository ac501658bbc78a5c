import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = {
  tag: 8,
  chip: 12,
  thumbnail: 12,
  field: 16,
  fab: 16,
  card: 20,
  sheet: 28,
  full: 999,
};

export const opacities = { pressed: 0.65, disabled: 0.45, scrim: 0.6 };

export const MIN_TOUCH_TARGET = 48;

export const typography = {
  display: { fontSize: 34, lineHeight: 40, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '500' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '500' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  secondary: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

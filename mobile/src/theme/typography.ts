import type { TextStyle } from 'react-native';

export const textStyles = {
  display: { fontSize: 68, lineHeight: 68, fontWeight: '700', letterSpacing: -3 },
  title: { fontSize: 30, lineHeight: 36, fontWeight: '800', letterSpacing: -0.6 },
  headline: { fontSize: 22, lineHeight: 28, fontWeight: '800', letterSpacing: -0.4 },
  subtitle: { fontSize: 17, lineHeight: 24, fontWeight: '700', letterSpacing: -0.2 },
  button: { fontSize: 16, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  overline: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  axisLabel: { fontSize: 11, lineHeight: 16, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/** Reading text scales to 200%. Styles that are already large, or label a graphic, scale less. */
export const maxFontScales: Record<TextVariant, number> = {
  display: 1,
  title: 1.3,
  headline: 1.5,
  subtitle: 1.8,
  button: 1.6,
  body: 2,
  bodyStrong: 2,
  caption: 2,
  captionStrong: 2,
  overline: 1.6,
  axisLabel: 1.3,
};

/** The limit for text in a bar or segment, whose width cannot grow. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

import type { TextStyle } from 'react-native';

/** Each weight is its own family, because Android does not select a bundled font by weight. */
export const fonts = {
  extraLight: 'Outfit_200ExtraLight',
  light: 'Outfit_300Light',
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
  semiBold: 'Outfit_600SemiBold',
} as const;

export const textVariants = {
  title: { fontFamily: fonts.semiBold, fontSize: 32, lineHeight: 40, letterSpacing: -0.5 },
  subtitle: { fontFamily: fonts.medium, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fonts.medium, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

/** The font scale limit of text that is large already, or that sits in a bar of fixed height. */
export const COMPACT_FONT_SCALE = 1.3;

/** The font scale limit of buttons and sheet titles, which must leave room for the content. */
export const PINNED_FONT_SCALE = 1.6;

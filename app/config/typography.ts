import { Platform, type TextStyle } from 'react-native';

/** The web fonts are Latin subsets, so the browser needs a fallback family for other scripts. */
function getFontFamily(postScriptName: string): string {
  return Platform.select({ web: `${postScriptName}, system-ui, sans-serif`, default: postScriptName });
}

export const fonts = {
  title: getFontFamily('Raleway-Bold'),
  regular: getFontFamily('Roboto-Regular'),
  medium: getFontFamily('Roboto-Medium'),
  bold: getFontFamily('Roboto-Bold'),
};

// Raleway's default figures are old-style.
const titleFont: TextStyle = { fontFamily: fonts.title, fontVariant: ['lining-nums'] };
const figureFont: TextStyle = { fontFamily: fonts.bold, fontVariant: ['tabular-nums'] };

export const typography = {
  pageTitle: { ...titleFont, fontSize: 34, lineHeight: 40 },
  title: { ...titleFont, fontSize: 28, lineHeight: 34 },
  heading: { ...titleFont, fontSize: 20, lineHeight: 26 },
  subheading: { ...titleFont, fontSize: 17, lineHeight: 22 },
  action: { ...titleFont, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  bodyBold: { ...figureFont, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionMedium: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  figure: { ...figureFont, fontSize: 22, lineHeight: 28 },
  largeFigure: { ...figureFont, fontSize: 44, lineHeight: 52 },
  heroFigure: { ...figureFont, fontSize: 64, lineHeight: 72 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Safari on iOS zooms the page when an input with a font size under 16 gets focus. */
export const inputTypography = { fontFamily: fonts.regular, fontSize: 16 } satisfies TextStyle;

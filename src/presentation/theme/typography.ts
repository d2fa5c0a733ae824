export const FONTS = {
  regular: 'NotoSans-Regular',
  semiBold: 'NotoSans-SemiBold',
  bold: 'NotoSans-Bold',
};

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 30 },
  title: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 25 },
  button: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  note: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 19 },
  chip: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 17 },
};

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The font scale limit for text in a box of fixed size, such as a card or a tab. */
export const COMPACT_FONT_SCALE = 1.3;

/** No line height, which misaligns an input on iOS. The box around an input shows its focus. */
export const INPUT_TEXT_STYLE = {
  fontFamily: FONTS.regular,
  fontSize: 16,
  outlineStyle: 'solid',
  outlineWidth: 0,
} as const;

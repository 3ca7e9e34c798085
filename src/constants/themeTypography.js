// Each weight is a separate family, because Android does not select a runtime font by weight.
export const fontFamilies = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  rowTitle: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 18 },
};

// A line height misaligns the text of a single-line iOS input.
export const inputTypography = { fontFamily: fontFamilies.regular, fontSize: 16 };

export const MAX_FONT_SCALE = 2;
// Bars, badges and avatars have no room to grow as far as content does.
export const MAX_COMPACT_FONT_SCALE = 1.3;
// Titles start large, and grow less than body text, as in both platforms' own type scales.
export const MAX_TITLE_FONT_SCALE = 1.6;

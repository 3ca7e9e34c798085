import { darkColors, lightColors, tones } from "./themeColors";

const PAGE_TOKENS = ["background", "surface"];
const PAGE_TEXT_TOKENS = [
  "text",
  "textSecondary",
  "primary",
  ...Object.values(tones).map((tone) => tone.foreground),
];

const TEXT_PAIRS = [
  ...PAGE_TEXT_TOKENS.flatMap((text) => PAGE_TOKENS.map((page) => [text, page])),
  ...Object.values(tones).map(({ foreground, container }) => [foreground, container]),
  ["text", "primaryContainer"],
  ["textSecondary", "primaryContainer"],
  ["text", "neutralContainer"],
  ["textSecondary", "neutralContainer"],
  ["onPrimary", "primary"],
  ["onError", "error"],
  ["onHeader", "header"],
  ["onHeader", "headerGradientEnd"],
  ["onHeader", "camera"],
  ["onHeaderSecondary", "header"],
  ["onHeaderSecondary", "headerGradientEnd"],
  ["inverseOnSurface", "inverseSurface"],
  ["inversePrimary", "inverseSurface"],
];

const parseHexColor = (color) => color.match(/\w\w/g).map((channel) => parseInt(channel, 16));

const blendColor = (rgbaColor, backgroundChannels) => {
  const [red, green, blue, alpha] = rgbaColor.match(/[\d.]+/g).map(Number);
  return [red, green, blue].map(
    (channel, index) => channel * alpha + backgroundChannels[index] * (1 - alpha),
  );
};

// Relative luminance and contrast ratio as defined by WCAG 2.2.
const getLuminance = (channels) => {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = (firstChannels, secondChannels) => {
  const luminances = [getLuminance(firstChannels), getLuminance(secondChannels)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("the %s theme", (_, colors) => {
  const getChannels = (token) => parseHexColor(colors[token]);

  test.each(TEXT_PAIRS)("%s on %s has a contrast of at least 4.5", (text, background) => {
    expect(getContrastRatio(getChannels(text), getChannels(background))).toBeGreaterThanOrEqual(
      4.5,
    );
  });

  test("text on a translucent header control has a contrast of at least 4.5", () => {
    const control = blendColor(colors.headerControl, getChannels("header"));

    expect(getContrastRatio(getChannels("onHeader"), control)).toBeGreaterThanOrEqual(4.5);
  });

  test("an input's border has a contrast of at least 3", () => {
    expect(getContrastRatio(getChannels("outline"), getChannels("surface"))).toBeGreaterThanOrEqual(
      3,
    );
  });
});

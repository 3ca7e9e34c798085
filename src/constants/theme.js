import { configureFonts, MD3DarkTheme, MD3LightTheme } from "react-native-paper";
import { darkColors, lightColors } from "./themeColors";
import { fontFamilies, typography } from "./themeTypography";

export { tones } from "./themeColors";
export * from "./themeTypography";

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { input: 8, card: 12, button: 12, floating: 16, sheet: 24, full: 999 };
export const sizes = {
  touchTarget: 44,
  control: 48,
  floatingAction: 56,
  sheetPadding: 20,
  maxColumnWidth: 640,
  maxAccountWidth: 440,
};
export const shadows = { floating: "0 4px 14px rgba(8, 32, 58, 0.28)" };
export const MOTION_DURATION_MS = 220;
export const DISABLED_OPACITY = 0.45;

/** Centres content in a bounded column on wide screens. */
export const columnStyle = { width: "100%", maxWidth: sizes.maxColumnWidth, alignSelf: "center" };

const getMaterialColorRoles = (colors) => ({
  secondary: colors.primary,
  onSecondary: colors.onPrimary,
  secondaryContainer: colors.primaryContainer,
  onSecondaryContainer: colors.onPrimaryContainer,
  tertiary: colors.primary,
  onTertiary: colors.onPrimary,
  tertiaryContainer: colors.primaryContainer,
  onTertiaryContainer: colors.onPrimaryContainer,
  onBackground: colors.text,
  onSurface: colors.text,
  surfaceVariant: colors.neutralContainer,
  onSurfaceVariant: colors.textSecondary,
  surfaceDisabled: colors.neutralContainer,
  onSurfaceDisabled: colors.outline,
  onErrorContainer: colors.error,
  outlineVariant: colors.divider,
  elevation: {
    level0: "transparent",
    level1: colors.surface,
    level2: colors.surface,
    level3: colors.surface,
    level4: colors.surface,
    level5: colors.surface,
  },
});

const createTheme = (baseTheme, colors) => ({
  ...baseTheme,
  colors: { ...baseTheme.colors, ...getMaterialColorRoles(colors), ...colors },
  fonts: { ...configureFonts({ config: { fontFamily: fontFamilies.regular } }), ...typography },
});

export const lightTheme = createTheme(MD3LightTheme, lightColors);
export const darkTheme = createTheme(MD3DarkTheme, darkColors);

export const getNavigationTheme = ({ dark, colors }) => ({
  dark,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.divider,
    notification: colors.error,
  },
  fonts: {
    regular: { fontFamily: fontFamilies.regular, fontWeight: "normal" },
    medium: { fontFamily: fontFamilies.medium, fontWeight: "normal" },
    bold: { fontFamily: fontFamilies.semibold, fontWeight: "normal" },
    heavy: { fontFamily: fontFamilies.bold, fontWeight: "normal" },
  },
});

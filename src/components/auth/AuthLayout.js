import { StyleSheet, useWindowDimensions, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { columnStyle, MAX_COMPACT_FONT_SCALE, radius, sizes, spacing } from "../../constants/theme";
import { useIsShortScreen } from "../../hooks/useIsShortScreen";
import { useIsNarrow } from "../cases/useIsNarrow";
import AppText from "../common/AppText";
import BrandBackground from "../common/BrandBackground";
import Logo from "../common/Logo";

// Keeps the button under the focused field above the keyboard.
const BUTTON_CLEARANCE = 104;

const MIN_WIDTH_WITH_TAGLINE = 290;

const Brand = ({ style }) => {
  const isShortScreen = useIsShortScreen();
  const isCompact = useIsNarrow(MIN_WIDTH_WITH_TAGLINE) || isShortScreen;
  return (
    <View style={[styles.brand, isCompact && styles.compactBrand, style]}>
      <Logo size={isCompact ? 52 : 116} />
      <AppText variant="display" color="onHeader" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        Laurel
      </AppText>
      {!isCompact && (
        <AppText
          color="onHeaderSecondary"
          isCentered
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          Your cases, wherever the call takes you
        </AppText>
      )}
    </View>
  );
};

/**
 * The frame of every step before the case list: the brand above a panel within thumb reach, or on
 * a tablet above a centred card.
 */
const AuthLayout = ({ title, message, children }) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isTablet = useWindowDimensions().width > sizes.maxColumnWidth;

  return (
    <BrandBackground style={{ paddingTop: insets.top }}>
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={BUTTON_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Brand style={isTablet && styles.brandAboveCard} />
        <View
          style={[
            styles.panel,
            { backgroundColor: colors.surface, boxShadow: `0 0 0 1px ${colors.divider}` },
            isTablet ? styles.card : { paddingBottom: insets.bottom + spacing.md },
          ]}
        >
          <View style={styles.heading}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {Boolean(message) && <AppText color="textSecondary">{message}</AppText>}
          </View>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </BrandBackground>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center" },
  brand: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.lg,
  },
  compactBrand: { flexDirection: "row", gap: spacing.sm },
  panel: {
    ...columnStyle,
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: 28,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  brandAboveCard: { flexGrow: 0, paddingBottom: spacing.xxl },
  card: {
    maxWidth: sizes.maxAccountWidth,
    marginBottom: spacing.xxl,
    paddingBottom: spacing.xl,
    borderRadius: radius.sheet,
  },
  heading: { gap: spacing.xs },
});

export default AuthLayout;

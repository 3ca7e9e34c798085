import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import {
  columnStyle,
  MAX_COMPACT_FONT_SCALE,
  radius,
  shadows,
  spacing,
} from "../../constants/theme";
import ActionButton from "./ActionButton";
import AppText from "./AppText";
import Avatar from "./Avatar";
import useAnnouncement from "./useAnnouncement";

// Clears the main tab bar and a form's footer.
const BOTTOM_BAR_CLEARANCE = 140;

const TONE_ICONS = {
  primary: "bell-outline",
  neutral: "information-outline",
  success: "check",
  warning: "alert-outline",
  error: "alert-circle-outline",
};

const ToastCard = ({ tone, title, message, action, onHide }) => {
  const { colors } = useTheme();
  useAnnouncement([title, message].filter(Boolean).join(". "));

  const handleAction = () => {
    onHide();
    action.onPress();
  };

  return (
    <View style={styles.column}>
      <View style={[styles.card, { backgroundColor: colors.inverseSurface }]}>
        <Avatar icon={TONE_ICONS[tone]} tone={tone} size={30} />
        <View accessible role="alert" style={styles.text}>
          {Boolean(title) && (
            <AppText
              variant="label"
              color="inverseOnSurface"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {title}
            </AppText>
          )}
          {Boolean(message) && (
            <AppText
              variant="caption"
              color="inverseOnSurface"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {message}
            </AppText>
          )}
        </View>
        {action && (
          <ActionButton
            variant="text"
            isCompact
            color="inversePrimary"
            maxFontScale={MAX_COMPACT_FONT_SCALE}
            label={action.label}
            onPress={handleAction}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
};

// The library keeps a hidden toast mounted off screen, where a screen reader would still find it.
const TOAST_CONFIG = {
  notice: ({ isVisible, hide, props }) => isVisible && <ToastCard {...props} onHide={hide} />,
};

// The library's own keyboard avoidance works on iOS only.
const ToastHost = () => {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={bottom + BOTTOM_BAR_CLEARANCE}
        avoidKeyboard={false}
      />
    </KeyboardStickyView>
  );
};

const styles = StyleSheet.create({
  column: { ...columnStyle, paddingHorizontal: spacing.lg },
  card: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.floating,
    boxShadow: shadows.floating,
  },
  text: { flex: 1 },
  action: { marginVertical: -spacing.sm, marginRight: -spacing.xs },
});

export default ToastHost;

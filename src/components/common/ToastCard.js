import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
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
import { useToastLayout } from "./ToastLayoutProvider";
import useAnnouncement from "./useAnnouncement";

const TONE_ICONS = {
  primary: "bell-outline",
  neutral: "information-outline",
  success: "check",
  warning: "alert-outline",
  error: "alert-circle-outline",
};

const ToastCard = ({ tone, title, message, action, onHide }) => {
  const { colors } = useTheme();
  const { setToastHeight } = useToastLayout();
  useAnnouncement([title, message].filter(Boolean).join(". "));
  useEffect(() => () => setToastHeight(0), [setToastHeight]);

  const handleAction = () => {
    onHide();
    action.onPress();
  };

  return (
    <View
      testID="toast"
      pointerEvents="box-none"
      onLayout={(event) => setToastHeight(event.nativeEvent.layout.height)}
      style={styles.column}
    >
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

const styles = StyleSheet.create({
  column: { ...columnStyle, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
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

export default ToastCard;

import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { MAX_FONT_SCALE, radius, spacing, tones } from "../../constants/theme";
import ActionButton from "./ActionButton";
import AppText from "./AppText";
import Icon from "./Icon";
import IconAction from "./IconAction";
import useAnnouncement from "./useAnnouncement";
import useFontScale from "./useFontScale";

// With less room than this for the text, the action moves below it.
const MIN_TEXT_WIDTH = 150;

const DEFAULT_ICONS = {
  primary: "information-outline",
  neutral: "information-outline",
  success: "check-circle-outline",
  warning: "alert-outline",
  error: "alert-circle-outline",
};

/** Set `isAnnounced` when the banner is the result of an action, such as a failed save. */
const AlertBanner = ({
  tone = "error",
  icon,
  title,
  message,
  action,
  onDismiss,
  isAnnounced = false,
  maxFontScale = MAX_FONT_SCALE,
  style,
}) => {
  const { colors } = useTheme();
  const { foreground, container } = tones[tone];
  const flexBasis = MIN_TEXT_WIDTH * useFontScale(maxFontScale);
  useAnnouncement(isAnnounced && [title, message].filter(Boolean).join(". "));

  return (
    <View style={[styles.banner, { backgroundColor: colors[container] }, style]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={foreground} />
      <View style={styles.content}>
        <View
          accessible
          role={isAnnounced ? "alert" : undefined}
          style={[styles.text, { flexBasis }]}
        >
          {Boolean(title) && (
            <AppText weight="semibold" maxFontSizeMultiplier={maxFontScale} color={foreground}>
              {title}
            </AppText>
          )}
          {Boolean(message) && (
            <AppText
              variant={title ? "caption" : "body"}
              maxFontSizeMultiplier={maxFontScale}
              color={foreground}
            >
              {message}
            </AppText>
          )}
        </View>
        {action && (
          <ActionButton
            variant="text"
            isCompact
            maxFontScale={maxFontScale}
            color={foreground}
            style={styles.action}
            {...action}
          />
        )}
      </View>
      {onDismiss && (
        <IconAction
          icon="close"
          iconSize={20}
          label="Dismiss"
          color={foreground}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.lg,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  action: { marginHorizontal: -spacing.md, marginVertical: -spacing.xs },
  dismiss: { marginRight: -spacing.md, marginVertical: -spacing.sm },
});

export default AlertBanner;

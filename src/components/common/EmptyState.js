import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { MAX_COMPACT_FONT_SCALE, radius, spacing, tones } from "../../constants/theme";
import { useIsShortScreen } from "../../hooks/useIsShortScreen";
import ActionButton from "./ActionButton";
import AppText from "./AppText";
import Icon from "./Icon";
import Logo from "./Logo";
import useFontScale from "./useFontScale";

const MAX_TITLE_WIDTH = 250;
const MAX_MESSAGE_WIDTH = 300;

/** Shows the logo when it has no `icon`. */
const EmptyState = ({
  icon,
  tone = "primary",
  title,
  message,
  action,
  isCompact = false,
  children,
}) => {
  const { colors } = useTheme();
  const { foreground, container } = tones[tone];
  const fontScale = useFontScale();
  const hasLittleRoom = useIsShortScreen() || fontScale > MAX_COMPACT_FONT_SCALE;
  const circleSize = isCompact || hasLittleRoom ? 64 : 112;

  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <View
        style={[
          styles.circle,
          { width: circleSize, height: circleSize, backgroundColor: colors[container] },
        ]}
      >
        {icon ? (
          <Icon name={icon} size={circleSize * 0.44} color={foreground} />
        ) : (
          <Logo size={circleSize * 0.64} color={foreground} />
        )}
      </View>
      <AppText
        role="heading"
        variant={isCompact ? "rowTitle" : "heading"}
        isCentered
        style={{ maxWidth: MAX_TITLE_WIDTH * fontScale }}
      >
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText
          color="textSecondary"
          isCentered
          style={{ maxWidth: MAX_MESSAGE_WIDTH * fontScale }}
        >
          {message}
        </AppText>
      )}
      {action && <ActionButton variant="tonal" style={styles.action} {...action} />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  compact: { flexGrow: 0, paddingVertical: spacing.xl },
  circle: {
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.md,
    borderRadius: radius.full,
  },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
});

export default EmptyState;

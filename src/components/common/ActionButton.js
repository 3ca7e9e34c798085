import { ActivityIndicator, StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { DISABLED_OPACITY, MAX_FONT_SCALE, radius, sizes, spacing } from "../../constants/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

const VARIANTS = {
  primary: { foreground: "onPrimary", container: "primary" },
  tonal: { foreground: "onPrimaryContainer", container: "primaryContainer" },
  outlined: { foreground: "primary", border: "outline" },
  text: { foreground: "primary" },
  danger: { foreground: "onError", container: "error" },
  header: { foreground: "onHeader" },
  overlay: { foreground: "onHeader", container: "headerControl" },
};

const ActionButton = ({
  label,
  icon,
  variant = "primary",
  color,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  maxFontScale = MAX_FONT_SCALE,
  style,
  ...touchableProps
}) => {
  const { colors } = useTheme();
  const { foreground, container, border } = VARIANTS[variant];
  const contentColor = color ?? foreground;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[container] },
        border && { borderWidth: 1, borderColor: colors[border] },
        isDisabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={contentColor} />}
      <AppText
        variant={isCompact ? "label" : "rowTitle"}
        color={contentColor}
        isCentered
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  compact: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});

export default ActionButton;

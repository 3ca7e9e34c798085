import { Pressable, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { MAX_FONT_SCALE, radius, sizes, spacing } from "../../constants/theme";
import AppText from "./AppText";
import Icon from "./Icon";

/** `role` is "checkbox" for a filter, "radio" for one choice of several, "button" for an action. */
const ChoiceChip = ({
  label,
  role = "checkbox",
  isSelected = false,
  icon,
  trailingIcon,
  isCompact = false,
  maxFontScale = MAX_FONT_SCALE,
  ...pressableProps
}) => {
  const { colors } = useTheme();
  const foreground = isSelected ? "onPrimaryContainer" : "text";
  const isCheckable = role !== "button";
  const leadingIcon = isCheckable && isSelected ? "check" : icon;
  const iconSize = isCompact ? 14 : 16;
  const chipColors = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer }
    : { backgroundColor: colors.surface, borderColor: colors.divider };

  // The touch target is taller than the visible chip, so a ripple would not match its shape.
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isCheckable ? isSelected : undefined}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
      {...pressableProps}
    >
      <View
        style={[
          styles.chip,
          isCompact && styles.compact,
          leadingIcon && styles.withIcon,
          chipColors,
        ]}
      >
        {leadingIcon && <Icon name={leadingIcon} size={iconSize} color={foreground} />}
        <AppText
          variant={isCompact ? "chip" : "label"}
          weight="medium"
          maxFontSizeMultiplier={maxFontScale}
          color={foreground}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={foreground} />}
      </View>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: "100%",
    justifyContent: "center",
    paddingVertical: spacing.xs,
  },
  pressed: { opacity: 0.6 },
  chip: {
    minHeight: 34,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.sheet,
  },
  compact: { minHeight: 28, paddingHorizontal: 10 },
  withIcon: { paddingLeft: spacing.sm },
  label: { flexShrink: 1 },
});

export default ChoiceChip;

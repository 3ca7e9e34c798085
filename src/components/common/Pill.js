import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { MAX_FONT_SCALE, radius, spacing, tones } from "../../constants/theme";
import AppText from "./AppText";
import Icon from "./Icon";

const Pill = ({ label, icon, tone = "neutral", maxFontScale = MAX_FONT_SCALE, style }) => {
  const { colors } = useTheme();
  const { foreground, container } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[container] }, style]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText
        variant="chip"
        maxFontSizeMultiplier={maxFontScale}
        color={foreground}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});

export default Pill;

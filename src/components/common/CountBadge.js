import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { MAX_COMPACT_FONT_SCALE, radius } from "../../constants/theme";
import AppText from "./AppText";

const MAX_DISPLAYED_COUNT = 99;

const CountBadge = ({ count, label, style }) => {
  const { colors } = useTheme();
  if (!count) return null;
  return (
    <View
      role="img"
      accessible
      aria-label={label ?? String(count)}
      style={[styles.badge, { backgroundColor: colors.primary }, style]}
    >
      <AppText
        variant="chip"
        weight="semibold"
        color="onPrimary"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: radius.full,
    alignItems: "center",
    justifyContent: "center",
  },
});

export default CountBadge;

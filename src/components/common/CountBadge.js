import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { MAX_COMPACT_FONT_SCALE, radius } from "../../constants/theme";
import AppText from "./AppText";
import useFontScale from "./useFontScale";

const BADGE_SIZE = 20;
const MAX_DISPLAYED_COUNT = 99;

const CountBadge = ({ count, label, style }) => {
  const { colors } = useTheme();
  const size = BADGE_SIZE * useFontScale(MAX_COMPACT_FONT_SCALE);
  if (!count) return null;
  return (
    <View
      role="img"
      accessible
      aria-label={label ?? String(count)}
      style={[
        styles.badge,
        { minWidth: size, minHeight: size, backgroundColor: colors.primary },
        style,
      ]}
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
    paddingHorizontal: 5,
    borderRadius: radius.full,
    alignItems: "center",
    justifyContent: "center",
  },
});

export default CountBadge;

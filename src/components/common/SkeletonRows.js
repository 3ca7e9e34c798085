import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { radius, spacing } from "../../constants/theme";
import Card from "./Card";

const PULSE_DURATION_MS = 900;
const TITLE_WIDTHS = ["62%", "48%", "70%"];

const SkeletonRows = ({ rowCount = 5, hasAvatar = true, label = "Loading" }) => {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const fill = { backgroundColor: colors.divider };

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <View accessible role="progressbar" aria-label={label}>
      <Card hasRows>
        {Array.from({ length: rowCount }, (_, index) => (
          <Animated.View key={index} style={[styles.row, pulseStyle]}>
            {hasAvatar && <View style={[styles.avatar, fill]} />}
            <View style={styles.lines}>
              <View
                style={[styles.title, fill, { width: TITLE_WIDTHS[index % TITLE_WIDTHS.length] }]}
              />
              <View style={[styles.caption, fill]} />
            </View>
          </Animated.View>
        ))}
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  avatar: { width: 40, height: 40, borderRadius: radius.full },
  lines: { flex: 1, gap: spacing.sm },
  title: { height: 14, borderRadius: radius.full },
  caption: { height: 10, width: "36%", borderRadius: radius.full },
});

export default SkeletonRows;

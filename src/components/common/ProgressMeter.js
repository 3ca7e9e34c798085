import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { radius } from "../../constants/theme";

const ProgressMeter = ({ value, total, label, color = "primary", style }) => {
  const { colors } = useTheme();
  const percentage = total > 0 ? Math.min(100, (value / total) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      style={[styles.track, { backgroundColor: colors.neutralContainer }, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.full },
  fill: { height: "100%", borderRadius: radius.full },
});

export default ProgressMeter;

import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { radius, spacing } from "../../constants/theme";

const PasscodeDots = ({ filledCount, totalCount }) => {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={`${filledCount} of ${totalCount} digits entered`}
      style={styles.row}
    >
      {Array.from({ length: totalCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            { borderColor: colors.onHeader },
            index < filledCount && { backgroundColor: colors.onHeader },
          ]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center", gap: spacing.lg },
  dot: { width: 14, height: 14, borderWidth: 2, borderRadius: radius.full },
});

export default PasscodeDots;

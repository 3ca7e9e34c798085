import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import Touchable from "./Touchable";

/**
 * The layout that all rows share. `leading` and `trailing` are outside the pressable area, because a
 * screen reader cannot reach a button inside another button.
 */
const ListRow = ({ onPress, label, leading, trailing, style, children, ...touchableProps }) => {
  const Content = onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <Content
        onPress={onPress}
        aria-label={label}
        style={[
          styles.content,
          leading && styles.afterLeading,
          trailing && styles.beforeTrailing,
          style,
        ]}
        {...touchableProps}
      >
        {children}
      </Content>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  leading: { paddingLeft: 6 },
  afterLeading: { paddingLeft: spacing.xs },
  beforeTrailing: { paddingRight: spacing.sm },
  trailing: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingRight: spacing.md,
  },
});

export default ListRow;

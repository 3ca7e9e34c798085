import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import useFontScale from "../common/useFontScale";

const MIN_FIELD_WIDTH = 140;

/** Places inputs side by side, and stacks them on a narrow phone or with large text. */
const FieldRow = ({ children }) => {
  const fontScale = useFontScale();
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>{child}</View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});

export default FieldRow;

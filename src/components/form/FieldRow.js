import { Children } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "../../constants/theme";

const MIN_FIELD_WIDTH = 120;

/** Places inputs side by side, and stacks them when large text leaves too little room. */
const FieldRow = ({ children }) => {
  const { fontScale } = useWindowDimensions();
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

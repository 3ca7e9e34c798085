import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import ActionButton from "./ActionButton";

/** Tonal buttons side by side, which wrap when they do not fit. False `actions` are skipped. */
const ButtonRow = ({ actions, isCompact }) => (
  <View style={styles.row}>
    {actions.filter(Boolean).map((action) => (
      <ActionButton
        key={action.label}
        variant="tonal"
        isCompact={isCompact}
        style={styles.button}
        {...action}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1 },
});

export default ButtonRow;

import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import ActionButton from "./ActionButton";
import AppText from "./AppText";

/** A list has no gap between its items, so `isInList` gives the label margins of its own. */
const SectionLabel = ({ color = "textSecondary", action, isInList = false, style, children }) => (
  <View style={[styles.row, isInList ? styles.inList : styles.inPage, style]}>
    <AppText role="heading" variant="label" color={color} style={styles.label}>
      {children}
    </AppText>
    {action && <ActionButton variant="text" isCompact style={styles.action} {...action} />}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  inPage: { marginTop: spacing.xs, marginBottom: -spacing.xs },
  inList: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  label: { flex: 1 },
  action: { margin: -spacing.md, marginLeft: 0 },
});

export default SectionLabel;

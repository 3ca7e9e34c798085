import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import AppText from "../common/AppText";
import Icon from "../common/Icon";

const CaptionText = ({ children }) => (
  <AppText variant="caption" color="textSecondary" numberOfLines={2} style={styles.text}>
    {children}
  </AppText>
);

/** The icon tells the coworker's name from the decedent's. */
const TaskCaption = ({ subject, assignee }) => (
  <>
    {Boolean(subject) && <CaptionText>{subject}</CaptionText>}
    {Boolean(assignee) && (
      <View style={styles.assignee}>
        <Icon name="account-outline" size={14} />
        <CaptionText>{assignee}</CaptionText>
      </View>
    )}
  </>
);

const styles = StyleSheet.create({
  assignee: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  text: { flexShrink: 1 },
});

export default TaskCaption;

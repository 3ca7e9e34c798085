import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import ActionButton from "../common/ActionButton";
import AlertBanner from "../common/AlertBanner";

/** `olderState` is from `useCaseHistory`. */
const HistoryFooter = ({ olderState, onShowOlder }) => {
  if (olderState === "none") return null;
  return (
    <View style={styles.footer}>
      {olderState === "offline" && (
        <AlertBanner
          tone="neutral"
          icon="cloud-off-outline"
          message="Earlier changes will appear when there is a connection."
        />
      )}
      {olderState === "failed" && (
        <AlertBanner
          isAnnounced
          message="Earlier changes could not be loaded."
          action={{ label: "Try again", onPress: onShowOlder }}
        />
      )}
      {(olderState === "available" || olderState === "loading") && (
        <ActionButton
          variant="tonal"
          label="Show earlier changes"
          isLoading={olderState === "loading"}
          onPress={onShowOlder}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ footer: { paddingTop: spacing.md } });

export default HistoryFooter;

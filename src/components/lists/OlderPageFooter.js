import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { useIsOnline } from "../../hooks/useConnection";
import ActionButton from "../common/ActionButton";
import AlertBanner from "../common/AlertBanner";

const FooterContent = ({ noun, needsConnection = true, isFetching, hasFailed, showOlderPage }) => {
  const isOnline = useIsOnline();
  if (needsConnection && !isOnline) {
    return (
      <AlertBanner
        tone="neutral"
        icon="cloud-off-outline"
        message={`Older ${noun} need a connection.`}
      />
    );
  }
  if (hasFailed) {
    return (
      <AlertBanner
        isAnnounced
        message={`Older ${noun} could not be loaded.`}
        action={{ label: "Try again", onPress: showOlderPage }}
      />
    );
  }
  return (
    <ActionButton
      variant="text"
      label={`Show older ${noun}`}
      isLoading={isFetching}
      onPress={showOlderPage}
    />
  );
};

/** The end of a paged list. `noun` is plural, such as "notes". */
const OlderPageFooter = (props) => (
  <View style={styles.footer}>
    <FooterContent {...props} />
  </View>
);

const styles = StyleSheet.create({ footer: { paddingVertical: spacing.md } });

export default OlderPageFooter;

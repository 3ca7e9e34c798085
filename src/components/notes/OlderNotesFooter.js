import { useIsOnline } from "../../hooks/useConnection";
import ActionButton from "../common/ActionButton";
import AlertBanner from "../common/AlertBanner";
import AppText from "../common/AppText";

const OlderNotesFooter = ({ isFetching, hasFailed, showOlderPage }) => {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <AppText variant="caption" color="textSecondary" isCentered>
        Older notes need a connection.
      </AppText>
    );
  }
  if (hasFailed) {
    return (
      <AlertBanner
        message="Older notes could not be loaded."
        action={{ label: "Try again", onPress: showOlderPage }}
      />
    );
  }
  return (
    <ActionButton
      variant="text"
      label="Show older notes"
      isLoading={isFetching}
      onPress={showOlderPage}
    />
  );
};

export default OlderNotesFooter;

import { useIsOnline } from "../../hooks/useConnection";
import ActionButton from "../common/ActionButton";
import AlertBanner from "../common/AlertBanner";
import AppText from "../common/AppText";

/** The end of a list from `useCaseDocumentPages`. `noun` is plural, such as "notes". */
const OlderPageFooter = ({ noun, isFetching, hasFailed, showOlderPage }) => {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <AppText variant="caption" color="textSecondary" isCentered>
        Older {noun} need a connection.
      </AppText>
    );
  }
  if (hasFailed) {
    return (
      <AlertBanner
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

export default OlderPageFooter;

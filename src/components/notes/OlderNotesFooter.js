import { useIsOnline } from "../../hooks/useConnection";
import ActionButton from "../common/ActionButton";
import AppText from "../common/AppText";

const OlderNotesFooter = ({ onPress }) =>
  useIsOnline() ? (
    <ActionButton variant="text" label="Show older notes" onPress={onPress} />
  ) : (
    <AppText variant="caption" color="textSecondary" isCentered>
      Older notes need a connection.
    </AppText>
  );

export default OlderNotesFooter;

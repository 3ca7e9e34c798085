import { describeMutation } from "../../../domain/mutations/describeMutation";
import { useChangeContext, useChangeSubject } from "../../hooks/useChangeContext";
import { useIsOnline } from "../../hooks/useConnection";
import { useSession } from "../../hooks/useSession";
import ActionButton from "../common/ActionButton";
import AlertBanner from "../common/AlertBanner";
import BottomSheet from "../common/BottomSheet";
import ChangeValues from "./ChangeValues";
import FailedChangeActions from "./FailedChangeActions";

const StateBanner = ({ entry }) => {
  if (entry.state === "failed") {
    return <AlertBanner title="Not accepted" message={entry.result.message} />;
  }
  const message = entry.isHeld
    ? "It will be sent after an earlier change that needs your attention."
    : "It will be sent as soon as there is a connection.";
  return (
    <AlertBanner
      tone="neutral"
      icon="cellphone-check"
      title="Safe on this phone"
      message={message}
    />
  );
};

/** A waiting or failed change: what was entered, and what can be done with it. */
const QueuedChangeSheet = ({ entry, isOpen, onClose }) => {
  const { mutation } = entry;
  const { sync } = useSession();
  const isOnline = useIsOnline();
  const changes = describeMutation(mutation, useChangeContext(mutation));
  const subject = useChangeSubject(mutation);

  const renderFooter = () => {
    if (entry.state === "failed") {
      return <FailedChangeActions entry={entry} changes={changes} onClose={onClose} />;
    }
    return isOnline && !entry.isHeld && <ActionButton label="Send now" onPress={sync.resume} />;
  };

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={entry.title}
      message={subject}
      footer={renderFooter()}
    >
      <StateBanner entry={entry} />
      <ChangeValues changes={changes} />
    </BottomSheet>
  );
};

export default QueuedChangeSheet;

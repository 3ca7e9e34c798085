import { formatQuantity } from "../../../domain/quantity";
import { useAccount } from "../../hooks/useAccount";
import { useIsOnline } from "../../hooks/useConnection";
import { useUnsentCount } from "../../hooks/useUnsentCount";
import AlertBanner from "../common/AlertBanner";
import ConfirmSheet from "../common/ConfirmSheet";

const SignOutSheet = ({ isOpen, onClose }) => {
  const { signOut } = useAccount();
  const unsentCount = useUnsentCount();
  const isOnline = useIsOnline();

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title="Sign out of Laurel?"
      message="Cases are erased from this phone and download again at your next sign-in."
      confirmLabel="Sign out"
      isDestructive
      onConfirm={signOut}
      onClose={onClose}
    >
      {unsentCount > 0 && (
        <AlertBanner
          tone="warning"
          icon="cloud-upload-outline"
          title={`${formatQuantity(unsentCount, "change")} not sent yet`}
          message="Your work is kept, hidden from the next person, and sent in your name when there is a connection."
        />
      )}
      {!isOnline && (
        <AlertBanner
          tone="neutral"
          icon="cloud-off-outline"
          title="You are offline"
          message="Signing in again needs a connection."
        />
      )}
    </ConfirmSheet>
  );
};

export default SignOutSheet;

import { formatQuantity } from "../../../domain/quantity";
import { useAccount } from "../../hooks/useAccount";
import { useObservable } from "../../hooks/useObservable";
import AlertBanner from "../common/AlertBanner";

const NOTICES = {
  unlockFailed: {
    icon: "lock-outline",
    title: "Quick unlock did not succeed",
    message: "Sign in with your password to continue.",
  },
  tokenRevoked: {
    icon: "shield-key-outline",
    title: "Please sign in again",
    message: "Your password or two-factor sign-in has changed. Your unsent work is kept.",
  },
  storageReset: {
    icon: "database-refresh-outline",
    title: "Please sign in again",
    message: "The data saved on this phone could not be opened. Your cases will download again.",
  },
};

/** Why the last user was signed out, and how many changes signed-out users left on the phone. */
const SignInNotices = () => {
  const { notice, outbox } = useAccount();
  const { sendingCount, heldCount } = useObservable(outbox.state);

  return (
    <>
      {notice && <AlertBanner tone="primary" isAnnounced {...NOTICES[notice]} />}
      {sendingCount > 0 && (
        <AlertBanner
          tone="warning"
          icon="cloud-upload-outline"
          title={`${formatQuantity(sendingCount, "change")} not sent yet`}
          message="Sending continues when this phone has a connection."
        />
      )}
      {heldCount > 0 && (
        <AlertBanner
          tone="warning"
          icon="cloud-alert-outline"
          title={`${formatQuantity(heldCount, "change")} kept on this phone`}
          message="The author needs to sign in here to finish sending."
        />
      )}
    </>
  );
};

export default SignInNotices;

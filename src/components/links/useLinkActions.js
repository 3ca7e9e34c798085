import { getEmailUrl } from "../../../domain/family/contact";
import { formatPhone, getCallUrl, getSmsUrl } from "../../../domain/phone";
import { useAdapters } from "../../hooks/useAdapters";
import { showToast } from "../common/showToast";

const createReporter = (title, message) => () => showToast({ tone: "error", title, message });

/** Opens the phone's own apps. A device without one, such as a tablet, shows the address instead. */
const useLinkActions = () => {
  const { links } = useAdapters();
  return {
    startCall: (phone) =>
      links
        .openUrl(getCallUrl(phone))
        .catch(createReporter("This device cannot make calls", formatPhone(phone))),
    composeText: (phone) =>
      links
        .openUrl(getSmsUrl(phone))
        .catch(createReporter("This device cannot send texts", formatPhone(phone))),
    composeEmail: (email) =>
      links
        .openUrl(getEmailUrl(email))
        .catch(createReporter("This device has no email app", email)),
    openDirections: (address) =>
      links.openDirections(address).catch(createReporter("This device has no maps app", address)),
    openSettings: () =>
      links
        .openSettings()
        .catch(createReporter("Settings could not be opened", "Open it from the home screen.")),
  };
};

export default useLinkActions;

import { getEmailUrl } from "../../../domain/family/contact";
import { formatPhone, getCallUrl, getSmsUrl } from "../../../domain/phone";
import { useAdapters } from "../../hooks/useAdapters";
import { showToast } from "../common/showToast";

/** Opens the phone's own apps. A device without one, such as a tablet, shows the address instead. */
const useContactLinks = () => {
  const { links } = useAdapters();
  const openUrl = (url, title, message) =>
    links.openUrl(url).catch(() => showToast({ tone: "error", title, message }));

  return {
    callContact: ({ phone }) =>
      openUrl(getCallUrl(phone), "This device cannot make calls", formatPhone(phone)),
    textContact: ({ phone }) =>
      openUrl(getSmsUrl(phone), "This device cannot send texts", formatPhone(phone)),
    emailContact: ({ email }) => openUrl(getEmailUrl(email), "This device has no email app", email),
  };
};

export default useContactLinks;

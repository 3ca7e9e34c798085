import { useAdapters } from "../../hooks/useAdapters";
import { showToast } from "../common/showToast";

/** Returns `copyText(text)`, which tells the user whether `subject`, such as "Key", was copied. */
export const useCopyText = (subject) => {
  const { clipboard } = useAdapters();

  return (text) =>
    clipboard.copyText(text).then(
      () => showToast({ tone: "success", title: `${subject} copied` }),
      () =>
        showToast({ tone: "error", title: `${subject} not copied`, message: "Please try again." }),
    );
};

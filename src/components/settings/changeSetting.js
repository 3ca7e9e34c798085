import { showToast } from "../common/showToast";

/** Runs `change`, and tells the user when the secure store refuses it. */
export const changeSetting = (change) =>
  change().catch(() =>
    showToast({ tone: "error", title: "The setting was not saved", message: "Please try again." }),
  );

import { useCallback } from "react";

import { useSession } from "./useSession";

/**
 * Returns `runSave(save)` for a write made outside a form. It calls `save(session)`, resolves with
 * whether that succeeded, and reports a failure, such as a full disk, to the user.
 */
export const useSaveAction = () => {
  const session = useSession();
  return useCallback(
    async (save) => {
      try {
        await save(session);
        return true;
      } catch (error) {
        session.sync.events.emit("saveFailed", error);
        return false;
      }
    },
    [session],
  );
};

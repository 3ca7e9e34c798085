import { useEffect, useEffectEvent, useState } from "react";

import { deleteDraft, readDraft, saveDraft } from "../services/drafts";
import { useOrganisation } from "./useOrganisation";
import { useSession } from "./useSession";

/**
 * Reads the draft stored under `draftKey` in this organisation and passes it to `onRestore`.
 * `storeDraft(null)` deletes it. Writes are not debounced, because a kill gives no warning.
 */
export const useDraftStorage = (draftKey, onRestore) => {
  const session = useSession();
  const key = `${useOrganisation().id}/${draftKey}`;
  const [loadedKey, setLoadedKey] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  const restoreDraft = useEffectEvent(onRestore);

  useEffect(() => {
    let isCurrent = true;
    const loadDraft = async () => {
      try {
        const draft = await readDraft(session, key);
        if (isCurrent && draft) restoreDraft(draft);
      } catch {
        setHasFailed(true);
      }
      if (isCurrent) setLoadedKey(key);
    };
    loadDraft();
    return () => {
      isCurrent = false;
    };
  }, [session, key]);

  const storeDraft = async (value) => {
    try {
      await (value === null ? deleteDraft(session, key) : saveDraft(session, key, value));
      if (hasFailed) setHasFailed(false);
    } catch {
      setHasFailed(true);
    }
  };

  return { isLoaded: loadedKey === key, hasFailed, storeDraft };
};

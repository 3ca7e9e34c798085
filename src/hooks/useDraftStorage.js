import { useEffect, useEffectEvent, useState } from "react";

import { deleteDraft, readDraft, saveDraft } from "../services/drafts";
import { useSession } from "./useSession";

/**
 * Reads the draft stored under `key` and passes it to `onRestore` if there is one.
 * `storeDraft(null)` deletes it. Writes are not debounced, because a kill gives no warning.
 */
export const useDraftStorage = (key, onRestore) => {
  const session = useSession();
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

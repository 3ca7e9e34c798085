import { dequal } from "dequal";
import { useState } from "react";

import { useDraftStorage } from "./useDraftStorage";

/**
 * State for unsent text, such as a note or a reply, that survives leaving the screen and a kill.
 * The value is any JSON. Call `clearDraft` once it is saved or discarded.
 */
export const useDraft = (key, emptyValue = "") => {
  const [draft, setDraft] = useState(null);
  const currentDraft = draft?.key === key ? draft : null;

  const { isLoaded, hasFailed, storeDraft } = useDraftStorage(key, (value) =>
    setDraft((typedDraft) =>
      typedDraft?.key === key ? typedDraft : { key, value, isRestored: true },
    ),
  );

  const setValue = (value) => {
    setDraft({ key, value, isRestored: false });
    return storeDraft(dequal(value, emptyValue) ? null : value);
  };

  return {
    value: currentDraft?.value ?? emptyValue,
    setValue,
    clearDraft: () => setValue(emptyValue),
    isRestored: currentDraft?.isRestored ?? false,
    isLoaded,
    hasFailed,
  };
};

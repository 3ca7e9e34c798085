import { useRef } from "react";

import { useDraft } from "../../hooks/useDraft";
import { useSaveAction } from "../../hooks/useSaveAction";

const DRAFT_WARNING = "This phone could not keep a draft.";

/**
 * The stored draft of a `ComposerBar`. `submitDraft(save)` calls `save(session)` once, however often
 * Send is tapped. If that succeeds, it clears the draft and calls `onSaved`.
 */
const useComposer = ({ draftKey, emptyValue, onSaved }) => {
  const runSave = useSaveAction();
  const draft = useDraft(draftKey, emptyValue);
  const isSavingRef = useRef(false);

  const submitDraft = async (save) => {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    if (await runSave(save)) {
      await draft.clearDraft();
      onSaved();
    }
    isSavingRef.current = false;
  };

  return {
    value: draft.value,
    setValue: draft.setValue,
    draftError: draft.hasFailed ? DRAFT_WARNING : null,
    submitDraft,
  };
};

export default useComposer;

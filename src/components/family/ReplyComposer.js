import { useRef } from "react";

import { getMessageLengthError } from "../../../domain/family/message";
import { useDraft } from "../../hooks/useDraft";
import { useOrganisation } from "../../hooks/useOrganisation";
import { useSaveAction } from "../../hooks/useSaveAction";
import { sendMessage } from "../../services/family";
import ComposerBar from "../common/ComposerBar";
import ComposerInput from "../common/ComposerInput";

const DRAFT_WARNING = "This phone could not keep a draft.";

const ReplyComposer = ({ caseId, onQueued }) => {
  const orgId = useOrganisation().id;
  const runSave = useSaveAction();
  const isSavingRef = useRef(false);
  const draft = useDraft(`reply/${caseId}`);
  const body = draft.value.trim();
  const lengthError = getMessageLengthError(body);

  const sendReply = async () => {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    if (await runSave((session) => sendMessage(session, { orgId, caseId }, body))) {
      await draft.clearDraft();
      onQueued();
    }
    isSavingRef.current = false;
  };

  return (
    <ComposerBar
      isSendDisabled={body === "" || Boolean(lengthError)}
      onSend={sendReply}
      error={lengthError ?? (draft.hasFailed ? DRAFT_WARNING : null)}
    >
      <ComposerInput
        placeholder="Reply to the family"
        value={draft.value}
        onChangeText={draft.setValue}
      />
    </ComposerBar>
  );
};

export default ReplyComposer;

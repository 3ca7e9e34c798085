import { getMessageLengthError } from "../../../domain/family/message";
import { useOrganisation } from "../../hooks/useOrganisation";
import { sendMessage } from "../../services/family";
import ComposerBar from "../common/ComposerBar";
import ComposerInput from "../common/ComposerInput";
import useComposer from "../composer/useComposer";

const ReplyComposer = ({ caseId, onQueued }) => {
  const orgId = useOrganisation().id;
  const { value, setValue, draftError, submitDraft } = useComposer({
    draftKey: `reply/${caseId}`,
    emptyValue: "",
    onSaved: onQueued,
  });
  const body = value.trim();
  const lengthError = getMessageLengthError(body);

  return (
    <ComposerBar
      isSendDisabled={body === "" || Boolean(lengthError)}
      onSend={() => submitDraft((session) => sendMessage(session, { orgId, caseId }, body))}
      error={lengthError ?? draftError}
    >
      <ComposerInput placeholder="Reply to the family" value={value} onChangeText={setValue} />
    </ComposerBar>
  );
};

export default ReplyComposer;

import { useState } from "react";

import { parseTagCode } from "../../../domain/custody/records";
import { formatTagCode } from "../../../domain/custody/tags";
import { useCodeGenerator } from "../../hooks/useCodeGenerator";
import { useSession } from "../../hooks/useSession";
import { moveConflictToCode } from "../../services/tagConflicts";
import ActionButton from "../common/ActionButton";
import { showToast } from "../common/showToast";
import TextField from "../common/TextField";
import { CODE_INPUT_PROPS } from "./CodeEntry";

const SAVE_ERROR = "This could not be saved. Your entries are still on this phone.";

/** Moves a refused `assignment` mutation, with its held scans, to another code. */
const ReplacementCodeForm = ({ assignment, personName, onSaved }) => {
  const session = useSession();
  const generateCode = useCodeGenerator();
  const [text, setText] = useState("");
  const [error, setError] = useState(null);
  const [isSaving, setIsSaving] = useState(false);

  const changeText = (nextText) => {
    setText(nextText);
    setError(null);
  };

  const saveCode = async () => {
    const { success, data: code, error: parseError } = parseTagCode(text);
    if (!success) {
      setError(parseError);
      return;
    }
    setIsSaving(true);
    try {
      await moveConflictToCode(session, assignment, code);
      showToast({
        tone: "success",
        title: `Entries moved to tag ${formatTagCode(code)}`,
        message: personName,
      });
      onSaved();
    } catch (saveError) {
      setError(saveError.userMessage ?? SAVE_ERROR);
      setIsSaving(false);
    }
  };

  return (
    <>
      <TextField
        label="New tag code"
        hint="Type the code of a spare tag, or generate one and write it on a blank tag."
        value={text}
        error={error}
        returnKeyType="done"
        onChangeText={changeText}
        onSubmitEditing={saveCode}
        {...CODE_INPUT_PROPS}
      />
      <ActionButton
        variant="tonal"
        icon="draw"
        label="Generate a code"
        onPress={async () => changeText(await generateCode())}
      />
      <ActionButton label="Move entries to this tag" isLoading={isSaving} onPress={saveCode} />
    </>
  );
};

export default ReplacementCodeForm;

import { useState } from "react";

import { useSaveAction } from "../../hooks/useSaveAction";
import ActionButton from "../common/ActionButton";
import ConfirmSheet from "../common/ConfirmSheet";

/** Asks with `confirmation` (`ConfirmSheet` props), runs `onDelete(session)`, then `onDeleted`. */
const DeleteButton = ({ icon, label, confirmation, onDelete, onDeleted }) => {
  const runSave = useSaveAction();
  const [step, setStep] = useState("idle");

  const confirmDeletion = async () => {
    // The sheet's button can be tapped again while the sheet closes.
    if (step !== "confirming") return;
    setStep("deleting");
    if (await runSave(onDelete)) onDeleted();
    else setStep("idle");
  };

  return (
    <>
      <ActionButton
        variant="text"
        color="error"
        icon={icon}
        label={label}
        onPress={() => setStep("confirming")}
      />
      <ConfirmSheet
        isOpen={step === "confirming"}
        isDestructive
        onConfirm={confirmDeletion}
        onClose={() => setStep("idle")}
        {...confirmation}
      />
    </>
  );
};

export default DeleteButton;

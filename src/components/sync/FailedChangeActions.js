import { CommonActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { getHandler } from "../../../domain/mutations/registry";
import { useSaveAction } from "../../hooks/useSaveAction";
import { discardChange, retryChange } from "../../services/queuedChanges";
import ActionButton from "../common/ActionButton";
import ButtonRow from "../common/ButtonRow";
import ConfirmSheet from "../common/ConfirmSheet";
import { useCopyText } from "../links/useCopyText";

const toPlainText = (changes) =>
  changes.map(({ label, text }) => [label, text].filter(Boolean).join(": ")).join("\n");

// A sheet renders outside the navigators, so `navigation` is the container's.
const removeCaseRoutes = (navigation, caseId) => {
  const state = navigation.getRootState();
  const routes = state.routes.filter(({ params }) => params?.caseId !== caseId);
  const action = CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  navigation.dispatch({ ...action, target: state.key });
};

/** The buttons of a rejected change's sheet. `changes` come from `describeMutation`. */
const FailedChangeActions = ({ entry, changes, onClose }) => {
  const { mutation, result } = entry;
  const navigation = useNavigation();
  const runSave = useSaveAction();
  const copyText = useCopyText("Text");
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isCorrectable = result.reason === "invalid-fields" && getHandler(mutation).record;

  const openCorrection = () => {
    onClose();
    navigation.navigate("CorrectChange", { mutationId: mutation.id });
  };

  const retryEntry = async () => {
    if (await runSave((session) => retryChange(session, entry))) onClose();
  };

  const discardEntry = async () => {
    if (!(await runSave((session) => discardChange(session, entry)))) return;
    onClose();
    // The case no longer exists, so its screens would wait for it forever.
    if (mutation.mutationType === "createCase") removeCaseRoutes(navigation, mutation.caseId);
  };

  return (
    <>
      {isCorrectable ? (
        <ActionButton label="Correct and send" onPress={openCorrection} />
      ) : (
        <ActionButton label="Retry" onPress={retryEntry} />
      )}
      <ButtonRow
        actions={[
          changes.length > 0 && {
            label: "Copy text",
            onPress: () => copyText(toPlainText(changes)),
          },
          {
            label: "Discard",
            variant: "outlined",
            color: "error",
            onPress: () => setIsConfirmingDiscard(true),
          },
        ]}
      />
      <ConfirmSheet
        isOpen={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        title="Discard this change?"
        message="It is only on this phone, and cannot be brought back."
        confirmLabel="Discard change"
        isDestructive
        onConfirm={discardEntry}
      />
    </>
  );
};

export default FailedChangeActions;

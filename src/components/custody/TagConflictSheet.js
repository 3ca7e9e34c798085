import { useState } from "react";

import { describeTag, formatTagCode } from "../../../domain/custody/tags";
import { joinDetails } from "../../../domain/joinDetails";
import { getMemberName } from "../../../domain/memberName";
import { formatPersonName } from "../../../domain/personName";
import { useCase } from "../../hooks/useDocuments";
import { useMembers } from "../../hooks/useMembers";
import { useSaveAction } from "../../hooks/useSaveAction";
import { useTimeFormatter } from "../../hooks/useTimeFormatter";
import { discardConflictedMutations } from "../../services/tagConflicts";
import ActionButton from "../common/ActionButton";
import AppText from "../common/AppText";
import BottomSheet from "../common/BottomSheet";
import ButtonRow from "../common/ButtonRow";
import ConfirmSheet from "../common/ConfirmSheet";
import ReplacementCodeForm from "./ReplacementCodeForm";
import TagClaim from "./TagClaim";

const describeAssignedSubject = ({ mutationType, changedFields }) =>
  describeTag({ ...changedFields, isCrematedRemains: mutationType === "receiveRemains" });

const OpenConflictSheet = ({ entry: { mutation, result }, onClose }) => {
  const members = useMembers();
  const formatTime = useTimeFormatter();
  const runSave = useSaveAction();
  const caseSummary = useCase(mutation.caseId);
  const [step, setStep] = useState("compare");
  if (caseSummary === undefined) return null;

  const { holder } = result;
  const code = formatTagCode(mutation.changedFields.code);
  const personName = caseSummary ? formatPersonName(caseSummary) : "your case";
  const showComparison = () => setStep("compare");
  const saveAndClose = async (save) => {
    if (await runSave(save)) onClose();
  };
  const retryAssignment = () => saveAndClose(({ queue }) => queue.resubmit(mutation.id));

  if (step === "replace") {
    return (
      <BottomSheet
        isOpen
        title={`New tag for ${personName}`}
        message={`Replace ${code} with the new tag. Your entries keep their original times.`}
        onClose={showComparison}
      >
        <ReplacementCodeForm assignment={mutation} personName={personName} onSaved={onClose} />
      </BottomSheet>
    );
  }
  if (step === "discard") {
    return (
      <ConfirmSheet
        isOpen
        isDestructive
        title="Discard your entries?"
        message={`Your assignment of ${code} to ${personName} and the scans after it will be deleted. Do this only if you chose the wrong case.`}
        confirmLabel="Discard entries"
        onConfirm={() => saveAndClose((session) => discardConflictedMutations(session, mutation))}
        onClose={showComparison}
      />
    );
  }
  return (
    <BottomSheet
      isOpen
      title={`Tag ${code} was assigned twice`}
      onClose={onClose}
      footer={
        <>
          <ActionButton label="Use a new tag" onPress={() => setStep("replace")} />
          <ButtonRow
            isCompact
            actions={[
              { label: "Try again", variant: "text", onPress: retryAssignment },
              {
                label: "Discard",
                variant: "text",
                color: "error",
                onPress: () => setStep("discard"),
              },
            ]}
          />
        </>
      }
    >
      <TagClaim
        isAccepted
        name={holder.name}
        subject={joinDetails([holder.description, holder.caseNumber])}
        author={joinDetails([
          getMemberName(members, holder.assignedBy),
          formatTime(holder.assignedAt),
        ])}
      />
      <TagClaim
        name={personName}
        subject={joinDetails([describeAssignedSubject(mutation), caseSummary?.caseNumber])}
        author={joinDetails(["You", formatTime(mutation.createdAt + mutation.clockOffsetMs)])}
      />
      <AppText color="textSecondary">
        Check both tags in person. Your scans are safe on this phone and count for nobody else. If
        the first assignment is the mistake, have it voided and try again.
      </AppText>
    </BottomSheet>
  );
};

/** `entry` is the queue entry of an assignment whose code someone else assigned first. */
const TagConflictSheet = ({ entry, isOpen, onClose }) =>
  isOpen && entry ? (
    <OpenConflictSheet key={entry.mutation.id} entry={entry} onClose={onClose} />
  ) : null;

export default TagConflictSheet;

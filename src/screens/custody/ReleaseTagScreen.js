import { useState } from "react";

import { getReleaseStep } from "../../../domain/custody/rules";
import ActionButton from "../../components/common/ActionButton";
import CremationChecklist from "../../components/custody/CremationChecklist";
import DispositionForm from "../../components/custody/DispositionForm";
import ReleaseForm from "../../components/custody/ReleaseForm";
import { useCase } from "../../hooks/useDocuments";
import { useCaseTags } from "../../hooks/useTags";

/** A decedent's disposition decides the form, unless the user says that no crematory is involved. */
const ReleaseTagScreen = ({ route }) => {
  const { caseId, code } = route.params;
  const caseSummary = useCase(caseId);
  const tag = useCaseTags(caseId)?.find((caseTag) => caseTag.code === code);
  const [isOtherRelease, setIsOtherRelease] = useState(false);
  if (!caseSummary || !tag) return null;

  const step = isOtherRelease ? "recipient" : getReleaseStep(caseSummary, tag);
  if (step === "recipient") return <ReleaseForm caseSummary={caseSummary} tag={tag} />;

  const otherReleaseButton = (
    <ActionButton
      variant="text"
      isCompact
      label="Release to a coroner or another funeral home"
      onPress={() => setIsOtherRelease(true)}
    />
  );
  return step === "disposition" ? (
    <DispositionForm caseSummary={caseSummary} saveLabel="Save and continue">
      {otherReleaseButton}
    </DispositionForm>
  ) : (
    <CremationChecklist isRelease caseSummary={caseSummary}>
      {otherReleaseButton}
    </CremationChecklist>
  );
};

export default ReleaseTagScreen;

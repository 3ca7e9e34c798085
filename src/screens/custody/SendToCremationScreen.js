import { isCaseClosed } from "../../../domain/caseStatus";
import { isToBeCremated } from "../../../domain/custody/rules";
import ActionButton from "../../components/common/ActionButton";
import CremationChecklist from "../../components/custody/CremationChecklist";
import DispositionForm from "../../components/custody/DispositionForm";
import RefusalPage from "../../components/custody/RefusalPage";
import { useCase } from "../../hooks/useDocuments";

/**
 * Shows the checklist only while the disposition is cremation, so a coworker's correction stops one
 * that is already open. `location` is the crematory chosen at a check-in.
 */
const SendToCremationScreen = ({ navigation, route }) => {
  const { caseId, location } = route.params;
  const caseSummary = useCase(caseId);

  if (!caseSummary) return null;
  if (!caseSummary.disposition) {
    return <DispositionForm caseSummary={caseSummary} saveLabel="Save and continue" />;
  }
  if (isToBeCremated(caseSummary)) {
    return <CremationChecklist caseSummary={caseSummary} location={location} />;
  }
  return (
    <RefusalPage
      title="Cremation checklist"
      caseSummary={caseSummary}
      reason="Do not cremate"
      advice={`The recorded disposition is “${caseSummary.disposition}”. Stop and check with the director.`}
    >
      {!isCaseClosed(caseSummary) && (
        <ActionButton
          variant="text"
          isCompact
          label="Correct the disposition"
          onPress={() => navigation.navigate("RecordDisposition", { caseId })}
        />
      )}
    </RefusalPage>
  );
};

export default SendToCremationScreen;

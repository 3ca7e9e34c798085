import { isToBeCremated } from "../../../domain/custody/rules";
import CremationChecklist from "../../components/custody/CremationChecklist";
import DispositionForm from "../../components/custody/DispositionForm";
import RefusalPage from "../../components/custody/RefusalPage";
import { useCase } from "../../hooks/useDocuments";

/**
 * Shows the checklist only while the disposition is cremation, so a coworker's correction stops one
 * that is already open. `location` is the crematory chosen at a check-in.
 */
const SendToCremationScreen = ({ route }) => {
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
      verdict={{
        tone: "error",
        icon: "close-octagon",
        title: "Do not cremate",
        explanation: `The disposition in Demographics is “${caseSummary.disposition}”. Stop and check with the director.`,
      }}
    />
  );
};

export default SendToCremationScreen;

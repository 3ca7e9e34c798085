import { useNavigation } from "@react-navigation/native";

import { isCaseClosed } from "../../../domain/caseStatus";
import { useCase } from "../../hooks/useDocuments";
import CaseScreenHeader from "../overview/CaseScreenHeader";
import ClosedCaseNotice from "./ClosedCaseNotice";

/** The header and notices above a form. The case can be closed while the form is open. */
const CaseFormFrame = ({ caseId, title, children }) => {
  const navigation = useNavigation();
  const caseSummary = useCase(caseId);
  return (
    <>
      <CaseScreenHeader caseId={caseId} title={title} onClose={navigation.goBack} />
      {caseSummary && isCaseClosed(caseSummary) && <ClosedCaseNotice />}
      {children}
    </>
  );
};

export default CaseFormFrame;

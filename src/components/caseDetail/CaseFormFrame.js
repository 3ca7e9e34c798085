import { useNavigation } from "@react-navigation/native";

import { isCaseClosed } from "../../../domain/caseStatus";
import { formatPersonName } from "../../../domain/personName";
import { useCase } from "../../hooks/useDocuments";
import HeaderBar from "../common/HeaderBar";
import ConnectionStrip from "../sync/ConnectionStrip";
import ClosedCaseNotice from "./ClosedCaseNotice";

/** The header and notices above a form. The case can be closed while the form is open. */
const CaseFormFrame = ({ caseId, title, children }) => {
  const navigation = useNavigation();
  const caseSummary = useCase(caseId);
  return (
    <>
      <HeaderBar
        title={title}
        subtitle={caseSummary && formatPersonName(caseSummary)}
        onClose={navigation.goBack}
      />
      <ConnectionStrip />
      {caseSummary && isCaseClosed(caseSummary) && <ClosedCaseNotice />}
      {children}
    </>
  );
};

export default CaseFormFrame;

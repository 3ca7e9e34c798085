import { useNavigation } from "@react-navigation/native";

import { formatPersonName } from "../../../domain/personName";
import { useCase } from "../../hooks/useDocuments";
import HeaderBar from "../common/HeaderBar";
import ConnectionStrip from "../sync/ConnectionStrip";

/** The header of a screen that opens over a case. It has Back, or Close with `onClose`. */
const CaseScreenHeader = ({ caseId, title, onClose }) => {
  const navigation = useNavigation();
  const caseSummary = useCase(caseId);
  return (
    <>
      <HeaderBar
        title={title}
        subtitle={caseSummary && formatPersonName(caseSummary)}
        onBack={onClose ? undefined : navigation.goBack}
        onClose={onClose}
      />
      <ConnectionStrip />
    </>
  );
};

export default CaseScreenHeader;

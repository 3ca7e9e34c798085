import { useNavigation } from "@react-navigation/native";

import { formatPersonName } from "../../../domain/personName";
import { useCase } from "../../hooks/useDocuments";
import HeaderBar from "../common/HeaderBar";
import ConnectionStrip from "../sync/ConnectionStrip";

/** The header of a screen that opens over a case. It keeps the person's name in view. */
const CaseScreenHeader = ({ caseId, title }) => {
  const navigation = useNavigation();
  const caseSummary = useCase(caseId);
  return (
    <>
      <HeaderBar
        title={title}
        subtitle={caseSummary && formatPersonName(caseSummary)}
        onBack={navigation.goBack}
      />
      <ConnectionStrip />
    </>
  );
};

export default CaseScreenHeader;

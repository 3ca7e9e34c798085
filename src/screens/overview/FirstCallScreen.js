import CaseRecordPage from "../../components/caseDetail/CaseRecordPage";
import CaseScreenHeader from "../../components/overview/CaseScreenHeader";
import useFirstCallActions from "../../components/overview/useFirstCallActions";
import { useCaseRecord } from "../../hooks/useDocuments";

const FirstCallScreen = ({ route }) => {
  const { caseId } = route.params;
  const rowProps = useFirstCallActions(useCaseRecord(caseId, "intake"));
  return (
    <>
      <CaseScreenHeader caseId={caseId} title="First call and care" />
      <CaseRecordPage caseId={caseId} collection="intake" rowProps={rowProps} />
    </>
  );
};

export default FirstCallScreen;

import CaseRecordPage from "../../components/caseDetail/CaseRecordPage";

const VitalsTab = ({ route }) => (
  <CaseRecordPage caseId={route.params.caseId} collection="vitals" />
);

export default VitalsTab;

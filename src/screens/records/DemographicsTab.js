import CaseRecordPage from "../../components/caseDetail/CaseRecordPage";

const DemographicsTab = ({ route }) => (
  <CaseRecordPage caseId={route.params.caseId} collection="demographics" />
);

export default DemographicsTab;

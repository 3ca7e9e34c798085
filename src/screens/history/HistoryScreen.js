import HistoryList from "../../components/history/HistoryList";
import CaseScreenHeader from "../../components/overview/CaseScreenHeader";

const HistoryScreen = ({ route }) => (
  <>
    <CaseScreenHeader caseId={route.params.caseId} title="History" />
    <HistoryList caseId={route.params.caseId} />
  </>
);

export default HistoryScreen;

import DispositionForm from "../../components/custody/DispositionForm";
import { useCloseScreen } from "../../components/form/useCloseScreen";
import { useCase } from "../../hooks/useDocuments";

const RecordDispositionScreen = ({ route }) => {
  const caseSummary = useCase(route.params.caseId);
  const closeScreen = useCloseScreen();
  return caseSummary ? <DispositionForm caseSummary={caseSummary} onSaved={closeScreen} /> : null;
};

export default RecordDispositionScreen;

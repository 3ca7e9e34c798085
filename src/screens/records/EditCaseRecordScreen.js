import { EDITABLE_RECORDS } from "../../../domain/editableRecords";
import CaseDetailLoader from "../../components/caseDetail/CaseDetailLoader";
import CaseFormFrame from "../../components/caseDetail/CaseFormFrame";
import CaseRecordForm from "../../components/caseDetail/CaseRecordForm";
import { useCloseScreen } from "../../components/form/useCloseScreen";
import { useCaseRecord } from "../../hooks/useDocuments";

const EditCaseRecordScreen = ({ route }) => {
  const { caseId, collection, field } = route.params;
  const values = useCaseRecord(caseId, collection);
  const closeScreen = useCloseScreen();

  return (
    <CaseFormFrame caseId={caseId} title={EDITABLE_RECORDS[collection].editTitle}>
      <CaseDetailLoader caseId={caseId} collection={collection}>
        {values !== undefined && (
          <CaseRecordForm
            caseId={caseId}
            collection={collection}
            values={values}
            focusField={field}
            onSaved={closeScreen}
          />
        )}
      </CaseDetailLoader>
    </CaseFormFrame>
  );
};

export default EditCaseRecordScreen;

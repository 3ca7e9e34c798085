import { EDITABLE_RECORDS } from "../../../domain/editableRecords";
import CaseDetailLoader from "../../components/caseDetail/CaseDetailLoader";
import CaseRecordForm from "../../components/caseDetail/CaseRecordForm";
import HeaderBar from "../../components/common/HeaderBar";
import ConnectionStrip from "../../components/sync/ConnectionStrip";

const EditCaseRecordScreen = ({ navigation, route }) => {
  const { caseId, collection, field } = route.params;
  return (
    <>
      <HeaderBar title={EDITABLE_RECORDS[collection].editTitle} onClose={navigation.goBack} />
      <ConnectionStrip />
      <CaseDetailLoader caseId={caseId} collection={collection}>
        <CaseRecordForm
          caseId={caseId}
          collection={collection}
          focusField={field}
          onSaved={navigation.goBack}
        />
      </CaseDetailLoader>
    </>
  );
};

export default EditCaseRecordScreen;

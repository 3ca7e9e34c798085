import { useNavigation } from "@react-navigation/native";

import { EDITABLE_RECORDS } from "../../../domain/editableRecords";
import { useCaseRecord } from "../../hooks/useDocuments";
import { useIsCaseEditable } from "../../hooks/useIsCaseEditable";
import { useRecordContext } from "../../hooks/useRecordContext";
import FloatingAction from "../common/FloatingAction";
import ScrollPage from "../common/ScrollPage";
import RecordView from "../form/RecordView";
import CaseDetailLoader from "./CaseDetailLoader";

/** The read view of one of a case's records, with the buttons that open its form. */
const CaseRecordPage = ({ caseId, collection, rowProps }) => {
  const navigation = useNavigation();
  const context = useRecordContext();
  const values = useCaseRecord(caseId, collection);
  const isEditable = useIsCaseEditable(caseId);
  const { record, editTitle } = EDITABLE_RECORDS[collection];
  const openForm = (field) => navigation.navigate("EditCaseRecord", { caseId, collection, field });

  return (
    <CaseDetailLoader caseId={caseId} collection={collection}>
      <ScrollPage hasFloatingAction={isEditable}>
        {values !== undefined && (
          <RecordView
            record={record}
            values={values}
            context={context}
            onEdit={isEditable ? openForm : undefined}
            rowProps={rowProps}
          />
        )}
      </ScrollPage>
      {isEditable && (
        <FloatingAction
          icon="pencil-outline"
          label="Edit"
          aria-label={editTitle}
          isAboveTabBar={false}
          onPress={() => openForm()}
        />
      )}
    </CaseDetailLoader>
  );
};

export default CaseRecordPage;

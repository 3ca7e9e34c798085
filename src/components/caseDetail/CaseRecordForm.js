import { EDITABLE_RECORDS } from "../../../domain/editableRecords";
import { getCaseRecordPath } from "../../../domain/paths";
import { useCaseSuggestions } from "../../hooks/useCaseSuggestions";
import { useOrganisation } from "../../hooks/useOrganisation";
import { useRecordContext } from "../../hooks/useRecordContext";
import { useRecordForm } from "../../hooks/useRecordForm";
import { useSession } from "../../hooks/useSession";
import { saveCaseRecord, saveIntake } from "../../services/caseRecords";
import RecordFields from "../form/RecordFields";
import RecordFormPage from "../form/RecordFormPage";

const CaseRecordForm = ({ caseId, collection, values, focusField, onSaved }) => {
  const session = useSession();
  const orgId = useOrganisation().id;
  const { people, addresses } = useCaseSuggestions(caseId, collection);
  const saveRecord = collection === "intake" ? saveIntake : saveCaseRecord;
  const form = useRecordForm({
    record: EDITABLE_RECORDS[collection].record,
    values,
    // `values` is null until the server accepts the first save.
    path: getCaseRecordPath(caseId, collection),
    draftKey: `${collection}/${caseId}`,
    context: useRecordContext(),
    onSave: async (change) => {
      await saveRecord(session, { orgId, caseId, collection, ...change });
      onSaved();
    },
  });

  return (
    <RecordFormPage form={form} focusField={focusField}>
      <RecordFields form={form} people={people} addresses={addresses} />
    </RecordFormPage>
  );
};

export default CaseRecordForm;
